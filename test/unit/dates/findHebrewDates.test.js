import { findHebrewDates } from '../../../src/dates/findHebrewDates.js';

const today = new Date(2026, 0, 1);

function findDates(...lines) {
  return findHebrewDates(lines, { today });
}

function listEvents(...lines) {
  return findDates(...lines).map((candidate) => [candidate.eventType, candidate.gregorianDate]);
}

function listDatesWithWarnings(...lines) {
  return findDates(...lines).map(({ gregorianDate, warnings }) => [
    gregorianDate,
    ...warnings.map(({ code }) => code),
  ]);
}

test('describes a date in three calendars with its source', () => {
  expect(findDates('פ״נ משה', 'נפטר יום ו׳ כ״ג אייר', 'תרנ״ב לפ״ק תנצב״ה')).toEqual([
    {
      eventType: 'death',
      hebrewDate: { year: 5652, month: 'Iyyar', day: 23 },
      gregorianDate: '1892-05-20',
      julianDate: '1892-05-08',
      weekday: 6,
      partialDates: [],
      warnings: [],
      source: { text: 'יום ו׳ כ״ג אייר תרנ״ב לפ״ק', firstLineIndex: 1, lastLineIndex: 2 },
      personIndex: 0,
      personText: 'פ״נ משה נפטר יום ו׳ כ״ג אייר תרנ״ב לפ״ק',
    },
  ]);
});

describe('death and burial', () => {
  test.each([
    ['"in it" for the month', 'נפטר עש״ק כ״ג אייר ונקבר יום א׳ כ״ה בו תרנ״ב', '05-20', '05-22'],
    ['the month given last', 'נפטר כ״ג ונקבר כ״ה אייר תרנ״ב', '05-20', '05-22'],
    ['the year given first', 'נפטר כ״ג אייר תרנ״ב ונקבר כ״ה בו', '05-20', '05-22'],
    ['only a weekday for the death', 'נפטר בש״ק ונקבר יום א׳ כ״ה אייר תרנ״ב', '05-21', '05-22'],
    ['only a weekday for the burial', 'נפטר כ״ג אייר ונקבר יום א׳ תרנ״ב', '05-20', '05-22'],
    ['"the next day"', 'נפטר כ״ב אייר ונקבר למחרתו תרנ״ב', '05-19', '05-20'],
    ['a month ending between them', 'נפטר כ״ט ונקבר ר״ח סיון תרנ״ב', '05-26', '05-27'],
    ['a year ending between them', 'נפטר כ״ט אלול ונקבר ג׳ תשרי תרנ״ג', '09-21', '09-24'],
  ])('are told apart with %s', (_, line, deathDay, burialDay) => {
    expect(listEvents(line)).toEqual([
      ['death', `1892-${deathDay}`],
      ['burial', `1892-${burialDay}`],
    ]);
  });

  test('"died and was buried" is one death date', () => {
    expect(listEvents('נפטר ונקבר כ״ג אייר תרנ״ב')).toEqual([['death', '1892-05-20']]);
  });

  test('a burial after a lost death date is not called a death', () => {
    expect(listEvents('נפטר [...] ונקבר כ״ג אייר תרנ״ב')).toEqual([['burial', '1892-05-20']]);
  });

  test('a death is not counted from a burial that contradicts its weekday', () => {
    expect(listEvents('נפטר בש״ק ונקבר יום א׳ כ״ג אייר תרנ״ב')).toEqual([
      ['death', null],
      ['burial', '1892-05-20'],
    ]);
  });

  test('a burial alone is not called a death', () => {
    expect(listEvents('נקבר כ״ג אייר תרנ״ב')).toEqual([['burial', '1892-05-20']]);
  });
});

describe('birth', () => {
  const expectedEvents = [
    ['death', '1892-05-20'],
    ['birth', '1821-09-27'],
  ];

  test('comes after the death although it is carved first', () => {
    expect(listEvents('נולד א׳ תשרי תקפ״ב', 'נפטר כ״ג אייר תרנ״ב')).toEqual(expectedEvents);
  });

  test('is the earlier of two unlabelled dates side by side', () => {
    expect(listEvents('א׳ תשרי תקפ״ב – כ״ג אייר תרנ״ב')).toEqual(expectedEvents);
  });

  test('is not implied by a maiden name', () => {
    expect(listEvents('Sara Levin geb. Katz', 'כ״ג אייר תרנ״ב')).toEqual([['death', '1892-05-20']]);
  });
});

