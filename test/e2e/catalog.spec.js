import { expect } from '@playwright/test';
import { createCatalog, test } from './fixtures.js';

test('a first launch is empty', async ({ page }) => {
  await expect(page.getByText('No catalogs yet')).toBeVisible();
});

test('a new catalog survives a reload', async ({ page }) => {
  await createCatalog(page, 'Old Hill');
  await page.reload();
  await expect(page.getByText('Old Hill')).toBeVisible();
});
