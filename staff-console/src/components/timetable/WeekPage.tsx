import { QueryBoundary, useNow } from '@fitness/client/react';
import { hasEnded, isClosedAt } from '@fitness/rules';
import { pluralise } from '@fitness/text';
import { addDays, dayLabel, inDublin, mondayOf } from '@fitness/time';
import { Button, Callout, EmptyView } from '@fitness/ui';
import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Page } from '@/components/shell/Page';
import { useCentreQuery } from '@/hooks/centre';
import type { SessionKind } from '@/hooks/sessions';
import { formatDay } from '@/lib/format';
import { useDateParam } from '@/lib/route-params';
import { useIsDesk } from '@/stores/session';
import { SelectionBar } from './SelectionBar';
import type { ChangeableField } from './SelectionDialog';
import type { Tile } from './SessionTile';
import { useSelection } from './useSelection';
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
  kind: SessionKind;
  /** What can be changed on several sessions at once. */
  changeable: ChangeableField[];
  query: UseQueryResult<Data>;
  toTiles: (data: Data) => Tile[];
}

/** A week of classes or of swim sessions. */
export function WeekPage<Data>({
  title,
  kind,
  changeable,
  query,
  toTiles,
}: WeekPageProps<Data>): ReactNode {
  const now = useNow();
  const isDesk = useIsDesk();
  const { from, to } = useWeekRange();
  const hours = useCentreQuery({ poll: true }).data?.centre;
  const [selection, beginSelection] = useSelection();
  const tiles = (query.data ? toTiles(query.data) : []).map((tile) => {
    const { session } = tile;
    const coming = session.status === 'scheduled' && !hasEnded(session, now);
    return { ...tile, coming, inClosedTime: coming && isClosedAt(hours, session.startsAt) };
  });
  const flagged = tiles.filter(({ inClosedTime }) => inClosedTime);
  const addLabel = `Add ${kind.noun}`;
  return (
    <Page
      label={`${dayLabel(from)} to ${formatDay(to)}`}
      title={title}
      actions={
        <>
          <WeekNavigation monday={from} />
          {isDesk && !selection && (
            <>
              <Button label="Select" kind="secondary" compact onPress={() => beginSelection([])} />
              <Button
                label={addLabel}
                icon={Plus}
                compact
                onPress={() => router.push(`${kind.path}/new`)}
              />
            </>
          )}
        </>
      }
      footer={
        selection && (
          <SelectionBar
            kind={kind}
            fields={changeable}
            selection={selection}
            selectable={tiles.filter(({ coming }) => coming)}
          />
        )
      }
    >
      {isDesk && flagged.length > 0 && (
        <Callout
          tone="caution"
          title={`${pluralise(flagged.length, kind.noun)} scheduled while the centre is closed`}
          detail="Members see a session as going ahead until it is cancelled."
        >
          <Button
            label={flagged.length > 1 ? 'Select them' : 'Select it'}
            kind="secondary"
            compact
            onPress={() => (selection?.add ?? beginSelection)(flagged)}
          />
        </Callout>
      )}
      <QueryBoundary query={query}>
        {() => (
          <>
            <Week
              monday={from}
              today={inDublin(now).date}
              path={kind.path}
              tiles={tiles}
              hours={hours}
              selection={selection}
            />
            {tiles.length === 0 && (
              <EmptyView
                icon={CalendarDays}
                title="Nothing this week"
                detail={
                  isDesk ? `Choose ${addLabel} to schedule one, or a weekly series.` : undefined
                }
              />
            )}
          </>
        )}
      </QueryBoundary>
    </Page>
  );
}
