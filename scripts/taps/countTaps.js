// Enters Hebrew lines through the editor's own operations, as a user who makes no mistakes and
// always takes the visible completion that advances furthest.
import { applyKey } from '../../src/epitaph/applyKey.js';
import { findCompletions } from '../../src/epitaph/completion.js';
import { createCaret, splitAtSelection } from '../../src/epitaph/lineEditing.js';
import { BRACKETS, SIGNS } from '../../src/epitaph/sigla.js';
import {
  ENTER_KEY,
  GERESH_KEYS,
  getKeysByTab,
  HEBREW_LETTER_ROWS,
  SIGLA_KEYS,
  SPACE_KEY,
} from '../../src/epitaph/toolbarKeys.js';

// A 390-wide phone shows this many keys of a tab without scrolling.
const VISIBLE_TAB_KEY_COUNT = 8;
// To the system keyboard, the character, and back to the keypad.
const SYSTEM_KEYBOARD_TAP_COUNT = 3;

// A key in a tab costs the tab, one swipe when it is out of sight, and the key. The keypad then
// returns to the letters by itself.
const TEXT_STEPS = [
  ...[...HEBREW_LETTER_ROWS.flat(), ...GERESH_KEYS, SPACE_KEY, SIGLA_KEYS.lost].map((key) => ({
    key,
    tapCount: 1,
  })),
  ...Object.values(getKeysByTab('hebrew')).flatMap((keys) =>
    keys.map((key, index) => ({ key, tapCount: index < VISIBLE_TAB_KEY_COUNT ? 2 : 3 })),
  ),
]
  .filter(({ key }) => key.type !== 'brackets')
  .sort((first, second) => second.key.text.length - first.key.text.length);

function findBracketsStep(remainingText, textAfterCaret) {
  if (Object.values(SIGNS).some((sign) => remainingText.startsWith(sign))) return undefined;
  const siglum = ['restored', 'expanded'].find((name) => {
    const { open, close } = BRACKETS[name];
    return textAfterCaret.startsWith(close)
      ? remainingText.startsWith(close)
      : remainingText.startsWith(open) && remainingText.includes(close) && textAfterCaret === '';
  });
  return siglum && { key: SIGLA_KEYS[siglum], tapCount: 1 };
}

function findKeyStep(buffer, line) {
  const { before, after } = splitAtSelection(buffer);
  const remainingText = line.slice(before.length);
  return (
    findBracketsStep(remainingText, after) ??
    TEXT_STEPS.find(({ key }) => remainingText.startsWith(key.text) && applyKey(buffer, key)) ?? {
      key: { type: 'text', text: [...remainingText][0] },
      tapCount: SYSTEM_KEYBOARD_TAP_COUNT,
    }
  );
}

function findCompletionStep(buffer, line, completions) {
  const [best] = completions
    .map((key) => ({ key, text: splitAtSelection(applyKey(buffer, key)).before }))
    .filter(({ text }) => `${line} `.startsWith(text) && text.length > buffer.selection.start)
    .sort((first, second) => second.text.length - first.text.length);
  return best && { key: best.key, tapCount: 1 };
}

/** Returns the taps that enter `lines`, with one for each line break. */
export function countTaps(lines, { completionIndex, visibleCompletionCount }) {
  let buffer = { lines: [''], selection: createCaret(0, 0) };
  let tapCount = 0;
  for (const [lineIndex, line] of lines.entries()) {
    if (lineIndex > 0) {
      buffer = applyKey(buffer, ENTER_KEY);
      tapCount += 1;
    }
    while (buffer.selection.start < line.length) {
      const completions = findCompletions(buffer, completionIndex).slice(0, visibleCompletionCount);
      const step = findCompletionStep(buffer, line, completions) ?? findKeyStep(buffer, line);
      buffer = applyKey(buffer, step.key);
      tapCount += step.tapCount;
    }
    if (buffer.lines[lineIndex].trimEnd() !== line) {
      throw new Error(`entered "${buffer.lines[lineIndex]}", expected "${line}"`);
    }
  }
  // After the last line, only Backspace removes the space that a completion added.
  return tapCount + Number(buffer.selection.isAfterAddedSpace === true);
}
