import { useDispatch } from 'react-redux';
import { Card } from '../../components/Card.js';
import { FieldRow } from '../../components/Field.js';
import { RecordField } from '../../components/RecordField.js';
import { parseMonumentNumber } from '../../models/parseMonumentNumber.js';
import { isNumberAvailable } from '../../store/isNumberAvailable.js';
import { getFontStyle } from '../../theme/fonts.js';

export function IdentitySection({ monumentId }) {
  const dispatch = useDispatch();

  function validateNumber(number) {
    return dispatch(isNumberAvailable(monumentId, number)).then(
      (isAvailable) => (isAvailable ? null : 'Number already used'),
      () => 'The number could not be checked. Type it again.',
    );
  }

  return (
    <Card>
      <FieldRow minChildWidth={88} weights={[1, 8]}>
        <RecordField
          monumentId={monumentId}
          field="number"
          label="Number"
          parse={parseMonumentNumber}
          validate={validateNumber}
          keyboardType="number-pad"
          returnKeyType="done"
          inputStyle={getFontStyle('bold', false)}
        />
        <RecordField
          monumentId={monumentId}
          field="plotRef"
          label="Section, row, plot"
          autoCapitalize="none"
        />
      </FieldRow>
    </Card>
  );
}
