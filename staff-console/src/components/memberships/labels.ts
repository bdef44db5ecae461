import type { PeriodDates } from '@fitness/rules';
import { dateLabel } from '@fitness/time';

/** "11 January 2027 to 11 February 2027" */
export function periodLabel({ startDate, endDate }: PeriodDates): string {
  return `${dateLabel(startDate)} to ${dateLabel(endDate)}`;
}
