import type { ExpoConfig } from 'expo/config';

const name = 'Staff console';

const config: ExpoConfig = {
  name,
  slug: 'fitness-booking-staff',
  platforms: ['web'],
  web: { output: 'single', lang: 'en-IE', name, favicon: '../member-app/assets/icon.png' },
  plugins: ['expo-router'],
  experiments: { baseUrl: '/staff' },
};

export default config;
