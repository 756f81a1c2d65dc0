import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { expect, it } from 'vitest';
import manifest from '../../package.json';
import { EXPO_CLI, expoOptions } from '../../scripts/expo';

const introspect = (PUBLIC_URL: string) =>
  execFileSync(process.execPath, [EXPO_CLI, 'config', '--type', 'introspect', '--json'], {
    ...expoOptions({ PUBLIC_URL, EXPO_NO_DOTENV: '1' }),
    stdio: 'pipe',
  });
const config = JSON.parse(`${introspect('https://reminder.example.com/')}`);
const { ios, android } = config._internal.modResults;

it('asks iOS for the camera and photos only, with the reason in both languages', () => {
  const asked = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(asked.sort()).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
  for (const key of asked) {
    expect(config.locales.en.ios[key]).toBe(ios.infoPlist[key]);
    expect(config.locales.ja.ios[key]).toMatch(/\p{Script=Hiragana}/u);
  }
});

it('declares exact alarms on Android, and nothing that the app does not use', () => {
  const asked = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(asked.sort()).toEqual(['CAMERA', 'INTERNET', 'SCHEDULE_EXACT_ALARM', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE']);
});

it("puts our receiver in the place of expo-notifications' own, for all of its broadcasts", async () => {
  const require = createRequire(import.meta.url);
  const { Manifest } = require('expo/config-plugins').AndroidConfig;
  const library = dirname(require.resolve('expo-notifications/package.json'));
  const receiversOf = (file) => file.manifest.application[0].receiver;
  const [theirs] = receiversOf(
    await Manifest.readAndroidManifestAsync(join(library, 'android/src/main/AndroidManifest.xml')),
  );

  expect(receiversOf(android.manifest)).toEqual([
    { $: { 'android:name': `expo.modules.notifications${theirs.$['android:name']}`, 'tools:node': 'remove' } },
    {
      $: { 'android:name': 'memorial.reminders.ReminderReceiver', 'android:exported': 'false' },
      'intent-filter': [{ action: theirs['intent-filter'][0].action }],
    },
  ]);
});

it("keeps records and photos in the phone's own backups, with room for the largest family", () => {
  const application = android.manifest.manifest.application[0].$;
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  expect(application['android:allowBackup']).toBe('true');
  expect(application['android:fullBackupContent'] ?? application['android:dataExtractionRules']).toBeUndefined();
  expect(android.gradleProperties).toContainEqual(expect.objectContaining({ key: 'AsyncStorage_db_size_in_MB' }));
});

it("carries the backend's address and the release's version", () => {
  expect(config.extra.backendUrl).toBe('https://reminder.example.com');
  expect(config.version).toBe(manifest.version);
});

it("writes no native project without the backend's address", () => {
  expect(() => introspect('')).toThrow('PUBLIC_URL is not set');
});
