import { buildDataFile, toBytes } from '../../../test/support/dataFiles.js';

const click = (page, name) => page.getByRole('button', { name, exact: true }).last().click();

async function openSettings({ page, dev }, size = 'small') {
  await dev.loadSampleCatalog(size);
  await click(page, 'Settings and backup');
}

async function createBackup(page) {
  await click(page, 'Create backup now');
  await page.getByText('Backup created').waitFor();
}

async function chooseFile(page, name, content) {
  const chooserPromise = page.waitForEvent('filechooser');
  await click(page, 'Choose a file');
  const buffer = Buffer.from(toBytes(content));
  await (await chooserPromise).setFiles({ name, mimeType: 'application/json', buffer });
}

async function takeSnapshot(page) {
  for (const visibilityState of ['hidden', 'visible']) {
    await page.evaluate((value) => {
      Object.defineProperty(globalThis.document, 'visibilityState', { value, configurable: true });
      globalThis.document.dispatchEvent(new Event('visibilitychange'));
    }, visibilityState);
  }
}

function buildFileWithoutPhotos() {
  const document = buildDataFile();
  document.photos = Array.from({ length: 8 }, (_, order) => ({
    ...document.photos[0],
    id: `photo-${order}`,
    fileName: `monument-1_${order + 1}.jpg`,
    order,
  }));
  return document;
}

export const scenarios = {
  async card({ page, dev, capture }) {
    await openSettings({ page, dev });
    await capture('first');
    await takeSnapshot(page);
    await createBackup(page);
    await dev.fillDisk();
    await click(page, 'Create backup now');
    await page.getByText('Not enough space for the backup').waitFor();
    await capture('no-space');
    await dev.fillDisk(false);
    await click(page, 'Leave photos out');
    await page.getByText(/without photos/).waitFor();
    await capture('list');
    await page
      .getByRole('button', { name: /^Backup options/ })
      .first()
      .click();
    await capture('menu');
    await click(page, 'Delete backup');
    await page.getByText('Delete this backup?').waitFor();
    await capture('delete');
  },

  async busy({ page, dev, capture }) {
    await openSettings({ page, dev });
    await createBackup(page);
    await dev.stallDatabase();
    await click(page, 'Create backup now');
    await page.getByText('Creating backup…').waitFor();
    await capture('creating');
    await click(page, 'Back');
    await page.getByText('Stop the backup?').waitFor();
    await capture('leave');
    await click(page, 'Keep going');
    await dev.stallDatabase(false);
    await click(page, 'Restore from backup');
    await chooseFile(page, 'data.json', buildDataFile());
    await page.getByText('Restoring replaces all current data').waitFor();
    await dev.stallDatabase();
    await click(page, 'Replace all data');
    await page.getByText('Restoring…').waitFor();
    await capture('restoring');
  },

  async checking({ page }) {
    await click(page, 'Restore from backup');
    // The check lasts as long as the file chooser gets no answer.
    const chooserPromise = page.waitForEvent('filechooser');
    await click(page, 'Choose a file');
    await chooserPromise;
    await page.getByText('Checking the file…').waitFor();
  },

  async saving({ page, dev }) {
    await openSettings({ page, dev });
    await createBackup(page);
    await page.evaluate(() => {
      globalThis.devControls.services.files.pickDirectory = () => new Promise(() => {});
    });
    await page.getByRole('button', { name: /^Backup options/ }).click();
    await click(page, 'Save to folder');
    await page.getByText('Saving to folder…').waitFor();
  },

  async reminder({ page, dev }) {
    await dev.loadSampleCatalog('small');
    await page.getByText(/not in a backup/).waitFor();
  },

  async 'new-phone'({ page, capture }) {
    await click(page, 'Restore from backup');
    await capture('empty');
    await chooseFile(page, 'data.json', { ...buildDataFile(), schemaVersion: 2 });
    await page.getByText(/newer version/).waitFor();
    await capture('refused');
    await chooseFile(page, 'Кладбище в Бродах, итоговая копия (2).json', buildDataFile());
    await page.getByText('Restoring replaces all current data').waitFor();
    await capture('confirm');
  },

  async restore({ page, dev, capture }) {
    await openSettings({ page, dev });
    await takeSnapshot(page);
    await createBackup(page);
    await click(page, 'Restore from backup');
    await capture('sources');
    await chooseFile(page, 'data.json', buildFileWithoutPhotos());
    await page.getByText('Restoring replaces all current data').waitFor();
    await capture('confirm');
    await click(page, 'Replace all data');
    await page.getByText('Restore complete').waitFor();
    await capture('report');
    await click(page, 'Go to catalogs');
    await click(page, 'Settings and backup');
    await page.getByText('Kept for undo').waitFor();
    await capture('undo', { height: 1500 });
    await click(page, 'Discard the kept data');
    await page.getByText(/nowhere else/).waitFor();
    await capture('discard');
  },

  async recovery({ page, dev, capture }) {
    await openSettings({ page, dev });
    await takeSnapshot(page);
    await page.getByText(/Automatic snapshot saved/).waitFor();
    await dev.loadSampleCatalog('small', { name: 'Newer', seed: 9 });
    await page.getByText('Newer').waitFor();
    await dev.corruptDatabase();
    await dev.restartApp();
    await page.getByText(/^Snapshot from/).waitFor();
    await capture('plan');
    await dev.stallDatabase();
    await click(page, 'Recover catalogs');
    await page.getByText('Recovering…').waitFor();
    await capture('busy');
    await dev.stallDatabase(false);
    await page.getByText('Recovery complete').waitFor();
    await capture('report');
  },

  async unreadable({ page, dev, capture }) {
    await page.getByText('No catalogs yet').waitFor();
    await dev.failReads();
    await dev.restartApp();
    await page.getByText('Your catalogs could not be opened').waitFor();
    await capture('failure');
    await click(page, 'Still not opening?');
    await page.getByText('Recover your catalogs').waitFor();
    await capture('recover');
  },

  async 'open-failure'({ page, dev }) {
    await dev.executeSql('PRAGMA user_version = 2');
    await page.getByText('Lapidarium needs an update').waitFor();
  },
};
