import { useSelector } from 'react-redux';
import { Card } from '../../components/Card.js';
import { RecordField } from '../../components/RecordField.js';
import { useServices } from '../../hooks/useServices.js';
import { formatDayAndTime } from '../../models/formatTimestamps.js';
import { selectMonumentField } from '../../store/monumentSelectors.js';

export function RemarksSection({ monumentId }) {
  const { clock } = useServices();
  const createdAt = useSelector((state) => selectMonumentField(state, monumentId, 'createdAt'));
  return (
    <Card title="Remarks" icon="comment-outline">
      <RecordField
        monumentId={monumentId}
        field="remarks"
        label="Remarks"
        isLabelHidden
        multiline
      />
      <RecordField
        monumentId={monumentId}
        field="recordedBy"
        label="Recorded by"
        autoCapitalize="words"
        helperText={createdAt && `Added ${formatDayAndTime(createdAt, clock.now())}`}
      />
    </Card>
  );
}
