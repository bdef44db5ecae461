import { toast } from '@fitness/ui';
import { setStringAsync } from 'expo-clipboard';

/** Copies `text` and says so. `what` names it: "Address". If it cannot be copied it is shown. */
export async function copy(what: string, text: string): Promise<void> {
  const copied = await setStringAsync(text).catch(() => false);
  if (copied) toast.success(`${what} copied`, text);
  else toast.error('Couldn’t copy', text);
}
