import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { FieldRow } from '../../../components/Field.js';
import { RecordField, useRecordField } from '../../../components/RecordField.js';
import { SegmentedControl } from '../../../components/SegmentedControl.js';
import { PERSON_DATE_FIELDS } from '../../../dates/personDateFields.js';
import { SEX_LABELS, toOptions } from '../../../models/enums.js';
import { ROUTES } from '../../../navigation/routes.js';
import { NoteField } from '../NoteField.js';
import { useFocusOrder } from '../useFocusOrder.js';
import { DateOrderWarning } from './DateOrderWarning.js';
import { DateSuggestions } from './DateSuggestions.js';
import { HebrewNameField } from './HebrewNameField.js';
import { PersonDateField } from './PersonDateField.js';
import { PersonMenu } from './PersonMenu.js';

const NAME_FIELDS = ['givenName', 'surname', 'fatherName', 'hebrewName'];
const SEX_OPTIONS = toOptions(SEX_LABELS);
const DATE_FIELDS = Object.values(PERSON_DATE_FIELDS);

function SexField({ label, ...target }) {
  const [sex, setSex] = useRecordField({ ...target, field: 'sex' });
  return <SegmentedControl label={label} options={SEX_OPTIONS} value={sex} onChange={setSex} />;
}

/** Subscribes to nothing itself, so a keystroke re-renders only the parts that show that field. */
export function PersonCard({ monumentId, personId, order, personCount, isNew, suggestions }) {
  const navigation = useNavigation();
  const target = { monumentId, collection: 'persons', id: personId };
  const focusProps = useFocusOrder(NAME_FIELDS);

  // Screen readers need to tell the fields of several persons apart.
  const qualifyLabel = (label) => (order === 0 ? label : `${label}, person ${order + 1}`);
  const getLabelProps = (label) => ({ label, 'aria-label': qualifyLabel(label) });

  function renderTextField(field, label, inputProps) {
    return (
      <RecordField
        key={field}
        field={field}
        {...target}
        {...getLabelProps(label)}
        {...focusProps[field]}
        {...inputProps}
      />
    );
  }

  return (
    <Card
      title={`Person ${order + 1}`}
      icon="account-outline"
      accessory={<PersonMenu target={target} order={order} personCount={personCount} />}
    >
      <FieldRow>
        {renderTextField('givenName', 'Given name', { autoCapitalize: 'words', autoFocus: isNew })}
        {renderTextField('surname', 'Surname', { autoCapitalize: 'words' })}
      </FieldRow>
      <FieldRow minChildWidth={220}>
        {renderTextField('fatherName', 'Father’s name', { autoCapitalize: 'words' })}
        <HebrewNameField target={target} qualifyLabel={qualifyLabel} {...focusProps.hebrewName} />
      </FieldRow>
      <SexField label={qualifyLabel('Sex')} {...target} />
      <FieldRow minChildWidth={130}>
        {DATE_FIELDS.map((fields) => (
          <PersonDateField
            key={fields.date}
            target={target}
            fields={fields}
            {...getLabelProps(fields.label)}
          />
        ))}
      </FieldRow>
      <DateOrderWarning target={target} />
      <FieldRow minChildWidth={220}>
        {DATE_FIELDS.map((fields) =>
          renderTextField(fields.original, `${fields.label} as written`, {
            autoCapitalize: 'none',
            placeholder: 'e.g. 23 Iyar 5652',
          }),
        )}
      </FieldRow>
      <DateSuggestions target={target} order={order} epitaphSuggestions={suggestions} />
      <Button
        title="Hebrew date converter"
        label={qualifyLabel('Hebrew date converter')}
        icon="calendar-sync-outline"
        variant="text"
        onPress={() => navigation.navigate(ROUTES.dateConverter, { monumentId, personId })}
      />
      <NoteField field="notes" {...target} {...getLabelProps('Notes')} />
    </Card>
  );
}
