import { act, screen } from '@testing-library/react-native';
import { advanceTime, press } from '../../support/appDriver.js';
import { isTouchCaptured } from '../../support/isTouchCaptured.js';
import { launchInMonument } from '../../support/monumentDriver.js';

test.each([
  [150, true],
  [350, false],
])('%i ms after a confirmation opens, a touch on it is captured: %s', async (delayMs, expected) => {
  await launchInMonument();
  await advanceTime(1000);
  await press('Monument options');
  await press('Delete monument');
  await advanceTime(delayMs);
  expect(isTouchCaptured('Delete monument')).toBe(expected);
});

test.each([
  [150, true],
  [350, false],
])('%i ms after a screen opens, a touch on it is captured: %s', async (delayMs, expected) => {
  await launchInMonument();
  await advanceTime(delayMs);
  expect(isTouchCaptured('Add next')).toBe(expected);
});

test('two queued taps on Back close one screen', async () => {
  await launchInMonument();
  const { onPress } = screen.UNSAFE_getAllByProps({ label: 'Back' }).at(-1).props;
  act(() => {
    onPress();
    onPress();
  });
  await advanceTime();
  expect(screen.getByRole('button', { name: 'Add monument' })).toBeOnTheScreen();
});
