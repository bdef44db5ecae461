import { z } from 'zod';
import { endpoint } from './endpoint';
import {
  blankable,
  date,
  errorText,
  httpsUrl,
  instant,
  instantInput,
  line,
  multiline,
  oneOf,
  version,
} from './fields';

const newsKind = oneOf(['news', 'event']);

export const newsItem = z.object({
  id: z.string(),
  kind: newsKind,
  title: z.string(),
  body: z.string(),
  imageUrl: z.string().nullable(),
  /** The item is hidden, and its push held, until then. */
  publishedAt: instant,
  eventDate: z.string().nullable(),
  /** False once withdrawn. */
  active: z.boolean(),
  version,
});
export type NewsItem = z.infer<typeof newsItem>;

/** The most items in each list. */
export const MAX_NEWS_ITEMS = { public: 30, staff: 500 };

export const getNews = endpoint({
  method: 'GET',
  path: '/news',
  summary: `The latest ${MAX_NEWS_ITEMS.public} published news items and events, newest first`,
  access: 'public',
  response: z.object({ news: z.array(newsItem) }),
});

export const getNewsItem = endpoint({
  method: 'GET',
  path: '/news/:id',
  summary: 'One published news item or event',
  access: 'public',
  response: z.object({ newsItem }),
});

const newsInput = z.object({
  kind: newsKind,
  title: line(200),
  body: multiline(20_000),
  imageUrl: blankable(httpsUrl),
  publishedAt: instantInput.optional(),
  eventDate: blankable(date),
  active: z.boolean(errorText('Must be true or false')).optional(),
});

export const listNews = endpoint({
  method: 'GET',
  path: '/admin/news',
  summary: `The latest ${MAX_NEWS_ITEMS.staff} news items and events, held and withdrawn ones included`,
  access: 'staff',
  response: z.object({ news: z.array(newsItem) }),
});

export const addNewsItem = endpoint({
  method: 'POST',
  path: '/admin/news',
  summary: 'Publish a news item or event, and push it once to its topic',
  access: 'staff',
  body: newsInput,
  response: z.object({ newsItem }),
});

export const editNewsItem = endpoint({
  method: 'PATCH',
  path: '/admin/news/:id',
  summary: 'Edit or withdraw a news item or event, with no second push',
  access: 'staff',
  body: newsInput.partial(),
  response: z.object({ newsItem }),
});
