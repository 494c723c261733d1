import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import packageJson from '../package.json';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const LANGUAGE_TAGS = ['en', 'de', 'es', 'fr', 'pt-BR'];

function runCli(cliModule, parameters) {
  const output = execFileSync(
    process.execPath,
    [require.resolve(cliModule), ...parameters, '--json'],
    { cwd: ROOT_DIRECTORY, env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  return JSON.parse(output.toString());
}

const runAutolinking = (command, platform) =>
  runCli('expo/bin/autolinking', [command, '--platform', platform]);

const config = runCli('expo/bin/cli', ['config', '--type', 'introspect']);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const androidModules = runAutolinking('resolve', 'android').modules;
const appleModules = runAutolinking('resolve', 'apple').modules;

const getPluginOptions = (name) => config.plugins.find((plugin) => plugin[0] === name)[1];

const getColor = ({ resources }, name) => resources.color.find(({ $ }) => $.name === name)._;

function listLibraryPermissions() {
  const { dependencies } = runAutolinking('react-native-config', 'android');
  const sourceDirectories = [
    ...androidModules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
  ];
  return sourceDirectories
    .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'))
    .flatMap((xml) => [...xml.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)])
    .map(([, permission]) => permission);
}

test('has the version of package.json', () => {
  expect(config.version).toBe(packageJson.version);
});

test('refers only to images that exist', () => {
  const imagePaths = new Set(JSON.stringify(config).match(/assets\/images\/[\w-]+\.png/g));
  const missingPaths = [...imagePaths].filter(
    (imagePath) => !existsSync(path.join(ROOT_DIRECTORY, imagePath)),
  );
  expect({ imageCount: imagePaths.size, missingPaths }).toEqual({
    imageCount: 6,
    missingPaths: [],
  });
});

describe('Android', () => {
  test('requests only the expected permissions, including those of linked libraries', () => {
    const entries = manifest['uses-permission'].map(({ $ }) => $);
    const blockedPermissions = entries
      .filter((entry) => entry['tools:node'] === 'remove')
      .map((entry) => entry['android:name']);
    const permissions = [
      ...entries.map((entry) => entry['android:name']),
      ...listLibraryPermissions(),
    ].filter((permission) => !blockedPermissions.includes(permission));

    expect([...new Set(permissions)].sort()).toEqual([
      // expo-screen-capture registers a callback at start-up that requires it on Android 14.
      'android.permission.DETECT_SCREEN_CAPTURE',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
      'com.android.vending.BILLING',
    ]);
  });

  test('disables cloud backup', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('excludes nothing from a phone-to-phone transfer', () => {
    expect(manifest.application[0].$).not.toHaveProperty('android:dataExtractionRules');
  });

  test('raises the AsyncStorage limit to 256 MB', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '256',
    });
  });

  test('keeps the classes that scheduled notifications are deserialized into', () => {
    expect(getPluginOptions('expo-build-properties').android.extraProguardRules).toContain(
      '-keep class expo.modules.notifications.** { *; }',
    );
  });

  test('has a notification icon', () => {
    expect(manifest.application[0]['meta-data'].map(({ $ }) => $)).toContainEqual({
      'android:name': 'expo.modules.notifications.default_notification_icon',
      'android:resource': '@drawable/notification_icon',
    });
  });

  test.each(['splashscreen_background', 'appBackground'])('has a dark variant of %s', (name) => {
    const colors = [getColor(android.colors, name), getColor(android.colorsNight, name)];
    expect(colors).toEqual(['#FAFCF8', '#0E130F']);
  });

  test.each([
    ['android:windowBackground', '@color/appBackground'],
    ['colorAccent', '@color/appAccent'],
  ])('sets %s in the app theme', (name, value) => {
    const appTheme = android.styles.resources.style.find(({ $ }) => $.name === 'AppTheme');
    expect(appTheme.item).toContainEqual({ $: { name }, _: value });
  });

  test.each(['store-billing', 'exact-alarm'])('links the %s module', (name) => {
    expect(androidModules.map(({ packageName }) => packageName)).toContain(name);
  });
});

describe('iOS', () => {
  test('declares no background mode', () => {
    expect(ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  test('has the entitlement for time-sensitive notifications, and none for push', () => {
    expect(ios.entitlements).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  test('uses the scene lifecycle, without which an Xcode 27 build crashes at launch', () => {
    const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
  });

  // The scene delegate forwards no notification response. This subscriber makes the library the
  // notification centre's delegate before launch ends, which is when iOS sends a cold-start tap.
  test('receives a cold-start notification tap through an app delegate subscriber', () => {
    expect(appleModules.flatMap(({ appDelegateSubscribers }) => appDelegateSubscribers)).toContain(
      'NotificationsAppDelegateSubscriber',
    );
  });

  test('asks only for Face ID', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(usageKeys).toEqual(['NSFaceIDUsageDescription']);
  });

  test('declares the supported languages', () => {
    expect(ios.infoPlist.CFBundleLocalizations).toEqual(LANGUAGE_TAGS);
  });

  test.each(LANGUAGE_TAGS)('has the Face ID text in %s', (languageTag) => {
    expect(config.locales[languageTag].ios.NSFaceIDUsageDescription).toContain('Face ID');
  });

  test('follows the system appearance', () => {
    expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  test('has no fixed root view colour, which would flash in dark mode', () => {
    expect(ios.infoPlist).not.toHaveProperty('RCTRootViewBackgroundColor');
  });

  test('declares no tracking', () => {
    expect(config.ios.privacyManifests.NSPrivacyTracking).toBe(false);
  });

  test('declares only telemetry as collected data, none of it linked to the user', () => {
    const dataTypes = config.ios.privacyManifests.NSPrivacyCollectedDataTypes.map((dataType) => [
      dataType.NSPrivacyCollectedDataType,
      dataType.NSPrivacyCollectedDataTypeLinked,
    ]);
    expect(dataTypes).toEqual([
      ['NSPrivacyCollectedDataTypeProductInteraction', false],
      ['NSPrivacyCollectedDataTypePurchaseHistory', false],
      ['NSPrivacyCollectedDataTypeCrashData', false],
    ]);
  });

  test.each(['store-billing', 'backup-exclusion'])('links the %s module', (name) => {
    expect(appleModules.map(({ packageName }) => packageName)).toContain(name);
  });
});
