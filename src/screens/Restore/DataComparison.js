import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Divider } from '../../components/ListRow.js';
import { useServices } from '../../hooks/useServices.js';
import { formatInteger } from '../../models/formatQuantities.js';
import { formatDayAndTime } from '../../models/formatTimestamps.js';
import { spacing } from '../../theme/tokens.js';

const COLUMN_TITLES = ['On this device', 'In the file'];

const formatLastEdit = (catalogs, now) => {
  const lastEditedAt = catalogs
    .map((catalog) => catalog.updatedAt)
    .sort()
    .at(-1);
  return lastEditedAt ? formatDayAndTime(lastEditedAt, now) : 'never';
};

const ROWS = [
  { title: 'Catalogs', formatValue: (data) => formatInteger(data.catalogCount) },
  { title: 'Monuments', formatValue: (data) => formatInteger(data.monumentCount) },
  { title: 'Photos', formatValue: (data) => formatInteger(data.photoCount) },
  { title: 'Last edited', formatValue: (data, now) => formatLastEdit(data.catalogs, now) },
];

/** Shows two states side by side. Each has the counts of `countDataset` and its `catalogs`. */
export function DataComparison({ deviceData, fileData }) {
  const now = useServices().clock.now();
  return (
    <View>
      <View aria-hidden style={styles.row}>
        <View style={styles.title} />
        {COLUMN_TITLES.map((title) => (
          <AppText key={title} variant="label" color="textMuted" style={styles.value}>
            {title}
          </AppText>
        ))}
      </View>
      {ROWS.map(({ title, formatValue }) => {
        const [deviceValue, fileValue] = [deviceData, fileData].map((data) =>
          formatValue(data, now),
        );
        const label = `${title}: ${deviceValue} on this device, ${fileValue} in the file`;
        return (
          <Fragment key={title}>
            <Divider />
            <View accessible aria-label={label} style={styles.row}>
              <AppText variant="label" style={styles.title}>
                {title}
              </AppText>
              <AppText style={styles.value}>{deviceValue}</AppText>
              <AppText weight="bold" style={styles.value}>
                {fileValue}
              </AppText>
            </View>
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  title: { flex: 1 },
  value: { flex: 1, textAlign: 'right' },
});
