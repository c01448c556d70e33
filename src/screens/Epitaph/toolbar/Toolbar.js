import { useCallback, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KEY_MARGIN } from '../../../components/KeyButton.js';
import { useBottomInset } from '../../../components/Screen.js';
import { moveCursor, pressKey, requestFocus } from '../../../epitaph/editorState.js';
import { listScriptSnippets } from '../../../epitaph/snippetLists.js';
import { getKeysByTab } from '../../../epitaph/toolbarKeys.js';
import { useIsTablet } from '../../../hooks/useIsTablet.js';
import { useServices } from '../../../hooks/useServices.js';
import { layout } from '../../../theme/tokens.js';
import { createStylesHook } from '../../../theme/useTheme.js';
import { useEditor } from '../editorStore.js';
import { KeyPanel } from './KeyPanel.js';
import { BottomKeyRow, LetterKeys } from './Keypad.js';
import { QuickRow } from './QuickRow.js';
import { SnippetPanel, SnippetStrip } from './SnippetPanel.js';
import { LETTERS_TAB, SNIPPETS_TAB, TabBar } from './TabBar.js';

const STRIP_HEIGHT = 58;

function getRowHeight(windowHeight) {
  if (windowHeight < 480) return 38;
  return windowHeight < 700 ? 44 : 52;
}

/**
 * With the keypad, a tab's panel replaces the letters until a key is chosen; a tablet shows both.
 * With the system keyboard, a tab opens a single row above it.
 */
export function Toolbar({ script, snippets, usesKeypad, onToggleKeypad, onOpenHelp }) {
  const styles = useStyles();
  const editor = useEditor();
  const { haptics } = useServices();
  const rowHeight = getRowHeight(useWindowDimensions().height);
  const isSplit = useIsTablet() && usesKeypad;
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
        { paddingBottom: (usesKeypad ? safeAreaInset : keyboardInset) + KEY_MARGIN },
      ]}
    >
      <View style={styles.content}>
        <QuickRow
          script={script}
          snippets={scriptSnippets}
          hasGereshKeys={script === 'hebrew' && !usesKeypad}
          height={Math.max(rowHeight, 44)}
          onKey={handleKey}
        />
        <TabBar
          tabs={[...(hasLettersTab ? [LETTERS_TAB] : []), SNIPPETS_TAB, ...Object.keys(keysByTab)]}
          selectedTab={openTab ?? LETTERS_TAB}
          onSelect={selectTab}
          onShowKeypad={script === 'hebrew' && !usesKeypad ? toggleKeypad : undefined}
          onHide={() => editor.apply(moveCursor, null)}
        />
        {usesKeypad ? (
          <View style={[styles.row, { height: 4 * rowHeight }]}>
            {isSplit && <View style={styles.sidePanel}>{panel}</View>}
            <View style={styles.keypad}>
              <View style={{ height: 3 * rowHeight }}>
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
  content: { alignSelf: 'center', width: '100%', maxWidth: layout.wideMaxWidth },
  row: { flexDirection: 'row', gap: 4 * KEY_MARGIN },
  sidePanel: { flex: 2 },
  keypad: { flex: 3 },
}));
