import sharedPaths from '@fitness/contract/shared-paths.json';
import type { ExpoConfig } from 'expo/config';

const { env } = process;
const name = env.APP_NAME ?? 'Sports Centre';
const appId = env.APP_ID ?? 'com.example.sportscentre';
// A phone opens only https links in an app.
const site = env.PUBLIC_URL ?? env.API_URL;
const linkHost = site?.startsWith('https://') ? new URL(site).hostname : undefined;

const config: ExpoConfig = {
  name,
  slug: 'fitness-booking',
  version: '0.1.0',
  scheme: env.APP_SCHEME ?? 'sportscentre',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: appId,
    usesAppleSignIn: true,
    ...(linkHost && { associatedDomains: [`applinks:${linkHost}`] }),
  },
  android: {
    package: appId,
    permissions: ['android.permission.health.READ_EXERCISE'],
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
    'expo-secure-store',
    'expo-apple-authentication',
    [
      'react-native-health',
      {
        healthSharePermission:
          'Your workouts are read to show your weekly active minutes and badges. They stay on this phone.',
        // Apple asks for this text from any app that links HealthKit's writing calls, as the library does.
        healthUpdatePermission: 'This app never adds to or changes your health data.',
      },
    ],
    'react-native-health-connect',
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
  ],
  extra: { apiUrl: env.API_URL },
};

export default config;
