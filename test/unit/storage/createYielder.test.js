import { createYielder } from '../../../src/storage/createYielder.js';

beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2027, 4, 20) }));
afterEach(() => jest.useRealTimers());

test.each([
  [10, 0],
  [30, 1],
  [-60_000, 1],
])('a clock change of %i ms makes it wait for %i timers', (changeMs, timerCount) => {
  const yieldIfDue = createYielder();
  jest.setSystemTime(Date.now() + changeMs);
  yieldIfDue();
  expect(jest.getTimerCount()).toBe(timerCount);
});
