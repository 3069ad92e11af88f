const { execFileSync } = require('node:child_process');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const PROJECT_ROOT = path.resolve(__dirname, '..');

let config;
let android;
let ios;

const getPermissionName = (permission) =>
  permission.$['android:name'].replace('android.permission.', '');

function getUsageDescriptions() {
  const entries = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  // expo-dev-client adds this key to find Metro, and removes it from release builds.
  const { NSLocalNetworkUsageDescription, ...descriptions } = Object.fromEntries(entries);
  return descriptions;
}

/** Gradle merges a library's own manifest into the app's. */
function readLibraryPermissions(packageName) {
  const sourceDirectory = path.join(PROJECT_ROOT, 'node_modules', packageName, 'android/src/main');
  const manifest = readFileSync(path.join(sourceDirectory, 'AndroidManifest.xml'), 'utf8');
  return [...manifest.matchAll(/android\.permission\.(\w+)/g)].map((match) => match[1]);
}

const readLocalizedTexts = (language) =>
  require(path.join(PROJECT_ROOT, config.locales[language])).ios;

beforeAll(() => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  config = JSON.parse(output);
  ({ android, ios } = config._internal.modResults);
});

describe('Android manifest', () => {
  test('requests only Bluetooth, foreground location, network and vibration', () => {
    const permissions = android.manifest.manifest['uses-permission'].filter(
      (permission) => permission.$['tools:node'] !== 'remove',
    );

    expect(permissions.map(getPermissionName).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  test.each([
    ['expo-image-picker', []],
    ['expo-image-manipulator', []],
    ['expo-image', ['INTERNET', 'ACCESS_NETWORK_STATE']],
  ])('lets %s merge in no permission that prompts', (packageName, expected) => {
    const removedNames = android.manifest.manifest['uses-permission']
      .filter((permission) => permission.$['tools:node'] === 'remove')
      .map(getPermissionName);

    const mergedNames = readLibraryPermissions(packageName).filter(
      (name) => !removedNames.includes(name),
    );

    expect(mergedNames).toEqual(expected);
  });

  test('declares that scanning never derives a location', () => {
    const scanPermission = android.manifest.manifest['uses-permission'].find(
      (permission) => getPermissionName(permission) === 'BLUETOOTH_SCAN',
    );

    expect(scanPermission.$['android:usesPermissionFlags']).toBe('neverForLocation');
  });

  test('has no second, capped declaration of the location permissions', () => {
    expect(android.manifest.manifest['uses-permission-sdk-23']).toEqual([]);
  });
});

test("raises Android's AsyncStorage size limit", () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '200',
  });
});

describe('Info.plist', () => {
  test('explains Bluetooth, foreground location, and the APIs that libraries link unused', () => {
    expect(Object.keys(getUsageDescriptions()).sort()).toEqual([
      'NSBluetoothAlwaysUsageDescription',
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('adopts the scene lifecycle, which iOS 27 requires at launch', () => {
    const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;

    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toHaveLength(1);
  });

  test('declares no background mode', () => {
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test('defaults to the English permission texts', () => {
    expect(getUsageDescriptions()).toEqual(readLocalizedTexts('en'));
  });

  test('has each permission text in Indonesian', () => {
    expect(Object.keys(readLocalizedTexts('id'))).toEqual(Object.keys(readLocalizedTexts('en')));
  });
});
