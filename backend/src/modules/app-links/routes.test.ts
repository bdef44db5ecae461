import { expect, test } from 'vitest';
import { openCentre } from '../../../test/centre';
import { readSettings } from '../../settings';
import { appLinksOff } from './routes';

const APPLE = '/.well-known/apple-app-site-association';
const ANDROID = '/.well-known/assetlinks.json';
const fingerprint = Array(32).fill('ab').join(':');
const env = {
  IOS_APP_ID: 'A1B2C3D4E5.ie.example.sport',
  ANDROID_APP_ID: 'ie.example.sport',
  ANDROID_CERT_SHA256: fingerprint,
};

const linesOff = (given) => appLinksOff(readSettings(given));

test('both files are served as JSON from the settings', async () => {
  const { app } = await openCentre({ env });
  const apple = await app.inject(APPLE);
  expect(apple.headers['content-type']).toContain('application/json');
  expect(apple.json().applinks.details).toEqual([
    { appIDs: [env.IOS_APP_ID], components: expect.arrayContaining([{ '/': '/news/*' }]) },
  ]);
  expect((await app.inject(ANDROID)).json()).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'ie.example.sport',
        sha256_cert_fingerprints: [fingerprint.toUpperCase()],
      },
    },
  ]);
  expect(linesOff(env)).toEqual([]);
});

test('a file without all of its settings is a 404, and is reported as off', async () => {
  const partial = { ANDROID_APP_ID: env.ANDROID_APP_ID };
  const { app } = await openCentre({ env: partial });
  expect((await app.inject(APPLE)).statusCode).toBe(404);
  expect((await app.inject(ANDROID)).statusCode).toBe(404);
  expect(linesOff(partial)).toEqual([
    expect.stringContaining('IOS_APP_ID'),
    expect.stringContaining('ANDROID_CERT_SHA256'),
  ]);
});

test.each([
  ['IOS_APP_ID', 'ie.example.sport'],
  ['ANDROID_APP_ID', 'sport'],
  ['ANDROID_CERT_SHA256', fingerprint.slice(0, 59)],
])('a malformed %s stops the server from starting', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(name);
});
