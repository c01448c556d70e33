// A key is `{ type, name, glyph }` plus the arguments of its type (see applyKey.js). `name` is in
// the user's words, and `glyph` is what the key shows.
import { BRACKETS, DAMAGED_MARK, LIGATURE_TIE, SIGNS } from './sigla.js';

export const DOTTED_CIRCLE = '\u25CC';

function createKey(text, name) {
  return /^\p{M}$/u.test(text)
    ? { type: 'mark', text, name, glyph: DOTTED_CIRCLE + text }
    : { type: 'text', text, name, glyph: text };
}

function createKeys(textsByName) {
  return Object.entries(textsByName).map(([name, text]) => createKey(text, name));
}

function createLetterKeys(textsByName) {
  return createKeys(textsByName).map((key) => ({ ...key, type: 'letter' }));
}

function createKeysInBothCases(textsByName) {
  return Object.entries(textsByName).flatMap(([name, text]) => [
    createKey(text, name),
    createKey(text.toUpperCase(), `${name}, capital`),
  ]);
}

function createBracketsKey(siglum, name) {
  const { open, close } = BRACKETS[siglum];
  return { type: 'brackets', siglum, name, glyph: `${open} ${close}` };
}

// prettier-ignore
export const HEBREW_LETTER_ROWS = [
  { Alef: 'א', Bet: 'ב', Gimel: 'ג', Dalet: 'ד', He: 'ה', Vav: 'ו', Zayin: 'ז', Het: 'ח', Tet: 'ט' },
  { Yod: 'י', Kaf: 'כ', 'Final kaf': 'ך', Lamed: 'ל', Mem: 'מ', 'Final mem': 'ם', Nun: 'נ', 'Final nun': 'ן', Samekh: 'ס' },
  { Ayin: 'ע', Pe: 'פ', 'Final pe': 'ף', Tsadi: 'צ', 'Final tsadi': 'ץ', Qof: 'ק', Resh: 'ר', Shin: 'ש', Tav: 'ת' },
].map(createLetterKeys);

export const GERESH_KEYS = createLetterKeys({ Geresh: '\u05F3', Gershayim: '\u05F4' });
export const [SPACE_KEY] = createLetterKeys({ Space: ' ' });
export const BACKSPACE_KEY = { type: 'backspace', name: 'Backspace' };
export const ENTER_KEY = { type: 'enter', name: 'New line' };

export const SIGLA_KEYS = {
  restored: createBracketsKey('restored', 'Restored'),
  lost: createKey(SIGNS.lost, 'Lost'),
  expanded: createBracketsKey('expanded', 'Expanded'),
  damaged: createKey(DAMAGED_MARK, 'Damaged'),
  doubtful: createKey(SIGNS.doubtful, 'Doubtful'),
  error: createKey(SIGNS.error, 'Error on stone'),
  omitted: createBracketsKey('omitted', 'Omitted'),
  superfluous: createBracketsKey('superfluous', 'Superfluous'),
  lineBreak: createKey(SIGNS.lineBreak, 'Line break'),
  tie: { ...createKey(LIGATURE_TIE, 'Tie'), glyph: DOTTED_CIRCLE + LIGATURE_TIE + DOTTED_CIRCLE },
};

const { restored, lost, expanded, tie, ...rareSiglaKeys } = SIGLA_KEYS;

/** The sigla that stay visible on every tab. */
export const QUICK_KEYS = [restored, lost, expanded];

// prettier-ignore
const MARK_KEYS = [
  ...Object.values(rareSiglaKeys),
  ...createKeys({
    'Full stop': '.', Comma: ',', Colon: ':', Hyphen: '-', Slash: '/', 'Middle dot': '·',
    'Question mark': '?', 'Exclamation mark': '!',
    'Restored, start': BRACKETS.restored.open, 'Restored, end': BRACKETS.restored.close,
    'Expanded, start': BRACKETS.expanded.open, 'Expanded, end': BRACKETS.expanded.close,
    'Birth sign': '*', 'Death sign': '†', 'Star sign': '✡',
  }),
];

// prettier-ignore
const HEBREW_POINT_KEYS = createKeys({
  'Dot above': '\u05C4', Dagesh: '\u05BC', 'Sof pasuq': '\u05C3', Maqaf: '\u05BE',
  Qamats: '\u05B8', Patah: '\u05B7', Tsere: '\u05B5', Segol: '\u05B6', Hiriq: '\u05B4',
  Holam: '\u05B9', Qubuts: '\u05BB', Sheva: '\u05B0', 'Shin dot': '\u05C1', 'Sin dot': '\u05C2',
  Rafe: '\u05BF', 'Hataf patah': '\u05B2', 'Hataf segol': '\u05B1', 'Hataf qamats': '\u05B3',
  'Qamats qatan': '\u05C7', 'Holam haser': '\u05BA',
}).map((key) => ({ ...key, glyph: DOTTED_CIRCLE + key.text }));

// prettier-ignore
const LATIN_ACCENT_KEYS = createKeys({
  Diaeresis: '\u0308', Acute: '\u0301', Grave: '\u0300', Circumflex: '\u0302', Caron: '\u030C',
  Ogonek: '\u0328', 'Dot above': '\u0307', Breve: '\u0306', Macron: '\u0304', Tilde: '\u0303',
  Ring: '\u030A', 'Double acute': '\u030B', Cedilla: '\u0327', 'Comma below': '\u0326',
});

// prettier-ignore
const KEYS_BY_SCRIPT = {
  hebrew: {
    Points: HEBREW_POINT_KEYS,
    Ligatures: [
      ...createKeys({ 'Alef lamed': '\uFB4F', 'Double vav': '\u05F0', 'Vav yod': '\u05F1', 'Double yod': '\u05F2' }),
      tie,
    ],
  },
  latin: {
    Accents: [...LATIN_ACCENT_KEYS, ...createKeysInBothCases({ 'L stroke': 'ł', 'O stroke': 'ø', 'D stroke': 'đ' })],
    Ligatures: [...createKeys({ 'Sharp s': 'ß', 'Long s': 'ſ' }), ...createKeysInBothCases({ AE: 'æ', OE: 'œ' }), tie],
  },
  cyrillic: {
    'Rare letters': createKeysInBothCases({
      Yat: 'ѣ', 'Dotted i': 'і', 'Hard sign': 'ъ', Fita: 'ѳ', Izhitsa: 'ѵ', Yi: 'ї', Ye: 'є', Ghe: 'ґ', 'Short u': 'ў',
    }),
    Accents: [...createKeys({ Titlo: '\u0483', Stress: '\u0301' }), tie],
  },
};

/** Returns the key lists of `script` by the title of their tab. */
export function getKeysByTab(script) {
  return { ...KEYS_BY_SCRIPT[script], Marks: MARK_KEYS };
}
