import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions } from 'react-native';
import { killAndRelaunchApp, launchApp, press } from '../../support/appDriver.js';
import { buildRecord, createSeededServices } from '../../support/builders.js';
import { findAccessibilityFaults } from '../../support/findAccessibilityFaults.js';
import {
  chooseFile,
  launchInImport,
  launchInPreview,
  pressAndWait,
} from '../merge/importDriver.js';
import { buildDataset } from '../../support/mergeDevices.js';

async function launchWithCatalog() {
  const record = buildRecord({
    lat: 50,
    lon: 25,
    photos: [{}],
    persons: [{ givenName: 'Lea', deathDate: '1892' }],
  });
  return launchApp(await createSeededServices({ records: [record, buildRecord({ number: 2 })] }));
}

/** Checks the first screen and the one after each step: a button's name, or `[name, role]`. */
async function collectFaults(steps) {
  const faults = findAccessibilityFaults();
  for (const step of steps) {
    await (Array.isArray(step) ? press(...step) : pressAndWait(step));
    faults.push(...findAccessibilityFaults().map((fault) => `After ${step}: ${fault}`));
  }
  return faults;
}

const OPEN_CATALOG = /^Old Hill, /;
const OPEN_MENU = 'Options for Old Hill';
const OPEN_SETTINGS = 'Settings and backup';

beforeEach(() => Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } }));

describe('every control has a role and a label', () => {
  test.each([
    ['the catalog sheets', [OPEN_MENU, 'Rename', 'Cancel', OPEN_MENU, 'Delete']],
    ['the catalog form', ['New catalog', 'Save']],
    ['a catalog', [OPEN_CATALOG, ['Plan', 'radio'], ['Summary', 'radio'], 'Catalog options']],
    ['export', [OPEN_CATALOG, 'Export to Excel', 'Create file']],
    ['sending', [OPEN_MENU, 'Send catalog', 'Create file']],
    ['settings', [OPEN_SETTINGS, /^Recorded by/]],
    ['the backup sheets', [OPEN_SETTINGS, 'Create backup now', /^Backup options/, 'Delete backup']],
    [
      'restore',
      [
        OPEN_SETTINGS,
        'Create backup now',
        'Restore from backup',
        /^Backup from/,
        'Replace all data',
        'Go to catalogs',
        OPEN_SETTINGS,
        'Discard the kept data',
      ],
    ],
    ['About', [OPEN_SETTINGS, 'About Lapidarium', /^Open-source licences/, /^fflate/]],
  ])('in %s', async (area, steps) => {
    await launchWithCatalog();
    expect(await collectFaults(steps)).toEqual([]);
  });

  test('at first launch', async () => {
    await launchApp();
    expect(await collectFaults(['Restore from backup', 'Back', 'Import catalog'])).toEqual([]);
  });

  test('in an import', async () => {
    await launchInPreview([{ number: 1, remarks: 'Leaning' }], [{ number: 1, remarks: 'Fallen' }]);
    expect(await collectFaults([/^Review/, 'Keep all mine', 'Import'])).toEqual([]);
  });

  test('in a recovery', async () => {
    const services = await launchWithCatalog();
    services.sqlite.corrupt();
    await killAndRelaunchApp(services);
    expect(await collectFaults([/^Recover /])).toEqual([]);
  });
});

test('a refusal is announced with its reason', async () => {
  const services = await launchInImport(buildDataset([]));
  await chooseFile(services, { bytes: new Uint8Array([1, 2, 3]) });
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Nothing was imported\. This file is not a Lapidarium backup\./),
  );
});

test('a switch row reports its state', async () => {
  await launchWithCatalog();
  await press(OPEN_MENU);
  await press('Send catalog');
  await press('Include photos', 'switch');
  expect(screen.getByRole('switch', { name: 'Include photos' })).not.toBeChecked();
});
