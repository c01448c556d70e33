import {
  countMonuments,
  countPersonsByDeathDecade,
  getAdjacentMonumentIds,
  listMonumentPositions,
  listMonumentRows,
} from '../../../src/database/monumentQueries.js';
import { openSeededDatabase } from '../../support/openSeededDatabase.js';

const MONUMENTS = [
  {
    number: 10,
    condition: 'good',
    lat: 0,
    lon: 0,
    photos: [{}],
    persons: [{ surname: 'Levin', deathDate: '1899-12-31' }, { deathDate: '1900' }],
    epitaphBlocks: [{ lines: ['פ״נ'] }],
  },
  { number: 2, condition: 'damaged', persons: [{ surname: 'Levin', deathDate: '1890-01' }, {}] },
  { number: 7, photos: [{}], epitaphBlocks: [{ lines: [' '] }] },
  { number: 8, catalogId: 'catalog-2', persons: [{ deathDate: '1895' }] },
];

let database;

beforeAll(async () => {
  database = await openSeededDatabase(MONUMENTS);
});

const runQuery = (query, options) =>
  database.read((connection) => query(connection, { catalogId: 'catalog-1', ...options }));
const createFilter = (category, searchText = '') => ({ category, searchText });

async function listNumbers(options) {
  const rows = await runQuery(listMonumentRows, options);
  return rows.map((row) => row.number);
}

test('lists the rows of one catalog by ascending number', async () => {
  expect(await listNumbers()).toEqual([2, 7, 10]);
});

test('a descending page starts at the highest number', async () => {
  expect(await listNumbers({ isDescending: true, limit: 2 })).toEqual([10, 7]);
});

test.each([
  ['noEpitaph', [2, 7]],
  ['noPhoto', [2]],
  ['noLocation', [2, 7]],
  ['damaged', [2]],
  ['notAssessed', [7]],
  [1890, [2, 10]],
  [1900, [10]],
  [0, []],
])('the category %s lists %j', async (category, expected) => {
  expect(await listNumbers({ filter: createFilter(category) })).toEqual(expected);
});

test('a search applies within the category', async () => {
  expect(await listNumbers({ filter: createFilter('good', 'levin') })).toEqual([10]);
});

test('counts every category', async () => {
  expect(await runQuery(countMonuments)).toEqual({
    all: 3,
    noEpitaph: 2,
    noPhoto: 1,
    noLocation: 2,
    good: 1,
    damaged: 1,
    fragmentary: 0,
    illegible: 0,
    lost: 0,
    notAssessed: 1,
  });
});

test('counts follow the search and include the chosen decade', async () => {
  const counts = await runQuery(countMonuments, { filter: createFilter(1900, 'levin') });
  expect(counts).toMatchObject({ all: 2, noEpitaph: 1, 1900: 1 });
});

test('counts every person by decade of death', async () => {
  const counts = await database.read((connection) =>
    countPersonsByDeathDecade(connection, 'catalog-1'),
  );
  expect(counts).toEqual([
    { decade: null, personCount: 1 },
    { decade: 1890, personCount: 2 },
    { decade: 1900, personCount: 1 },
  ]);
});

test('positions follow the filter', async () => {
  expect(await runQuery(listMonumentPositions, { filter: createFilter('good') })).toEqual([
    { number: 10, lat: 0, lon: 0, condition: 'good' },
  ]);
});

test.each([
  ['skip gaps in the numbers', { number: 7 }, 'monument-2', 'monument-10'],
  ['are null at an end', { number: 10 }, 'monument-7', null],
  ['follow the filter', { number: 2, filter: createFilter('all', 'levin') }, null, 'monument-10'],
  [
    'exist for a monument that has left the filter',
    { number: 7, filter: createFilter('noPhoto') },
    'monument-2',
    null,
  ],
])('adjacent monuments %s', async (_, options, previousId, nextId) => {
  expect(await runQuery(getAdjacentMonumentIds, options)).toEqual({ previousId, nextId });
});
