import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { AndroidConfig } from 'expo/config-plugins';
import { palettes } from '../../packages/ui/src/theme/tokens';
import { APP, GOOGLE_SERVICES, HOST, packageFolder, prebuild, run } from './expo';

const { root, read } = prebuild('android');
const { readAndroidManifestAsync, getMainActivityOrThrow, getMainApplicationOrThrow } =
  AndroidConfig.Manifest;
const manifestIn = (module: string): string => path.join(module, 'src/main/AndroidManifest.xml');
const appManifest = manifestIn(path.join(root, 'app'));

/** The folders of the libraries that Gradle links. */
function libraries(): string[] {
  const linked = (command: string) =>
    JSON.parse(run('expo/bin/autolinking', [command, '--platform', 'android', '--json']));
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

test('Android opens its scheme and the shared links', async () => {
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
  const links = ['/class/.*', '/swim/.*', '/news/.*', '/offer/.*', '/centre', '/code'];
  assert.deepEqual(filters.sort(), [
    'android.intent.action.MAIN',
    'android.intent.action.VIEW examplesport',
    `android.intent.action.VIEW verified ${links.map((link) => `https${HOST}${link}`).join(' ')}`,
  ]);
});

test('Android takes its Firebase file and build number from the settings', () => {
  assert.equal(read('app/google-services.json'), GOOGLE_SERVICES);
  assert.match(read('app/build.gradle'), /com\.google\.gms\.google-services/);
  assert.match(read('app/build.gradle'), /versionCode 7\b/);
  assert.match(read('gradle.properties'), /^android\.minSdkVersion=26$/m);
});

test('Android’s icons and launch screen are in the look’s accent', () => {
  const colours = read('app/src/main/res/values/colors.xml');
  for (const name of ['iconBackground', 'notification_icon_color', 'splashscreen_background']) {
    assert.ok(colours.includes(`"${name}">${palettes.light.accentFill}<`), name);
  }
  assert.match(read('app/src/main/AndroidManifest.xml'), /@drawable\/notification_icon/);
  assert.match(read('app/src/main/res/values/styles.xml'), /windowSplashScreenAnimatedIcon/);
});

test('Health Connect’s privacy link opens the centre’s policy, before and after Android 14', async () => {
  const application = getMainApplicationOrThrow(await readAndroidManifestAsync(appManifest));
  const handling = <Entry>(action: string, entries: Entry[] = []) =>
    entries.filter((entry) => JSON.stringify(entry).includes(action));
  const activities = handling('ACTION_SHOW_PERMISSIONS_RATIONALE', application.activity);
  const aliases = handling('action.VIEW_PERMISSION_USAGE', application['activity-alias']);
  const [name = ''] = activities.map(({ $ }) => $['android:name']);

  assert.equal(activities.length, 1);
  assert.deepEqual(
    aliases.map(({ $ }) => $?.['android:targetActivity']),
    [name],
  );
  const source = read(`app/src/main/java/${name.replaceAll('.', '/')}.kt`);
  assert.ok(source.includes(`Uri.parse("https://${HOST}/privacy")`));
});

test('expo-notifications falls back to the channel that signing out blocks', () => {
  const builder = path.join(
    packageFolder('expo-notifications'),
    'android/src/main/java/expo/modules/notifications/notifications/presentation/builders/BaseNotificationBuilder.kt',
  );
  const [, id] = /FALLBACK_CHANNEL_ID = "(\w+)"/.exec(readFileSync(builder, 'utf8')) ?? [];
  const ours = readFileSync(path.join(APP, 'src/device/android-channels.ts'), 'utf8');
  assert.ok(ours.includes(`FALLBACK_CHANNEL = '${id}'`));
});
