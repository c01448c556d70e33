import { findHebrewDates } from '../../../src/dates/findHebrewDates.js';

const today = new Date(2026, 0, 1);

/** A slash with spaces separates the lines of `epitaph`. */
function readFirstDate(epitaph) {
  return findHebrewDates(epitaph.split(' / '), { today })[0]?.gregorianDate;
}

function dotLetters(letters, dot = '\u05C4') {
  return [...letters].map((letter) => letter + dot).join('');
}

describe('23 Iyar 5652', () => {
  test.each([
    ['geresh and gershayim', 'פ״נ / משה בן יצחק / נפטר כ״ג אייר תרנ״ב לפ״ק / תנצב״ה'],
    ['ASCII quotes', 'פ"נ / ר\' משה בר\' יצחק / נפ\' כ"ג אייר שנת תרנ"ב / ת.נ.צ.ב.ה.'],
    ['doubled apostrophes', "נפטר כ''ג אייר תרנ''ב"],
    ['curly quotes', 'נפטר כ”ג אייר תרנ“ב'],
    ['misplaced marks', "נפטר כג' אייר תר״נב"],
    ['no marks', 'פנ / משה בן יצחק / נפטר כג אייר תרנב לפק / תנצבה'],
    ['full stops', 'נפטר כ.ג. אייר ת.ר.נ.ב.'],
    ['full stops for spaces', 'נפטר כ.ג.אייר.תרנב'],
    ['a mark on every letter', "נפטר כ'ג' אייר ת' ר' נ' ב'"],
    ['a space after every letter', "נפ' כ' ג' אייר ש' ת' ר' נ' ב'"],
    ['upper dots', `נפטר ${dotLetters('כג')} אייר ${dotLetters('תרנב')} ${dotLetters('לפק')}`],
    ['revia as dots', `נפטר ${dotLetters('כג', '\u0597')} אייר ${dotLetters('תרנב', '\u0597')}`],
    [
      'dots on a burial date too',
      `נפטר ${dotLetters('כג')} אייר ונקבר ${dotLetters('כה')} בו ${dotLetters('תרנב')} לפק`,
    ],
    ['one dot for gershayim', 'נפטר כ\u0307ג אייר תרנ\u0307ב'],
    ['vowel points', 'נִפְטַר כ״ג אִיָּיר תּרנ״ב'],
    ['bidi marks', '\u200Fנפטר\u00A0כ״ג אייר \u202Bתרנ״ב\u202C'],
    ['thousands with a geresh', 'נפטר כ״ג אייר ה׳תרנ״ב'],
    ['thousands without a mark', 'נפטר כ״ג אייר התרנ״ב'],
    ['thousands abbreviated', 'נפטר כ״ג אייר ה״א תרנ״ב'],
    ['a year in words', 'נפטר כ״ג אייר שנת חמשת אלפים ושש מאות וחמשים ושתים'],
    ['a day in words', 'נפטר בשלשה ועשרים יום לחדש אייר תרנ״ב'],
    ['שנת sharing a letter with the year', 'נפטר כ״ג אייר שנתרנ״ב'],
    ['the year first', 'נפטר בשנת תרנ״ב בכ״ג באייר'],
    ['a weekday', 'נפטר יום ו׳ כ״ג אייר תרנ״ב'],
    ['a line end inside the date', 'נפטר כ״ג / אייר תר / נ״ב'],
    ['a line end inside a word', 'נפטר כ״ג אי / יר תרנ״ב'],
    ['sigla', 'נפ(טר) כ״[ג אי]יר ת⟨ר⟩נ{נ}״ב(?)'],
    ['a missing space', 'נפטר כ״גאייר תרנ״בלפ״ק'],
    ['an age before it', 'נפטרה בת ע״ה שנה כ״ג אייר תרנ״ב'],
    ['names that are months', 'כ״ה מנחם בן כ׳ ניסן הלוי / נפטר כ״ג אייר תרנ״ב'],
    ['Latin letters', '23 Iyar 5652'],
    ['the month first', 'Iyyar 23rd, 5652'],
    ['Cyrillic letters', '23 ияра 5652 г.'],
    ['a year in digits without thousands', '23. Ijar 652'],
    ['a civil year', 'כ״ג אייר 1892'],
  ])('is read with %s', (_, epitaph) => {
    expect(readFirstDate(epitaph)).toBe('1892-05-20');
  });
});

