import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Card } from '../../../components/Card.js';
import { ErrorBanner } from '../../../components/ErrorBanner.js';
import { IconButton } from '../../../components/IconButton.js';
import { Divider } from '../../../components/ListRow.js';
import { getMonumentRow } from '../../../database/monumentQueries.js';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery.js';
import { describeRelativePosition } from '../../../plan/describePlan.js';
import { MonumentRow } from '../MonumentRow.js';

/** `selection` is the result of `usePlanSelection`, with a point selected. */
export function SelectionCard({ catalogId, selection, fix, onStep, onOpenMonument }) {
  const { monument } = selection.point;
  const { number } = monument;
  const rowQuery = useDatabaseQuery(
    useCallback(
      (connection) => getMonumentRow(connection, { catalogId, number }),
      [catalogId, number],
    ),
  );

  if (!rowQuery.data) return <ErrorBanner error={rowQuery.error} />;
  return (
    <Card style={styles.card}>
      <MonumentRow
        monument={rowQuery.data}
        relativePosition={fix ? describeRelativePosition(monument, fix) : undefined}
        hasChevron
        onPress={onOpenMonument}
      />
      {selection.count > 1 && (
        <>
          <Divider />
          <View style={styles.pager}>
            <IconButton icon="chevron-left" label="Previous on plan" onPress={() => onStep(-1)} />
            <AppText variant="label" color="textMuted" style={styles.position}>
              {`${selection.index + 1} of ${selection.count} ${selection.description}`}
            </AppText>
            <IconButton icon="chevron-right" label="Next on plan" onPress={() => onStep(1)} />
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  pager: { flexDirection: 'row', alignItems: 'center' },
  position: { flex: 1, textAlign: 'center' },
});
