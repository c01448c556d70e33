import { deleteCatalog, getCatalog, saveCatalog } from '../database/catalogRepository.js';
import { CATALOG_DEFAULTS } from '../models/entities.js';
import { overwriteRecords } from './autosaveThunks.js';
import { dataChanged } from './changesSlice.js';

/** Stores a new catalog with `fields` and returns its id. */
export const createCatalog =
  (fields) =>
  async (dispatch, getState, { database, clock, ids }) => {
    const createdAt = new Date(clock.now()).toISOString();
    const id = ids.createId();
    await database.write((connection) =>
      saveCatalog(connection, {
        ...CATALOG_DEFAULTS,
        ...fields,
        id,
        createdAt,
        updatedAt: createdAt,
      }),
    );
    dispatch(dataChanged());
    return id;
  };

export const updateCatalog =
  (catalogId, changes) =>
  async (dispatch, getState, { database, clock }) => {
    const updatedAt = new Date(clock.now()).toISOString();
    await database.write(async (connection) => {
      const catalog = await getCatalog(connection, catalogId);
      await saveCatalog(connection, { ...catalog, ...changes, updatedAt });
    });
    dispatch(dataChanged());
  };

/** Deletes the catalog with its monuments and their photo files. */
export const removeCatalog = (catalogId) =>
  overwriteRecords(
    ({ database }) => database.write((connection) => deleteCatalog(connection, catalogId)),
    { isAffected: (monument) => monument.catalogId === catalogId },
  );
