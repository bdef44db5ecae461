import { expect, test } from 'vitest';
import { openCentre } from '../../../test/centre';

const AOIFE = {
  name: 'Aoife Mary Byrne',
  studentNumber: ' 00412 345',
  email: 'aoife@example.com',
  phone: '048 9018 0149',
  dateOfBirth: '4/3/2005',
};

async function openDesk() {
  const { staff } = await openCentre();
  const add = async (details) => (await staff.post('/admin/members', details)).body;
  const namesFor = async (typed) =>
    (await staff.get(`/admin/members?q=${encodeURIComponent(typed)}`)).body.members.map(
      ({ name }) => name,
    );
  return { staff, add, namesFor };
}

test('a member is added, and a correction changes only what it names', async () => {
  const { staff, add, namesFor } = await openDesk();
  const { member } = await add(AOIFE);
  expect(member).toMatchObject({
    studentNumber: '00412345',
    phone: '+442890180149',
    dateOfBirth: '2005-03-04',
    membership: null,
  });

  const { body } = await staff.patch(`/admin/members/${member.id}`, {
    studentNumber: 's99',
    email: '',
  });
  expect(body.member).toEqual({ ...member, studentNumber: 'S99', email: null });
  expect([await namesFor('s99'), await namesFor('00412345')]).toEqual([[AOIFE.name], []]);
  expect((await staff.patch('/admin/members/nobody', {})).status).toBe(404);
});

test('details that are wrong, or another member’s, are refused at their fields', async () => {
  const { add } = await openDesk();
  await add(AOIFE);
  expect(
    (await add({ name: 'B', studentNumber: '412345', phone: '12', dateOfBirth: '1/1/2030' }))
      .fields,
  ).toEqual({
    studentNumber: 'Aoife Mary Byrne already has this number',
    phone: expect.stringContaining('area code'),
    dateOfBirth: expect.any(String),
  });
  expect((await add({ name: 'B', email: 'AOIFE@example.com' })).fields).toEqual({
    email: 'Aoife Mary Byrne already has this address',
  });
  expect((await add({ name: 'B', email: AOIFE.email, studentNumber: '2' })).member).toBeDefined();
});

test('a member is found by initials, by student number, and by any phone number that Join accepts', async () => {
  const { add, namesFor } = await openDesk();
  await add(AOIFE);
  await add({ name: 'Bea Byrne', phone: '01 555 0100 ext 12' });
  await add({ name: 'Seán Ó Briain', phone: '+44 20 7946 0958' });

  const finds = {
    [AOIFE.name]: [
      'A Byrne',
      'a. byrne',
      'Byrne, A',
      'A.M. Byrne',
      'Ao Byr',
      '00412345',
      '412345',
      '0041',
      AOIFE.phone,
      '+353 48 9018 0149',
    ],
    'Bea Byrne': ['B Byrne', 'Tel: 01 555 0100', '(01) 555-0100 x12', '01 555 0100, ext. 12'],
    'Seán Ó Briain': ['S O’Briain', 'S O Briain', '+44 (0)20 7946 0958', '0044 020 7946 0958'],
  };
  for (const [name, ways] of Object.entries(finds)) {
    for (const typed of ways) expect(await namesFor(typed), typed).toEqual([name]);
  }
  expect(await namesFor('C Byrne')).toEqual([]);
});
