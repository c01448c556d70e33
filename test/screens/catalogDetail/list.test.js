import { screen } from '@testing-library/react-native';
import * as monumentQueries from '../../../src/database/monumentQueries.js';
import * as matchExcerpt from '../../../src/screens/CatalogDetail/MatchExcerpt.js';
import { advanceTime, getInput, press, setText, typeText } from '../../support/appDriver.js';
import { getRowNumbers, openCatalog, scrollToRow, search } from './catalogDriver.js';

const MONUMENTS = [
  {
    condition: 'good',
    photos: [{}],
    persons: [{ givenName: 'Moshe', surname: 'Levin', deathDate: '1892-05-20' }],
    epitaphBlocks: [{ lines: ['Hier ruht', 'ein guter Mann'] }],
  },
  { condition: 'damaged', persons: [{ givenName: 'Sara', surname: 'Levin' }, {}] },
  { plotRef: 'B / 3 / 12' },
];

const createBlanks = (count) => new Array(count).fill({});

afterEach(() => {
  jest.restoreAllMocks();
});

describe('a row', () => {
  test.each([
    'Monument 1, Moshe Levin, died 20 May 1892, Good',
    'Monument 2, Sara Levin, 2 persons, Damaged',
    'Monument 3, No name yet, B / 3 / 12, Not assessed',
  ])('reads "%s"', async (name) => {
    await openCatalog(MONUMENTS);
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('shows the edit that was just made', async () => {
    await openCatalog(MONUMENTS);
    await press(/^Monument 1, /);
    await setText('Surname', 'Stern');
    await press('Back');
    expect(screen.getByText('Moshe Stern')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  test('a chip shows its count and lists those monuments', async () => {
    await openCatalog(MONUMENTS);
    await press('No photo, 2');
    expect(getRowNumbers()).toEqual([2, 3]);
  });

  test('a second tap on a chip clears it', async () => {
    await openCatalog(MONUMENTS);
    await press('Damaged, 1');
    await press('Damaged, 1');
    expect(getRowNumbers()).toEqual([1, 2, 3]);
  });

  test('a finished step says so', async () => {
    await openCatalog([{ photos: [{}] }]);
    await press('No photo, 0');
    expect(screen.getByText('Every monument has a photo')).toBeOnTheScreen();
  });

  test('the filter and the search are kept on return', async () => {
    await openCatalog(MONUMENTS);
    await search('levin');
    await press('No photo, 1');
    await press(/^Monument 2, /);
    await press('Back');
    expect(getInput('Search names and epitaphs')).toHaveDisplayValue('levin');
    expect(getRowNumbers()).toEqual([2]);
  });

  test('the editor’s arrows follow the filter', async () => {
    await openCatalog([{}, { photos: [{}] }, {}]);
    await press('No photo, 2');
    await press(/^Monument 1, /);
    await press('Next monument');
    expect(getInput('Number')).toHaveDisplayValue('3');
  });
});

describe('search', () => {
  test('shows the matching line with its number', async () => {
    await openCatalog(MONUMENTS);
    await search('guter');
    expect(screen.getByText('Line 2')).toBeOnTheScreen();
    expect(screen.getByText(/ein guter Mann$/)).toBeOnTheScreen();
  });

  test('without results offers all monuments', async () => {
    await openCatalog(MONUMENTS);
    await search('nobody');
    await press('Show all monuments');
    expect(getRowNumbers()).toEqual([1, 2, 3]);
  });

  test('without results in a filter offers to search beyond it', async () => {
    await openCatalog(MONUMENTS);
    await press('No photo, 2');
    await search('moshe');
    await press('Search all monuments');
    expect(getRowNumbers()).toEqual([1]);
  });

  test('explains that punctuation is ignored', async () => {
    await openCatalog(MONUMENTS);
    await search('[...]');
    expect(screen.getByText(/^Search ignores punctuation/)).toBeOnTheScreen();
  });
});

describe('a long list', () => {
  test('scrolls to the last of 5,000 rows with a bounded number mounted', async () => {
    await openCatalog(createBlanks(5000));
    const mountedCounts = [getRowNumbers().length];
    for (const loadedCount of [30, 60, 120, 240, 480, 960, 1920, 3840, 5000]) {
      await scrollToRow(loadedCount - 9);
      mountedCounts.push(getRowNumbers().length);
    }
    expect(getRowNumbers()).toContain(5000);
    expect(Math.max(...mountedCounts)).toBeLessThan(40);
  });

  test('reaches the latest monument in one tap', async () => {
    await openCatalog(createBlanks(100));
    await press('Latest first');
    expect(getRowNumbers()).toContain(100);
  });

  test('keeps its position on return', async () => {
    await openCatalog(createBlanks(100));
    await scrollToRow(21);
    await scrollToRow(45);
    await press(/^Monument 48, /);
    await setText('Remarks', 'Leans');
    await press('Back');
    expect(getRowNumbers()).toContain(48);
    expect(getRowNumbers()).not.toContain(1);
  });
});

test('typing in the editor renders no row', async () => {
  // Every render of a row calls this hook.
  const rowRenderSpy = jest.spyOn(matchExcerpt, 'useMatchExcerpt');
  await openCatalog(MONUMENTS);
  await press(/^Monument 1, /);
  expect(rowRenderSpy).toHaveBeenCalled();
  rowRenderSpy.mockClear();

  await typeText('Surname', 'Stern', { intervalMs: 300 });
  await advanceTime(1000);

  expect(rowRenderSpy).not.toHaveBeenCalled();
});

test('the first rows do not wait for the counts', async () => {
  const countSpy = jest.spyOn(monumentQueries, 'countMonuments');
  countSpy.mockReturnValue(new Promise(() => {}));
  await openCatalog(MONUMENTS);
  expect(countSpy).toHaveBeenCalled();
  expect(getRowNumbers()).toEqual([1, 2, 3]);
});

test.each([
  ['List', 'listMonumentRows'],
  ['Plan', 'listMonumentPositions'],
  ['Summary', 'countPersonsByDeathDecade'],
])('the %s view shows that it is loading', async (view, queryName) => {
  jest.spyOn(monumentQueries, queryName).mockReturnValue(new Promise(() => {}));
  await openCatalog(MONUMENTS);
  await press(view, 'radio');
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('a failed read can be tried again', async () => {
  jest.spyOn(monumentQueries, 'listMonumentRows').mockRejectedValueOnce(new Error('I/O error'));
  await openCatalog(MONUMENTS);
  await press('Try again');
  expect(getRowNumbers()).toEqual([1, 2, 3]);
});
