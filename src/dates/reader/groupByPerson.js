import { countWordsBetween } from './readParts.js';

// A birth, a burial, and a death in two fragments.
const MAX_EVENT_COUNT = 4;

/**
 * Splits the events of a stone, in the order of the text, into one list per person. A second
 * event of the same type starts the next person; a date that the stone repeats is kept once.
 */
export function groupByPerson(events) {
  const persons = [];
  const seenDates = new Set();

  events.forEach((event, index) => {
    const { year, month, day } = event.hebrewDate;
    const dateKey = `${event.eventType} ${event.days.join() || [year, month, day].join()}`;
    if (seenDates.has(dateKey)) return;
    seenDates.add(dateKey);

    const person = persons.at(-1);
    if (person && belongsToPerson(event, person, events[index + 1])) {
      person.push(event);
    } else {
      persons.push([event]);
    }
  });
  return persons;
}

function belongsToPerson(event, person, nextEvent) {
  const sameTypeEvent = person.find(({ eventType }) => eventType === event.eventType);
  if (sameTypeEvent) return person.length < MAX_EVENT_COUNT && isFragmentOf(sameTypeEvent, event);
  if (event.eventType !== 'birth' || nextEvent?.eventType !== 'death') return true;

  // A birth between two deaths belongs to the nearer one.
  const distanceToPrevious = countWordsBetween(person.at(-1).mention, event.mention);
  return distanceToPrevious < countWordsBetween(event.mention, nextEvent.mention);
}

/** A stone may give the day in one verse and the year in another. */
function isFragmentOf(first, second) {
  if (second.mention.followsRelative) return false;
  const [firstDate, secondDate] = [first.hebrewDate, second.hebrewDate];
  const hasTwoDays = firstDate.day && secondDate.day && firstDate.month !== secondDate.month;
  if (hasTwoDays && first.mention.eventType && second.mention.eventType) return false;

  const [firstYear, secondYear] = [firstDate.year, secondDate.year];
  const isIncomplete = first.days.length === 0 || second.days.length === 0;
  return isIncomplete && (firstYear === null || secondYear === null || firstYear === secondYear);
}
