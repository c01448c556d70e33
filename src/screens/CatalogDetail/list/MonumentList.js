import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { View } from 'react-native';
import { parseSearchQuery } from '../../../search/parseSearchQuery.js';
import { radii, spacing } from '../../../theme/tokens.js';
import { createStylesHook } from '../../../theme/useTheme.js';
import { MonumentRow } from '../MonumentRow.js';
import { useCatalogLayout } from '../useCatalogLayout.js';

// Anchoring to the first visible row would hide a monument that is added above it.
const CONTENT_POSITION = { disabled: true };
const END_REACHED_SCREEN_COUNT = 1.5;

const getRowKey = (row) => row.id;

/** `page` is the data of `useMonumentRows`. */
export function MonumentList({ page, header, onEndReached, onOpenMonument }) {
  const styles = useStyles();
  const { isWide } = useCatalogLayout();
  const { rows, filter, isDescending } = page;
  const query = useMemo(() => parseSearchQuery(filter.searchText), [filter.searchText]);
  const digitCount = String(Math.max(10, rows[0].number, rows.at(-1).number)).length;

  // Other rows start from the top. A reused FlashList would also keep the row heights of the other
  // column count, and throw on a late layout event for a row that it no longer has.
  const listKey = JSON.stringify([filter, isDescending, isWide]);

  // On a phone the rows join into one card, and on a tablet each is a card in two columns.
  function renderRow({ item, index }) {
    const frameStyle = isWide
      ? styles.card
      : [index === 0 && styles.first, index === rows.length - 1 && styles.last];
    return (
      <View style={[styles.frame, frameStyle]}>
        <MonumentRow
          monument={item}
          query={query}
          digitCount={digitCount}
          onPress={onOpenMonument}
        />
      </View>
    );
  }

  return (
    <FlashList
      key={listKey}
      testID="monument-list"
      data={rows}
      numColumns={isWide ? 2 : 1}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      ListHeaderComponent={header}
      onEndReached={onEndReached}
      onEndReachedThreshold={END_REACHED_SCREEN_COUNT}
      maintainVisibleContentPosition={CONTENT_POSITION}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={isWide ? styles.tabletContent : styles.content}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  tabletContent: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  frame: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  card: { flexGrow: 1, margin: spacing.xs, borderTopWidth: 1, borderRadius: radii.card },
}));
