import { timetableDates } from '@fitness/rules';
import { inDublin } from '@fitness/time';
import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';

interface DateStripState {
  dates: string[];
  today: string;
  value: string;
  onChange: (date: string) => void;
}

/**
 * The props of a timetable's `DateStrip`. It opens on the route's `date`, if there is one.
 * A chosen day that has passed gives way to today.
 */
export function useDateStrip(now: number): DateStripState {
  const { date: asked } = useLocalSearchParams<{ date?: string }>();
  const [picked, setPicked] = useState('');
  const onChange = useCallback(
    (date: string) => {
      setPicked(date);
      if (asked) router.setParams({ date: undefined });
    },
    [asked],
  );
  const chosen = asked || picked;
  const dates = timetableDates(now);
  const today = inDublin(now).date;
  return { dates, today, value: dates.includes(chosen) ? chosen : today, onChange };
}
