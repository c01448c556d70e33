import { getPhotoPath } from '../../src/storage/paths.js';

const DATA_TABLES = ['catalogs', 'monuments', 'persons', 'photos', 'epitaphBlocks', 'snippets'];

/**
 * Returns every backed-up field of every row of a fake device, and `photoFiles`: the bytes of each
 * photo row's file, or null. It bypasses the app's code, so it can run while the app is open.
 */
export function readDeviceState({ sqlite, files }) {
  const state = {};
  for (const table of DATA_TABLES) {
    const rows = sqlite.query(`SELECT * FROM ${table} ORDER BY id`);
    state[table] = rows.map(({ insertedAt, ...row }) => row);
  }
  state.photoFiles = state.photos.map(({ fileName }) => {
    const path = getPhotoPath(fileName);
    return files.exists(path) ? Buffer.from(files.getBytes(path)).toString('base64') : null;
  });
  return state;
}
