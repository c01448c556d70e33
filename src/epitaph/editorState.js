// The state of the epitaph editor, and one pure function for each thing that the user can do.
//   blocks        at least one, each with at least one line; empty blocks exist only here
//   cursor        `{ blockId, selection }`, or null while no line is being edited
//   focusRequest  the cursor as the app last placed it; the line's input then follows it
//   notice        'needsLetter', 'blockDeleted' or null
import { applyKey } from './applyKey.js';
import { EMPTY_HISTORY, endRun, recordEdit, stepBack, stepForward } from './history.js';
import { changeLineText, createCaret, splitAtSelection } from './lineEditing.js';

const createFirstCursor = (block) => ({ blockId: block.id, selection: createCaret(0, 0) });

/** Without `storedBlocks`, the editor starts with the cursor in `emptyBlock`. */
export function createEditorState(storedBlocks, emptyBlock) {
  const blocks = storedBlocks.map((block) =>
    block.lines.length === 0 ? { ...block, lines: [''] } : block,
  );
  const cursor = blocks.length === 0 ? createFirstCursor(emptyBlock) : null;
  return {
    blocks: cursor ? [emptyBlock] : blocks,
    cursor,
    focusRequest: cursor,
    history: EMPTY_HISTORY,
    notice: null,
  };
}

export function getBlock(state, blockId) {
  return state.blocks.find((block) => block.id === blockId);
}

/** Returns the block that holds the cursor, or undefined. */
export function getActiveBlock(state) {
  return getBlock(state, state.cursor?.blockId);
}

export function getBuffer(state) {
  return { lines: getActiveBlock(state).lines, selection: state.cursor.selection };
}

export function isOnLine(cursor, blockId, lineIndex) {
  return cursor?.blockId === blockId && cursor.selection.lineIndex === lineIndex;
}

const takeSnapshot = ({ blocks, cursor }) => ({ blocks, cursor });

function commitEdit(state, changes, runKey = null) {
  const history = recordEdit(state.history, takeSnapshot(state), runKey);
  return { ...state, notice: null, ...changes, history };
}

function endRunAfterWord(state, typedText) {
  return typedText.endsWith(' ') ? { ...state, history: endRun(state.history) } : state;
}

function replaceBlockFields(blocks, blockId, changes) {
  return blocks.map((block) => (block.id === blockId ? { ...block, ...changes } : block));
}

/** `runName` groups repeated edits of one kind into one undo step, a word at a time. */
function commitBuffer(state, buffer, runName = null) {
  const { blockId } = state.cursor;
  const cursor = { blockId, selection: buffer.selection };
  const { lines } = getActiveBlock(state);
  const isTextUnchanged = buffer.lines.join('\n') === lines.join('\n');
  if (isTextUnchanged) return { ...state, cursor, notice: null };
  const blocks = replaceBlockFields(state.blocks, blockId, { lines: buffer.lines });
  const runKey = buffer.lines.length === lines.length ? runName : null;
  const nextState = commitEdit(state, { blocks, cursor }, runKey);
  return endRunAfterWord(nextState, splitAtSelection(buffer).before);
}

export function requestFocus(state) {
  return { ...state, focusRequest: state.cursor && { ...state.cursor } };
}

/** Follows the native input's selection. `cursor` is null when the user leaves the lines. */
export function moveCursor(state, cursor) {
  return { ...state, cursor, focusRequest: null, history: endRun(state.history), notice: null };
}

/** Applies the native input's new `text` for the line of the cursor. */
export function typeText(state, text) {
  const previousBuffer = getBuffer(state);
  const { lineIndex } = previousBuffer.selection;
  const buffer = changeLineText(previousBuffer, text);
  const lengthChange = text.length - previousBuffer.lines[lineIndex].length;
  const runName = { 1: 'letter', '-1': 'backspace' }[lengthChange];
  const nextState = commitBuffer(state, buffer, runName);
  // The native caret is already right, unless the text was split or cleaned.
  return buffer.lines[lineIndex] === text ? nextState : requestFocus(nextState);
}

export function pressKey(state, key) {
  if (state.cursor === null) return state;
  const buffer = applyKey(getBuffer(state), key);
  if (buffer === null) return requestFocus({ ...state, notice: 'needsLetter' });
  const isRepeatable = key.type === 'letter' || key.type === 'backspace';
  return requestFocus(commitBuffer(state, buffer, isRepeatable ? key.type : null));
}

/** Applies `operation`, a function of lineEditing.js, at the cursor. */
export function editLines(state, operation) {
  if (state.cursor === null) return state;
  return requestFocus(commitBuffer(state, operation(getBuffer(state))));
}

/** Sets a block's `placement` or `script`. */
export function setBlockOption(state, blockId, field, value) {
  if (getBlock(state, blockId)[field] === value) return state;
  const blocks = replaceBlockFields(state.blocks, blockId, { [field]: value });
  return requestFocus(commitEdit(state, { blocks }));
}

/** Sets a block's `positionNote` or `translation`. */
export function setBlockText(state, blockId, field, text) {
  const blocks = replaceBlockFields(state.blocks, blockId, { [field]: text });
  return endRunAfterWord(commitEdit(state, { blocks }, `${blockId}:${field}`), text);
}

export function addBlock(state, block) {
  const blocks = [...state.blocks, block];
  return requestFocus(commitEdit(state, { blocks, cursor: createFirstCursor(block) }));
}

export function moveBlock(state, blockId, toIndex) {
  const blocks = state.blocks.filter((block) => block.id !== blockId);
  blocks.splice(toIndex, 0, getBlock(state, blockId));
  return requestFocus(commitEdit(state, { blocks }));
}

/** `emptyBlock` replaces the last remaining block. */
export function deleteBlock(state, blockId, emptyBlock) {
  const blocks = state.blocks.filter((block) => block.id !== blockId);
  return commitEdit(state, {
    blocks: blocks.length === 0 ? [emptyBlock] : blocks,
    cursor: null,
    focusRequest: null,
    notice: 'blockDeleted',
  });
}

function restoreStep(state, step) {
  if (step === null) return state;
  return requestFocus({ ...state, ...step.snapshot, history: step.history, notice: null });
}

export function undoEdit(state) {
  return restoreStep(state, stepBack(state.history, takeSnapshot(state)));
}

export function redoEdit(state) {
  return restoreStep(state, stepForward(state.history, takeSnapshot(state)));
}
