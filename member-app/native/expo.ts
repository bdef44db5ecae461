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

/** Runs one of Expo's programs offline, with a centre's build settings. */
export function expo(program: string, args: string[], cwd: string = APP, env = {}): string {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${program}`), ...args], {
    cwd,
    encoding: 'utf8',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      APP_NAME: 'Sport',
      APP_SCHEME: 'examplesport',
      APP_BUILD: '7',
      APP_ID,
      API_URL: `https://${HOST}/api`,
      PUBLIC_URL: `https://${HOST}`,
      ...env,
    },
  });
}

/** Generates a platform's project in a copy of the app, since prebuild edits package.json. */
export function prebuild(platform: 'ios' | 'android'): {
  root: string;
  read(file: string): string;
} {
  const copy = scratchFolder();
  for (const part of ['package.json', 'app.config.ts', 'assets']) {
    cpSync(path.join(APP, part), path.join(copy, 'app', part), { recursive: true });
  }
  symlinkSync(path.join(APP, '../node_modules'), path.join(copy, 'node_modules'));
  symlinkSync(path.join(APP, 'node_modules'), path.join(copy, 'app/node_modules'));
  const GOOGLE_SERVICES_FILE = path.join(copy, 'firebase.json');
  writeFileSync(GOOGLE_SERVICES_FILE, GOOGLE_SERVICES);

  const args = ['prebuild', '--no-install', '--platform', platform];
  expo('cli', args, path.join(copy, 'app'), { GOOGLE_SERVICES_FILE });
  const root = path.join(copy, 'app', platform);
  return { root, read: (file) => readFileSync(path.join(root, file), 'utf8') };
}
