import { QueryBoundary } from '@fitness/client/react';
import type { ReactNode } from 'react';
import { NotificationChoices } from '@/components/notifications/NotificationChoices';
import { DetailScreen } from '@/components/shell/DetailScreen';
import { useConfig } from '@/hooks/useConfig';

export default function NotificationSettings(): ReactNode {
  const config = useConfig();
  return (
    <DetailScreen parent="/account" title="Notification" accent="settings" reads={[config]}>
      <QueryBoundary query={config}>
        {(answer) => <NotificationChoices config={answer} />}
      </QueryBoundary>
    </DetailScreen>
  );
}
