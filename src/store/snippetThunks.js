import { deleteSnippet, saveSnippets } from '../database/snippetRepository.js';
import { BUILT_IN_SNIPPETS } from '../epitaph/builtInSnippets.js';
import { dataChanged } from './changesSlice.js';

const writeSnippets =
  (task) =>
  async (dispatch, getState, { database }) => {
    await database.write(task);
    dispatch(dataChanged());
  };

export const storeSnippet = (snippet) =>
  writeSnippets((connection) => saveSnippets(connection, [snippet]));

export const removeSnippet = (snippetId) =>
  writeSnippets((connection) => deleteSnippet(connection, snippetId));

/** Brings back deleted built-in snippets and resets edited ones. The user's own stay. */
export const restoreBuiltInSnippets = () =>
  writeSnippets((connection) => saveSnippets(connection, BUILT_IN_SNIPPETS));
