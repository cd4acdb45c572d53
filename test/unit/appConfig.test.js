import { execSync } from 'node:child_process';

const { ios, android } = JSON.parse(
  execSync('npx expo config --type introspect --json', { stdio: 'pipe' })
)._internal.modResults;

test('iOS asks for the microphone only, and has no background mode', () => {
  expect(
    Object.keys(ios.infoPlist).filter((key) => /UsageDescription|BackgroundModes/.test(key))
  ).toEqual(['NSMicrophoneUsageDescription']);
});

test('Android declares only permissions that the app uses, and no service', () => {
  const { manifest } = android.manifest;
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(permissions.sort()).toEqual([
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'VIBRATE',
  ]);
  expect(manifest.application[0].service).toBeUndefined();
});
