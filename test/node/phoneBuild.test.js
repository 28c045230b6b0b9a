// Writes the Android and iOS projects in a scratch folder, as `npm run android` and `ios` do.
// That needs no SDK. Nothing here is compiled.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { pathToFileURL } from 'node:url';

const require = createRequire(import.meta.url);
const { AndroidConfig } = require('expo/config-plugins');
const plist = createRequire(require.resolve('expo/config-plugins'))('@expo/plist').default;

const IOS = 'ios/CleaningCrewField';
const MAP_KEY = 'a-made-up-maps-key';
const MAP_KEY_ENTRY = 'com.google.android.geo.API_KEY';

const scratch = fs.mkdtempSync(path.join(tmpdir(), 'crew-prebuild-'));
const inScratch = (file) => path.join(scratch, file);
const read = (file) => fs.readFileSync(inScratch(file), 'utf8');
for (const entry of ['app.config.js', 'package.json', 'assets', 'locales', 'plugins'])
  fs.cpSync(entry, inScratch(entry), { recursive: true });
fs.symlinkSync(path.resolve('node_modules'), inScratch('node_modules'), 'junction');
after(() => fs.rmSync(scratch, { recursive: true }));

let manifest, infoPlist;

async function prebuild(settings) {
  fs.writeFileSync(inScratch('.env'), settings);
  const script = pathToFileURL('scripts/nativeProject.js');
  execFileSync(
    process.execPath,
    ['-e', `import('${script}').then((it) => it.updateNativeProject('all'))`],
    {
      cwd: scratch,
      env: {
        ...process.env,
        GOOGLE_MAPS_API_KEY: undefined,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
      stdio: 'pipe',
    },
  );
  manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    inScratch('android/app/src/main/AndroidManifest.xml'),
  );
  infoPlist = plist.parse(read(`${IOS}/Info.plist`));
}

const androidMapKey = () =>
  AndroidConfig.Manifest.getMainApplicationMetaDataValue(manifest, MAP_KEY_ENTRY);

function testEveryBuild() {
  test('package.json is unchanged', () => {
    assert.equal(read('package.json'), fs.readFileSync('package.json', 'utf8'));
  });

  test('Android asks only for the permissions that the app uses', () => {
    const own = manifest.manifest['uses-permission'].map(({ $ }) => $);
    const nameOf = (entry) => entry['android:name'];
    const removed = own.filter((it) => it['tools:node'] === 'remove').map(nameOf);
    // A library's manifest is merged into the app's at build time.
    const fromLibraries = Object.keys(JSON.parse(read('package.json')).devDependencies)
      .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(fs.existsSync)
      .flatMap((file) => [...read(file).matchAll(/<uses-permission[^>]*name="([^"]+)"/g)])
      .map(([, name]) => name);
    const asked = new Set(
      [...own.map(nameOf), ...fromLibraries].filter((it) => !removed.includes(it)),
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

  test('Android keeps the light theme, and no backup', () => {
    assert.match(
      read('android/app/src/main/res/values/strings.xml'),
      /interface_style"[^>]*>light</,
    );
    assert.equal(manifest.manifest.application[0].$['android:allowBackup'], 'false');
  });

  test('iOS has a text of ours, in both languages, for each permission that it links', () => {
    // The development client adds the local network, and takes it out of a release build.
    const keys = Object.keys(infoPlist).filter(
      (key) => /UsageDescription/.test(key) && key !== 'NSLocalNetworkUsageDescription',
    );
    assert.deepEqual(keys.sort(), [
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    const [english, portuguese] = ['en', 'pt-BR'].map((language) =>
      read(`${IOS}/Supporting/${language}.lproj/InfoPlist.strings`),
    );
    for (const key of keys) {
      assert.ok(english.includes(infoPlist[key]), key);
      assert.ok(portuguese.includes(key) && !portuguese.includes(infoPlist[key]), key);
    }
  });

  test('iOS has no push entitlement and no plain http', () => {
    assert.deepEqual(Object.keys(plist.parse(read(`${IOS}/CleaningCrewField.entitlements`))), []);
    assert.equal(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  });

  test('iOS has the scene life cycle, and starts JavaScript for a background task with no scene', () => {
    const scenes = infoPlist.UIApplicationSceneManifest.UISceneConfigurations;
    assert.equal(
      scenes.UIWindowSceneSessionRoleApplication[0].UISceneDelegateClassName,
      'EXExpoAppSceneDelegate',
    );
    assert.deepEqual(infoPlist.UIBackgroundModes, ['fetch', 'processing']);
    const appDelegate = read(`${IOS}/AppDelegate.swift`);
    assert.match(appDelegate, /class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider/);
    assert.deepEqual(appDelegate.match(/initializeReactHost|startReactNative/g), [
      'initializeReactHost',
    ]);
  });

  test('Android pings its HTTP/2 connections, from before React Native makes its client', () => {
    const application = read('android/app/src/main/java/com/cleaningcrew/field/MainApplication.kt');
    assert.deepEqual(application.match(/pingInterval\(20,|loadReactNative\(/g), [
      'pingInterval(20,',
      'loadReactNative(',
    ]);
  });

  test('iOS keeps the queued photos out of its backup', () => {
    assert.equal(read(`${IOS}/AppDelegate.swift`).match(/isExcludedFromBackup = true/g).length, 1);
  });

  test('both open on the sign-in redirect', () => {
    const scheme = 'com.cleaningcrew.field';
    assert.ok(infoPlist.CFBundleURLTypes.some((it) => it.CFBundleURLSchemes.includes(scheme)));
    assert.ok(AndroidConfig.Scheme.getSchemesFromManifest(manifest).includes(scheme));
  });
}

describe('a first build, with no keys', () => {
  before(() => prebuild('GOOGLE_MAPS_API_KEY=\nBUGSNAG_API_KEY=\n'));
  testEveryBuild();

  test('Google’s map is left out', () => {
    assert.equal(androidMapKey(), null);
    assert.doesNotMatch(read('ios/Podfile') + read(`${IOS}/AppDelegate.swift`), /Google/);
  });
});

describe('the next build, after keys are added', () => {
  before(() => {
    fs.writeFileSync(inScratch('ios/Podfile.lock'), '');
    fs.appendFileSync(inScratch('android/app/build.gradle'), '// my signing\n');
    return prebuild(`GOOGLE_MAPS_API_KEY=${MAP_KEY}\nBUGSNAG_API_KEY=${'0'.repeat(32)}\n`);
  });
  testEveryBuild();

  test('the Maps key reaches both projects, and pods are to be installed again', () => {
    assert.equal(androidMapKey(), MAP_KEY);
    assert.ok(read(`${IOS}/AppDelegate.swift`).includes(`provideAPIKey("${MAP_KEY}")`));
    assert.match(read('ios/Podfile'), /react-native-maps\/Google/);
    assert.equal(fs.existsSync(inScratch('ios/Podfile.lock')), false);
  });

  test('the builder’s own edits stay', () => {
    assert.match(read('android/app/build.gradle'), /my signing/);
  });
});
