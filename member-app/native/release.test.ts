import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { copyOfApp, HOST, packageFolder, run } from './expo';

/** The step in Xcode's build that writes the settings into the app. */
function settingsInRelease(app: string) {
  const script = path.join(packageFolder('expo-constants'), 'scripts/getAppConfig.js');
  run(script, [app, app], app, { CONFIGURATION: 'Release' });
  return JSON.parse(readFileSync(path.join(app, 'app.config'), 'utf8'));
}

test('a release takes its address from .env', () => {
  assert.equal(settingsInRelease(copyOfApp()).extra.apiUrl, `https://${HOST}/api`);
});

test('a release with no https address fails, in Xcode’s step and in Gradle’s', () => {
  const reason = /A release build needs an https API_URL/;
  assert.throws(() => settingsInRelease(copyOfApp({ API_URL: '' })), reason);

  const bundling = 'export:embed --platform android --dev false --bundle-output out.js'.split(' ');
  const app = copyOfApp({ API_URL: `http://${HOST}/api` });
  assert.throws(() => run('expo/bin/cli', bundling, app), reason);
});
