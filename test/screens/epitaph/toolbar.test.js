import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, TextInput } from 'react-native';
import { advanceTime, getInput, press, typeText } from '../../support/appDriver.js';
import {
  launchInEditor,
  pressKeyInTab,
  pressKeys,
  readStoredLines,
  selectText,
} from '../../support/epitaphDriver.js';

const getLineText = () => getInput('Line 1').props.value;

test('a keypad letter goes in at the cursor', async () => {
  await launchInEditor([{ lines: ['אג'] }]);
  await selectText('Line 1', 1);
  await press('Bet');
  expect(getLineText()).toBe('אבג');
});

test('a key sets the native caret once, after what it inserted', async () => {
  await launchInEditor([{ lines: ['אג'] }]);
  await selectText('Line 1', 1);
  TextInput.prototype.setSelection.mockClear();
  await press('Lost');
  await advanceTime(500);
  expect(TextInput.prototype.setSelection.mock.calls).toEqual([[6, 6]]);
});

test('a late report of an earlier caret does not misplace the next key', async () => {
  await launchInEditor();
  await pressKeys('Alef', 'Bet');
  fireEvent(getInput('Line 1'), 'selectionChange', {
    nativeEvent: { selection: { start: 1, end: 1 } },
  });
  await press('Gimel');
  expect(getLineText()).toBe('אבג');
});

test('a selection reported before the focus places the cursor', async () => {
  await launchInEditor([{ lines: ['אג'] }]);
  fireEvent(getInput('Line 1'), 'selectionChange', {
    nativeEvent: { selection: { start: 1, end: 1 } },
  });
  fireEvent(getInput('Line 1'), 'focus');
  await press('Bet');
  expect(getLineText()).toBe('אבג');
});

test('each key gives haptic feedback', async () => {
  const services = await launchInEditor();
  await pressKeys('Alef', 'Geresh');
  expect(services.haptics.getTapCount()).toBe(2);
});

test('a bracket key wraps the selection', async () => {
  await launchInEditor([{ lines: ['יצחק'] }]);
  await selectText('Line 1', 2, 4);
  await press('Restored');
  expect(getLineText()).toBe('יצ[חק]');
});

test('a second tap on a bracket key leaves the brackets', async () => {
  await launchInEditor();
  await pressKeys('Restored', 'Alef', 'Restored, leave the brackets', 'Bet');
  expect(getLineText()).toBe('[א]ב');
});

test('a point without a letter shows a hint and inserts nothing', async () => {
  await launchInEditor();
  await pressKeyInTab('Points', 'Qamats');
  expect(screen.getByText('Type the letter first, then its mark.')).toBeOnTheScreen();
  expect(getLineText()).toBe('');
});

test('Backspace removes a point before its letter', async () => {
  await launchInEditor([{ lines: ['ב\u05B8'] }]);
  await selectText('Line 1');
  await press('Backspace');
  expect(getLineText()).toBe('ב');
});

test('holding Backspace repeats until it is released', async () => {
  await launchInEditor([{ lines: ['אבגדה'] }]);
  await selectText('Line 1');
  fireEvent(screen.getByRole('button', { name: 'Backspace' }), 'longPress');
  await advanceTime(200);
  fireEvent(screen.getByRole('button', { name: 'Backspace' }), 'pressOut');
  await advanceTime(500);
  expect(getLineText()).toBe('אבג');
});

test.each([
  ['hebrew', 'א', 'Ligatures', 'Alef lamed', 'א\uFB4F'],
  ['latin', 'c', 'Accents', 'Caron', 'č'],
  ['latin', 'a', 'Ligatures', 'Sharp s', 'aß'],
  ['latin', 'd', 'Marks', 'Damaged', 'ḍ'],
  ['latin', 'a ', 'Abbreviations', /^geb\., born/, 'a geb. '],
  ['cyrillic', 'Зд', 'Rare letters', 'Yat', 'Здѣ'],
])('in a %s block after "%s", the %s tab inserts %s', async (script, line, tab, name, expected) => {
  const services = await launchInEditor([{ script, lines: [line] }]);
  await selectText('Line 1');
  await pressKeyInTab(tab, name);
  expect(await readStoredLines(services)).toEqual([expected]);
});

test('the keypad keeps the system keyboard away', async () => {
  await launchInEditor();
  expect(getInput('Line 1').props.showSoftInputOnFocus).toBe(false);
});

test('switching to the system keyboard blurs the line and focuses it again', async () => {
  await launchInEditor();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await press('Use system keyboard');
  TextInput.prototype.focus.mockClear();
  await advanceTime(100);
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  expect(
    TextInput.prototype.focus.mock.contexts.map((input) => input.props.showSoftInputOnFocus),
  ).toEqual([true]);
});

test('geresh stays at hand with the system keyboard', async () => {
  await launchInEditor();
  await pressKeys('Resh', 'Use system keyboard', 'Geresh');
  expect(getLineText()).toBe('ר׳');
});

test('the choice of the system keyboard holds for the next epitaph', async () => {
  await launchInEditor();
  await pressKeys('Use system keyboard', 'Back', 'Transcribe epitaph');
  expect(screen.getByRole('button', { name: 'Use Hebrew keypad' })).toBeOnTheScreen();
});

test('an empty first line offers an opening formula', async () => {
  await launchInEditor();
  await press('Complete: פ״נ');
  expect(getLineText()).toBe('פ״נ');
});

test('the first letters of an abbreviation offer it', async () => {
  await launchInEditor();
  await pressKeys('Tav', 'Nun', 'Complete: תנצב״ה');
  expect(getLineText()).toBe('תנצב״ה');
});

test('a completion is not inserted without a tap', async () => {
  await launchInEditor();
  await typeText('Line 1', 'תנצ ');
  expect(getLineText()).toBe('תנצ ');
});

test('a line saved as a snippet is offered as a completion', async () => {
  await launchInEditor([{ lines: ['טוביה', ''] }]);
  await selectText('Line 1');
  await pressKeys('Line options', 'Save as snippet', 'Save');
  await selectText('Line 2');
  await press('Tet');
  expect(screen.getByRole('button', { name: 'Complete: טוביה' })).toBeOnTheScreen();
});

test('the help sheet explains the sigla', async () => {
  await launchInEditor();
  await pressKeyInTab('Marks', 'Help with marks');
  expect(
    screen.getByText('The letters are gone, but you are sure what they were.'),
  ).toBeOnTheScreen();
});

test('hiding the keys blurs the line', async () => {
  await launchInEditor();
  TextInput.prototype.blur.mockClear();
  await press('Hide keys');
  expect(screen.queryByRole('button', { name: 'Alef' })).toBeNull();
  expect(TextInput.prototype.blur).toHaveBeenCalledTimes(1);
});
