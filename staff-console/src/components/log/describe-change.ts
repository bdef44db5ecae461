import { LOG_FIELDS, type LogChange, type LogField } from '@fitness/contract';
import { priceLabel } from '@fitness/rules';
import { WEEKDAYS } from '@fitness/time';
import { BOOKING_STATUSES } from '@/components/bookings/labels';
import { formatDateTime, formatDay } from '@/lib/format';

const STATUSES: Record<string, string> = { ...BOOKING_STATUSES, scheduled: 'Going ahead' };
const DATE = /^\d{4}-\d\d-\d\d$/;
const INSTANT = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;

/** A row of the centre's hours, holidays, contacts or directions. */
function formatRow(row: object): string {
  return Object.entries(row)
    .filter(([field, value]) => value !== null && value !== false && field !== 'phoneDisplay')
    .map(([field, value]) => (value === true ? field : formatValue(field, value)))
    .join(' ');
}

function formatValue(field: string, value: unknown): string {
  if (value === null || value === '') return 'None';
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'object') return formatRow(value as object);
  if (field === 'day') return WEEKDAYS[Number(value)] ?? '';
  if (field.endsWith('Cents')) return priceLabel(Number(value));
  const text = String(value);
  if (field === 'status') return STATUSES[text] ?? text;
  if (field.endsWith('At') && INSTANT.test(text)) return formatDateTime(text);
  return /(date|From|To|Until|OfBirth)$/i.test(field) && DATE.test(text) ? formatDay(text) : text;
}

function describeListChange(before: unknown[], after: unknown[]): string {
  const [old, current] = [before, after].map((list) =>
    list.map((item) => formatValue('', item)),
  ) as [string[], string[]];
  const removed = old.filter((item) => !current.includes(item));
  const added = current.filter((item) => !old.includes(item));
  const parts = [
    removed.length > 0 && `Removed ${removed.join('; ')}`,
    added.length > 0 && `Added ${added.join('; ')}`,
  ];
  return parts.filter(Boolean).join('. ') || (after.length > 0 ? 'Reordered' : 'None');
}

/** "Room: Studio 1 → Studio 2". Of a list, it gives only what came and went. */
export function describeChange({ field, before, after }: LogChange): string {
  const label = LOG_FIELDS[field as LogField] ?? field;
  if (Array.isArray(before) || Array.isArray(after)) {
    return `${label}: ${describeListChange((before ?? []) as unknown[], (after ?? []) as unknown[])}`;
  }
  const from = before === null ? '' : `${formatValue(field, before)} → `;
  return `${label}: ${from}${formatValue(field, after)}`;
}
