import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { press } from '../../support/appDriver.js';
import { launchInEditor } from '../../support/epitaphDriver.js';

const TWO_PHOTOS = { photos: [{ isMain: false }, { isMain: true }] };
const initialWindow = Dimensions.get('window');

const getPhotoUri = () => screen.getByTestId('zoomable-photo').props.source.uri;

afterEach(() => act(() => Dimensions.set({ window: initialWindow })));

test('the main photo shows first', async () => {
  await launchInEditor([], TWO_PHOTOS);
  expect(getPhotoUri()).toMatch(/monument-1_2\.jpg$/);
});

test('the counter switches to the next photo', async () => {
  await launchInEditor([], TWO_PHOTOS);
  await press('Photo 2 of 2, show next');
  expect(getPhotoUri()).toMatch(/monument-1_1\.jpg$/);
});

test('an upright photo starts zoomed to the width of its strip', async () => {
  await launchInEditor([], TWO_PHOTOS);
  const layout = { width: 300, height: 100 };
  fireEvent(screen.getByLabelText('Photo of the monument'), 'layout', { nativeEvent: { layout } });
  expect(screen.getByTestId('zoomable-photo')).toHaveStyle({
    transform: [{ translateX: 0 }, { translateY: 0 }, { scale: 4 }],
  });
});

test('the photo collapses', async () => {
  await launchInEditor([], TWO_PHOTOS);
  await press('Hide photo');
  expect(screen.queryByTestId('zoomable-photo')).toBeNull();
});

test.each([
  ['landscape', 1080, 810],
  ['portrait', 810, 1080],
])('the photo is beside the text on a %s tablet', async (_, width, height) => {
  Dimensions.set({ window: { ...initialWindow, width, height } });
  await launchInEditor([], TWO_PHOTOS);
  expect(screen.getByTestId('photo-layout')).toHaveStyle({ flexDirection: 'row' });
});

test('the photo is above the text when the keypad takes the side of a landscape phone', async () => {
  Dimensions.set({ window: { ...initialWindow, width: 844, height: 390 } });
  await launchInEditor([], TWO_PHOTOS);
  expect(screen.getByRole('button', { name: 'Alef' })).toBeOnTheScreen();
  expect(screen.getByTestId('photo-layout')).not.toHaveStyle({ flexDirection: 'row' });
});

test('rotating a phone keeps the open tab', async () => {
  Dimensions.set({ window: { ...initialWindow, width: 390, height: 844 } });
  await launchInEditor([], TWO_PHOTOS);
  await press('Points', 'tab');
  act(() => Dimensions.set({ window: { ...initialWindow, width: 844, height: 390 } }));
  expect(screen.getByRole('button', { name: 'Qamats' })).toBeOnTheScreen();
});
