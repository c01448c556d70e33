import { AppText } from '../../../components/AppText.js';
import { Card } from '../../../components/Card.js';
import { FieldRow } from '../../../components/Field.js';
import { RecordField } from '../../../components/RecordField.js';
import { parseDimension } from '../../../models/parseDimension.js';
import { NoteField } from '../NoteField.js';
import { useFocusOrder } from '../useFocusOrder.js';
import { ConditionField } from './ConditionField.js';
import { PreviousStoneOffer } from './PreviousStoneOffer.js';
import { TermField } from './TermField.js';
import { MATERIALS, SHAPES } from './vocabulary.js';

const DIMENSION_LABELS = { heightCm: 'Height', widthCm: 'Width', thicknessCm: 'Thickness' };

export function PhysicalSection({ monumentId }) {
  const focusProps = useFocusOrder(Object.keys(DIMENSION_LABELS));
  return (
    <Card
      title="Physical"
      icon="ruler"
      accessory={
        <AppText variant="helper" color="textMuted" maxFontSizeMultiplier={1.3}>
          Sizes in cm
        </AppText>
      }
    >
      <FieldRow minChildWidth={76}>
        {Object.entries(DIMENSION_LABELS).map(([field, label]) => (
          <RecordField
            key={field}
            monumentId={monumentId}
            field={field}
            label={label}
            accessibilityHint="In centimetres"
            parse={parseDimension}
            keyboardType="decimal-pad"
            {...focusProps[field]}
          />
        ))}
      </FieldRow>
      <PreviousStoneOffer monumentId={monumentId} />
      <TermField monumentId={monumentId} field="shape" label="Shape" terms={SHAPES} />
      <FieldRow minChildWidth={148}>
        <TermField monumentId={monumentId} field="material" label="Material" terms={MATERIALS} />
        <ConditionField monumentId={monumentId} />
      </FieldRow>
      <NoteField monumentId={monumentId} field="conditionNotes" label="Condition notes" />
      <NoteField monumentId={monumentId} field="decoration" label="Decoration" />
    </Card>
  );
}
