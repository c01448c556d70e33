import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { FieldRow } from '../../components/Field.js';
import { layout, spacing } from '../../theme/tokens.js';
import { DifferenceCard } from './DifferenceCard.js';

const getKey = (difference) => difference.key;
const getItemType = (difference) => (difference.field.name === 'lines' ? 'lines' : 'value');

function ListHeader({ choices }) {
  // Once single choices exist, the shortcuts leave them alone.
  const isPartial = choices.chosenCount > 0 && choices.remainingCount > 0;
  return (
    <View style={[styles.column, styles.header]}>
      <AppText color="textMuted">
        Tap the value to keep. “Mine” is on this device, and “Theirs” is in the file.
      </AppText>
      <FieldRow>
        <Button
          title={isPartial ? 'Keep mine for the rest' : 'Keep all mine'}
          onPress={() => choices.chooseMany('local')}
        />
        <Button
          title={isPartial ? 'Take theirs for the rest' : 'Take all theirs'}
          onPress={() => choices.chooseMany('incoming')}
        />
      </FieldRow>
    </View>
  );
}

/** `choices` is the result of `useChoices(plan)`. */
export function DifferenceList({ plan, choices, ref }) {
  function renderDifference({ item: difference }) {
    const isNumberUsed =
      difference.field.name === 'number' &&
      plan.numbers.localNumbers.has(difference.incoming.number);
    return (
      <View style={styles.column}>
        <DifferenceCard
          difference={difference}
          choice={choices.byKey.get(difference.key)}
          isNumberUsed={isNumberUsed}
          onChoose={choices.choose}
        />
      </View>
    );
  }

  return (
    <FlashList
      ref={ref}
      data={plan.differences}
      extraData={choices.byKey}
      keyExtractor={getKey}
      getItemType={getItemType}
      renderItem={renderDifference}
      ListHeaderComponent={<ListHeader choices={choices} />}
    />
  );
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: layout.columnMaxWidth,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  header: { gap: spacing.md, paddingTop: spacing.lg },
});
