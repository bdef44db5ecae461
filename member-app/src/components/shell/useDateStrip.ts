import { timetableDates } from '@fitness/rules';
import { inDublin } from '@fitness/time';
import { useState } from 'react';

interface DateStripState {
  dates: string[];
  today: string;
  value: string;
  onChange: (date: string) => void;
}

/** The props of a timetable's `DateStrip`. A chosen day that has passed gives way to today. */
export function useDateStrip(now: number): DateStripState {
  const [picked, onChange] = useState('');
  const dates = timetableDates(now);
  const today = inDublin(now).date;
  return { dates, today, value: dates.includes(picked) ? picked : today, onChange };
}
