import { useClock } from '@fitness/client/react';
import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'clock-offset';

useClock.subscribe(({ offset }) => {
  AsyncStorage.setItem(KEY, String(offset)).catch(() => {});
});

/** So that a phone with a wrong clock still shows the right day when it starts offline. */
export async function restoreClock(): Promise<void> {
  const offset = Number(await AsyncStorage.getItem(KEY));
  const isUsable = !Number.isNaN(new Date(Date.now() + offset).getTime());
  useClock.setState({ offset: isUsable ? offset : 0 });
}
