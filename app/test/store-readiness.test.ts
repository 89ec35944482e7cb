import { execFile } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';

const app = join(import.meta.dirname, '..');
const modules = join(app, '../node_modules');
const read = (...path) => readFileSync(join(...path), 'utf8');
const inLibraries = (pattern) =>
  globSync(`{expo*,react-native*,@react-native*/*,@shopify/*}/${pattern}`, { cwd: modules }).map((file) =>
    read(modules, file),
  );

/** What Expo would write into the native projects. It needs neither platform's SDK. */
async function introspect(settings) {
  const env = {
    PATH: process.env.PATH,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EAS_BUILD_PROFILE: 'production',
    ...settings,
  };
  const command = [join(modules, 'expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  return JSON.parse((await promisify(execFile)(process.execPath, command, { cwd: app, env })).stdout);
}

let config;
let ios;
let manifest;
beforeAll(async () => {
  config = await introspect({ EXPO_PUBLIC_API_URL: 'https://arts.example.test', EAS_PROJECT_ID: 'the-project' });
  ios = config._internal.modResults.ios;
  manifest = config._internal.modResults.android.manifest.manifest;
});

test('a store build knows its push project, and claims its server’s links', () => {
  expect(config.extra.eas.projectId).toBe('the-project');
  expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual(['applinks:arts.example.test']);
  const filter = manifest.application[0].activity[0]['intent-filter'].find(({ $ }) => $?.['android:autoVerify']);
  expect(filter.data.map(({ $ }) => $)).toContainEqual({
    'android:scheme': 'https',
    'android:host': 'arts.example.test',
    'android:pathPrefix': '/sign-in/',
  });
});

test('a store build without a push project is refused', async () => {
  await expect(introspect({ EXPO_PUBLIC_API_URL: 'https://arts.example.test' })).rejects.toThrow('EAS_PROJECT_ID');
});

test('iOS asks for the camera and photos alone, and says why in both languages', () => {
  // The development launcher strips its own from a release.
  const { NSLocalNetworkUsageDescription: _, ...release } = ios.infoPlist;
  const asked = Object.keys(release).filter((key) => key.endsWith('UsageDescription'));
  const french = JSON.parse(read(app, config.locales.fr)).ios;

  expect(asked.sort()).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
  for (const key of asked) expect([release[key], french[key]].join()).toMatch(/^Coulisses uses .+,Coulisses utilise /);
});

test('Android is left with the permissions that the app uses, whatever its libraries ask for', () => {
  const fromLibraries = inLibraries('android/src/main/AndroidManifest.xml').flatMap((xml) =>
    [...xml.matchAll(/<uses-permission\s+android:name="(.+?)"/g)].map(([, name]) => name),
  );
  const declared = manifest['uses-permission'].map(({ $ }) => $);
  const removed = declared.filter((entry) => entry['tools:node'] === 'remove').map((entry) => entry['android:name']);
  const kept = new Set([...fromLibraries, ...declared.map((entry) => entry['android:name'])]).difference(
    new Set(removed),
  );

  expect([...kept].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('the privacy manifest gives every reason that a library declares', () => {
  const needed = inLibraries('{ios,React/Resources,ReactCommon/**}/PrivacyInfo.xcprivacy').flatMap(
    (xml) => xml.match(/(?<=>)[\dA-F]{4}\.\d(?=<)/g) ?? [],
  );
  const given = config.ios.privacyManifests.NSPrivacyAccessedAPITypes.flatMap(
    (api) => api.NSPrivacyAccessedAPITypeReasons,
  );
  expect(new Set(given)).toEqual(new Set(needed));
});

test('the icon is what Apple accepts: 1,024 pixels square, and opaque', async () => {
  expect(await sharp(readFileSync(join(app, config.icon))).metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});
