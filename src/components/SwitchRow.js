import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../theme/useTheme.js';
import { ListRow } from './ListRow.js';

/** The whole row is the control, because the native switch is smaller than a touch target. */
export function SwitchRow({ title, subtitle, value, onChange, isDisabled = false }) {
  const { colors } = useTheme();
  return (
    <ListRow
      role="switch"
      label={title}
      accessibilityHint={subtitle}
      aria-checked={value}
      title={title}
      subtitle={subtitle}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            trackColor={{ true: colors.primary, false: colors.borderStrong }}
            thumbColor={colors.onPhoto}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
