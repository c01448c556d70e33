import { compareLines } from '../../../src/merge/compareLines.js';

function flagLines(localLines, incomingLines) {
  return compareLines(localLines, incomingLines).map((lines) =>
    lines.map((line) => line.isDifferent),
  );
}

test('marks a changed line on both sides', () => {
  expect(flagLines(['פ״נ', 'שרה בת לוי'], ['פ״נ', 'שרה בת דוד'])).toEqual([
    [false, true],
    [false, true],
  ]);
});

test('marks an inserted line and not those after it', () => {
  expect(flagLines(['Hier ruht', 'Levin'], ['Hier ruht', 'Sara', 'Levin'])).toEqual([
    [false, false],
    [false, true, false],
  ]);
});

test('marks lines that only changed their order', () => {
  expect(flagLines(['Sara', 'Levin', '1892'], ['Levin', 'Sara', '1892'])).toEqual([
    [true, true, false],
    [true, true, false],
  ]);
});

test('marks the word that differs within a line', () => {
  const [[localLine]] = compareLines(['שרה בת לוי'], ['שרה בת דוד']);
  expect(localLine.words.filter((word) => word.isDifferent)).toEqual([
    { text: 'לוי', isDifferent: true },
  ]);
});
