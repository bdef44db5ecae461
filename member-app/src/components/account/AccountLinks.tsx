import { useNow } from '@fitness/client/react';
import { Row, RowGroup } from '@fitness/ui';
import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import IdCard from 'lucide-react-native/icons/id-card';
import Inbox from 'lucide-react-native/icons/inbox';
import KeyRound from 'lucide-react-native/icons/key-round';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { unreadOf } from '@/components/notices/unread';
import { useBookingsQuery } from '@/hooks/bookings';
import { useNoticesQuery } from '@/hooks/notices';
import { useSignedIn } from '@/stores/token';
import { InstallRow } from './InstallRow';
import { SignOutRow } from './SignOutRow';

const opens = (path: string) => (): void => router.push(path);

export function AccountLinks(): ReactNode {
  const signedIn = useSignedIn();
  const unread = unreadOf(
    useNoticesQuery().data?.notices,
    useBookingsQuery().data?.bookings,
    useNow(),
  ).length;
  return (
    <>
      <RowGroup>
        {signedIn && <Row icon={CalendarCheck} title="My bookings" onPress={opens('/bookings')} />}
        {signedIn && (
          <Row
            icon={Inbox}
            title="Notices"
            detail={unread > 0 ? `${unread} new` : undefined}
            onPress={opens('/notices')}
          />
        )}
        {signedIn && <Row icon={CalendarSync} title="Calendar feed" onPress={opens('/calendar')} />}
        <Row icon={IdCard} title="Memberships" onPress={opens('/memberships')} />
        <Row icon={Bell} title="Notification settings" onPress={opens('/notifications')} />
        <Row icon={Activity} title="Activity" onPress={opens('/activity')} />
      </RowGroup>
      <InstallRow />
      {signedIn && (
        <RowGroup>
          <Row
            icon={MonitorSmartphone}
            title="Sign in another device"
            onPress={opens('/another-device')}
          />
          <Row icon={KeyRound} title="Enter a code" onPress={opens('/code')} />
          <SignOutRow />
          <Row danger icon={UserRoundX} title="Delete account" onPress={opens('/delete-account')} />
        </RowGroup>
      )}
    </>
  );
}
