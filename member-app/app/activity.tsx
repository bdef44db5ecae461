import { QueryBoundary } from '@fitness/client/react';
import { EmptyView } from '@fitness/ui';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { EarnedBadges } from '@/components/activity/EarnedBadges';
import { HealthPanel } from '@/components/activity/HealthPanel';
import { HealthPrivacy } from '@/components/activity/HealthPrivacy';
import { SamplePrompt } from '@/components/activity/SamplePrompt';
import { Sharing } from '@/components/activity/Sharing';
import { DetailScreen } from '@/components/shell/DetailScreen';
import { SignInFirst } from '@/components/shell/SignInFirst';
import { useActivity } from '@/hooks/activity';
import { useConfigQuery } from '@/hooks/config';

export default function Activity(): ReactNode {
  const config = useConfigQuery();
  const { source, ...activity } = useActivity();
  return (
    <DetailScreen parent="/account" title="Your" accent="activity" onRefresh={activity.refresh}>
      <SignInFirst to="follow your weekly activity">
        <QueryBoundary query={config}>
          {() =>
            source ? (
              <HealthPanel source={source} {...activity} />
            ) : (
              <EmptyView
                icon={Smartphone}
                title="Use the phone app"
                detail="A browser can’t read health data. Connect it in the centre’s app for iPhone or Android."
              />
            )
          }
        </QueryBoundary>
        <EarnedBadges reading={activity.reading.data} />
        <Sharing reading={activity.reading.data} />
      </SignInFirst>
      <HealthPrivacy />
      <SamplePrompt />
    </DetailScreen>
  );
}
