import { Platform, Share } from 'react-native';
import { copy } from './clipboard';

export interface ShareContent {
  title: string;
  summary: string;
  url: string;
}

/** Opens the system's share sheet. iOS ignores `title` and Android `url`, so `message` has them. */
export async function share({ title, summary, url }: ShareContent): Promise<void> {
  const message = [title, summary, Platform.OS === 'android' && url].filter(Boolean).join('\n');
  await Share.share({ title, message, url }, { subject: title }).catch(() => copy('Link', url));
}
