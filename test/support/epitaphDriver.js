import { fireEvent } from '@testing-library/react-native';
import { advanceTime, getInput, press } from './appDriver.js';
import { launchInMonument, SETTLE_DURATION_MS } from './monumentDriver.js';

// A person needs at least this long to move from a key to the text.
const REACH_DURATION_MS = 200;

/** Launches the app in the epitaph editor of a monument with `epitaphBlocks` and other `fields`. */
export async function launchInEditor(epitaphBlocks = [], fields = {}) {
  const services = await launchInMonument([{ epitaphBlocks, ...fields }]);
  await press(/^(Edit|Transcribe) epitaph$/);
  return services;
}

/** Taps into the line labelled `label`. Without `start`, the caret goes to its end. */
export async function selectText(label, start = getInput(label).props.value.length, end = start) {
  await advanceTime(REACH_DURATION_MS);
  fireEvent(getInput(label), 'focus');
  fireEvent(getInput(label), 'selectionChange', { nativeEvent: { selection: { start, end } } });
  await advanceTime();
}

export async function pressKeys(...names) {
  for (const name of names) await press(name);
}

export async function pressKeyInTab(tab, name) {
  await press(tab, 'tab');
  await press(name);
}

/** Waits for autosave, and returns the stored blocks in order. */
export async function readStoredBlocks(services) {
  await advanceTime(SETTLE_DURATION_MS);
  return services.sqlite
    .query('SELECT * FROM epitaphBlocks ORDER BY "order"')
    .map((row) => ({ ...row, lines: JSON.parse(row.lines) }));
}

export async function readStoredLines(services) {
  return (await readStoredBlocks(services)).flatMap((block) => block.lines);
}
