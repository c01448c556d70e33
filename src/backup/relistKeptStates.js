import { KEPT_STATE_DIRECTORY } from '../storage/paths.js';
import { getKeptStatePath, registerKeptState } from './keptStates.js';
import { openStoredFile } from './openBackupFile.js';

/** Lists the kept states of a lost database in the new one, which would otherwise delete them. */
export async function relistKeptStates(services) {
  const { database, files } = services;
  const stateFiles = files
    .list(KEPT_STATE_DIRECTORY)
    .map((fileName) => ({ fileName, path: getKeptStatePath(fileName) }))
    .map((file) => ({ ...file, modifiedTime: files.getModifiedTime(file.path) ?? 0 }))
    .sort((first, second) => first.modifiedTime - second.modifiedTime);

  for (const file of stateFiles) {
    const source = await openStoredFile(services, file).catch(() => null);
    if (source === null) continue;
    const createdAt = new Date(file.modifiedTime).toISOString();
    const state = { fileName: file.fileName, replacedBy: 'restore', createdAt };
    await database.write((connection) => registerKeptState(connection, state, source.dataset));
  }
}
