import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomKeyRow, LetterKeys, useKeyRowHeight } from '../../../components/HebrewKeypad.js';
import { KEY_MARGIN } from '../../../components/KeyButton.js';
import { useBottomInset } from '../../../components/Screen.js';
import { moveCursor, pressKey, requestFocus } from '../../../epitaph/editorState.js';
import { listScriptSnippets } from '../../../epitaph/snippetLists.js';
import { getKeysByTab } from '../../../epitaph/toolbarKeys.js';
import { useIsPhoneLandscape } from '../../../hooks/useIsPhoneLandscape.js';
import { useIsTablet } from '../../../hooks/useIsTablet.js';
import { useServices } from '../../../hooks/useServices.js';
import { layout } from '../../../theme/tokens.js';
import { createStylesHook } from '../../../theme/useTheme.js';
import { useEditor } from '../editorStore.js';
import { KeyPanel } from './KeyPanel.js';
import { QuickRow } from './QuickRow.js';
import { SnippetPanel, SnippetStrip } from './SnippetPanel.js';
import { LETTERS_TAB, SNIPPETS_TAB, TabBar } from './TabBar.js';

const STRIP_HEIGHT = 58;
// As wide as a phone in portrait.
const SIDE_WIDTH = 400;

/**
 * With the keypad, a tab's panel replaces the letters until a key is chosen; a tablet shows both.
 * With the system keyboard, a tab opens a single row above it. `isBesideText` makes the toolbar a
 * column of the screen's height.
 */
export function Toolbar({
  script,
  snippets,
  usesKeypad,
  isBesideText,
  onToggleKeypad,
  onOpenHelp,
}) {
  const styles = useStyles();
  const editor = useEditor();
  const { haptics } = useServices();
  const rowHeight = useKeyRowHeight();
  const hasSingleBar = useIsPhoneLandscape() && !usesKeypad;
  const isSplit = useIsTablet() && usesKeypad && !isBesideText;
  const hasLettersTab = usesKeypad && !isSplit;
  // iOS reports an empty keyboard while the keypad shows, and that covers no bottom bar.
  const safeAreaInset = useSafeAreaInsets().bottom;
  const keyboardInset = useBottomInset();
  const [chosenTab, setChosenTab] = useState(null);
  const openTab = chosenTab ?? (isSplit ? SNIPPETS_TAB : null);
  const keysByTab = getKeysByTab(script);
  const scriptSnippets = useMemo(() => listScriptSnippets(snippets, script), [snippets, script]);

  const handleKey = useCallback(
    (key) => {
      haptics.playTap();
      editor.apply(pressKey, key);
      if (hasLettersTab) setChosenTab(null);
    },
    [editor, haptics, hasLettersTab],
  );

  function selectTab(tab) {
    const isClosing = tab === LETTERS_TAB || (tab === openTab && !isSplit);
    setChosenTab(isClosing ? null : tab);
    editor.apply(requestFocus);
  }

  function toggleKeypad() {
    setChosenTab(null);
    onToggleKeypad();
  }

  const SnippetView = usesKeypad ? SnippetPanel : SnippetStrip;
  const panel =
    openTab === SNIPPETS_TAB ? (
      <SnippetView script={script} snippets={scriptSnippets} onKey={handleKey} />
    ) : (
      openTab && (
        <KeyPanel
          key={openTab}
          keys={keysByTab[openTab]}
          isStrip={!usesKeypad}
          onKey={handleKey}
          onOpenHelp={openTab === 'Marks' ? onOpenHelp : undefined}
        />
      )
    );

  return (
    <View
      style={[
        styles.toolbar,
        isBesideText
          ? styles.sideToolbar
          : { paddingBottom: (usesKeypad ? safeAreaInset : keyboardInset) + KEY_MARGIN },
      ]}
    >
      <View style={[styles.content, isBesideText && styles.fill]}>
        <View style={hasSingleBar && styles.row}>
          <QuickRow
            script={script}
            snippets={scriptSnippets}
            hasGereshKeys={script === 'hebrew' && !usesKeypad}
            height={rowHeight}
            style={hasSingleBar && styles.fill}
            onKey={handleKey}
          />
          <TabBar
            tabs={[
              ...(hasLettersTab ? [LETTERS_TAB] : []),
              SNIPPETS_TAB,
              ...Object.keys(keysByTab),
            ]}
            selectedTab={openTab ?? LETTERS_TAB}
            onSelect={selectTab}
            onShowKeypad={script === 'hebrew' && !usesKeypad ? toggleKeypad : undefined}
            onHide={() => editor.apply(moveCursor, null)}
            style={hasSingleBar && styles.fill}
          />
        </View>
        {usesKeypad ? (
          <View style={[styles.row, isBesideText ? styles.fill : { height: 4 * rowHeight }]}>
            {isSplit && <View style={styles.sidePanel}>{panel}</View>}
            <View style={styles.keypad}>
              <View style={[styles.letterRows, panel && !isSplit && styles.scrollEdge]}>
                {panel && !isSplit ? panel : <LetterKeys onKey={handleKey} />}
              </View>
              <BottomKeyRow onKey={handleKey} onShowKeyboard={toggleKeypad} />
            </View>
          </View>
        ) : (
          panel && <View style={{ height: STRIP_HEIGHT }}>{panel}</View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  toolbar: {
    padding: KEY_MARGIN,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  sideToolbar: {
    width: SIDE_WIDTH,
    maxWidth: '55%',
    borderTopWidth: 0,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
  fill: { flex: 1 },
  content: { alignSelf: 'center', width: '100%', maxWidth: layout.wideMaxWidth },
  row: { flexDirection: 'row', gap: 4 * KEY_MARGIN },
  sidePanel: { flex: 2 },
  keypad: { flex: 3 },
  letterRows: { flex: 3 },
  scrollEdge: { borderBottomWidth: 1, borderBottomColor: colors.borderStrong },
}));
