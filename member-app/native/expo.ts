import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';

export const APP = path.resolve(__dirname, '..');
export const APP_ID = 'ie.example.sport';
export const HOST = 'sport.example.ie';
export const GOOGLE_SERVICES = '{ "project_info": { "project_id": "sample-centre" } }';

export function scratchFolder(parent: string = tmpdir()): string {
  const folder = mkdtempSync(path.join(parent, 'native-'));
  after(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

const SETTINGS = {
  APP_NAME: 'Sport',
  APP_SCHEME: 'examplesport',
  APP_BUILD: '7',
  APP_ID,
  API_URL: `https://${HOST}/api`,
  GOOGLE_SERVICES_FILE: './firebase.json',
};

/** Runs a package's script offline. Like Xcode, it passes on no setting from the shell. */
export function run(script: string, args: string[], cwd: string = APP, env = {}): string {
  const shell = Object.entries(process.env).filter(
    ([name]) => !(name in SETTINGS || name === 'PUBLIC_URL'),
  );
  return execFileSync(process.execPath, [require.resolve(script), ...args], {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...(Object.fromEntries(shell) as NodeJS.ProcessEnv),
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...env,
    },
  });
}

/** A copy of the app's configuration, with a centre's settings in its `.env`. */
export function copyOfApp(changes: Partial<typeof SETTINGS> = {}): string {
  const copy = path.join(scratchFolder(), 'app');
  for (const part of ['package.json', 'app.config.ts', 'assets', 'plugins']) {
    cpSync(path.join(APP, part), path.join(copy, part), { recursive: true });
  }
  symlinkSync(path.join(APP, '../node_modules'), path.join(copy, '../node_modules'));
  symlinkSync(path.join(APP, 'node_modules'), path.join(copy, 'node_modules'));
  writeFileSync(path.join(copy, SETTINGS.GOOGLE_SERVICES_FILE), GOOGLE_SERVICES);
  const lines = Object.entries({ ...SETTINGS, ...changes }).map((setting) => setting.join('='));
  writeFileSync(path.join(copy, '.env'), lines.join('\n'));
  return copy;
}

/** Generates a platform's project in a copy of the app, since prebuild edits package.json. */
export function prebuild(platform: 'ios' | 'android'): {
  root: string;
  read(file: string): string;
} {
  const copy = copyOfApp();
  run('expo/bin/cli', ['prebuild', '--no-install', '--platform', platform], copy);
  const root = path.join(copy, platform);
  return { root, read: (file) => readFileSync(path.join(root, file), 'utf8') };
}

export function packageFolder(name: string): string {
  return path.dirname(require.resolve(`${name}/package.json`));
}
