const { withAndroidManifest } = require('expo/config-plugins');

const ANDROID_9_API_LEVEL = '28';

/** Limits WRITE_EXTERNAL_STORAGE to the versions on which expo-image-picker's camera needs it. */
module.exports = function withLegacyCameraStorage(config) {
  return withAndroidManifest(config, (modConfig) => {
    const permission = modConfig.modResults.manifest['uses-permission'].find(
      ({ $ }) => $['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE',
    );
    permission.$['android:maxSdkVersion'] = ANDROID_9_API_LEVEL;
    permission.$['tools:replace'] = 'android:maxSdkVersion';
    return modConfig;
  });
};
