import { readDayNumber, readNumber } from './readNumber.js';

// Each rule reads the tokens from `index` and returns `{ length, fields }` or null.

const ADAR_BY_ORDINAL = { 1: 'AdarI', 2: 'AdarII' };
const DAYS_PER_WEEK = 7;
// ט׳ באב and ט״ו בשבט have an eve and an end, as festivals do. Before other dates ערב is "evening".
const HOLIDAY_DAYS_BY_MONTH = { Av: 9, Shevat: 15 };
// So have the seventh day of Passover and the 33rd of the Omer.
const HOLIDAY_ORDINALS = [7, 33];
const BEFORE_OR_AFTER = /^ש?(?:ל?אחרי?|לפני|קודמ)$/;

/** Returns -1 for "the eve of" the day that `token` starts, 1 for "the end of" it, and else 0. */
function getDayOffset({ isEve, isEnd }) {
  if (isEve) return -1;
  return isEnd ? 1 : 0;
}

/** "Three days before Passover" is not read, because the festival is not the date. */
function isReferencePoint(tokens, index) {
  return index > 0 && BEFORE_OR_AFTER.test(tokens[index - 1].word.key);
}

/** "Died on the morrow of Purim" is the day after it, but "buried on the morrow, Purim" is not. */
function isMorrowOfFestival(tokens, index) {
  const [event, previous] = [tokens[index - 2], tokens[index - 1]];
  return previous?.type === 'nextDay' && (!event || event.eventType === 'death');
}

// Abbreviations such as ת״ב and ש״ע are numerals too.
function isYear(tokens, index) {
  const { followsYearWord, word } = tokens[index];
  return followsYearWord || (word.key.startsWith('ת') && tokens[index - 1]?.type === 'month');
}

/** כ״ג אייר, י״ג בו, and "Iyar 23". */
export function readDayAndMonth(tokens, index) {
  const number = readDayNumber(tokens, index);
  const monthIndex = index + (number?.length ?? 0);
  if (number && tokens[monthIndex]?.type === 'sameMonth') {
    return { length: number.length + 1, fields: { day: number.value } };
  }

  const month = readMonth(tokens, monthIndex, Boolean(number));
  if (!month) return null;
  if (number) {
    const isHoliday =
      HOLIDAY_DAYS_BY_MONTH[month.fields.month] === number.value &&
      tokens[monthIndex].prefix === 'ב';
    const day = number.value + (isHoliday ? getDayOffset(tokens[index]) : 0);
    return { length: number.length + month.length, fields: { day, ...month.fields } };
  }

  const next = tokens[index + month.length];
  if (next?.isInDigits && readDayNumber(tokens, index + month.length)) {
    return { length: month.length + 1, fields: { day: next.value, ...month.fields } };
  }
  return month;
}

function readMonth(tokens, index, hasDay) {
  const [token, next] = [tokens[index], tokens[index + 1]];
  if (token?.type !== 'month') return null;

  // In "Adar 2, 5651" the number is the day; in "14 Adar 2 5651" it tells which Adar.
  const isOrdinal = next?.type === 'number' && !next.followsDayWord && (hasDay || !next.isInDigits);
  const adar = token.month === 'Adar' && isOrdinal && ADAR_BY_ORDINAL[next.value];
  return { length: adar ? 2 : 1, fields: { month: adar || token.month } };
}

/** ר״ח אייר, ב׳ דר״ח אייר, ער״ח אייר. */
export function readNewMoon(tokens, index) {
  const number = readNumber(tokens, index);
  const token = tokens[index + (number?.length ?? 0)];
  if (token?.type !== 'newMoon' || isYear(tokens, index)) return null;
  if (isReferencePoint(tokens, index) || (number && token.ordinal)) return null;

  // 30 is the day of the previous month, so it means the first day of the new moon.
  const ordinal = number?.value === 30 ? 1 : (number?.value ?? token.ordinal);
  if (number && (token.isEve || ordinal > 2)) return null;

  const length = (number?.length ?? 0) + 1;
  const month = readMonth(tokens, index + length, true);
  const mayBeWeekday = Boolean(number) && number.value <= 2 && !token.isGenitive;
  const { followsDayWord } = tokens[index];
  const newMoon = {
    ordinal,
    mayBeWeekday,
    followsDayWord,
    isEve: token.isEve,
    month: month?.fields.month,
  };
  return { length: length + (month?.length ?? 0), fields: { newMoon } };
}

