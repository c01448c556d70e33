import { View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Card } from '../../../components/Card.js';
import { useServices } from '../../../hooks/useServices.js';
import { getConditionLabel } from '../../../models/enums.js';
import { formatCount } from '../../../models/formatQuantities.js';
import { formatDay } from '../../../models/formatTimestamps.js';
import { CONDITION_VALUES, getConditionCategory } from '../../../search/monumentFilter.js';
import { ConditionMarker, getConditionColorName } from '../ConditionMarker.js';
import { BarRow, ProgressRow } from './SummaryRows.js';

const PROGRESS_STEPS = [
  { category: 'noPhoto', title: 'Photographed', missingText: 'without a photo' },
  { category: 'noLocation', title: 'Located', missingText: 'without a location' },
  { category: 'noEpitaph', title: 'Transcribed', missingText: 'without an epitaph' },
];

const CONDITION_TITLE_WIDTH = 96;
const DECADE_TITLE_WIDTH = 48;

export function ProgressCard({ counts, startedAt, onShowCategory }) {
  const { clock } = useServices();
  return (
    <Card title="Progress" icon="progress-check">
      <AppText variant="helper" color="textMuted">
        {`Catalog started ${formatDay(startedAt, clock.now())}`}
      </AppText>
      {PROGRESS_STEPS.map(({ category, title, missingText }) => (
        <ProgressRow
          key={category}
          title={title}
          missingText={missingText}
          missingCount={counts[category]}
          totalCount={counts.all}
          onPress={() => onShowCategory(category)}
        />
      ))}
    </Card>
  );
}

export function ConditionCard({ counts, onShowCategory }) {
  function renderRow(condition) {
    const category = getConditionCategory(condition);
    return (
      <BarRow
        key={category}
        marker={<ConditionMarker condition={condition} />}
        title={getConditionLabel(condition)}
        titleWidth={CONDITION_TITLE_WIDTH}
        count={counts[category]}
        unit="monument"
        maxCount={counts.all}
        color={getConditionColorName(condition)}
        onPress={() => onShowCategory(category)}
      />
    );
  }

  return (
    <Card title="Condition" icon="clipboard-check-outline">
      <View>{CONDITION_VALUES.map(renderRow)}</View>
    </Card>
  );
}

/** `decadeCounts` is the result of `countPersonsByDeathDecade`. */
export function DecadesCard({ decadeCounts, onShowCategory }) {
  const datedCounts = decadeCounts.filter(({ decade }) => decade !== null);
  const undatedCount = decadeCounts.find(({ decade }) => decade === null)?.personCount ?? 0;
  const maxCount = Math.max(...datedCounts.map(({ personCount }) => personCount));
  return (
    <Card title="Deaths by decade" icon="calendar-outline">
      {datedCounts.length === 0 ? (
        <AppText color="textMuted">Enter a person’s death date to start this chart.</AppText>
      ) : (
        <View>
          {datedCounts.map(({ decade, personCount }) => (
            <BarRow
              key={decade}
              title={`${decade}s`}
              titleWidth={DECADE_TITLE_WIDTH}
              count={personCount}
              unit="person"
              maxCount={maxCount}
              onPress={() => onShowCategory(decade)}
            />
          ))}
        </View>
      )}
      {undatedCount > 0 && (
        <AppText variant="helper" color="textMuted">
          {`${formatCount(undatedCount, 'person has', 'persons have')} no death date.`}
        </AppText>
      )}
    </Card>
  );
}
