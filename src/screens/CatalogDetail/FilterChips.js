import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Chip } from '../../components/Chip.js';
import { formatInteger } from '../../models/formatQuantities.js';
import {
  CATEGORY_LABELS,
  getCategoryLabel,
  isDecadeCategory,
} from '../../search/monumentFilter.js';
import { spacing } from '../../theme/tokens.js';

// These stay at a count of 0, which tells the recorder that nothing is missing.
const PERMANENT_CATEGORIES = ['all', 'noEpitaph', 'noPhoto', 'noLocation'];
const SCROLL_MARGIN = 64;

function listCategories(selectedCategory, counts) {
  const [all, ...others] = Object.keys(CATEGORY_LABELS).filter(
    (category) =>
      PERMANENT_CATEGORIES.includes(category) ||
      category === selectedCategory ||
      counts?.[category] > 0,
  );
  return isDecadeCategory(selectedCategory) ? [all, selectedCategory, ...others] : [all, ...others];
}

/** `counts` is undefined while it loads. `showsSearch` stands in for a hidden search field. */
export function FilterChips({ filter, counts, showsSearch, onChange }) {
  const scrollRef = useRef(null);
  const { width } = useWindowDimensions();
  const [chipOffsets, setChipOffsets] = useState({});
  const selectedOffset = filter.category === 'all' ? 0 : (chipOffsets[filter.category] ?? 0);

  // A filter chosen in the summary or on the plan can be beyond the edge of the screen, and
  // so can any filter after a rotation.
  useEffect(() => {
    scrollRef.current.scrollTo({ x: Math.max(0, selectedOffset - SCROLL_MARGIN) });
  }, [selectedOffset, width]);

  function handleChipLayout(category, offset) {
    setChipOffsets((current) => ({ ...current, [category]: offset }));
  }

  function renderChip(category) {
    const isSelected = category === filter.category;
    const count = category === 'all' ? undefined : counts?.[category];
    const texts = [getCategoryLabel(category), ...(count >= 0 ? [formatInteger(count)] : [])];
    return (
      <Chip
        key={category}
        title={texts.join(' · ')}
        label={texts.join(', ')}
        isSelected={isSelected}
        onLayout={(event) => handleChipLayout(category, event.nativeEvent.layout.x)}
        onPress={() => onChange({ ...filter, category: isSelected ? 'all' : category })}
      />
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {showsSearch && filter.searchText.trim() !== '' && (
        <Chip
          title={filter.searchText}
          label={`Clear search for ${filter.searchText}`}
          icon="magnify"
          trailingIcon="close"
          isSelected
          onPress={() => onChange({ ...filter, searchText: '' })}
          style={styles.searchChip}
        />
      )}
      {listCategories(filter.category, counts).map(renderChip)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  // The vertical padding holds the chips' hit slop.
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  searchChip: { maxWidth: 200 },
});
