import { summaryOf } from '@fitness/text';
import { toast } from '@fitness/ui';
import { share } from '@/device/share';
import { useConfigQuery } from '@/hooks/config';

export interface Shareable {
  title: string;
  /** Any length: it is cut to a short line. */
  summary: string;
  /** The screen that the link opens, such as `/news/ID`. */
  path: string;
}

/** Shares a link that opens in the app, or in a browser for someone without it. */
export function useShare(): (item: Shareable) => Promise<void> {
  const config = useConfigQuery();
  return async ({ title, summary, path }) => {
    const publicUrl = (config.data ?? (await config.refetch()).data)?.publicUrl;
    if (publicUrl) await share({ title, summary: summaryOf(summary), url: publicUrl + path });
    else toast.error('Couldn’t make a link', 'Try again when you are online.');
  };
}
