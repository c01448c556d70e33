// Exports the Android and iOS bundles and checks what they contain.
import assert from 'node:assert/strict';
import path from 'node:path';
import { LICENSES } from '../src/screens/About/licenses.js';
import { exportNativeBundles, getPackageName, listPackageDirectories } from './nativeBundles.js';

const DEVELOPMENT_MODULE = /^(dev|test|bench|scripts)\/|node_modules\/react-(dom|native-web)\//;

const EXPECTED_FONTS = [
  'Manrope_500Medium.ttf',
  'Manrope_600SemiBold.ttf',
  'Manrope_700Bold.ttf',
  'MaterialCommunityIcons.ttf',
];

for (const bundle of await exportNativeBundles()) {
  const { platform, modules, assets, size } = bundle;

  // The next check matches relative paths, and would pass on paths of another form.
  assert.ok(modules.includes('src/services/files.js'), `${platform}: the adapters are missing`);

  const developmentModules = modules.filter((modulePath) => DEVELOPMENT_MODULE.test(modulePath));
  assert.deepEqual(developmentModules, [], `${platform} has ${developmentModules}`);

  const fonts = assets
    .filter((asset) => /\.[ot]tf$/.test(asset))
    .map((font) => path.basename(font));
  assert.deepEqual(fonts.sort(), EXPECTED_FONTS, `${platform} has the fonts ${fonts}`);

  const unlistedNames = listPackageDirectories([bundle])
    .map(getPackageName)
    .filter((name) => !LICENSES.some((work) => work.name === name));
  assert.deepEqual(unlistedNames, [], `About omits ${unlistedNames}. Run npm run licenses.`);

  console.log(
    `${platform}: ${modules.length} modules, ${(size / 1e6).toFixed(2)} MB of JavaScript`,
  );
}
