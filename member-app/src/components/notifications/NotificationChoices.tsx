import type { ServerConfig } from '@fitness/contract';
import { Callout, EmptyView } from '@fitness/ui';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { InstallSteps } from '@/components/account/InstallSteps';
import { useMustInstallForPushes, usePushService } from '@/hooks/push';
import { TopicSwitches } from './TopicSwitches';

export function NotificationChoices({ config }: { config: ServerConfig }): ReactNode {
  const service = usePushService();
  const mustInstall = useMustInstallForPushes();
  if (!service && mustInstall) return <InstallSteps />;
  if (!service) {
    return (
      <EmptyView
        icon={Smartphone}
        title={
          config.webPushKey
            ? 'This browser can’t show notifications'
            : 'Notifications need the phone app'
        }
        detail="Changes to your bookings show on Home, and under Notices."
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
