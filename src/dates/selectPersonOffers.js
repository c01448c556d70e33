import { compareWithSuggestion, findPersonIndex, findSuggestions } from './dateSuggestions.js';
import { getDateFields, PERSON_DATE_FIELDS } from './personDateFields.js';

/**
 * Decides what the editor offers to `person`. An offer is `{ key, suggestion, fields, isTyped }`.
 * `ownOffers` has at most one per date field; `otherOffers` has the stone's remaining dates.
 * A date that the person already has is not offered.
 */
export function selectPersonOffers(person, epitaphSuggestions, options) {
  const personIndex = findPersonIndex(epitaphSuggestions, person);
  const epitaphOffers = epitaphSuggestions.map((suggestion, index) => ({
    key: `epitaph-${index}`,
    suggestion,
    fields: getDateFields(suggestion.eventType),
    isTyped: false,
  }));

  const ownOffers = Object.values(PERSON_DATE_FIELDS)
    .map((fields) => {
      const offers = epitaphOffers.filter((offer) => offer.fields === fields);
      return (
        createTypedOffer(person, fields, options) ??
        offers.find((offer) => isAccepted(person, offer) && person[fields.isComputed]) ??
        offers.find((offer) => offer.suggestion.personIndex === personIndex)
      );
    })
    .filter(Boolean);
  const otherOffers = epitaphOffers.filter(
    (offer) => !ownOffers.some((ownOffer) => ownOffer === offer || hasSameChoices(ownOffer, offer)),
  );

  const isOpen = (offer) => !isAccepted(person, offer);
  return { ownOffers: ownOffers.filter(isOpen), otherOffers: otherOffers.filter(isOpen) };
}

/**
 * Returns the "as written" text to store with `offer`. The epitaph's words replace an earlier
 * conversion or another date, but not the recorder's own words, which nothing could bring back.
 */
export function selectOriginalText(person, { suggestion, fields, isTyped }) {
  const typedText = person[fields.original];
  const isOwnWording =
    typedText.trim() !== '' &&
    !person[fields.isComputed] &&
    findSuggestions([typedText]).length === 0;
  return isTyped || isOwnWording ? typedText : suggestion.source.text;
}

function createTypedOffer(person, fields, options) {
  const [suggestion] = findSuggestions([person[fields.original]], options);
  // A day and month alone say nothing about a date that is already entered.
  if (!suggestion || (suggestion.hebrewDate.year === null && person[fields.date] !== '')) {
    return null;
  }
  return { key: fields.original, suggestion, fields, isTyped: true };
}

function isAccepted(person, { suggestion, fields }) {
  const comparison = compareWithSuggestion(person[fields.date], suggestion);
  return comparison === 'same' || (comparison === 'eveningBefore' && person[fields.isComputed]);
}

function hasSameChoices(first, second) {
  const joinDates = ({ suggestion }) => suggestion.choices.map((choice) => choice.isoDate).join();
  return first.fields === second.fields && first.isTyped && joinDates(first) === joinDates(second);
}
