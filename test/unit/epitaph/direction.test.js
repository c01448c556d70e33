import { getLineDirection } from '../../../src/epitaph/direction.js';

test.each([
  ['[פ״נ]', 'hebrew', 'rtl'],
  ['1887 לפ״ק', 'hebrew', 'rtl'],
  ['[...]', 'hebrew', 'rtl'],
  ['', 'hebrew', 'rtl'],
  ['Sara שרה', 'hebrew', 'rtl'],
  ['Hier ruht', 'hebrew', 'ltr'],
  ['Здѣсь', 'hebrew', 'ltr'],
  ['שרה Sara', 'latin', 'ltr'],
  ['1887', 'cyrillic', 'ltr'],
  ['תנצב״ה', 'latin', 'rtl'],
])('"%s" in a %s block runs %s', (line, script, expected) => {
  expect(getLineDirection(line, script)).toBe(expected);
});
