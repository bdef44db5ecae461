import { Button, Card, Text, toast } from '@fitness/ui';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { copy } from '@/device/clipboard';
import { linkPlatform, openFirst } from '@/device/links';

async function subscribe(url: string): Promise<void> {
  if (await openFirst([url.replace(/^https?:/, 'webcal:')])) return;
  toast.error('No calendar app opened', 'Copy the address, and add it in your calendar.');
}

/** A feed's address, which is shown only as it is made. */
export function FeedAddress({ url }: { url: string }): ReactNode {
  // Google Calendar's Android app cannot subscribe to an address.
  const canSubscribe = linkPlatform().os !== 'android';
  return (
    <Card>
      <Text variant="strong">Your private address</Text>
      <Text variant="small" tone="secondary" selectable>
        {url}
      </Text>
      {canSubscribe && (
        <Button icon={CalendarPlus} label="Open in calendar" onPress={() => subscribe(url)} />
      )}
      <Button
        kind={canSubscribe ? 'secondary' : 'primary'}
        icon={Copy}
        label="Copy address"
        onPress={() => copy('Address', url)}
      />
      <Text variant="small" tone="secondary">
        For Google Calendar, paste it under Other calendars, From URL, on their website. It is shown
        only now, and anyone who has it can see your classes.
      </Text>
    </Card>
  );
}
