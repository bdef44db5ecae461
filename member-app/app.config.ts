import type { ExpoConfig } from 'expo/config';

const { env } = process;
const name = env.APP_NAME ?? 'Sports Centre';
const appId = env.APP_ID ?? 'com.example.sportscentre';

const config: ExpoConfig = {
  name,
  slug: 'fitness-booking',
  version: '0.1.0',
  scheme: env.APP_SCHEME ?? 'sportscentre',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: appId, usesAppleSignIn: true },
  android: { package: appId },
  web: { output: 'single', lang: 'en-IE', name },
  plugins: ['expo-router', 'expo-font', 'expo-secure-store', 'expo-apple-authentication'],
  extra: { apiUrl: env.API_URL },
};

export default config;
