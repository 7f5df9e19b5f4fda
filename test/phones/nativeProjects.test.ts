import { prebuild } from './prebuild';

let android;
let ios;

beforeAll(async () => ({ android, ios } = await prebuild()), 180_000);

test('both apps are Arabic and right to left, whatever the language of the phone', () => {
  expect(android.application.$['android:supportsRtl']).toBe('true');
  expect(android.strings).toMatchObject({
    app_name: 'رفيق المسلم',
    ExpoLocalization_supportsRTL: 'true',
    ExpoLocalization_forcesRTL: 'true',
  });
  expect(ios.info).toMatchObject({
    CFBundleDisplayName: 'رفيق المسلم',
    CFBundleDevelopmentRegion: 'ar',
    CFBundleLocalizations: ['ar'],
    ExpoLocalization_supportsRTL: true,
    ExpoLocalization_forcesRTL: true,
  });
});

test('acceptance 10: both projects let audio, and nothing else, run in the background', () => {
  expect(ios.info.UIBackgroundModes).toEqual(['audio']);
  expect(android.application.service.map(({ $ }) => $['android:foregroundServiceType'])).toEqual(['mediaPlayback']);
  expect(android.permissions.filter((name) => name.startsWith('FOREGROUND_SERVICE'))).toEqual([
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  ]);
});

test('Android may alert on the minute, also after a restart', () => {
  expect(android.permissions).toEqual(
    expect.arrayContaining(['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED', 'SCHEDULE_EXACT_ALARM', 'USE_EXACT_ALARM']),
  );
});

test('iOS may alert through Focus, and has no entitlement to push or iCloud', () => {
  expect(ios.entitlements).toEqual({ 'com.apple.developer.usernotifications.time-sensitive': true });
});

test('with its libraries merged in, Android asks for no microphone, storage, background location or anything else new', () => {
  expect(android.permissions).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'HIGH_SAMPLING_RATE_SENSORS',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'USE_EXACT_ALARM',
    'VIBRATE',
  ]);
});

test('a release for iOS asks only for location while in use, and explains it in Arabic', () => {
  const prompts = Object.keys(ios.info).filter((key) => key.endsWith('UsageDescription'));
  expect(prompts.sort()).toEqual(['NSLocalNetworkUsageDescription', 'NSLocationWhenInUseUsageDescription']);
  expect(ios.info.NSLocationWhenInUseUsageDescription).toMatch(/^[\p{Script_Extensions=Arabic} .]+$/u);

  // The other is the development client's. A build phase deletes it from a release, if it has these words.
  expect(ios.info.NSLocalNetworkUsageDescription).toContain('Expo Dev Launcher');
  expect(ios.xcodeProject).toContain('Delete :NSLocalNetworkUsageDescription');
});

test('saved data stays out of cloud backups', () => {
  expect(android.application.$['android:allowBackup']).toBe('false');
  expect(ios.info.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

test('neither update checks nor Firebase, which the libraries link, are set up', () => {
  expect(android.application['meta-data'].map(({ $ }) => $)).toContainEqual({
    'android:name': 'expo.modules.updates.ENABLED',
    'android:value': 'false',
  });
  expect(android.gradle).not.toContain('google-services');
});
