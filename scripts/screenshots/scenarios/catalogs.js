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

  async names({ page, dev, capture }) {
    const cyrillicName = 'Старое еврейское кладбище на Преображенской улице';
    await dev.loadSampleCatalog('small', { name: 'No stones', locationText: '', monumentCount: 0 });
    await dev.loadSampleCatalog('small', {
      name: 'בית העלמין הישן (חלקה ב׳)',
      locationText: 'צפת, ישראל',
      seed: 7,
    });
    await dev.loadSampleCatalog('small', {
      name: cyrillicName,
      locationText: 'Санкт-Петербург, Россия',
      seed: 8,
    });
    await page.getByText(cyrillicName).waitFor();
    await capture('list');
    await pressButton(page, `Options for ${cyrillicName}`);
    await pressButton(page, 'Delete');
    await page.getByLabel('Type the catalog name to confirm').waitFor();
    await capture('delete');
    await pressButton(page, 'Cancel');
    await page.getByRole('button', { name: /^בית העלמין/ }).click();
    await pressButton(page, 'Edit catalog');
    await page.getByLabel('Cemetery location').waitFor();
    await capture('edit');
  },

  async error({ page, dev }) {
    await pressButton(page, 'Settings and backup');
    await dev.failReads();
    await pressButton(page, 'Back');
    await page.getByText('The catalogs could not be read').waitFor();
  },

  async crash({ page, dev }) {
    await dev.loadSampleCatalog('small');
    await page.getByText('Riverside').waitFor();
    await dev.failClock();
    await pressButton(page, 'Options for Riverside');
    await page.getByText('This screen could not be shown').waitFor();
  },

  async saving({ page, dev, capture }) {
    await pressButton(page, 'New catalog');
    await page.getByLabel('Name', { exact: true }).fill('Old Hill');
    await dev.stallDatabase();
    await pressButton(page, 'Save');
    await capture('busy');
    await dev.failSaves();
    await dev.stallDatabase(false);
    await page.getByText(/^Not enough space/).waitFor();
    await capture('failed');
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
    await capture('empty', { height: 1500 });
    await pressButton(page, 'Recorded by, Not set');
    await capture('recorded-by');
  },
};
