import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens.js';
import { useTheme } from '../theme/useTheme.js';
import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { Field, useFieldBoxStyles } from './Field.js';
import { Icon } from './Icon.js';
import { Sheet } from './Sheet.js';
import { Touchable } from './Touchable.js';

// The native pickers pass values as strings, so options are identified by their index.
function OptionPicker({ options, selectedIndex, onSelect, ...pickerProps }) {
  const { colors } = useTheme();
  return (
    <Picker
      selectedValue={String(selectedIndex)}
      onValueChange={(index) => onSelect(Number(index))}
      {...pickerProps}
    >
      {options.map((option, index) => (
        <Picker.Item
          key={index}
          label={option.label}
          value={String(index)}
          color={colors.text}
          // Android's dialog can keep the theme that the app was started in.
          style={{ backgroundColor: colors.surface }}
        />
      ))}
    </Picker>
  );
}

// Android opens its own dialog from an invisible picker that covers the control.
function DialogPickList({ label, selectedLabel, style, children, ...pickerProps }) {
  return (
    <View>
      <View aria-hidden style={style}>
        {children}
      </View>
      <OptionPicker
        accessibilityLabel={`${label}, ${selectedLabel}`}
        prompt={label}
        style={styles.overlay}
        {...pickerProps}
      />
    </View>
  );
}

// iOS draws an inline wheel, 216 points high, so it goes in a sheet. The choice applies on closing,
// because a wheel that stops on another option on the way would overwrite a typed value.
function WheelPickList({
  label,
  selectedLabel,
  options,
  selectedIndex,
  onSelect,
  style,
  children,
}) {
  const [isOpen, setIsOpen] = useState(false);
  const [wheelIndex, setWheelIndex] = useState(selectedIndex);
  const closeSheet = () => setIsOpen(false);

  function openSheet() {
    Keyboard.dismiss();
    setWheelIndex(selectedIndex);
    setIsOpen(true);
  }

  return (
    <>
      <Touchable label={label} aria-valuetext={selectedLabel} onPress={openSheet} style={style}>
        {children}
      </Touchable>
      <Sheet
        isVisible={isOpen}
        title={label}
        onClose={closeSheet}
        onClosed={() => onSelect(wheelIndex)}
      >
        <OptionPicker options={options} selectedIndex={wheelIndex} onSelect={setWheelIndex} />
        <Button title="Done" variant="primary" onPress={closeSheet} />
      </Sheet>
    </>
  );
}

/**
 * Opens the platform's pick list from `children`, laid out with `style`. `options` are
 * `{ value, label }`. A `value` that is not among them selects the first option.
 */
export function PickList({ options, value, onChange, ...props }) {
  const PlatformPickList = Platform.OS === 'ios' ? WheelPickList : DialogPickList;
  const selectedIndex = Math.max(
    0,
    options.findIndex((option) => option.value === value),
  );
  return (
    <PlatformPickList
      options={options}
      selectedIndex={selectedIndex}
      selectedLabel={options[selectedIndex].label}
      onSelect={(index) => index !== selectedIndex && onChange(options[index].value)}
      {...props}
    />
  );
}

/** A labelled `PickList`. `children`, when given, replace the selected option's label. */
export function PickListField({ label, options, value, onChange, helperText, children }) {
  const boxStyles = useFieldBoxStyles();
  const selectedOption = options.find((option) => option.value === value);
  return (
    <Field label={label} helperText={helperText}>
      <PickList
        label={label}
        options={options}
        value={value}
        onChange={onChange}
        style={[boxStyles.box, styles.box]}
      >
        <View style={styles.value}>
          {children ?? (
            <AppText numberOfLines={3} style={styles.valueText}>
              {selectedOption?.label}
            </AppText>
          )}
        </View>
        <Icon name="chevron-down" />
      </PickList>
    </Field>
  );
}

const styles = StyleSheet.create({
  // TalkBack skips a view whose opacity is 0.
  overlay: { position: 'absolute', width: '100%', height: '100%', opacity: 0.01 },
  box: { paddingHorizontal: spacing.md, gap: spacing.xs },
  value: { flex: 1, flexDirection: 'row', paddingVertical: spacing.sm },
  valueText: { flexShrink: 1 },
});
