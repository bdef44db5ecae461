import { QueryBoundary, useNow } from '@fitness/client/react';
import type { getSwimTimes, getTimetable, ResponseOf } from '@fitness/contract';
import { addDays, dayLabel, inDublin, mondayOf } from '@fitness/rules';
import { Button, EmptyView } from '@fitness/ui';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Page } from '@/components/shell/Page';
import { useDateParam } from '@/hooks/useDateParam';
import { useStaffRead } from '@/hooks/useStaffRead';
import { datedDay } from '@/lib/words';
import type { Tile } from './SessionTile';
import { Week } from './Week';
import { WeekSteps } from './WeekSteps';

type Listing = typeof getTimetable | typeof getSwimTimes;

interface WeekPageProps<E extends Listing> {
  title: string;
  path: string;
  addLabel: string;
  endpoint: E;
  tilesOf: (answer: ResponseOf<E>) => Tile[];
}

/** A week of classes or of swim sessions: this week, or the one that holds the address's `?date=`. */
export function WeekPage<E extends Listing>(props: WeekPageProps<E>): ReactNode {
  const { title, path, addLabel, endpoint, tilesOf } = props;
  const today = inDublin(useNow()).date;
  const from = mondayOf(useDateParam() ?? today);
  const to = addDays(from, 6);
  const read = useStaffRead<Listing>(endpoint, { query: { from, to } }, { live: true });
  return (
    <Page
      label={`${dayLabel(from)} to ${datedDay(to)}`}
      title={title}
      actions={
        <>
          <WeekSteps monday={from} />
          <Button label={addLabel} icon={Plus} compact onPress={() => router.push(`${path}/new`)} />
        </>
      }
    >
      <QueryBoundary query={read}>
        {(answer) => (
          <>
            <Week
              monday={from}
              today={today}
              path={path}
              tiles={tilesOf(answer as ResponseOf<E>)}
            />
            {answer.sessions.length === 0 && (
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
