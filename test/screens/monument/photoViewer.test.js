import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { advanceTime, press } from '../../support/appDriver.js';
import { launchInMonument } from '../../support/monumentDriver.js';

async function openViewer(photoCount) {
  const services = await launchInMonument([{ photos: new Array(photoCount).fill({}) }]);
  await press('Photo 1, main');
  return services;
}

async function deleteShownPhoto() {
  await press('Photo options');
  await press('Delete photo');
  await press('Delete photo');
}

async function fireGesture(testId, events) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime();
}

const getShownFileName = () =>
  screen.getByTestId('zoomable-photo').props.source.uri.split('/').at(-1);

const swipeLeft = () => fireGesture('photo-pan', [{ translationX: 0 }, { translationX: -120 }]);

test('the arrow shows the next photo', async () => {
  await openViewer(2);
  await press('Next photo');
  expect(getShownFileName()).toBe('monument-1_2.jpg');
});

test('a swipe shows the next photo', async () => {
  await openViewer(2);
  await swipeLeft();
  expect(getShownFileName()).toBe('monument-1_2.jpg');
});

test('a double tap zooms in', async () => {
  await openViewer(1);
  await fireGesture('photo-double-tap');
  const { transform } = StyleSheet.flatten(screen.getByTestId('zoomable-photo').props.style);
  expect(transform).toContainEqual({ scale: 3 });
});

test('zoom keeps its viewport after the photos are reordered', async () => {
  await openViewer(2);
  const layout = { width: 300, height: 400 };
  fireEvent(screen.getByLabelText('Photo of the monument'), 'layout', { nativeEvent: { layout } });
  await press('Photo options');
  await press('Move right');
  // The gesture is at the top left corner.
  await fireGesture('photo-double-tap');
  const { transform } = StyleSheet.flatten(screen.getByTestId('zoomable-photo').props.style);
  expect(transform).toContainEqual({ translateX: 300 });
});

test('dragging a zoomed photo does not leave it', async () => {
  await openViewer(2);
  await fireGesture('photo-double-tap');
  await swipeLeft();
  expect(getShownFileName()).toBe('monument-1_1.jpg');
});

test('a deleted photo gives way to the next', async () => {
  await openViewer(3);
  await deleteShownPhoto();
  expect(getShownFileName()).toBe('monument-1_2.jpg');
});

test('deleting the only photo returns to the editor', async () => {
  await openViewer(1);
  await deleteShownPhoto();
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

test('a missing file is explained', async () => {
  const { files } = await openViewer(2);
  files.remove('photos/monument-1_2.jpg');
  await press('Next photo');
  expect(screen.getByText('This photo is not on this device')).toBeOnTheScreen();
});

test('a file that cannot be decoded is explained', async () => {
  await openViewer(1);
  fireEvent(screen.getByTestId('zoomable-photo'), 'error');
  expect(screen.getByText('This photo cannot be shown')).toBeOnTheScreen();
});

describe('on a phone in landscape', () => {
  const initialWindow = Dimensions.get('window');
  beforeEach(() => Dimensions.set({ window: { ...initialWindow, width: 844, height: 390 } }));
  afterEach(() => act(() => Dimensions.set({ window: initialWindow })));

  test('the header holds the caption', async () => {
    await openViewer(2);
    expect(screen.getByText(/^Monument 1 · Main · /)).toBeOnTheScreen();
  });

  test('the arrow shows the next photo', async () => {
    await openViewer(2);
    await press('Next photo');
    expect(getShownFileName()).toBe('monument-1_2.jpg');
  });
});
