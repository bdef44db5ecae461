import type { OwnBooking } from '@fitness/contract';
import { cancelsLate, decideCancel, isLive, type Viewer } from '@fitness/rules';
import { inDublin, monthLabel } from '@fitness/time';
import {
  Button,
  Card,
  Pill,
  radius,
  space,
  Text,
  Touchable,
  themed,
  useLargeText,
} from '@fitness/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { bookingBadge, deadlineLabel, whenLabel } from '@/components/classes/labels';
import { BookingButtons } from './BookingButtons';
import { BookingStatus } from './BookingProblem';
import { cardAdvice } from './class-advice';
import { useSituation } from './situation';

interface BookingCardProps {
  booking: OwnBooking;
  name: string;
  member: Viewer;
  now: number;
}

function noteOf(booking: OwnBooking, now: number): string | undefined {
  if (booking.status === 'waitlisted') return `${booking.session.waitlistCount} on the waitlist`;
  if (booking.lateWaived) return undefined;
  return cancelsLate(booking, booking.session, now)
    ? 'Cancelling now is marked late'
    : `Cancel by ${deadlineLabel(booking.session.lateFrom, now)}`;
}

function CardActions({ booking, name, member, now }: BookingCardProps): ReactNode {
  const styles = useStyles();
  const { session } = booking;
  const situation = useSituation(session, name, member, now);
  const about = `${name}, ${whenLabel(session, now)}`;
  const decision = decideCancel(booking, session, false, now);
  const refused = decision.action === 'refuse';
  const note = refused ? decision.message : noteOf(booking, now);
  const { write } = situation;
  return (
    <View style={styles.bottom}>
      <BookingStatus
        write={write?.request.sessionId === session.id ? write : undefined}
        advice={refused ? undefined : cardAdvice(situation)}
      />
      <View style={refused ? styles.action : styles.stack}>
        {!!note && (
          <Text variant="small" tone="secondary" style={refused && styles.note}>
            {note}
          </Text>
        )}
        {refused ? (
          <Button
            compact
            disabled
            label="Cancel"
            aria-label={`Cancel: ${about}`}
            onPress={() => {}}
          />
        ) : (
          <BookingButtons situation={situation} about={about} />
        )}
      </View>
    </View>
  );
}

export function BookingCard(props: BookingCardProps): ReactNode {
  const { booking, name, now } = props;
  const styles = useStyles();
  const { session } = booking;
  const large = useLargeText();
  const { date } = inDublin(session.startsAt);
  const when = whenLabel(session, now);
  const badge = bookingBadge(booking, session, now);
  return (
    <Card flush>
      <Touchable role="link" onPress={() => router.push(`/class/${session.id}`)} style={styles.top}>
        {!large && (
          <View style={styles.date}>
            <Text variant="label" tone="accent">
              {monthLabel(date).slice(0, 3)}
            </Text>
            <Text variant="headline">{Number(date.slice(8))}</Text>
          </View>
        )}
        <View style={styles.text}>
          <Text variant="strong">{name}</Text>
          <Text variant="small" tone="secondary">
            {`${when}\n${session.room}`}
          </Text>
          <View style={styles.badge}>
            <Pill {...badge} />
          </View>
        </View>
      </Touchable>
      {isLive(booking) && <CardActions {...props} />}
    </Card>
  );
}

const useStyles = themed((palette) => ({
  top: { flexDirection: 'row', gap: space.lg, padding: space.lg, borderRadius: radius.card },
  date: {
    minWidth: 60,
    alignSelf: 'flex-start',
    alignItems: 'center',
    padding: space.sm,
    borderRadius: radius.field,
    backgroundColor: palette.well,
  },
  text: { flex: 1 },
  badge: { paddingTop: space.xs + 2 },
  bottom: {
    gap: space.sm,
    marginHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
  action: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  stack: { gap: space.sm },
  note: { flex: 1, minWidth: 140 },
}));
