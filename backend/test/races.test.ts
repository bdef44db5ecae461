import { expect, onTestFinished, test } from 'vitest';
import { chain, reachLimit, tally } from './bookings';
import { openCentre } from './centre';
import { scratchDatabase } from './databases';
import { brokenInvariants } from './invariants';
import { startProgram } from './program';

const entry = 'slow-server';

const book = (member, session, replacing) => [
  member.token,
  'POST',
  '/bookings',
  { sessionId: session.id, replacing: replacing?.id },
];
const cancel = (member, booking) => [member.token, 'DELETE', `/bookings/${booking.id}`, {}];

async function twoServers(...args) {
  const centre = await openCentre({ now: Date.now() });
  const start = () => startProgram(args, { entry, env: { DATABASE_URL: centre.url } });
  const servers = await Promise.all([start(), start()]);

  /** Sends the requests at once, dealt to the two servers in turn. */
  async function race(requests) {
    const answers = await Promise.all(
      requests.map((request, index) => servers[index % 2].send(...request)),
    );
    return {
      answers: tally(answers.map(({ body }) => body.booking?.status ?? body.code)),
      broken: await brokenInvariants(centre.db, Date.now()),
    };
  }
  return { centre, race };
}

const RACES = {
  '50 members for 1 space': {
    fair: { answers: { booked: 1, waitlisted: 10, waitlist_full: 39 }, broken: [] },
    async requests(centre) {
      const session = await centre.addClass({ capacity: 1 });
      return (await centre.members(50)).map((member) => book(member, session));
    },
  },
  'one member for 6 classes': {
    fair: { answers: { booked: 3, booking_limit: 3 }, broken: [] },
    async requests(centre) {
      const member = await centre.member();
      return Promise.all(
        Array.from({ length: 6 }, async () => book(member, await centre.addClass())),
      );
    },
  },
  'one booking swapped for 6 classes, at the limit': {
    fair: { answers: { booked: 1, booking_changed: 5 }, broken: [] },
    async requests(centre) {
      const member = await centre.member();
      const [old] = await reachLimit(centre, member);
      return Promise.all(
        Array.from({ length: 6 }, async () => book(member, await centre.addClass(), old)),
      );
    },
  },
  'a chain moves up while newcomers try each of its classes': {
    fair: { answers: { cancelled: 1, waitlisted: 5 }, broken: [] },
    async requests(centre) {
      const { members, sessions, bookings } = await chain(centre, 4);
      // Someone waits at the end of the chain too, so that no order of requests leaves a space.
      const [last, ...newcomers] = await centre.members(6);
      await last.book(sessions[3]);
      return [
        cancel(members[0], bookings[0]),
        ...newcomers.map((member, index) => book(member, sessions[index % 4])),
      ];
    },
  },
};

test.each(Object.keys(RACES))('%s, between two processes', async (name) => {
  const { centre, race } = await twoServers();
  for (let round = 0; round < 3; round += 1) {
    expect(await race(await RACES[name].requests(centre))).toEqual(RACES[name].fair);
  }
});

test.each(Object.keys(RACES))(
  'control: without the lock, %s breaks the invariants',
  async (name) => {
    const { centre, race } = await twoServers('unlocked');
    let broken = [];
    for (let round = 0; round < 10 && broken.length === 0; round += 1) {
      ({ broken } = await race(await RACES[name].requests(centre)));
    }
    expect(broken).not.toEqual([]);
  },
);

test('several processes can start at once on an empty database', async () => {
  const { url, drop } = await scratchDatabase();
  onTestFinished(drop);
  const servers = await Promise.all(
    [1, 2, 3].map(() => startProgram(['serve'], { env: { DATABASE_URL: url } })),
  );
  for (const server of servers)
    expect((await server.send(null, 'GET', '/classes')).status).toBe(200);
});
