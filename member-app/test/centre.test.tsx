import { saveCentre } from '@fitness/contract';
import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { Platform, Share } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { CACHE_KEY } from '@/lib/offline-cache';
import { useCopyFallback } from '@/stores/copy-fallback';
import { useJourney } from '@/stores/journey';
import bundledMap from '../assets/map/map.json';
import { centre, closeApp, openApp, press } from './support/app';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual<object>('expo-linking'),
  canOpenURL: async () => false,
  openURL: jest.fn(),
}));

const open = jest.mocked(openURL);
const ios = Platform.OS === 'ios';

const details = {
  name: 'Pool & Gym (North)',
  address: 'College Road\nDublin 9',
  eircode: 'A65F4E2',
  lat: 53.3852,
  lng: -6.2588,
  phone: '01 555 0100',
  email: 'r&d@example.com',
  contacts: [{ label: 'Pool desk', phone: '01 555 0100 x12' }],
  gettingHere: [],
  openingHours: [1, 2, 3, 4, 5].map((day) => ({ day, open: '07:00', close: '22:00' })),
  exceptions: [],
  facilities: [],
};
const save = (change = {}) => centre.staff(saveCentre, { body: { ...details, ...change } });

const google = (mode: string) =>
  `https://www.google.com/maps/dir/?api=1&destination=53.3852%2C-6.2588&travelmode=${mode}`;
const apple = (mode: string) =>
  `https://maps.apple.com/directions?destination=53.3852,-6.2588&mode=${mode}`;
const oldApple = (flag: string) => `https://maps.apple.com/?daddr=53.3852,-6.2588${flag}`;
const android = (mode: string) => `google.navigation:q=53.3852,-6.2588&mode=${mode}`;
const GEO = 'geo:0,0?q=53.3852,-6.2588(Pool%20%26%20Gym%20%28North%29)';
const WAZE = 'https://waze.com/ul?ll=53.3852%2C-6.2588&navigate=yes';
const OWN_WALK = ios ? apple('walking') : android('w');

function runOn(version: string) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

/** Presses a button, and expects it to try exactly these links in order. */
async function expectLinks(button: string, links: string[]) {
  open.mockClear();
  await press(button);
  await waitFor(() => expect(open.mock.calls.flat()).toEqual(links));
}

async function expectCopy(button: string, text: string) {
  jest.mocked(setStringAsync).mockClear();
  await press(button);
  expect(setStringAsync).toHaveBeenCalledWith(text);
}

beforeEach(() => {
  open.mockReset().mockResolvedValue(true);
  useCopyFallback.setState({ fallback: null });
  runOn('18.4');
});

test('before staff have entered anything, the tab says so', async () => {
  await openApp('/centre');
  expect(await screen.findByText('No details yet')).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Directions' })).toBeNull();
});

