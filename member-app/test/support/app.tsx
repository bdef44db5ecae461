import path from 'node:path';
import { FakeCentre, type TestMember } from '@fitness/fake-centre';
import { afterEach, beforeEach, expect } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';
import { signedOutStore, tokenStore } from '@/device/token-store';
import { queryClient } from '@/lib/query-client';
import { useConnection } from '@/stores/connection';

/** This worker's fake server. Each test starts with an empty centre, on Monday 1 March 2027 at 09:00. */
export const centre = new FakeCentre(process.env.FAKE_SERVER_URL ?? '');

const routes = getMockContext(path.resolve(__dirname, '../../app'));

/** Ends the app as a phone would: its memory goes, and its storage stays. */
export async function closeApp(): Promise<void> {
  cleanup();
  // The cache stops saving one tick after the app unmounts.
  await new Promise((resolve) => setTimeout(resolve));
  queryClient.clear();
  useConnection.setState({ offline: false });
}

/** Launches the real app at a route, in real time, signed in if a member is given. */
export async function openApp(route: string, member?: TestMember): Promise<void> {
  if (member) await tokenStore.write(member.token);
  render(<ExpoRoot context={routes} location={route} />);
  await screen.findAllByRole('heading');
}

/** Waits for a control to be there and enabled, then presses it. */
export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await waitFor(() => {
    // `getByRole` would print the whole screen at each miss.
    const found = screen.queryByRole(role, { name, disabled: false });
    if (!found) throw new Error(`No enabled ${role} is named ${name}`);
    // A class's buttons ignore presses for a moment after each write.
    for (let view: typeof found | null = found; view; view = view.parent) {
      expect(StyleSheet.flatten(view.props.style)?.pointerEvents).not.toBe('none');
    }
    return found;
  });
  fireEvent.press(control);
}

beforeEach(async () => {
  // The app polls and animates in real time, so its updates cannot all be wrapped in `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  await Promise.all([
    AsyncStorage.clear(),
    tokenStore.erase(),
    signedOutStore.erase(),
    centre.reset(),
  ]);
});

afterEach(async () => {
  await closeApp();
  await centre.mend();
});
