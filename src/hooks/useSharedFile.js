import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useAsyncAction } from './useAsyncAction.js';
import { useLongTask } from './useLongTask.js';
import { useServices } from './useServices.js';

/**
 * Returns `{ task, file, error, reset }`. `task.run(options)` dispatches `createFile(options,
 * taskOptions)`, whose result has `path` and `mimeType`, and opens the share sheet. iOS cannot do
 * that while a sheet closes, so the screen must open none while the task runs.
 */
export function useSharedFile(createFile) {
  const dispatch = useDispatch();
  const { sharing } = useServices();
  const [file, setFile] = useState(null);
  const shareAction = useAsyncAction(({ path, mimeType }) => sharing.shareFile(path, mimeType));

  const task = useLongTask(async (taskOptions, options) => {
    reset();
    const createdFile = await dispatch(createFile(options, taskOptions));
    if (taskOptions.signal.aborted) return;
    setFile(createdFile);
    // Not awaited: sharing lasts until the sheet closes, and the progress bar ends before that.
    shareAction.run(createdFile);
  });

  function reset() {
    setFile(null);
    task.clearError();
    shareAction.clearError();
  }

  return { task, file, error: task.error ?? shareAction.error, reset };
}
