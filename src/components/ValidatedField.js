import { useRef, useState } from 'react';
import { useDelayedError } from '../hooks/useDelayedError.js';
import { useRejectedInputReport } from '../hooks/useRejectedInputReport.js';
import { TextField } from './TextField.js';

function formatValue(value) {
  return value === null ? '' : String(value);
}

/**
 * A text field over a stored `value`. `parse(text)` returns `{ value }` or `{ error }`, and the
 * optional `validate(value)` resolves to a further error message or null.
 *
 * Valid text calls `onCommit(value, { isReset: false })` on every keystroke. Invalid text stays in
 * the field and calls `onCommit(valueOnFocus, { isReset: true })`; otherwise a height of 1001 would
 * leave its valid prefix 100 stored. Its message follows a pause in typing, or the blur.
 */
export function ValidatedField({
  value,
  format = formatValue,
  parse,
  validate,
  onCommit,
  onBlur,
  helperText,
  ...fieldProps
}) {
  // `draft.value` is the stored value that belongs to `draft.text`.
  const [draft, setDraft] = useState(null);
  const valueOnFocusRef = useRef(value);
  const latestTextRef = useRef(null);
  const isEditingRef = useRef(false);
  const [error, showErrorNow] = useDelayedError(draft?.error, draft?.text);
  useRejectedInputReport(
    draft?.error && draft.text !== '' ? `${fieldProps.label}: ${draft.text}` : null,
  );

  // A value that was set elsewhere replaces the draft.
  if (draft !== null && !draft.isValidating && draft.value !== value) setDraft(null);

  function commitResult(text, result) {
    const isReset = result.error !== undefined;
    const nextValue = isReset ? valueOnFocusRef.current : result.value;
    setDraft({ text, error: result.error, value: nextValue });
    onCommit(nextValue, { isReset });
  }

  async function handleChangeText(text) {
    if (draft === null || !isEditingRef.current) valueOnFocusRef.current = value;
    isEditingRef.current = true;
    latestTextRef.current = text;
    const result = parse(text);
    if (result.error !== undefined || !validate) {
      commitResult(text, result);
      return;
    }
    setDraft({ text, isValidating: true });
    const message = await validate(result.value);
    if (latestTextRef.current === text) commitResult(text, message ? { error: message } : result);
  }

  function handleBlur(event) {
    isEditingRef.current = false;
    showErrorNow();
    setDraft((current) => (current?.error || current?.isValidating ? current : null));
    onBlur?.(event);
  }

  const storedText = format(value);
  const keptValueText = storedText === '' ? null : `Kept: ${storedText}`;
  return (
    <TextField
      {...fieldProps}
      value={draft?.text ?? storedText}
      error={error}
      helperText={error ? keptValueText : helperText}
      onChangeText={handleChangeText}
      onBlur={handleBlur}
    />
  );
}
