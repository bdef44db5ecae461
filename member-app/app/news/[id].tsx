import type { NewsItem } from '@fitness/contract';
import { dateLabel, fullDayLabel, inDublin } from '@fitness/time';
import type { Fact } from '@fitness/ui';
import { useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactNode } from 'react';
import { Article } from '@/components/home/Article';
import { useNewsItemQuery } from '@/hooks/news';

function factsOf({ kind, eventDate, publishedAt }: NewsItem): Fact[] {
  const posted = { icon: Newspaper, label: 'Posted', value: dateLabel(inDublin(publishedAt).date) };
  if (kind !== 'event' || !eventDate) return [posted];
  return [{ icon: CalendarDays, label: 'Takes place', value: fullDayLabel(eventDate) }, posted];
}

export default function NewsDetail(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useNewsItemQuery(id);
  return (
    <Article
      query={query}
      kind={query.data?.kind === 'event' ? 'Event' : 'News'}
      path={`/news/${id}`}
      missing="This news is no longer available"
      facts={factsOf}
    />
  );
}