describe('a stone for several persons', () => {
  test('numbers the dates by person', () => {
    const candidates = findDates(
      'משה בן יצחק נפטר כ״ג אייר תרנ״ב',
      'ואשתו שרה בת דוד נולדה א׳ תשרי תקפ״ב',
      'נפטרה ג׳ אב תר״ס',
    );
    expect(
      candidates.map((date) => [date.personIndex, date.eventType, date.gregorianDate]),
    ).toEqual([
      [0, 'death', '1892-05-20'],
      [1, 'death', '1900-07-29'],
      [1, 'birth', '1821-09-27'],
    ]);
  });

  test('is read column by column', () => {
    expect(listEvents('נפטר כ״ג // נפטרה ג׳', 'אייר תרנ״ב // אב תר״ס', 'תנצב״ה')).toEqual([
      ['death', '1892-05-20'],
      ['death', '1900-07-29'],
    ]);
  });

  test('is not assumed from a repeated date', () => {
    expect(listEvents('נפטר כ״ג אייר תרנ״ב', 'gest. 23 Ijar 5652')).toEqual([
      ['death', '1892-05-20'],
    ]);
  });
});

describe('the millennium', () => {
  test('is the latest that is not in the future', () => {
    const lines = ['נפטר א׳ תשרי תש״ע'];
    const years = [2000, 2026].map(
      (year) => findHebrewDates(lines, { today: new Date(year, 0, 1) })[0].hebrewDate.year,
    );
    expect(years).toEqual([4770, 5770]);
  });

  test('is the earlier one when only that fits the weekday', () => {
    expect(listDatesWithWarnings('נפטר יום ה׳ א׳ תשרי תש״ע')).toEqual([
      ['1009-09-28', 'EARLIER_MILLENNIUM'],
    ]);
  });
});

