import { addOffer, dateInput, editOffer, listOffers, type Offer } from '@fitness/contract';
import { inDublin } from '@fitness/time';
import type { PillProps } from '@fitness/ui';
import Tag from 'lucide-react-native/icons/tag';
import { formatDay } from '@/lib/format';
import { type Catalogue, IMAGE_FIELD } from '../catalogue';

function offerStatus({ validFrom, validTo }: Offer, today: string): PillProps {
  if (today < validFrom) return { label: 'Not live yet', tone: 'caution' };
  return today > validTo ? { label: 'Ended' } : { label: 'Live', tone: 'good' };
}

export const offers: Catalogue<typeof listOffers> = {
  path: '/offers',
  title: 'Offers',
  noun: 'offer',
  icon: Tag,
  about: 'Members see an offer on Home from its first day to its last. Withdrawing one hides it.',
  pushNote: 'It is pushed once, when it goes live, to those who follow Offers.',
  fields: [
    { name: 'title', kind: 'text', label: 'Title' },
    { name: 'body', kind: 'multiline', label: 'Text' },
    { name: 'validFrom', kind: 'date', label: 'First day', width: 'half' },
    { name: 'validTo', kind: 'date', label: 'Last day', width: 'half' },
    IMAGE_FIELD,
  ],
  warning: ({ validTo }, today) => {
    const date = dateInput.safeParse(validTo).data;
    if (!date || date >= today) return undefined;
    return {
      title: `${formatDay(date)} has passed`,
      detail: 'Members will not see this offer, and it will not be pushed. Check the year.',
    };
  },
  list: listOffers,
  toEntries: (data, now) =>
    data.offers.map((record) => ({
      record,
      name: record.title,
      detail: `${formatDay(record.validFrom)} to ${formatDay(record.validTo)}`,
      state: offerStatus(record, inDublin(now).date),
    })),
  add: addOffer,
  edit: editOffer,
};
