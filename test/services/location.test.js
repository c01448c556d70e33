import {
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';
import { location } from '../../src/services/location.js';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

test.each([
  [{ android: { accuracy: 'fine' } }, true],
  [{ android: { accuracy: 'coarse' } }, false],
  [{ ios: { scope: 'whenInUse', accuracy: 'full' } }, true],
  [{ ios: { scope: 'whenInUse', accuracy: 'reduced' } }, false],
])('a grant with %j has isPrecise %s', async (details, isPrecise) => {
  getForegroundPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true, ...details });
  expect(await location.getPermission()).toEqual({ isGranted: true, isPrecise, canAskAgain: true });
});

test('reports a denied request', async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({
    granted: false,
    canAskAgain: false,
    android: { accuracy: 'none' },
  });
  expect(await location.requestPermission()).toEqual({
    isGranted: false,
    isPrecise: false,
    canAskAgain: false,
  });
});

test('reports disabled location services', async () => {
  hasServicesEnabledAsync.mockResolvedValue(false);
  expect(await location.isEnabled()).toBe(false);
});

test('watches every second at the best accuracy, without a settings dialog', async () => {
  await location.watchPosition(() => {});
  expect(watchPositionAsync.mock.lastCall[0]).toEqual({
    accuracy: 6,
    distanceInterval: 0,
    timeInterval: 1000,
    mayShowUserSettingsDialog: false,
  });
});

test("returns the library's subscription", async () => {
  const remove = jest.fn();
  watchPositionAsync.mockResolvedValue({ remove });
  (await location.watchPosition(() => {})).remove();
  expect(remove).toHaveBeenCalledTimes(1);
});

test.each([
  [4.5, 4.5],
  [0, null],
  [-1, null],
  [null, null],
])('delivers accuracy %s as %s', async (accuracy, accuracyM) => {
  const onFix = jest.fn();
  await location.watchPosition(onFix);
  const [, deliverPosition] = watchPositionAsync.mock.lastCall;
  deliverPosition({ coords: { latitude: 49.8, longitude: 24, accuracy }, timestamp: 1000 });
  expect(onFix).toHaveBeenCalledWith({ lat: 49.8, lon: 24, accuracyM, timestamp: 1000 });
});
