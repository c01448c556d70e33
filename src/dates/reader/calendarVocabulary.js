// Spellings are separated by commas. Marks and final forms are ignored when they are looked up, and
// prefixes such as ב and ל are removed, so neither needs an entry of its own.

export const MONTH_SPELLINGS = {
  Tishri: 'תשרי, תישרי, תשר׳, tishrei, tishri, tischri, tishrey, tiszri, тишрей, тишри, тишрея',
  Cheshvan: `חשון, חשוון, חשואן, חשוו׳, חש׳, חשו׳, מרחשון, מרחשוון, מרחשואן, מר חשון, מר חשוון, מ׳חשון, מ׳חשוון,
    מרח׳, מרחש׳, מרחשו׳, cheshvan, heshvan, cheshvon, kheshvan, cheschwan, marcheshvan, marheshvan,
    marcheschwan, cheszwan, хешван, хешвана`,
  Kislev: `כסלו, כסליו, כיסלו, כיסליו, כסלוו, כסלב, כסליב, כסל׳, כסלי׳, kislev, kislew, kisleiv,
    chislev, кислев, кислева`,
  Tevet: 'טבת, טיבת, tevet, teves, teveth, tebet, tebeth, tewet, teweth, тевет, тевета',
  Shevat: 'שבט, shevat, shvat, shebat, schwat, schewat, schebat, szwat, шват, швата',
  Adar: 'אדר, אד׳, adar, адар, адара',
  AdarI: `אדר ראשון, אדר ראשן, אדר ראשו׳, אדר ראש׳, אדר רא׳, אדר ר׳, אדראשון, אדר״א, ואדר א׳, אד״ר א׳, אד״א, א״ר, adar i,
    adar aleph, adar alef, adar rishon, adar a, адар i, адара i, адар алеф, адара алеф`,
  AdarII: `אדר שני, ואדר, ואדר שני, ואדר ב׳, אדר״ש, אדר״ב, אד״ש, אד״ב, א״ש, adar ii, adar bet,
    adar beit, adar beis, adar sheni, veadar, weadar, adar b, adar szeni, адар ii, адара ii,
    адар бет, адара бет`,
  // ש׳ abbreviates both שני and שנת.
  LastAdar: 'אדר ש׳',
  Nisan: 'ניסן, נסן, ניס׳, nisan, nissan, нисан, нисана',
  Iyyar: 'אייר, איר, איי׳, אייאר, iyar, iyyar, ijar, ijjar, ияр, ияра',
  Sivan: 'סיון, סיוון, סיואן, סיו׳, סוון, sivan, siwan, сиван, сивана',
  Tammuz: 'תמוז, tammuz, tamuz, tammus, tamus, таммуз, тамуз, таммуза, тамуза',
  Av: 'אב, מנחם, מנחם אב, אב מנחם, מנ״א, מנ׳, מנח׳, מ׳ אב, מנ׳ אב, av, ab, aw, menachem av, ав, ава',
  Elul: 'אלול, אילול, אלו׳, elul, ellul, элул, элула, элуль, элуля',
};

// prettier-ignore
/**
 * `month` and `day` give the first day and `dayCount` the length, by the diaspora count.
 * `intermediateDays` is the part called חול המועד. `sabbathShift` moves a fast off a Saturday.
 * The month 'LastAdar' is Adar II in a leap year.
 */
