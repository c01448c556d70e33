import { incrementDataVersion } from './settingsRepository.js';
import { snippetTable } from './tables.js';

/** Returns the snippets in insertion order, which for the built-in set is by frequency. */
export function listSnippets(connection) {
  return snippetTable.select(connection, 'ORDER BY rowid');
}

export async function saveSnippets(connection, snippets) {
  await snippetTable.upsert(connection, snippets);
  await incrementDataVersion(connection);
}

export async function deleteSnippet(connection, snippetId) {
  await snippetTable.remove(connection, snippetId);
  await incrementDataVersion(connection);
}
