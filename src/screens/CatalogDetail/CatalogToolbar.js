import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { SearchField } from '../../components/SearchField.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { toOptions } from '../../models/enums.js';
import { MAX_SEARCH_LENGTH, parseSearchQuery } from '../../search/parseSearchQuery.js';
import { spacing } from '../../theme/tokens.js';
import { FilterChips } from './FilterChips.js';
import { useCatalogLayout } from './useCatalogLayout.js';

const VIEW_OPTIONS = toOptions({ list: 'List', plan: 'Plan', summary: 'Summary' });

export function CatalogToolbar({ view, filter, counts, hasFilters, onChangeView, onChangeFilter }) {
  const { isWide, hasSidebar } = useCatalogLayout();
  const hasSearchField = hasFilters && (view === 'list' || isWide || hasSidebar);
  const isOnlyPunctuation = filter.searchText.trim() !== '' && !parseSearchQuery(filter.searchText);

  return (
    <View style={styles.toolbar}>
      <View style={[styles.controls, isWide && styles.tabletControls]}>
        <SegmentedControl
          label="View"
          options={VIEW_OPTIONS}
          value={view}
          onChange={onChangeView}
          style={isWide && styles.tabletSwitch}
        />
        {hasSearchField && (
          <View style={isWide && styles.tabletSearch}>
            <SearchField
              label="Search names and epitaphs"
              value={filter.searchText}
              maxLength={MAX_SEARCH_LENGTH}
              onChangeText={(searchText) => onChangeFilter({ ...filter, searchText })}
            />
          </View>
        )}
      </View>
      {hasSearchField && isOnlyPunctuation && (
        <AppText variant="helper" color="textMuted" style={styles.hint}>
          Search ignores punctuation. Type a letter or a number.
        </AppText>
      )}
      {hasFilters && (
        <FilterChips
          filter={filter}
          counts={counts}
          showsSearch={!hasSearchField}
          onChange={onChangeFilter}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.sm },
  controls: { gap: spacing.md, paddingHorizontal: spacing.lg },
  tabletControls: { flexDirection: 'row', alignItems: 'center', minHeight: 54 },
  tabletSwitch: { width: 360 },
  tabletSearch: { flex: 1 },
  hint: { paddingHorizontal: spacing.lg },
});
