import { readFile } from 'node:fs/promises';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

const ofNumber = (number) => `(SELECT id FROM monuments WHERE number = ${number})`;

// What the colleague did after the two devices last shared the catalog.
const THEIR_EDITS = [
  `UPDATE epitaphBlocks SET script = 'hebrew', placement = 'front',
     lines = '["פ״נ","אשה חשובה מרת שרה","בת ר׳ יעקב הלוי","נפטרה כ״ג אייר תרנ״ב","תנצב״ה"]'
   WHERE monumentId = ${ofNumber(1)}`,
  "UPDATE monuments SET material = 'Sandstone', remarks = 'Leans to the east' WHERE number = 2",
  "UPDATE monuments SET lat = 50.09861, lon = 25.14133, accuracyM = 4, locationSource = 'gps' WHERE number = 3",
  "UPDATE monuments SET conditionNotes = 'Moss on the lower third' WHERE number BETWEEN 5 AND 11",
];

const MY_EDITS = [
  `UPDATE epitaphBlocks
   SET lines = '["פ״נ","אשה חשובה מרת שרה","בת ר׳ יצחק הלוי","נפטרה כ״ג אייר תרנ״ב לפ״ק","תנצב״ה"]'
   WHERE monumentId = ${ofNumber(1)} AND "order" = 0`,
  "UPDATE monuments SET material = 'Limestone', remarks = 'Found face down, raised in May' WHERE number = 2",
  "UPDATE monuments SET lat = 50.0987, lon = 25.1412, accuracyM = NULL, locationSource = 'manual' WHERE number = 3",
  "UPDATE monuments SET conditionNotes = '' WHERE number BETWEEN 5 AND 11",
  'DELETE FROM monuments WHERE number > 26',
  `INSERT INTO monuments SELECT 'mine-' || number, catalogId, number + 26, '', NULL, NULL, NULL,
     'none', NULL, NULL, NULL, '', '', '', NULL, '', '', '', 0, createdAt, updatedAt
   FROM monuments WHERE number <= 5`,
];

async function openSendScreen(page) {
  await page.getByRole('button', { name: /^Options for/ }).click();
  await getButton(page, 'Send catalog').click();
  await getButton(page, 'Create file').waitFor();
}

async function createSentFile(page) {
  await openSendScreen(page);
  const download = page.waitForEvent('download');
  await getButton(page, 'Create file').click();
  const buffer = await readFile(await (await download).path());
  return { name: (await download).suggestedFilename(), mimeType: 'application/zip', buffer };
}

async function chooseFile(page, file) {
  await getButton(page, 'Import catalog').click();
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (await chooser).setFiles(file);
}

export const scenarios = {
  async send({ page, dev, capture }) {
    await dev.loadSampleCatalog('large', { monumentCount: 12 });
    await openSendScreen(page);
    await capture('options');
    await getButton(page, 'Create file').click();
    await getButton(page, 'Share').waitFor();
    await capture('done');
    await dev.fillDisk();
    await page.getByRole('switch').click();
    await getButton(page, 'Create file').click();
    await page.getByText('Not enough space').waitFor();
    await capture('full');
  },

  async file({ page, dev, capture }) {
    await chooseFile(page, { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('x') });
    await page.getByText('Nothing was imported').waitFor();
    await capture('refused');
    await dev.loadSampleCatalog('small');
    await dev.loadSampleCatalog('large', { monumentCount: 8 });
    await getButton(page, 'Settings and backup').click();
    await getButton(page, 'Create backup now').click();
    await page.getByText('13 monuments ·').first().waitFor();
    await dev.restartApp();
    await getButton(page, 'Import catalog').click();
    await capture('backups');
    await page.getByRole('button', { name: /^Backup from/ }).click();
    await page.getByText('Nothing to import').waitFor();
    await capture('identical');
    await dev.stallDatabase();
    await page.getByRole('combobox', { name: 'Import into' }).selectOption('A new catalog');
    await page.getByText('Comparing with this device…').waitFor();
    await capture('comparing');
    await dev.stallDatabase(false);
    await page.getByText('It will be called').waitFor();
    await capture('copy');
  },

  async many({ page, dev, capture }) {
    await dev.loadSampleCatalog('small', { monumentCount: 30 });
    await dev.executeSql("UPDATE catalogs SET notes = 'Ключ у сторожа, дом 4'");
    const file = await createSentFile(page);
    await dev.executeSql("UPDATE catalogs SET notes = 'The key is with the caretaker'");
    await dev.executeSql('UPDATE monuments SET number = number + 100');
    await dev.executeSql('UPDATE monuments SET number = 131 - number');
    await chooseFile(page, file);
    await getButton(page, 'Review 31 differences').click();
    await capture('start');
    await page.getByRole('radio', { name: 'Keep both' }).click();
    await page.getByRole('radio', { name: 'Theirs: No. 30' }).click();
    await getButton(page, 'Next to choose').click();
    await capture('next');
  },

  async import({ page, dev, capture }) {
    await dev.loadSampleCatalog('medium', { monumentCount: 40 });
    for (const sql of THEIR_EDITS) await dev.executeSql(sql);
    const file = await createSentFile(page);
    for (const sql of MY_EDITS) await dev.executeSql(sql);
    await chooseFile(page, file);
    const reviewButton = page.getByRole('button', { name: /^Review/ });
    await reviewButton.waitFor();
    await capture('preview');
    await reviewButton.click();
    await page.getByRole('radio', { name: 'Theirs: Sandstone' }).click();
    await capture('differences', { height: 1500 });
    await getButton(page, 'Keep mine for the rest').click();
    await capture('chosen');
    await dev.stallDatabase();
    await getButton(page, 'Import').click();
    await capture('busy');
    await dev.stallDatabase(false);
    await page.getByText('Import complete').waitFor();
    await capture('result');
  },
};