export const FESTIVALS = [
  { month: 'Tishri', day: 1, dayCount: 2, names: 'ר״ה, ראש השנה, rosh hashanah, rosh hashana', eveNames: 'ער״ה' },
  { month: 'Tishri', day: 3, sabbathShift: 1, names: 'צום גדליה, צום גדלי׳, צום גדליהו, צ״ג' },
  { month: 'Tishri', day: 10, eveNames: 'עי״כ, עיו״כ, עיה״כ, עיוה״כ, עיו״כפ, עיוהכ״פ',
    names: 'כפור, כיפור, כפורים, כיפורים, י״כ, יו״כ, יה״כ, יוה״כ, יוהכ״פ, יוכ״פ, yom kippur' },
  { month: 'Tishri', day: 15, dayCount: 9, intermediateDays: { day: 17, dayCount: 5 },
    names: 'סוכות, סכות, סוכת, סוכו׳, סכו׳, sukkot', intermediateNames: 'חהמ״ס, חוהמ״ס, חה״ס', eveNames: 'ע״ס' },
  { month: 'Tishri', day: 21, names: 'הושענא רבה, הושענא רבא, הושענה רבה, הושענה רבא, הו״ר, הוש״ר, הש״ר' },
  { month: 'Tishri', day: 22, names: 'שמיני עצרת, שמיני חג עצרת, שמ״ע, שמע״צ, ש״ע' },
  { month: 'Tishri', day: 23, names: 'שמחת תורה, שמחת תור׳, ש״ת, שמח״ת, שמ״ת' },
  { month: 'Kislev', day: 25, dayCount: 8, names: 'חנוכה, חנכה, חנוכ׳, hanukkah, chanukah' },
  { month: 'Shevat', day: 15, names: 'ר״ה לאילנות, ראש השנה לאילנות' },
  { month: 'LastAdar', day: 13, sabbathShift: -2, names: 'תענית אסתר, צום אסתר, תענ״א' },
  { month: 'LastAdar', day: 14, names: 'פורים, פורי׳, purim' },
  { month: 'LastAdar', day: 15, names: 'שושן פורים, שושן פורי׳, פורים שושן, שוש״פ' },
  { month: 'AdarI', day: 14, names: 'פורים קטן' },
  { month: 'AdarI', day: 15, names: 'שושן פורים קטן' },
  { month: 'Nisan', day: 15, dayCount: 8, intermediateDays: { day: 17, dayCount: 4 },
    names: 'פסח, ש״פ, חג המצות, pesach, passover', intermediateNames: 'חהמ״פ, חוהמ״פ, חה״פ', eveNames: 'ע״פ, ער״פ, עש״פ' },
  { month: 'Nisan', day: 16, dayCount: 49, names: 'בעומר, לעומר, בעמר, לעמר, למב״י, לספירה, baomer' },
  { month: 'Nisan', day: 21, names: 'שש״פ' },
  { month: 'Nisan', day: 22, names: 'אחש״פ, אש״פ' },
  { month: 'Iyyar', day: 14, names: 'פסח שני' },
  { month: 'Sivan', day: 6, dayCount: 2, names: 'שבועות, שבעות, שבועת, שבועו׳, shavuot' },
  { month: 'Av', day: 9, sabbathShift: 1, names: 'ת״ב, ט״ב, tisha bav', eveNames: 'עת״ב, עט״ב' },
];

// prettier-ignore
/** Cardinals, ordinals and the names of letters, such as יו״ד for 10. */
export const NUMBER_SPELLINGS = {
  1: 'אחד, אחת, ראשון, ראשו׳, אל״ף', 2: 'שני, שתים, שתי, שניים, בי״ת', 3: 'שלשה, שלושה, שלש, שלוש, שלישי, גימ״ל',
  4: 'ארבעה, ארבע, ארבעת, רביעי, דל״ת, דלי״ת', 5: 'חמשה, חמישה, חמש, חמשת, חמישי, חמשי',
  6: 'ששה, שישה, שש, ששי, שישי, וי״ו, וא״ו', 7: 'שבעה, שבע, שביעי, זי״ן', 8: 'שמונה, שמנה, שמיני, חי״ת',
  9: 'תשעה, תשע, תשיעי, טי״ת', 10: 'עשרה, עשר, עשירי, עשור, יו״ד', 11: 'עשתי עשר',
  12: 'שנים עשר', 15: 'ו״ט', 17: 'טו״ב', 18: 'ח״י', 20: 'עשרים, כ״ף', 27: 'ז״ך', 30: 'שלשים, שלושים, למ״ד', 33: 'lag', 40: 'ארבעים',
  50: 'חמשים, חמישים', 60: 'ששים, שישים, סמ״ך', 70: 'שבעים, עי״ן', 80: 'שמונים, שמנים',
  90: 'תשעים, צדי״ק', 100: 'מאה, קו״ף', 200: 'מאתים, מאתיים, רי״ש', 300: 'שי״ן', 400: 'תי״ו',
};
