import { StyleSheet, useWindowDimensions } from 'react-native';
import { LARGE_FONT_SCALE, spacing } from '../theme/tokens.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { TextField } from './TextField.js';

export function SearchField({ label, value, onChangeText, ...fieldProps }) {
  const { fontScale } = useWindowDimensions();
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={fontScale > LARGE_FONT_SCALE ? 'Search' : label}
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
