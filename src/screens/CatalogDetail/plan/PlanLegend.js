import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Card } from '../../../components/Card.js';
import { Icon } from '../../../components/Icon.js';
import { Touchable } from '../../../components/Touchable.js';
import { getConditionLabel } from '../../../models/enums.js';
import { formatCount } from '../../../models/formatQuantities.js';
import { CONDITION_VALUES } from '../../../search/monumentFilter.js';
import { spacing, touchTargets } from '../../../theme/tokens.js';
import { ConditionMarker } from '../ConditionMarker.js';

function PlanNote({ icon, text, onPress }) {
  const content = (
    <>
      <Icon name={icon} size={18} color="textMuted" />
      <AppText variant="helper" style={styles.noteText}>
        {text}
      </AppText>
    </>
  );
  if (!onPress) return <View style={styles.note}>{content}</View>;
  return (
    <Touchable label={`${text}, show`} onPress={onPress} style={styles.note}>
      {content}
      <AppText variant="label" weight="bold" color="accent">
        Show
      </AppText>
    </Touchable>
  );
}

/** The markers' meanings, and the monuments that the fitted plan leaves out. */
export function PlanLegend({
  isCard,
  unlocatedCount,
  outlierCount,
  onShowUnlocated,
  onShowOutliers,
}) {
  const content = (
    <View>
      <View style={[styles.legend, isCard && styles.cardLegend]}>
        {CONDITION_VALUES.map((condition) => (
          <View key={String(condition)} style={[styles.entry, isCard && styles.cardEntry]}>
            <ConditionMarker condition={condition} />
            <AppText variant={isCard ? 'label' : 'caption'} weight="medium" color="textMuted">
              {getConditionLabel(condition)}
            </AppText>
          </View>
        ))}
      </View>
      {unlocatedCount > 0 && (
        <PlanNote
          icon="map-marker-off-outline"
          text={`${formatCount(unlocatedCount, 'monument has', 'monuments have')} no location`}
          onPress={onShowUnlocated}
        />
      )}
      {outlierCount > 0 && (
        <PlanNote
          icon="map-marker-distance"
          text={`${formatCount(outlierCount, 'monument is', 'monuments are')} far from the others`}
          onPress={onShowOutliers}
        />
      )}
    </View>
  );
  if (!isCard) return content;
  return (
    <Card title="Legend" icon="map-legend">
      <AppText variant="helper" color="textMuted">
        Tap a marker to see its monument. Zoom in to see the numbers.
      </AppText>
      {content}
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xs,
    columnGap: spacing.md,
    padding: spacing.xs,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  cardLegend: { rowGap: spacing.md, columnGap: 0, paddingBottom: spacing.md },
  cardEntry: { minWidth: '50%', gap: spacing.sm },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: touchTargets.minimum,
    paddingHorizontal: spacing.xs,
  },
  noteText: { flex: 1 },
});
