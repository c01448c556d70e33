import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon.js';
import { ListCard, ListRow } from '../../components/ListRow.js';
import { FORMAT_OPTIONS } from './formatOptions.js';

export function FormatList({ value, counts, onChange }) {
  return (
    <ListCard role="radiogroup" aria-label="File format" style={styles.card}>
      {Object.entries(FORMAT_OPTIONS).map(([format, { icon, title, getSubtitle }]) => (
        <ListRow
          key={format}
          role="radio"
          aria-checked={format === value}
          icon={icon}
          title={title}
          subtitle={getSubtitle(counts)}
          trailing={
            format === value ? (
              <Icon name="radiobox-marked" size={24} color="accent" />
            ) : (
              <Icon name="radiobox-blank" size={24} color="borderStrong" />
            )
          }
          onPress={() => onChange(format)}
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, justifyContent: 'space-evenly' } });
