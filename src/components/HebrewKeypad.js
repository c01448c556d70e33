import { memo, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  BACKSPACE_KEY,
  ENTER_KEY,
  GERESH_KEYS,
  HEBREW_LETTER_ROWS,
  SPACE_KEY,
} from '../epitaph/toolbarKeys.js';
import { touchTargets } from '../theme/tokens.js';
import { AppText } from './AppText.js';
import { KEY_TEXT_PROPS, KeyButton } from './KeyButton.js';

// Android reports the selections that the app sets, and during fast typing a report can arrive
// after the next key. An input ignores reports for this long after it has set its selection.
export const SELECTION_ECHO_TIMEOUT_MS = 150;

const REPEAT_INTERVAL_MS = 90;
const TALL_WINDOW_MIN_HEIGHT = 700;

export function useKeyRowHeight() {
  const { height } = useWindowDimensions();
  return height < TALL_WINDOW_MIN_HEIGHT ? touchTargets.minimum : touchTargets.field;
}

function CharacterKeys({ keys, onKey }) {
  return keys.map((key) => (
    <KeyButton
      key={key.name}
      label={key.name}
      glyph={key.glyph}
      onPress={() => onKey(key)}
      style={styles.key}
    />
  ));
}

/** The alphabet in its own order, from right to left. */
export const LetterKeys = memo(function LetterKeys({ onKey }) {
  return HEBREW_LETTER_ROWS.map((keys) => (
    <View key={keys[0].name} style={styles.letterRow}>
      <CharacterKeys keys={keys} onKey={onKey} />
    </View>
  ));
});

function BackspaceKey({ onKey }) {
  const [isHeld, setIsHeld] = useState(false);
  useEffect(() => {
    if (!isHeld) return;
    const intervalId = setInterval(() => onKey(BACKSPACE_KEY), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isHeld, onKey]);

  return (
    <KeyButton
      label={BACKSPACE_KEY.name}
      icon="backspace-outline"
      onPress={() => onKey(BACKSPACE_KEY)}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      style={styles.wideKey}
    />
  );
}

/** `onShowKeyboard` adds a key for the system keyboard. `onDone` replaces New line with Done. */
export function BottomKeyRow({ onKey, onShowKeyboard, onDone }) {
  return (
    <View style={styles.bottomRow}>
      {onShowKeyboard && (
        <KeyButton
          label="Use system keyboard"
          icon="keyboard-outline"
          onPress={onShowKeyboard}
          style={styles.wideKey}
        />
      )}
      <CharacterKeys keys={GERESH_KEYS} onKey={onKey} />
      <KeyButton
        label={SPACE_KEY.name}
        icon="keyboard-space"
        onPress={() => onKey(SPACE_KEY)}
        style={styles.spaceKey}
      />
      <BackspaceKey onKey={onKey} />
      {onDone ? (
        <KeyButton label="Done" tone="primary" onPress={onDone} style={styles.doneKey}>
          <AppText variant="bodyStrong" color="onPrimary" {...KEY_TEXT_PROPS}>
            Done
          </AppText>
        </KeyButton>
      ) : (
        <KeyButton
          label={ENTER_KEY.name}
          icon="keyboard-return"
          tone="primary"
          onPress={() => onKey(ENTER_KEY)}
          style={styles.wideKey}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  letterRow: { flex: 1, flexDirection: 'row-reverse' },
  bottomRow: { flex: 1, flexDirection: 'row' },
  key: { flex: 1 },
  wideKey: { flex: 1.2 },
  doneKey: { flex: 2 },
  spaceKey: { flex: 2.6 },
});
