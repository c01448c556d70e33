import { createFixCache } from '../../../src/location/createFixCache.js';
import { startCapture } from '../../../src/location/startCapture.js';
import { createFakeServices } from '../../fakes/createFakeServices.js';

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

async function runCapture(services = createFakeServices(), initialFix = null) {
  const capture = { ...services, fixes: [], status: null };
  capture.cancel = startCapture(services, {
    initialFix,
    isPaused: () => false,
    onFix: (fix) => capture.fixes.push(fix),
    onChange: ({ status }) => (capture.status = status),
  });
  await advanceTime();
  return capture;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['each improvement', [20, 8, 12, 8, 3], [20, 8, 3]],
  ['a first fix of unknown accuracy, then any known one', [null, null, 90], [null, 90]],
  ['no unknown accuracy after a known one', [90, null], [90]],
])('reports %s', async (_, accuracies, expectedAccuracies) => {
  const { location, fixes } = await runCapture();
  for (const accuracyM of accuracies) location.emitFix({ accuracyM });
  expect(fixes.map((fix) => fix.accuracyM)).toEqual(expectedAccuracies);
});

test.each([
  [2000, 1],
  [2001, 0],
])('a fix %i ms older than the capture is reported %i times', async (ageMs, fixCount) => {
  const { location, fixes } = await runCapture();
  location.emitFix({ timestamp: Date.now() - ageMs });
  expect(fixes).toHaveLength(fixCount);
});

test.each([
  ['advance are live', 1000, 1],
  ['repeat are cached', 0, 0],
])('on a clock that is a minute ahead, timestamps that %s', async (_, stepMs, fixCount) => {
  const { location, fixes } = await runCapture();
  const timestamp = Date.now() - 60_000;
  location.emitFix({ timestamp });
  await advanceTime(2000);
  location.emitFix({ timestamp: timestamp + stepMs });
  expect(fixes).toHaveLength(fixCount);
});

describe('an initial fix', () => {
  test.each([
    [6, [4, 6]],
    [20, [4]],
  ])('of 4 m, then a fix of %i m, reports %j', async (accuracyM, expectedAccuracies) => {
    const initialFix = { accuracyM: 4, timestamp: Date.now() - 1000 };
    const { location, fixes } = await runCapture(createFakeServices(), initialFix);
    location.emitFix({ accuracyM });
    expect(fixes.map((fix) => fix.accuracyM)).toEqual(expectedAccuracies);
  });

  test.each([0, 60_000])('that was cached 3 s ago and %i ms ahead is ignored', async (leadMs) => {
    const services = createFakeServices();
    const fixCache = createFixCache(services.clock);
    fixCache.setFix({ accuracyM: 4, timestamp: Date.now() + leadMs });
    await advanceTime(3000);
    expect((await runCapture(services, fixCache.getFix())).fixes).toEqual([]);
  });
});

test.each([
  [14_999, 'searching'],
  [15_000, 'finished'],
])('after %i ms the status is %s', async (durationMs, expectedStatus) => {
  const capture = await runCapture();
  capture.location.emitFix();
  await advanceTime(durationMs);
  expect(capture.status).toBe(expectedStatus);
});

test('the watch is removed at the end', async () => {
  const { location } = await runCapture();
  await advanceTime(15_000);
  expect(location.getActiveWatchCount()).toBe(0);
});

test('time in the permission dialog does not count', async () => {
  const services = createFakeServices();
  const { requestPermission } = services.location;
  services.location.setPermission('undetermined');
  services.location.requestPermission = () =>
    new Promise((resolve) => setTimeout(resolve, 90_000)).then(requestPermission);
  const capture = await runCapture(services);
  await advanceTime(90_000 + 14_000);
  expect(capture.status).toBe('searching');
});

test('a refusal in the permission dialog is a denial', async () => {
  const services = createFakeServices();
  services.location.setPermission('undetermined', { answer: 'denied' });
  expect((await runCapture(services)).status).toBe('denied');
});

test('time in the background does not count', async () => {
  const capture = await runCapture();
  capture.system.setAppState(false);
  await advanceTime(40_000);
  capture.system.setAppState(true);
  await advanceTime(14_000);
  expect(capture.status).toBe('searching');
});

test('the capture ends after 60 s, also in the background', async () => {
  const capture = await runCapture();
  capture.system.setAppState(false);
  await advanceTime(60_000);
  expect(capture.status).toBe('noFix');
});

test('a fix after 60 s is discarded although no timer has run', async () => {
  const { location, fixes } = await runCapture();
  jest.setSystemTime(Date.now() + 60_000);
  location.emitFix();
  expect(fixes).toEqual([]);
});

test.each(['getPermission', 'watchPosition'])('a rejected %s ends as noFix', async (method) => {
  const services = createFakeServices();
  services.location[method] = () => Promise.reject(new Error('native failure'));
  expect((await runCapture(services)).status).toBe('noFix');
});

test('cancelling while the watch is starting leaves no watch', async () => {
  const services = createFakeServices();
  const { watchPosition } = services.location;
  services.location.watchPosition = (onFix) =>
    new Promise((resolve) => setTimeout(resolve, 100)).then(() => watchPosition(onFix));
  const capture = await runCapture(services);
  capture.cancel();
  await advanceTime(100);
  expect(services.location.getActiveWatchCount()).toBe(0);
});
