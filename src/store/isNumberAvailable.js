import { isNumberUsed } from '../database/monumentRepository.js';
import { selectMonumentField, selectUnsavedRecords } from './monumentSelectors.js';

/** Tells whether no other monument of the catalog has `number`, in SQLite or in a pending edit. */
export const isNumberAvailable =
  (monumentId, number) =>
  async (dispatch, getState, { database }) => {
    const catalogId = selectMonumentField(getState(), monumentId, 'catalogId');
    const isPending = selectUnsavedRecords(getState()).some(
      ({ monument }) =>
        monument.id !== monumentId &&
        monument.catalogId === catalogId &&
        monument.number === number,
    );
    const isStored = await database.read((connection) =>
      isNumberUsed(connection, { id: monumentId, catalogId, number }),
    );
    return !isPending && !isStored;
  };
