import { useNow } from '@fitness/client/react';
import type { Category } from '@fitness/contract';
import { DateStrip } from '@fitness/ui';
import { type ReactNode, useState } from 'react';
import { DayClasses } from '@/components/classes/DayClasses';
import { DayHeading } from '@/components/classes/DayHeading';
import { LoadedDay } from '@/components/shell/LoadedDay';
import { TabScreen } from '@/components/shell/TabScreen';
import { useDayStrip } from '@/hooks/useDayStrip';
import { useOwnBookings } from '@/hooks/useMember';
import { useTimetable } from '@/hooks/useTimetable';
import { bookedDays } from '@/lib/booking-periods';

export default function Classes(): ReactNode {
  const now = useNow();
  const timetable = useTimetable();
  const own = useOwnBookings();
  const strip = useDayStrip(now);
  const [category, setCategory] = useState<Category>();
  const bookings = own.data?.bookings ?? [];

  return (
    <TabScreen
      label="Timetable"
      title="Find a"
      accent="class"
      reads={[timetable, own]}
      pinned={<DateStrip {...strip} marks={bookedDays(bookings)} />}
    >
      <DayHeading date={strip.value} category={category} onPickCategory={setCategory} />
      <LoadedDay read={timetable} date={strip.value}>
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
      </LoadedDay>
    </TabScreen>
  );
}