describe('once the centre is entered', () => {
  beforeEach(async () => void (await save()));

  const current = ['walking', 'cycling', 'transit', 'driving'].map(apple);
  const older = ['&dirflg=w', '', '&dirflg=r', '&dirflg=d'].map(oldApple);
  const linksByVersion: [string, string[]][] = ios
    ? [
        ['18.4', current],
        ['26.0', current],
        ['18.3.2', older],
        ['17.7', older],
      ]
    : [['35', [android('w'), android('b'), google('transit'), android('d')]]];

  test.each(linksByVersion)(
    'on version %s each mode opens the phone’s own maps',
    async (version, links) => {
      runOn(version);
      await openApp('/centre');
      for (const [index, mode] of ['Walk', 'Cycle', 'Public transport', 'Drive'].entries()) {
        await press(mode, 'radio');
        await expectLinks('Get directions', links.slice(index, index + 1));
      }
    },
  );

  test('the chosen app and mode are remembered, and Waze is used only to drive', async () => {
    await openApp('/centre');
    await press(/^Opens in/);
    await press('Google Maps');
    await press('Cycle', 'radio');
    await closeApp();
    // Resetting the store saves it, which a relaunch does not.
    const saved = await AsyncStorage.getItem('journey');
    useJourney.setState(useJourney.getInitialState());
    await AsyncStorage.setItem('journey', saved ?? '');

    await openApp('/centre');
    await expectLinks('Directions', [google('bicycling')]);
    await press('Opens in: Google Maps');
    await press(/^Waze/);
    await expectLinks('Directions', [WAZE]);
    await press('Walk', 'radio');
    await expectLinks('Directions', [OWN_WALK]);
  });

  test('a damaged choice is forgotten', async () => {
    useJourney.setState(useJourney.getInitialState());
    await AsyncStorage.setItem('journey', '{"mode":"fly"}');
    await openApp('/centre');
    await expectLinks('Directions', [OWN_WALK]);
  });

  test('directions fall back to the web, and then to copying the address', async () => {
    const links = [OWN_WALK, ...(ios ? [] : [GEO]), google('walking')];
    await openApp('/centre');
    open.mockImplementation(async (link) =>
      link === google('walking') ? true : Promise.reject(new Error('No app')),
    );
    await expectLinks('Directions', links);
    expect(screen.queryByText('No maps app opened')).toBeNull();

    open.mockRejectedValue(new Error('No app'));
    await expectLinks('Directions', links);
    await expectCopy('Copy address', 'College Road, Dublin 9, A65 F4E2');
  });

  test('Call and E-mail open their links, though canOpenURL says no', async () => {
    await openApp('/centre');
    await expectLinks('Call', ['tel:+35315550100']);
    await expectLinks('E-mail', [
      'mailto:r%26d@example.com?subject=Enquiry%3A%20Pool%20%26%20Gym%20(North)',
    ]);
    await expectLinks('Call Pool desk: 01 555 0100 ext. 12', ['tel:+35315550100']);
    expect(await screen.findByText('Ask for extension 12')).toBeTruthy();
  });

  test('with no dialler or mail app, the value is offered to copy', async () => {
    await openApp('/centre');
    open.mockResolvedValue(false as never);
    await press('Call');
    await expectCopy('Copy number', '01 555 0100');
    open.mockRejectedValue(new Error('No app'));
    await press('E-mail');
    await expectCopy('Copy e-mail address', 'r&d@example.com');
  });

  test('the address, Eircode and coordinates can be copied', async () => {
    await openApp('/centre');
    await expectCopy('Copy College Road, Dublin 9, A65 F4E2', 'College Road, Dublin 9, A65 F4E2');
    await expectCopy('Copy Eircode A65 F4E2', 'A65 F4E2');
    await expectCopy('Copy Coordinates 53.3852, -6.2588', '53.3852, -6.2588');
  });

  test('on a closed day the status has the note, and Call says when it opens', async () => {
    await save({ exceptions: [{ date: '2027-03-01', closed: true, note: 'Storm warning' }] });
    await openApp('/centre');
    expect(await screen.findByText('Closed · opens Tue 2 Mar 07:00')).toBeTruthy();
    expect(screen.getByText('Today: Storm warning')).toBeTruthy();
    await expectLinks('Call. Opens Tue 2 Mar 07:00', ['tel:+35315550100']);
  });

  test('Share puts the title and link where this platform reads them', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await openApp('/centre');
    await press('Share');
    const url = `${centre.url}/centre`;
    const words = 'Pool & Gym (North)\nCollege Road, Dublin 9, A65 F4E2 · 01 555 0100';
    await waitFor(() =>
      expect(share).toHaveBeenCalledWith(
        { title: details.name, message: ios ? words : `${words}\n${url}`, url },
        { subject: details.name },
      ),
    );
  });

  test('it works after an offline start, though the tab was never opened', async () => {
    await openApp('/account');
    await waitFor(async () => expect(await AsyncStorage.getItem(CACHE_KEY)).toContain('A65F4E2'));
    await closeApp();
    await centre.fail({ path: '/api', fault: 'offline' });

    await openApp('/centre');
    expect(await screen.findByText(/^Offline – last updated 09:/)).toBeTruthy();
    expect(screen.getByText('Open until 22:00')).toBeTruthy();
    await expectLinks('Directions', [OWN_WALK]);
  });

  test('the map opens full screen, and zooms out until all of it shows', async () => {
    const { south, west, north, east } = bundledMap.bounds;
    await save({ lat: (south + north) / 2, lng: (west + east) / 2 });
    await openApp('/centre');
    await press(/^Open the map/, 'link');
    const layout = { width: 400, height: 400 };
    fireEvent(await screen.findByTestId('map-frame'), 'layout', { nativeEvent: { layout } });
    expect(screen.getByRole('img', { name: /^Map of the area around Pool & Gym/ })).toBeTruthy();
    await press('Zoom out');
    expect(await screen.findByRole('button', { name: 'Zoom out', disabled: true })).toBeTruthy();
  });

  test('a class shows its room’s note, and its Directions go to the room’s own pin', async () => {
    await save({
      rooms: [{ name: 'pitch 1', note: 'Behind the hall', pin: { lat: 53.39, lng: -6.25 } }],
    });
    const session = await centre.addClass({ startsAt: '2027-03-02T18:00:00Z', room: 'Pitch 1' });
    await openApp(`/class/${session.id}`);
    expect(await screen.findByText('Behind the hall')).toBeTruthy();
    await press(/^Directions/, 'link');
    await waitFor(() =>
      expect(open.mock.calls).toEqual([[OWN_WALK.replace('53.3852,-6.2588', '53.39,-6.25')]]),
    );
  });

  test('Home has the centre’s name and status', async () => {
    await openApp('/');
    expect(await screen.findByText(details.name)).toBeTruthy();
    await press('Open until 22:00', 'link');
    expect(await screen.findByRole('button', { name: 'Get directions' })).toBeTruthy();
  });

  test('Class detail and My bookings open directions in one tap', async () => {
    const member = await centre.addMember();
    const session = await centre.addClass({ startsAt: '2027-03-02T18:00:00Z' });
    await member.book(session);
    for (const route of [`/class/${session.id}`, '/bookings']) {
      await openApp(route, member);
      open.mockClear();
      await press(/^Directions/, 'link');
      await waitFor(() => expect(open.mock.calls).toEqual([[OWN_WALK]]));
      await closeApp();
    }
  });
});
