import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon.js';
import { PickList } from '../../../components/PickList.js';
import { RecordField, useRecordField } from '../../../components/RecordField.js';
import { touchTargets } from '../../../theme/tokens.js';

/** A free-text field with a pick list of common `terms`. */
export function TermField({ monumentId, field, label, terms }) {
  const [value, setValue] = useRecordField({ monumentId, field });
  const options = [
    { value: '', label: 'Other or not recorded' },
    ...terms.map((term) => ({ value: term, label: term })),
  ];
  return (
    <RecordField
      monumentId={monumentId}
      field={field}
      label={label}
      placeholder="Type or pick"
      autoCapitalize="none"
      inputStyle={styles.input}
      trailing={
        <PickList
          label={`Choose ${label.toLowerCase()}`}
          options={options}
          value={value.trim().toLowerCase()}
          onChange={setValue}
          style={styles.pickList}
        >
          <Icon name="chevron-down" />
        </PickList>
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { paddingRight: 0 },
  pickList: {
    alignItems: 'center',
    justifyContent: 'center',
    width: touchTargets.minimum,
    height: touchTargets.minimum,
  },
});
