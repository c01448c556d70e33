// Renders the PNG files in assets/ from the two SVG drawings there.
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { findChromium } from './preview/findChromium.js';

const IMAGE_SIZE = 1024;
const AMBER_GRADIENT = 'linear-gradient(#ffbb4d, #ffa21f)';

// Android's masks keep only a centred circle, 61% of an adaptive icon's width.
const IMAGES = [
  { name: 'icon.png', drawing: 'stones.svg', scale: 0.84, background: AMBER_GRADIENT },
  { name: 'adaptive-icon.png', drawing: 'stones.svg', scale: 0.54 },
  { name: 'monochrome-icon.png', drawing: 'stones-monochrome.svg', scale: 0.54 },
  {
    name: 'splash-icon.png',
    drawing: 'stones.svg',
    scale: 0.76,
    background: AMBER_GRADIENT,
    radius: '50%',
  },
];

const getAssetPath = (name) => fileURLToPath(new URL(`../assets/${name}`, import.meta.url));

function createPage({ drawing, scale, background = 'none', radius = '0' }) {
  return `
    <style>
      body { margin: 0; }
      div { display: grid; place-items: center; height: 100vh;
            background: ${background}; border-radius: ${radius}; }
      svg { width: ${scale * 100}%; }
    </style>
    <div>${readFileSync(getAssetPath(drawing), 'utf8')}</div>`;
}

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
for (const image of IMAGES) {
  await page.setContent(createPage(image));
  await page.screenshot({ path: getAssetPath(image.name), omitBackground: true });
}
await browser.close();
