import 'react-native-gesture-handler/jestSetup.js';

// React Native sets this at start-up, and libraries read it to choose layout effects.
globalThis.navigator = { product: 'ReactNative' };

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));

// FlashList measures native views; this gives it a 400 x 900 viewport and rows 100 high.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

// The preset's Modal never calls onDismiss, which iOS does after a modal has closed.
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: jest.requireActual('./MockModal.js').MockModal,
}));

// The preset's TextInput lacks setSelection.
jest.requireMock(
  'react-native/Libraries/Components/TextInput/TextInput',
).default.prototype.setSelection = jest.fn();

// Timers advance only inside act(), so autosave and other timers update no component outside it.
beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-05-20T10:00:00Z') });
});

afterEach(() => {
  jest.clearAllTimers();
});
