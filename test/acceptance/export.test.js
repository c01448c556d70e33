import { screen } from '@testing-library/react-native';
import { createFile, launchInExport, readSharedWorkbook } from '../support/exportDriver.js';

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];

/** Makes every network API throw, and returns a function that restores them. */
function enterAirplaneMode() {
  const originals = Object.fromEntries(NETWORK_GLOBALS.map((name) => [name, globalThis[name]]));
  for (const name of NETWORK_GLOBALS) {
    globalThis[name] = function rejectNetworkCall() {
      throw new Error(`${name} was called in airplane mode`);
    };
  }
  return () => Object.assign(globalThis, originals);
}

test('7. Placement marks', async () => {
  const epitaphBlocks = [
    { placement: 'front', lines: ['פ״נ', 'שרה בת משה'] },
    { placement: 'back', script: 'latin', lines: ['Hier ruht', 'Sara Stern'] },
  ];
  const services = await launchInExport([{ epitaphBlocks }]);

  await createFile();

  expect(readSharedWorkbook(services).rows[0].Epitaph).toBe(
    '[front]\n1 פ״נ\n2 שרה בת משה\n[back]\n1 Hier ruht\n2 Sara Stern',
  );
});

describe('in airplane mode', () => {
  let leaveAirplaneMode;
  beforeEach(() => void (leaveAirplaneMode = enterAirplaneMode()));
  afterEach(() => void leaveAirplaneMode());

  test('11. Offline export', async () => {
    const services = await launchInExport([{ number: 1 }, { number: 2 }, { number: 3 }]);

    await createFile();

    expect(screen.getByText('Old Hill 2027-05-20.xlsx')).toBeOnTheScreen();
    expect(readSharedWorkbook(services).rows.map((row) => row.No)).toEqual([1, 2, 3]);
  });
});