test.each([
  ['a year of the fifth millennium', 'נפטר י״ב בכסליו תתקל״ב לפרט', '1171-11-19'],
  ['a short year of the sixth millennium', 'נפטר כ״ו בתמוז נ״ב לאלף הששי', '1292-07-19'],
  ['a final letter in the day', 'נפטר ך״ח אייר תרנ״ב', '1892-05-25'],
  ['a final letter in the year', 'נפטר א׳ תשרי תק״ן', '1789-09-21'],
  ['reordered letters in the year', 'נפטר א׳ תשרי תרח״ץ', '1937-09-06'],
  ['a letter name in the year', 'נפטר א׳ תשרי תקנו״ן', '1789-09-21'],
  ['ט״ו', 'נפטר ט״ו אייר תרנ״ב', '1892-05-12'],
  ['ח״י', 'נפטר ח״י אייר תרנ״ב', '1892-05-15'],
  ['יו״ד', 'נפטר יו״ד אייר תרנ״ב', '1892-05-07'],
  ['a day in two words', 'נפטר י׳ ד׳ אייר תרנ״ב', '1892-05-11'],
  ['י׳ for יום', 'נפטר י׳ ו׳ כ״ג אייר תרנ״ב', '1892-05-20'],
  ['units before tens', 'נפטר ד״י אייר תרנ״ב', '1892-05-11'],
  ['a weekday letter before the day', 'נפטר יום ב׳ ד׳ טבת תע״ו', '1715-12-30'],
  ['one letter after יום as the day', 'נפטר יום ג׳ אייר תרנ״ב', '1892-04-30'],

  ['a new moon of one day', 'נפטר ר״ח סיון תרנ״ב', '1892-05-27'],
  ['the first day of a new moon', 'נפטר א׳ דר״ח אייר תרנ״ב', '1892-04-27'],
  ['the second day of a new moon', 'נפטר ב׳ דר״ח אייר תרנ״ב', '1892-04-28'],
  ['the day of a new moon by its weekday', 'נפטר יום ד׳ ראש חודש אייר תרנ״ב', '1892-04-27'],
  ['the eve of a new moon of two days', 'נפטר ער״ח אייר תרנ״ב', '1892-04-26'],
  ['the eve of a new moon of one day', 'נפטר ערב ר״ח סיון תרנ״ב', '1892-05-26'],

  ['the eve of Passover', 'נפטר ערב פסח תרנ״ב', '1892-04-11'],
  ['the seventh day of Passover', 'נפטר בשביעי של פסח תרנ״ב', '1892-04-18'],
  ['the last day of Passover', 'נפטר אחרון של פסח תרנ״ב', '1892-04-19'],
  ['the day after Passover', 'נפטר אסרו חג פסח תרנ״ב', '1892-04-20'],
  ['an intermediate day of Sukkot', 'נפטר א׳ דחוה״מ סוכות תרנ״ב', '1891-10-19'],
  ['the Sabbath of the intermediate days', 'נפטר ש״ק חוה״מ פסח תרנ״ב', '1892-04-16'],
  ['Yom Kippur', 'נפטר יום כפור תרנ״ב', '1891-10-12'],
  ['Lag BaOmer', 'נפטר ל״ג בעומר תרנ״ב', '1892-05-15'],
  ['Shushan Purim', 'נפטר שושן פורים תרנ״ב', '1892-03-14'],
  ['Purim of a leap year', 'נפטר בפורים תרנ״א', '1891-03-24'],
  ['the second day of Hanukkah', 'נפטר ב׳ דחנוכה תרנ״ב', '1891-12-27'],
  ['a day of Hanukkah in Tevet', 'נפטר ח׳ דחנוכה תרנ״ב', '1892-01-02'],
  ['a fast postponed from the Sabbath', 'נפטר צום גדליה תרנ״ג', '1892-09-25'],
  ['a year that spells a festival', 'נפטר א׳ תשרי שנת ת״ב לפ״ק', '1641-09-05'],

  ['מרחשון', 'נפטר ג׳ מרחשון תרנ״ב', '1891-11-04'],
  ['כסליו', 'נפטר ג׳ כסליו תרנ״ב', '1891-12-04'],
  ['בכסלו', 'נפטר ג׳ בכסלו תרנ״ב', '1891-12-04'],
  ['מנחם', 'נפטר ג׳ מנחם תרנ״ב', '1892-07-27'],
  ['מנ״א', 'נפטר ג׳ מנ״א תרנ״ב', '1892-07-27'],
  ['לחדש', 'נפטר ג׳ ימים לחדש מנחם אב תרנ״ב', '1892-07-27'],
  ['אדר ראשון', 'נפטר ג׳ אדר ראשון תרנ״א', '1891-02-11'],
  ['אדר א׳', 'נפטר ג׳ אדר א׳ תרנ״א', '1891-02-11'],
  ['א״ש', 'נפטר ג׳ א״ש תרנ״א', '1891-03-13'],
  ['ואדר', 'נפטר ג׳ ואדר תרנ״א', '1891-03-13'],
  ['Adar II', '3 Adar II 5651', '1891-03-13'],
  ['Adar with the day after it', 'Adar 2, 5652', '1892-03-01'],

  // ת + ר + נ + ב
  [
    'a chronogram before לפ״ק',
    'נפטר כ״ג אייר / ת\u05C4נ\u05C4וח ב\u05C4צר\u05C4ור החיים לפ״ק',
    '1892-05-20',
  ],
  [
    'a chronogram after שנת',
    'נפטר כ״ג אייר שנת / כי ת\u0307נ\u0307וח ב\u0307צר\u0307ור / תנצב״ה',
    '1892-05-20',
  ],
  [
    'a chronogram before the day',
    'שנת ת\u05C4נ\u05C4וח ב\u05C4צר\u05C4ור לפ״ק / נפטר כ״ג אייר',
    '1892-05-20',
  ],
  [
    'a chronogram after the month',
    'נפטר כ״ג אייר / ת\u05C4נ\u05C4וח ב\u05C4צר\u05C4ור החיים',
    '1892-05-20',
  ],
  ['a word as the year', 'נפטר א׳ תשרי שנת ברכ״ת לפ״ק', '1861-09-05'],
])('reads %s', (_, epitaph, expectedDate) => {
  expect(readFirstDate(epitaph)).toBe(expectedDate);
});

