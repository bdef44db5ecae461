import {
  addMembershipType,
  editMembershipType,
  listMembershipTypes,
  type Period,
} from '@fitness/contract';
import { inDublin, isOnSale, priceLabel } from '@fitness/rules';
import IdCard from 'lucide-react-native/icons/id-card';
import { choicesOf } from '@/forms/fields';
import { datedDay, joined } from '@/lib/words';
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
    { name: 'name', kind: 'line', label: 'Name' },
    { name: 'priceCents', kind: 'euro', label: 'Price in euro', width: 'half' },
    { name: 'period', kind: 'choice', label: 'Lasts', width: 'half', options: choicesOf(PERIODS) },
    {
      name: 'endDate',
      kind: 'date',
      label: 'Last day of term',
      hint: 'Optional. Without it, a term is four months from the day of payment',
      when: ({ period }) => period === 'term',
    },
    { name: 'benefits', kind: 'lines', label: 'Benefits', hint: 'One on each line' },
  ],
  blank: { period: 'month' },
  list: listMembershipTypes,
  entriesOf: (answer, now) =>
    answer.membershipTypes.map((record) => ({
      record,
      name: record.name,
      detail: joined(
        priceLabel(record.priceCents),
        PERIODS[record.period],
        record.endDate && `Until ${datedDay(record.endDate)}`,
      ),
      state: isOnSale(record, inDublin(now).date)
        ? { label: 'On sale', tone: 'good' }
        : { label: 'Ended' },
    })),
  add: addMembershipType,
  edit: editMembershipType,
};
