import { useNow } from '@fitness/client/react';
import type { Category } from '@fitness/contract';
import { DateStrip } from '@fitness/ui';
import { type ReactNode, useState } from 'react';
import { bookedDays } from '@/components/booking/periods';
import { ClosureCallout } from '@/components/centre/ClosureCallout';
import { DayClasses } from '@/components/classes/DayClasses';
import { DayHeading } from '@/components/classes/DayHeading';
import { DayBoundary } from '@/components/shell/DayBoundary';
import { TabScreen } from '@/components/shell/TabScreen';
import { useDateStrip } from '@/components/shell/useDateStrip';
import { useBookingsQuery } from '@/hooks/bookings';
import { useTimetableQuery } from '@/hooks/classes';

export default function Classes(): ReactNode {
  const now = useNow();
  const timetable = useTimetableQuery();
  const ownBookings = useBookingsQuery();
  const strip = useDateStrip(now);
  const [category, setCategory] = useState<Category>();
  const bookings = ownBookings.data?.bookings ?? [];

  return (
    <TabScreen
      label="Timetable"
      title="Find a"
      accent="class"
      queries={[timetable, ownBookings]}
      pinned={<DateStrip {...strip} marks={bookedDays(bookings)} />}
    >
      <DayHeading date={strip.value} category={category} onPickCategory={setCategory} />
      <ClosureCallout from={strip.value} now={now} />
      <DayBoundary query={timetable} date={strip.value}>
        {(data) => (
          <DayClasses
            timetable={data}
            bookings={bookings}
            date={strip.value}
            category={category}
            now={now}
            onPickDate={strip.onChange}
          />
        )}
      </DayBoundary>
    </TabScreen>
  );
}
