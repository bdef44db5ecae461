import { addNewsItem, editNewsItem, fields, listNews, type NewsItem } from '@fitness/contract';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { choicesOf } from '@/forms/fields';
import { datedDay, datedMoment, joined } from '@/lib/words';
import type { Catalogue } from '../catalogue';
import { IMAGE } from './image';

const KINDS: Record<NewsItem['kind'], string> = { news: 'News', event: 'Event' };

export const news: Catalogue<typeof listNews> = {
  path: '/news',
  title: 'News and events',
  noun: 'news or event',
  icon: Newspaper,
  about: 'Members see the latest on Home. Withdrawing one hides it.',
  pushNote: 'It is pushed once, when it goes live, to those who follow News or Events.',
  fields: [
    { name: 'kind', kind: 'choice', label: 'Kind', width: 'half', options: choicesOf(KINDS) },
    {
      name: 'eventDate',
      kind: 'date',
      label: 'Date of the event',
      width: 'half',
      when: ({ kind }) => kind === 'event',
    },
    { name: 'title', kind: 'line', label: 'Title' },
    { name: 'body', kind: 'prose', label: 'Text' },
    IMAGE,
    {
      name: 'publishedAt',
      kind: 'moment',
      label: 'Live from',
      timeLabel: 'Time',
      hint: 'A new one with no date and time goes live at once',
    },
  ],
  blank: { kind: 'news' },
  list: listNews,
  entriesOf: (answer, now) =>
    answer.news.map((record) => ({
      record,
      name: record.title,
      detail: joined(
        record.eventDate ? `Event on ${datedDay(record.eventDate)}` : KINDS[record.kind],
        `From ${datedMoment(record.publishedAt)}`,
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
