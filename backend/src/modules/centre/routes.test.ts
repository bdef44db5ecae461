import { expect, test } from 'vitest';
import { openCentre } from '../../../test/centre';

const typed = {
  name: ' Spórt &  Snámh ',
  address: 'College Road\r\nDublin 9',
  eircode: 'do9 v2o9',
  lat: 53.3852,
  lng: -6.2588,
  phone: '+353 (0)1 555 0100',
  email: 'Reception <Sport@Example.COM>',
  contacts: [
    { label: 'Pool desk', phone: '01 555 0100 x12', email: '' },
    { label: 'Memberships', email: 'mailto:r&d@example.com' },
  ],
  gettingHere: [{ mode: 'entrance', text: 'Face the Library.' }],
  openingHours: [
    { day: 5, open: '7am', close: '1am' },
    { day: 1, open: '1400', close: '24:00' },
    { day: 1, open: '7.30', close: 'noon' },
  ],
  exceptions: [
    { date: '2027-12-25', note: 'Christmas Day', closed: true },
    { date: '2027-03-17', note: '', closed: false, open: '10am', close: '4pm' },
    { date: '2027-04-01', note: 'Sauna closed', closed: false, open: '', close: null },
  ],
  facilities: ['Pool'],
};

test('there is no centre until staff enter one, and only staff can', async () => {
  const { as, member } = await openCentre();
  expect((await as().put('/admin/centre', typed)).status).toBe(401);
  expect((await (await member()).put('/admin/centre', typed)).status).toBe(403);
  expect((await as().get('/centre')).body).toEqual({ centre: null });
});

test('what staff type is stored in one form', async () => {
  const { as, staff } = await openCentre();
  const saved = await staff.put('/admin/centre', typed);
  expect(saved.body.centre).toEqual({
    ...typed,
    privacyUrl: null,
    rooms: [],
    name: 'Spórt & Snámh',
    address: 'College Road\nDublin 9',
    eircode: 'D09V209',
    phone: '+35315550100',
    phoneDisplay: '01 555 0100',
    email: 'Sport@example.com',
    contacts: [
      {
        label: 'Pool desk',
        phone: '+35315550100;ext=12',
        phoneDisplay: '01 555 0100 ext. 12',
        email: null,
      },
      { label: 'Memberships', phone: null, phoneDisplay: null, email: 'r&d@example.com' },
    ],
    openingHours: [
      { day: 1, open: '07:30', close: '12:00' },
      { day: 1, open: '14:00', close: '00:00' },
      { day: 5, open: '07:00', close: '01:00' },
    ],
    exceptions: [
      { date: '2027-03-17', note: '', closed: false, open: '10:00', close: '16:00' },
      { date: '2027-04-01', note: 'Sauna closed', closed: false, open: null, close: null },
      { date: '2027-12-25', note: 'Christmas Day', closed: true, open: null, close: null },
    ],
    version: 1,
  });
  expect((await as().get('/centre')).body).toEqual(saved.body);
});

test('what is read can be saved again as it is', async () => {
  const { staff } = await openCentre();
  await staff.put('/admin/centre', typed);
  const { centre } = (await staff.get('/centre')).body;
  await staff.put('/admin/centre', centre);
  expect((await staff.get('/centre')).body.centre).toEqual({ ...centre, version: 2 });
});

const hours = (...periods) => ({
  openingHours: periods.map(([open, close]) => ({ day: 1, open, close })),
});
const exceptions = (...list) => ({
  exceptions: list.map((rest) => ({ date: '2027-03-17', closed: false, ...rest })),
});

