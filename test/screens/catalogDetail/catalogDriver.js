import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { advanceTime, launchApp, press, setText } from '../../support/appDriver.js';
import { buildRecord, createSeededServices } from '../../support/builders.js';

// The sizes that setupNativeMocks.js gives FlashList.
const ROW_HEIGHT = 100;
const LIST_SIZE = { width: 400, height: 900 };

const PHONE_WINDOW = { width: 390, height: 844 };
export const TABLET_WINDOW = { width: 1080, height: 810 };

/** Opens a catalog with a `buildRecord` for each entry of `fieldList`, numbered from 1. */
export async function openCatalog(fieldList, windowSize = PHONE_WINDOW) {
  Dimensions.set({ window: { ...windowSize, scale: 2, fontScale: 1 } });
  const records = fieldList.map((fields, index) => buildRecord({ number: index + 1, ...fields }));
  const services = await launchApp(await createSeededServices({ records }));
  await press(/^Old Hill, /);
  return services;
}

export const search = (text) => setText('Search names and epitaphs', text);

export function getRowNumbers() {
  const rows = screen.queryAllByLabelText(/^Monument \d+, /);
  const numbers = rows.map((row) => Number(/\d+/.exec(row.props.accessibilityLabel)));
  return numbers.sort((first, second) => first - second);
}

export async function scrollToRow(rowIndex) {
  fireEvent.scroll(screen.getByTestId('monument-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: rowIndex * ROW_HEIGHT },
      contentSize: { width: LIST_SIZE.width, height: Number.MAX_SAFE_INTEGER },
      layoutMeasurement: LIST_SIZE,
    },
  });
  await advanceTime(500);
}
