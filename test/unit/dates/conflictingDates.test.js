import { findSuggestions } from '../../../src/dates/dateSuggestions.js';
import { findHebrewDates } from '../../../src/dates/findHebrewDates.js';

const today = new Date(2026, 0, 1);

function listDates(...lines) {
  return findHebrewDates(lines, { today }).map((candidate) => candidate.gregorianDate);
}

// 23 Iyar 5652 is Friday, 20 May 1892.
describe('a civil date that shows an error in the Hebrew date', () => {
  test.each([
    ['the previous year', 'כ״ג אייר תרנ״א', '1891-05-31', 'year'],
    ['ק for ר in the year', 'כ״ג אייר תקנ״ב', '1792-05-15', 'year'],
    ['another month', 'כ״ג סיון תרנ״ב', '1892-06-18', 'month'],
    ['a day that contradicts the weekday', 'עש״ק כ״ח אייר תרנ״ב', '1892-05-25', 'day'],
  ])('is offered before a Hebrew date with %s', (_, text, writtenDate, part) => {
    const candidates = findHebrewDates([`נפטר ${text}`, 'gest. 20. Mai 1892'], { today });
    expect(candidates.map(({ gregorianDate }) => gregorianDate)).toEqual([
      '1892-05-20',
      writtenDate,
    ]);
    expect(candidates[0].warnings).toContainEqual({ code: 'PART_MISREAD', part });
  });

  test('keeps the corrected Hebrew date for a death after sunset', () => {
    const [candidate] = findHebrewDates(['נפטר כ״ג אייר תרנ״א', 'gest. 19. Mai 1892'], { today });
    expect(candidate).toMatchObject({
      gregorianDate: '1892-05-19',
      hebrewDate: { year: 5652, month: 'Iyyar', day: 23 },
    });
  });

  test('is explained with every conflict', () => {
    const [suggestion] = findSuggestions(['נפטר עש״ק כ״ג אייר תרנ״א', '20.5.1892'], { today });
    expect(suggestion.messages).toEqual([
      'The civil date on the stone, 20 May 1892, differs.',
      'The stone says Friday. Check the day and the year.',
      'The two dates agree if the Hebrew year is miscarved or misread. Choose one.',
    ]);
  });
});

test.each([
  ['the error may be in the civil month', 'נפטר כ״ג אייר תרנ״ב', 'gest. 20. April 1892'],
  ['the weekday supports the Hebrew date', 'נפטר עש״ק כ״ג אייר תרנ״ב', 'gest. 31. Mai 1891'],
  ['another civil date confirms the Hebrew one', 'נפטר כ״ג אייר תרנ״ב', '31.5.1891 – 20.5.1892'],
  ['only the day differs and no weekday decides', 'נפטר כ״ג אייר תרנ״ב', 'gest. 23. Mai 1892'],
  ['the years differ in two letters', 'נפטר כ״ג אייר תרנ״ב', 'geb. 22. Mai 1881'],
])('no correction is offered when %s', (_, hebrewLine, civilLine) => {
  expect(listDates(hebrewLine, civilLine)).toEqual(['1892-05-20']);
});

test.each(['15. Dezbr. 1892', '15ten December 1892', '15. Dec: 1892', '15-12-1892'])(
  'the civil date %s is compared with the Hebrew date',
  (civilLine) => {
    expect(listDates('נפטר כ״ז כסלו תרנ״ג', civilLine)).toEqual(['1892-12-15', '1892-12-16']);
  },
);
