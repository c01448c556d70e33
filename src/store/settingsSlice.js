import { createSlice } from '@reduxjs/toolkit';
import { saveSettings, SETTINGS_DEFAULTS } from '../database/settingsRepository.js';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: SETTINGS_DEFAULTS,
  reducers: {
    settingsChanged(state, { payload: changes }) {
      Object.assign(state, changes);
    },
  },
});

export const { settingsChanged } = settingsSlice.actions;

export const selectSettings = (state) => state.settings;

export const updateSettings =
  (changes) =>
  async (dispatch, getState, { database }) => {
    await database.write((connection) => saveSettings(connection, changes));
    dispatch(settingsChanged(changes));
  };

/** Shows the result of a backup or a snapshot, also when a full disk keeps it from being stored. */
export const recordTaskResult = (changes) => (dispatch) =>
  dispatch(updateSettings(changes)).catch(() => dispatch(settingsChanged(changes)));
