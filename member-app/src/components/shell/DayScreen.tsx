import { timetableDates } from '@fitness/rules';
import { inDublin } from '@fitness/time';
import { DateStrip } from '@fitness/ui';
import { router, useLocalSearchParams } from 'expo-router';
import { createContext, type ReactNode, useCallback, useState } from 'react';
import { TabScreen, type TabScreenProps } from './TabScreen';

interface DayChoice {
  date: string;
  pickDate: (date: string) => void;
}

const ChosenDay = createContext<DayChoice>({ date: '', pickDate: () => {} });

/** It opens on the route's `date`, if there is one. A day that has passed gives way to today. */
function DayProvider({ dates, children }: { dates: string[]; children: ReactNode }): ReactNode {
  const { date: asked } = useLocalSearchParams<{ date?: string }>();
  const [picked, setPicked] = useState('');
  const pickDate = useCallback(
    (date: string) => {
      setPicked(date);
      if (asked) router.setParams({ date: undefined });
    },
    [asked],
  );
  const [today = ''] = dates;
  const date = dates.find((each) => each === (asked || picked)) ?? today;
  return <ChosenDay value={{ date, pickDate }}>{children}</ChosenDay>;
}

interface DayScreenProps extends Omit<TabScreenProps, 'pinned' | 'children'> {
  now: number;
  /** Dates that get a dot, each with what the dot means. */
  marks?: Record<string, string>;
  children: (day: DayChoice) => ReactNode;
}

/** A tab that shows one day of a timetable. Another day redraws the strip and the children alone. */
export function DayScreen({ now, marks, children, ...frame }: DayScreenProps): ReactNode {
  const dates = timetableDates(now);
  const today = inDublin(now).date;
  const strip = ({ date, pickDate }: DayChoice): ReactNode => (
    <DateStrip dates={dates} today={today} value={date} onChange={pickDate} marks={marks} />
  );
  return (
    <DayProvider dates={dates}>
      <TabScreen {...frame} pinned={<ChosenDay.Consumer>{strip}</ChosenDay.Consumer>}>
        <ChosenDay.Consumer>{children}</ChosenDay.Consumer>
      </TabScreen>
    </DayProvider>
  );
}
