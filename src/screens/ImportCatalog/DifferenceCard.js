import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { FieldRow } from '../../components/Field.js';
import { PhotoThumbnail } from '../../components/PhotoThumbnail.js';
import { compareLines } from '../../merge/compareLines.js';
import { SCRIPT_LABELS } from '../../models/enums.js';
import { getMainPhoto } from '../../models/monumentRecord.js';
import { spacing, touchTargets } from '../../theme/tokens.js';
import { ChoiceOption } from './ChoiceOption.js';
import { ComparedLines } from './ComparedLines.js';
import { describeDifference, formatFieldValue } from './describeDifference.js';

const SIDES = [
  { side: 'local', title: 'Mine' },
  { side: 'incoming', title: 'Theirs' },
];

function listDifferingLineNumbers(lines) {
  return lines.flatMap((line, index) => (line.isDifferent ? [index + 1] : []));
}

/** Returns the `content` and the `spokenValue` of the local and the incoming side. */
function renderValues({ field, local, incoming }) {
  const entities = [local, incoming];
  const texts = entities.map((entity) => formatFieldValue(field, entity));
  if (field.name !== 'lines') {
    return texts.map((text) => ({ spokenValue: text, content: <AppText>{text}</AppText> }));
  }
  return compareLines(local.lines, incoming.lines).map((lines, index) => {
    const { script } = entities[index];
    const scriptText = local.script === incoming.script ? '' : `${SCRIPT_LABELS[script]} script`;
    const lineNumbers = listDifferingLineNumbers(lines).join(', ');
    return {
      spokenValue: [texts[index], scriptText, lineNumbers && `Differing lines: ${lineNumbers}`]
        .filter(Boolean)
        .join('. '),
      content: (
        <>
          {scriptText !== '' && <AppText variant="label">{scriptText}</AppText>}
          <ComparedLines lines={lines} script={script} />
        </>
      ),
    };
  });
}

/** `isNumberUsed` tells that another local monument has the incoming number of this difference. */
export const DifferenceCard = memo(function DifferenceCard({
  difference,
  choice,
  isNumberUsed,
  onChoose,
}) {
  const { subject, fieldLabel } = describeDifference(difference);
  const values = renderValues(difference);
  const mainPhoto = difference.localRecord && getMainPhoto(difference.localRecord.photos);
  const getOptionProps = (side) => ({
    isSelected: choice === side,
    onPress: () => onChoose(difference.key, side),
  });

  return (
    <Card role="radiogroup" aria-label={`${fieldLabel}, ${subject}`} style={styles.card}>
      <View style={styles.header}>
        {mainPhoto && <PhotoThumbnail fileName={mainPhoto.fileName} size={touchTargets.minimum} />}
        <View style={styles.titles}>
          <AppText role="heading" variant="bodyStrong">
            {fieldLabel}
          </AppText>
          <AppText variant="helper" color="textMuted">
            {subject}
          </AppText>
        </View>
      </View>
      <FieldRow minChildWidth={110}>
        {SIDES.map(({ side, title }, index) => (
          <ChoiceOption
            key={side}
            title={title}
            label={`${title}: ${values[index].spokenValue}`}
            {...getOptionProps(side)}
          >
            {values[index].content}
          </ChoiceOption>
        ))}
      </FieldRow>
      {difference.field.isCombinable && (
        <ChoiceOption title="Keep both" label="Keep both" {...getOptionProps('both')} />
      )}
      {isNumberUsed && (
        <AppText variant="helper" color="textMuted">
          {`Another of your monuments has No. ${difference.incoming.number}. If it keeps that number, choosing “Theirs” gives this one the next free number.`}
        </AppText>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
