import { screen } from '@testing-library/react-native';
import { press } from '../../support/appDriver.js';
import { launchInMonument, queryMonuments } from '../../support/monumentDriver.js';

const FULL_MONUMENT = {
  number: 1,
  photos: [{}, {}],
  persons: [{}],
  epitaphBlocks: [{ lines: ['Here lies', '', 'Anna'] }],
};

async function openConfirmation() {
  const services = await launchInMonument([FULL_MONUMENT, { number: 2, photos: [{}] }]);
  await press('Monument options');
  await press('Delete monument');
  return services;
}

test('the confirmation counts what will be lost', async () => {
  await openConfirmation();
  expect(
    screen.getByText(
      'It will be deleted from this device, with its 2 photos, 1 person and 2 epitaph lines.',
    ),
  ).toBeOnTheScreen();
});

test('cancelling stays in the editor', async () => {
  await openConfirmation();
  await press('Cancel');
  expect(screen.getByRole('heading', { name: 'Monument 1' })).toBeOnTheScreen();
});

test('confirming returns to the list without the monument', async () => {
  await openConfirmation();
  await press('Delete monument');
  expect(screen.getAllByRole('button', { name: /^Monument \d+,/ })).toEqual([
    screen.getByRole('button', { name: /^Monument 2,/ }),
  ]);
});

test('confirming deletes its photo files and no others', async () => {
  const { files } = await openConfirmation();
  await press('Delete monument');
  expect(files.list('photos')).toEqual(['monument-2_1.jpg']);
});

test('a failed deletion is shown and keeps the monument', async () => {
  const services = await openConfirmation();
  services.sqlite.failWrites('database or disk is full');
  await press('Delete monument');
  expect(screen.getByText(/^Not enough space on this device/)).toBeOnTheScreen();
  expect(queryMonuments(services, 'number')).toEqual([{ number: 1 }, { number: 2 }]);
});
