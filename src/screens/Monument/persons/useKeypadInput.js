import { useLayoutEffect, useRef, useState } from 'react';
import { SELECTION_ECHO_TIMEOUT_MS } from '../../../components/HebrewKeypad.js';
import { applyKey } from '../../../epitaph/applyKey.js';
import { createCaret } from '../../../epitaph/lineEditing.js';
import { useServices } from '../../../hooks/useServices.js';

/**
 * Applies keypad keys to `value` at the selection of a `TextInput`, which takes `inputProps`. The
 * caret starts at the end. While the caller is mounted, only `onChangeText` may change `value`.
 */
export function useKeypadInput(value, onChangeText) {
  const { clock, haptics } = useServices();
  const inputRef = useRef(null);
  const [requestedSelection, setRequestedSelection] = useState(createCaret(0, value.length));
  // A ref, because a second key can arrive before the first has rendered.
  const bufferRef = useRef({ lines: [value], selection: requestedSelection });
  const echoDeadlineRef = useRef(0);

  useLayoutEffect(() => {
    echoDeadlineRef.current = clock.now() + SELECTION_ECHO_TIMEOUT_MS;
    inputRef.current.focus();
    inputRef.current.setSelection(requestedSelection.start, requestedSelection.end);
  }, [clock, requestedSelection]);

  function handleKey(key) {
    haptics.playTap();
    bufferRef.current = applyKey(bufferRef.current, key);
    onChangeText(bufferRef.current.lines[0]);
    setRequestedSelection(bufferRef.current.selection);
  }

  // The input is multiline only to wrap, so a pasted line break becomes a space.
  function handleChangeText(text) {
    const line = text.replace(/\s/g, ' ');
    echoDeadlineRef.current = 0;
    bufferRef.current = { ...bufferRef.current, lines: [line] };
    onChangeText(line);
  }

  function handleSelectionChange({ nativeEvent: { selection } }) {
    if (clock.now() < echoDeadlineRef.current) return;
    bufferRef.current = { ...bufferRef.current, selection: { lineIndex: 0, ...selection } };
  }

  return {
    handleKey,
    inputProps: {
      ref: inputRef,
      value,
      onChangeText: handleChangeText,
      onSelectionChange: handleSelectionChange,
    },
  };
}
