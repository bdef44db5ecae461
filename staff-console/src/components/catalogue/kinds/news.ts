import {
  addNewsItem,
  dateInput,
  editNewsItem,
  fields,
  listNews,
  type NewsItem,
} from '@fitness/contract';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { toOptions } from '@/forms/fields';
import { formatDateTime, formatDay, joinDetails } from '@/lib/format';
import { type Catalogue, IMAGE_FIELD } from '../catalogue';

const KINDS: Record<NewsItem['kind'], string> = { news: 'News', event: 'Event' };

export const news: Catalogue<typeof listNews> = {
  path: '/news',
  title: 'News and events',
  noun: 'news or event',
  icon: Newspaper,
  about: 'Members see the latest on Home. Withdrawing one hides it.',
  pushNote: 'It is pushed once, when it goes live, to those who follow News or Events.',
  fields: [
    { name: 'kind', kind: 'select', label: 'Kind', width: 'half', options: toOptions(KINDS) },
    {
      name: 'eventDate',
      kind: 'date',
      label: 'Date of the event',
      width: 'half',
      when: ({ kind }) => kind === 'event',
    },
    { name: 'title', kind: 'text', label: 'Title' },
    { name: 'body', kind: 'multiline', label: 'Text' },
    IMAGE_FIELD,
    {
      name: 'publishedAt',
      kind: 'dateTime',
      label: 'Live from',
      timeLabel: 'Time',
      hint: 'A new one with no date and time goes live at once',
    },
  ],
  warning: ({ kind, eventDate = '' }, today) => {
    if (kind !== 'event') return undefined;
    if (!eventDate.trim()) {
      return { title: 'This event has no date', detail: 'Members will not see when it is.' };
    }
    const date = dateInput.safeParse(eventDate).data;
    if (!date || date >= today) return undefined;
    return {
      title: `${formatDay(date)} has passed`,
      detail: 'Members will see a past event. Check the year.',
    };
  },
  blank: { kind: 'news' },
  list: listNews,
  toEntries: (data, now) =>
    data.news.map((record) => ({
      record,
      name: record.title,
      detail: joinDetails(
        record.eventDate ? `Event on ${formatDay(record.eventDate)}` : KINDS[record.kind],
        `From ${formatDateTime(record.publishedAt)}`,
      ),
      // The server's clock is known only to the second, and one published just now is live.
      state:
        Date.parse(record.publishedAt) > now + 5000
          ? { label: 'Not live yet', tone: 'caution' }
          : { label: 'Live', tone: 'good' },
    })),
  add: addNewsItem,
  edit: editNewsItem,
  editSchema: addNewsItem.body.extend({ publishedAt: fields.instantInput }),
};
