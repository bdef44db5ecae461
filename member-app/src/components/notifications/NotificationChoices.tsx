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
        detail="This website can’t send them. If you are on a waitlist, check My bookings to see whether you have a space."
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
