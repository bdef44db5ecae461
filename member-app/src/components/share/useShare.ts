import { summaryOf } from '@fitness/text';
import { share } from '@/device/share';
import { useCentreQuery } from '@/hooks/centre';
import { useConfigQuery } from '@/hooks/config';
import { apiUrl, appName } from '@/lib/settings';

export interface Shareable {
  title: string;
  /** Any length: it is cut to a short line. */
  summary: string;
  /** The screen that the link opens, such as `/news/ID`. */
  path: string;
}

/** Shares the centre's name, and a link that opens in the app, or in a browser for someone without it. */
export function useShare(): (item: Shareable) => Promise<void> {
  const base = useConfigQuery().data?.publicUrl ?? new URL(apiUrl).origin;
  const centreName = useCentreQuery().data?.centre?.name ?? appName;
  return ({ title, summary, path }) => {
    const lines = [summaryOf(summary), title !== centreName && centreName];
    return share({ title, summary: lines.filter(Boolean).join('\n'), url: base + path });
  };
}
