import { useNavigation } from '@react-navigation/native';
import { Children, useLayoutEffect, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { touchTargets } from '../theme/tokens.js';
import { ActionSheet } from './ActionSheet.js';
import { AppText } from './AppText.js';
import { IconButton } from './IconButton.js';

// The native header has a fixed height, so its text cannot follow the full text size.
export const HEADER_MAX_FONT_SCALE = 1.15;

const HEADER_MARGINS = 32;

function HeaderTitle({ title, subtitle, isLarge, actionCount }) {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const headerWidth = width - insets.left - insets.right;
  // The native header does not constrain a custom title. One button is the back button.
  const maxWidth = headerWidth - HEADER_MARGINS - (actionCount + 1) * touchTargets.minimum;
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: HEADER_MAX_FONT_SCALE };
  return (
    <View style={[styles.title, { maxWidth }]}>
      <AppText role="heading" variant={isLarge ? 'title' : 'cardTitle'} {...textProps}>
        {title}
      </AppText>
      {typeof subtitle === 'string' ? (
        <AppText variant="helper" color="textMuted" {...textProps}>
          {subtitle}
        </AppText>
      ) : (
        subtitle
      )}
    </View>
  );
}

/**
 * Sets the native header of its screen. `subtitle` is a text or an element, `children` are its
 * buttons, and `menu` (`{ label, title, actions }`) adds a "⋮" button after them. The menu's sheet
 * is rendered here, because Android detaches the header's views whenever the header changes.
 */
export function ScreenHeader({ title, subtitle, isLarge = false, menu, children }) {
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const menuLabel = menu?.label;

  useLayoutEffect(() => {
    const actionCount = Children.toArray(children).length + (menuLabel ? 1 : 0);
    const renderActions = () => (
      <View style={styles.actions}>
        {children}
        {menuLabel && (
          <IconButton icon="dots-vertical" label={menuLabel} onPress={() => setIsMenuOpen(true)} />
        )}
      </View>
    );
    navigation.setOptions({
      title,
      headerTitle: () => (
        <HeaderTitle
          title={title}
          subtitle={subtitle}
          isLarge={isLarge}
          actionCount={actionCount}
        />
      ),
      headerRight: actionCount > 0 ? renderActions : undefined,
    });
  }, [navigation, title, subtitle, isLarge, menuLabel, children]);

  if (!menu) return null;
  return (
    <ActionSheet
      isVisible={isMenuOpen}
      title={menu.title}
      actions={menu.actions}
      onClose={() => setIsMenuOpen(false)}
    />
  );
}

const styles = StyleSheet.create({
  // iOS centres the title in the header.
  title: { alignItems: Platform.OS === 'ios' ? 'center' : 'stretch' },
  actions: { flexDirection: 'row', alignItems: 'center' },
});
