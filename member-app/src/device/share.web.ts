import { copy } from './clipboard';
import type { ShareContent } from './share';

/** Many desktop browsers have no share sheet. There the link is copied. */
export async function share({ title, summary, url }: ShareContent): Promise<void> {
  try {
    await navigator.share({ title, text: [title, summary].filter(Boolean).join('\n'), url });
  } catch (error) {
    const dismissed = error instanceof DOMException && error.name === 'AbortError';
    if (!dismissed) await copy('Link', url);
  }
}
