const CONTROL_NAMES = [
  'loadSampleCatalog',
  'setLocationMode',
  'setPosition',
  'denyCamera',
  'fillDisk',
  'failSaves',
  'failReads',
  'stallDatabase',
  'failClock',
  'corruptDatabase',
  'setFontScale',
  'executeSql',
  'restartApp',
  'waitUntilPersisted',
];

/** Opens the preview in a Playwright page and returns its dev controls as async functions. */
export async function openApp(page, url) {
  await page.goto(url);
  await page.addStyleTag({ content: '[data-testid="dev-menu-handle"] { display: none; }' });
  await page.waitForFunction(() => globalThis.devControls);

  const callControl = (name, args) =>
    page.evaluate((call) => globalThis.devControls[call.name](...call.args), { name, args });
  return Object.fromEntries(
    CONTROL_NAMES.map((name) => [name, (...args) => callControl(name, args)]),
  );
}
