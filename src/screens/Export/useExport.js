import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useLongTask } from '../../hooks/useLongTask.js';
import { useServices } from '../../hooks/useServices.js';
import { createExport } from '../../store/exportThunks.js';

/** Returns `{ task, file, error }`. `task.run(options)` creates the file and opens the share sheet. */
export function useExport() {
  const dispatch = useDispatch();
  const { sharing } = useServices();
  const [file, setFile] = useState(null);
  const shareAction = useAsyncAction(({ path, mimeType }) => sharing.shareFile(path, mimeType));

  const task = useLongTask(async (taskOptions, options) => {
    setFile(null);
    shareAction.clearError();
    const createdFile = await dispatch(createExport(options, taskOptions));
    if (taskOptions.signal.aborted) return;
    setFile(createdFile);
    // Not awaited: sharing lasts until the sheet closes, and the progress bar ends before that.
    shareAction.run(createdFile);
  });

  return { task, file, error: task.error ?? shareAction.error };
}
