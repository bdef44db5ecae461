import { useNow } from '@fitness/client/react';
import { dateLabel } from '@fitness/time';
import { useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { Article } from '@/components/home/Article';
import { untilLabel } from '@/components/home/labels';
import { useOfferQuery } from '@/hooks/offers';

export default function OfferDetail(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const now = useNow();
  const query = useOfferQuery(id, now);
  return (
    <Article
      query={query}
      kind="Offer"
      when={query.data && untilLabel(query.data, now)}
      path={`/offer/${id}`}
      missing="This offer is no longer available"
      facts={({ validFrom, validTo }) => [
        { icon: CalendarDays, label: 'Valid from', value: dateLabel(validFrom) },
        { icon: Hourglass, label: 'Valid until', value: dateLabel(validTo) },
      ]}
    />
  );
}
