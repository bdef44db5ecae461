import { QueryBoundary } from '@fitness/client/react';
import { listStaffWrites } from '@fitness/contract';
import { Button, EmptyView, Row, RowGroup, Text } from '@fitness/ui';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { Actions } from '@/components/shell/Actions';
import { Page } from '@/components/shell/Page';
import { useStaffRead } from '@/hooks/useStaffRead';
import { datedMoment, joined } from '@/lib/words';
import { describeWrite } from './write-words';

export function Changes(): ReactNode {
  /** The `before` of each page that was passed on the way to this one. */
  const [trail, setTrail] = useState<string[]>([]);
  const read = useStaffRead(listStaffWrites, { query: { before: trail.at(-1) } }, { steady: true });
  const next = read.isPlaceholderData ? undefined : read.data?.next;
  const steps = (
    <Actions role="navigation" aria-label="Pages">
      <Button
        label="Newer"
        kind="secondary"
        compact
        disabled={trail.length === 0}
        onPress={() => setTrail(trail.slice(0, -1))}
      />
      <Button
        label="Older"
        kind="secondary"
        compact
        disabled={read.data?.next === null}
        onPress={() => next && setTrail([...trail, next])}
      />
    </Actions>
  );
  return (
    <Page narrow label="Who and when" title="Changes" actions={steps}>
      <Text tone="secondary">
        Everything that staff have saved, with the name of the key that did it.
      </Text>
      <QueryBoundary query={read}>
        {({ writes }) =>
          writes.length === 0 ? (
            <EmptyView icon={Clock} title="None yet" detail="Start by filling in Centre." />
          ) : (
            <RowGroup>
              {writes.map(({ id, request, keyName, at }) => {
                const { words, href } = describeWrite(request);
                return (
                  <Row
                    key={id}
                    title={words}
                    detail={joined(keyName, datedMoment(at))}
                    onPress={href ? () => router.push(href) : undefined}
                  />
                );
              })}
            </RowGroup>
          )
        }
      </QueryBoundary>
    </Page>
  );
}
