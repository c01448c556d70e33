const PERMISSIONS = {
  granted: { isGranted: true, isPrecise: true, canAskAgain: true },
  approximate: { isGranted: true, isPrecise: false, canAskAgain: true },
  undetermined: { isGranted: false, isPrecise: false, canAskAgain: true },
  denied: { isGranted: false, isPrecise: false, canAskAgain: false },
};

/**
 * The `location` service. It starts granted and enabled, and delivers only the fixes of emitFix.
 *
 * Controls:
 *   setPermission(state, { answer })  'granted', 'approximate', 'denied' or 'undetermined';
 *                                     a request turns 'undetermined' into `answer` ('granted')
 *   setEnabled(isEnabled)             the system's location switch
 *   emitFix({ lat, lon, accuracyM, timestamp })  to every active watch; each field has a default
 *   getActiveWatchCount() / getPermissionRequestCount()
 */
export function createFakeLocation() {
  const watches = new Set();
  let permissionState = 'granted';
  let requestAnswer = 'granted';
  let permissionRequestCount = 0;
  let isEnabled = true;

  return {
    getPermission: async () => ({ ...PERMISSIONS[permissionState] }),
    async requestPermission() {
      permissionRequestCount += 1;
      if (permissionState === 'undetermined') permissionState = requestAnswer;
      return { ...PERMISSIONS[permissionState] };
    },
    isEnabled: async () => isEnabled,
    async watchPosition(onFix) {
      if (!PERMISSIONS[permissionState].isGranted)
        throw new Error('Location permission is missing');
      if (!isEnabled) throw new Error('Location services are disabled');
      const watch = { onFix };
      watches.add(watch);
      return { remove: () => void watches.delete(watch) };
    },

    setPermission(state, { answer = 'granted' } = {}) {
      if (!PERMISSIONS[state]) throw new Error(`Unknown permission state ${state}`);
      permissionState = state;
      requestAnswer = answer;
    },
    setEnabled: (value) => void (isEnabled = value),
    emitFix({ lat = 49.8397, lon = 24.0297, accuracyM = 4, timestamp = Date.now() } = {}) {
      [...watches].forEach(({ onFix }) => onFix({ lat, lon, accuracyM, timestamp }));
    },
    getActiveWatchCount: () => watches.size,
    getPermissionRequestCount: () => permissionRequestCount,
  };
}
