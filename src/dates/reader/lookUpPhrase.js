import { FESTIVALS, MONTH_SPELLINGS, NUMBER_SPELLINGS } from './calendarVocabulary.js';
import { PHRASES } from './phraseVocabulary.js';
import { toWordKey } from './splitWords.js';

const MAX_PHRASE_WORD_COUNT = 3;

// "And", "who", "in", "to", "of" and "the", in the combinations that dates use.
const PREFIXES = ['', 'ו', 'ב', 'ל', 'ד', 'ה', 'ש', 'וב', 'ול', 'וד', 'בה', 'לה', 'דה', 'וש', 'שב'];

let entriesByKey;
let firstWordKeys;

function listEntries() {
  return [
    ...Object.entries(MONTH_SPELLINGS).map(([month, names]) => [{ type: 'month', month }, names]),
    ...Object.entries(NUMBER_SPELLINGS).map(([value, names]) => [
      { type: 'number', value: Number(value), isSpelledOut: true },
      names,
    ]),
    ...FESTIVALS.flatMap(({ names, eveNames, intermediateNames, ...festival }) => [
      [{ type: 'festival', festival }, names],
      [{ type: 'festival', festival, isEve: true }, eveNames],
      [{ type: 'festival', festival, isIntermediate: true }, intermediateNames],
    ]),
    ...PHRASES,
  ].filter(([, spellings]) => spellings);
}

function buildIndex() {
  entriesByKey = new Map();
  firstWordKeys = new Set();
  for (const [token, spellings] of listEntries()) {
    for (const spelling of spellings.split(/,\s+/)) {
      const wordKeys = spelling.split(' ').map(toWordKey);
      const key = wordKeys.join(' ');
      const entry = { token, isAbbreviation: /[׳״]/.test(spelling) };
      entriesByKey.set(key, [...(entriesByKey.get(key) ?? []), entry]);
      firstWordKeys.add(wordKeys[0]);
    }
  }
}

/** Returns each way to read `key` as a prefix and a stem, the shortest prefix first. */
export function splitPrefixes(key) {
  return PREFIXES.filter((prefix) => key.length > prefix.length && key.startsWith(prefix)).map(
    (prefix) => ({ prefix, stem: key.slice(prefix.length) }),
  );
}

/** Returns `{ token, prefix, wordCount }` for the longest phrase at `words[index]`, or null. */
export function lookUpPhrase(words, index) {
  if (!entriesByKey) buildIndex();
  const stems = splitPrefixes(words[index].key).filter(({ stem }) => firstWordKeys.has(stem));
  if (stems.length === 0) return null;

  for (let wordCount = MAX_PHRASE_WORD_COUNT; wordCount >= 1; wordCount -= 1) {
    const phraseWords = words.slice(index, index + wordCount);
    if (phraseWords.length < wordCount) continue;

    const otherKeys = phraseWords.slice(1).map((word) => word.key);
    for (const { prefix, stem } of stems) {
      const entry = selectEntry(entriesByKey.get([stem, ...otherKeys].join(' ')), words[index]);
      const isMatch = entry && isPrefixAllowed(prefix, stem, entry);
      if (
        isMatch &&
        (phraseWords.some((word) => word.isMarked) || !needsMark(prefix, stem, entry))
      ) {
        return { token: entry.token, prefix, wordCount };
      }
    }
  }
  return null;
}

/** Where a word and an abbreviation share their letters, the marks decide. */
function selectEntry(entries = [], word) {
  return entries.find((entry) => entry.isAbbreviation === word.isMarked) ?? entries[0];
}

// Without its mark, a short abbreviation is an ordinary word: שמ״ת is a festival, שמת "who died".
function needsMark(prefix, stem, { token, isAbbreviation }) {
  if (!isAbbreviation || prefix === 'ד') return false;
  return (
    (token.type === 'festival' && stem.length <= 3) || (token.type === 'month' && stem.length <= 2)
  );
}

// A short stem is part of many unrelated words: שמת is "who died", but דמת and למת are not events.
function isPrefixAllowed(prefix, stem, { token }) {
  if (prefix === '') return true;
  if (token.type === 'event') return /^[ושה]+$/.test(prefix);
  if (token.type === 'era' || token.type === 'sameMonth') return prefix === 'ו';
  if (prefix.includes('ש') || (stem.length <= 2 && prefix.includes('ה'))) return false;
  return stem.length > 1 || prefix === 'ב';
}
