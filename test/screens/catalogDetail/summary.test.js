import { screen } from '@testing-library/react-native';
import { press } from '../../support/appDriver.js';
import { getRowNumbers, openCatalog, search } from './catalogDriver.js';

const MONUMENTS = [
  { condition: 'good', photos: [{}], persons: [{ deathDate: '1892' }, { deathDate: '1901' }] },
  { lat: 50, lon: 25, photos: [{}], persons: [{ deathDate: '1899-03' }, {}] },
  { epitaphBlocks: [{ lines: ['פ״נ'] }] },
];

async function openSummary(fieldList = MONUMENTS) {
  await openCatalog(fieldList);
  await press('Summary', 'radio');
}

test.each([
  ['Photographed, 2 of 3, 1 without a photo', [3]],
  ['Located, 1 of 3, 2 without a location', [1, 3]],
  ['Transcribed, 1 of 3, 2 without an epitaph', [1, 2]],
  ['Not assessed, 2 monuments', [2, 3]],
  ['1890s, 2 persons', [1, 2]],
  ['1900s, 1 person', [1]],
])('"%s" opens its filter', async (name, expected) => {
  await openSummary();
  await press(name);
  expect(getRowNumbers()).toEqual(expected);
});

test('a chosen decade shows as a chip', async () => {
  await openSummary();
  await press('1890s, 2 persons');
  expect(screen.getByRole('button', { name: 'Died in the 1890s, 2' })).toBeSelected();
});

test('describes the whole catalog during a search', async () => {
  await openCatalog(MONUMENTS);
  await search('nobody');
  await press('Summary', 'radio');
  await press('Good, 1 monument');
  expect(getRowNumbers()).toEqual([1]);
});

test('counts the persons without a death date', async () => {
  await openSummary();
  expect(screen.getByText('1 person has no death date.')).toBeOnTheScreen();
});

test('explains the empty chart of decades', async () => {
  await openSummary([{}]);
  expect(screen.getByText('Enter a person’s death date to start this chart.')).toBeOnTheScreen();
});

test('an empty catalog shows the empty message', async () => {
  await openSummary([]);
  expect(screen.getByText('No monuments — tap Add')).toBeOnTheScreen();
});
