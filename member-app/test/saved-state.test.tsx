import { useClock } from '@fitness/client/react';
import { expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { tokenStore } from '@/device/token-store';
import { CACHE_KEY } from '@/lib/offline-cache';
import { queryClient } from '@/lib/query-client';
import { useHealthLink } from '@/stores/health-link';
import { useJourney } from '@/stores/journey';
import { usePushChoices } from '@/stores/push-choices';
import { centre, closeApp, openApp } from './support/app';
import savedCache from './support/cache-0.1.0.json';

const stores = () => ({
  ...useClock.getState(),
  ...useHealthLink.getState(),
  ...useJourney.getState(),
  ...usePushChoices.getState(),
});

async function launchOffline(saved: Record<string, string>) {
  await AsyncStorage.multiSet(Object.entries(saved));
  await tokenStore.write('token');
  await centre.fail({ path: '/api', fault: 'offline' });
  await openApp('/account');
}

test('the settings that 0.1.0 saved open, and open again once they are migrated', async () => {
  const expected = {
    offset: -90_000,
    link: 'sharing',
    mode: 'cycle',
    avoidSteps: false,
    walkId: null,
    app: 'google',
    topics: ['news', 'reminders'],
    askedForWaitlist: true,
  };
  await launchOffline({
    'clock-offset': '-90000',
    'health-link': 'sharing',
    journey: '{"mode":"cycle","app":"google"}',
    'push-choices': '{"topics":["news","reminders"],"askedForWaitlist":true}',
  });
  expect(stores()).toEqual(expected);
  expect(await AsyncStorage.getItem('health-link')).toContain('"version":1');

  await closeApp();
  await openApp('/account');
  expect(stores()).toEqual(expected);
});

test('damaged settings give way to the defaults', async () => {
  await launchOffline({
    'clock-offset': '9e99',
    'health-link': 'everything',
    journey: '{"mode":"hovercraft"}',
    'push-choices': '{"state":{"topics":7},"version":1}',
  });
  expect(stores()).toEqual({
    offset: 0,
    link: 'off',
    mode: 'walk',
    avoidSteps: false,
    walkId: null,
    app: null,
    topics: null,
    askedForWaitlist: false,
  });
});

test('every query that 0.1.0 cached opens offline', async () => {
  const dataUpdatedAt = Date.now();
  await launchOffline({
    [CACHE_KEY]: JSON.stringify(savedCache.map((query) => ({ ...query, dataUpdatedAt }))),
  });
  await screen.findByText('Aoife Byrne');
  for (const { queryKey, data } of savedCache) {
    expect({ queryKey, data: queryClient.getQueryData(queryKey) }).toMatchObject({
      queryKey,
      data,
    });
  }
});
