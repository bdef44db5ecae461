/** Books the members in turn, and returns their bookings. */
export async function bookAll(members, session) {
  const bookings = [];
  for (const member of members) bookings.push((await member.book(session)).body.booking);
  return bookings;
}

/** Books the member into three more classes, and returns those bookings. */
export async function reachLimit(centre, member, count = 3) {
  const bookings = [];
  for (let day = 0; day < count; day += 1) {
    const session = await centre.addClass({ inHours: 72 + 24 * day });
    bookings.push((await member.book(session)).body.booking);
  }
  return bookings;
}

/** Where each member stands in the class: `booked`, `#2` on the waitlist, `cancelled`, `late`. */
export async function places(centre, session, members) {
  const { bookings } = (await centre.staff.get(`/admin/classes/${session.id}/roster`)).body;
  return members.map(({ id }) => {
    const booking = bookings.findLast(({ userId }) => userId === id);
    if (booking?.late) return 'late';
    return booking?.status === 'waitlisted' ? `#${booking.waitlistPosition}` : booking?.status;
  });
}

/** The titles of the pushes queued for each member. */
export async function told(centre, members) {
  const queued = await centre.queued();
  return members.map(({ id }) =>
    queued.filter(({ userId }) => userId === id).map(({ title }) => title),
  );
}

export const errorOf = ({ status, body }) => `${status} ${body.code}`;

export function tally(values) {
  const counts = {};
  for (const value of values) counts[value] = (counts[value] ?? 0) + 1;
  return counts;
}
