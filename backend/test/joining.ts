import { openCentre } from './centre';

export const MONTHLY = {
  name: 'Monthly',
  priceCents: 2500,
  currency: 'EUR',
  period: 'month',
  benefits: ['Gym', 'Pool'],
};

export const DETAILS = { name: 'Mei Lin', dateOfBirth: '4/3/2005', phone: '087 123 4567' };

/** A centre that sells one membership, with a member who has none yet. */
export async function openForJoining({ type: changes, ...options } = {}) {
  const centre = await openCentre(options);
  const added = await centre.staff.post('/admin/membership-types', { ...MONTHLY, ...changes });
  const type = added.body.membershipType;
  const joiner = await centre.member({ paidUp: false });
  return {
    ...centre,
    type,
    joiner,
    join: (body, headers, who = joiner) =>
      who.post('/memberships/join', { membershipTypeId: type.id, ...DETAILS, ...body }, headers),
    settle: ({ id }, outcome = 'paid', paymentRef = 'till 42') =>
      centre.staff.post(`/admin/memberships/${id}/payment`, { outcome, paymentRef }),
  };
}
