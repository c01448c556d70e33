import { HeaderHeightContext } from '@react-navigation/elements';
import { useIsFocused } from '@react-navigation/native';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDoubleTapGuard } from '../hooks/useDoubleTapGuard.js';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible.js';
import { useIsPhoneLandscape } from '../hooks/useIsPhoneLandscape.js';
import { layout, spacing } from '../theme/tokens.js';
import { createStylesHook } from '../theme/useTheme.js';
import { PhotoFailureBanner } from './PhotoFailureBanner.js';
import { SaveErrorBanner } from './SaveStatus.js';

/**
 * The frame of every screen of the navigator: safe areas and keyboard avoidance. `footer` stays at
 * the bottom, above the keyboard, and pads itself with `useBottomInset`, as `BottomBar` does.
 */
export function Screen({ footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const headerHeight = useContext(HeaderHeightContext) ?? 0;
  const guardProps = useDoubleTapGuard(useIsFocused());
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
      {...guardProps}
    >
      <SaveErrorBanner />
      <PhotoFailureBanner />
      <View style={[styles.body, !footer && { paddingBottom: bottomInset }]}>{children}</View>
      {footer}
    </KeyboardAvoidingView>
  );
}

/** Returns the height of the system's bottom bar, or 0 while the keyboard covers it. */
export function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  return useIsKeyboardVisible() ? 0 : bottom;
}

/**
 * The bar that holds a screen's main action. Its children form a column below `notice`, a banner
 * that scrolls, so that large text cannot push the buttons off the screen.
 */
export function BottomBar({ notice, children }) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const padding = useIsPhoneLandscape() ? spacing.sm : spacing.md;
  return (
    <View style={[styles.bar, { paddingTop: padding, paddingBottom: useBottomInset() + padding }]}>
      <View style={styles.barContent}>
        {Boolean(notice) && (
          <ScrollView
            persistentScrollbar
            keyboardShouldPersistTaps="handled"
            style={{ maxHeight: height / 3 }}
          >
            {notice}
          </ScrollView>
        )}
        {children}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  barContent: {
    alignSelf: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: layout.columnMaxWidth,
    paddingHorizontal: spacing.lg,
  },
}));
