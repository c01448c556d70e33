import { advanceTime, typeText } from '../../support/appDriver.js';
import { launchInMonument, SETTLE_DURATION_MS } from '../../support/monumentDriver.js';

const mockRenderedNames = new Set();

// Wraps each section in a Profiler, which reports a render anywhere inside it.
jest.mock('../../../src/screens/Monument/sections.js', () => {
  const { createElement, Profiler } = jest.requireActual('react');
  const { SECTION_COLUMNS } = jest.requireActual('../../../src/screens/Monument/sections.js');
  const onRender = (name) => mockRenderedNames.add(name);
  const profileSection = ([name, Section]) => [
    name,
    (props) => createElement(Profiler, { id: name, onRender }, createElement(Section, props)),
  ];
  return {
    SECTION_COLUMNS: SECTION_COLUMNS.map((sections) =>
      Object.fromEntries(Object.entries(sections).map(profileSection)),
    ),
  };
});

const FULL_MONUMENT = {
  lat: 50.1,
  lon: 25.1,
  accuracyM: 3,
  locationSource: 'gps',
  photos: [{}],
  persons: [{}],
  epitaphBlocks: [{ lines: ['Here lies'] }],
};

test.each([
  ['Number', 'identity'],
  ['Section, row, plot', 'identity'],
  ['Height', 'physical'],
  ['Material', 'physical'],
  ['Surname', 'persons'],
  ['Remarks', 'remarks'],
])('typing and saving "%s" renders only the %s section', async (label, sectionName) => {
  await launchInMonument([FULL_MONUMENT]);
  await advanceTime(SETTLE_DURATION_MS);
  mockRenderedNames.clear();

  await typeText(label, '23', { intervalMs: SETTLE_DURATION_MS });

  expect([...mockRenderedNames]).toEqual([sectionName]);
});
