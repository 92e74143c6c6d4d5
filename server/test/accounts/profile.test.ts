import { expect, test } from 'vitest';
import { createChild, createCoach, createParent } from '../factories/users.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

const saveProfile = (user, overrides = {}) =>
  server
    .request(user)
    .put('/me')
    .send({
      fullName: 'Mei Chen',
      mobile: '0412 345 678',
      emergencyName: 'Wei Chen',
      emergencyPhone: '(02) 9374 4000',
      ...overrides,
    });

test.each(['0412 345 678', '+61 412-345-678'])('mobile %s is stored in E.164', async (mobile) => {
  const response = await saveProfile(await createParent(server), { mobile });

  expect(response.body.mobile).toBe('+61412345678');
});

test.each(['02 9374 4000', '0412 345', 'none'])('mobile %s is refused', async (mobile) => {
  const response = await saveProfile(await createParent(server), { mobile });

  expect(response.body.errors).toMatchObject([{ field: 'mobile', code: 'invalid_mobile' }]);
});

test('an emergency number may be a landline', async () => {
  const parent = await createParent(server);
  await saveProfile(parent);

  const response = await server.request(parent).get('/me/emergency-contact');

  expect(response.body).toEqual({ emergencyName: 'Wei Chen', emergencyPhone: '+61293744000' });
});

test('the profile does not hold the emergency contact', async () => {
  const response = await saveProfile(await createParent(server)).expect(200);

  expect(response.text).not.toMatch(/Wei Chen|293744000/);
});

test('saving the profile changes neither the role nor the email', async () => {
  const parent = await createParent(server);

  const response = await saveProfile(parent, { role: 'admin', email: 'other@example.com' });

  expect((await server.request(parent).get('/me')).body.role).toBe('parent');
  expect(response.body.email).toBe(parent.email);
});

test("a parent's Profile Setup ends with the first child", async () => {
  const parent = await createParent(server, { mobile: '' });
  const { body: profileWithDetails } = await saveProfile(parent);
  await createChild(server, parent);

  const { body: profileWithChild } = await server.request(parent).get('/me');

  expect([profileWithDetails.setupStep, profileWithChild.setupStep]).toEqual(['first_child', null]);
});

test('staff need no child', async () => {
  const response = await saveProfile(await createCoach(server, { mobile: '' }));

  expect(response.body.setupStep).toBeNull();
});

test('setting one toggle keeps the others', async () => {
  const parent = await createParent(server, { notifyEvents: false });

  const response = await server.request(parent).put('/me/notify-prefs').send({ news: false });

  expect(response.body.notifyPrefs).toEqual({
    news: false,
    events: false,
    classes: true,
    payments: true,
  });
});

test('a request that sets no toggle is refused', async () => {
  const parent = await createParent(server);

  expect((await server.request(parent).put('/me/notify-prefs').send({})).status).toBe(422);
});
