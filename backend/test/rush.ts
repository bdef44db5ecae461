import { expect } from 'vitest';
import { brokenInvariants } from './invariants';

/** A centre with enough members and classes to keep a server busy. */
export async function crowd(centre, count = 300) {
  const sessions = [];
  for (let index = 0; index < 12; index += 1)
    sessions.push(await centre.addClass({ capacity: 15 }));
  const members = await centre.members(count);
  return members.map((member, index) => ({ member, session: sessions[index % sessions.length] }));
}

/** Sends each request with its own key, 20 at a time. `onAnswer` gets the number answered so far. */
export async function rush(server, requests, onAnswer = () => {}) {
  const answers = [];
  const waiting = requests.values();
  const lane = async () => {
    for (const { member, session } of waiting) {
      answers.push(await server.book(member, session, { 'idempotency-key': session.id }));
      onAnswer(answers.length);
    }
  };
  await Promise.all(Array.from({ length: 20 }, lane));
  return answers;
}

/** Every booking that was acknowledged is stored as answered, with its key, and the invariants hold. */
export async function expectKept(db, answers) {
  const acknowledged = answers.flatMap(({ body }) => body.booking ?? []);
  const stored = await db.selectFrom('bookings').select(['id', 'status']).execute();
  expect(acknowledged.length).toBeGreaterThan(0);
  expect(stored).toEqual(
    expect.arrayContaining(acknowledged.map(({ id, status }) => ({ id, status }))),
  );
  const remembered = await db.selectFrom('idempotency').select('answer').execute();
  const keyed = remembered.map(({ answer }) => JSON.parse(answer)[0]);
  expect(keyed).toEqual(expect.arrayContaining(acknowledged.map(({ id }) => id)));
  expect(stored.map(({ id }) => id)).toEqual(expect.arrayContaining(keyed));
  expect(await brokenInvariants(db, Date.now())).toEqual([]);
}
