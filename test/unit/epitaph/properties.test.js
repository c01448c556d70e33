import * as fc from 'fast-check';
import { saveCatalog } from '../../../src/database/catalogRepository.js';
import { getMonumentRecord, upsertRecords } from '../../../src/database/monumentRepository.js';
import { openDatabase } from '../../../src/database/openDatabase.js';
import { createBlock, toStoredBlocks } from '../../../src/epitaph/blocks.js';
import * as editor from '../../../src/epitaph/editorState.js';
import * as lineEditing from '../../../src/epitaph/lineEditing.js';
import { tokenizeSigla } from '../../../src/epitaph/sigla.js';
import * as toolbarKeys from '../../../src/epitaph/toolbarKeys.js';
import { PLACEMENTS, SCRIPTS } from '../../../src/models/enums.js';
import { createFakeServices } from '../../fakes/createFakeServices.js';
import { buildCatalog, buildRecord } from '../../support/builders.js';

const OPTIONS = { seed: 5652, numRuns: 200 };
const CHARACTERS = [...'אבשםaeЙ1 [](){}.?|׳\u05B8\u05BC\u05C1\u0301\u0323\uFB31\uFB4F'];
const KEYS = [
  ...toolbarKeys.HEBREW_LETTER_ROWS.flat(),
  ...toolbarKeys.QUICK_KEYS,
  ...SCRIPTS.flatMap((script) => Object.values(toolbarKeys.getKeysByTab(script)).flat()),
];
const CONTROL_KEYS = [toolbarKeys.BACKSPACE_KEY, toolbarKeys.ENTER_KEY, toolbarKeys.SPACE_KEY];
const LINE_OPERATIONS = [
  lineEditing.deleteLine,
  lineEditing.insertLineAbove,
  lineEditing.insertLineBelow,
  lineEditing.joinWithPreviousLine,
];

const createTextArbitrary = (characters) => fc.string({ unit: fc.constantFrom(...characters) });
const linesArbitrary = fc.array(createTextArbitrary(CHARACTERS), { minLength: 1, maxLength: 5 });
const pastedTextArbitrary = createTextArbitrary([...CHARACTERS, '\n', '\r', '\u200F', '\u202B']);

const pickItem = (items, number) => items[number % items.length];

function pickSelection(lines, [lineNumber, ...offsetNumbers]) {
  const lineIndex = lineNumber % lines.length;
  const offsets = offsetNumbers.map((number) => number % (lines[lineIndex].length + 1));
  return { lineIndex, start: Math.min(...offsets), end: Math.max(...offsets) };
}

// Each action receives the state with a cursor placed at random, and a random step.
const ACTIONS = [
  (state, { number }) => editor.pressKey(state, pickItem(KEYS, number)),
  (state, { number }) => editor.pressKey(state, pickItem(CONTROL_KEYS, number)),
  (state, { number }) => editor.editLines(state, pickItem(LINE_OPERATIONS, number)),
  (state, { text }) => editor.typeText(state, text),
  (state, { text }) => editor.setBlockText(state, state.cursor.blockId, 'translation', text),
  (state, { number }) =>
    editor.setBlockOption(state, state.cursor.blockId, 'placement', pickItem(PLACEMENTS, number)),
  (state, { number }) =>
    editor.setBlockOption(state, state.cursor.blockId, 'script', pickItem(SCRIPTS, number)),
  (state, { number }) =>
    editor.moveBlock(state, state.cursor.blockId, number % state.blocks.length),
  (state, { newBlock }) => editor.addBlock(state, newBlock),
  (state, { newBlock }) => editor.deleteBlock(state, state.cursor.blockId, newBlock),
];

const stepsArbitrary = fc.array(
  fc.record({
    action: fc.constantFrom(...ACTIONS),
    number: fc.nat(),
    position: fc.tuple(fc.nat(), fc.nat(), fc.nat()),
    text: pastedTextArbitrary,
  }),
  { maxLength: 20, size: 'max' },
);

const createTestBlock = (id, lines = ['']) => createBlock({ id, monumentId: 'monument-1', lines });

/** Returns the initial state and the state after each step. */
function runSteps(lines, steps) {
  const states = [editor.createEditorState([createTestBlock('first', lines)])];
  for (const [stepIndex, step] of steps.entries()) {
    const block = pickItem(states.at(-1).blocks, step.number);
    const cursor = { blockId: block.id, selection: pickSelection(block.lines, step.position) };
    const newBlock = createTestBlock(`block-${stepIndex}`);
    states.push(step.action(editor.moveCursor(states.at(-1), cursor), { ...step, newBlock }));
  }
  return states;
}

function repeatTransition(transition, state, count) {
  return count === 0 ? state : repeatTransition(transition, transition(state), count - 1);
}

test('splitting a line and joining it restores the text and the caret', () => {
  fc.assert(
    fc.property(linesArbitrary, fc.nat(), fc.nat(), (lines, lineNumber, offset) => {
      const buffer = { lines, selection: pickSelection(lines, [lineNumber, offset]) };
      expect(lineEditing.joinWithPreviousLine(lineEditing.splitLine(buffer))).toEqual(buffer);
    }),
    OPTIONS,
  );
});

test('one undo restores the blocks from before any edit', () => {
  fc.assert(
    fc.property(linesArbitrary, stepsArbitrary, (lines, steps) => {
      const states = runSteps(lines, steps);
      for (const [index, state] of states.slice(1).entries()) {
        const hasEdited = state.blocks !== states[index].blocks;
        expect((hasEdited ? editor.undoEdit(state) : state).blocks).toEqual(states[index].blocks);
      }
    }),
    OPTIONS,
  );
});

test('redoing every undone edit restores the last blocks', () => {
  fc.assert(
    fc.property(linesArbitrary, stepsArbitrary, (lines, steps) => {
      const lastState = runSteps(lines, steps).at(-1);
      const firstState = repeatTransition(editor.undoEdit, lastState, steps.length);
      expect(repeatTransition(editor.redoEdit, firstState, steps.length).blocks).toEqual(
        lastState.blocks,
      );
    }),
    OPTIONS,
  );
});

test('stored lines are the NFC of the edited lines, without bidi controls or breaks', async () => {
  const database = await openDatabase(createFakeServices().sqlite);
  await database.write((connection) => saveCatalog(connection, buildCatalog()));
  await fc.assert(
    fc.asyncProperty(linesArbitrary, stepsArbitrary, async (lines, steps) => {
      const epitaphBlocks = toStoredBlocks(runSteps(lines, steps).at(-1).blocks);
      const record = await database.write(async (connection) => {
        await connection.run('DELETE FROM monuments');
        await upsertRecords(connection, [buildRecord({ epitaphBlocks })]);
        return getMonumentRecord(connection, 'monument-1');
      });
      const storedLines = record.epitaphBlocks.flatMap((block) => block.lines);
      const editedLines = epitaphBlocks.flatMap((block) => block.lines);
      expect(storedLines).toEqual(editedLines.map((line) => line.normalize('NFC')));
      expect(storedLines.join('')).not.toMatch(/[\n\r\u200F\u202B]/);
    }),
    { ...OPTIONS, numRuns: 60 },
  );
  await database.close();
});

test('the tokens of a line add up to the line', () => {
  fc.assert(
    fc.property(linesArbitrary, (lines) => {
      const joinTexts = (tokens) => tokens.map((token) => token.text).join('');
      expect(tokenizeSigla(lines).map(joinTexts)).toEqual(lines);
    }),
    OPTIONS,
  );
});
