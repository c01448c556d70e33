import { readFile } from 'node:fs/promises';
import { test as baseTest, expect } from '@playwright/test';
import { read, utils } from 'xlsx';
import { openApp } from '../../scripts/preview/openApp.js';

/**
 * Opens the empty app in `page` and calls `runTest` with its dev controls. Fails on an uncaught
 * error, and on a request outside the preview's origin, which is also blocked.
 */
async function runInApp(page, runTest) {
  const { origin } = new URL(process.env.PREVIEW_URL);
  const externalUrls = [];
  const pageErrors = [];
  await page.context().route(
    (url) => url.origin !== origin,
    (route) => {
      externalUrls.push(route.request().url());
      return route.abort();
    },
  );
  page.on('websocket', (webSocket) => externalUrls.push(webSocket.url()));
  page.on('pageerror', (error) => pageErrors.push(error.stack));

  await runTest(await openApp(page, process.env.PREVIEW_URL));

  expect({ externalUrls, pageErrors }).toEqual({ externalUrls: [], pageErrors: [] });
}

/**
 * Every journey starts in the empty app and gets the dev controls as `dev`. `secondPage` is another
 * empty installation, in a browser context with its own storage.
 */
export const test = baseTest.extend({
  dev: [({ page }, runTest) => runInApp(page, runTest), { auto: true }],
  secondPage: async ({ browser }, runTest) => {
    const page = await browser.newPage();
    await runInApp(page, () => runTest(page));
    await page.close();
  },
});

export const getButton = (page, name) => page.getByRole('button', { name, exact: true });
export const getInput = (page, name) => page.getByRole('textbox', { name, exact: true });
export const goBack = (page) => page.getByRole('button', { name: /back$/i }).click();

export async function createCatalog(page, name) {
  await page.getByRole('button', { name: 'New catalog' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByText('No monuments — tap Add').waitFor();
}

export async function addFirstPhoto(page) {
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Photo 1, main').waitFor();
}

/** Clicks the button `name` and returns the path of the file that it downloads. */
export async function downloadFile(page, name) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, name).click(),
  ]);
  return download.path();
}

/** Exports the open catalog and returns the rows of the workbook's first sheet. */
export async function exportRows(page) {
  await getButton(page, 'Export to Excel').click();
  const { Sheets, SheetNames } = read(await readFile(await downloadFile(page, 'Create file')));
  return utils.sheet_to_json(Sheets[SheetNames[0]]);
}
