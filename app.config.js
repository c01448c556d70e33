const APPLICATION_ID = 'org.lapidarium.app';
const AMBER = '#ffac32';
const LIGHT_BACKGROUND = '#f6f5f2';
const DARK_BACKGROUND = '#0d1117';

// Expo takes the version from package.json.
export default {
  name: 'Lapidarium',
  slug: 'lapidarium',
  platforms: ['android', 'ios'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: AMBER,
    },
    // The native template and the libraries' manifests add these. withDebugInternet restores
    // INTERNET for debug builds.
    blockedPermissions: [
      'android.permission.INTERNET',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 180,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/splash-icon.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Lapidarium uses the camera to photograph monuments. The photos stay on this device.',
        photosPermission:
          'Lapidarium adds the photos you choose to a monument. They stay on this device.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Lapidarium records where each monument stands and shows where you are on the cemetery plan. Your location stays on this device.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    './plugins/withDebugInternet.cjs',
    './plugins/withLegacyCameraStorage.cjs',
    './plugins/withoutAndroidBackup.cjs',
    './plugins/withoutICloudBackup.cjs',
  ],
};
