import { StyleSheet, View } from 'react-native';
import { getConditionLabel } from '../models/enums.js';
import { getConditionTone, TONES } from '../theme/themes.js';
import { radii, spacing } from '../theme/tokens.js';
import { useTheme } from '../theme/useTheme.js';
import { AppText } from './AppText.js';

/** `tone` is a key of `TONES`. */
export function Badge({ text, tone = 'muted', style }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[TONES[tone].surface] }, style]}>
      <AppText variant="caption" color={TONES[tone].text}>
        {text}
      </AppText>
    </View>
  );
}

export function ConditionBadge({ condition, style }) {
  return (
    <Badge text={getConditionLabel(condition)} tone={getConditionTone(condition)} style={style} />
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: radii.badge },
});
