import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { SIGNED_KEYBOARD_TYPE } from '../../../components/TextField.js';
import { ValidatedField } from '../../../components/ValidatedField.js';
import { formatLongDate } from '../../../dates/formatPartialDate.js';
import { parsePartialDate } from '../../../dates/parsePartialDate.js';
import { usePersonFields } from '../../../hooks/usePersonFields.js';
import { flushEdits } from '../../../store/autosaveThunks.js';

/** A civil date. `fields` is a member of `PERSON_DATE_FIELDS`. Typing clears the computed mark. */
export function PersonDateField({ target, fields, ...labelProps }) {
  const dispatch = useDispatch();
  const [person, changePerson] = usePersonFields(target, [fields.date, fields.isComputed]);
  const date = person[fields.date];
  const isComputed = person[fields.isComputed];
  // While the field shows valid typed text, the line below it shows how that text was read.
  const [isTextRead, setIsTextRead] = useState(false);
  const reading = isTextRead && date !== '' ? `Read as ${formatLongDate(date)}` : null;

  // Invalid text restores the date from before the edit, and its mark with it.
  const computedDateRef = useRef(null);
  useEffect(() => {
    if (isComputed) computedDateRef.current = date;
  }, [date, isComputed]);

  function commitDate(nextDate, { isReset }) {
    setIsTextRead(!isReset);
    const isNextComputed = isReset && nextDate === computedDateRef.current;
    if (nextDate === date && isNextComputed === isComputed) return;
    changePerson({ [fields.date]: nextDate, [fields.isComputed]: isNextComputed });
  }

  function handleBlur() {
    setIsTextRead(false);
    if (!isComputed) computedDateRef.current = null;
    dispatch(flushEdits());
  }

  return (
    <ValidatedField
      {...labelProps}
      value={date}
      parse={parsePartialDate}
      placeholder="YYYY-MM-DD"
      helperText={isComputed ? 'Computed from the Hebrew date' : reading}
      keyboardType={SIGNED_KEYBOARD_TYPE}
      autoCapitalize="none"
      onCommit={commitDate}
      onBlur={handleBlur}
    />
  );
}
