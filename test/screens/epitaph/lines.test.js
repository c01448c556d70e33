import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import {
  advanceTime,
  getInput,
  killAndRelaunchApp,
  press,
  setText,
  typeText,
} from '../../support/appDriver.js';
import {
  launchInEditor,
  pressKeys,
  readStoredLines,
  selectText,
} from '../../support/epitaphDriver.js';
import { openCatalog, openMonument } from '../../support/monumentDriver.js';

const launchWithLines = (...lines) => launchInEditor([{ script: 'latin', lines }]);

test('Enter splits the line at the cursor', async () => {
  const services = await launchWithLines('Here lies');
  await selectText('Line 1', 4);
  fireEvent(getInput('Line 1'), 'submitEditing');
  expect(await readStoredLines(services)).toEqual(['Here', ' lies']);
});

test('Enter moves the focus to the new line', async () => {
  await launchWithLines('Here');
  await selectText('Line 1');
  fireEvent(getInput('Line 1'), 'submitEditing');
  expect(TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label']).toBe('Line 2');
});

test.each([
  ['Join with line above', ['ab', 'c']],
  ['Insert line above', ['a', '', 'b', 'c']],
  ['Insert line below', ['a', 'b', '', 'c']],
  ['Delete line', ['a', 'c']],
])('"%s" acts on the active line', async (action, expected) => {
  const services = await launchWithLines('a', 'b', 'c');
  await selectText('Line 2');
  await pressKeys('Line options', action);
  expect(await readStoredLines(services)).toEqual(expected);
});

test('pasted text splits into lines and loses its bidi controls', async () => {
  await launchInEditor();
  await setText('Line 1', '\u202Bפ״נ\u202C\r\n\u200Fמשה');
  expect([getInput('Line 1').props.value, getInput('Line 2').props.value]).toEqual(['פ״נ', 'משה']);
});

test('a Latin line in a Hebrew block runs from left to right', async () => {
  await launchInEditor([{ lines: ['Hier ruht'] }]);
  expect(getInput('Line 1')).toHaveStyle({ textAlign: 'left', writingDirection: 'ltr' });
});

test('typed text stays raw in the input after it is stored as NFC', async () => {
  const services = await launchWithLines('');
  await typeText('Line 1', 'e\u0301');
  expect(await readStoredLines(services)).toEqual(['\u00E9']);
  expect(getInput('Line 1').props.value).toBe('e\u0301');
});

test('typing on the system keyboard never sets the selection', async () => {
  await launchWithLines('a');
  TextInput.prototype.setSelection.mockClear();
  await typeText('Line 1', 'abc', { intervalMs: 500 });
  expect(TextInput.prototype.setSelection).not.toHaveBeenCalled();
});

test('the system keyboard corrects nothing', async () => {
  await launchWithLines('a');
  expect(getInput('Line 1').props).toMatchObject({
    autoCapitalize: 'none',
    autoCorrect: false,
    smartInsertDelete: false,
    spellCheck: false,
  });
});

test('an unclosed bracket gets a hint', async () => {
  await launchWithLines('a', 'b');
  await setText('Line 2', '[b');
  expect(screen.getByText('A square bracket in line 2 is not closed.')).toBeOnTheScreen();
});

test('a line with an unclosed bracket survives a crash', async () => {
  const services = await launchWithLines('a');
  await setText('Line 1', '[a');
  await advanceTime(500);
  await killAndRelaunchApp(services);
  await openCatalog();
  await openMonument(1);
  await press('Edit epitaph');
  expect(getInput('Line 1').props.value).toBe('[a');
});

describe('before the native focus has followed Enter', () => {
  async function splitFirstLine() {
    const services = await launchWithLines('Herelies');
    await selectText('Line 1', 4);
    fireEvent(getInput('Line 1'), 'submitEditing');
    return services;
  }

  test('typed letters go to the new line', async () => {
    const services = await splitFirstLine();
    fireEvent.changeText(getInput('Line 1'), 'Herealies');
    fireEvent.changeText(getInput('Line 1'), 'Hereablies');
    expect(await readStoredLines(services)).toEqual(['Here', 'ablies']);
  });

  test('a second report of that Enter adds no line', async () => {
    const services = await splitFirstLine();
    fireEvent(getInput('Line 1'), 'submitEditing');
    expect(await readStoredLines(services)).toEqual(['Here', 'lies']);
  });
});

test('typing in a split line after returning to it stays in that line', async () => {
  const services = await launchWithLines('Here');
  await selectText('Line 1');
  fireEvent(getInput('Line 1'), 'submitEditing');
  await setText('Line 1', 'Here lies');
  expect(await readStoredLines(services)).toEqual(['Here lies', '']);
});

test('undo takes back one word of a translation', async () => {
  await launchInEditor([{ lines: ['פ״נ'] }]);
  await press('Add translation');
  await typeText('Translation', 'Here lies');
  await press('Undo');
  expect(getInput('Translation').props.value).toBe('Here ');
});
