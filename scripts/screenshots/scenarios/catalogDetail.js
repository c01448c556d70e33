const press = (page, name, role = 'button') => page.getByRole(role, { name }).first().click();
const showView = (page, name) => press(page, name, 'radio');
const search = (page, text) => page.getByLabel('Search names and epitaphs').fill(text);
const getPlan = (page) => page.getByRole('img', { name: /^Plan of/ });

async function openCatalog(page) {
  await press(page, / monuments?, /);
  await page.getByRole('button', { name: /^Monument 1, / }).waitFor();
}

/** Taps a marker of the plan's first condition. The path before it is the grid. */
async function tapMarker(page) {
  const markers = page.getByTestId('plan-drawing').locator('path').nth(1);
  const position = await markers.evaluate((path) => {
    const { x, y } = path.getPointAtLength(path.getTotalLength() / 2);
    return { x, y };
  });
  await getPlan(page).click({ position });
  await page.getByRole('button', { name: /^Monument \d+, / }).waitFor();
}

async function captureViews({ page, dev, capture }, size) {
  await dev.loadSampleCatalog(size);
  await openCatalog(page);
  await page.getByRole('button', { name: /^No photo, / }).waitFor();
  await capture('list');
  await showView(page, 'Plan');
  await getPlan(page).waitFor();
  await capture('plan');
  await tapMarker(page);
  await press(page, 'Zoom in');
  await capture('plan-selected');
  await showView(page, 'Summary');
  await page.getByText('Deaths by decade').waitFor();
  await capture('summary', { height: 1500 });
  await showView(page, 'List');
  await search(page, 'nobody');
  await page.getByText('No monuments found').waitFor();
  await capture('no-results');
}

export const scenarios = {
  small: (context) => captureViews(context, 'small'),
  medium: (context) => captureViews(context, 'medium'),

  async large(context) {
    const { page, capture } = context;
    await captureViews(context, 'large');
    await press(page, 'Show all monuments');
    await press(page, 'Latest first');
    await page.getByRole('button', { name: /^Monument 5000, / }).waitFor();
    await capture('latest');
    await showView(page, 'Plan');
    for (let step = 0; step < 4; step += 1) await press(page, 'Zoom in');
    await capture('plan-numbers');
  },

  async empty({ page, capture }) {
    await press(page, 'New catalog');
    await page.getByLabel('Name', { exact: true }).fill('Old Hill');
    await press(page, 'Save');
    await page.getByText('No monuments — tap Add').waitFor();
    await capture('list');
    await showView(page, 'Plan');
    await capture('plan');
    await press(page, 'Catalog options');
    await capture('menu');
  },

  async search({ page, dev, capture }) {
    await dev.loadSampleCatalog('medium');
    await openCatalog(page);
    await search(page, 'תנצבה');
    await page.getByText(/ found$/).waitFor();
    await capture('hebrew');
    await search(page, 'ruht');
    await capture('latin');
    await showView(page, 'Plan');
    await capture('plan');
    await showView(page, 'List');
    await search(page, '[...]');
    await capture('punctuation');
  },

  async filters({ page, dev, capture }) {
    await dev.loadSampleCatalog('medium');
    await openCatalog(page);
    await showView(page, 'Summary');
    await press(page, /^1890s, /);
    await capture('decade');
    await showView(page, 'Summary');
    await press(page, /^Illegible, /);
    await capture('condition');
    await press(page, /^No location, /);
    await showView(page, 'Plan');
    await capture('unlocated');
  },

  async loading({ page, dev }) {
    await dev.loadSampleCatalog('small');
    await page.getByText(/not in a backup/).waitFor();
    await dev.stallDatabase();
    await press(page, / monuments, /);
    await page.getByLabel('Loading').waitFor();
  },

  async 'add-failure'({ page, dev }) {
    await dev.loadSampleCatalog('small', { name: 'בית העלמין הישן' });
    await openCatalog(page);
    await dev.failSaves();
    await press(page, 'Add monument');
    await page.getByText(/^Not enough space/).waitFor();
  },

  async error({ page, dev }) {
    await dev.loadSampleCatalog('small');
    await dev.executeSql('ALTER TABLE monumentSummaries RENAME COLUMN personName TO missing');
    await press(page, / monuments, /);
    await page.getByText('The monuments could not be read').waitFor();
  },

  async outlier({ page, dev, capture }) {
    await dev.loadSampleCatalog('medium');
    await dev.executeSql('UPDATE monumentSummaries SET lat = 49.84, lon = 24.03 WHERE number = 7');
    await dev.setLocationMode('noFix');
    await openCatalog(page);
    await showView(page, 'Plan');
    await press(page, 'Show my location');
    await capture('fitted');
    await press(page, 'Dismiss');
    await press(page, /far from the others/);
    await capture('shown');
  },
};
