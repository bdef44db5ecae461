import { expect, test } from 'vitest';
import { openCentre } from '../../../test/centre';

const CENTRE = {
  name: 'Sport',
  address: 'College Road',
  lat: 53.38,
  lng: -6.25,
  phone: '01 555 0100',
  email: 'sport@example.com',
  ...{ openingHours: [], contacts: [], gettingHere: [], exceptions: [], facilities: [] },
};

test('the manifest takes the centre’s name', async () => {
  const { app, staff } = await openCentre();
  await staff.put('/admin/centre', { ...CENTRE, name: 'Spórt & "Snámh"' });
  const manifest = await app.inject('/manifest.webmanifest');
  expect(manifest.headers['content-type']).toContain('application/manifest+json');
  expect(manifest.json()).toMatchObject({ name: 'Spórt & "Snámh"', display: 'standalone' });
});

test('/privacy leads to the policy that staff entered, which must be https', async () => {
  const { app, staff } = await openCentre();
  const save = (privacyUrl) => staff.put('/admin/centre', { ...CENTRE, privacyUrl });
  expect((await app.inject('/privacy')).statusCode).toBe(404);
  expect((await save('javascript:alert(1)')).body.fields).toHaveProperty('privacyUrl');

  await save(' https://example.ie/príobháid ');
  expect((await app.inject('/privacy')).headers.location).toBe(
    'https://example.ie/pr%C3%ADobh%C3%A1id',
  );
});

test('shared links have a base only when PUBLIC_URL is set', async () => {
  const base = async (env) =>
    (await (await openCentre({ env })).visitor.get('/config')).body.publicUrl;
  expect(await base({})).toBeNull();
  expect(await base({ PUBLIC_URL: 'https://sport.example.ie/' })).toBe('https://sport.example.ie');
});
