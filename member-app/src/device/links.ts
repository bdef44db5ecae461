import type { LinkPlatform } from '@fitness/map';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

export function linkPlatform(): LinkPlatform {
  return { os: Platform.OS === 'ios' ? 'ios' : 'android', version: String(Platform.Version) };
}

/**
 * Tries each link until one opens, and says whether any did. It never asks `canOpenURL`, which
 * denies links that work unless the build declares their schemes.
 */
export async function openFirst(links: string[]): Promise<boolean> {
  for (const link of links) {
    // With no dialler, iOS can return false where it would otherwise reject.
    const opened: boolean = await openURL(link).catch(() => false);
    if (opened !== false) return true;
  }
  return false;
}
