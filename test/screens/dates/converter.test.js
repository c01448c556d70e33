import { screen } from '@testing-library/react-native';
import { getInput, pickOption, press, setText } from '../../support/appDriver.js';
import { openMonument, readSavedPersons } from './personDriver.js';

async function openConverter(persons) {
  const services = await openMonument({ persons });
  await press('Hebrew date converter');
  return services;
}

async function pressKeys(...labels) {
  for (const label of labels) await press(label);
}

async function enterDate() {
  await pickOption('Day', '\u200E23 · כ״ג');
  await pickOption('Month', 'Iyar · אייר');
  await pressKeys('ת, 400', 'ר, 200', 'נ, 50', 'ב, 2');
}

test('hands a date entered with the letter keys to the person and returns', async () => {
  const services = await openConverter();

  await enterDate();
  await press('Use Friday, 20 May 1892 as the death date');

  expect(getInput('Death date')).toHaveDisplayValue('1892-05-20');
  expect(await readSavedPersons(services)).toMatchObject([
    { deathDate: '1892-05-20', deathDateOriginal: 'כ״ג אייר ה׳תרנ״ב', isDeathDateComputed: 1 },
  ]);
});

test('fills the birth date when that is chosen', async () => {
  const services = await openConverter();

  await enterDate();
  await press('Birth date', 'radio');
  await press('Use Friday, 20 May 1892 as the birth date');

  expect(await readSavedPersons(services)).toMatchObject([
    { birthDate: '1892-05-20', deathDate: '' },
  ]);
});

test('keeps the original text that the recorder typed', async () => {
  const services = await openConverter([{ deathDateOriginal: 'כ״[ג] אי[...]' }]);

  await enterDate();
  await press('Use Friday, 20 May 1892 as the death date');

  expect(await readSavedPersons(services)).toMatchObject([{ deathDateOriginal: 'כ״[ג] אי[...]' }]);
});

test('gives two civil years for a year alone', async () => {
  await openConverter();

  await setText('Year', '5652');

  expect(screen.getAllByText(/^18\d\d$/).map((text) => text.props.children)).toEqual([
    '1891',
    '1892',
  ]);
});

test('explains a day that the month lacks', async () => {
  await openConverter();

  await pickOption('Day', '\u200E30 · ל׳');
  await pickOption('Month', 'Tevet · טבת');
  await setText('Year', '5652');

  expect(screen.getByText('Tevet 5652 has only 29 days. Check the day.')).toBeOnTheScreen();
});

test('rejects a civil year', async () => {
  await openConverter();

  await setText('Year', '1892');

  expect(screen.getByText('Enter a Hebrew year from 4760 to 5861')).toBeOnTheScreen();
});

test('adds up the letters of a numeral', async () => {
  await openConverter();

  await press('Numeral', 'radio');
  await pressKeys('ת, 400', 'ר, 200', 'ס, 60', 'Delete last letter', 'נ, 50', 'ב, 2');

  expect(screen.getByText('652')).toBeOnTheScreen();
  expect(screen.getByText('400 + 200 + 50 + 2')).toBeOnTheScreen();
});

test('writes digits as a numeral', async () => {
  await openConverter();

  await press('Numeral', 'radio');
  await setText('Letters or digits', '15');

  expect(screen.getByText('ט״ו')).toBeOnTheScreen();
});
