import { act, fireEvent, screen } from '@testing-library/react-native';
import { getInput, press, setText } from '../../support/appDriver.js';
import { pressKeys, selectText } from '../../support/epitaphDriver.js';
import { openMonument, readSavedPersons } from './personDriver.js';

async function openKeypad(hebrewName = '') {
  const services = await openMonument({ persons: [{ hebrewName }] });
  await press('Use Hebrew keypad');
  return services;
}

async function readSavedNames(services) {
  return (await readSavedPersons(services)).map((person) => person.hebrewName);
}

test('the keys append to the name, which is autosaved while the keypad is open', async () => {
  const services = await openKeypad('משה');
  await pressKeys('Space', 'Bet', 'Final nun');
  expect(await readSavedNames(services)).toEqual(['משה בן']);
});

test('Done closes the keypad and the form shows the name', async () => {
  await openKeypad();
  await pressKeys('Resh', 'Geresh', 'Done');
  expect(screen.queryByRole('button', { name: 'Alef' })).toBeNull();
  expect(getInput('Hebrew name').props.value).toBe('ר׳');
});

test('the keys type at the caret', async () => {
  const services = await openKeypad('ין');
  await selectText('Hebrew name', 1);
  await pressKeys('Vav', 'Het', 'Nun');
  expect(await readSavedNames(services)).toEqual(['יוחנן']);
});

test.each([
  ['משה', 'מש'],
  ['', ''],
])('Backspace turns "%s" into "%s"', async (name, expectedName) => {
  const services = await openKeypad(name);
  await press('Backspace');
  expect(await readSavedNames(services)).toEqual([expectedName]);
});

test('two keys that arrive before a render both type', async () => {
  const services = await openKeypad();
  const keys = ['Dalet', 'Final nun'].map((name) => screen.getByRole('button', { name }));
  act(() => keys.forEach((key) => fireEvent.press(key)));
  expect(await readSavedNames(services)).toEqual(['דן']);
});

test('a late report of an earlier selection does not move the caret', async () => {
  const services = await openKeypad();
  await pressKeys('Mem', 'Shin');
  const selection = { start: 1, end: 1 };
  fireEvent(getInput('Hebrew name'), 'selectionChange', { nativeEvent: { selection } });
  await press('He');
  expect(await readSavedNames(services)).toEqual(['משה']);
});

test('a pasted line break becomes a space', async () => {
  const services = await openKeypad();
  await setText('Hebrew name', 'משה\nלוי');
  expect(await readSavedNames(services)).toEqual(['משה לוי']);
});

test('the keypad of a later person edits that person', async () => {
  const services = await openMonument({ persons: [{ hebrewName: 'משה' }, { hebrewName: '' }] });
  await pressKeys('Use Hebrew keypad, person 2', 'Dalet', 'Final nun');
  expect(await readSavedNames(services)).toEqual(['משה', 'דן']);
});
