// Each entry is a token and its spellings, in the format of calendarVocabulary.js.

export const PHRASES = [
  [
    { type: 'event', eventType: 'death' },
    `נפטר, נפטרה, נפטרת, נפטרו, ניפטר, ניפטרה, נפט׳, נפ׳, נ׳, נו״נ, ניפט׳, מת, מתה, וימת, ותמת, נאסף, נאספה,
     ויאסף, ותאסף, גוע, גועה, ויגוע, ותגוע, נלב״ע, נסתלק, נסתלקה, נהרג, נהרגה, נרצח, נרצחה, נספה,
     נספתה, שבק חיים, שבקה חיים, שבקת חיים, לעולמו, לעולמה, לעולמ׳, ה״ל, הל״ע, יצאה נשמתו,
     יצאה נשמתה, פטירתו, פטירתה, געשטארבן, געשטארבען, געשט׳, gest, gestorben, died, ум, умер, умерла, zm`,
  ],
  [
    { type: 'event', eventType: 'burial' },
    `נקבר, נקברה, נקברת, נקברו, נקב׳, נק׳, ויקבר, ותקבר, נטמן, נטמנה, נגנז, נגנזה, לקבורה, קבורתו,
     קבורתה, קברו, קברה, אדמתו, אדמתה, לאדמתו, לאדמתה, buried, begraben`,
  ],
  [
    { type: 'event', eventType: 'birth' },
    `נולד, נולדה, נולדת, נול׳, נלד, נלדה, לידתו, לידתה, געבוירן, געבוירען, געב׳, geb, geboren, born, род, родился,
     родилась, ur`,
  ],
  // The dates of an erection, a renewal and a marriage are not offered.
  [{ type: 'event', eventType: 'other' }, 'הוקמה, הוקם, הוצבה, נתחדשה, חודשה, נישאה'],

  [{ type: 'weekday', weekday: 7 }, 'שבת, שבת ק׳, ש״ק, שב״ק, יש״ק'],
  [{ type: 'weekday', weekday: 6 }, 'עש״ק, ע״ש, עשב״ק'],
  [{ type: 'weekday', weekday: 7, isEnd: true }, 'מש״ק, מוצאי מנוחה, מ״ש, מוצ״ש, מוצש״ק, מוש״ק'],

  [{ type: 'prefix', flags: { followsDayWord: true } }, 'יום, יו׳'],
  [{ type: 'prefix', flags: { followsDayWord: true, isNight: true } }, 'ליל, לילה, אור, נגהי'],
  [{ type: 'prefix', flags: { isEve: true } }, 'ערב, erev, eve'],
  [{ type: 'prefix', flags: { isEnd: true } }, 'מוצאי, מוצא׳, מוצ׳'],
  [{ type: 'prefix', flags: { isGenitive: true } }, 'של'],
  [{ type: 'prefix', flags: { isLastDay: true } }, 'אחרון, אחרו׳, זאת'],
  [
    { type: 'prefix', flags: { isDayAfter: true } },
    'אסרו חג, איסרו חג, אסרי חג, אס׳ חג, א״ח, אסר״ח, אסרו״ח',
  ],
  [
    { type: 'prefix', flags: { isIntermediate: true } },
    'חול המועד, חול מועד, חוה״מ, חה״מ, ח״ה, ח״מ, חו״ה, חו״מ',
  ],
  [{ type: 'prefix', flags: { followsYearWord: true } }, 'שנת, שנ׳, ש׳, בשנה'],
  [
    { type: 'prefix', flags: { followsMonthWord: true } },
    'חדש, חודש, חד׳, חוד׳, חו׳, לח׳, לחו׳, ירח',
  ],
  [
    { type: 'prefix', flags: {} },
    'ימים, ימי׳, ימ׳, חג, קדש, קודש, יו״ט, בש״ט, בשם טוב, בש׳ טוב, בש׳ טו׳, בשם טו׳, הנ״ל, הנזכר, בו ביום, בו ביו׳, דעם, of, on, the, day, am, den, го, go',
  ],

  [
    { type: 'newMoon' },
    'ר״ח, ראש חדש, ראש חד׳, ראש חודש, ראש ח׳, ר׳ חדש, ר׳ חודש, rosh chodesh, rosh hodesh',
  ],
  [{ type: 'newMoon', isEve: true }, 'ער״ח'],
  [{ type: 'newMoon', ordinal: 1 }, 'אדר״ח'],
  [{ type: 'newMoon', ordinal: 2 }, 'בדר״ח'],
  [{ type: 'sameMonth' }, 'בו'],
  [{ type: 'nextDay' }, 'מחרתו, מחרת, ממחרת, מחר, שלאחריו'],

  [
    { type: 'era' },
    'לפ״ק, ל פ״ק, למספר קטן, ל״ק, לפ׳, לפרט, לפרט קטן, לפר׳, לפ״ג, לפרט גדול, ליצירה, לב״ע, לבריאת',
  ],
  [{ type: 'era', thousands: 5 }, 'לאלף הששי, לאלף ששי, לאלף השישי, לאלף שישי, לאלף ו׳'],
  [{ type: 'era', thousands: 4 }, 'לאלף החמישי, לאלף חמישי, לאלף ה׳'],
  [{ type: 'multiplier', factor: 1000 }, 'אלפים, אלפי׳'],
  [{ type: 'multiplier', factor: 100 }, 'מאות'],
  [{ type: 'age' }, 'שנה, שנים, שנותיו, שנותיה, לימי, לחייו, לחייה, חייו, חייה'],
  [{ type: 'closing' }, 'תנצב״ה, נתצב״ה, תנצ״ב, ה׳ יקום, ה׳ ינקום'],
];
