import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { centre, openApp } from './support/app';

const listeners = new Set<() => unknown>();

beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
    const listener = handler as () => unknown;
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});
afterEach(() => void jest.restoreAllMocks());

/** The newest listener is asked first. If none takes it, Android leaves the app. */
const pressBack = () => ([...listeners].reverse().some((handle) => handle()) ? 'stays' : 'leaves');
const selected = (name: string) => screen.findByRole('tab', { name, selected: true });

test('Back after a cold shared link goes up through the app before it leaves', async () => {
  const spin = await centre.addClass({ startsAt: '2027-03-02T18:00:00Z' });
  await openApp(`/class/${spin.id}`);
  await screen.findByText('All about Spin.');

  expect(pressBack()).toBe('stays');
  await selected('Classes');
  expect(pressBack()).toBe('stays');
  await selected('Home');
  expect(pressBack()).toBe('leaves');
});

test('Back after a cold link to the Centre tab goes Home', async () => {
  await openApp('/centre');
  expect(pressBack()).toBe('stays');
  await selected('Home');
});

test.each(['/classes', '/swim'])(
  'the date strip of %s is in no vertical scroll view',
  async (route) => {
    await openApp(route);
    const scrollers = [];
    for (
      let node = (await screen.findByRole('tab', { name: /Tue 2 March/ })).parent;
      node;
      node = node.parent
    ) {
      if (String(node.type) === 'RCTScrollView') scrollers.push(!!node.props.horizontal);
    }
    expect(scrollers).toEqual([true]);
  },
);
