import { ConditionBadge } from '../../../components/Badge.js';
import { PickListField } from '../../../components/PickList.js';
import { useRecordField } from '../../../components/RecordField.js';
import { CONDITIONS, getConditionLabel } from '../../../models/enums.js';

const OPTIONS = [null, ...CONDITIONS].map((value) => ({ value, label: getConditionLabel(value) }));

export function ConditionField({ monumentId }) {
  const [condition, setCondition] = useRecordField({ monumentId, field: 'condition' });
  return (
    <PickListField label="Condition" options={OPTIONS} value={condition} onChange={setCondition}>
      <ConditionBadge condition={condition} />
    </PickListField>
  );
}
