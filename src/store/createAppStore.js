import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { changesSlice } from './changesSlice.js';
import { isEditAction, monumentsSlice } from './monumentsSlice.js';
import { photoImportsSlice } from './photoImportsSlice.js';
import { settingsSlice } from './settingsSlice.js';

/** `services` becomes the thunks' extra argument. */
export function createAppStore(services, settings) {
  const autosaveListener = createListenerMiddleware();
  autosaveListener.startListening({
    matcher: isEditAction,
    effect: () => services.autosave.scheduleSave(),
  });

  return configureStore({
    reducer: {
      changes: changesSlice.reducer,
      monuments: monumentsSlice.reducer,
      photoImports: photoImportsSlice.reducer,
      settings: settingsSlice.reducer,
    },
    preloadedState: { settings },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk the whole state on every keystroke; Immer already freezes it.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(autosaveListener.middleware),
  });
}
