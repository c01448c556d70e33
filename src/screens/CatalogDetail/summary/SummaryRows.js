import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Icon } from '../../../components/Icon.js';
import { ProgressBar } from '../../../components/ProgressBar.js';
import { Touchable } from '../../../components/Touchable.js';
import { useIsNarrow } from '../../../hooks/useIsNarrow.js';
import { formatCount, formatInteger, formatPercent } from '../../../models/formatQuantities.js';
import { spacing, touchTargets } from '../../../theme/tokens.js';

const COUNT_WIDTH = 40;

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
        <View style={styles.line}>
          <AppText
            variant="helper"
            color={isComplete ? 'success' : 'textMuted'}
            style={styles.fill}
          >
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
  const isNarrow = useIsNarrow();
  const bar = <ProgressBar label={title} fraction={count / maxCount} color={color} />;
  return (
    <Touchable label={`${title}, ${formatCount(count, unit)}`} onPress={onPress} style={styles.row}>
      <View aria-hidden style={styles.progress}>
        <View style={styles.line}>
          {marker}
          <AppText
            variant="label"
            style={isNarrow ? styles.fill : [styles.title, { width: titleWidth * fontScale }]}
          >
            {title}
          </AppText>
          {!isNarrow && <View style={styles.fill}>{bar}</View>}
          <AppText
            variant="label"
            weight="bold"
            style={!isNarrow && [styles.count, { minWidth: COUNT_WIDTH * fontScale }]}
          >
            {formatInteger(count)}
          </AppText>
        </View>
        {isNarrow && bar}
      </View>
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
    paddingVertical: spacing.xs,
  },
  progress: { flex: 1, gap: spacing.xs },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  count: { textAlign: 'right' },
});
