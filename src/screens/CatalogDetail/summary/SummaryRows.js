import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Icon } from '../../../components/Icon.js';
import { ProgressBar } from '../../../components/ProgressBar.js';
import { Touchable } from '../../../components/Touchable.js';
import { formatCount, formatInteger, formatPercent } from '../../../models/formatQuantities.js';
import { spacing, touchTargets } from '../../../theme/tokens.js';

const COUNT_WIDTH = 44;

export function ProgressRow({ title, missingText, missingCount, totalCount, onPress }) {
  const doneCount = totalCount - missingCount;
  const countText = `${formatInteger(doneCount)} of ${formatInteger(totalCount)}`;
  const isComplete = missingCount === 0;
  const statusText = isComplete ? 'Complete' : `${formatInteger(missingCount)} ${missingText}`;
  return (
    <Touchable label={`${title}, ${countText}, ${statusText}`} onPress={onPress} style={styles.row}>
      <View aria-hidden style={styles.progress}>
        <View style={styles.texts}>
          <AppText weight="medium">{title}</AppText>
          <AppText weight="bold">{countText}</AppText>
        </View>
        <ProgressBar
          label={title}
          fraction={doneCount / totalCount}
          color={isComplete ? 'success' : 'primary'}
        />
        <View style={styles.texts}>
          <AppText variant="helper" color={isComplete ? 'success' : 'textMuted'}>
            {statusText}
          </AppText>
          <AppText variant="helper" color="textMuted">
            {formatPercent(doneCount, totalCount)}
          </AppText>
        </View>
      </View>
      <Icon name="chevron-right" color="textMuted" />
    </Touchable>
  );
}

/** One bar of a chart. `unit` is the singular noun that `count` counts. */
export function BarRow({ marker, title, titleWidth, count, unit, maxCount, color, onPress }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable label={`${title}, ${formatCount(count, unit)}`} onPress={onPress} style={styles.row}>
      {marker}
      <AppText variant="label" style={[styles.title, { width: titleWidth * fontScale }]}>
        {title}
      </AppText>
      <View aria-hidden style={styles.bar}>
        <ProgressBar label={title} fraction={count / maxCount} color={color} />
      </View>
      <AppText
        variant="label"
        weight="bold"
        style={[styles.count, { minWidth: COUNT_WIDTH * fontScale }]}
      >
        {formatInteger(count)}
      </AppText>
      <Icon name="chevron-right" color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: touchTargets.minimum,
    marginRight: -spacing.sm,
  },
  progress: { flex: 1, gap: spacing.xs },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
  bar: { flex: 1 },
  count: { textAlign: 'right' },
});
