import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { ConditionBadge } from '../../components/Badge.js';
import { PhotoThumbnail } from '../../components/PhotoThumbnail.js';
import { Touchable } from '../../components/Touchable.js';
import { formatPartialDate } from '../../dates/formatPartialDate.js';
import { getConditionLabel } from '../../models/enums.js';
import { spacing } from '../../theme/tokens.js';

const THUMBNAIL_SIZE = 56;

function formatDetails({ deathDate, personCount, plotRef }, deathPrefix) {
  const details = [
    deathDate !== '' && `${deathPrefix} ${formatPartialDate(deathDate)}`,
    personCount > 1 && `${personCount} persons`,
  ].filter(Boolean);
  return details.join(' · ') || plotRef;
}

export const MonumentRow = memo(function MonumentRow({ monument, onPress }) {
  const { number, personName, condition } = monument;
  const name = personName || 'No name yet';
  const label = [
    `Monument ${number}`,
    name,
    formatDetails(monument, 'died'),
    getConditionLabel(condition),
  ];
  return (
    <Touchable
      label={label.filter(Boolean).join(', ')}
      onPress={() => onPress(monument.id)}
      style={styles.row}
    >
      <AppText variant="bodyStrong">{number}</AppText>
      <PhotoThumbnail fileName={monument.mainPhotoFileName} size={THUMBNAIL_SIZE} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="helper" color="textMuted">
          {formatDetails(monument, 'd.')}
        </AppText>
      </View>
      <ConditionBadge condition={condition} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1 },
});
