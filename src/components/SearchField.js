import { StyleSheet } from 'react-native';
import { useIsNarrow } from '../hooks/useIsNarrow.js';
import { spacing } from '../theme/tokens.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { TextField } from './TextField.js';

export function SearchField({ label, value, onChangeText, ...fieldProps }) {
  const isNarrow = useIsNarrow();
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={isNarrow ? 'Search' : label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      returnKeyType="search"
      inputStyle={styles.input}
      leading={<Icon name="magnify" color="textMuted" style={styles.icon} />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close"
            label="Clear search"
            color="textMuted"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  icon: { marginLeft: spacing.md },
  input: { paddingHorizontal: spacing.sm },
});
