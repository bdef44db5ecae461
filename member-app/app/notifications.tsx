import { QueryBoundary } from '@fitness/client/react';
import type { ReactNode } from 'react';
import { NotificationChoices } from '@/components/notifications/NotificationChoices';
import { DetailScreen } from '@/components/shell/DetailScreen';
import { useConfigQuery } from '@/hooks/config';

export default function NotificationSettings(): ReactNode {
  const config = useConfigQuery();
  return (
    <DetailScreen parent="/account" title="Notification" accent="settings" queries={[config]}>
      <QueryBoundary query={config}>
        {(data) => <NotificationChoices config={data} />}
      </QueryBoundary>
    </DetailScreen>
  );
}
