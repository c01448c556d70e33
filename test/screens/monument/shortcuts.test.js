import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { getInput, press } from '../../support/appDriver.js';
import { launchInMonument } from '../../support/monumentDriver.js';

const getFocusedLabel = () => TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label'];

test('the header opens the epitaph editor in one tap', async () => {
  await launchInMonument([{ epitaphBlocks: [{ lines: ['Here lies'] }] }]);
  await press('Open epitaph editor');
  expect(getInput('Line 1').props.value).toBe('Here lies');
});

test.each([
  ['Height', 'Width'],
  ['Width', 'Thickness'],
  ['Given name', 'Surname'],
  ['Surname', 'Father’s name'],
  ['Father’s name', 'Hebrew name'],
  ['Given name, person 2', 'Surname, person 2'],
])('the Next key moves the focus from "%s" to "%s"', async (label, expectedLabel) => {
  await launchInMonument([{ persons: [{}, {}] }]);
  expect(getInput(label).props.returnKeyType).toBe('next');
  fireEvent(getInput(label), 'submitEditing');
  expect(getFocusedLabel()).toBe(expectedLabel);
});

test.each(['Thickness', 'Hebrew name'])('"%s" ends its group with a Done key', async (label) => {
  await launchInMonument([{ persons: [{}] }]);
  expect(getInput(label).props.returnKeyType).toBe('done');
});

test.each(['Condition notes', 'Decoration', 'Notes'])(
  '"%s" is a multiline field with the minimum height of a single-line field',
  async (label) => {
    await launchInMonument([{ persons: [{}] }]);
    expect(getInput(label).props.multiline).toBe(true);
    expect(getInput(label)).toHaveStyle({ minHeight: 50 });
  },
);

test('the condition notes follow the condition', async () => {
  await launchInMonument();
  const labels = screen.getAllByText(/^(Material|Shape|Decoration|Condition|Condition notes)$/);
  expect(labels.map((label) => label.props.children)).toEqual([
    'Shape',
    'Material',
    'Condition',
    'Condition notes',
    'Decoration',
  ]);
});
