import { expect } from '@playwright/test';
import {
  addFirstPhoto,
  createCatalog,
  exportRows,
  getButton,
  getInput,
  goBack,
  test,
} from './fixtures.js';

async function addMonumentWithPhoto(page) {
  await createCatalog(page, 'Old Hill');
  await getButton(page, 'Add monument').click();
  await addFirstPhoto(page);
}

async function addPerson(page) {
  await getButton(page, 'Add person').click();
  await getInput(page, 'Given name').fill('Moshe');
  await getInput(page, 'Surname').fill('Levin');
  await getInput(page, 'Death date').fill('20.05.1892');
}

async function transcribeEpitaph(page) {
  await getButton(page, 'Transcribe epitaph').click();
  await getInput(page, 'Line 1').fill('פ״נ');
  await getInput(page, 'Line 1').press('Enter');
  await getInput(page, 'Line 2').fill('משה בן יצחק');
  await goBack(page);
}

test('a stone goes from the empty app to a workbook', async ({ page }) => {
  await addMonumentWithPhoto(page);
  await page.getByText(/^50\.098\d+/).waitFor();
  await addPerson(page);
  await transcribeEpitaph(page);
  await goBack(page);

  expect(await exportRows(page)).toMatchObject([
    {
      Catalog: 'Old Hill',
      No: 1,
      Lat: expect.closeTo(50.0985, 3),
      Lon: expect.closeTo(25.1413, 3),
      Persons: expect.stringContaining('Moshe Levin'),
      DeathDate: '1892-05-20',
      Epitaph: '[front]\n1 פ״נ\n2 משה בן יצחק',
      Photos: expect.stringMatching(/_1\.jpg$/),
    },
  ]);
});

test('a photo survives a reload', async ({ page, dev }) => {
  await addMonumentWithPhoto(page);
  await page.getByText('Saved', { exact: true }).waitFor();
  await dev.waitUntilPersisted();
  await page.reload();
  await page.getByRole('button', { name: /^Old Hill, / }).click();
  await page.getByRole('button', { name: /^Monument 1,/ }).click();

  await expect(getButton(page, 'Photo 1, main').locator('img')).toHaveJSProperty(
    'naturalHeight',
    360,
  );
});
