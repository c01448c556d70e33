import { createContext, useCallback, useContext, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { layout, spacing } from '../theme/tokens.js';

// Room for the label above an input and for its error message below.
const REVEAL_MARGIN = 48;

const RevealInputContext = createContext(() => {});

/**
 * Returns `revealInput(viewRef)`. Call it on focus to keep that view inside the enclosing
 * `FormScrollView` while the keyboard opens, and with null on blur.
 */
export function useRevealInput() {
  return useContext(RevealInputContext);
}

/** A centred, padded, scrolling column. `isWide` allows the width of two columns. */
export function FormScrollView({ isWide = false, contentStyle, children, ...scrollProps }) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const focusedViewRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const scrollToFocusedView = useCallback(() => {
    focusedViewRef.current?.current?.measureLayout(contentRef.current, (x, y, width, height) => {
      const viewport = viewportRef.current;
      // An input with autoFocus is measured before the first layout, which calls this again.
      if (viewport.height === 0) return;
      const margin = Math.max(0, Math.min(REVEAL_MARGIN, (viewport.height - height) / 2));
      const minOffset = y + height + margin - viewport.height;
      const offset = Math.max(minOffset, Math.min(viewport.offset, y - margin), 0);
      if (offset !== viewport.offset) scrollRef.current?.scrollTo({ y: offset });
    });
  }, []);

  const revealInput = useCallback(
    (viewRef) => {
      focusedViewRef.current = viewRef;
      scrollToFocusedView();
    },
    [scrollToFocusedView],
  );

  function handleLayout(event) {
    viewportRef.current.height = event.nativeEvent.layout.height;
    scrollToFocusedView();
  }

  function handleScroll(event) {
    viewportRef.current.offset = event.nativeEvent.contentOffset.y;
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onLayout={handleLayout}
      onScroll={handleScroll}
      {...scrollProps}
    >
      <RevealInputContext value={revealInput}>
        <View
          ref={contentRef}
          collapsable={false}
          style={[styles.content, isWide && styles.wide, contentStyle]}
        >
          {children}
        </View>
      </RevealInputContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: layout.columnMaxWidth,
    padding: spacing.lg,
  },
  wide: { maxWidth: layout.wideMaxWidth },
});
