import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { PERSON_DEFAULTS } from '../models/entities.js';
import { selectChild } from '../store/monumentSelectors.js';
import { childChanged } from '../store/monumentsSlice.js';

/**
 * Returns `[values, changePerson]` for the person `id` of a loaded monument. The component
 * re-renders only when one of `fieldNames` changes.
 */
export function usePersonFields({ monumentId, id }, fieldNames) {
  const dispatch = useDispatch();
  const values = useSelector((state) => {
    // A deleted person's selectors run once more before its components unmount.
    const person = selectChild(state, monumentId, 'persons', id) ?? PERSON_DEFAULTS;
    return Object.fromEntries(fieldNames.map((name) => [name, person[name]]));
  }, shallowEqual);

  function changePerson(changes) {
    dispatch(childChanged({ monumentId, collection: 'persons', id, changes }));
  }
  return [values, changePerson];
}
