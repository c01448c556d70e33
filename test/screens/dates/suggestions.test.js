import { screen } from '@testing-library/react-native';
import { findHebrewDates } from '../../../src/dates/findHebrewDates.js';
import { press, setText, typeText } from '../../support/appDriver.js';
import { openMonument, readSavedPersons } from './personDriver.js';

jest.mock('../../../src/dates/findHebrewDates.js', () => ({
  findHebrewDates: jest.fn(
    jest.requireActual('../../../src/dates/findHebrewDates.js').findHebrewDates,
  ),
}));

const lines = ['פ״נ', 'משה בן יצחק', 'נפטר יום ו׳ כ״ג אייר', 'תרנ״ב לפ״ק'];
const USE_BUTTON = 'Use Friday, 20 May 1892 as the death date';
const COMPUTED_MARK = 'Computed from the Hebrew date';

describe('a date in the epitaph', () => {
  test.each([
    'Death · from the epitaph, lines 3–4',
    '\u200Fיום ו׳ כ״ג אייר תרנ״ב לפ״ק',
    'Friday, 20 May 1892',
    '23 Iyar 5652 · Julian 8 May',
  ])('is shown with %s', async (expectedText) => {
    await openMonument({ lines });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('has no Julian date after 1918', async () => {
    await openMonument({ lines: ['נפטר כ״ג אייר תר״ץ'] });

    expect(screen.getByText('23 Iyar 5690')).toBeOnTheScreen();
  });

  test('fills nothing without a tap', async () => {
    const services = await openMonument({ lines });

    await setText('Given name', 'Moshe');

    expect(await readSavedPersons(services)).toMatchObject([
      { deathDate: '', deathDateOriginal: '' },
    ]);
  });

  test('fills the date, the original text and the mark with one tap', async () => {
    const services = await openMonument({ lines });

    await press(USE_BUTTON);

    expect(await readSavedPersons(services)).toMatchObject([
      {
        deathDate: '1892-05-20',
        deathDateOriginal: 'יום ו׳ כ״ג אייר תרנ״ב לפ״ק',
        isDeathDateComputed: 1,
      },
    ]);
  });

  test('gives way to the computed mark once used', async () => {
    await openMonument({ lines });

    await press(USE_BUTTON);

    expect(screen.queryByText('Friday, 20 May 1892')).toBeNull();
    expect(screen.getByText(COMPUTED_MARK)).toBeOnTheScreen();
  });

  test('is not offered to a person who has its Julian date', async () => {
    await openMonument({ lines, persons: [{ deathDate: '1892-05-08' }] });

    expect(screen.queryByText('Friday, 20 May 1892')).toBeNull();
  });

  test('names an entered date that differs and offers to replace it', async () => {
    await openMonument({ lines, persons: [{ deathDate: '1893-05-20' }] });

    expect(screen.getByText('The death date entered, 20 May 1893, differs.')).toBeOnTheScreen();
    expect(screen.getByText('Replace')).toBeOnTheScreen();
  });

  test('names its block when there are several', async () => {
    await openMonument({ epitaphBlocks: [{ lines: ['פ״נ'] }, { placement: 'back', lines }] });

    expect(screen.getByText('Death · from the epitaph, back, lines 3–4')).toBeOnTheScreen();
  });

  test('follows a correction made in the epitaph editor', async () => {
    await openMonument({ lines });

    await press('Edit epitaph');
    await setText(/line 3$/i, 'נפטר כ״ד אייר');
    await press('Back');

    expect(screen.getByText('Saturday, 21 May 1892')).toBeOnTheScreen();
  });

  test('is not parsed again while a person is edited', async () => {
    await openMonument({ lines });
    findHebrewDates.mockClear();

    await typeText('Hebrew name', 'משה');
    await typeText('Death date', '1892');

    expect(findHebrewDates).not.toHaveBeenCalledWith(lines, expect.anything());
  });
});

describe('the computed mark', () => {
  const persons = [{ deathDate: '1892-05-20', isDeathDateComputed: true }];

  test('is cleared by editing the date', async () => {
    const services = await openMonument({ persons });

    await typeText('Death date', '21.05.1892');

    expect(await readSavedPersons(services)).toMatchObject([
      { deathDate: '1892-05-21', isDeathDateComputed: 0 },
    ]);
  });

  test('returns with the date when the edit turns out invalid', async () => {
    const services = await openMonument({ persons });

    await typeText('Death date', '1892-05-32');

    expect(await readSavedPersons(services)).toMatchObject([
      { deathDate: '1892-05-20', isDeathDateComputed: 1 },
    ]);
  });
});

test('converts a birth date typed in Latin letters and keeps the typed text', async () => {
  const services = await openMonument();

  await typeText('Birth date as written', '23 iyar 5652');
  await press('Use Friday, 20 May 1892 as the birth date');

  expect(await readSavedPersons(services)).toMatchObject([
    { birthDate: '1892-05-20', birthDateOriginal: '23 iyar 5652', isBirthDateComputed: 1 },
  ]);
});

describe('uncertainty', () => {
  test.each([
    ['נפטר יום ג׳ כ״ג אייר תרנ״ב', 'The stone says Tuesday. Check the day and the year.'],
    ['נפטר י׳ אדר תרנ״א', 'This leap year has two months called Adar. Choose one.'],
    ['נפטר ל׳ טבת תרנ״ב', 'Tevet 5652 has only 29 days. Check the day.'],
    ['נפטר בשנת תרנ״ב', 'A Hebrew year starts in autumn, so it covers two civil years.'],
    ['נפטר כ״ג אייר תרנ״ב 25.5.1892', 'The civil date on the stone, 25 May 1892, differs.'],
  ])('in %s is explained', async (line, expectedMessage) => {
    await openMonument({ lines: [line] });

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test.each([
    ['נפטר י׳ אדר תרנ״א', 'Friday, 20 March 1891', '1891-03-20'],
    ['נפטר בשנת תרנ״ב', '1892', '1892'],
    ['נפטר ליל ו׳ כ״ג אייר תרנ״ב', 'Thursday, 19 May 1892', '1892-05-19'],
  ])('in %s is settled by choosing %s', async (line, title, deathDate) => {
    const services = await openMonument({ lines: [line] });

    await press(`Use ${title} as the death date`);

    expect(await readSavedPersons(services)).toMatchObject([{ deathDate }]);
    expect(screen.queryByText(/^(Use|Replace)$/)).toBeNull();
  });
});

describe('a stone for two', () => {
  const coupleLines = ['משה בן יצחק נפטר כ״ג אייר תרנ״ב', 'שרה בת דוד נפטרה ג׳ אב תר״ס'];
  const WIFE_BUTTON = 'Use Sunday, 29 July 1900 as the death date';

  test('offers each person the date at their position', async () => {
    const services = await openMonument({ lines: coupleLines, persons: [{}, {}] });

    await press(WIFE_BUTTON);

    expect(await readSavedPersons(services)).toMatchObject([
      { deathDate: '' },
      { deathDate: '1900-07-29' },
    ]);
  });

  test('follows the Hebrew name before the position', async () => {
    await openMonument({ lines: coupleLines, persons: [{ hebrewName: 'שרה' }] });

    expect(screen.getByRole('button', { name: WIFE_BUTTON })).toBeOnTheScreen();
  });

  test('lets a person take another date of the stone', async () => {
    const services = await openMonument({ lines: coupleLines });

    await press('1 other date on this stone');
    await press(WIFE_BUTTON);

    expect(await readSavedPersons(services)).toMatchObject([{ deathDate: '1900-07-29' }]);
    expect(screen.queryByText('Replace')).toBeNull();
  });
});

test('a burial is listed apart from the death', async () => {
  await openMonument({ lines: ['נפטר כ״ג אייר', 'ונקבר כ״ה בו תרנ״ב'] });

  await press('1 other date on this stone');

  expect(screen.getByText('Burial · from the epitaph, line 2')).toBeOnTheScreen();
});

test('using a date from the epitaph keeps the recorder’s own words in "as written"', async () => {
  const services = await openMonument({ lines });
  await setText('Death date as written', 'on the back, hard to read');

  await press(USE_BUTTON);

  expect(await readSavedPersons(services)).toMatchObject([
    { deathDate: '1892-05-20', deathDateOriginal: 'on the back, hard to read' },
  ]);
});
