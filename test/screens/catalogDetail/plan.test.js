import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { CONDITION_VALUES } from '../../../src/search/monumentFilter.js';
import { advanceTime, getInput, press, setText } from '../../support/appDriver.js';
import { getRowNumbers, openCatalog, search, TABLET_WINDOW } from './catalogDriver.js';

const CENTER = { x: 180, y: 200 };

// A row from south to north, 11 m apart. Monument 2 is at the centre of the fitted plan.
const ROW = [
  { lat: 50, lon: 25, condition: 'good' },
  { lat: 50.0001, lon: 25, condition: 'damaged', persons: [{ surname: 'Levin' }] },
  { lat: 50.0002, lon: 25, condition: 'good' },
];

const getPlan = () => screen.getByRole('img', { name: /^Plan of/ });

async function showPlan() {
  await press('Plan', 'radio');
  fireEvent(getPlan(), 'layout', { nativeEvent: { layout: { width: 360, height: 400 } } });
  await advanceTime();
}

async function openPlan(fieldList) {
  const services = await openCatalog(fieldList);
  await showPlan();
  return services;
}

async function fireGesture(testId, events) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime();
}

// One event for the touch, and one for the recognized tap.
const tapPlan = (point) => fireGesture('plan-tap', [point, point]);

async function emitFix(services, fix) {
  act(() => services.location.emitFix(fix));
  await advanceTime();
}

test('describes itself to a screen reader', async () => {
  await openPlan(ROW);
  expect(getPlan()).toHaveAccessibleName(
    /^Plan of 3 monuments, 0 m from west to east and 22 m from south to north\./,
  );
});

test('follows the filter', async () => {
  await openPlan(ROW);
  await press('Good, 2');
  expect(getPlan()).toHaveAccessibleName(/^Plan of 2 monuments/);
});

test('follows the search, which a chip clears', async () => {
  await openCatalog(ROW);
  await search('levin');
  await showPlan();
  expect(getPlan()).toHaveAccessibleName(/^Plan of 1 monument,/);
  await press('Clear search for levin');
  expect(getPlan()).toHaveAccessibleName(/^Plan of 3 monuments/);
});

test('on a tablet the search field stays above the plan', async () => {
  await openCatalog(ROW, TABLET_WINDOW);
  await showPlan();
  await search('levin');
  expect(getPlan()).toHaveAccessibleName(/^Plan of 1 monument,/);
});

test('lists the monuments without a location', async () => {
  await openPlan([...ROW, {}]);
  await press('1 monument has no location, show');
  expect(getRowNumbers()).toEqual([4]);
});

test('explains a plan without any location', async () => {
  await openCatalog([{}, {}]);
  await press('Plan', 'radio');
  expect(screen.getByText('2 monuments have no location')).toBeOnTheScreen();
});

test('a tap shows the distance and direction from the user', async () => {
  const services = await openPlan(ROW);
  await emitFix(services, { lat: 50, lon: 25.00015 });
  await tapPlan(CENTER);
  expect(screen.getByText('15 m north-west of you')).toBeOnTheScreen();
});

test('the card opens its monument', async () => {
  await openPlan(ROW);
  await tapPlan(CENTER);
  await press(/^Monument 2, /);
  expect(getInput('Number')).toHaveDisplayValue('2');
});

test('the card shows the edit that was just made', async () => {
  await openPlan(ROW);
  await tapPlan(CENTER);
  await press(/^Monument 2, /);
  await setText('Surname', 'Stern');
  await press('Back');
  expect(screen.getByText('Stern')).toBeOnTheScreen();
});

test('monuments at one spot can be stepped through', async () => {
  await openPlan([ROW[0], ROW[0], ROW[0]]);
  await tapPlan(CENTER);
  await press('Previous on plan');
  expect(screen.getByText('3 of 3 at this spot')).toBeOnTheScreen();
  expect(getRowNumbers()).toEqual([3]);
});

test('an outlier can be visited', async () => {
  await openPlan([...ROW, { lat: -33, lon: 151 }]);
  await press('1 monument is far from the others, show');
  await tapPlan(CENTER);
  expect(getRowNumbers()).toEqual([4]);
});

test('dragging down brings the northern monument to the centre', async () => {
  await openPlan(ROW);
  await fireGesture('plan-pan', [{ translationY: 0 }, { translationY: 0 }, { translationY: 136 }]);
  await tapPlan(CENTER);
  expect(getRowNumbers()).toEqual([3]);
});

test('pinching changes the scale', async () => {
  await openPlan(ROW);
  await fireGesture('plan-pinch', [{ scale: 1 }, { scale: 1 }, { scale: 8 }]);
  expect(screen.getByText('1 m')).toBeOnTheScreen();
});

test('the buttons zoom and fit', async () => {
  await openPlan(ROW);
  await press('Zoom in');
  expect(screen.getByText('2 m')).toBeOnTheScreen();
  await press('Fit the plan');
  expect(screen.getByText('5 m')).toBeOnTheScreen();
});

test('"Show my location" brings a distant user into view', async () => {
  const services = await openPlan(ROW);
  await emitFix(services, { lat: 50.01, lon: 25 });
  expect(screen.queryByTestId('user-position')).toBeNull();
  await press('Show my location');
  expect(screen.getByTestId('user-position')).toBeOnTheScreen();
});

test('"Show my location" says when there is no fix yet', async () => {
  await openPlan(ROW);
  await press('Show my location');
  expect(screen.getByText(/^Waiting for your location/)).toBeOnTheScreen();
});

test('5,000 monuments are drawn with seven SVG paths', async () => {
  await openPlan(
    Array.from({ length: 5000 }, (_, index) => ({
      lat: 50 + Math.floor(index / 70) * 0.00002,
      lon: 25 + (index % 70) * 0.00002,
      condition: CONDITION_VALUES[index % 6],
    })),
  );
  const shapes = screen
    .getByTestId('plan-drawing')
    .findAll((node) => node.type === 'RNSVGPath' || node.type === 'RNSVGText');
  expect(shapes).toHaveLength(7);
});
