import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { createDeviceServices } from '../../src/services/createDeviceServices.js';
import { createFakeServices } from '../fakes/createFakeServices.js';

jest.mock('expo-sqlite', () => ({}));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test('the fakes have every method of the device services', () => {
  const fakeServices = createFakeServices();
  const missingMethods = Object.entries(createDeviceServices()).flatMap(([name, service]) =>
    Object.keys(service)
      .filter((method) => !fakeServices[name]?.[method])
      .map((method) => `${name}.${method}`),
  );
  expect(missingMethods).toEqual([]);
});

test('holds the splash screen', () => {
  createDeviceServices();
  expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
});

test('hides the splash screen on request', () => {
  createDeviceServices().system.hideSplashScreen();
  expect(hide).toHaveBeenCalledTimes(1);
});
