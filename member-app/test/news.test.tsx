import { addNewsItem, getConfig } from '@fitness/contract';
import { expect, jest, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Platform, RefreshControl, Share } from 'react-native';
import { centre, openApp, press } from './support/app';

jest.mock('expo-linking', () => ({
  ...jest.requireActual<object>('expo-linking'),
  openURL: jest.fn(async () => true),
}));

const body = { kind: 'news' as const, title: 'Pool reopens', body: 'From Monday.\nBring a hat.' };

test('check 12: the share sheet gets the title, a summary and the link', async () => {
  const sheet = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { newsItem } = await centre.staff(addNewsItem, { body });
  const url = `${(await centre.staff(getConfig)).publicUrl}/news/${newsItem.id}`;
  await openApp(`/news/${newsItem.id}`);
  await press('Share');

  // iOS shows `message` and `url`. Android shows `message` alone.
  const words = 'Pool reopens\nFrom Monday. Bring a hat.';
  const content = Platform.OS === 'ios' ? { message: words, url } : { message: `${words}\n${url}` };
  await waitFor(() => expect(sheet.mock.calls[0]?.[0]).toMatchObject(content));
});

test('pulling Home down brings in new news', async () => {
  await openApp('/');
  await screen.findByText('No news yet');
  await centre.staff(addNewsItem, { body });
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await screen.findByText('Pool reopens');
});

test('a link in the text opens', async () => {
  const text = 'Write to pool@example.ie.';
  const { newsItem } = await centre.staff(addNewsItem, { body: { ...body, body: text } });
  await openApp(`/news/${newsItem.id}`);
  await press('pool@example.ie', 'link');
  await waitFor(() => expect(openURL).toHaveBeenCalledWith('mailto:pool@example.ie'));
});
