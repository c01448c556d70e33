const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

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

  async sheets({ page, dev, capture }) {
    await dev.loadSampleCatalog('small');
    await pressButton(page, 'Options for Riverside');
    await capture('menu');
    await pressButton(page, 'Rename');
    await page.getByText('Rename catalog').waitFor();
    await capture('rename');
    await pressButton(page, 'Cancel');
    await pressButton(page, 'Options for Riverside');
    await pressButton(page, 'Delete');
    await page.getByLabel('Type the catalog name to confirm').fill('Riverside');
    await capture('delete');
  },

  async form({ page, capture }) {
    await pressButton(page, 'New catalog');
    await capture('empty');
    await pressButton(page, 'Save');
    await capture('invalid');
    await page.getByLabel('Name', { exact: true }).fill('Старое еврейское кладбище');
    await pressButton(page, 'Back');
    await capture('discard');
  },

  async settings({ page, capture }) {
    await pressButton(page, 'Settings and backup');
    await capture('empty');
    await pressButton(page, 'Recorded by, Not set');
    await capture('recorded-by');
  },
};
