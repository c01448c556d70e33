import { countWordsBetween, hasDateField, readParts } from './readParts.js';

// Parts of one date may be separated by this many unrelated words.
const MAX_SKIPPED_WORD_COUNT = 5;
// A year that שנת or לפ״ק identifies may follow after a few lines of verse.
const MAX_WORD_COUNT_BEFORE_YEAR = 20;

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

function canExtend(mention, part) {
  const distance = countWordsBetween(mention, part);
  if (mention.needsAdjacentDate && !hasDetails(mention) && distance > 0) return false;
  if (part.eventType) return isSameOccasion(mention, part, distance);

  const maxDistance = part.year?.isIntroduced ? MAX_WORD_COUNT_BEFORE_YEAR : MAX_SKIPPED_WORD_COUNT;
  const isComplete = mention.year && hasDateField(mention);
  if (distance > (isComplete ? 0 : maxDistance)) return false;
  if (mention.year && mention.day && hasDateField(part)) return false;
  if (mention.year && part.year) return Boolean(mention.isYearFirst);
  return !['day', 'newMoon', 'festival'].some((name) => mention[name] && part[name]);
}

/** "Died and was buried on…" introduces one date, unless text is lost between the verbs. */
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
