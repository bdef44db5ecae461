import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** A browser calls the server that served the page. A phone calls the build's `API_URL`. */
export const apiUrl: string =
  Platform.OS === 'web'
    ? `${location.origin}/api`
    : (Constants.expoConfig?.extra?.apiUrl ?? 'http://127.0.0.1:8080/api');

export const appName: string = Constants.expoConfig?.name ?? '';
