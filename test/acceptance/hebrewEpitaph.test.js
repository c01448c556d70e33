import { screen, within } from '@testing-library/react-native';
import { getInput } from '../support/appDriver.js';
import {
  launchInEditor,
  pressKeyInTab,
  pressKeys,
  readStoredLines,
} from '../support/epitaphDriver.js';

describe('6. Hebrew with vowel points', () => {
  let services;

  beforeEach(async () => {
    services = await launchInEditor();
    await pressKeys('Mem', 'Shin');
    await pressKeyInTab('Points', 'Segol');
    await pressKeys('He', 'New line');
    await pressKeyInTab('Abbreviations', /^תנצב״ה, /);
  });

  test('the point follows its letter, and the acronym is the second line', async () => {
    expect(await readStoredLines(services)).toEqual(['מש\u05B6ה', 'תנצב״ה']);
  });

  test('the text runs from right to left', () => {
    for (const label of ['Line 1', 'Line 2']) {
      expect(getInput(label)).toHaveStyle({
        direction: 'ltr',
        textAlign: 'right',
        writingDirection: 'rtl',
      });
    }
  });

  test('the margin numbers the lines 1 and 2', () => {
    const editor = within(screen.getByTestId('photo-layout'));
    const numbers = editor.getAllByText(/^\d$/, { includeHiddenElements: true });
    expect(numbers.map((number) => number.props.children)).toEqual([1, 2]);
  });
});
