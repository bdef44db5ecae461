import { serverNow } from '@fitness/client/react';
import type { Attendance, ClassSession, RosterEntry } from '@fitness/contract';
import { inDublin } from '@fitness/time';
import { Icon, Pill, RoundButton, space, Text, usePalette } from '@fitness/ui';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { nameOf } from '@/components/bookings/labels';
import { joinDetails } from '@/lib/format';

const MARK_ICONS = {
  booked: { glyph: CircleDashed, tone: 'neutral' },
  attended: { glyph: CircleCheck, tone: 'good' },
  noShow: { glyph: CircleX, tone: 'bad' },
} as const;

/** A member's name, with what tells them from a namesake. */
export function fullNameOf(entry: RosterEntry): string {
  return joinDetails(nameOf(entry), entry.namesakeDetail);
}

interface RegisterRowProps {
  entry: RosterEntry;
  session: ClassSession;
  detail?: string;
  /** Drawn as an icon, so that a long register can be read at a glance. */
  mark?: Attendance;
  /** Opens the desk's actions for this booking. */
  onMore?: (entry: RosterEntry) => void;
  /** Beside the name, or under it on a phone. */
  children?: ReactNode;
}

export function RegisterRow(props: RegisterRowProps): ReactNode {
  const { entry, session, detail, mark, onMore, children } = props;
  const palette = usePalette();
  const isLater = inDublin(session.startsAt).date > inDublin(serverNow()).date;
  const details = joinDetails(detail, entry.namesakeDetail);
  return (
    <View role="group" aria-label={fullNameOf(entry)} style={styles.row}>
      <View style={styles.member}>
        {mark && (
          <Icon
            glyph={MARK_ICONS[mark].glyph}
            size={22}
            color={palette[MARK_ICONS[mark].tone].text}
          />
        )}
        <View style={styles.text}>
          <Text variant="strong">{nameOf(entry)}</Text>
          {!!details && (
            <Text variant="small" tone="secondary">
              {details}
            </Text>
          )}
          {!entry.paidUp && entry.status !== 'cancelled' && (
            <Pill
              tone="caution"
              label={isLater ? 'Membership ends before then' : 'Membership ended'}
            />
          )}
        </View>
        {onMore && (
          <RoundButton
            icon={Ellipsis}
            label={`Options for ${fullNameOf(entry)}`}
            onPress={() => onMore(entry)}
          />
        )}
      </View>
      {children && <View style={styles.end}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.lg,
    rowGap: space.sm,
    padding: space.md,
  },
  // On one line the name takes nearly all the spare width. On two, each fills its own.
  member: {
    flexGrow: 100,
    flexShrink: 1,
    flexBasis: 220,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  text: { flex: 1, gap: 2, paddingLeft: space.xs },
  end: { flexGrow: 1, flexShrink: 1, flexBasis: 310, gap: space.xs },
});
