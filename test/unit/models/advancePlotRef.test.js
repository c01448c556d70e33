import { advancePlotRef } from '../../../src/models/advancePlotRef.js';

test.each([
  ['B / 3 / 12', 'B / 3 / 13'],
  ['007', '008'],
  ['A-099', 'A-100'],
  ['3-99', '3-100'],
  ['3.9', '3.10'],
  [' ряд 2, № 9 ', 'ряд 2, № 10'],
  ['Row 4 (12)', 'Row 4 (13)'],
  ['9007199254740993', '9007199254740994'],
  ['Old section', 'Old section'],
  ['B / 3 / 12a', ''],
  ['', ''],
])('"%s" is followed by "%s"', (plotRef, expectedPlotRef) => {
  expect(advancePlotRef(plotRef)).toBe(expectedPlotRef);
});
