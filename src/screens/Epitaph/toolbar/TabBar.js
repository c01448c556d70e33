import { ScrollView, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { IconButton } from '../../../components/IconButton.js';
import { KEY_TEXT_PROPS } from '../../../components/KeyButton.js';
import { Touchable } from '../../../components/Touchable.js';
import { spacing, touchTargets } from '../../../theme/tokens.js';
import { createStylesHook } from '../../../theme/useTheme.js';

export const LETTERS_TAB = 'Letters';
export const SNIPPETS_TAB = 'Abbreviations';

// Below this width, five tabs do not fit with their full titles.
const FULL_TITLES_MIN_WIDTH = 390;

export function TabBar({ tabs, selectedTab, onSelect, onShowKeypad, onHide, style }) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow =
    width < FULL_TITLES_MIN_WIDTH * Math.min(fontScale, KEY_TEXT_PROPS.maxFontSizeMultiplier);
  return (
    <View style={[styles.bar, style]}>
      <ScrollView
        role="tablist"
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {tabs.map((tab) => (
          <Touchable
            key={tab}
            role="tab"
            label={tab}
            aria-selected={tab === selectedTab}
            onPress={() => onSelect(tab)}
            style={styles.tab}
          >
            <AppText
              variant="label"
              color={tab === selectedTab ? 'accent' : 'textMuted'}
              style={[styles.title, tab === selectedTab && styles.selectedTitle]}
              {...KEY_TEXT_PROPS}
            >
              {isNarrow && tab === SNIPPETS_TAB ? 'Abbr.' : tab}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
      {onShowKeypad && (
        <IconButton
          icon="abjad-hebrew"
          label="Use Hebrew keypad"
          color="accent"
          onPress={onShowKeypad}
        />
      )}
      <IconButton icon="chevron-down" label="Hide keys" color="textMuted" onPress={onHide} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { flexDirection: 'row', height: touchTargets.minimum },
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: touchTargets.minimum,
    maxWidth: 112,
    paddingHorizontal: spacing.xs,
  },
  title: {
    paddingVertical: 2,
    borderBottomWidth: 2,
    borderBottomColor: colors.surfaceMuted,
    fontSize: 13,
  },
  selectedTitle: { borderBottomColor: colors.accent },
}));
