// What is backed up is tracked by data version, which neither a changed clock nor the timestamps in
// a restored file can upset. The setting `backupVersions` maps the name of each complete backup in
// the app to its version; `externalBackupVersion` is that of the newest one that has left the app.
import { recordTaskResult, selectSettings } from './settingsSlice.js';

/** Returns the newest data version that a complete backup holds, or 0 when there is none. */
export function selectBackedUpVersion(state) {
  const { backupVersions, externalBackupVersion } = selectSettings(state);
  return Math.max(externalBackupVersion, ...Object.values(backupVersions));
}

export const selectBackupVersion = (state, fileName) =>
  selectSettings(state).backupVersions[fileName] ?? 0;

export const recordBackup = (fileName, dataVersion) => (dispatch, getState) => {
  const backupVersions = { ...selectSettings(getState()).backupVersions, [fileName]: dataVersion };
  return dispatch(recordTaskResult({ backupVersions }));
};

export const forgetBackup = (fileName) => (dispatch, getState) => {
  const backupVersions = { ...selectSettings(getState()).backupVersions };
  delete backupVersions[fileName];
  return dispatch(recordTaskResult({ backupVersions }));
};

export const recordExternalBackup = (dataVersion) => async (dispatch, getState) => {
  if (dataVersion > selectSettings(getState()).externalBackupVersion) {
    await dispatch(recordTaskResult({ externalBackupVersion: dataVersion }));
  }
};
