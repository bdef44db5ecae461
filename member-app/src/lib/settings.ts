import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** `API_URL` at build time. Without it, a browser asks the server that served the page. */
export const apiUrl: string =
  Constants.expoConfig?.extra?.apiUrl ??
  Platform.select({ web: '/api', default: 'http://127.0.0.1:8080/api' });

export const appName: string = Constants.expoConfig?.name ?? '';
