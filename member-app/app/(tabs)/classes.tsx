import type { Category } from '@fitness/contract';
import { DateStrip, Failed } from '@fitness/look';
import { inDublin, timetableDates } from '@fitness/rules';
import { type ReactNode, useState } from 'react';
import { DayClasses } from '@/components/classes/DayClasses';
import { DayHeading } from '@/components/classes/DayHeading';
import { Loaded } from '@/components/shell/Loaded';
import { TabScreen } from '@/components/shell/TabScreen';
import { useOwnBookings } from '@/hooks/useMember';
import { useNow } from '@/hooks/useNow';
import { useTimetable } from '@/hooks/useTimetable';
import { bookedDays } from '@/lib/booking-periods';
import { useClock } from '@/stores/clock';

export default function Classes(): ReactNode {
  const now = useNow();
  const timetable = useTimetable();
  const own = useOwnBookings();
  const [picked, setPicked] = useState('');
  const [category, setCategory] = useState<Category>();

  const dates = timetableDates(now);
  const today = inDublin(now).date;
  const date = dates.includes(picked) ? picked : today;
  const bookings = own.data?.bookings ?? [];
  // A copy saved on an earlier day ends before the strip does.
  const saved = timetableDates(timetable.dataUpdatedAt + useClock().offset);
  const beyondSaved = saved.every((day) => day < date);

  return (
    <TabScreen
      label="Timetable"
      title="Find a"
      accent="class"
      reads={[timetable, own]}
      pinned={
        <DateStrip
          dates={dates}
          today={today}
          value={date}
          marks={bookedDays(bookings)}
          onChange={setPicked}
        />
      }
    >
      <DayHeading date={date} category={category} onPickCategory={setCategory} />
      <Loaded read={timetable}>
        {(data) =>
          beyondSaved ? (
            <Failed
              title="This day isn’t saved"
              detail="It came onto the timetable after the last update. Reconnect to see it."
              onRetry={timetable.refetch}
            />
          ) : (
            <DayClasses
              timetable={data}
              bookings={bookings}
              date={date}
              category={category}
              now={now}
              onPickDate={setPicked}
            />
          )
        }
      </Loaded>
    </TabScreen>
  );
}