test.each([
  ['no date', 'פ״נ / איש תם וישר / תנצב״ה'],
  ['a title before a name that is a month', 'פ״נ / כ״ה מנחם בן כ׳ ניסן / תנצב״ה'],
  ['a civil date', 'Hier ruht Moses Levin / gest. 20. Mai 1892'],
  ['a lost day', 'נפטר [...] אייר תרנ״ב'],
  ['a partly lost day', 'נפטר כ״[.] אייר תרנ״ב'],
  ['a partly lost year', 'נפטר כ״ג אייר תר[...]'],
  ['a year that ends in a gap', 'נפטר כ״ג אייר תר [...] לפ״ק'],
  ['a misread year', 'נפטר כ״ג אייר תרפ״כ לפ״ק'],
  ['a verse without dots', 'נפטר כ״ג אייר שנת תנוח בצרור החיים לפ״ק'],
  ['the date of the stone', 'המצבה הוקמה כ״ג אייר תרנ״ב'],
])('gives no civil date for %s', (_, epitaph) => {
  expect(readFirstDate(epitaph)).toBeFalsy();
});

test.each([
  ['the eve of the Ninth of Av', 'נפ׳ ערב תשעה באב תרנ"ה', '1895-07-29'],
  ['the end of the Ninth of Av', 'נפ׳ מוצאי ט׳ באב תרנ"ה', '1895-07-30'],
  ['the eve of Tu BiShvat', 'נפ׳ ערב ט"ו בשבט תרנ"ה', '1895-02-08'],
  ['the eve of Lag BaOmer', 'נפ׳ ערב ל"ג בעומר תרנ"ה', '1895-05-11'],
  ['the eve of the seventh day of Passover', 'נפ׳ ערב שביעי של פסח תר"ס', '1900-04-19'],
  ['a formula that starts with ה׳ after the year', 'נפ׳ כ׳ טבת תש / ה׳ ינקום דמו', '1940-01-01'],
  ['a marriage first', 'נישאה ג׳ אב תר"ם / נפ׳ כ"ג אייר תרנ"ב', '1892-05-20'],
  ['the morrow of a festival', 'נפ׳ למחרת יום כפור תרנ"ה', '1894-10-11'],
  ['the eve of Yom Kippur in one word', 'נפ׳ עיוהכ"פ תרפ"ב', '1921-10-11'],
  ['the first day of a new moon in one word', 'נפ׳ אדר"ח תמוז תרנ"ה', '1895-06-22'],
  ['the second day of a new moon in one word', 'נפ׳ בדר"ח תמוז תרנ"ה', '1895-06-23'],
  ['a space after the gershayim', 'נפ׳ כ" ג אייר תרנ" ב', '1892-05-20'],
  ['a Yiddish ordinal', 'געשטאָרבן דעם 3טן טבת תרפ"ה', '1924-12-30'],
  ['a Yiddish birth first', 'געב׳ ה׳ אב תר"כ / געשט׳ ג׳ טבת תרפ"ה', '1924-12-30'],
  ['נ׳ for a birth before נפ׳', 'נ׳ ה׳ אב תר"כ / נפ׳ ג׳ טבת תרפ"ה', '1924-12-30'],
  ['a Russian ordinal', '23-го адара бет 5665', '1905-03-30'],
  ['Adar B', '23 Adar B 5665', '1905-03-30'],
  ['a day of a festival in English', '2nd day of Pesach 5652', '1892-04-13'],
  ['Lag BaOmer in English', 'Lag BaOmer 5652', '1892-05-15'],
])('a date with %s is read', (_, epitaph, expectedDate) => {
  expect(readFirstDate(epitaph)).toBe(expectedDate);
});