test.each([
  ['phone', 'one number only', { phone: '01 555 0100/1' }],
  ['phone', 'area code', { phone: '555 0100' }],
  ['contacts.0.phone', 'area code', { contacts: [{ label: 'Pool', phone: '555 0100' }] }],
  ['contacts.0.phone', 'phone number or an e-mail', { contacts: [{ label: 'Pool' }] }],
  ['contacts', 'Required', { contacts: undefined }],
  ['email', 'one e-mail address', { email: 'a@example.com, b@example.com' }],
  ['email', 'one e-mail address', { email: 'a@example.com <b@example.com>' }],
  ['email', 'one e-mail address', { email: 'sport@example' }],
  ['eircode', 'Eircode', { eircode: 'Dublin 9' }],
  ['lng', 'Did you mean -6.2588?', { lng: 6.2588 }],
  ['lat', 'swapped', { lat: -6.2588, lng: 53.3852 }],
  ['lat', 'from -90 to 90', { lat: 533.852 }],
  ['openingHours.0.open', 'Say 7am or 7pm', hours(['7', '22:00'])],
  ['openingHours.0.close', 'Say 17:30, or 05:30', hours(['9.00', '5.30'])],
  ['openingHours.0.close', 'Say 22:00, or 10:00am', hours(['2pm', '10.00'])],
  ['openingHours.0.close', 'Say 22:00, or 10:00am', hours(['11.00', '10.00'])],
  ['openingHours.0.close', 'Say 23:30, or 11:30am', hours(['2pm', '11:30'])],
  ['openingHours.0.close', 'Say 12:00am or 12:00pm', hours(['6pm', '12.00'])],
  ['rooms.0.note', 'Write a note', { rooms: [{ name: 'Pool' }] }],
  ['rooms.0.pin.lng', 'negative', { rooms: [{ name: 'Pitch', pin: { lat: 53.38, lng: 6.25 } }] }],
  [
    'rooms.1.name',
    'listed twice',
    { rooms: ['Halla Mór', 'halla mor'].map((name) => ({ name, note: 'Upstairs' })) },
  ],
  ['openingHours.1.open', 'Overlaps 07:00–14:00', hours(['7am', '2pm'], ['1pm', '9pm'])],
  ['openingHours.0.open', 'Overlaps 07:00–01:00', hours(['8pm', '9pm'], ['7am', '1am'])],
  ['exceptions.0.date', 'real date', exceptions({ date: '2027-02-29', closed: true })],
  ['exceptions.1.date', 'listed twice', exceptions({ closed: true }, { note: 'Parade' })],
  ['exceptions.0.open', 'no hours', exceptions({ closed: true, open: '9am', close: '5pm' })],
  ['exceptions.0.close', 'both times', exceptions({ open: '9am' })],
  ['exceptions.0.close', 'Say 16:00', exceptions({ open: '10:00', close: '4:00' })],
  ['exceptions.0.note', 'write a note', exceptions({})],
])('%s is refused with "%s", and nothing changes', async (field, why, change) => {
  const { staff } = await openCentre();
  const before = await staff.put('/admin/centre', typed);
  const { status, body } = await staff.put('/admin/centre', { ...typed, name: 'New', ...change });
  expect([status, body.fields]).toEqual([400, { [field]: expect.stringContaining(why) }]);
  expect((await staff.get('/centre')).body).toEqual(before.body);
});

test('of two saves from the same copy, the second is refused', async () => {
  const { staff } = await openCentre();
  for (const version of [0, 1]) {
    const save = (name) =>
      staff.put('/admin/centre', { ...typed, name }, { 'if-match': `"${version}"` });
    expect((await save(`First ${version}`)).status).toBe(200);
    expect((await save('Second')).body.code).toBe('edit_conflict');
  }
  expect((await staff.get('/centre')).body.centre.name).toBe('First 1');
});

test('a period that runs late into the next morning can be saved again as it was read', async () => {
  const { staff } = await openCentre();
  const { centre } = (await staff.put('/admin/centre', { ...typed, ...hours(['2pm', '10am']) }))
    .body;
  expect(centre.openingHours).toMatchObject([{ open: '14:00', close: '10:00' }]);
  expect((await staff.put('/admin/centre', centre)).status).toBe(200);
});

test('a save that leaves out the rooms keeps them', async () => {
  const { staff } = await openCentre();
  const rooms = [{ name: 'Pitch 1', note: '', pin: { lat: 53.386, lng: -6.257 } }];
  await staff.put('/admin/centre', { ...typed, rooms });
  expect((await staff.put('/admin/centre', typed)).body.centre.rooms).toEqual(rooms);
  expect((await staff.put('/admin/centre', { ...typed, rooms: [] })).body.centre.rooms).toEqual([]);
});
