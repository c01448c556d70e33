import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Icon } from '../../../components/Icon.js';
import { Touchable } from '../../../components/Touchable.js';
import { getConditionLabel } from '../../../models/enums.js';
import { formatCount } from '../../../models/formatQuantities.js';
import { CONDITION_VALUES } from '../../../search/monumentFilter.js';
import { spacing } from '../../../theme/tokens.js';
import { ConditionMarker } from '../ConditionMarker.js';

function PlanNote({ icon, text, onPress }) {
  return (
    <Touchable label={`${text}, show`} hitSlop={spacing.xs} onPress={onPress} style={styles.note}>
      <Icon name={icon} size={18} color="textMuted" />
      <AppText variant="helper" style={styles.noteText}>
        {text}
      </AppText>
      <AppText variant="label" weight="bold" color="accent">
        Show
      </AppText>
    </Touchable>
  );
}

/** The markers' meanings, and the monuments that the fitted plan leaves out. */
export function PlanLegend({ unlocatedCount, outlierCount, onShowUnlocated, onShowOutliers }) {
  return (
    <View>
      <View style={styles.legend}>
        {CONDITION_VALUES.map((condition) => (
          <View key={String(condition)} style={styles.entry}>
            <ConditionMarker condition={condition} />
            <AppText variant="caption" weight="medium" color="textMuted">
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
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 40,
    paddingHorizontal: spacing.xs,
  },
  noteText: { flex: 1 },
});
