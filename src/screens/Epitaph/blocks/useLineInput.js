import { useEffect, useLayoutEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { SELECTION_ECHO_TIMEOUT_MS } from '../../../components/HebrewKeypad.js';
import {
  getBlock,
  getBuffer,
  isOnLine,
  moveCursor,
  pressKey,
  typeText,
} from '../../../epitaph/editorState.js';
import { findInsertedText, splitAtSelection } from '../../../epitaph/lineEditing.js';
import { ENTER_KEY } from '../../../epitaph/toolbarKeys.js';
import { useServices } from '../../../hooks/useServices.js';
import { flushEdits } from '../../../store/autosaveThunks.js';
import { useEditor, useEditorSelector } from '../editorStore.js';

/**
 * Connects the `TextInput` of one line to the editor's cursor, and returns its props. The
 * `selection` prop makes the native caret jump, so the selection is set once for each focus request.
 */
export function useLineInput({ blockId, lineIndex, text, isActive }) {
  const editor = useEditor();
  const dispatch = useDispatch();
  const { clock } = useServices();
  const inputRef = useRef(null);
  // A tap reports no selection when it is the same as before, and may report it before the focus.
  const nativeSelectionRef = useRef({ start: Infinity, end: Infinity });
  const echoDeadlineRef = useRef(0);
  // The native text around the caret, from Enter until the native focus has left this line.
  const pendingSplitRef = useRef(null);
  const focusRequest = useEditorSelector((state) =>
    isOnLine(state.focusRequest, blockId, lineIndex) ? state.focusRequest : null,
  );

  useLayoutEffect(() => {
    if (focusRequest === null) return;
    const { start, end } = focusRequest.selection;
    nativeSelectionRef.current = { start, end };
    echoDeadlineRef.current = clock.now() + SELECTION_ECHO_TIMEOUT_MS;
    inputRef.current.focus();
    inputRef.current.setSelection(start, end);
  }, [clock, focusRequest]);

  // Without a cursor the toolbar is hidden, and only a new focus brings it back.
  useEffect(() => {
    if (!isActive && editor.getState().cursor === null) inputRef.current.blur();
  }, [editor, isActive]);

  const hasCursor = () => isOnLine(editor.getState().cursor, blockId, lineIndex);

  function moveCursorToNativeSelection() {
    const { start, end } = nativeSelectionRef.current;
    // `text` is one keystroke behind when a report arrives before that keystroke has rendered.
    const { length } = getBlock(editor.getState(), blockId).lines[lineIndex];
    editor.apply(moveCursor, {
      blockId,
      selection: { lineIndex, start: Math.min(start, length), end: Math.min(end, length) },
    });
  }

  function takeCursor() {
    pendingSplitRef.current = null;
    if (!hasCursor()) moveCursorToNativeSelection();
  }

  function getPendingSplit() {
    return editor.getState().cursor === null || hasCursor() ? null : pendingSplitRef.current;
  }

  function handleSelectionChange({ nativeEvent: { selection } }) {
    if (clock.now() < echoDeadlineRef.current) return;
    nativeSelectionRef.current = selection;
    if (!hasCursor()) return;
    const { start, end } = editor.getState().cursor.selection;
    if (selection.start !== start || selection.end !== end) moveCursorToNativeSelection();
  }

  function handleChangeText(nextText) {
    // A key typed right after Enter reaches this input, which still holds the unsplit line.
    const split = getPendingSplit();
    const insertedText = split && findInsertedText(split, nextText);
    if (insertedText !== null) {
      pendingSplitRef.current = { ...split, before: split.before + insertedText };
      editor.apply(pressKey, { type: 'letter', text: insertedText });
      return;
    }
    echoDeadlineRef.current = 0;
    takeCursor();
    editor.apply(typeText, nextText);
  }

  function handleSubmit() {
    // Android's editor action listener submits for each key event of one Enter, down and up.
    if (getPendingSplit()) return;
    takeCursor();
    pendingSplitRef.current = splitAtSelection(getBuffer(editor.getState()));
    editor.apply(pressKey, ENTER_KEY);
  }

  function handleBlur() {
    pendingSplitRef.current = null;
    dispatch(flushEdits());
  }

  return {
    ref: inputRef,
    value: text,
    // A new input may not be attached to the window yet when focus() reaches it.
    autoFocus: focusRequest !== null,
    onFocus: takeCursor,
    onBlur: handleBlur,
    onSelectionChange: handleSelectionChange,
    onChangeText: handleChangeText,
    onSubmitEditing: handleSubmit,
  };
}
