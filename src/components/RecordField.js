import { useDispatch, useSelector, useStore } from 'react-redux';
import { flushEdits } from '../store/autosaveThunks.js';
import { selectChild, selectMonumentField } from '../store/monumentSelectors.js';
import { childChanged, monumentChanged } from '../store/monumentsSlice.js';
import { TextField } from './TextField.js';
import { ValidatedField } from './ValidatedField.js';

/**
 * Returns `[value, setValue]` for `field` of a loaded monument or, with `collection` and `id`, of
 * one of its persons, photos or blocks. The component re-renders for that field alone.
 */
export function useRecordField({ monumentId, collection, id, field }) {
  const dispatch = useDispatch();
  const store = useStore();
  const selectValue = (state) =>
    collection
      ? selectChild(state, monumentId, collection, id)?.[field]
      : selectMonumentField(state, monumentId, field);
  const value = useSelector(selectValue);

  function setValue(nextValue) {
    // After an asynchronous validation, `value` can be out of date.
    if (nextValue === selectValue(store.getState())) return;
    const changes = { [field]: nextValue };
    dispatch(
      collection
        ? childChanged({ monumentId, collection, id, changes })
        : monumentChanged({ monumentId, changes }),
    );
  }

  return [value, setValue];
}

/** An autosaved text field. With `parse` it is a `ValidatedField`. */
export function RecordField({ monumentId, collection, id, field, ...fieldProps }) {
  const dispatch = useDispatch();
  const [value, setValue] = useRecordField({ monumentId, collection, id, field });
  const handleBlur = () => dispatch(flushEdits());
  return fieldProps.parse ? (
    <ValidatedField {...fieldProps} value={value} onCommit={setValue} onBlur={handleBlur} />
  ) : (
    <TextField {...fieldProps} value={value} onChangeText={setValue} onBlur={handleBlur} />
  );
}