/** ערב פסח, ב׳ דחנוכה, א׳ דחוה״מ סוכות, ל״ג בעומר. */
export function readFestival(tokens, index) {
  const number = readNumber(tokens, index);
  const length = (number?.length ?? 0) + 1;
  const token = tokens[index + length - 1];
  if (token?.type !== 'festival' || isYear(tokens, index)) return null;
  if (isReferencePoint(tokens, index)) return null;
  // י״כ before a month is a misspelled day, not the Day of Atonement.
  if (token.word.hasGershayim && tokens[index + length]?.type === 'month') return null;

  const { festival, isEve, isEnd, isLastDay, isIntermediate, isGenitive } = token;
  const isDayAfter = token.isDayAfter || (!number && isMorrowOfFestival(tokens, index));
  const namesOneDay = isEve || isEnd || isDayAfter || isLastDay || !festival.dayCount;
  const { dayCount } = (isIntermediate && festival.intermediateDays) || festival;
  if (number && (namesOneDay || number.value > dayCount)) return null;

  const dayOffset = HOLIDAY_ORDINALS.includes(number?.value) ? getDayOffset(tokens[index]) : 0;
  const ordinal = number ? number.value + dayOffset : undefined;
  const mayBeWeekday = ordinal <= DAYS_PER_WEEK && !isGenitive && tokens[index].followsDayWord;
  const qualifiers = { isEve, isEnd, isDayAfter, isLastDay, isIntermediate };
  return { length, fields: { festival: { ...festival, ...qualifiers, ordinal, mayBeWeekday } } };
}

/** יום ב׳, ש״ק, ערב שבת, ג׳ בשבת, and the first number of ב׳ ד׳ טבת. */
export function readWeekday(tokens, index, context) {
  const [token, next] = [tokens[index], tokens[index + 1]];
  if (token.type === 'weekday') {
    const isSabbath = token.weekday === 7;
    if (isSabbath && token.isEve) return { length: 1, fields: { weekday: 6 } };
    if (isSabbath && token.isEnd) return { length: 1, fields: { weekday: 1 } };
    return { length: 1, fields: { weekday: token.weekday } };
  }

  const number = readNumber(tokens, index);
  if (!number || number.value > DAYS_PER_WEEK || token.isInDigits) return null;

  const fields = { weekday: number.value };
  if (next?.type === 'weekday' && next.prefix === 'ב') return { length: 2, fields };
  if (token.followsDayWord) return { length: 1, fields };
  // ה׳ דחוה״מ counts the days of the festival, even where it has fewer.
  if (token.isSpelledOut || (next?.isIntermediate && next.isGenitive)) return null;

  const precedesDay =
    [readNewMoon, readFestival, readDayAndMonth].some((rule) => rule(tokens, index + 1)) ||
    (context.followsPart && readDayNumber(tokens, index + 1));
  return precedesDay ? { length: 1, fields } : null;
}

/** A day whose month is given elsewhere: נפטר יום ד׳ כ״ה ונקבר כ״ו אלול. */
export function readDayAlone(tokens, index, context) {
  const number = readDayNumber(tokens, index);
  const { isInDigits, word } = tokens[index];
  if (!number || isInDigits || (word.key === 'ו' && !word.isMarked)) return null;

  const next = tokens[index + number.length];
  const isExpected = tokens[index].followsDayWord || (context.followsPart && !context.followsDate);
  const isDelimited = !next || !['other', 'age', 'gap', 'era'].includes(next.type);
  return isExpected && isDelimited
    ? { length: number.length, fields: { day: number.value } }
    : null;
}
