import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  getInput,
  killAndRelaunchApp,
  press,
  setText,
} from '../../support/appDriver.js';
import {
  emitFix,
  launchInCatalog,
  launchInMonument,
  openCatalog,
  openMonument,
  queryMonuments,
  SETTLE_DURATION_MS,
} from '../../support/monumentDriver.js';

const SANDSTONE_STELE = { plotRef: 'B / 3 / 09', material: 'sandstone', shape: 'stele' };

test('three stones get a position and a photo in two taps each', async () => {
  const services = await launchInCatalog();

  for (const [addButton, lat] of [
    ['Add monument', 50.00001],
    ['Add next', 50.00002],
    ['Add next', 50.00003],
  ]) {
    await press(addButton);
    await advanceTime(1000);
    await emitFix(services, { lat });
    await press('Take photo');
  }

  const photoCount = '(SELECT count(*) FROM photos WHERE monumentId = monuments.id) AS photoCount';
  expect(queryMonuments(services, `number, lat, ${photoCount}`)).toEqual([
    { number: 1, lat: 50.00001, photoCount: 1 },
    { number: 2, lat: 50.00002, photoCount: 1 },
    { number: 3, lat: 50.00003, photoCount: 1 },
  ]);
});

test('a stone gets a position when the camera opens before its first fix', async () => {
  const services = await launchInCatalog();
  await emitFix(services, { lat: 50.00001 });
  await advanceTime(900);
  await press('Add monument');
  await press('Take photo');
  expect(queryMonuments(services, 'lat')).toEqual([{ lat: 50.00001 }]);
});

describe('moving on during a capture', () => {
  async function addTwoMonuments(fix) {
    const services = await launchInCatalog();
    await press('Add monument');
    if (fix) await emitFix(services, fix);
    await advanceTime(3000);
    await press('Add next');
    return services;
  }

  test.each([
    [null, 'Monument 1 has no location'],
    [{ accuracyM: 45 }, 'Monument 1 has low accuracy (45 m)'],
  ])('after the fix %j says "%s"', async (fix, expectedTitle) => {
    await addTwoMonuments(fix);
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('after a good fix says nothing', async () => {
    await addTwoMonuments({ accuracyM: 4 });
    expect(screen.queryByText(/^Monument 1 has/)).toBeNull();
  });

  test("does not give the next stone the previous stone's fix", async () => {
    const services = await addTwoMonuments({ lat: 50.1 });
    expect(queryMonuments(services, 'lat')).toEqual([{ lat: 50.1 }, { lat: null }]);
  });

  test('offers to open the stone without a position', async () => {
    await addTwoMonuments(null);
    await press('Open it');
    expect(screen.getByRole('heading', { name: 'Monument 1' })).toBeOnTheScreen();
  });
});

describe('"Add next"', () => {
  test('advances the plot', async () => {
    await launchInMonument([SANDSTONE_STELE]);
    await press('Add next');
    expect(getInput('Section, row, plot')).toHaveDisplayValue('B / 3 / 10');
  });

  test('assumes no material or shape', async () => {
    const services = await launchInMonument([SANDSTONE_STELE]);
    await press('Add next');
    await advanceTime(SETTLE_DURATION_MS);
    expect(queryMonuments(services, 'material, shape')[1]).toEqual({ material: '', shape: '' });
  });

  test('offers the previous material and shape with one tap', async () => {
    const services = await launchInMonument([SANDSTONE_STELE]);
    await press('Add next');
    await press('Use same');
    await advanceTime(SETTLE_DURATION_MS);
    expect(queryMonuments(services, 'material, shape')[1]).toEqual({
      material: 'sandstone',
      shape: 'stele',
    });
  });

  test('does not replace a typed shape with the offered one', async () => {
    await launchInMonument([SANDSTONE_STELE]);
    await press('Add next');
    await setText('Shape', 'obelisk');
    await press('Use same');
    expect(getInput('Shape')).toHaveDisplayValue('obelisk');
  });

  test('follows a number that is not saved yet', async () => {
    await launchInMonument();
    await setText('Number', '40');
    await press('Add next');
    expect(screen.getByRole('heading', { name: 'Monument 41' })).toBeOnTheScreen();
  });

  test('keeps the list one step back', async () => {
    await launchInMonument();
    await press('Add next');
    await press('Back');
    expect(screen.getByRole('button', { name: /^Monument 2,/ })).toBeOnTheScreen();
  });

  test('says so when the monument cannot be stored', async () => {
    const services = await launchInMonument();
    services.sqlite.failWrites('database or disk is full');
    await press('Add next');
    expect(screen.getByText(/^Not enough space on this device/)).toBeOnTheScreen();
  });
});

describe('a double tap creates one monument', () => {
  test('while the first tap is running', async () => {
    const services = await launchInMonument();
    fireEvent.press(screen.getByRole('button', { name: 'Add next' }));
    await press('Add next');
    expect(queryMonuments(services, 'number')).toEqual([{ number: 1 }, { number: 2 }]);
  });

  test('when the first tap has just completed', async () => {
    const services = await launchInMonument();
    await press('Add next');
    await advanceTime(200);
    await press('Add next');
    expect(queryMonuments(services, 'number')).toEqual([{ number: 1 }, { number: 2 }]);
  });

  test('when the second tap hits the list that is being covered', async () => {
    const services = await launchInCatalog();
    const button = screen.getByRole('button', { name: 'Add monument' });
    await press('Add monument');
    fireEvent.press(button);
    await advanceTime();
    expect(queryMonuments(services, 'number')).toEqual([{ number: 1 }]);
  });

  test('when the second tap hits "Add next" of the new monument', async () => {
    const services = await launchInCatalog();
    await press('Add monument');
    await press('Add next');
    expect(queryMonuments(services, 'number')).toEqual([{ number: 1 }]);
  });
});

describe('the arrows', () => {
  test('skip gaps in the numbering', async () => {
    await launchInMonument([{ number: 9 }, { number: 2 }]);
    await press('Previous monument');
    expect(screen.getByRole('heading', { name: 'Monument 2' })).toBeOnTheScreen();
  });

  test('are disabled at the end of the list', async () => {
    await launchInMonument([{ number: 9 }, { number: 2 }]);
    expect(screen.getByRole('button', { name: 'Next monument' })).toBeDisabled();
  });

  test("follow the list's filter", async () => {
    await launchInCatalog([1, 2, 3, 4, 5].map((n) => ({ number: n, photos: n % 2 ? [] : [{}] })));
    await press(/^No photo/);
    await openMonument(1);
    await press('Next monument');
    await press('Next monument');
    expect(screen.getByRole('heading', { name: 'Monument 5' })).toBeOnTheScreen();
  });

  test('leave an invalid draft behind', async () => {
    await launchInMonument([{ number: 1 }, { number: 2 }]);
    await setText('Height', '1,2,3');
    await press('Next monument');
    await press('Leave');
    expect(getInput('Height')).toHaveDisplayValue('');
  });
});

test('"Recorded by" from the settings is stamped on new monuments only', async () => {
  const services = await launchInCatalog([{}]);
  services.sqlite.query(`INSERT INTO settings VALUES ('recordedBy', '"Marta K."')`);
  await killAndRelaunchApp(services);
  await openCatalog();
  await press('Add monument');
  expect(queryMonuments(services, 'recordedBy')).toEqual([
    { recordedBy: '' },
    { recordedBy: 'Marta K.' },
  ]);
});
