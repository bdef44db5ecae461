import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sampleCentre, topUpSample } from '../src/demo';
import { errorOf } from './bookings';
import { openCentre } from './centre';
import { brokenInvariants } from './invariants';

const AWKWARD = [
  ...[
    '',
    ' ',
    '\u0000',
    '\ud800',
    '%',
    "'; drop table users; --",
    '<script>',
    '__proto__',
    '😀',
    'x'.repeat(30_000),
  ],
  ...[
    '0000-00-00',
    '0001-01-01',
    '9999-12-31',
    '2027-02-30',
    '9999-12-31T23:59:59-23:59',
    '1900-01-01T00:00:00Z',
    '25:61',
  ],
  ...[0, -1, 1.5, 2 ** 31, 2 ** 53, 1e308, true, null, [], {}, [[]], [null], Array(2000).fill('a')],
];
const junk = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...AWKWARD) },
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
);

/** Mostly what the schema asks for, so that a request gets past validation with one bad part or none. */
function nearly(schema, ids, name = '') {
  const fitting = () => {
    if (schema.anyOf) return fc.oneof(...schema.anyOf.map((option) => nearly(option, ids, name)));
    if (schema.enum) return fc.constantFrom(...schema.enum);
    if (schema.properties) {
      const fields = Object.entries(schema.properties).map(([field, part]) => [
        field,
        nearly(part, ids, field),
      ]);
      return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
    }
    if (schema.items) return fc.array(nearly(schema.items, ids), { maxLength: 2 });
    if (schema.type === 'integer' || schema.type === 'number')
      return fc.constantFrom(schema.minimum ?? 1, schema.maximum ?? 20, 5);
    if (schema.type === 'boolean') return fc.boolean();
    if (schema.format === 'date-time') return fc.constant('2027-01-14T18:00:00Z');
    if (schema.format === 'date' || /date|week/i.test(name))
      return fc.constantFrom('2027-01-11', '2027-02-01', '2001-05-06');
    if (/id$/i.test(name)) return fc.constantFrom(...ids(name));
    if (/phone/i.test(name)) return fc.constant('01 555 0100');
    return fc.constantFrom('Text', '09:00', null);
  };
  return fc.oneof({ weight: 7, arbitrary: fitting() }, junk);
}

const inUrl = (value) => encodeURIComponent(String(value).toWellFormed());

test('no route in the OpenAPI document answers malformed input with a 500', {
  timeout: 600_000,
}, async () => {
  const centre = await openCentre(await sampleCentre());
  await topUpSample.run(centre.context);
  const { paths } = (await centre.visitor.get('/openapi.json')).body;
  const tables = {
    classTypeId: 'classTypes',
    sessionId: 'classSessions',
    membershipTypeId: 'membershipTypes',
  };
  const known = {};
  for (const table of [
    ...Object.values(tables),
    'bookings',
    'memberships',
    'swimSessions',
    'news',
    'offers',
  ]) {
    const rows = await centre.db
      .selectFrom(table)
      .select('id')
      .orderBy('id', 'desc')
      .limit(3)
      .execute();
    known[table] = rows.map(({ id }) => id);
  }
  const ids = (name) => known[tables[name]] ?? Object.values(known).flat();
  const accepted = new Set();

  for (const [path, operations] of Object.entries(paths)) {
    for (const [method, { parameters = [], requestBody, tags = [] }] of Object.entries(
      operations,
    )) {
      const caller = tags.includes('staff')
        ? centre.staff
        : await centre.member({ paidUp: !path.includes('join') });
      const bodySchema = requestBody?.content['application/json']?.schema;
      const request = fc.record({
        values: fc.tuple(...parameters.map(({ name, schema }) => nearly(schema, ids, name))),
        body: bodySchema ? nearly(bodySchema, ids).map(JSON.stringify) : fc.constant(undefined),
        cut: fc.oneof({ weight: 15, arbitrary: fc.constant(undefined) }, fc.nat(20)),
        key: fc.option(fc.constantFrom('k', 'k'.repeat(3000)), { freq: 2, nil: '' }),
      });

      for (const { values, body, cut, key } of fc.sample(request, {
        seed: 6,
        numRuns: parameters.length > 0 || bodySchema ? 80 : 2,
      })) {
        let url = `${path.replace(/^\/api/, '')}?`;
        parameters.forEach(({ name, in: place }, index) => {
          url =
            place === 'path'
              ? url.replace(`{${name}}`, inUrl(values[index]))
              : `${url}&${name}=${inUrl(values[index])}`;
        });
        const headers = { 'content-type': 'application/json', 'idempotency-key': key };
        const answer = await caller.send(method.toUpperCase(), url, body?.slice(0, cut), headers);
        const asked = `${method} ${url.slice(0, 200)} ${body?.slice(0, 500)}`;
        expect(answer.status, asked).not.toBe(500);
        if (answer.status < 300) accepted.add(`${method} ${path}`);
        if (answer.status >= 400 && tags.length > 0) {
          expect(answer.body, asked).toMatchObject({
            code: expect.any(String),
            message: expect.any(String),
          });
        }
      }
    }
  }
  // The requests reached the handlers, not only the validators.
  expect(accepted.size).toBeGreaterThan(Object.keys(paths).length * 0.8);
  expect(await brokenInvariants(centre.db, centre.clock.now)).toEqual([]);
});

test('a body that is too large, or not JSON, is refused with the reason', async () => {
  const { staff } = await openCentre();
  const post = (body, type) => staff.post('/admin/class-types', body, { 'content-type': type });
  expect(
    errorOf(await post(JSON.stringify({ name: 'x'.repeat(300_000) }), 'application/json')),
  ).toBe('413 too_large');
  expect((await post('name=Spin', 'text/plain')).body.message).toBe(
    'Content-Type: Must be application/json',
  );
  expect(errorOf(await post('{"name":', 'application/json'))).toBe('400 invalid');
  expect(
    (
      await post(
        '\ufeff{"name":"Spin","category":"cardio","description":""}',
        'application/json; charset=utf-8',
      )
    ).status,
  ).toBe(200);
});

test('a member’s writes are limited, by member and not by address', async () => {
  const centre = await openCentre();
  const [busy, neighbour] = await centre.members(2);
  const session = await centre.addClass();
  const answers = await Promise.all(Array.from({ length: 601 }, () => busy.book(session)));

  expect(answers.filter(({ status }) => status !== 200).map(errorOf)).toEqual(['429 rate_limited']);
  expect((await neighbour.book(session)).status).toBe(200);
  expect((await busy.get('/me/bookings')).status).toBe(200);
});
