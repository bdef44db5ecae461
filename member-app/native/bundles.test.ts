import assert from 'node:assert/strict';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { APP, run, scratchFolder } from './expo';

// Hermes has no compiler for Linux on Arm.
const flags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
// Expo exports only into the project.
const parent = path.join(APP, '.expo');
mkdirSync(parent, { recursive: true });
const out = scratchFolder(parent);

for (const [platform, health] of Object.entries({
  ios: 'AppleHealthKit',
  android: 'HealthConnect',
})) {
  test(`the ${platform} bundle builds, with the phone’s own modules`, () => {
    const folder = path.join(out, platform);
    run('expo/bin/cli', ['export', '--platform', platform, '--output-dir', folder, ...flags]);
    const { fileMetadata } = JSON.parse(readFileSync(path.join(folder, 'metadata.json'), 'utf8'));
    const bundle = readFileSync(path.join(folder, fileMetadata[platform].bundle));
    for (const name of ['ExpoPushTokenManager', 'ExpoSecureStore', health]) {
      assert.ok(bundle.includes(name), `${name} is missing`);
    }
  });
}
