import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card.js';
import { Field } from '../../components/Field.js';
import { PickListField } from '../../components/PickList.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { useIsNarrow } from '../../hooks/useIsNarrow.js';
import { formatInteger } from '../../models/formatQuantities.js';
import { spacing } from '../../theme/tokens.js';
import { FORMAT_OPTIONS } from './formatOptions.js';

// A choice that the format fixes is dimmed rather than hidden, so that the list below stays put.
export function OptionsCard({ catalogs, counts, options, onChange }) {
  const { hasRowMode, hasPhotoNamesOption } = FORMAT_OPTIONS[options.format];
  const isNarrow = useIsNarrow();
  const rowModeOptions = [
    { value: 'monument', texts: ['Monument', formatInteger(counts.monumentCount)] },
    { value: 'person', texts: ['Person', formatInteger(counts.personRowCount)] },
  ].map(({ value, texts }) => ({
    value,
    label: texts.join(' · '),
    title: texts.join(isNarrow ? '\n' : ' · '),
  }));
  return (
    <Card style={styles.card}>
      <PickListField
        label="Catalog"
        options={catalogs.map(({ id, name }) => ({ value: id, label: name }))}
        value={options.catalogId}
        onChange={(catalogId) => onChange({ catalogId })}
      />
      <Field label="One row per">
        <SegmentedControl
          label="One row per"
          options={rowModeOptions}
          value={hasRowMode ? options.rowMode : 'monument'}
          isDisabled={!hasRowMode}
          onChange={(rowMode) => onChange({ rowMode })}
        />
      </Field>
      <SwitchRow
        title="Include photo file names"
        value={!hasPhotoNamesOption || options.hasPhotoNames}
        isDisabled={!hasPhotoNamesOption}
        onChange={(hasPhotoNames) => onChange({ hasPhotoNames })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingBottom: spacing.xs },
});
