import { applyCompletion } from './completion.js';
import { deleteBackward, insertText, startNextLine } from './lineEditing.js';
import { applyBrackets, attachMark } from './markEditing.js';

const OPERATIONS_BY_KEY_TYPE = {
  letter: (buffer, key) => insertText(buffer, key.text),
  text: (buffer, key) => insertText(buffer, key.text),
  mark: (buffer, key) => attachMark(buffer, key.text),
  brackets: (buffer, key) => applyBrackets(buffer, key.siglum),
  completion: applyCompletion,
  backspace: deleteBackward,
  enter: startNextLine,
};

/** Applies a toolbar key to `buffer`. Returns null when a mark has no letter to attach to. */
export function applyKey(buffer, key) {
  return OPERATIONS_BY_KEY_TYPE[key.type](buffer, key);
}
