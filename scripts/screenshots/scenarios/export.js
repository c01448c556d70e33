async function openExport({ page, dev }, size, overrides = {}) {
  await dev.loadSampleCatalog(size, overrides);
  await page.getByRole('button', { name: /monuments?, / }).click();
  await page.getByRole('button', { name: 'Export to Excel' }).click();
  await page.getByRole('button', { name: 'Create file' }).waitFor();
}

async function createFile(page, formatName) {
  await page.getByRole('radio', { name: formatName }).click();
  await page.getByRole('button', { name: 'Create file' }).click();
}

const waitForFile = (page) => page.getByRole('button', { name: 'Save to folder' }).waitFor();

export const scenarios = {
  async excel({ page, dev, capture }) {
    await openExport({ page, dev }, 'medium');
    await capture('choices');
    await createFile(page, /^Excel spreadsheet/);
    await waitForFile(page);
    await capture('finished');
    await dev.fillDisk();
    await createFile(page, /^Excel with photos/);
    await page.getByText(/^Not enough space/).waitFor();
    await capture('full-disk');
  },

  // An export continues through timers, so it stays at its first step while they are paused.
  async progress({ page, dev }) {
    await openExport({ page, dev }, 'small');
    await page.clock.pauseAt(Date.now() + 60_000);
    await createFile(page, /^Excel with photos/);
    await page.getByRole('button', { name: 'Cancel' }).waitFor();
  },

  async error({ page, dev }) {
    await openExport({ page, dev }, 'small');
    await page.getByRole('button', { name: 'Back', exact: true }).click();
    await page.getByRole('button', { name: /^Monument 1, / }).waitFor();
    await dev.stallDatabase();
    await page.getByRole('button', { name: 'Export to Excel' }).click();
    await dev.failReads();
    await dev.stallDatabase(false);
    await page.getByRole('button', { name: 'Try again' }).last().waitFor();
  },

  async omissions({ page, dev, capture }) {
    await openExport({ page, dev }, 'large', { monumentCount: 120 });
    await createFile(page, /^Map points/);
    await waitForFile(page);
    await page.getByRole('button', { name: 'Save to folder' }).click();
    await page.getByText(/^Saved to/).waitFor();
    await capture('map-points');
  },

  async empty({ page, dev, capture }) {
    await openExport({ page, dev }, 'small', { monumentCount: 0, name: 'בית העלמין הישן' });
    await capture('spreadsheet');
    await page.getByRole('radio', { name: /^EpiDoc/ }).click();
    await capture('epidoc');
  },
};
