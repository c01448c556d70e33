import { useNavigation } from '@react-navigation/native';
import { Children, useLayoutEffect } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { touchTargets } from '../theme/tokens.js';
import { AppText } from './AppText.js';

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

/** Sets the native header of its screen. `subtitle` is a text or an element; `children` are its buttons. */
export function ScreenHeader({ title, subtitle, isLarge = false, children }) {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    const actionCount = Children.toArray(children).length;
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
      headerRight:
        actionCount > 0 ? () => <View style={styles.actions}>{children}</View> : undefined,
    });
  }, [navigation, title, subtitle, isLarge, children]);
  return null;
}

const styles = StyleSheet.create({
  // iOS centres the title in the header.
  title: { alignItems: Platform.OS === 'ios' ? 'center' : 'stretch' },
  actions: { flexDirection: 'row', alignItems: 'center' },
});
