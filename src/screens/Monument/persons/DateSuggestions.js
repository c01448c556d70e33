import { useMemo, useState } from 'react';
import { Button } from '../../../components/Button.js';
import { DateSuggestionCard } from '../../../components/DateSuggestionCard.js';
import { createComputedDateChanges, PERSON_DATE_FIELDS } from '../../../dates/personDateFields.js';
import { selectOriginalText, selectPersonOffers } from '../../../dates/selectPersonOffers.js';
import { usePersonFields } from '../../../hooks/usePersonFields.js';
import { useServices } from '../../../hooks/useServices.js';
import { formatCount } from '../../../models/formatQuantities.js';

const EVENT_LABELS = { birth: 'Birth', death: 'Death', burial: 'Burial' };
const FIELD_NAMES = [
  'hebrewName',
  ...Object.values(PERSON_DATE_FIELDS).flatMap(({ date, original, isComputed }) => [
    date,
    original,
    isComputed,
  ]),
];

/** Offers the conversions of what is typed "as written" and of the dates in the epitaph. */
export function DateSuggestions({ target, order, epitaphSuggestions }) {
  const { clock } = useServices();
  const [person, changePerson] = usePersonFields(target, FIELD_NAMES);
  const [isExpanded, setIsExpanded] = useState(false);
  const { ownOffers, otherOffers } = useMemo(
    () =>
      selectPersonOffers({ ...person, order }, epitaphSuggestions, {
        today: new Date(clock.now()),
      }),
    [person, order, epitaphSuggestions, clock],
  );

  function renderOffer(offer) {
    const { key, suggestion, fields, isTyped } = offer;
    const heading = isTyped
      ? `${fields.label} as written`
      : `${EVENT_LABELS[suggestion.eventType]} · from the epitaph, ${suggestion.origin}`;

    function acceptDate(isoDate) {
      changePerson(createComputedDateChanges(fields, isoDate, selectOriginalText(person, offer)));
      setIsExpanded(false);
    }

    return (
      <DateSuggestionCard
        key={key}
        heading={heading}
        quotation={suggestion.source.text}
        suggestion={suggestion}
        fieldLabel={fields.label}
        storedDate={person[fields.date]}
        onUse={acceptDate}
      />
    );
  }

  return (
    <>
      {ownOffers.map(renderOffer)}
      {otherOffers.length > 0 && (
        <Button
          title={`${formatCount(otherOffers.length, 'other date')} on this stone`}
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          variant="text"
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {isExpanded && otherOffers.map(renderOffer)}
    </>
  );
}
