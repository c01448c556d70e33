import { fireEvent, screen } from '@testing-library/react-native';
import { Text, TextInput } from 'react-native';
import { Provider } from 'react-redux';
import { selectChangeCount } from '../../../src/store/changesSlice.js';
import { advanceTime, getInput, press } from '../../support/appDriver.js';
import { launchInEditor, pressKeys, selectText } from '../../support/epitaphDriver.js';
import { SETTLE_DURATION_MS } from '../../support/monumentDriver.js';

const FORTY_LINES = Array.from({ length: 40 }, () => 'טט');

/** Returns the props of every `Text` and `TextInput`, on any screen, that `action` renders. */
async function recordRenders(action) {
  const spies = [Text, TextInput].map((component) => jest.spyOn(component.prototype, 'render'));
  await action();
  const [texts, inputs] = spies.map((spy) => spy.mock.contexts.map(({ props }) => props));
  spies.forEach((spy) => spy.mockRestore());
  return {
    texts: texts.map((props) => props.children),
    inputLabels: inputs.map((props) => props['aria-label']),
  };
}

test.each([
  ['the keypad', () => press('Tet')],
  ['the system keyboard', () => fireEvent.changeText(getInput('Line 20'), 'טטטט')],
])(
  'a keystroke on %s in 40 lines renders only its line and the quick keys',
  async (title, type) => {
    await launchInEditor([{ lines: FORTY_LINES }], { photos: [{}], persons: [{}] });
    await selectText('Line 20');
    // The first keystroke also enables Undo and shows "Saving…".
    await press('Tet');

    expect(await recordRenders(type)).toEqual({
      inputLabels: ['Line 20'],
      texts: [20, '[ ]', '[...]', '( )'],
    });
  },
);

test('autosave renders no line', async () => {
  await launchInEditor([{ lines: FORTY_LINES }]);
  await selectText('Line 20');
  await press('Tet');

  const { inputLabels } = await recordRenders(() => advanceTime(SETTLE_DURATION_MS));

  expect(inputLabels).toEqual([]);
});

test('a run of typing in one block is one change', async () => {
  await launchInEditor([{ lines: ['א'] }]);
  await selectText('Line 1');

  await pressKeys('Bet', 'Space', 'New line');
  await advanceTime(SETTLE_DURATION_MS);
  await pressKeys('Gimel', 'Backspace');

  const { store } = screen.UNSAFE_getByType(Provider).props;
  expect(selectChangeCount(store.getState())).toBe(1);
});
