import { expect, test } from 'vitest';
import { createCamp } from '../factories/catalogue.ts';
import { createEnrolment } from '../factories/enrolments.ts';
import { createFamily, createParent } from '../factories/users.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

async function listCampTitles(parent, query = {}) {
  const { body } = await server.request(parent).get('/camps').query(query).expect(200);
  return body.items.map(({ title }) => title);
}

async function getCamp(camp) {
  const parent = await createParent(server);
  return (await server.request(parent).get(`/camps/${camp.id}`).expect(200)).body;
}

test('the list omits ended and cancelled camps', async () => {
  await createCamp(server, { title: 'Coming' });
  await createCamp(server, { startDate: '2027-01-11', endDate: '2027-01-13' });
  await createCamp(server, { cancelledAt: server.clock.getNow() });

  expect(await listCampTitles(await createParent(server))).toEqual(['Coming']);
});

test('the list pages by start date', async () => {
  await createCamp(server, { title: 'Second' });
  const firstCamp = await createCamp(server, { title: 'First', startDate: '2027-04-10' });
  const parent = await createParent(server);

  expect(await listCampTitles(parent, { limit: 1 })).toEqual(['First']);
  expect(await listCampTitles(parent, { cursor: firstCamp.id })).toEqual(['Second']);
});

test('the child filter keeps a camp without age bounds', async () => {
  const { parent, child } = await createFamily(server);
  await createCamp(server, { title: 'All ages' });
  await createCamp(server, { maxAge: 12 });

  expect(await listCampTitles(parent, { childId: child.id })).toEqual(['All ages']);
});

test('the child filter puts a 29 February birthday on 1 March', async () => {
  const { parent, child } = await createFamily(server, { dob: '2020-02-29' });
  await createCamp(server, { title: 'February', startDate: '2027-02-28', minAge: 7 });
  await createCamp(server, { title: 'March', startDate: '2027-03-01', minAge: 7 });

  expect(await listCampTitles(parent, { childId: child.id })).toEqual(['March']);
});

test('the detail has the price, what to bring and the remaining capacity', async () => {
  const camp = await createCamp(server, { whatToBring: ['Towel', 'Lunch'] });
  const { child } = await createFamily(server);
  await createEnrolment(server, { childId: child.id, campId: camp.id });

  expect(await getCamp(camp)).toMatchObject({
    priceCents: 24_000,
    whatToBring: ['Towel', 'Lunch'],
    availability: { status: 'open', remainingCapacity: 19 },
  });
});

test('a camp is closed after its first day', async () => {
  const camp = await createCamp(server);
  server.clock.setVenueTime('2027-04-13');

  expect((await getCamp(camp)).availability.status).toBe('closed');
});
