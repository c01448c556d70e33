import * as fc from 'fast-check';
import { foldSearchText, foldSearchWords } from '../../../src/search/foldSearchText.js';

const PROPERTY_OPTIONS = { seed: 6, numRuns: 300 };
const characters = [...'אךםשװﭏ\u05B8\u05BC\u05C4׳״־AaßÖłſæЁйѢъΣ19 \n[]().-|'];
const epitaphText = fc.oneof(
  fc.string({ unit: fc.constantFrom(...characters) }),
  fc.string({ unit: 'grapheme' }),
);

test.each(['תנצב״ה', 'תנצ״בה', 'ת.נ.צ.ב.ה.', "ת'נ'צ'ב'ה'", 'ת׳ נ׳ צ׳ ב׳ ה׳', 'ת\u05C4נ\u0307צבה'])(
  'folds the closing formula spelled %s',
  (text) => {
    expect(foldSearchText(text)).toBe('תנצבה');
  },
);

test.each([
  ['vowel points', 'מֹשֶׁה', 'משה'],
  ['final letters', 'ךםןףץ', 'כמנפצ'],
  ['Hebrew and Yiddish ligatures', 'ישרﭏ װײ', 'ישראלוויי'],
  ['sigla', '[Hi]er r⟨u⟩{h}ht (?) Ṃo|ses (!)', 'hierruhhtmoses'],
  ['case and diacritics', 'LÖWY Černý', 'lowycerny'],
  ['letters without a decomposition', 'Łódź Søren Đuro', 'lodzsorenduro'],
  ['Latin ligatures', 'Groß Cæſar', 'grosscaesar'],
  ['pre-reform Russian letters', 'Здѣсь Ѳеодоръ Марія Сѵнод', 'здесьфеодормариясинод'],
  ['Cyrillic marks', 'Пётр Бг\u0483ъ Ива\u0301н', 'петрбгиван'],
  ['direction marks', '\u200Fמשה\u200E', 'משה'],
])('ignores %s', (_, text, expected) => {
  expect(foldSearchText(text)).toBe(expected);
});

test('folding twice equals folding once', () => {
  fc.assert(
    fc.property(epitaphText, (text) => {
      expect(foldSearchText(foldSearchText(text))).toBe(foldSearchText(text));
    }),
    PROPERTY_OPTIONS,
  );
});

test('composed and decomposed text fold alike', () => {
  fc.assert(
    fc.property(epitaphText, (text) => {
      expect(foldSearchText(text.normalize('NFD'))).toBe(foldSearchText(text.normalize('NFC')));
    }),
    PROPERTY_OPTIONS,
  );
});

test('the words join to the folded text', () => {
  fc.assert(
    fc.property(epitaphText, (text) => {
      expect(foldSearchWords(text).join('')).toBe(foldSearchText(text));
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['sigla stay inside a word', 'Ro[sen]berg לפ״ק', ['rosenberg', 'לפק']],
  ['a hyphen at the end of a line joins a word', 'Rosen-\nberg', ['rosenberg']],
  ['letters and digits are separate words', 'B3/12', ['b', '3', '12']],
  ['punctuation has no words', '[...] (?)', []],
])('%s', (_, text, expected) => {
  expect(foldSearchWords(text)).toEqual(expected);
});
