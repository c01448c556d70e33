import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { blurInput, pauseTyping, press, setText, typeText } from '../../support/appDriver.js';
import { launchInMonument } from '../../support/monumentDriver.js';

const HEIGHT_MESSAGE = 'Must be 1000 cm or less';

test('typing a valid date announces nothing', async () => {
  await launchInMonument([{ persons: [{}] }]);
  AccessibilityInfo.announceForAccessibility.mockClear();
  await typeText('Death date', '14.03.1887', { intervalMs: 600 });
  await pauseTyping();
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test('typing a negative latitude announces nothing', async () => {
  await launchInMonument();
  await press('Enter manually');
  AccessibilityInfo.announceForAccessibility.mockClear();
  await typeText('Latitude', '-33.9', { intervalMs: 600 });
  await pauseTyping();
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test('leaving a field shows its message at once', async () => {
  await launchInMonument();
  await setText('Height', '1001');
  await blurInput('Height');
  expect(screen.getByText(HEIGHT_MESSAGE)).toBeOnTheScreen();
});

test('a message stays while the text is still invalid', async () => {
  await launchInMonument();
  await setText('Height', '1001');
  await pauseTyping();
  await setText('Height', '10011');
  expect(screen.getByText(HEIGHT_MESSAGE)).toBeOnTheScreen();
});

test('valid text removes the message at once', async () => {
  await launchInMonument();
  await setText('Height', '1001');
  await pauseTyping();
  await setText('Height', '100');
  expect(screen.queryByText(HEIGHT_MESSAGE)).toBeNull();
});
