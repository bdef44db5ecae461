import { Loaded } from '@fitness/queries';
import type { ReactNode } from 'react';
import { NotificationChoices } from '@/components/notifications/NotificationChoices';
import { DetailScreen } from '@/components/shell/DetailScreen';
import { useConfig } from '@/hooks/useConfig';

export default function NotificationSettings(): ReactNode {
  const config = useConfig();
  return (
    <DetailScreen parent="/account" title="Notification" accent="settings" reads={[config]}>
      <Loaded read={config}>{(answer) => <NotificationChoices config={answer} />}</Loaded>
    </DetailScreen>
  );
}
