import { errorMessage } from '@fitness/client/react';
import type { Notice } from '@fitness/contract';
import { Button, RowGroup, Section, space, toast } from '@fitness/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMarkReadMutation } from '@/hooks/notices';
import { useOffline } from '@/stores/connection';
import { NoticeRow } from './NoticeRow';

const SHOWN = 3;

/** Home's latest unread notices. Each stays until it is opened or marked as read. */
export function UnreadNotices({ unread, now }: { unread: Notice[]; now: number }): ReactNode {
  const markRead = useMarkReadMutation();
  const offline = useOffline();
  if (unread.length === 0) return null;
  const shown = unread.slice(0, SHOWN);
  const more = unread.length - shown.length;
  const markShown = (): void =>
    markRead.mutate(
      shown.map(({ id }) => id),
      { onError: (error) => toast.error(errorMessage(error)) },
    );
  return (
    <Section title="Notices">
      <RowGroup>
        {shown.map((notice) => (
          <NoticeRow
            key={notice.id}
            notice={notice}
            now={now}
            onOpen={() => markRead.mutate([notice.id])}
          />
        ))}
      </RowGroup>
      <View style={styles.buttons}>
        <Button
          compact
          kind="secondary"
          label="Mark as read"
          busy={markRead.isPending}
          disabled={offline}
          onPress={markShown}
        />
        <Button
          compact
          kind="quiet"
          label={more > 0 ? `${more} more` : 'See all'}
          aria-label={more > 0 ? `${more} more notices` : 'See all notices'}
          onPress={() => router.push('/notices')}
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
