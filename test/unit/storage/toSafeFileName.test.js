import * as fc from 'fast-check';
import { toSafeFileName } from '../../../src/storage/toSafeFileName.js';

test.each([
  ['Old Hill', 'Old Hill'],
  ['Lwów/Lemberg: A\\B', 'Lwów-Lemberg- A-B'],
  ['The "old" one?', 'The old one'],
  ['בית העלמין הישן', 'בית העלמין הישן'],
  ['Hill 🪦', 'Hill 🪦'],
  ['Row #3, 50%', 'Row 3, 50'],
  ['../../secret', 'secret'],
  ['.hidden.', 'hidden'],
  ['a\n\tb\u202E', 'a b'],
  ['con', 'con_'],
  ['???', 'Catalog'],
])('%j becomes %j', (text, expectedName) => {
  expect(toSafeFileName(text)).toBe(expectedName);
});

test('a long name is cut between whole characters', () => {
  expect(toSafeFileName(`a${'🪦'.repeat(300)}`)).toBe(`a${'🪦'.repeat(29)}`);
});

test('any text gives a short, portable name', () => {
  const unit = fc.oneof(fc.constantFrom(...'. /\\-'), fc.string({ unit: 'binary', maxLength: 2 }));
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 300, size: 'max' }), (text) => {
      const fileName = toSafeFileName(text);
      expect(fileName).toMatch(/^(?![. ])[^/\\:*?"<>|\p{Cc}\p{Cs}]+(?<![. ])$/u);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(121);
    }),
    { seed: 1 },
  );
});
