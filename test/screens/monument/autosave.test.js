import { screen } from '@testing-library/react-native';
import { advanceTime, pauseTyping, press, setAppState, setText } from '../../support/appDriver.js';
import {
  launchInMonument,
  queryMonuments,
  SETTLE_DURATION_MS,
} from '../../support/monumentDriver.js';

describe('an edit inside the debounce window', () => {
  test('survives going back', async () => {
    const services = await launchInMonument();
    await setText('Material', 'granite');
    await press('Back');
    expect(queryMonuments(services, 'material')).toEqual([{ material: 'granite' }]);
  });

  test('survives switching monument, and stays on its own', async () => {
    const services = await launchInMonument([{ number: 1 }, { number: 2 }]);
    await setText('Material', 'granite');
    await press('Next monument');
    expect(queryMonuments(services, 'material')).toEqual([
      { material: 'granite' },
      { material: '' },
    ]);
  });

  test('survives backgrounding', async () => {
    const services = await launchInMonument();
    await setText('Material', 'granite');
    await setAppState(services, false);
    expect(queryMonuments(services, 'material')).toEqual([{ material: 'granite' }]);
  });

  test('is saved before the camera opens', async () => {
    const services = await launchInMonument();
    services.imagePicker.setNextPhoto(new Promise(() => {}));
    await setText('Material', 'granite');
    await press('Take photo');
    expect(queryMonuments(services, 'material')).toEqual([{ material: 'granite' }]);
  });
});

test('continuous typing is stored within 500 ms of every keystroke', async () => {
  const services = await launchInMonument();
  const unsavedCounts = [];
  for (let length = 1; length <= 16; length += 1) {
    await setText('Remarks', 'x'.repeat(length));
    await advanceTime(100);
    unsavedCounts.push(length - queryMonuments(services, 'remarks')[0].remarks.length);
  }
  expect(unsavedCounts).toEqual([1, 2, 3, 0, 1, 2, 3, 0, 1, 2, 3, 0, 1, 2, 3, 0]);
});

test('the header goes from "Saving…" to "Saved"', async () => {
  await launchInMonument();
  await setText('Material', 'granite');
  expect(screen.getByText('Saving…')).toBeOnTheScreen();
  await advanceTime(SETTLE_DURATION_MS);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

describe('after a failed write', () => {
  async function failToSave() {
    const services = await launchInMonument([{ number: 1 }, { number: 2 }]);
    services.sqlite.failWrites();
    await setText('Material', 'granite');
    await advanceTime(SETTLE_DURATION_MS);
    return services;
  }

  test('the header shows "Not saved"', async () => {
    await failToSave();
    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });

  test('the edit is retried, also after switching monument', async () => {
    const services = await failToSave();
    await press('Next monument');
    services.sqlite.failWrites(null);
    await advanceTime(2000);
    expect(queryMonuments(services, 'material')).toEqual([
      { material: 'granite' },
      { material: '' },
    ]);
  });

  test('a number that a pending edit holds counts as used', async () => {
    await failToSave();
    await setText('Number', '7');
    await press('Previous monument');
    await setText('Number', '7');
    await pauseTyping();
    expect(screen.getByText('Number already used')).toBeOnTheScreen();
  });
});
