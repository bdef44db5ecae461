import { summaryOf } from '@fitness/text';
import { share } from '@/device/share';
import { useConfigQuery } from '@/hooks/config';
import { apiUrl } from '@/lib/settings';

export interface Shareable {
  title: string;
  /** Any length: it is cut to a short line. */
  summary: string;
  /** The screen that the link opens, such as `/news/ID`. */
  path: string;
}

/** Shares a link that opens in the app, or in a browser for someone without it. */
export function useShare(): (item: Shareable) => Promise<void> {
  const base = useConfigQuery().data?.publicUrl ?? new URL(apiUrl).origin;
  return ({ title, summary, path }) =>
    share({ title, summary: summaryOf(summary), url: base + path });
}
