import { screen } from '@testing-library/react-native';
import { getInput, press, setText } from '../../support/appDriver.js';
import { launchInMonument, queryMonuments } from '../../support/monumentDriver.js';

const QUESTION = 'Leave without correcting?';

async function launchWithInvalidHeight() {
  const services = await launchInMonument([{ number: 1 }, { number: 2 }]);
  await setText('Height', '12000');
  return services;
}

test.each(['Back', 'Add next', 'Next monument'])('"%s" names the invalid text', async (name) => {
  await launchWithInvalidHeight();
  await press(name);
  expect(screen.getByText(/Height: 12000/)).toBeOnTheScreen();
});

test('"Correct it" keeps the text', async () => {
  await launchWithInvalidHeight();
  await press('Add next');
  await press('Correct it');
  expect(getInput('Height')).toHaveDisplayValue('12000');
});

test('"Leave" goes on to add the next monument', async () => {
  const services = await launchWithInvalidHeight();
  await press('Add next');
  await press('Leave');
  expect(queryMonuments(services, 'number')).toHaveLength(3);
});

test('"Leave" goes back to the list', async () => {
  await launchWithInvalidHeight();
  await press('Back');
  await press('Leave');
  expect(screen.getByRole('button', { name: 'Add monument' })).toBeOnTheScreen();
});

test('corrected text needs no question', async () => {
  await launchWithInvalidHeight();
  await setText('Height', '120');
  await press('Back');
  expect(screen.queryByText(QUESTION)).toBeNull();
});

test('half of a location counts as invalid text', async () => {
  await launchInMonument([{ number: 1 }]);
  await press('Enter manually');
  await setText('Latitude', '49.8');
  await press('Back');
  expect(screen.getByText(/Location: 49.8/)).toBeOnTheScreen();
});

test('deleting the monument needs no further question', async () => {
  await launchWithInvalidHeight();
  await press('Monument options');
  await press('Delete monument');
  await press('Delete monument');
  expect(screen.getByRole('button', { name: 'Add monument' })).toBeOnTheScreen();
});
