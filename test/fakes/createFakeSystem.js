/**
 * The `system` service.
 *
 * Controls:
 *   setAppState(isActive)  notifies the subscribers
 *   getOpenSettingsCount() / isKeptAwake() / isSplashScreenHidden()
 */
export function createFakeSystem() {
  const subscriptions = new Set();
  const wakeLocks = new Set();
  let openSettingsCount = 0;
  let isSplashScreenHidden = false;

  return {
    openSettings: async () => void (openSettingsCount += 1),
    subscribeToAppState(listener) {
      const subscription = { listener };
      subscriptions.add(subscription);
      return () => void subscriptions.delete(subscription);
    },
    keepAwake() {
      const wakeLock = {};
      wakeLocks.add(wakeLock);
      return () => void wakeLocks.delete(wakeLock);
    },
    hideSplashScreen: () => void (isSplashScreenHidden = true),

    setAppState: (isActive) => [...subscriptions].forEach(({ listener }) => listener(isActive)),
    getOpenSettingsCount: () => openSettingsCount,
    isKeptAwake: () => wakeLocks.size > 0,
    isSplashScreenHidden: () => isSplashScreenHidden,
  };
}
