import assert from 'node:assert/strict';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { before, test } from 'node:test';
import { APP, run, scratchFolder } from './expo';

// Hermes has no compiler for Linux on Arm.
const flags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
// Expo exports only into the project.
const parent = path.join(APP, '.expo');
mkdirSync(parent, { recursive: true });
const out = scratchFolder(parent);

// One process for both: each further worker would load and warm up Babel again.
before(() => {
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  run('expo/bin/cli', [
    'export',
    ...platforms,
    '--max-workers',
    '1',
    '--output-dir',
    out,
    ...flags,
  ]);
});

for (const [platform, health] of Object.entries({
  ios: 'AppleHealthKit',
  android: 'HealthConnect',
})) {
  test(`the ${platform} bundle builds, with the phone’s own modules`, () => {
    const { fileMetadata } = JSON.parse(readFileSync(path.join(out, 'metadata.json'), 'utf8'));
    const bundle = readFileSync(path.join(out, fileMetadata[platform].bundle));
    for (const name of ['ExpoPushTokenManager', 'ExpoSecureStore', health]) {
      assert.ok(bundle.includes(name), `${name} is missing`);
    }
  });
}
