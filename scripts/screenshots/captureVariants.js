import { mkdir } from 'node:fs/promises';
import path from 'node:path';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

const VARIANTS = [
  { name: '320', width: 320, height: 640, fontScale: 1 },
  { name: '390', ...PHONE_VIEWPORT, fontScale: 1 },
  { name: '390-large-text', ...PHONE_VIEWPORT, fontScale: 2 },
  { name: '1080', width: 1080, height: 810, fontScale: 1 },
  { name: '844-landscape', width: 844, height: 390, fontScale: 1, isHeightFixed: true },
];
const COLOR_SCHEMES = ['light', 'dark'];

// Lists measure their rows again after a resize, and sheets animate.
const LAYOUT_DELAY_MS = 350;

async function writeContactSheet(browser, images, sheetPath) {
  const page = await browser.newPage({ viewport: { width: 100, height: 100 } });
  await page.setContent(`
    <body style="display: grid; grid-template-columns: repeat(${VARIANTS.length}, max-content);
                 gap: 16px; width: max-content; margin: 0; padding: 16px; background: #888">
      ${images.map((image) => `<img src="data:image/png;base64,${image.toString('base64')}">`).join('')}
    </body>`);
  await page.screenshot({ path: sheetPath, fullPage: true });
  await page.close();
}

/**
 * Captures the page's current state in each colour scheme and variant, to `<outputPath>/`, and
 * the contact sheet to `<outputPath>.png`. `height` replaces the viewports' height, except in
 * landscape.
 */
export async function captureVariants(page, outputPath, { height } = {}) {
  await mkdir(outputPath, { recursive: true });
  await page.mouse.move(0, 0);
  const images = [];
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    for (const variant of VARIANTS) {
      await page.setViewportSize({
        width: variant.width,
        height: height && !variant.isHeightFixed ? height : variant.height,
      });
      await page.evaluate((scale) => globalThis.devControls.setFontScale(scale), variant.fontScale);
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      const imagePath = path.join(outputPath, `${colorScheme}-${variant.name}.png`);
      images.push(await page.screenshot({ path: imagePath }));
    }
  }
  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(PHONE_VIEWPORT);
  await writeContactSheet(page.context().browser(), images, `${outputPath}.png`);
}
