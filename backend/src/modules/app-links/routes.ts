import sharedPaths from '@fitness/contract/shared-paths.json';
import { found } from '../../lib/records';
import type { Module } from '../../server/module';
import type { Settings } from '../../settings';

function appleFile({ IOS_APP_ID }: Settings): object | undefined {
  if (!IOS_APP_ID) return undefined;
  const components = sharedPaths.map((path) => ({ '/': path }));
  return { applinks: { details: [{ appIDs: [IOS_APP_ID], components }] } };
}

function androidFile({ ANDROID_APP_ID, ANDROID_CERT_SHA256 }: Settings): object | undefined {
  if (!ANDROID_APP_ID || ANDROID_CERT_SHA256.length === 0) return undefined;
  const target = {
    namespace: 'android_app',
    package_name: ANDROID_APP_ID,
    sha256_cert_fingerprints: ANDROID_CERT_SHA256,
  };
  return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
}

const FILES = [
  {
    name: 'apple-app-site-association',
    content: appleFile,
    off: 'Opening links in the iOS app is off: set IOS_APP_ID',
  },
  {
    name: 'assetlinks.json',
    content: androidFile,
    off: 'Opening links in the Android app is off: set ANDROID_APP_ID and ANDROID_CERT_SHA256',
  },
];

export function appLinksOff(settings: Settings): string[] {
  return FILES.filter(({ content }) => !content(settings)).map(({ off }) => off);
}

/** The files from which a phone learns that this site's links belong to the app. */
export const appLinks: Module = {
  rootRoutes(root, { settings }) {
    for (const { name, content, off } of FILES) {
      root.get(`/.well-known/${name}`, async () => found(content(settings), off));
    }
  },
};
