import {
  readDayAlone,
  readDayAndMonth,
  readFestival,
  readNewMoon,
  readWeekday,
} from './readDay.js';
import { readYear } from './readYear.js';

// Parts of one date may be separated by this many unrelated words, such as "with a good name".
const MAX_SKIPPED_WORD_COUNT = 5;
const DATE_FIELDS = ['day', 'month', 'newMoon', 'festival'];

function readEvent(tokens, index) {
  const { type, eventType, word } = tokens[index];
  if (type !== 'event') return null;
  // "geb." usually introduces a maiden name or a civil date, so it labels only what follows at once.
  const needsAdjacentDate = !/[א-ת]/.test(word.key);
  const followsGap = tokens[index - 1]?.type === 'gap';
  return { length: 1, fields: { eventType, needsAdjacentDate, followsGap } };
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

function hasDetails(mention) {
  return hasDateField(mention) || Boolean(mention.weekday || mention.year || mention.isNextDay);
}

/**
 * Returns what the text says about each event, in the order of the text. A mention has any of
 * `eventType`, `weekday`, `timeOfDay`, `isNextDay`, `day`, `month`, `newMoon`, `festival` and `year`,
 * and the range of its words.
 */
export function readMentions(tokens, words) {
  const mentions = [];
  for (const part of readParts(tokens, words)) {
    const mention = mentions.at(-1);
    if (mention && canExtend(mention, part)) {
      extendMention(mention, part);
    } else {
      mentions.push({ ...part });
    }
  }
  return mentions.filter(
    (mention) =>
      hasDetails(mention) &&
      (mention.eventType || mention.isIntroduced || mention.year || hasDateField(mention)),
  );
}

function readParts(tokens, words) {
  const parts = [];
  let previousPart = null;

  for (let index = 0; index < tokens.length;) {
    const followsDate = previousPart !== null && hasDateField(previousPart);
    const context = { words, followsDate, followsPart: previousPart !== null };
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

/** מנחם, ניסן and פסח are names too, and כ״ה is a title. A date needs a neighbour that confirms it. */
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

export function countWordsBetween(first, second) {
  return second.firstWordIndex - first.lastWordIndex - 1;
}

function canExtend(mention, part) {
  const distance = countWordsBetween(mention, part);
  if (mention.needsAdjacentDate && !hasDetails(mention) && distance > 0) return false;
  if (part.eventType) return isSameOccasion(mention, part, distance);

  const maxDistance = part.year?.isIntroduced ? 4 * MAX_SKIPPED_WORD_COUNT : MAX_SKIPPED_WORD_COUNT;
  if (distance > maxDistance || (mention.year && hasDateField(mention) && distance > 0))
    return false;
  if (mention.year && mention.day && hasDateField(part)) return false;
  if (mention.year && part.year) return Boolean(mention.isYearFirst);
  return !['day', 'newMoon', 'festival'].some((name) => mention[name] && part[name]);
}

/** "Died and was buried on…" and "passed away and died on…" introduce one date, unless text is lost between. */
function isSameOccasion(mention, part, distance) {
  if (distance > MAX_SKIPPED_WORD_COUNT || part.followsGap) return false;
  // "In the year … he died on…"
  if (!mention.eventType) return distance === 0 && Boolean(mention.year) && !hasDateField(mention);

  const isFuneralEvent = part.eventType === 'death' || part.eventType === 'burial';
  return mention.eventType === 'death' && isFuneralEvent && !hasDetails(mention);
}

function extendMention(mention, part) {
  if (!hasDetails(mention)) mention.firstDetailWordIndex = part.firstWordIndex;
  // A year after the day replaces one before it, which may be an age or a title.
  const isYearFirst = Boolean(mention.year) && !hasDateField(mention) && hasDateField(part);
  const { firstWordIndex, isIntroduced } = mention;
  const eventType = mention.eventType ?? part.eventType;
  const month = part.day ? (part.month ?? mention.month) : (mention.month ?? part.month);
  const weekday = mention.weekday ?? part.weekday;

  Object.assign(mention, part, { firstWordIndex, eventType, month, weekday, isYearFirst });
  mention.isIntroduced ||= isIntroduced;
}
