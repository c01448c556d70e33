import { applyPlan, listDifferingFields, mergeVersions, planRecords } from './mergeHelpers.js';

const NOTE = 'Renumbered from 5 to 10 on import.';
const RENUMBERED = { id: 'stone', number: 10, remarks: `Leans\n${NOTE}` };
const ORIGINAL = { id: 'stone', number: 5, remarks: 'Leans' };

async function mergeNumbers(localFields, incomingFields, choose) {
  const { changes } = await applyPlan(await planRecords(localFields, incomingFields), choose);
  return Object.fromEntries(changes.map(({ record }) => [record.monument.id, record.monument]));
}

describe('a clashing number', () => {
  test('gets the next number that is free on both sides', async () => {
    const { stone } = await mergeNumbers([{ number: 5 }, { number: 6 }], [ORIGINAL, { number: 9 }]);
    expect(stone.number).toBe(10);
  });

  test('is recorded in the remarks', async () => {
    const { stone } = await mergeNumbers([{ number: 5 }, { number: 9 }], [ORIGINAL]);
    expect(stone.remarks).toBe('Leans\nRenumbered from 5 to 10 on import.');
  });

  test('gets the lowest free number when the highest allowed one is used', async () => {
    const localFields = [{ number: 1 }, { number: 5 }, { number: 999_999_999 }];
    expect((await mergeNumbers(localFields, [ORIGINAL])).stone.number).toBe(2);
  });
});

describe('a later import', () => {
  test.each([
    ['of the original', RENUMBERED, ORIGINAL],
    ['of the renumbered version', ORIGINAL, RENUMBERED],
    [
      'of a version that another device renumbered',
      RENUMBERED,
      { ...ORIGINAL, number: 31, remarks: 'Leans\nRenumbered from 5 to 31 on import.' },
    ],
    [
      'of a version that was renumbered twice',
      ORIGINAL,
      { ...ORIGINAL, number: 44, remarks: `Leans\n${NOTE}\nRenumbered from 10 to 44 on import.` },
    ],
  ])('%s has nothing to add or ask', async (title, local, incoming) => {
    expect((await planRecords([local], [incoming])).hasChanges).toBe(false);
  });

  test('fills remarks that hold only the note, and keeps the note', async () => {
    const record = await mergeVersions({ ...RENUMBERED, remarks: NOTE }, ORIGINAL);
    expect(record.monument.remarks).toBe('Leans\nRenumbered from 5 to 10 on import.');
  });

  test('keeps the note when the user takes the other remarks', async () => {
    const record = await mergeVersions(RENUMBERED, { ...ORIGINAL, remarks: 'Ivy' }, 'incoming');
    expect(record.monument.remarks).toBe('Ivy\nRenumbered from 5 to 10 on import.');
  });

  test('asks about a number that a user changed afterwards', async () => {
    const fields = await listDifferingFields({ ...RENUMBERED, number: 77 }, RENUMBERED);
    expect(fields).toEqual(['number']);
  });
});

describe('taking the other number', () => {
  const LOCAL = [
    { id: 'a', number: 1 },
    { id: 'b', number: 2 },
  ];
  const SWAPPED = [
    { id: 'a', number: 2 },
    { id: 'b', number: 1 },
  ];

  test('swaps two numbers', async () => {
    const { a, b } = await mergeNumbers(LOCAL, SWAPPED, 'incoming');
    expect([a.number, b.number]).toEqual([2, 1]);
  });

  test('gives the next free number when another monument keeps that one', async () => {
    const choose = ({ local }) => (local.id === 'a' ? 'incoming' : 'local');
    const { a } = await mergeNumbers(LOCAL, SWAPPED, choose);
    expect(a).toMatchObject({ number: 3, remarks: 'Renumbered from 2 to 3 on import.' });
  });

  test('frees the old number for a new monument', async () => {
    const incomingFields = [
      { id: 'a', number: 7 },
      { id: 'c', number: 1 },
    ];
    expect((await mergeNumbers(LOCAL, incomingFields, 'incoming')).c.number).toBe(1);
  });
});
