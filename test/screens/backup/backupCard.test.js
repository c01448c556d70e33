import { screen } from '@testing-library/react-native';
import { unzipSync } from 'fflate';
import { advanceTime, launchApp, press, setAppState } from '../../support/appDriver.js';
import { expectText, openSettingsWith } from '../../support/backupScreens.js';
import { buildCatalog, buildRecord, createSeededServices } from '../../support/builders.js';

const DATASET = {
  catalogs: [buildCatalog()],
  records: [buildRecord({ number: 4, photos: [{}] }), buildRecord({ number: 5 })],
  snippets: [],
  photoBytes: new Map([['monument-4_1.jpg', new Uint8Array(2_000_000)]]),
};

// Above the 100 MiB reserve there is room for the records, but not for the photo.
const LOW_SPACE = 100 * 2 ** 20 + 1_000_000;

async function openWithBackup() {
  const services = await openSettingsWith(DATASET);
  await press('Create backup now');
  return services;
}

/** Starts a backup that waits at its first photo until the returned function is called. */
async function startStalledBackup({ files }) {
  let resolveRead;
  jest.spyOn(files, 'readBytes').mockReturnValue(new Promise((resolve) => (resolveRead = resolve)));
  await press('Create backup now');
  return async function resumeBackup() {
    resolveRead(new Uint8Array(2_000_000));
    await advanceTime();
  };
}

test('a new backup is listed with its count and size', async () => {
  await openWithBackup();
  expectText('2 monuments and 1 photo');
  expectText('2 monuments · 2.0 MB');
});

test('the card warns that a backup in the app is lost with the device', async () => {
  await openSettingsWith(DATASET);
  expectText(/lost with the device/);
});

test('a backup is shared as a ZIP file', async () => {
  const { sharing } = await openWithBackup();
  await press(/^Share backup, Today/);
  expect(sharing.getShares()).toEqual([
    { path: expect.stringMatching(/\(2 monuments\)\.zip$/), mimeType: 'application/zip' },
  ]);
});

test('a backup is saved to a folder', async () => {
  const { files } = await openWithBackup();
  await press(/^Backup options/);
  await press('Save to folder');
  await advanceTime();
  expectText('Saved to “Downloads”');
  expect(Object.keys(unzipSync(files.getBytes(files.getSavedFiles()[0].uri)))).toHaveLength(2);
});

test('a backup is deleted after a confirmation', async () => {
  const { files } = await openWithBackup();
  await press(/^Backup options/);
  await press('Delete backup');
  expect(files.list('backups')).toHaveLength(1);
  await press('Delete backup');
  expect(files.list('backups')).toEqual([]);
  expect(screen.queryByText('2 monuments · 2.0 MB')).toBeNull();
});

test('a missing photo is named', async () => {
  const { files } = await openSettingsWith(DATASET);
  files.remove('photos/monument-4_1.jpg');
  await press('Create backup now');
  expectText('No. 4, photo 1 · Old Hill');
});

describe('without room for the photos', () => {
  async function failForSpace() {
    const services = await openSettingsWith(DATASET);
    services.files.setAvailableSpace(LOW_SPACE);
    await press('Create backup now');
    expectText('Not enough space for the backup');
    return services;
  }

  test('the backup can go straight to a folder', async () => {
    const { files } = await failForSpace();
    files.setNextDirectory('Memory card');
    await press('Save to folder');
    expectText('Backup saved to “Memory card”');
    expect([files.getSavedFiles().length, files.list('backups').length]).toEqual([1, 0]);
  });

  test('the photos can be left out', async () => {
    await failForSpace();
    await press('Leave photos out');
    expectText('2 monuments · 2 KB · no photos');
  });
});

describe('a running backup', () => {
  test('shows progress and keeps the screen awake', async () => {
    const services = await openSettingsWith(DATASET);
    await startStalledBackup(services);
    expect(screen.getByRole('progressbar', { name: 'Creating backup…' })).toBeOnTheScreen();
    expect(services.system.isKeptAwake()).toBe(true);
  });

  test('can be cancelled', async () => {
    const services = await openSettingsWith(DATASET);
    const resumeBackup = await startStalledBackup(services);
    await press('Cancel');
    await resumeBackup();
    expect(screen.getByRole('button', { name: 'Create backup now' })).toBeOnTheScreen();
    expect(services.files.list('backups')).toEqual([]);
  });

  test('asks before the screen closes', async () => {
    await startStalledBackup(await openSettingsWith(DATASET));
    await press('Back');
    expectText('Stop the backup?');
  });
});

describe('the last snapshot', () => {
  test('is shown after backgrounding', async () => {
    const services = await openSettingsWith(DATASET);
    expectText('No automatic snapshot yet');
    await setAppState(services, false);
    expectText(/^Automatic snapshot saved today at/);
  });

  test('is shown as failed on a full disk', async () => {
    const services = await openSettingsWith(DATASET);
    services.files.fillDisk();
    services.sqlite.failWrites('database or disk is full');
    await setAppState(services, false);
    expectText(/^Automatic snapshot failed today at/);
  });
});

describe('the catalogs list', () => {
  test('counts the monuments before the first backup', async () => {
    await launchApp(await createSeededServices({ records: DATASET.records }));
    expectText('2 monuments are not in a backup');
  });

  test('drops the reminder after a backup', async () => {
    await launchApp(await createSeededServices({ records: DATASET.records }));
    await press('Back up');
    await press('Create backup now');
    await press('Back');
    expect(screen.queryByRole('button', { name: 'Back up' })).toBeNull();
  });

  test('counts the monuments changed since the last backup', async () => {
    const services = await createSeededServices({ records: DATASET.records });
    services.sqlite.query(`INSERT INTO settings VALUES ('externalBackupVersion', '2')`);
    services.sqlite.query(`UPDATE monumentVersions SET dataVersion = 2 WHERE id = 'monument-4'`);
    await launchApp(services);
    expectText('1 monument changed since the last backup');
  });
});
