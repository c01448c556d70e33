import { claimId, getOriginKey } from '../../../src/merge/copyIds.js';
import { createFakeIds } from '../../fakes/createFakeIds.js';

const ID = '3b241101-e2bb-4255-8caf-4136c566a962';

test('keeps an unused id', () => {
  expect(claimId(ID, new Set())).toBe('3b241101-e2bb-4255-8caf-4136c566a962');
});

test('derives the same UUID from a used id on every device and in every version', () => {
  expect(claimId(ID, new Set([ID]))).toBe('25df1160-34d6-8c09-89cc-676300000001');
});

test('gives each further copy another id', () => {
  const usedIds = new Set([ID]);
  claimId(ID, usedIds);
  claimId(ID, usedIds);
  expect(usedIds.size).toBe(3);
});

test('recognizes a copy of a copy', () => {
  const usedIds = new Set([ID]);
  const secondCopyId = claimId(claimId(ID, usedIds), usedIds);
  expect(getOriginKey(secondCopyId)).toBe(getOriginKey(ID));
});

test.each([
  ['UUIDs', createFakeIds(1).createId],
  ['sequential ids', (index) => `monument-${index}`],
])('tells 30,000 %s apart', (title, createId) => {
  const keys = Array.from({ length: 30_000 }, (_, index) => getOriginKey(createId(index)));
  expect(new Set(keys).size).toBe(30_000);
});
