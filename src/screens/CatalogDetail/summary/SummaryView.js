import { useCallback } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { QueryContent } from '../../../components/StateViews.js';
import { countPersonsByDeathDecade } from '../../../database/monumentQueries.js';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery.js';
import { EMPTY_FILTER } from '../../../search/monumentFilter.js';
import { spacing } from '../../../theme/tokens.js';
import { useCatalogLayout } from '../useCatalogLayout.js';
import { ConditionCard, DecadesCard, ProgressCard } from './SummaryCards.js';

/** Describes the whole catalog, whatever the filter. `counts` is its `countMonuments` result. */
export function SummaryView({ catalog, counts, onShowList }) {
  const { isWide } = useCatalogLayout();
  const decadesQuery = useDatabaseQuery(
    useCallback((connection) => countPersonsByDeathDecade(connection, catalog.id), [catalog.id]),
  );
  const showCategory = (category) => onShowList({ ...EMPTY_FILTER, category });
  const columnStyle = [styles.column, isWide && styles.tabletColumn];

  return (
    <QueryContent query={decadesQuery} errorTitle="The summary could not be read">
      {(decadeCounts) => (
        <ScrollView contentContainerStyle={[styles.content, isWide && styles.tabletContent]}>
          <View style={columnStyle}>
            <ProgressCard
              counts={counts}
              startedAt={catalog.createdAt}
              onShowCategory={showCategory}
            />
            <ConditionCard counts={counts} onShowCategory={showCategory} />
          </View>
          <View style={columnStyle}>
            <DecadesCard decadeCounts={decadeCounts} onShowCategory={showCategory} />
          </View>
        </ScrollView>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  tabletContent: { flexDirection: 'row' },
  column: { gap: spacing.md },
  tabletColumn: { flex: 1 },
});
