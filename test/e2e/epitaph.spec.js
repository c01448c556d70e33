import { expect } from '@playwright/test';
import { createCatalog, test } from './fixtures.js';

// Longer than the editor ignores selection reports after a key.
const REACH_DURATION_MS = 300;

const getLine = (page, number) =>
  page.getByRole('textbox', { name: `Line ${number}`, exact: true });

async function pressKeys(page, ...names) {
  for (const name of names) await page.getByRole('button', { name, exact: true }).click();
}

test.use({ viewport: { width: 320, height: 568 } });

test.beforeEach(async ({ page }) => {
  await createCatalog(page, 'Old Hill');
  await pressKeys(page, 'Add monument', 'Take photo', 'Transcribe epitaph');
  await expect(getLine(page, 1)).toBeFocused();
});

test('the keypad and the keyboard share one caret', async ({ page }) => {
  await pressKeys(page, 'Alef', 'Restored', 'Bet');
  await page.keyboard.insertText('ג');
  await pressKeys(page, 'Dalet');
  await expect(getLine(page, 1)).toHaveValue('א[בגד]');
});

test('a bracket key wraps text selected in the line', async ({ page }) => {
  await pressKeys(page, 'Alef', 'Bet');
  await page.waitForTimeout(REACH_DURATION_MS);
  await page.keyboard.press('ControlOrMeta+a');
  await pressKeys(page, 'Expanded');
  await expect(getLine(page, 1)).toHaveValue('(אב)');
});

test('the active line stays in view between the photo and the keypad', async ({ page }) => {
  for (let lineCount = 1; lineCount < 8; lineCount += 1) await pressKeys(page, 'Alef', 'New line');
  await expect(page.getByRole('img', { name: 'Photo of the monument' })).toBeInViewport();
  await expect(getLine(page, 8)).toBeInViewport({ ratio: 1 });
});

test('fast typing with Enter keeps every letter on its line', async ({ page }) => {
  await page.keyboard.type('Hier ruht\nSara [Levin]\n1887');
  await expect(getLine(page, 1)).toHaveValue('Hier ruht');
  await expect(getLine(page, 2)).toHaveValue('Sara [Levin]');
  await expect(getLine(page, 3)).toHaveValue('1887');
});

test('a rotation keeps the caret', async ({ page }) => {
  await pressKeys(page, 'Alef', 'Restored');
  await page.setViewportSize({ width: 1080, height: 810 });
  await pressKeys(page, 'Bet');
  await expect(getLine(page, 1)).toHaveValue('א[ב]');
});

test('text typed while saves fail is there after a retry and a restart', async ({ page, dev }) => {
  await expect(page.getByRole('img', { name: 'Photo of the monument' })).toBeVisible();
  await dev.failSaves();
  await page.keyboard.insertText('דאָ ליגט');
  await expect(page.getByRole('button', { name: 'Try now' })).toBeVisible();
  await dev.failSaves(false);
  await expect(page.getByRole('button', { name: 'Try now' })).toBeHidden();
  await dev.restartApp();
  await page.getByRole('button', { name: /^Old Hill/ }).click();
  await page.getByRole('button', { name: /^Monument 1,/ }).click();
  await expect(page.getByText('דאָ ליגט')).toBeVisible();
});

test('undo returns to the edit in the block before', async ({ page }) => {
  await pressKeys(page, 'Alef', 'Add block', 'Bet', 'Undo', 'Undo', 'Gimel');
  await expect(getLine(page, 1)).toHaveValue('אג');
});
