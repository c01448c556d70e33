import { toComparableText } from './mergeableFields.js';

const splitWords = (line) => line.split(/(\s+)/);

/** Returns, for each side, whether each of its lines differs. */
function flagDifferingLines(sides) {
  const flagLines = (isDifferent) => sides.map((lines, side) => lines.map(isDifferent(1 - side)));
  const lineSets = sides.map((lines) => new Set(lines));
  // By content first, so that one inserted line does not mark all that follow it.
  const flags = flagLines((other) => (line) => line !== '' && !lineSets[other].has(line));
  if (flags.flat().includes(true)) return flags;
  return flagLines((other) => (line, index) => line !== (sides[other][index] ?? ''));
}

/**
 * Compares two readings of a block. Returns `[localLines, incomingLines]`, each line as `{ text,
 * isDifferent, words }`. `words` are `{ text, isDifferent }`, spaces included; a word differs when
 * no differing line of the other side has it.
 */
export function compareLines(localLines, incomingLines) {
  const sides = [localLines, incomingLines].map((lines) => lines.map(toComparableText));
  const flags = flagDifferingLines(sides);
  const wordSets = sides.map(
    (lines, side) => new Set(lines.filter((_, index) => flags[side][index]).flatMap(splitWords)),
  );
  return sides.map((lines, side) =>
    lines.map((text, index) => ({
      text,
      isDifferent: flags[side][index],
      words: splitWords(text).map((word) => ({
        text: word,
        isDifferent: flags[side][index] && word.trim() !== '' && !wordSets[1 - side].has(word),
      })),
    })),
  );
}
