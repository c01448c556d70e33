import { ZIP_MIME_TYPE } from '../archive/createZipWriter.js';
import { createBackup } from '../backup/createBackup.js';
import { saveToDirectory } from '../storage/saveToDirectory.js';
import { flushEdits } from './autosaveThunks.js';
import {
  forgetBackup,
  recordBackup,
  recordExternalBackup,
  selectBackupVersion,
} from './backupVersions.js';
import { selectUnsavedRecords } from './monumentSelectors.js';

/** Backs up all data, with the edits that cannot be saved. `options` go to `createBackup`. */
export const backUpData = (options, taskOptions) => async (dispatch, getState, services) => {
  await dispatch(flushEdits());
  const unsavedRecords = selectUnsavedRecords(getState());
  const report = await createBackup(services, { ...options, unsavedRecords }, taskOptions);
  const { isComplete, directoryName, fileName, dataVersion } = report;
  if (isComplete) {
    const isInApp = directoryName === null;
    await dispatch(
      isInApp ? recordBackup(fileName, dataVersion) : recordExternalBackup(dataVersion),
    );
  }
  return report;
};

const recordCopy = (fileName) => (dispatch, getState) =>
  dispatch(recordExternalBackup(selectBackupVersion(getState(), fileName)));

/** Copies a file of `listBackups` to a picked directory. Returns its name, or null on cancel. */
export const saveBackup =
  ({ path, fileName }, taskOptions) =>
  async (dispatch, getState, { files }) => {
    const file = { path, fileName, mimeType: ZIP_MIME_TYPE };
    const directoryName = await saveToDirectory(files, file, taskOptions);
    if (directoryName !== null) await dispatch(recordCopy(fileName));
    return directoryName;
  };

/** The share sheet does not report a cancel, so opening it counts as making a copy. */
export const shareBackup =
  ({ path, fileName }) =>
  async (dispatch, getState, { sharing }) => {
    await sharing.shareFile(path, ZIP_MIME_TYPE);
    await dispatch(recordCopy(fileName));
  };

// The file goes first, because the setting cannot be written to a full disk.
export const deleteBackup =
  ({ path, fileName }) =>
  async (dispatch, getState, { files }) => {
    files.remove(path);
    await dispatch(forgetBackup(fileName));
  };
