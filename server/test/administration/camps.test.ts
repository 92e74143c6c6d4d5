import { expect, test } from 'vitest';
import { createCamp } from '../factories/catalogue.ts';
import { createEnrolment } from '../factories/enrolments.ts';
import { useTestServer } from '../support/test-server.ts';
import {
  createAdminAgent,
  createCampInput,
  createEnrolledFamily,
  createWaitingFamily,
  getEnrolment,
  listFieldErrors,
  listNotifications,
} from './support.ts';

const server = useTestServer();

test('a camp needs no coach and no age bounds', async () => {
  const admin = await createAdminAgent(server);
  const input = await createCampInput(server);

  const { body } = await admin.post('/admin/camps').send(input).expect(200);

  const { body: camp } = await admin.get(`/admin/camps/${body.id}`);
  expect(camp).toMatchObject({ ...input, coachId: null, minAge: null, status: 'open' });
});

test.each([
  [{ title: 'x'.repeat(121) }, 'title: too_long'],
  [{ endDate: '2027-04-11' }, 'endDate: end_before_start'],
  [{ endDate: '2028-04-13' }, 'endDate: date_range_too_long'],
  [{ endTime: '09:00' }, 'endTime: end_before_start'],
  [{ startDate: '' }, 'startDate: required'],
  [{ endTime: '' }, 'endTime: required'],
  [{ minAge: 12, maxAge: 8 }, 'minAge: min_age_above_max_age'],
  [{ priceCents: -100 }, 'priceCents: too_small'],
  [{ capacity: 61 }, 'capacity: too_big'],
])('%j is refused at its field', async (overrides, expectedError) => {
  const admin = await createAdminAgent(server);

  const response = await admin
    .post('/admin/camps')
    .send({ ...(await createCampInput(server)), ...overrides });

  expect([...new Set(listFieldErrors(response))]).toEqual([expectedError]);
});

test('the list pages from the latest camp', async () => {
  const admin = await createAdminAgent(server);
  await createCamp(server, { title: 'Autumn' });
  await createCamp(server, { title: 'Winter', startDate: '2027-07-05', endDate: '2027-07-06' });

  const { body: firstPage } = await admin.get('/admin/camps?limit=1');
  const { body: lastPage } = await admin.get(`/admin/camps?cursor=${firstPage.nextCursor}`);

  expect([...firstPage.items, ...lastPage.items]).toMatchObject([
    { title: 'Winter' },
    { title: 'Autumn' },
  ]);
});

test('capacity cannot drop below the count held', async () => {
  const admin = await createAdminAgent(server);
  const camp = await createCamp(server);
  await createEnrolledFamily(server, { campId: camp.id });
  await createEnrolledFamily(server, { campId: camp.id });

  const response = await admin.put(`/admin/camps/${camp.id}`).send({ ...camp, capacity: 1 });

  expect(listFieldErrors(response)).toEqual(['capacity: capacity_below_held_count']);
});

test('a capacity increase is offered to the waitlist', async () => {
  const admin = await createAdminAgent(server);
  const camp = await createCamp(server, { capacity: 1 });
  await createEnrolledFamily(server, { campId: camp.id });
  const { enrolment } = await createWaitingFamily(server, { campId: camp.id });

  await admin
    .put(`/admin/camps/${camp.id}`)
    .send({ ...camp, capacity: 2 })
    .expect(200);

  expect((await getEnrolment(server, enrolment)).pendingReason).toBe('waitlist_offer');
});

test('new dates tell a family about its overlap', async () => {
  const admin = await createAdminAgent(server);
  const camp = await createCamp(server);
  const otherCamp = await createCamp(server, {
    title: 'Try diving',
    startDate: '2027-04-15',
    endDate: '2027-04-15',
  });
  const { parent, child } = await createEnrolledFamily(server, { campId: camp.id });
  await createEnrolment(server, { childId: child.id, campId: otherCamp.id });

  await admin
    .put(`/admin/camps/${camp.id}`)
    .send({ ...camp, endDate: '2027-04-15' })
    .expect(200);

  const [notification] = await listNotifications(server, parent);
  expect(notification!.body).toMatch(/^Now Mon 12 Apr to Thu 15 Apr.*clashes with Try diving/);
});

test('a closed camp can be reopened', async () => {
  const admin = await createAdminAgent(server);
  const { id } = await createCamp(server, { isClosed: true });

  await admin.put(`/admin/camps/${id}/closed`).send({ isClosed: false }).expect(204);

  expect((await admin.get(`/admin/camps/${id}`)).body.status).toBe('open');
});

test('the end of a coming camp cannot move into the past', async () => {
  const admin = await createAdminAgent(server);
  const camp = await createCamp(server);
  const input = {
    ...(await createCampInput(server)),
    startDate: '2026-04-12',
    endDate: '2026-04-13',
  };

  const response = await admin.put(`/admin/camps/${camp.id}`).send(input);

  expect(listFieldErrors(response)).toEqual(['endDate: end_moved_into_past']);
});
