import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { AndroidConfig } from 'expo/config-plugins';
import { palettes } from '../../packages/ui/src/theme/tokens';
import { expo, GOOGLE_SERVICES, HOST, prebuild } from './expo';

const { root, read } = prebuild('android');
const { readAndroidManifestAsync, getMainActivityOrThrow } = AndroidConfig.Manifest;
const manifestIn = (module: string): string => path.join(module, 'src/main/AndroidManifest.xml');
const appManifest = manifestIn(path.join(root, 'app'));

/** The folders of the libraries that Gradle links. */
function libraries(): string[] {
  const linked = (command: string) =>
    JSON.parse(expo('autolinking', [command, '--platform', 'android', '--json']));
  const modules: { projects: { sourceDir: string }[] }[] = linked('resolve').modules;
  const others: Record<string, { platforms: { android: { sourceDir: string } } }> =
    linked('react-native-config').dependencies;
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(others).map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => sourceDir);
}

test('Android has these permissions and no others, once the libraries’ are merged in', async () => {
  const files = [appManifest, ...libraries().map(manifestIn).filter(existsSync)];
  const entries = (await Promise.all(files.map(readAndroidManifestAsync)))
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .map(({ $ }) => $);
  const merged = new Set(entries.map((entry) => entry['android:name']));
  for (const entry of entries) {
    if (entry['tools:node'] === 'remove') merged.delete(entry['android:name']);
  }
  assert.deepEqual([...merged].sort(), [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.health.READ_EXERCISE',
  ]);
});

test('Android opens its scheme, the shared links and Health Connect’s privacy link', async () => {
  const activity = getMainActivityOrThrow(await readAndroidManifestAsync(appManifest));
  const filters = (activity['intent-filter'] ?? []).map(({ $, action, data = [] }) =>
    [
      action?.[0]?.$['android:name'],
      ...($?.['android:autoVerify'] === 'true' ? ['verified'] : []),
      ...data.map(({ $: part }) =>
        [part['android:scheme'], part['android:host'], part['android:pathPattern']].join(''),
      ),
    ].join(' '),
  );
  const links = ['/class/.*', '/swim/.*', '/news/.*', '/offer/.*', '/centre'];
  assert.deepEqual(filters.sort(), [
    'android.intent.action.MAIN',
    'android.intent.action.VIEW examplesport',
    `android.intent.action.VIEW verified ${links.map((link) => `https${HOST}${link}`).join(' ')}`,
    'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
  ]);
});

test('Android takes its Firebase file and build number from the settings', () => {
  assert.equal(read('app/google-services.json'), GOOGLE_SERVICES);
  assert.match(read('app/build.gradle'), /com\.google\.gms\.google-services/);
  assert.match(read('app/build.gradle'), /versionCode 7\b/);
  assert.match(read('gradle.properties'), /^android\.minSdkVersion=26$/m);
});

test('Android’s icons are in the look’s accent', () => {
  const colours = read('app/src/main/res/values/colors.xml');
  for (const name of ['iconBackground', 'notification_icon_color']) {
    assert.ok(colours.includes(`"${name}">${palettes.light.accentFill}<`), name);
  }
  assert.match(read('app/src/main/AndroidManifest.xml'), /@drawable\/notification_icon/);
});
