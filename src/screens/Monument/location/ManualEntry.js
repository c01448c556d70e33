import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { AppText } from '../../../components/AppText.js';
import { FieldRow } from '../../../components/Field.js';
import { SIGNED_KEYBOARD_TYPE, TextField } from '../../../components/TextField.js';
import { useDelayedError } from '../../../hooks/useDelayedError.js';
import { useRejectedInputReport } from '../../../hooks/useRejectedInputReport.js';
import { formatManualEntry, parseManualEntry } from '../../../location/parseManualEntry.js';
import { flushEdits } from '../../../store/autosaveThunks.js';

const AXIS_LABELS = { lat: 'Latitude', lon: 'Longitude' };

function CoordinateField({ value, error, onBlur, ...fieldProps }) {
  const [visibleError, showErrorNow] = useDelayedError(error, value);

  function handleBlur() {
    showErrorNow();
    onBlur();
  }

  return (
    <TextField
      {...fieldProps}
      value={value}
      error={visibleError}
      keyboardType={SIGNED_KEYBOARD_TYPE}
      autoCapitalize="characters"
      onBlur={handleBlur}
    />
  );
}

/**
 * The two coordinate fields. A complete position calls `onChange` on every keystroke. Anything else
 * restores the position from before the field was focused, so that 91 does not leave 9 stored.
 */
export function ManualEntry({ position, onChange }) {
  const dispatch = useDispatch();
  const [texts, setTexts] = useState(() => formatManualEntry(position));
  // `{ axis, positionBefore }` from the first keystroke in a field until its blur.
  const [edit, setEdit] = useState(null);
  const entry = parseManualEntry(texts);
  const pairTexts = entry.pair && formatManualEntry(entry.pair);
  const typedText = Object.values(texts).filter(Boolean).join(', ');
  useRejectedInputReport(entry.position === null ? `Location: ${typedText}` : null);

  function handleChangeText(axis, text) {
    const positionBefore = edit?.axis === axis ? edit.positionBefore : position;
    const nextTexts = { ...texts, [axis]: text };
    setEdit({ axis, positionBefore });
    setTexts(nextTexts);
    onChange(parseManualEntry(nextTexts).position ?? positionBefore);
  }

  // A pair is split only now, because the user may still be typing its second half.
  function handleBlur() {
    if (pairTexts) setTexts(pairTexts);
    setEdit(null);
    dispatch(flushEdits());
  }

  return (
    <>
      <FieldRow>
        {Object.entries(AXIS_LABELS).map(([axis, label]) => (
          <CoordinateField
            key={axis}
            label={label}
            value={pairTexts && edit?.axis !== axis ? pairTexts[axis] : texts[axis]}
            error={entry.errors[axis]}
            onChangeText={(text) => handleChangeText(axis, text)}
            onBlur={handleBlur}
          />
        ))}
      </FieldRow>
      <AppText variant="helper" color="textMuted">
        {entry.position === null
          ? 'The location changes once both are filled in correctly.'
          : 'Degrees, such as 49.8397. South and west take a minus. You can paste both at once.'}
      </AppText>
    </>
  );
}
