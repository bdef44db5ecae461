import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import plist from '@expo/plist';
import { APP_ID, HOST, packageFolder, prebuild } from './expo';

const { read } = prebuild('ios');
const plainly = (file: string) => JSON.parse(JSON.stringify(plist.parse(read(file))));
const info = plainly('Sport/Info.plist');

test('iOS has these entitlements and no others', () => {
  assert.deepEqual(plainly('Sport/Sport.entitlements'), {
    'aps-environment': 'development',
    'com.apple.developer.applesignin': ['Default'],
    'com.apple.developer.associated-domains': [`applinks:${HOST}`],
    'com.apple.developer.healthkit': true,
    'com.apple.developer.healthkit.access': [],
  });
});

test('iOS has these usage texts and no others', () => {
  const texts = Object.entries(info).filter(([key]) => key.includes('UsageDescription'));
  assert.deepEqual(Object.fromEntries(texts), {
    NSHealthShareUsageDescription:
      'Your workouts are read to show your weekly active minutes and badges. If you choose to share them, each week’s total minutes and number of workouts are uploaded to the centre. The workouts themselves stay on this phone.',
    NSHealthUpdateUsageDescription: 'This app never adds to or changes your health data.',
  });
});

test('iOS runs nothing in the background, and allows no plain http to the internet', () => {
  assert.equal(info.UIBackgroundModes, undefined);
  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
});

test('iOS takes its scheme and build number from the settings', () => {
  assert.deepEqual(info.CFBundleURLTypes, [{ CFBundleURLSchemes: ['examplesport', APP_ID] }]);
  assert.equal(info.CFBundleVersion, '7');
});

test('iOS has a scene manifest, and leaves the window to its scene', () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  assert.match(scene.UISceneDelegateClassName, /ExpoAppSceneDelegate$/);
  assert.doesNotMatch(read('Sport/AppDelegate.swift'), /UIWindow\(frame:/);
});

test('iOS launches on the app’s own picture', () => {
  assert.match(read('Sport/SplashScreen.storyboard'), /image="SplashScreenLogo"/);
});

test('HealthKit’s library has no Clinical Records code, and no call that React Native has dropped', () => {
  const sources = path.join(packageFolder('react-native-health'), 'RCTAppleHealthKit');
  const files = readdirSync(sources);
  assert.ok(files.includes('RCTAppleHealthKit.m'));
  for (const file of files) {
    assert.doesNotMatch(readFileSync(path.join(sources, file), 'utf8'), /clinical|fhir|setBridge/i);
  }
});
