import { useNow } from '@fitness/client/react';
import type { Category } from '@fitness/contract';
import { type ReactNode, useState } from 'react';
import { bookedDays } from '@/components/booking/periods';
import { ClosureCallout } from '@/components/centre/ClosureCallout';
import { DayClasses } from '@/components/classes/DayClasses';
import { DayHeading } from '@/components/classes/DayHeading';
import { DayBoundary } from '@/components/shell/DayBoundary';
import { DayScreen } from '@/components/shell/DayScreen';
import { useBookingsQuery } from '@/hooks/bookings';
import { useTimetableQuery } from '@/hooks/classes';

export default function Classes(): ReactNode {
  const now = useNow();
  const timetable = useTimetableQuery();
  const ownBookings = useBookingsQuery();
  const [category, setCategory] = useState<Category>();
  const bookings = ownBookings.data?.bookings ?? [];

  return (
    <DayScreen
      label="Timetable"
      title="Find a"
      accent="class"
      queries={[timetable, ownBookings]}
      now={now}
      marks={bookedDays(bookings)}
    >
      {({ date, pickDate }) => (
        <>
          <DayHeading date={date} category={category} onPickCategory={setCategory} />
          <ClosureCallout from={date} now={now} />
          <DayBoundary query={timetable} date={date}>
            {(data) => (
              <DayClasses
                timetable={data}
                bookings={bookings}
                date={date}
                category={category}
                now={now}
                onPickDate={pickDate}
              />
            )}
          </DayBoundary>
        </>
      )}
    </DayScreen>
  );
}
