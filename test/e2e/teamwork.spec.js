import { expect } from '@playwright/test';
import {
  addFirstPhoto,
  createCatalog,
  downloadFile,
  exportRows,
  getButton,
  getInput,
  goBack,
  test,
} from './fixtures.js';

const openCatalog = (page) => page.getByRole('button', { name: /^Old Hill, / }).click();

async function addMonument(page, material) {
  await getButton(page, 'Add monument').click();
  await addFirstPhoto(page);
  await getInput(page, 'Material').fill(material);
  await goBack(page);
}

async function editFirstMonument(page, label, value) {
  await page.getByRole('button', { name: /^Monument 1,/ }).click();
  await getInput(page, label).fill(value);
  await goBack(page);
}

async function chooseFile(page, path) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Choose a file').click(),
  ]);
  await fileChooser.setFiles(path);
}

async function createBackupFile(page) {
  await getButton(page, 'Settings and backup').click();
  await getButton(page, 'Create backup now').click();
  const path = await downloadFile(page, /^Share backup/);
  await goBack(page);
  return path;
}

async function restoreBackupFile(page, path) {
  await getButton(page, 'Restore from backup').click();
  await chooseFile(page, path);
  await getButton(page, 'Restore').click();
  await getButton(page, 'Go to catalogs').click();
}

async function sendCatalog(page) {
  await getButton(page, 'Catalog options').click();
  await getButton(page, 'Send catalog').click();
  return downloadFile(page, 'Create file');
}

async function importCatalogFile(page, path, choiceLabel) {
  await getButton(page, 'Catalog options').click();
  await getButton(page, 'Import into this catalog').click();
  await chooseFile(page, path);
  await getButton(page, 'Review 1 difference').click();
  await page.getByRole('radio', { name: choiceLabel }).click();
  await getButton(page, 'Import').click();
  await getButton(page, 'Open catalog').click();
}

test('edits on a restored second installation merge into the first', async ({
  page,
  secondPage,
}) => {
  await createCatalog(page, 'Old Hill');
  await addMonument(page, 'sandstone');
  await goBack(page);
  await restoreBackupFile(secondPage, await createBackupFile(page));

  await openCatalog(page);
  await editFirstMonument(page, 'Remarks', 'Leans left');
  await addMonument(page, 'granite');
  await openCatalog(secondPage);
  await editFirstMonument(secondPage, 'Material', 'limestone');
  await addMonument(secondPage, 'marble');
  await importCatalogFile(page, await sendCatalog(secondPage), 'Theirs: limestone');

  expect(await exportRows(page)).toMatchObject([
    { No: 1, Material: 'limestone', PhotoCount: 1, Remarks: 'Leans left' },
    { No: 2, Material: 'granite', PhotoCount: 1 },
    { No: 3, Material: 'marble', PhotoCount: 1, Remarks: 'Renumbered from 2 to 3 on import.' },
  ]);
});
