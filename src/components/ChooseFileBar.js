import { Button } from './Button.js';
import { ErrorBanner } from './ErrorBanner.js';
import { BottomBar } from './Screen.js';
import { TaskProgress } from './TaskProgress.js';

/**
 * The bottom bar that picks a backup file. `task` is a `useLongTask` result whose
 * `run({ copyToCache })` picks and opens the file; after NEEDS_COPY the next pick makes a copy.
 */
export function ChooseFileBar({ task, errorTitle, errorMessages }) {
  const copyToCache = task.error?.code === 'NEEDS_COPY';
  const notice = task.error && (
    <ErrorBanner error={task.error} title={errorTitle} messages={errorMessages} />
  );
  return (
    <BottomBar notice={notice}>
      {task.isRunning ? (
        <TaskProgress title="Checking the file…" task={task} />
      ) : (
        <Button
          title={copyToCache ? 'Choose the file again' : 'Choose a file'}
          icon="folder-open-outline"
          variant="primary"
          onPress={() => task.run({ copyToCache })}
        />
      )}
    </BottomBar>
  );
}
