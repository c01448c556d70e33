const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).last().click();

const CAPTURE_TIMEOUT_MS = 20_000;
// Tall enough for the location card with a notice, at every width and text size.
const LOCATION_VIEW = { height: 1500 };

async function openCatalog({ page, dev }) {
  await dev.loadSampleCatalog('medium', { monumentCount: 12 });
  await page.getByRole('button', { name: /^Old Hill, / }).click();
}

async function addMonument(context, locationMode = 'fix') {
  // Set first, because a capture starts from the fix that the catalog's screen has received.
  await context.dev.setLocationMode(locationMode);
  await openCatalog(context);
  await pressButton(context.page, 'Add monument');
}

async function openMonumentWithPhotos(context) {
  const { page } = context;
  await openCatalog(context);
  await page.getByRole('button', { name: /^Monument 2,/ }).click();
  await pressButton(page, 'From gallery');
  await page.getByRole('button', { name: /^Photo 4/ }).waitFor();
  await page.getByLabel('Saving photo').waitFor({ state: 'detached' });
}

function createLocationScenario(locationMode, noticeText) {
  return async (context) => {
    await addMonument(context, locationMode);
    await context.page.getByText(noticeText).waitFor({ timeout: CAPTURE_TIMEOUT_MS });
    await context.capture('notice', LOCATION_VIEW);
  };
}

export const scenarios = {
  async editor(context) {
    const { page, capture } = context;
    await openMonumentWithPhotos(context);
    await capture('top');
    await capture('whole', { height: 2700 });
    await pressButton(page, 'Monument options');
    await capture('menu');
    await pressButton(page, 'Delete monument');
    await page.getByText('Delete monument 2?').waitFor();
    await capture('delete');
  },

  async typed(context) {
    const { page, capture } = context;
    await addMonument(context, 'noFix');
    await pressButton(page, 'Enter manually');
    await page.getByLabel('Latitude').fill('49.8397, 24.0297');
    await pressButton(page, 'Done');
    await capture('manual-position', LOCATION_VIEW);
    await page
      .getByLabel('Condition notes')
      .fill('Leans to the east. The lower third is buried, and lichen covers the last two lines.');
    await capture('condition');
  },

  async next(context) {
    const { page, capture } = context;
    await openCatalog(context);
    await page.getByRole('button', { name: /^Monument 2,/ }).click();
    await page.getByLabel('Material', { exact: true }).fill('sandstone');
    await page.getByLabel('Shape', { exact: true }).fill('round-topped stele');
    await pressButton(page, 'Add next');
    await page.getByText('Previous stone').waitFor();
    await capture('capturing', LOCATION_VIEW);
  },

  async nextWithoutPosition(context) {
    const { page } = context;
    await addMonument(context, 'noFix');
    await page.getByText('Stay at the stone · 13 s').waitFor();
    await pressButton(page, 'Add next');
    await page.getByText('Monument 13 has no location').waitFor();
    await context.capture(undefined, LOCATION_VIEW);
  },

  async invalid(context) {
    const { page, capture } = context;
    await addMonument(context, 'denied');
    await page.getByLabel('Height').fill('1200');
    await pressButton(page, 'Enter manually');
    await page.getByLabel('Latitude').fill('91');
    await page.getByLabel('Number').fill('5');
    await page.getByText('Number already used').waitFor();
    await capture('fields', { height: 1800 });
    await pressButton(page, 'Add next');
    await capture('leave');
  },

  async unsaved(context) {
    const { page, dev } = context;
    await addMonument(context, 'noFix');
    await page.getByText('Looking for GPS…').waitFor();
    await dev.failSaves();
    await page.getByLabel('Section, row, plot').fill('B / 3 / 12');
    await page.getByText('Not saved', { exact: true }).waitFor();
    await context.capture();
    await pressButton(page, 'Add next');
    await page.getByRole('button', { name: 'Dismiss' }).waitFor();
    await context.capture('add-next');
  },

  async locationCleared(context) {
    const { page, capture } = context;
    await openCatalog(context);
    await page.getByRole('button', { name: /^Monument 2,/ }).click();
    await pressButton(page, 'Clear location');
    await capture('question');
    await page.getByRole('button', { name: 'Clear location' }).last().click();
    await capture('notice', LOCATION_VIEW);
  },

  locationLow: createLocationScenario('poorFix', /^Low accuracy/),
  locationNoFix: createLocationScenario('noFix', 'No GPS signal'),
  locationDenied: createLocationScenario('denied', 'Location is not allowed'),
  locationOff: createLocationScenario('servicesOff', 'Location is turned off'),
  locationApproximate: createLocationScenario('approximate', /^Only approximate/),

  async locationFar(context) {
    const { page, dev, capture } = context;
    await openCatalog(context);
    await dev.setPosition({ lat: 49.8397, lon: 24.0297 });
    await page.getByRole('button', { name: /^Monument 2,/ }).click();
    await pressButton(page, 'Recapture');
    await capture('question');
    await pressButton(page, 'Replace location');
    await page.getByText(/from the other monuments$/).waitFor();
    await capture('notice', LOCATION_VIEW);
  },

  async photoProblems(context) {
    const { page, dev, capture } = context;
    await addMonument(context);
    await dev.denyCamera();
    await pressButton(page, 'Take photo');
    await page.getByText('The camera is not allowed').waitFor();
    await capture('denied');
    await dev.denyCamera(false);
    await dev.fillDisk();
    await pressButton(page, 'Take photo');
    await page.getByText('Not enough space; photo not saved').waitFor();
    await capture('full');
  },

  async photoLost(context) {
    const { page, dev } = context;
    await dev.loadSampleCatalog('small');
    await dev.executeSql(`INSERT INTO settings SELECT 'pendingPhoto',
      json_object('monumentId', id, 'cameraLaunchedAt', 1, 'photo', NULL) FROM monuments LIMIT 1`);
    await page.getByText('The photo was lost').waitFor();
  },

  async photoMissing(context) {
    const { page, dev, capture } = context;
    await dev.loadSampleCatalog('medium', { monumentCount: 12 });
    await dev.executeSql("UPDATE photos SET fileName = 'missing-' || fileName");
    await page.getByRole('button', { name: /^Old Hill, / }).click();
    await page.getByRole('button', { name: /^Monument 2,/ }).click();
    await capture('strip');
    await pressButton(page, 'Photo 1, main');
    await capture('viewer');
    await pressButton(page, 'Back');
    await pressButton(page, 'Open epitaph editor');
    await capture('epitaph');
  },

  async viewer(context) {
    const { page, capture } = context;
    await openMonumentWithPhotos(context);
    await pressButton(page, 'Photo 1, main');
    await capture('fit');
    await page.getByRole('img', { name: 'Photo of the monument' }).dblclick({ delay: 40 });
    await capture('zoomed');
    await pressButton(page, 'Photo options');
    await capture('menu');
    await pressButton(page, 'Delete photo');
    await page.getByText('Delete this photo?').waitFor();
    await capture('delete');
  },
};
