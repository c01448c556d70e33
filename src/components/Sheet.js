import { useEffect, useEffectEvent } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDoubleTapGuard } from '../hooks/useDoubleTapGuard.js';
import { radii, spacing } from '../theme/tokens.js';
import { createStylesHook } from '../theme/useTheme.js';
import { AppText } from './AppText.js';
import { FormScrollView } from './FormScrollView.js';

const SHEET_MAX_WIDTH = 560;

/**
 * A bottom sheet. The backdrop and Android's back button call `onClose`; `children` are mounted
 * only while it shows.
 *
 * iOS cannot present a second sheet, a picker or the share sheet while this one is on screen or
 * closing. Keep the sheet mounted, set `isVisible` to false, and continue in `onClosed`.
 */
export function Sheet({ isVisible, title, onClose, onClosed, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const guardProps = useDoubleTapGuard(isVisible);

  // Android's Modal has no onDismiss.
  const notifyClosed = useEffectEvent(() => onClosed?.());
  useEffect(() => {
    if (Platform.OS === 'android' && isVisible) return () => notifyClosed();
  }, [isVisible]);

  return (
    <Modal
      visible={isVisible}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
      onDismiss={onClosed}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop} {...guardProps}>
        <Pressable
          role="button"
          aria-label="Close"
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { marginTop: insets.top + spacing.xxl }]}
        >
          <FormScrollView
            style={styles.scroll}
            contentStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            {Boolean(title) && (
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
            )}
            {children}
          </FormScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: {
    flex: 1,
    direction: 'ltr',
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SHEET_MAX_WIDTH,
    overflow: 'hidden',
    // In the dark theme the scrim alone does not set the sheet apart.
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  scroll: { flexGrow: 0 },
  content: { paddingHorizontal: spacing.xl, paddingTop: spacing.xxl },
}));
