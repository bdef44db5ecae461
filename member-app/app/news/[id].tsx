import { useNow } from '@fitness/client/react';
import type { NewsItem } from '@fitness/contract';
import { dateLabel, fullDayLabel, inDublin } from '@fitness/time';
import type { Fact } from '@fitness/ui';
import { useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactNode } from 'react';
import { Article } from '@/components/home/Article';
import { eventLabel, isPastEvent } from '@/components/home/labels';
import { useNewsItemQuery } from '@/hooks/news';

function factsOf(item: NewsItem, now: number): Fact[] {
  const { kind, eventDate, publishedAt } = item;
  const posted = { icon: Newspaper, label: 'Posted', value: dateLabel(inDublin(publishedAt).date) };
  if (kind !== 'event' || !eventDate) return [posted];
  const label = isPastEvent(item, now) ? 'Took place' : 'Takes place';
  return [
    { icon: CalendarDays, label, value: fullDayLabel(eventDate, inDublin(now).date) },
    posted,
  ];
}

export default function NewsDetail(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const now = useNow();
  const query = useNewsItemQuery(id);
  const event = query.data?.kind === 'event' ? query.data : undefined;
  return (
    <Article
      query={query}
      kind={event ? 'Event' : 'News'}
      when={event && eventLabel(event, now)}
      path={`/news/${id}`}
      missing="This news is no longer available"
      facts={(item) => factsOf(item, now)}
    />
  );
}
