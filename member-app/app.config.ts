import sharedPaths from '@fitness/contract/shared-paths.json';
import type { ExpoConfig } from 'expo/config';

// Expo loads these from `.env`. Xcode evaluates this file again, without the shell's variables.
const { env } = process;
const name = env.APP_NAME || 'Sports Centre';
const appId = env.APP_ID || 'com.example.sportscentre';
const build = Number(env.APP_BUILD || 1);
// A phone opens only https links in an app.
const site = env.PUBLIC_URL || env.API_URL || 'http://127.0.0.1:8080';
const linkHost = site.startsWith('https://') ? new URL(site).hostname : undefined;

// Xcode names its configuration, and both Xcode and Gradle bundle a release with `export:embed`.
const isRelease =
  env.CONFIGURATION === 'Release' ||
  (process.argv.includes('export:embed') && env.NODE_ENV !== 'development');
if (isRelease && !env.API_URL?.startsWith('https://')) {
  throw new Error('A release build needs an https API_URL in member-app/.env');
}

// The look's accent. Expo cannot load a TypeScript module from here, so `test:native` compares them.
const accent = '#C9431A';

/** What the template and the libraries ask for, and this app never uses. */
const UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  // The rest come with Gradle dependencies: androidx.biometric, installreferrer and ShortcutBadger.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const config: ExpoConfig = {
  name,
  slug: 'fitness-booking',
  version: '0.2.0',
  scheme: env.APP_SCHEME || 'sportscentre',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: appId,
    buildNumber: String(build),
    usesAppleSignIn: true,
    ...(linkHost && { associatedDomains: [`applinks:${linkHost}`] }),
  },
  android: {
    package: appId,
    permissions: ['android.permission.health.READ_EXERCISE'],
    blockedPermissions: UNUSED_PERMISSIONS,
    googleServicesFile: env.GOOGLE_SERVICES_FILE,
    versionCode: build,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: accent,
    },
    ...(linkHost && {
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: sharedPaths.map((path) => ({
            scheme: 'https',
            host: linkHost,
            pathPattern: path.replace('*', '.*'),
          })),
        },
      ],
    }),
  },
  web: { output: 'single', lang: 'en-IE', name, favicon: './assets/icon.png' },
  plugins: [
    'expo-router',
    'expo-font',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: accent }],
    'expo-apple-authentication',
    [
      'react-native-health',
      {
        healthSharePermission:
          'Your workouts are read to show your weekly active minutes and badges. If you choose to share them, each week’s total minutes and number of workouts are uploaded to the centre. The workouts themselves stay on this phone.',
        // Apple asks for this text from any app that links HealthKit's writing calls, as the library does.
        healthUpdatePermission: 'This app never adds to or changes your health data.',
      },
    ],
    ['./plugins/health-connect', { privacyUrl: new URL('/privacy', site).href }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: accent },
    ],
    [
      'expo-build-properties',
      {
        android: { minSdkVersion: 26 },
        // Built with the iOS 27 SDK, an app with no scene manifest stops at launch.
        ios: { enableSceneSupport: true },
      },
    ],
  ],
  extra: { apiUrl: env.API_URL || undefined },
};

export default config;
