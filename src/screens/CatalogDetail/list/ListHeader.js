import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Icon } from '../../../components/Icon.js';
import { Touchable } from '../../../components/Touchable.js';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';
import { formatInteger } from '../../../models/formatQuantities.js';
import { spacing, touchTargets } from '../../../theme/tokens.js';

/** `resultCount` is undefined without a filter and while it loads. */
export function ListHeader({ resultCount, isDescending, onToggleOrder }) {
  const orderText = isDescending ? 'From the highest number' : 'By number';
  const toggleTitle = isDescending ? 'Earliest first' : 'Latest first';
  const resultText = resultCount === undefined ? null : `${formatInteger(resultCount)} found`;
  useAnnouncement(resultText);
  return (
    <View style={styles.header}>
      <AppText variant="helper" color="textMuted" style={styles.status}>
        {resultText ?? orderText}
      </AppText>
      <Touchable label={toggleTitle} onPress={onToggleOrder} style={styles.toggle}>
        <Icon name="swap-vertical" size={20} color="accent" />
        <AppText variant="label" weight="bold" color="accent">
          {toggleTitle}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  status: { flex: 1 },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: touchTargets.minimum,
  },
});
