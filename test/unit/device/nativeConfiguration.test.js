import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { AndroidConfig, XML } from 'expo/config-plugins.js';
import { runExpo } from '../../../scripts/runExpo.js';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'lapidarium-prebuild-'));

const resolveOutput = (relativePath) => path.join(projectDirectory, relativePath);
const readOutput = (relativePath) => readFileSync(resolveOutput(relativePath), 'utf8');
const getShortName = (permission) => permission['android:name'].split('.').at(-1);

function readManifest(sourceSet) {
  return XML.readXMLAsync({
    path: resolveOutput(`android/app/src/${sourceSet}/AndroidManifest.xml`),
  });
}

function getPermissions({ manifest }) {
  return (manifest['uses-permission'] ?? []).map(({ $ }) => $);
}

/** The permissions that Gradle merges from the manifests of the production packages. */
async function readLibraryPermissions() {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  const manifestPaths = Object.keys(packages)
    .filter((directory) => !packages[directory].dev)
    .flatMap((directory) => [`${directory}/android`, `${directory}/ReactAndroid`])
    .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
  const manifests = await Promise.all(
    manifestPaths.map((file) => XML.readXMLAsync({ path: file })),
  );
  return manifests.flatMap(getPermissions);
}

beforeAll(async () => {
  for (const name of ['package.json', 'app.config.js', 'assets', 'plugins']) {
    cpSync(name, resolveOutput(name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), resolveOutput('node_modules'), 'junction');
  await runExpo(['prebuild', '--no-install'], { cwd: projectDirectory });
}, 180_000);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('Android', () => {
  test('a release build has only the camera and location permissions', async () => {
    const appPermissions = getPermissions(await readManifest('main'));
    const removedNames = appPermissions
      .filter((permission) => permission['tools:node'] === 'remove')
      .map(getShortName);
    const mergedNames = [...appPermissions, ...(await readLibraryPermissions())]
      .map(getShortName)
      .filter((name) => !removedNames.includes(name));
    expect([...new Set(mergedNames)].sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test("the camera's storage permission ends with Android 9", async () => {
    expect(getPermissions(await readManifest('main'))).toContainEqual({
      'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE',
      'android:maxSdkVersion': '28',
      'tools:replace': 'android:maxSdkVersion',
    });
  });

  test.each(['debug', 'debugOptimized'])('a %s build can reach Metro', async (sourceSet) => {
    expect(getPermissions(await readManifest(sourceSet))).toContainEqual({
      'android:name': 'android.permission.INTERNET',
      'tools:node': 'replace',
    });
  });

  test('automatic backup is off', async () => {
    const document = await readManifest('main');
    expect(AndroidConfig.Manifest.getMainApplication(document).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])('%s excludes every domain', async (section) => {
    const { 'data-extraction-rules': rules } = await XML.readXMLAsync({
      path: resolveOutput('android/app/src/main/res/xml/data_extraction_rules.xml'),
    });
    expect(rules[section][0].exclude.map(({ $ }) => `${$.domain}:${$.path}`).join(' ')).toBe(
      'root:. file:. database:. sharedpref:. external:. ' +
        'device_root:. device_file:. device_database:. device_sharedpref:.',
    );
  });

  test('the screen rotates', async () => {
    const activity = AndroidConfig.Manifest.getMainActivity(await readManifest('main'));
    expect(activity.$['android:screenOrientation']).toBe('unspecified');
  });

  test('the launcher icon has a monochrome layer', () => {
    expect(readOutput('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain(
      '<monochrome',
    );
  });
});

describe('iOS', () => {
  const readInfoPlist = () => readOutput('ios/Lapidarium/Info.plist');

  test('the app asks only for the camera, chosen photos and foreground location', () => {
    expect(
      readInfoPlist()
        .match(/NS\w+UsageDescription/g)
        .sort(),
    ).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('each of the three prompts says that the data stays on the device', () => {
    expect(readInfoPlist().match(/stays? on this device\.</g)).toHaveLength(3);
  });

  test('the app has no background mode and does not expose its files', () => {
    expect(readInfoPlist()).not.toMatch(/UIBackgroundModes|UIFileSharingEnabled/);
  });

  test('the app has no entitlement, such as iCloud', () => {
    expect(readOutput('ios/Lapidarium/Lapidarium.entitlements')).not.toContain('<key>');
  });

  test('Documents is excluded from iCloud backup before React Native starts', () => {
    expect(readOutput('ios/Lapidarium/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions.*\.documentDirectory.*isExcludedFromBackup = true.*startReactNative/s,
    );
  });

  test('the app runs on iPad', () => {
    expect(readOutput('ios/Lapidarium.xcodeproj/project.pbxproj')).toContain(
      'TARGETED_DEVICE_FAMILY = "1,2"',
    );
  });

  test('the screen rotates', () => {
    expect(readInfoPlist()).toContain('UIInterfaceOrientationLandscapeLeft');
  });
});

test('expo-updates, which makes network calls, is not installed', () => {
  expect(existsSync('node_modules/expo-updates')).toBe(false);
});
