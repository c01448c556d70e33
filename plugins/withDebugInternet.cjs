const path = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const DEBUG_SOURCE_SETS = ['debug', 'debugOptimized'];
const INTERNET = 'android.permission.INTERNET';

async function addInternetPermission(manifestPath) {
  const document = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const otherPermissions = (document.manifest['uses-permission'] ?? []).filter(
    (permission) => permission.$['android:name'] !== INTERNET,
  );
  // "replace" discards the main manifest's element together with its "remove" marker.
  const internetPermission = { $: { 'android:name': INTERNET, 'tools:node': 'replace' } };
  document.manifest['uses-permission'] = [...otherPermissions, internetPermission];
  await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, document);
}

/** Gives INTERNET, which the main manifest removes, to the debug builds that load from Metro. */
module.exports = function withDebugInternet(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src');
      for (const sourceSet of DEBUG_SOURCE_SETS) {
        await addInternetPermission(path.join(sourceDirectory, sourceSet, 'AndroidManifest.xml'));
      }
      return modConfig;
    },
  ]);
};
