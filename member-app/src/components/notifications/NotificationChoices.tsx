import type { ServerConfig } from '@fitness/contract';
import { Callout, EmptyView } from '@fitness/ui';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { usePushService } from '@/hooks/push';
import { TopicSwitches } from './TopicSwitches';

export function NotificationChoices({ config }: { config: ServerConfig }): ReactNode {
  const service = usePushService();
  if (!service) {
    return (
      <EmptyView
        icon={Smartphone}
        title="Notifications need the phone app"
        detail="This website can’t send them. Changes to your bookings show on Home, and under Notices."
      />
    );
  }
  return (
    <>
      <TopicSwitches service={service} />
      {config.demo && (
        <Callout title="In this sample centre, notifications appear inside the app" />
      )}
    </>
  );
}
