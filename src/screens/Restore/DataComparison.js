import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Divider } from '../../components/ListRow.js';
import { useIsNarrow } from '../../hooks/useIsNarrow.js';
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
  // At a large text size, a row's title takes a line of its own above the two values.
  const isNarrow = useIsNarrow();
  const valueStyle = [styles.value, !isNarrow && styles.trailingValue];
  return (
    <View>
      <View aria-hidden style={styles.row}>
        {!isNarrow && <View style={styles.title} />}
        {COLUMN_TITLES.map((title) => (
          <AppText
            key={title}
            variant="label"
            color={isNarrow ? 'text' : 'textMuted'}
            style={valueStyle}
          >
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
              <AppText
                variant="label"
                color={isNarrow ? 'textMuted' : 'text'}
                style={isNarrow ? styles.stackedTitle : styles.title}
              >
                {title}
              </AppText>
              <AppText style={valueStyle}>{deviceValue}</AppText>
              <AppText weight="bold" style={valueStyle}>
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
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  stackedTitle: { width: '100%' },
  value: { flex: 1 },
  trailingValue: { textAlign: 'right' },
});
