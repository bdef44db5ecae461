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

/** Books the class in place of a booking, or with `null` ends the link. */
export const swap = (member, session, booking, headers) =>
  member.post('/bookings', { sessionId: session.id, replacing: booking?.id ?? null }, headers);

/**
 * Full classes for one, each with its holder, who waits for the class before and would give up
 * their own for it. Cancelling the first booking moves everyone up.
 */
export async function chain(centre, length) {
  const members = await centre.members(length);
  const [sessions, bookings] = [[], []];
  for (const [index, member] of members.entries()) {
    sessions.push(await centre.addClass({ capacity: 1, inHours: 24 + index }));
    bookings.push((await member.book(sessions[index])).body.booking);
    if (index > 0) await swap(member, sessions[index - 1], bookings[index]);
  }
  return { members, sessions, bookings };
}

/** The member's notices, oldest first. */
export async function noticesOf(member) {
  return (await member.get('/me/notices')).body.notices.reverse();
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
