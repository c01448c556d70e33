import {
  Accuracy,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';

// Lower accuracies drop movements under 25 m, which is several rows of stones. The settings dialog
// asks for network location and rejects the watch when it is declined.
const WATCH_OPTIONS = {
  accuracy: Accuracy.BestForNavigation,
  distanceInterval: 0,
  timeInterval: 1000,
  mayShowUserSettingsDialog: false,
};

function toPermission({ granted, canAskAgain, android, ios }) {
  const isApproximate = android?.accuracy === 'coarse' || ios?.accuracy === 'reduced';
  return { isGranted: granted, isPrecise: granted && !isApproximate, canAskAgain };
}

// An unknown accuracy arrives as 0 on Android and as a negative number on iOS.
function toFix({ coords, timestamp }) {
  const accuracyM = coords.accuracy > 0 ? coords.accuracy : null;
  return { lat: coords.latitude, lon: coords.longitude, accuracyM, timestamp };
}

export const location = {
  getPermission: async () => toPermission(await getForegroundPermissionsAsync()),
  requestPermission: async () => toPermission(await requestForegroundPermissionsAsync()),
  isEnabled: () => hasServicesEnabledAsync(),
  watchPosition: (onFix) => watchPositionAsync(WATCH_OPTIONS, (position) => onFix(toFix(position))),
};
