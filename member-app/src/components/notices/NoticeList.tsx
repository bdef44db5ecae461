import { NOTICES_KEPT_DAYS, type Notice } from '@fitness/contract';
import { Button, EmptyView, RowGroup, Text } from '@fitness/ui';
import { useIsFocused } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import { type ReactNode, useEffect, useState } from 'react';
import { useMarkReadMutation } from '@/hooks/notices';
import { useOffline } from '@/stores/connection';
import { NoticeRow } from './NoticeRow';

const PAGE = 20;

/** Showing a notice here marks it as read. It keeps its "New" pill until the member leaves. */
export function NoticeList({ notices, now }: { notices: Notice[]; now: number }): ReactNode {
  const [count, setCount] = useState(PAGE);
  const [newIds, setNewIds] = useState<string[]>([]);
  const shown = notices.slice(0, count);
  const unreadIds = shown.flatMap(({ id, read }) => (read ? [] : id)).join(' ');
  const { mutate: markRead } = useMarkReadMutation();
  const offline = useOffline();
  const focused = useIsFocused();
  useEffect(() => {
    if (!unreadIds || offline || !focused) return;
    const ids = unreadIds.split(' ');
    setNewIds((earlier) => [...earlier, ...ids]);
    markRead(ids);
  }, [unreadIds, offline, focused, markRead]);

  if (notices.length === 0) {
    return (
      <EmptyView
        icon={Inbox}
        title="No notices"
        detail="If you get a space from a waitlist, or the centre changes one of your classes, it shows here."
      />
    );
  }
  return (
    <>
      <RowGroup>
        {shown.map((notice) => (
          <NoticeRow
            key={notice.id}
            notice={notice}
            now={now}
            isNew={!notice.read || newIds.includes(notice.id)}
            isLink={notice.path !== '/notices'}
          />
        ))}
      </RowGroup>
      {notices.length > count ? (
        <Button kind="secondary" label="Show earlier" onPress={() => setCount(count + PAGE)} />
      ) : (
        <Text variant="small" tone="secondary">
          {`Notices are kept for ${NOTICES_KEPT_DAYS} days.`}
        </Text>
      )}
    </>
  );
}
