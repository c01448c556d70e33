import { screen } from '@testing-library/react-native';
import { getInput, launchApp, pickOption, press, setText } from '../../support/appDriver.js';
import { buildCatalog, buildRecord, createSeededServices } from '../../support/builders.js';
import {
  launchInEditor,
  pressKeys,
  readStoredBlocks,
  readStoredLines,
  selectText,
} from '../../support/epitaphDriver.js';
import { openCatalog, openMonument } from '../../support/monumentDriver.js';

const TWO_BLOCKS = [{ lines: ['א', 'ב'] }, { placement: 'back', lines: ['ג'] }];

async function addTranslation(text) {
  await press('Add translation');
  await setText('Translation', text);
}

test('a monument without blocks can be typed into at once', async () => {
  const services = await launchInEditor();
  await press('Alef');
  expect(await readStoredLines(services)).toEqual(['א']);
});

test('leaving without typing stores no block', async () => {
  const services = await launchInEditor();
  await press('Latin', 'radio');
  await pressKeys('Add block', 'Back');
  expect(await readStoredBlocks(services)).toEqual([]);
});

test('a new block takes its placement from the settings and its script from the catalog', async () => {
  const catalogs = [buildCatalog({ defaultScript: 'cyrillic' })];
  const services = await launchApp(
    await createSeededServices({ catalogs, records: [buildRecord()] }),
  );
  await press('Settings and backup');
  await pickOption('Default placement', 'Base');
  await press('Back');
  await openCatalog();
  await openMonument(1);
  await press('Transcribe epitaph');
  await setText('Line 1', 'Здесь');
  expect(await readStoredBlocks(services)).toMatchObject([
    { placement: 'base', script: 'cyrillic' },
  ]);
});

test('two blocks can share a face', async () => {
  const services = await launchInEditor([{ lines: ['א'] }]);
  await pressKeys('Add block', 'Bet');
  expect(await readStoredBlocks(services)).toMatchObject([
    { order: 0, placement: 'front', lines: ['א'] },
    { order: 1, placement: 'front', lines: ['ב'] },
  ]);
});

test('the position note is stored', async () => {
  const services = await launchInEditor([{ lines: ['א'] }]);
  await press('Add position note');
  await setText('Position note', 'On a plaque');
  expect(await readStoredBlocks(services)).toMatchObject([{ positionNote: 'On a plaque' }]);
});

test('the keypad closes while a translation is typed', async () => {
  await launchInEditor();
  await addTranslation('Here lies');
  expect(screen.queryByRole('button', { name: 'Alef' })).toBeNull();
});

describe.each([
  ['the placement', () => pickOption('Placement', 'Top'), [{ placement: 'top' }]],
  ['the script', () => press('Latin', 'radio'), [{ script: 'latin' }]],
  ['the translation', () => addTranslation('Here'), [{ translation: 'Here' }]],
  ['the only block', () => pressKeys('Options for block 1', 'Delete block'), []],
])('changing %s', (title, editBlock, expected) => {
  test('is stored', async () => {
    const services = await launchInEditor([{ lines: ['א'] }]);
    await editBlock();
    expect(await readStoredBlocks(services)).toMatchObject(expected);
  });

  test('is undone after it was stored', async () => {
    const services = await launchInEditor([{ lines: ['א'] }]);
    const originalBlocks = await readStoredBlocks(services);
    await editBlock();
    await readStoredBlocks(services);
    await press('Undo');
    expect(await readStoredBlocks(services)).toEqual(originalBlocks);
  });
});

test('a block moves up', async () => {
  const services = await launchInEditor(TWO_BLOCKS);
  await pressKeys('Options for block 2', 'Move up');
  expect(await readStoredLines(services)).toEqual(['ג', 'א', 'ב']);
});

test('undo reverses a move', async () => {
  const services = await launchInEditor(TWO_BLOCKS);
  await pressKeys('Options for block 1', 'Move down', 'Undo');
  expect(await readStoredLines(services)).toEqual(['א', 'ב', 'ג']);
});

test('the notice of a deleted block brings it back', async () => {
  const services = await launchInEditor(TWO_BLOCKS);
  await selectText('Line 1');
  await pressKeys('Options for block 1', 'Delete block', 'Bring it back');
  expect(await readStoredLines(services)).toEqual(['א', 'ב', 'ג']);
});

test('undo brings back a deleted line', async () => {
  const services = await launchInEditor(TWO_BLOCKS);
  await selectText('Line 2');
  await pressKeys('Line options', 'Delete line', 'Undo');
  expect(await readStoredLines(services)).toEqual(['א', 'ב', 'ג']);
});

test('undo takes back typing a word at a time', async () => {
  await launchInEditor();
  await pressKeys('Alef', 'Bet', 'Space', 'Gimel', 'Dalet', 'Undo');
  expect(getInput('Line 1').props.value).toBe('אב ');
});

test('redo repeats an undone edit', async () => {
  const services = await launchInEditor();
  await pressKeys('Alef', 'Undo', 'Redo');
  expect(await readStoredLines(services)).toEqual(['א']);
});

test('a new edit ends redo', async () => {
  await launchInEditor();
  await pressKeys('Alef', 'Undo', 'Bet');
  expect(screen.getByRole('button', { name: 'Redo' })).toBeDisabled();
});
