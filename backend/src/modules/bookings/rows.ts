import type { Booking } from '@fitness/contract';
import type { Selectable } from 'kysely';
import type { Tables } from '../../db/tables';

export const BOOKING_COLUMNS = [
  'bookings.id',
  'userId',
  'sessionId',
  'bookings.status',
  'late',
  'lateWaived',
  'waitlistPosition',
  'replacing',
  'released',
  'cancelledFrom',
  'bookings.createdAt',
  'updatedAt',
] as const;

type Row = Omit<Selectable<Tables['bookings']>, 'startsAt' | 'remindedFor'>;

export function toBooking<Selected extends Row>(
  row: Selected,
): Omit<Selected, 'late' | 'lateWaived' | 'released'> & Booking {
  return {
    ...row,
    late: row.late === 1,
    lateWaived: row.lateWaived === 1,
    released: row.released === 1,
  };
}
