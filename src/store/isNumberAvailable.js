import { isNumberUsed } from '../database/monumentRepository.js';
import { selectIsNumberPending, selectMonumentField } from './monumentSelectors.js';

/** Tells whether no other monument of the catalog has `number`, in SQLite or in a pending edit. */
export const isNumberAvailable =
  (monumentId, number) =>
  async (dispatch, getState, { database }) => {
    const catalogId = selectMonumentField(getState(), monumentId, 'catalogId');
    const monument = { id: monumentId, catalogId, number };
    const isPending = selectIsNumberPending(getState(), monument);
    const isStored = await database.read((connection) => isNumberUsed(connection, monument));
    return !isPending && !isStored;
  };
