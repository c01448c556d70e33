import { AccessibilityInfo } from 'react-native';
import { launchApp, pauseTyping, press, setText } from '../../support/appDriver.js';
import { launchInEditor, pressKeys, selectText } from '../../support/epitaphDriver.js';
import { findAccessibilityFaults } from '../../support/findAccessibilityFaults.js';
import { launchInMonument } from '../../support/monumentDriver.js';

const FULL_MONUMENT = {
  lat: 50.1,
  lon: 25.1,
  accuracyM: 48,
  locationSource: 'gps',
  photos: [{ isMain: true }, { isMain: false }],
  persons: [{}, {}],
  epitaphBlocks: [{ lines: ['נפטר כ״ג אייר תרנ״ב'] }, { script: 'latin', lines: ['Hier ruht'] }],
};

async function launchInFullEditor(lineLabel = 'Line 1') {
  const { epitaphBlocks, ...fields } = FULL_MONUMENT;
  await launchInEditor(epitaphBlocks, fields);
  await selectText(lineLabel);
}

async function launchInSnippets() {
  await launchApp();
  await pressKeys('Settings and backup', /^Snippets/);
}

/** Presses each of `names` in turn, and returns the faults of every state on the way. */
async function collectFaults(names, role) {
  const faults = findAccessibilityFaults();
  for (const name of names) {
    await press(name, role);
    faults.push(...findAccessibilityFaults());
  }
  return faults;
}

describe('every control has a role and a label', () => {
  test.each([
    ['the editor and its deletion', ['Enter manually', 'Monument options', 'Delete monument']],
    ['the sheets of a person', ['Options for person 2', 'Delete person']],
    ['the Hebrew name keypad', ['Use Hebrew keypad']],
    ['the photo viewer', ['Photo 1, main', 'Photo options', 'Delete photo']],
    ['the date converter', ['Hebrew date converter, person 2', 'ת, 400', 'ר, 200']],
  ])('in %s', async (_, names) => {
    await launchInMonument([FULL_MONUMENT]);
    expect(await collectFaults(names)).toEqual([]);
  });

  test.each([
    ['the line menu', ['Line options']],
    ['the block menu and its notice', ['Options for block 1', 'Delete block']],
    ['the notes and the help sheet', ['Add translation', 'What the marks mean']],
  ])('in %s of the epitaph editor', async (_, names) => {
    await launchInFullEditor();
    expect(await collectFaults(names)).toEqual([]);
  });

  test.each([
    ['Line 1', ['Abbreviations', 'Points', 'Ligatures', 'Marks']],
    ['Line 1 of block 2', ['Abbreviations', 'Accents', 'Ligatures', 'Marks']],
  ])('in the tabs for "%s"', async (lineLabel, tabs) => {
    await launchInFullEditor(lineLabel);
    expect(await collectFaults(tabs, 'tab')).toEqual([]);
  });

  test.each([
    ['the snippet form', [/^לפ״ק, /, 'Delete snippet']],
    ['the snippet menu', ['Snippet options', 'Restore built-in snippets']],
  ])('in %s', async (_, names) => {
    await launchInSnippets();
    expect(await collectFaults(names)).toEqual([]);
  });
});

test.each([
  ['Number', '5', 'Number already used'],
  ['Height', '1200', /1000/],
  ['Latitude', '91', /90/],
  ['Birth date', '1821-13', /month/i],
])('the error of "%s" is announced', async (label, text, expectedMessage) => {
  await launchInMonument([{ persons: [{}] }, { number: 5 }]);
  await press('Enter manually');
  AccessibilityInfo.announceForAccessibility.mockClear();
  await setText(label, text);
  await pauseTyping();
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    [expect.stringMatching(expectedMessage)],
  ]);
});
