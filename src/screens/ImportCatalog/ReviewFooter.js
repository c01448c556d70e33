import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { ErrorBanner } from '../../components/ErrorBanner.js';
import { FieldRow } from '../../components/Field.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { BottomBar } from '../../components/Screen.js';
import { TaskProgress } from '../../components/TaskProgress.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { formatCount, formatInteger } from '../../models/formatQuantities.js';
import { spacing } from '../../theme/tokens.js';
import { IMPORT_MESSAGES } from './importMessages.js';

function ChoiceProgress({ choices }) {
  const totalCount = choices.chosenCount + choices.remainingCount;
  const progressText = `${formatInteger(choices.chosenCount)} of ${formatInteger(totalCount)} chosen`;
  useAnnouncement(progressText);
  return (
    <View style={styles.progress}>
      <AppText variant="label">{progressText}</AppText>
      <ProgressBar fraction={choices.chosenCount / totalCount} label="Differences chosen" />
    </View>
  );
}

function NextStepButton({ plan, choices, isChoosing, onImport, onReview, onShowRemaining }) {
  const navigation = useNavigation();
  if (plan === null) return <Button title="Import" variant="primary" isDisabled />;
  if (!plan.hasChanges)
    return <Button title="Done" variant="primary" onPress={navigation.goBack} />;
  if (plan.differences.length > 0 && !isChoosing) {
    const title = `Review ${formatCount(plan.differences.length, 'difference')}`;
    return <Button title={title} variant="primary" onPress={onReview} />;
  }
  if (choices.remainingCount > 0) {
    return <Button title="Next to choose" onPress={onShowRemaining} />;
  }
  return <Button title="Import" icon="tray-arrow-down" variant="primary" onPress={onImport} />;
}

/** The bottom bar of the preview and, when `isChoosing`, of the differences. */
export function ReviewFooter({ importTask, ...stepProps }) {
  if (importTask.isRunning) {
    return (
      <BottomBar>
        <TaskProgress title="Importing…" task={importTask} />
      </BottomBar>
    );
  }
  const { error } = importTask;
  return (
    <BottomBar notice={error && <ErrorBanner error={error} messages={IMPORT_MESSAGES} />}>
      <FieldRow style={styles.row}>
        {stepProps.isChoosing && <ChoiceProgress choices={stepProps.choices} />}
        <NextStepButton {...stepProps} onImport={importTask.run} />
      </FieldRow>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', columnGap: spacing.lg },
  progress: { gap: spacing.sm },
});
