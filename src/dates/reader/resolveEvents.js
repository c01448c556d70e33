import { countWordsBetween, hasDateField } from './readParts.js';
import { MAX_DAYS_UNTIL_BURIAL, resolveFuneral } from './resolveFuneral.js';
import { resolveMention } from './resolveMention.js';

const MAX_WORD_COUNT_BEFORE_BURIAL = 16;

/**
 * Returns one event per mention: `{ mention, eventType, days, hebrewDate, warnings }`.
 * A date that no word labels is a death, unless its neighbours show otherwise.
 */
export function resolveEvents(mentions, context) {
  const events = [];
  for (let index = 0; index < mentions.length; index += 1) {
    const [mention, next] = [mentions[index], mentions[index + 1]];
    const funeral = next && mayShareWords(mention, next) && findFuneral(mention, next, context);
    if (funeral) {
      events.push(...funeral);
      index += 1;
    } else {
      const eventType = mention.eventType ?? 'death';
      events.push({ mention, eventType, ...resolveMention(mention, context) });
    }
  }
  return events
    .map((event, index) => (startsLifespan(event, events[index + 1]) ? toBirth(event) : event))
    .filter((event) => event.eventType !== 'other' && isInformative(event, mentions.length));
}

function mayShareWords(mention, next) {
  if ((mention.eventType ?? 'death') !== 'death') return false;
  if (countWordsBetween(mention, next) > MAX_WORD_COUNT_BEFORE_BURIAL) return false;
  if (next.eventType === 'burial') return true;
  if (next.followsRelative) return false;
  const isUnrelated =
    !hasDateField(mention) && next.eventType && countWordsBetween(mention, next) > 0;
  return !mention.year && !isUnrelated && (next.eventType ?? 'death') === 'death';
}

/** Stones have many phrases for a burial, so any date a few days after a death counts as one. */
function findFuneral(first, second, context) {
  const [firstResult, secondResult] = resolveFuneral(first, second, context);
  const distance = secondResult.days[0] - firstResult.days[0];
  const isSoonAfter = distance >= 0 && distance < MAX_DAYS_UNTIL_BURIAL;
  if (second.eventType !== 'burial' && !isSoonAfter) return null;

  const death = { mention: first, partner: second, eventType: 'death', ...firstResult };
  const burial = { mention: second, partner: first, eventType: 'burial', ...secondResult };
  return death.days.length > 0 && burial.days.length === 0 ? [death] : [death, burial];
}

/**
 * Two dates side by side, the earlier first, are a birth and a death if both are unlabelled, or if
 * נ׳ labels the first and a clearer word the second.
 */
function startsLifespan(event, next) {
  if (next?.eventType !== 'death') return false;
  const isUnlabelled = !event.mention.eventType && !next.mention.eventType;
  const isAbbreviated = event.mention.mayBeBirth && !next.mention.mayBeBirth;
  return (
    (isUnlabelled || isAbbreviated) &&
    countWordsBetween(event.mention, next.mention) === 0 &&
    event.hebrewDate.year !== null &&
    event.hebrewDate.year < next.hebrewDate.year
  );
}

function toBirth(event) {
  return { ...event, eventType: 'birth' };
}

/** An incomplete date may be a name or a title, unless a word introduces it or it stands alone. */
function isInformative({ mention, days, hebrewDate: { year, month, day } }, mentionCount) {
  if (days.length > 0) return true;
  if (year === null && day === null) return false;

  const isIntroduced = mention.eventType || mention.isIntroduced || mention.year?.isIntroduced;
  return Boolean(isIntroduced || (year && month) || mentionCount === 1);
}
