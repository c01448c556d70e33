import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { FieldRow } from '../../components/Field.js';
import { PickListField } from '../../components/PickList.js';
import { SIGNED_KEYBOARD_TYPE, TextField } from '../../components/TextField.js';
import { HEBREW_MONTH_NAMES } from '../../dates/formatHebrewDate.js';
import { getHebrewYear } from '../../dates/hebrewCalendar.js';
import { formatHebrewNumeral } from '../../dates/hebrewNumerals.js';
import { parseHebrewYear } from '../../dates/parseHebrewNumber.js';
import { addDirectionMark } from '../../epitaph/direction.js';
import { useServices } from '../../hooks/useServices.js';
import { ConversionResult } from './ConversionResult.js';

const UNKNOWN_OPTION = { value: null, label: 'Unknown' };

const DAY_OPTIONS = [
  UNKNOWN_OPTION,
  ...Array.from({ length: 30 }, (_, index) => index + 1).map((day) => ({
    value: day,
    label: addDirectionMark(`${day} · ${formatHebrewNumeral(day)}`, 'ltr'),
  })),
];

const MONTH_OPTIONS = [
  UNKNOWN_OPTION,
  ...Object.entries(HEBREW_MONTH_NAMES).map(([month, { latin, hebrew }]) => ({
    value: month,
    label: `${latin} · ${hebrew}`,
  })),
];

export function DateForm({ target, dayAndMonth, yearText, onChangeDayAndMonth, onChangeYearText }) {
  const { clock } = useServices();
  const { day, month } = dayAndMonth;
  const year = parseHebrewYear(yearText, getHebrewYear(new Date(clock.now())));

  return (
    <>
      <Card>
        <FieldRow>
          <PickListField
            label="Day"
            options={DAY_OPTIONS}
            value={day}
            onChange={(nextDay) => onChangeDayAndMonth({ day: nextDay, month })}
          />
          <PickListField
            label="Month"
            options={MONTH_OPTIONS}
            value={month}
            onChange={(nextMonth) => onChangeDayAndMonth({ day, month: nextMonth })}
          >
            <AppText numberOfLines={1}>
              {HEBREW_MONTH_NAMES[month]?.latin ?? UNKNOWN_OPTION.label}
            </AppText>
          </PickListField>
        </FieldRow>
        <TextField
          label="Year"
          value={yearText}
          error={year.error}
          placeholder="Letters or digits"
          keyboardType={SIGNED_KEYBOARD_TYPE}
          onChangeText={onChangeYearText}
        />
      </Card>
      {year.value ? (
        <ConversionResult
          target={target}
          hebrewDate={{ year: year.value, month, day: month && day }}
        />
      ) : (
        <AppText color="textMuted">
          Enter the year to see the civil date. If the day or the month cannot be read, leave it
          unknown.
        </AppText>
      )}
    </>
  );
}
