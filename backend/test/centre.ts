import { HOUR, toInstant } from '@fitness/time';
import { inject, onTestFinished } from 'vitest';
import { buildServer } from '../src/app';
import { Database, engineFor } from '../src/db/database';
import { addStaffKey } from '../src/modules/staff-keys/keys';
import { readSettings } from '../src/settings';
import { migratedDatabase } from './databases';
import { addMember } from './people';

/** Monday 11 January 2027, 09:00 in Dublin. */
export const MONDAY = Date.parse('2027-01-11T09:00:00Z');

/**
 * A server on an empty database, with a clock that stands still until it is moved. It closes with
 * the test. `env` is its settings; any other option is passed to `buildServer`.
 */
export async function openCentre({ now = MONDAY, env = {}, url, ...parts } = {}) {
  const scratch = url ? undefined : await migratedDatabase(inject('templates'));
  const databaseUrl = url ?? scratch.url;
  const clock = { now: new Date(now).getTime() };
  const database = await Database.open(engineFor(databaseUrl));
  const server = await buildServer({
    database,
    settings: readSettings({ LOG_LEVEL: 'silent', ...env }),
    integrations: {},
    clock: () => clock.now,
    ...parts,
  });
  onTestFinished(async () => {
    await server.close();
    await scratch?.drop();
  });
  const { context } = server;

  /** Calls the API with a bearer token. Each call answers `{ status, body, headers }`. */
  function as(token) {
    const send = async (method, path, body, headers) => {
      const answer = await server.app.inject({
        method,
        url: `/api${path}`,
        payload: body,
        headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
      });
      const isJson =
        answer.headers['content-type']?.includes('json') && !answer.headers['content-encoding'];
      return {
        status: answer.statusCode,
        headers: answer.headers,
        body: isJson ? answer.json() : answer.body,
      };
    };
    return {
      token,
      send,
      get: (path, headers) => send('GET', path, undefined, headers),
      delete: (path, headers) => send('DELETE', path, undefined, headers),
      post: (...args) => send('POST', ...args),
      put: (...args) => send('PUT', ...args),
      patch: (...args) => send('PATCH', ...args),
    };
  }

  const staff = as(
    await context.writer.run((trx, at) =>
      addStaffKey(trx, url ? `desk ${Math.random()}` : 'desk', at),
    ),
  );

  async function member(options) {
    const { token, user } = await context.writer.run((trx, at) => addMember(trx, at, options));
    const client = as(token);
    return {
      ...client,
      id: user.id,
      book: ({ id }, headers) => client.post('/bookings', { sessionId: id }, headers),
    };
  }

  /** Adds a class type, or returns the one that has this name. */
  async function addClassType(name = 'Spin') {
    const { body } = await staff.post('/admin/class-types', {
      name,
      category: 'cardio',
      description: '',
    });
    if (body.classType) return body.classType;
    return (await staff.get('/admin/class-types')).body.classTypes.find(
      (type) => type.name === name,
    );
  }

  let usualType;
  /** Schedules one class, by default a Spin for 10 that starts in 24 hours. */
  async function addClass({ inHours = 24, ...details } = {}) {
    usualType ??= await addClassType();
    const { body } = await staff.post('/admin/classes', {
      classTypeId: usualType.id,
      instructorName: 'Gráinne',
      room: 'Studio 1',
      startsAt: toInstant(clock.now + inHours * HOUR),
      durationMin: 45,
      capacity: 10,
      ...details,
    });
    if (!body.sessions) throw new Error(body.message);
    return body.sessions[0];
  }

  return {
    ...server,
    db: database.db,
    url: databaseUrl,
    clock,
    as,
    visitor: as(),
    staff,
    member,
    members: (count, options) => Promise.all(Array.from({ length: count }, () => member(options))),
    addClassType,
    addClass,
    /** The pushes in the outbox, oldest first. */
    queued: () => database.db.selectFrom('outbox').selectAll().orderBy('id').execute(),
  };
}
