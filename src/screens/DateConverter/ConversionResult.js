import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Card } from '../../components/Card.js';
import { DateSuggestionCard } from '../../components/DateSuggestionCard.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { findSuggestions } from '../../dates/dateSuggestions.js';
import { formatHebrewDate, formatHebrewDateInLetters } from '../../dates/formatHebrewDate.js';
import { createComputedDateChanges, PERSON_DATE_FIELDS } from '../../dates/personDateFields.js';
import { usePersonFields } from '../../hooks/usePersonFields.js';

const FIELD_OPTIONS = Object.entries(PERSON_DATE_FIELDS).map(([value, { label }]) => ({
  value,
  label,
}));

/** Shows the civil dates of `hebrewDate` and hands the chosen one to the person `target`. */
export function ConversionResult({ target, hebrewDate }) {
  const navigation = useNavigation();
  const [eventType, setEventType] = useState('death');
  const fields = PERSON_DATE_FIELDS[eventType];
  const [person, changePerson] = usePersonFields(target, [fields.date, fields.original]);
  const [suggestion] = findSuggestions([formatHebrewDate(hebrewDate)]);

  function acceptDate(isoDate) {
    // A double tap would otherwise close the monument too.
    if (!navigation.isFocused()) return;
    // The recorder's own reading of the stone is worth more than a generated one.
    const originalText = person[fields.original] || formatHebrewDateInLetters(hebrewDate);
    changePerson(createComputedDateChanges(fields, isoDate, originalText));
    navigation.goBack();
  }

  return (
    <Card>
      <DateSuggestionCard
        heading={fields.label}
        suggestion={suggestion}
        fieldLabel={fields.label}
        storedDate={person[fields.date]}
        onUse={acceptDate}
      />
      <SegmentedControl
        label="Use as"
        options={FIELD_OPTIONS}
        value={eventType}
        onChange={setEventType}
      />
    </Card>
  );
}