describe('uncertainty', () => {
  test('names a weekday that disagrees', () => {
    expect(findDates('נפטר יום ג׳ כ״ג אייר תרנ״ב')[0].warnings).toEqual([
      { code: 'WEEKDAY_MISMATCH', writtenWeekday: 3 },
    ]);
  });

  test('does not take a title for a weekday', () => {
    expect(listDatesWithWarnings('משה ב׳ כ׳ יצחק', 'כ״ג אייר תרנ״ב')).toEqual([['1892-05-20']]);
  });

  test('offers both Adars of a leap year', () => {
    expect(listDatesWithWarnings('נפטר י׳ אדר תרנ״א')).toEqual([
      ['1891-02-18', 'AMBIGUOUS_ADAR'],
      ['1891-03-20', 'AMBIGUOUS_ADAR'],
    ]);
  });

  test('settles the Adar by the weekday', () => {
    expect(listDatesWithWarnings('נפטר עש״ק י׳ אדר תרנ״א')).toEqual([['1891-03-20']]);
  });

  test('settles the Adar by a civil date on the stone', () => {
    expect(listDatesWithWarnings('נפטר י׳ אדר תרנ״א', 'gest. 20. März 1891')).toEqual([
      ['1891-03-20'],
    ]);
  });

  test('offers both days of a new moon', () => {
    expect(listDatesWithWarnings('נפטר ר״ח אייר תרנ״ב')).toEqual([
      ['1892-04-28', 'AMBIGUOUS_DAY'],
      ['1892-04-27', 'AMBIGUOUS_DAY'],
    ]);
  });

  test('offers both years for the eve of the new year', () => {
    expect(listDatesWithWarnings('נפטר ער״ה תרנ״ב')).toEqual([
      ['1891-10-02', 'AMBIGUOUS_DAY'],
      ['1892-09-21', 'AMBIGUOUS_DAY'],
    ]);
  });

  test('does not take a name for a festival', () => {
    expect(findDates('משה בן ר׳ פסח שנת תרנ״ב')[0].hebrewDate.month).toBeNull();
  });

  test('offers both civil days of a night', () => {
    expect(listDatesWithWarnings('נפטר ליל ו׳ כ״ג אייר תרנ״ב')).toEqual([
      ['1892-05-20', 'AT_NIGHT'],
      ['1892-05-19', 'AT_NIGHT'],
    ]);
  });

  test('puts Saturday first for the end of the Sabbath', () => {
    expect(findDates('נפטר במוצאי שבת כ״ה אייר תרנ״ב')[0].gregorianDate).toBe('1892-05-21');
  });

  test('gives no civil date for a day that the month lacks', () => {
    expect(findDates('נפטר ל׳ טבת תרנ״ב')).toMatchObject([
      {
        gregorianDate: null,
        julianDate: null,
        warnings: [{ code: 'IMPOSSIBLE_DAY', dayCount: 29 }],
      },
    ]);
  });

  test('gives no civil date for Adar II of a common year', () => {
    expect(listDatesWithWarnings('נפטר ג׳ אדר שני תרנ״ב')).toEqual([[null, 'IMPOSSIBLE_MONTH']]);
  });

  test('gives two civil years for a year alone', () => {
    expect(findDates('נפטר בשנת תרנ״ב לפ״ק')).toMatchObject([
      {
        gregorianDate: null,
        partialDates: ['1891', '1892'],
        warnings: [{ code: 'MONTH_MISSING' }],
      },
    ]);
  });

  test('gives two civil months for a month without a day', () => {
    expect(findDates('נפטר באייר תרנ״ב')[0].partialDates).toEqual(['1892-04', '1892-05']);
  });

  test('gives no civil date without a year', () => {
    expect(listDatesWithWarnings('נפטר כ״ג אייר')).toEqual([[null, 'YEAR_MISSING']]);
  });

  test('takes a missing year from a civil date that agrees', () => {
    expect(listDatesWithWarnings('נפטר כ״ג אייר', 'gest. 20.5.1892')).toEqual([
      ['1892-05-20', 'YEAR_FROM_CIVIL_DATE'],
    ]);
  });

  test('names a civil date on the stone that differs', () => {
    expect(findDates('נפטר כ״ג אייר תרנ״ב', 'gest. 25. Mai 1892')[0].warnings).toEqual([
      { code: 'CIVIL_DATE_DIFFERS', civilDate: '1892-05-25' },
    ]);
  });

  test('accepts a Julian date on the stone', () => {
    expect(listDatesWithWarnings('נפטר כ״ג אייר תרנ״ב', 'ум. 8 мая 1892 г.')).toEqual([
      ['1892-05-20'],
    ]);
  });

  test('explains a civil date one day earlier by sunset', () => {
    expect(listDatesWithWarnings('נפטר כ״ג אייר תרנ״ב', 'died May 19, 1892')).toEqual([
      ['1892-05-19', 'AFTER_SUNSET'],
      ['1892-05-20', 'AFTER_SUNSET'],
    ]);
  });

  test('says that letters are restored', () => {
    expect(listDatesWithWarnings('נפטר כ״ג אייר תר[נ״ב]')).toEqual([
      ['1892-05-20', 'UNCERTAIN_LETTERS'],
    ]);
  });
});

test.each([
  ['a few days later', 'ואשתו רבקה נפ׳ ו׳ טבת תרצ"א', '1930-12-26'],
  ['months later', 'ואשתו רבקה נפ׳ י"ט אב תרצ"א', '1931-08-02'],
])('a wife’s death %s is not given to a husband without a year', (_, line, expectedDate) => {
  expect(findDates('ר׳ יצחק נפ׳ ג׳ טבת', line)).toMatchObject([
    { personIndex: 0, gregorianDate: null },
    { personIndex: 1, eventType: 'death', gregorianDate: expectedDate },
  ]);
});

test('a letter before ר״ח that fits a weekday and a day of the new moon offers both', () => {
  expect(listDatesWithWarnings('נפ׳ א׳ ר"ח תמוז תרנ"ה')).toEqual([
    ['1895-06-23', 'AMBIGUOUS_DAY'],
    ['1895-06-22', 'AMBIGUOUS_DAY'],
  ]);
});

test('two deaths in different months are two persons, also when one lacks its year', () => {
  expect(findDates('האב נפ׳ כ"ג אייר', 'האם נפ׳ כ"ה סיון תרנ"ג')).toMatchObject([
    { personIndex: 0, gregorianDate: null },
    { personIndex: 1, gregorianDate: '1893-06-09' },
  ]);
});

test('a day that a festival lacks is not reported as a day that the month lacks', () => {
  expect(listDatesWithWarnings('נפ׳ ט׳ דפסח תר"ס')).toEqual([[null, 'DAY_MISSING']]);
});
