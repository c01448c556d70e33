import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch, useStore } from 'react-redux';
import { getActiveBlock, requestFocus } from '../../epitaph/editorState.js';
import { selectSettings, updateSettings } from '../../store/settingsSlice.js';
import { useEditor, useEditorSelector } from './editorStore.js';

// Android runs a focus command before the prop updates of the same frame.
const REFOCUS_DELAY_MS = 50;

export function isKeypadUsed(script, prefersKeypad) {
  return script === 'hebrew' && prefersKeypad;
}

/** Chooses the built-in keypad or the system keyboard. `script` is null without a cursor. */
export function useInputMode() {
  const editor = useEditor();
  const dispatch = useDispatch();
  const store = useStore();
  const script = useEditorSelector((state) => getActiveBlock(state)?.script ?? null);
  const [prefersKeypad, setPrefersKeypad] = useState(
    () => selectSettings(store.getState()).prefersHebrewKeypad,
  );
  const usesKeypad = isKeypadUsed(script, prefersKeypad);
  const mode = script && (usesKeypad ? 'keypad' : 'keyboard');

  // A focused input ignores a change of showSoftInputOnFocus, and Android leaves the system
  // keyboard open when the focus moves to an input without it. Both need a blur and a new focus.
  const previousModeRef = useRef(null);
  useEffect(() => {
    const hasSwitched = previousModeRef.current !== null && mode !== null;
    previousModeRef.current = mode;
    if (!hasSwitched && !(mode === 'keypad' && Keyboard.isVisible())) return;
    Keyboard.dismiss();
    const timerId = setTimeout(() => editor.apply(requestFocus), REFOCUS_DELAY_MS);
    return () => clearTimeout(timerId);
  }, [editor, mode]);

  function toggleKeypad() {
    setPrefersKeypad(!prefersKeypad);
    // When the write fails, the choice still holds until the editor closes.
    dispatch(updateSettings({ prefersHebrewKeypad: !prefersKeypad })).catch(() => {});
  }

  return { script, usesKeypad, prefersKeypad, toggleKeypad };
}
