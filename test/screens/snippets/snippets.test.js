import { screen } from '@testing-library/react-native';
import { killAndRelaunchApp, launchApp, press, setText } from '../../support/appDriver.js';
import { pressKeys } from '../../support/epitaphDriver.js';

const openSnippets = () => pressKeys('Settings and backup', /^Snippets/);
const queryRow = (name) => screen.queryByRole('button', { name });

async function launchInSnippets() {
  const services = await launchApp();
  await openSnippets();
  return services;
}

async function addSnippet(text) {
  await press('Add snippet');
  await setText('Text to insert', text);
  await press('Save');
}

async function changeMeaning(meaning) {
  await press(/^לפ״ק, /);
  await setText('Meaning', meaning);
  await press('Save');
}

const deleteSnippet = () => pressKeys(/^לפ״ק, /, 'Delete snippet', 'Delete snippet');
const openRestore = () => pressKeys('Snippet options', 'Restore built-in snippets');

test('an added snippet survives a restart', async () => {
  const services = await launchInSnippets();
  await addSnippet(' בראד ');
  await killAndRelaunchApp(services);
  await openSnippets();
  expect(queryRow('בראד')).toBeOnTheScreen();
});

test('a new snippet takes the script of the list', async () => {
  const services = await launchInSnippets();
  await press('Cyrillic', 'radio');
  await addSnippet('мещанинъ');
  expect(services.sqlite.query('SELECT script FROM snippets WHERE builtIn = 0')).toEqual([
    { script: 'cyrillic' },
  ]);
});

test('a duplicate is refused', async () => {
  await launchInSnippets();
  await addSnippet('פ״נ');
  expect(screen.getByText('This snippet already exists')).toBeOnTheScreen();
});

test('leaving the form with typed text asks first', async () => {
  await launchInSnippets();
  await press('Add snippet');
  await setText('Text to insert', 'בראד');
  await press('Back');
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('the list shows an edit', async () => {
  await launchInSnippets();
  await changeMeaning('short era');
  expect(queryRow('לפ״ק, short era')).toBeOnTheScreen();
});

test('a deleted snippet leaves the list', async () => {
  await launchInSnippets();
  await deleteSnippet();
  expect(queryRow('Add snippet')).toBeOnTheScreen();
  expect(queryRow(/^לפ״ק, /)).toBeNull();
});

test('search finds a meaning in another script', async () => {
  await launchInSnippets();
  await setText('Search snippets', 'widowed');
  expect(queryRow('verw., widowed')).toBeOnTheScreen();
});

test('a search without results says so', async () => {
  await launchInSnippets();
  await setText('Search snippets', 'xyz');
  expect(screen.getByText('No snippets found')).toBeOnTheScreen();
});

test.each([
  ['a deleted', deleteSnippet],
  ['an edited', () => changeMeaning('short era')],
])('restoring brings back %s built-in snippet', async (title, alterSnippet) => {
  await launchInSnippets();
  await alterSnippet();
  await openRestore();
  await press('Restore');
  expect(queryRow('לפ״ק, year counted without the thousands')).toBeOnTheScreen();
});

test("restoring keeps the user's own snippets", async () => {
  await launchInSnippets();
  await addSnippet('בראד');
  await deleteSnippet();
  await openRestore();
  await press('Restore');
  expect(queryRow('בראד')).toBeOnTheScreen();
});

test('restoring names the edits that will be lost', async () => {
  await launchInSnippets();
  await changeMeaning('short era');
  await openRestore();
  expect(screen.getByText(/Your changes to 1 built-in snippet will be lost/)).toBeOnTheScreen();
});
