import { toast } from '@fitness/look';
import { setStringAsync } from 'expo-clipboard';

/** Copies `text` and says so. `what` names it: "Address". If it cannot be copied it is shown. */
export async function copy(what: string, text: string): Promise<void> {
  const copied = await setStringAsync(text).catch(() => false);
  if (copied) toast.done(`${what} copied`, text);
  else toast.failed('Couldn’t copy', text);
}
