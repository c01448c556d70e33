export const scenarios = {
  async empty({ page }) {
    await page.getByText('No catalogs yet').waitFor();
  },

  async list({ page, dev }) {
    await dev.loadSampleCatalog('large', { monumentCount: 60 });
    await dev.loadSampleCatalog('small');
    await dev.loadSampleCatalog('medium');
    await page.getByText('Old Hill').waitFor();
  },

  async form({ page, capture }) {
    await page.getByRole('button', { name: 'New catalog' }).click();
    await capture('empty');
    await page.getByRole('button', { name: 'Save' }).click();
    await capture('invalid');
  },
};
