import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { hide } from 'expo-splash-screen';
import { AppState, Linking } from 'react-native';

let wakeLockCount = 0;

// Android rejects both calls while the app has no activity. The transfer then goes on without them.
const ignoreError = () => {};

export const system = {
  openSettings: () => Linking.openSettings(),

  subscribeToAppState(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },

  // Each caller has its own tag, so that one release does not end another caller's lock.
  keepAwake() {
    wakeLockCount += 1;
    const tag = `transfer-${wakeLockCount}`;
    const activation = activateKeepAwakeAsync(tag);
    activation.catch(ignoreError);
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(ignoreError);
  },

  hideSplashScreen: () => hide(),
};
