// Counts the taps that enter the Hebrew lines of a JSON Lines file of `{ lines }` records.
// Usage: npm run evaluate:taps -- FILE
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { BUILT_IN_SNIPPETS } from '../../src/epitaph/builtInSnippets.js';
import { createCompletionIndex } from '../../src/epitaph/completion.js';
import { normalizeText } from '../../src/models/normalizeText.js';
import { countTaps } from './countTaps.js';

const SAMPLE_SIZE = 1000;
const VISIBLE_COMPLETION_COUNTS = [0, 2, 3, 6];
const HEBREW_LETTER = /[א-ת]/;

/** Returns the Hebrew lines of SAMPLE_SIZE records, evenly spaced through the file. */
function readSample(filePath) {
  const epitaphs = readFileSync(filePath, 'utf8')
    .trim()
    .split('\n')
    .map((record) => JSON.parse(record).lines.filter((line) => HEBREW_LETTER.test(line)))
    .filter((lines) => lines.length > 0);
  const sampleSize = Math.min(SAMPLE_SIZE, epitaphs.length);
  return Array.from({ length: sampleSize }, (_, index) =>
    epitaphs[Math.floor((index * epitaphs.length) / sampleSize)].map((line) =>
      normalizeText(line).trim(),
    ),
  );
}

const [fileArgument] = process.argv.slice(2);
if (fileArgument === undefined) {
  console.error('Usage: npm run evaluate:taps -- FILE');
  process.exit(1);
}

// npm runs scripts in the project root, and keeps the caller's directory in INIT_CWD.
const sample = readSample(path.resolve(process.env.INIT_CWD ?? '.', fileArgument));
const completionIndex = createCompletionIndex(BUILT_IN_SNIPPETS, 'hebrew');
const characterCount = sample.reduce((sum, lines) => sum + [...lines.join('\n')].length, 0);

console.log(`${sample.length} records, ${characterCount} characters and line breaks`);
console.table(
  VISIBLE_COMPLETION_COUNTS.map((visibleCompletionCount) => {
    const tapCount = sample.reduce(
      (sum, lines) => sum + countTaps(lines, { completionIndex, visibleCompletionCount }),
      0,
    );
    return { visibleCompletionCount, tapCount, ratio: (tapCount / characterCount).toFixed(3) };
  }),
);
