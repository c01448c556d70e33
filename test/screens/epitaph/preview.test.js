import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, getInput } from '../../support/appDriver.js';
import { launchInEditor, pressKeys } from '../../support/epitaphDriver.js';
import { launchInMonument } from '../../support/monumentDriver.js';

const launchWithLines = (...lines) => launchInMonument([{ epitaphBlocks: [{ lines }] }]);

test('a Hebrew line that starts with a digit is forced right to left', async () => {
  await launchWithLines('1887 לפ״ק');
  expect(screen.getByText('\u200F1887 לפ״ק')).toHaveStyle({ textAlign: 'right' });
});

test('a Latin line in a Hebrew block runs left to right', async () => {
  await launchWithLines('Hier ruht');
  expect(screen.getByText('\u200EHier ruht')).toHaveStyle({ textAlign: 'left' });
});

test('tapping the text opens the editor', async () => {
  await launchWithLines('פ״נ');
  fireEvent.press(screen.getByText('\u200Fפ״נ'));
  await advanceTime();
  expect(getInput('Line 1').props.value).toBe('פ״נ');
});

test('the preview shows the edit after going back', async () => {
  await launchInEditor();
  await pressKeys('Alef', 'Back');
  expect(screen.getByText('\u200Fא')).toBeOnTheScreen();
});

test('a screen reader reads a block as one button with numbered lines', async () => {
  await launchWithLines('Hier ruht', 'Sara');
  expect(screen.getByRole('button', { name: 'Front. 1: Hier ruht. 2: Sara' })).toBeOnTheScreen();
});