test.each([
  ['a span of civil years', 'נפ׳ כ"ח אב / 1901-1973'],
  ['more intermediate days than the festival has', 'נפ׳ ז׳ דחוה"מ סוכות תר"ס'],
  ['a day after a festival', 'נפ׳ ב׳ ימים אחר פורים תרנ"ה'],
  ['a question mark for the last letter', 'נפ׳ כ"ג אייר תרנ"?'],
  ['a question mark for the first letter', 'נפ׳ ?"ג אייר תרנ"ב'],
  ['an underscore for a letter', 'נפ׳ כ"ג אייר תרנ"_'],
  ['dashes in brackets', 'נפ׳ כ"ג אייר תרנ[---]'],
  ['a space in brackets', 'נפ׳ כ"ג אייר תר[ ]ב'],
  ['empty brackets', 'נפ׳ כ"ג אייר תרנ[]'],
])('no day is guessed for %s', (_, epitaph) => {
  expect(readFirstDate(epitaph)).toBeNull();
});

test.each([
  ['the verb ותשב after the month', 'מתה כ״ג אייר / ותשב לעפרה כ״ה בו תרנ״ב', '1892-05-20'],
  ['a burial "to his earth"', 'מת יום ו׳ ושב לאדמתו יום א׳ כ״ה אייר תרנ״ב', '1892-05-20'],
  [
    '"tomorrow" in a verse',
    'אל תתהלל ביום מחר / איש תם וישר אהוב ונחמד לכל / יום ו׳ כ״ג אייר תרנ״ב',
    '1892-05-20',
  ],
  ['the name of ב in the year', 'נפטר כ״ג אייר תרנבי״ת', '1892-05-20'],
  ['בו׳ for the 6th', 'נפטר בו׳ באייר תרנ״ב', '1892-05-03'],
  ['ע׳ for the eve of a festival', 'נפטר ע׳ יום כפור תרנ״ב', '1891-10-11'],
  ['ע׳ for the eve of a new moon', 'נפטר ע׳ ר״ח סיון תרנ״ב', '1892-05-26'],
  ['ע׳ ending a year before a weekday', 'נפטר כ״ז אדר שני ת׳ ר׳ ע׳ ש״ק', '1910-04-07'],
  ['אס׳ חג', 'נפטר אס׳ חג של פסח תרנ״ב', '1892-04-20'],
  ['backslashes between columns', 'נפטר כ״ג \\\\ נפטרה ג׳ / אייר תרנ״ב \\\\ אב תר״ס', '1892-05-20'],
  [
    'a burial on the eve that closes the year',
    'נפטר יום ג׳ כ״ח אלול ונקבר ער״ה תרנ״ב',
    '1892-09-20',
  ],
  [
    'a burial on the eve that opens the year',
    'נפטר יום ה׳ כ״ח אלול ונקבר ער״ה תרנ״ב',
    '1891-10-01',
  ],
])('the death is read with %s', (_, epitaph, expectedDate) => {
  expect(readFirstDate(epitaph)).toBe(expectedDate);
});
