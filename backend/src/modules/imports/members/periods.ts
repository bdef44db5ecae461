import type { MembershipType } from '@fitness/contract';
import { addDays, dateLabel } from '@fitness/time';
import { newId } from '../../../lib/ids';
import type { MembershipRow } from '../../memberships/queries';

// What a row does to a member's periods. It changes only an active one that an import granted.

export const PERIOD_COLUMNS = [
  'id',
  'userId',
  'membershipTypeId',
  'name',
  'priceCents',
  'period',
  'status',
  'source',
  'startDate',
  'endDate',
] as const;
export type StoredPeriod = Pick<MembershipRow, (typeof PERIOD_COLUMNS)[number]>;
export type GrantedType = Pick<MembershipType, 'id' | 'name' | 'period' | 'endDate'>;

interface Wanted {
  userId: string;
  type: GrantedType | undefined;
  endDate: string | undefined;
}

export interface PeriodDecision {
  /** A new period, or the imported one as it will be. */
  save?: StoredPeriod;
  warning?: string;
  problem?: string;
}

const endOf = ({ endDate }: StoredPeriod): string => endDate ?? '';
const earlier = (a: string, b: string): string => (a < b ? a : b);
const lastToEnd = (periods: StoredPeriod[]): StoredPeriod | undefined =>
  periods.toSorted((a, b) => (endOf(a) < endOf(b) ? -1 : 1)).at(-1);

const typeColumns = ({ id, name, period }: GrantedType) => ({ membershipTypeId: id, name, period });

function amend(
  own: StoredPeriod,
  { type, endDate = endOf(own) }: Wanted,
  other: StoredPeriod | undefined,
): PeriodDecision {
  const isSameType = !type || type.id === own.membershipTypeId;
  if (isSameType && endDate === own.endDate) return {};
  const startDate = earlier(own.startDate ?? endDate, endDate);
  const save = { ...own, ...(type && typeColumns(type)), startDate, endDate };
  if (endDate < endOf(own)) {
    return {
      save,
      warning: `It shortens their membership, from ${dateLabel(endOf(own))} to ${dateLabel(endDate)}`,
    };
  }
  const overlapsRenewal = other && endOf(other) > endOf(own) && endDate > endOf(own);
  if (!overlapsRenewal) return { save };
  return { save, warning: 'They have already renewed, and this covers some of the same days' };
}

export function decidePeriod(wanted: Wanted, held: StoredPeriod[], today: string): PeriodDecision {
  const { userId, type } = wanted;
  if (!type && !wanted.endDate) return {};
  const running = held.filter((each) => each.status === 'active' && endOf(each) >= today);
  const own = lastToEnd(running.filter(({ source }) => source === 'import'));
  const other = lastToEnd(running.filter(({ source }) => source !== 'import'));
  if (own) return amend(own, wanted, other);

  const endDate = wanted.endDate ?? type?.endDate;
  if (other && (!endDate || endDate <= endOf(other))) {
    if (!wanted.endDate || wanted.endDate === other.endDate) return {};
    return { warning: 'They already hold a longer membership, which is left as it is' };
  }
  if (!type) return { problem: 'Membership type: Required with an end date' };
  if (!endDate) return { problem: `End date: Required, since ${type.name} has none of its own` };

  const stopped = held.find(
    (each) =>
      (each.status === 'ended' || each.status === 'refunded') &&
      (each.source === 'import' || each.membershipTypeId === type.id) &&
      endOf(each) >= earlier(endDate, today),
  );
  if (stopped && endOf(stopped) >= endDate) {
    return { warning: `Staff ${stopped.status} their membership, so it is not granted again` };
  }
  const hasPassed = endDate < today;
  if (hasPassed && held.some((each) => endOf(each) >= endDate)) return {};

  const startDate = other ? addDays(endOf(other), 1) : earlier(today, endDate);
  const warning = [
    hasPassed && 'The end date has passed, so they cannot book',
    stopped &&
      `Staff ${stopped.status} their last membership. This later end date grants a new one`,
    held.some(({ status }) => status === 'pending') &&
      'They have also chosen a membership, and not yet paid for it',
  ].find((each) => typeof each === 'string');
  const granted = { priceCents: 0, status: 'active', source: 'import' } as const;
  return {
    save: { id: newId(), userId, ...typeColumns(type), ...granted, startDate, endDate },
    warning,
  };
}
