import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

const json = (...command) =>
  JSON.parse(
    execFileSync('npx', command, {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    }),
  );

const config = json('expo', 'config', '--type', 'introspect', '--json');
const { ios, android } = config._internal.modResults;

test('Android asks only for the permissions that the app uses', () => {
  const own = android.manifest.manifest['uses-permission'].map(({ $ }) => $);
  const removed = own.filter((it) => it['tools:node'] === 'remove').map((it) => it['android:name']);
  // A library's manifest is merged into the app's at build time.
  const fromLibraries = Object.keys(JSON.parse(readFileSync('package.json')).devDependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((file) =>
      [...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*name="([^"]+)"/g)].map(
        ([, name]) => name,
      ),
    );
  const asked = new Set(
    [...own.map((it) => it['android:name']), ...fromLibraries].filter(
      (it) => !removed.includes(it),
    ),
  );
  assert.deepEqual([...asked].map((name) => name.replace('android.permission.', '')).sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
});

test('iOS asks only for the permissions that the app uses, in both languages', () => {
  // The development client adds the local network, and takes it out of a release build.
  const asked = Object.keys(ios.infoPlist).filter(
    (key) => /UsageDescription/.test(key) && key !== 'NSLocalNetworkUsageDescription',
  );
  const used = [
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ];
  assert.deepEqual(asked.sort(), used);
  for (const file of Object.values(config.locales))
    assert.deepEqual(Object.keys(JSON.parse(readFileSync(file)).ios).sort(), used);
  assert.deepEqual(
    [ios.entitlements, ios.infoPlist.UIBackgroundModes],
    [{}, ['fetch', 'processing']],
  );
  assert.equal(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
});

test('both builds open on the sign-in redirect', () => {
  assert.ok(
    ios.infoPlist.CFBundleURLTypes.some((it) =>
      it.CFBundleURLSchemes.includes('com.cleaningcrew.field'),
    ),
  );
  assert.match(JSON.stringify(android.manifest), /"android:scheme":"com\.cleaningcrew\.field"/);
});
