import {
  readDayAlone,
  readDayAndMonth,
  readFestival,
  readNewMoon,
  readWeekday,
} from './readDay.js';
import { readYear } from './readYear.js';

const DATE_FIELDS = ['day', 'month', 'newMoon', 'festival'];
// "And his wife" or "and her son" starts the next person; a name and a title may follow it.
const RELATIVE_WORD = /^ו(?:אשתו|זוגתו|רעיתו|רעייתו|בעלה|בנ[וה]|בת[וה])$/;
const MAX_NAME_TOKEN_COUNT = 8;

function readEvent(tokens, index) {
  const { type, eventType, word } = tokens[index];
  if (type !== 'event') return null;
  // "geb." usually introduces a maiden name or a civil date, so it labels only what follows at once.
  const needsAdjacentDate = !/[א-ת]/.test(word.key);
  const followsGap = tokens[index - 1]?.type === 'gap';
  // נ׳ abbreviates both נפטר and נולד.
  const mayBeBirth = word.key === 'נ';
  const followsRelative = tokens
    .slice(Math.max(0, index - MAX_NAME_TOKEN_COUNT), index)
    .some((token) => RELATIVE_WORD.test(token.word.key));
  const fields = { eventType, needsAdjacentDate, followsGap, mayBeBirth, followsRelative };
  return { length: 1, fields };
}

function readNextDay(tokens, index) {
  return tokens[index].type === 'nextDay' ? { length: 1, fields: { isNextDay: true } } : null;
}

const RULES = [
  readEvent,
  readNextDay,
  readNewMoon,
  readFestival,
  readDayAndMonth,
  readYear,
  readWeekday,
  readDayAlone,
];

export function hasDateField(fields) {
  return DATE_FIELDS.some((name) => fields[name] !== undefined);
}

export function countWordsBetween(first, second) {
  return second.firstWordIndex - first.lastWordIndex - 1;
}

/** Applies the first matching rule at each token. A part has the rule's fields and its word range. */
export function readParts(tokens, words) {
  const parts = [];
  let previousPart = null;

  for (let index = 0; index < tokens.length;) {
    const followsDate = previousPart !== null && hasDateField(previousPart);
    const followsDay = Boolean(previousPart?.day && previousPart.month);
    const context = { words, followsDate, followsDay, followsPart: previousPart !== null };
    const reading = applyFirstRule(tokens, index, context);
    const part = reading && createPart(reading.fields, tokens.slice(index, index + reading.length));
    index += reading?.length ?? 1;

    previousPart = part;
    if (part) parts.push(part);
  }
  return dropNames(parts);
}

function applyFirstRule(tokens, index, context) {
  for (const rule of RULES) {
    const reading = rule(tokens, index, context);
    if (reading) return reading;
  }
  return null;
}

function createPart(fields, tokens) {
  const part = {
    ...fields,
    firstWordIndex: tokens[0].firstWordIndex,
    lastWordIndex: tokens.at(-1).lastWordIndex,
    isIntroduced: tokens.some((token) => token.followsDayWord || token.followsMonthWord),
  };
  if (tokens.some((token) => token.isEnd)) part.timeOfDay = 'evening';
  else if (tokens[0].isNight && !fields.eventType) part.timeOfDay = 'night';
  return part;
}

/** In כ״ה מנחם, כ״ה may be a title and מנחם a name. A date needs a neighbour that confirms it. */
function dropNames(parts) {
  return parts.filter((part, index) => {
    if (!hasDateField(part) || part.isIntroduced) return true;
    const [previous, next] = [parts[index - 1], parts[index + 1]];
    const isFollowed = next && countWordsBetween(part, next) === 0;
    if (isFollowed && (next.year || next.weekday || next.eventType === 'burial')) return true;

    const distance = previous ? countWordsBetween(previous, part) : Infinity;
    const isDistinct = part.newMoon || part.festival?.ordinal || (part.day && part.month !== 'Av');
    return distance === 0 || isDistinct || parts.length === 1;
  });
}
