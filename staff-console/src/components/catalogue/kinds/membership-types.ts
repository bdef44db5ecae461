import {
  addMembershipType,
  editMembershipType,
  listMembershipTypes,
  type Period,
} from '@fitness/contract';
import { isOnSale, priceLabel } from '@fitness/rules';
import { inDublin } from '@fitness/time';
import IdCard from 'lucide-react-native/icons/id-card';
import { toOptions } from '@/forms/fields';
import { formatDay, joinDetails } from '@/lib/format';
import type { Catalogue } from '../catalogue';

const PERIODS: Record<Period, string> = { month: 'A month', term: 'A term', year: 'A year' };

export const membershipTypes: Catalogue<typeof listMembershipTypes> = {
  path: '/membership-types',
  title: 'Membership types',
  noun: 'membership type',
  icon: IdCard,
  about:
    'What members can join. A new price or a withdrawal does not touch those who already have.',
  fields: [
    { name: 'name', kind: 'text', label: 'Name' },
    {
      name: 'priceCents',
      kind: 'euro',
      label: 'Price in euro',
      hint: 'At 0 and on sale, anyone who signs in can join it at once',
      width: 'half',
    },
    { name: 'period', kind: 'select', label: 'Lasts', width: 'half', options: toOptions(PERIODS) },
    {
      name: 'endDate',
      kind: 'date',
      label: 'Last day of term',
      hint: 'Optional. Without it, a term is four months from the day of payment',
      when: ({ period }) => period === 'term',
    },
    { name: 'benefits', kind: 'lines', label: 'Benefits', hint: 'One on each line' },
    {
      name: 'active',
      kind: 'switch',
      label: 'On sale',
    },
  ],
  blank: { period: 'month', active: true },
  list: listMembershipTypes,
  toEntries: (data, now) =>
    data.membershipTypes.map((record) => ({
      record,
      name: record.name,
      detail: joinDetails(
        priceLabel(record.priceCents),
        PERIODS[record.period],
        record.endDate && `Until ${formatDay(record.endDate)}`,
      ),
      state: isOnSale(record, inDublin(now).date)
        ? { label: 'On sale', tone: 'good' }
        : { label: 'Ended' },
    })),
  add: addMembershipType,
  edit: editMembershipType,
};
