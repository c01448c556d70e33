import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Provider } from 'react-redux';
import { ServicesContext } from '../hooks/useServices.js';
import { CrashScreen } from '../screens/Crash/CrashScreen.js';
import { selectUnsavedRecords } from '../store/monumentSelectors.js';
import { startSession } from '../store/startSession.js';
import { AppNavigator } from './AppNavigator.js';

/** Returns `{ session }`, or `{ error, unsavedRecords }` with the database closed, or null. */
function useSession(deviceServices) {
  const [state, setState] = useState(null);

  useEffect(() => {
    let session = null;
    let isUnmounted = false;

    async function handleCorruption(error) {
      if (session === null) return;
      const { store, stop } = session;
      session = null;
      await stop().catch(() => {});
      setState({ error, unsavedRecords: selectUnsavedRecords(store.getState()) });
    }

    startSession(deviceServices, { onCorruption: handleCorruption }).then(
      (startedSession) => {
        if (isUnmounted) return startedSession.stop();
        session = startedSession;
        setState({ session });
      },
      (error) => setState({ error, unsavedRecords: [] }),
    );

    return () => {
      isUnmounted = true;
      session?.stop().catch(() => {});
    };
  }, [deviceServices]);

  return state;
}

/** Shows the navigator over an open database, or the recovery screen. `onRestart` remounts it. */
export function SessionGate({ deviceServices, onRestart }) {
  const state = useSession(deviceServices);
  const isReady = state !== null;

  useEffect(() => {
    if (isReady) deviceServices.system.hideSplashScreen();
  }, [deviceServices, isReady]);

  if (!isReady) return null;

  if (state.error) {
    // Required here to keep the restore code out of start-up.
    const { RecoveryScreen } = require('../screens/Recovery/RecoveryScreen.js');
    return (
      <ServicesContext value={deviceServices}>
        <RecoveryScreen
          error={state.error}
          unsavedRecords={state.unsavedRecords}
          onRestart={onRestart}
        />
      </ServicesContext>
    );
  }

  const { services, store } = state.session;
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <ErrorBoundary FallbackComponent={CrashScreen} onError={services.autosave.flushEdits}>
          <AppNavigator />
        </ErrorBoundary>
      </Provider>
    </ServicesContext>
  );
}
