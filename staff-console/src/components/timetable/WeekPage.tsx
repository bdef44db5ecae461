import { QueryBoundary, useNow } from '@fitness/client/react';
import { addDays, dayLabel, inDublin, mondayOf } from '@fitness/time';
import { Button, EmptyView } from '@fitness/ui';
import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Page } from '@/components/shell/Page';
import { formatDay } from '@/lib/format';
import { useDateParam } from '@/lib/route-params';
import type { Tile } from './SessionTile';
import { Week } from './Week';
import { WeekNavigation } from './WeekNavigation';

interface DateRange {
  from: string;
  to: string;
}

/** This week, or the one that holds the address's `?date=`. */
export function useWeekRange(): DateRange {
  const today = inDublin(useNow()).date;
  const from = mondayOf(useDateParam() ?? today);
  return { from, to: addDays(from, 6) };
}

interface WeekPageProps<Data> {
  title: string;
  path: string;
  addLabel: string;
  query: UseQueryResult<Data>;
  toTiles: (data: Data) => Tile[];
}

/** A week of classes or of swim sessions. */
export function WeekPage<Data extends { sessions: unknown[] }>(
  props: WeekPageProps<Data>,
): ReactNode {
  const { title, path, addLabel, query, toTiles } = props;
  const today = inDublin(useNow()).date;
  const { from, to } = useWeekRange();
  return (
    <Page
      label={`${dayLabel(from)} to ${formatDay(to)}`}
      title={title}
      actions={
        <>
          <WeekNavigation monday={from} />
          <Button label={addLabel} icon={Plus} compact onPress={() => router.push(`${path}/new`)} />
        </>
      }
    >
      <QueryBoundary query={query}>
        {(data) => (
          <>
            <Week monday={from} today={today} path={path} tiles={toTiles(data)} />
            {data.sessions.length === 0 && (
              <EmptyView
                icon={CalendarDays}
                title="Nothing this week"
                detail={`Choose ${addLabel} to schedule one, or a weekly series.`}
              />
            )}
          </>
        )}
      </QueryBoundary>
    </Page>
  );
}
