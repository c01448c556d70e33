import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { DiscardGuard } from '../../components/DiscardGuard.js';
import { LockableView } from '../../components/LockableView.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { useLongTask } from '../../hooks/useLongTask.js';
import { completeSelection } from '../../merge/findRelatedCatalogs.js';
import { importCatalog } from '../../store/mergeThunks.js';
import { DifferenceList } from './DifferenceList.js';
import { ImportPreview } from './ImportPreview.js';
import { ReviewFooter } from './ReviewFooter.js';
import { useChoices } from './useChoices.js';
import { usePlan } from './usePlan.js';

const RUNNING_WORDING = {
  title: 'Stop the import?',
  message: 'It is not finished. If you leave now, nothing is imported.',
  confirmTitle: 'Stop and leave',
  cancelTitle: 'Keep going',
};

const CHOSEN_WORDING = {
  title: 'Discard your choices?',
  message: 'Nothing has been imported yet.',
  cancelTitle: 'Keep choosing',
};

/**
 * The steps from an `opened` file to its import: the preview, then the differences.
 * `preselectedId` is the catalog that the screen was opened for, if any.
 */
export function ReviewStep({ opened, preselectedId, onImported }) {
  const dispatch = useDispatch();
  const listRef = useRef(null);
  const { source, relatedPairs } = opened;
  const resolveSelection = (partialSelection) =>
    completeSelection(
      { targetId: preselectedId, ...partialSelection },
      source.dataset.catalogs,
      relatedPairs,
    );
  const [selection, setSelection] = useState(resolveSelection);
  const [isChoosing, setIsChoosing] = useState(false);
  const planning = usePlan(source, selection);
  const { plan } = planning;
  const choices = useChoices(plan);

  const importTask = useLongTask(async (taskOptions) => {
    try {
      onImported(await dispatch(importCatalog(plan, choices.byKey, taskOptions)));
    } catch (error) {
      if (error.code === 'PLAN_OUTDATED') {
        setIsChoosing(false);
        setSelection({ ...selection });
      }
      throw error;
    }
  });
  const { isRunning } = importTask;

  function changeSelection(partialSelection) {
    if (isRunning) return;
    importTask.clearError();
    setSelection(resolveSelection(partialSelection));
  }

  function showFirstRemaining() {
    const index = plan.differences.findIndex(({ key }) => !choices.byKey.has(key));
    listRef.current.scrollToIndex({ index, animated: false });
  }

  return (
    <Screen
      footer={
        <ReviewFooter
          plan={plan}
          choices={choices}
          importTask={importTask}
          isChoosing={isChoosing}
          onReview={() => setIsChoosing(true)}
          onShowRemaining={showFirstRemaining}
        />
      }
    >
      <ScreenHeader title={isChoosing ? 'Differences' : 'Import catalog'} subtitle={source.name} />
      <LockableView isLocked={isRunning}>
        {isChoosing ? (
          <DifferenceList ref={listRef} plan={plan} choices={choices} />
        ) : (
          <ImportPreview
            opened={opened}
            selection={selection}
            planning={planning}
            onChange={changeSelection}
          />
        )}
      </LockableView>
      {isChoosing && !isRunning ? (
        <BackInterceptor onBack={() => setIsChoosing(false)} />
      ) : (
        <DiscardGuard
          isActive={isRunning || choices.chosenCount > 0}
          {...(isRunning ? RUNNING_WORDING : CHOSEN_WORDING)}
        />
      )}
    </Screen>
  );
}

/** Turns leaving the screen into a step back within it. */
function BackInterceptor({ onBack }) {
  usePreventRemove(true, onBack);
  return null;
}
