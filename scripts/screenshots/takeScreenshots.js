// Usage: npm run screenshots -- [area…] [--only <text>] [--build-dir <directory> [--skip-build]]
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { findChromium } from '../preview/findChromium.js';
import { openApp } from '../preview/openApp.js';
import { startPreview } from '../preview/startPreview.js';
import { captureVariants, PHONE_VIEWPORT } from './captureVariants.js';

const OUTPUT_DIRECTORY = 'screenshots';
const SCENARIO_DIRECTORY_URL = new URL('scenarios/', import.meta.url);
const ACTION_TIMEOUT_MS = 20_000;

async function loadScenarios(requestedAreas, nameFilter) {
  const allAreas = readdirSync(SCENARIO_DIRECTORY_URL).map((name) => path.parse(name).name);
  const selectedScenarios = [];
  for (const area of requestedAreas.length > 0 ? requestedAreas : allAreas) {
    if (!allAreas.includes(area)) throw new Error(`Area ${area} is not one of ${allAreas}`);
    const { scenarios } = await import(new URL(`${area}.js`, SCENARIO_DIRECTORY_URL));
    for (const [name, drive] of Object.entries(scenarios)) {
      if (name.includes(nameFilter)) selectedScenarios.push({ area, name, drive });
    }
  }
  if (selectedScenarios.length === 0) throw new Error(`No scenario name contains "${nameFilter}"`);
  return selectedScenarios;
}

/** Runs in a new browser context, so the app starts empty. */
async function runScenario(browser, url, { area, name, drive }) {
  const context = await browser.newContext({ viewport: PHONE_VIEWPORT, locale: 'en-GB' });
  const page = await context.newPage();
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', (error) => console.error(`${area}/${name}: ${error.stack}`));
  page.on('console', (message) => {
    if (message.type() === 'error') console.error(`${area}/${name}: ${message.text()}`);
  });

  const scenarioPath = path.join(OUTPUT_DIRECTORY, area, name);
  let captureCount = 0;
  async function capture(stateName, options) {
    const outputPath = stateName ? `${scenarioPath}-${stateName}` : scenarioPath;
    captureCount += 1;
    await captureVariants(page, outputPath, options);
    console.log(`${outputPath}.png`);
  }

  try {
    await drive({ page, dev: await openApp(page, url), capture });
    if (captureCount === 0) await capture();
  } catch (error) {
    await page.screenshot({ path: `${scenarioPath}-failed.png` });
    console.error(`${area}/${name} failed, see ${scenarioPath}-failed.png\n${error.message}`);
    process.exitCode = 1;
  } finally {
    await context.close();
  }
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    only: { type: 'string', default: '' },
    'build-dir': { type: 'string' },
    'skip-build': { type: 'boolean' },
  },
});
if (values['skip-build'] && !values['build-dir']) throw new Error('--skip-build needs --build-dir');

const scenarios = await loadScenarios(positionals, values.only);
const executablePath = findChromium();
const preview = await startPreview({
  buildDirectory: values['build-dir'],
  skipBuild: values['skip-build'],
});
const browser = await chromium.launch({ executablePath });
try {
  for (const scenario of scenarios) await runScenario(browser, preview.url, scenario);
} finally {
  await browser.close();
  preview.stop();
}
