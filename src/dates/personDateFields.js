/** The three fields of a person that hold each date. */
export const PERSON_DATE_FIELDS = {
  birth: {
    label: 'Birth date',
    date: 'birthDate',
    original: 'birthDateOriginal',
    isComputed: 'isBirthDateComputed',
  },
  death: {
    label: 'Death date',
    date: 'deathDate',
    original: 'deathDateOriginal',
    isComputed: 'isDeathDateComputed',
  },
};

/** A person has no burial date, so a burial can only stand in for the death. */
export function getDateFields(eventType) {
  return eventType === 'birth' ? PERSON_DATE_FIELDS.birth : PERSON_DATE_FIELDS.death;
}

/** Returns the changes to a person that accept a converted date. */
export function createComputedDateChanges(fields, isoDate, originalText) {
  return { [fields.date]: isoDate, [fields.original]: originalText, [fields.isComputed]: true };
}
