import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createLevel, createProgram, createTerm } from '../factories/catalogue.ts';
import { createParent } from '../factories/users.ts';
import { useTestServer } from '../support/test-server.ts';
import {
  createAdminAgent,
  createClassInput,
  listFieldErrors,
  listSessionDates,
} from './support.ts';

const server = useTestServer();

async function addClosure(termId: string, closureDate: string) {
  await server.database.insertInto('termClosures').values({ termId, closureDate }).execute();
}

test('a class has a session on each open date of its weekday', async () => {
  const admin = await createAdminAgent(server);
  const input = await createClassInput(server);
  await addClosure(input.termId, '2027-02-09');

  const { body } = await admin.post('/admin/classes').send(input).expect(200);

  const dates = await listSessionDates(server, body.id);
  expect(dates).toHaveLength(9);
  expect(dates.slice(0, 2)).toEqual(['2027-02-02', '2027-02-16']);
});

test('the preview shows a closure as skipped', async () => {
  const admin = await createAdminAgent(server);
  const term = await createTerm(server, { endDate: '2027-02-16' });
  await addClosure(term.id, '2027-02-09');

  const { body } = await admin.get('/admin/session-preview').query({ termId: term.id, weekday: 2 });

  expect(body).toEqual({
    sessionCount: 2,
    dates: [
      { date: '2027-02-02', isSkipped: false },
      { date: '2027-02-09', isSkipped: true },
      { date: '2027-02-16', isSkipped: false },
    ],
  });
});

test.each([
  [{ name: '' }, 'name: required'],
  [{ name: 'x'.repeat(121) }, 'name: too_long'],
  [{ capacity: 0 }, 'capacity: too_small'],
  [{ capacity: 61 }, 'capacity: too_big'],
  [{ capacity: 2.5 }, 'capacity: invalid'],
  [{ pricePerSessionCents: -1 }, 'pricePerSessionCents: too_small'],
  [{ pricePerSessionCents: 2 ** 31 }, 'pricePerSessionCents: too_big'],
  [{ minAge: 10 }, 'minAge: min_age_above_max_age'],
  [{ weekday: 8 }, 'weekday: too_big'],
  [{ startTime: '25:00' }, 'startTime: invalid'],
  [{ startTime: '23:45' }, 'durationMin: class_ends_after_midnight'],
])('%j is refused at its field', async (overrides, expectedError) => {
  const admin = await createAdminAgent(server);
  const input = await createClassInput(server);

  const response = await admin.post('/admin/classes').send({ ...input, ...overrides });

  expect([...new Set(listFieldErrors(response))]).toEqual([expectedError]);
});

test.each(['programId', 'levelId', 'termId', 'coachId'])(
  'an unknown %s is refused',
  async (field) => {
    const admin = await createAdminAgent(server);
    const input = await createClassInput(server);

    const response = await admin.post('/admin/classes').send({ ...input, [field]: randomUUID() });

    expect(listFieldErrors(response)).toEqual([`${field}: reference_unavailable`]);
  },
);

test('a parent cannot be the coach', async () => {
  const admin = await createAdminAgent(server);
  const input = { ...(await createClassInput(server)), coachId: (await createParent(server)).id };

  const response = await admin.post('/admin/classes').send(input);

  expect(listFieldErrors(response)).toEqual(['coachId: reference_unavailable']);
});

test("another program's level is refused", async () => {
  const admin = await createAdminAgent(server);
  const level = await createLevel(server, await createProgram(server));
  const input = { ...(await createClassInput(server)), levelId: level.id };

  const response = await admin.post('/admin/classes').send(input);

  expect(listFieldErrors(response)).toEqual(['levelId: reference_unavailable']);
});

test('a weekday that the term does not contain is refused', async () => {
  const admin = await createAdminAgent(server);
  const term = await createTerm(server, { startDate: '2027-02-03', endDate: '2027-02-05' });
  const input = { ...(await createClassInput(server)), termId: term.id };

  const response = await admin.post('/admin/classes').send(input);

  expect(listFieldErrors(response)).toEqual(['weekday: class_without_sessions']);
});
