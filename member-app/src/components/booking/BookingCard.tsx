import type { OwnBooking } from '@fitness/contract';
import { cancelsLate, decideCancel, isLive } from '@fitness/rules';
import { inDublin, monthLabel } from '@fitness/time';
import { Button, Card, Pill, radius, space, Text, Touchable, themed } from '@fitness/ui';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { bookingBadge, deadlineLabel, whenLabel } from '@/components/classes/labels';
import type { BookingMutation } from '@/hooks/bookings';
import { BookingFailure } from './BookingFailure';
import { ConfirmCancel } from './ConfirmCancel';

interface BookingCardProps {
  booking: OwnBooking;
  name: string;
  now: number;
  mutation: BookingMutation;
}

function noteOf(booking: OwnBooking, now: number): string | undefined {
  if (booking.status === 'waitlisted') return `${booking.session.waitlistCount} on the waitlist`;
  if (booking.status !== 'booked' || booking.lateWaived) return undefined;
  return cancelsLate(booking, booking.session, now)
    ? 'Cancelling now is marked late'
    : `Cancel by ${deadlineLabel(booking.session.lateFrom, now)}`;
}

export function BookingCard({ booking, name, now, mutation }: BookingCardProps): ReactNode {
  const styles = useStyles();
  const [question, setQuestion] = useState<'cancel' | 'leave'>();
  const { session } = booking;
  const { date } = inDublin(session.startsAt);
  const when = whenLabel(session, now);
  const badge = bookingBadge(booking, session, now);
  const decision = decideCancel(booking, session, false, now);
  const refused = decision.action === 'refuse';
  const note = refused ? decision.message : noteOf(booking, now);
  const leaving = booking.status === 'waitlisted' && !refused;
  const label = leaving ? 'Leave waitlist' : 'Cancel';
  const request =
    mutation.variables && 'bookingId' in mutation.variables ? mutation.variables : undefined;
  const tried = request?.bookingId === booking.id;
  const busy = mutation.isPending && tried;

  return (
    <Card flush>
      <Touchable role="link" onPress={() => router.push(`/class/${session.id}`)} style={styles.top}>
        <View style={styles.date}>
          <Text variant="label" tone="accent">
            {monthLabel(date).slice(0, 3)}
          </Text>
          <Text variant="headline">{Number(date.slice(8))}</Text>
        </View>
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
      {isLive(booking) && (
        <View style={styles.bottom}>
          {tried && mutation.error && <BookingFailure error={mutation.error} request={request} />}
          <View style={styles.action}>
            <Text variant="small" tone="secondary" style={styles.note}>
              {note}
            </Text>
            <Button
              compact
              kind="danger"
              label={label}
              aria-label={`${label}: ${name}, ${when}`}
              busy={busy}
              disabled={!busy && (refused || mutation.offline || mutation.isPending)}
              onPress={() => setQuestion(leaving ? 'leave' : 'cancel')}
            />
          </View>
        </View>
      )}
      {question && (
        <ConfirmCancel
          action={question}
          booking={booking}
          session={session}
          name={name}
          now={now}
          mutation={mutation}
          onClose={() => setQuestion(undefined)}
        />
      )}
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
  action: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  note: { flex: 1 },
}));
