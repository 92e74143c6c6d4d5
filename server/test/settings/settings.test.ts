import { expect, test } from 'vitest';
import { createAdmin, createParent } from '../factories/users.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

const SETTINGS = {
  schoolName: 'Wattle Bay Aquatics',
  venueName: 'Wattle Bay Aquatic Centre',
  venueAddress: '12 Bay Road, Wattle Bay NSW 2000',
  venueLatitude: -33.86,
  venueLongitude: 151.21,
  timeZone: 'Australia/Sydney',
  contactEmail: 'aquatics@example.com',
  contactPhone: '+61293744000',
  abn: '51 824 753 556',
  enrolmentTerms: 'Fees are due at the start of term.',
};

async function saveSettings(overrides = {}) {
  return server
    .request(await createAdmin(server))
    .put('/admin/settings')
    .send({ ...SETTINGS, ...overrides });
}

test('a parent reads the saved settings', async () => {
  await saveSettings();

  const response = await server.request(await createParent(server)).get('/settings');

  expect(response.body).toEqual(SETTINGS);
});

test('an ABN is stored in its printed form', async () => {
  expect((await saveSettings({ abn: '51824753556' })).body.abn).toBe('51 824 753 556');
});

test('the coordinates are optional', async () => {
  expect((await saveSettings({ venueLatitude: null, venueLongitude: null })).status).toBe(200);
});

test.each([
  ['abn', '51 824 753 557', 'invalid_abn'],
  ['abn', '51 824 753', 'invalid_abn'],
  ['timeZone', 'Australia/Wattle_Bay', 'invalid_time_zone'],
  ['timeZone', '+10:00', 'invalid_time_zone'],
  ['venueLatitude', 91, 'too_big'],
  ['venueLongitude', null, 'coordinates_incomplete'],
  ['schoolName', '', 'required'],
])('%s %j is refused with %s', async (field, value, code) => {
  const response = await saveSettings({ [field]: value });

  expect(response.body.errors).toMatchObject([{ field, code }]);
});

test('a new time zone applies to the next request', async () => {
  await saveSettings({ timeZone: 'Australia/Perth' });

  const response = await server.request(await createParent(server)).get('/me');

  expect(response.body.serverTime).toBe('2027-01-25T06:00:00+08:00');
});
