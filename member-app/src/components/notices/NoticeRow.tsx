import type { Notice, NoticeKind } from '@fitness/contract';
import { inDublin, nearDayLabel } from '@fitness/time';
import {
  Icon,
  type IconComponent,
  Pill,
  radius,
  space,
  Text,
  type Tone,
  Touchable,
  useLargeText,
  usePalette,
} from '@fitness/ui';
import { router } from 'expo-router';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import IdCard from 'lucide-react-native/icons/id-card';
import Info from 'lucide-react-native/icons/info';
import MessageSquare from 'lucide-react-native/icons/message-square';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const LOOKS: Record<NoticeKind, [IconComponent, Tone]> = {
  promoted: [CalendarCheck, 'good'],
  swapped: [ArrowRightLeft, 'good'],
  'passed-over': [TriangleAlert, 'caution'],
  'space-free': [CalendarCheck, 'accent'],
  'class-cancelled': [CalendarX, 'bad'],
  'class-moved': [CalendarClock, 'caution'],
  'class-changed': [Info, 'caution'],
  'desk-booked': [ConciergeBell, 'good'],
  'desk-waitlisted': [ConciergeBell, 'neutral'],
  'desk-cancelled': [ConciergeBell, 'bad'],
  message: [MessageSquare, 'neutral'],
  membership: [IdCard, 'neutral'],
  'membership-ending': [IdCard, 'caution'],
  account: [UserRound, 'neutral'],
};

interface NoticeRowProps {
  notice: Notice;
  now: number;
  isNew?: boolean;
  isLink?: boolean;
  /** Called as a press opens the notice's screen. */
  onOpen?: () => void;
}

export function NoticeRow({
  notice,
  now,
  isNew,
  isLink = true,
  onOpen,
}: NoticeRowProps): ReactNode {
  // A later server may send a kind that this app does not know.
  const [glyph, tone] = LOOKS[notice.kind] ?? LOOKS.message;
  const { text, tint } = usePalette()[notice.outdated ? 'neutral' : tone];
  const { date, time } = inDublin(notice.createdAt);
  const large = useLargeText();
  const content = (
    <>
      {!large && (
        <View style={[styles.badge, { backgroundColor: tint }]}>
          <Icon glyph={glyph} size={18} color={text} />
        </View>
      )}
      <View style={styles.text}>
        <Text variant="strong">{notice.title}</Text>
        <Text variant="small">{notice.body}</Text>
        <View style={styles.footer}>
          <Text variant="caption" tone="secondary">{`${nearDayLabel(date, now)} ${time}`}</Text>
          {notice.outdated ? (
            <Pill label="No longer free" />
          ) : (
            isNew && <Pill label="New" tone="accent" />
          )}
        </View>
      </View>
    </>
  );
  if (!isLink) return <View style={styles.row}>{content}</View>;
  const open = (): void => {
    onOpen?.();
    router.navigate(notice.path);
  };
  return (
    <Touchable role="link" onPress={open} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
  },
  badge: { padding: 9, borderRadius: radius.pill },
  text: { flex: 1, gap: 2 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingTop: 2,
  },
});
