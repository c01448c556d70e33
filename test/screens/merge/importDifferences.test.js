import { screen, within } from '@testing-library/react-native';
import { MERGEABLE_FIELDS } from '../../../src/merge/mergeableFields.js';
import { describeDifference } from '../../../src/screens/ImportCatalog/describeDifference.js';
import { press } from '../../support/appDriver.js';
import { launchInDifferences, pressAndWait } from './importDriver.js';

const LOCAL = [
  { number: 1, material: 'Granite' },
  { number: 2, material: 'Basalt' },
];
const INCOMING = [
  { number: 1, material: 'Marble' },
  { number: 2, material: 'Slate' },
];

async function importMaterials({ sqlite }) {
  await pressAndWait('Import');
  return sqlite.query('SELECT material FROM monuments ORDER BY number').map((row) => row.material);
}

describe('choices', () => {
  test('cannot be skipped', async () => {
    await launchInDifferences(LOCAL, INCOMING);
    await press('Theirs: Marble', 'radio');
    expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
  });

  test('apply one by one', async () => {
    const services = await launchInDifferences(LOCAL, INCOMING);
    await press('Theirs: Marble', 'radio');
    await press('Mine: Basalt', 'radio');
    expect(await importMaterials(services)).toEqual(['Marble', 'Basalt']);
  });

  test('“Take all theirs” takes every value', async () => {
    const services = await launchInDifferences(LOCAL, INCOMING);
    await press('Take all theirs');
    expect(await importMaterials(services)).toEqual(['Marble', 'Slate']);
  });

  test('a shortcut leaves a single choice alone', async () => {
    const services = await launchInDifferences(LOCAL, INCOMING);
    await press('Theirs: Slate', 'radio');
    await press('Keep mine for the rest');
    expect(await importMaterials(services)).toEqual(['Granite', 'Slate']);
  });

  test('“Keep all mine” changes nothing and offers no undo', async () => {
    await launchInDifferences(LOCAL, INCOMING);
    await press('Keep all mine');
    await pressAndWait('Import');
    expect(screen.getByText('Nothing was changed')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Undo import' })).toBeNull();
  });

  test('“Keep both” joins two remarks', async () => {
    const { sqlite } = await launchInDifferences([{ remarks: 'Leans' }], [{ remarks: 'Ivy' }]);
    await press('Keep both', 'radio');
    await pressAndWait('Import');
    expect(sqlite.query('SELECT remarks FROM monuments')).toEqual([{ remarks: 'Leans\nIvy' }]);
  });

  test('survive a step back to the preview', async () => {
    await launchInDifferences(LOCAL, INCOMING);
    await press('Theirs: Marble', 'radio');
    await press('Back');
    await press('Review 2 differences');
    expect(screen.getByText('1 of 2 chosen')).toBeOnTheScreen();
  });

  test('are not discarded without a question', async () => {
    await launchInDifferences(LOCAL, INCOMING);
    await press('Theirs: Marble', 'radio');
    await press('Back');
    await press('Back');
    expect(screen.getByText('Discard your choices?')).toBeOnTheScreen();
  });
});

test('a change after the comparison leads back to a new preview', async () => {
  const { sqlite } = await launchInDifferences(LOCAL, INCOMING);
  await press('Take all theirs');
  sqlite.query("UPDATE monuments SET material = 'Slate' WHERE number = 2");
  sqlite.query("UPDATE settings SET value = value + 1 WHERE key = 'dataVersion'");
  await pressAndWait('Import');
  expect(screen.getByText(/^Your records changed after the comparison/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Review 1 difference' })).toBeOnTheScreen();
});

describe('wording', () => {
  test('every field has a label', () => {
    const unlabelledFields = Object.values(MERGEABLE_FIELDS)
      .flat()
      .filter((field) => !describeDifference({ entityType: 'catalog', field }).fieldLabel);
    expect(unlabelledFields).toEqual([]);
  });

  test('a date shows its computed mark and its person', async () => {
    await launchInDifferences(
      [{ persons: [{ givenName: 'Sara', deathDate: '1892' }] }],
      [{ persons: [{ deathDate: '1892-05-20', isDeathDateComputed: true }] }],
    );
    const card = within(screen.getByLabelText('Death date, No. 1 · Sara'));
    expect(card.getByText('20 May 1892 (computed)')).toBeOnTheScreen();
  });

  test('a number says when another monument has it', async () => {
    await launchInDifferences([{ number: 1 }, { number: 2 }], [{ id: 'monument-1', number: 2 }]);
    expect(screen.getByText(/^Another of your monuments has No\. 2/)).toBeOnTheScreen();
  });
});

describe('an epitaph', () => {
  beforeEach(() =>
    launchInDifferences(
      [{ epitaphBlocks: [{ lines: ['פ״נ', 'שרה בת לוי', 'Sara Levin'] }] }],
      [{ epitaphBlocks: [{ lines: ['פ״נ', 'שרה בת דוד', 'Sara Levin'] }] }],
    ),
  );

  test('marks only the differing line', () => {
    const mine = within(screen.getByRole('radio', { name: /^Mine.*Differing lines: 2$/s }));
    expect(mine.getByTestId('differing-line')).toHaveTextContent(/שרה בת לוי/);
  });

  test('shows each line in its own direction', () => {
    expect(screen.getByText(/שרה בת דוד/)).toHaveStyle({ writingDirection: 'rtl' });
    expect(screen.getAllByText(/Sara Levin/)[0]).toHaveStyle({ writingDirection: 'ltr' });
  });
});

test('mounts a bounded number of cards for 2,000 differences', async () => {
  const createFields = (material) =>
    Array.from({ length: 2000 }, (_, index) => ({ number: index + 1, material }));
  await launchInDifferences(createFields('Granite'), createFields('Marble'));
  await press('Take all theirs');
  expect(screen.getByText('2,000 of 2,000 chosen')).toBeOnTheScreen();
  expect(screen.getAllByText('Marble').length).toBeLessThan(30);
});
