import { keepReceiverWarm } from '../../../src/location/keepReceiverWarm.js';
import { createFakeServices } from '../../fakes/createFakeServices.js';

const advanceMinutes = (minuteCount = 0) => jest.advanceTimersByTimeAsync(minuteCount * 60_000);

async function startReceiver(permission = 'granted') {
  const services = createFakeServices();
  services.location.setPermission(permission);
  const receiver = keepReceiverWarm(services, () => {});
  await advanceMinutes();
  return { ...services, receiver };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('stops after five idle minutes', async () => {
  const { location } = await startReceiver();
  await advanceMinutes(5);
  expect(location.getActiveWatchCount()).toBe(0);
});

test('activity postpones the stop and adds no second watch', async () => {
  const { location, receiver } = await startReceiver();
  await advanceMinutes(4);
  receiver.reportActivity();
  await advanceMinutes(4);
  expect(location.getActiveWatchCount()).toBe(1);
});

test('stays stopped in the background, whatever the activity', async () => {
  const { location, system, receiver } = await startReceiver();
  system.setAppState(false);
  receiver.reportActivity();
  await advanceMinutes();
  expect(location.getActiveWatchCount()).toBe(0);
});

test('starts on the return from a dialog that granted permission', async () => {
  const { location, system } = await startReceiver('undetermined');
  system.setAppState(false);
  location.setPermission('granted');
  system.setAppState(true);
  await advanceMinutes();
  expect(location.getActiveWatchCount()).toBe(1);
});
