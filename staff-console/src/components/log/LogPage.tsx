import { QueryBoundary } from '@fitness/client/react';
import { Button, EmptyView, RowGroup, Text } from '@fitness/ui';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { Actions } from '@/components/shell/Actions';
import { Page } from '@/components/shell/Page';
import { useLogQuery } from '@/hooks/log';
import { LogEntryRow } from './LogEntryRow';

export function LogPage(): ReactNode {
  /** The `before` of each page that was passed on the way to this one. */
  const [cursors, setCursors] = useState<string[]>([]);
  const query = useLogQuery(cursors.at(-1));
  const next = query.isPlaceholderData ? undefined : query.data?.next;
  const pages = (
    <Actions role="navigation" aria-label="Pages">
      <Button
        label="Newer"
        kind="secondary"
        compact
        disabled={cursors.length === 0}
        onPress={() => setCursors(cursors.slice(0, -1))}
      />
      <Button
        label="Older"
        kind="secondary"
        compact
        disabled={query.data?.next === null}
        onPress={() => next && setCursors([...cursors, next])}
      />
    </Actions>
  );
  return (
    <Page narrow label="Who and when" title="Changes" actions={pages}>
      <Text tone="secondary">
        Everything that staff have saved: what changed, when, and with whose key.
      </Text>
      <QueryBoundary query={query}>
        {({ writes }) =>
          writes.length === 0 ? (
            <EmptyView icon={Clock} title="None yet" detail="Start by filling in Centre." />
          ) : (
            <RowGroup>
              {writes.map((entry) => (
                <LogEntryRow key={entry.id} entry={entry} />
              ))}
            </RowGroup>
          )
        }
      </QueryBoundary>
    </Page>
  );
}
