import { useFonts } from 'expo-font';
import { fontFiles } from './font-files';

/** A phone does not redraw text when its font arrives, so it waits for them. */
export function useFontsReady(): boolean {
  const [loaded, failure] = useFonts(fontFiles);
  return loaded || failure !== null;
}
