import { errorMessage } from '@fitness/client/react';
import { type Topic, topic as topics } from '@fitness/contract';
import { Button, Callout, RowGroup, SwitchRow, Text } from '@fitness/ui';
import { openSettings } from 'expo-linking';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { PushService } from '@/device/push-service';
import { TOPIC_LABELS } from '@/device/push-service';
import { usePushTopics } from '@/hooks/push';
import { appName } from '@/lib/settings';
import { useOffline } from '@/stores/connection';
import { useSignedIn } from '@/stores/token';

const DETAILS: Record<Topic, string> = {
  news: 'Centre news and new classes',
  events: 'What’s coming up at the centre',
  offers: 'New offers and promotions',
  reminders: 'An hour before each class that you book',
};

function Blocked(): ReactNode {
  const inBrowser = Platform.OS === 'web';
  const where = inBrowser
    ? 'In your browser’s settings for this site, or your phone’s for this app, allow notifications'
    : `In Settings, open ${appName}, then Notifications, and allow them`;
  return (
    <Callout
      announce
      tone="caution"
      icon={BellOff}
      title="Notifications are off for this app"
      detail={`${where}. Then come back here.`}
    >
      {!inBrowser && (
        <Button compact kind="secondary" label="Open Settings" onPress={openSettings} />
      )}
    </Callout>
  );
}

export function TopicSwitches({ service }: { service: PushService }): ReactNode {
  const { isOn, toggle, blocked, error } = usePushTopics(service);
  const offline = useOffline();
  const signedIn = useSignedIn();
  return (
    <>
      <RowGroup>
        {topics.options.map((topic) => (
          <SwitchRow
            key={topic}
            label={TOPIC_LABELS[topic]}
            detail={DETAILS[topic]}
            value={isOn(topic)}
            disabled={offline}
            onChange={(on) => toggle({ topic, on })}
          />
        ))}
      </RowGroup>
      {blocked && <Blocked />}
      {error && <Callout tone="bad" title="That wasn’t saved" detail={`${errorMessage(error)}.`} />}
      <Text variant="small" tone="secondary">
        {offline && 'Reconnect to change these. '}
        {signedIn
          ? 'Once notifications are allowed, you are always told if you get a space from a waitlist, or if your class is changed or cancelled.'
          : 'Sign in to be told about your own bookings too.'}
      </Text>
    </>
  );
}
