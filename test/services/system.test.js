import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Linking } from 'react-native';
import { system } from '../../src/services/system.js';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

describe('keepAwake', () => {
  let activeTags;

  beforeEach(() => {
    activeTags = new Set();
    activateKeepAwakeAsync.mockImplementation(async (tag) => activeTags.add(tag));
    deactivateKeepAwake.mockImplementation(async (tag) => activeTags.delete(tag));
  });

  test("one release leaves another caller's lock", async () => {
    const release = system.keepAwake();
    system.keepAwake();
    release();
    await jest.advanceTimersByTimeAsync(0);
    expect(activeTags.size).toBe(1);
  });

  test('does not release a lock that the system refused', async () => {
    deactivateKeepAwake.mockClear();
    activateKeepAwakeAsync.mockRejectedValue(new Error('The current activity is not available'));
    system.keepAwake()();
    await jest.advanceTimersByTimeAsync(0);
    expect(deactivateKeepAwake).not.toHaveBeenCalled();
  });
});

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('app state %s has isActive %s', (state, isActive) => {
  const listener = jest.fn();
  system.subscribeToAppState(listener);
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  handleChange(state);
  expect(listener).toHaveBeenCalledWith(isActive);
});

test('unsubscribes from the app state', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });
  system.subscribeToAppState(() => {})();
  expect(remove).toHaveBeenCalledTimes(1);
});

test("opens the app's page of the system settings", async () => {
  await system.openSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
