import { Switch } from 'react-native';
import { useTheme } from '../theme/useTheme.js';
import { ListRow } from './ListRow.js';

export function SwitchRow({ title, subtitle, value, onChange, isDisabled = false }) {
  const { colors } = useTheme();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        // Switch does not translate aria-label to its native prop.
        <Switch
          accessibilityLabel={title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{ true: colors.primary, false: colors.borderStrong }}
          thumbColor={colors.onPhoto}
        />
      }
    />
  );
}
