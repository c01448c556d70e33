import { act, screen } from '@testing-library/react-native';
import { advanceTime, press } from '../../support/appDriver.js';
import { launchInMonument } from '../../support/monumentDriver.js';

/** Runs the capture phase of React Native's responder system, which fireEvent skips. */
function isTouchCaptured(buttonName) {
  let element = screen.getByRole('button', { name: buttonName });
  while (element && !element.props.onStartShouldSetResponderCapture?.()) element = element.parent;
  return element !== null;
}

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
