import { expect, test } from 'vitest';
import { createPayingFamily } from '../factories/billing.ts';
import { createCamp, createClass, createTerm } from '../factories/catalogue.ts';
import { createChild, createFamily } from '../factories/users.ts';
import { useTestServer } from '../support/test-server.ts';
import { EnrolmentClient } from './support.ts';

const server = useTestServer();
const client = new EnrolmentClient(server);

/** The problem code, or the status of the enrolment. */
async function getOutcome(family, target) {
  const { body } = await client.requestEnrolment(family, target);
  return body.code ?? body.status;
}

async function getNewClassOutcome(family, overrides = {}) {
  return getOutcome(family, { classId: (await createClass(server, overrides)).id });
}

test.each([
  ['2019-02-03', 'outside_age_range'],
  ['2019-02-02', 'active'],
  ['2016-02-03', 'active'],
  ['2016-02-02', 'outside_age_range'],
])('for ages 8 to 10 on 2 February 2027, a child born %s gets %s', async (dob, expected) => {
  const family = await createPayingFamily(server, { dob });

  expect(await getNewClassOutcome(family, { minAge: 8, maxAge: 10 })).toBe(expected);
});

test.each([
  ['2027-02-28', 'outside_age_range'],
  ['2027-03-01', 'active'],
])('born 2020-02-29, with minAge 7 and a term from %s: %s', async (startDate, expected) => {
  const family = await createPayingFamily(server, { dob: '2020-02-29' });
  const term = await createTerm(server, { startDate });

  expect(await getNewClassOutcome(family, { termId: term.id, minAge: 7 })).toBe(expected);
});

test('an overlap is refused and names the other class', async () => {
  const booking = await client.enrolInNewClass({ name: 'Dolphins' });
  const { id: classId } = await createClass(server, { startTime: '16:30' });

  const response = await client.requestEnrolment(booking, { classId });

  expect(response.body).toMatchObject({
    code: 'enrolment_overlap',
    values: { className: 'Dolphins' },
  });
});

test('4:00 to 4:30 and 4:30 to 5:00 do not overlap', async () => {
  const booking = await client.enrolInNewClass({ durationMin: 30 });

  expect(await getNewClassOutcome(booking, { startTime: '16:30' })).toBe('active');
});

test('the same time in another term does not overlap', async () => {
  const booking = await client.enrolInNewClass();
  const term = await createTerm(server, { startDate: '2027-04-27', endDate: '2027-07-02' });

  expect(await getNewClassOutcome(booking, { termId: term.id })).toBe('active');
});

test('a pending enrolment counts as an overlap', async () => {
  const booking = await client.enrolWithPendingMandate();

  expect(await getNewClassOutcome(booking)).toBe('enrolment_overlap');
});

test('a waitlist entry does not count as an overlap', async () => {
  const { first } = await client.fillClass();

  expect(await getNewClassOutcome(first)).toBe('active');
});

test('a camp overlaps another camp but not a class', async () => {
  const booking = await client.enrolInNewClass();
  const schedule = { startDate: '2027-02-02', endDate: '2027-02-03', endTime: '18:00' };
  const firstCamp = await createCamp(server, schedule);
  const secondCamp = await createCamp(server, schedule);

  expect(await getOutcome(booking, { campId: firstCamp.id })).toBe('active');
  expect(await getOutcome(booking, { campId: secondCamp.id })).toBe('enrolment_overlap');
});

test("a camp's age bounds apply on its start date", async () => {
  const family = await createPayingFamily(server, { dob: '2014-03-01' });
  const camp = await createCamp(server, { maxAge: 12 });

  expect(await getOutcome(family, { campId: camp.id })).toBe('outside_age_range');
});

test.each([{ isClosed: true }, { cancelledAt: new Date(0) }, { archivedAt: new Date(0) }])(
  'a class with %o is refused',
  async (overrides) => {
    const family = await createPayingFamily(server);

    expect(await getNewClassOutcome(family, overrides)).toBe('enrolment_closed');
  },
);

test('a class with no remaining session is refused', async () => {
  server.clock.setVenueTime('2027-04-07');

  expect(await getNewClassOutcome(await createPayingFamily(server))).toBe('no_remaining_sessions');
});

test('a class needs a mandate', async () => {
  expect(await getNewClassOutcome(await createFamily(server))).toBe('mandate_required');
});

test('the eligibility list gives each child an action', async () => {
  const { parent, target } = await client.enrolInNewClass({ capacity: 1 });
  await createChild(server, parent, { firstName: 'Rohan', dob: '2018-05-01' });
  await createChild(server, parent, { firstName: 'Mia', dob: '2024-05-01' });

  const response = await server.request(parent).get(`/classes/${target.classId}/eligibility`);

  expect(response.body.items).toMatchObject([
    { child: { firstName: 'Anika' }, action: 'view_enrolment', enrolment: { status: 'active' } },
    { child: { firstName: 'Rohan' }, action: 'join_waitlist', refusal: null },
    { child: { firstName: 'Mia' }, action: 'none', refusal: { code: 'outside_age_range' } },
  ]);
});

test('a request that names both a class and a camp is invalid', async () => {
  const { parent, child } = await createPayingFamily(server);
  const ids = { childId: child.id, classId: child.id, campId: child.id };

  const response = await server
    .request(parent)
    .post('/enrolments')
    .send({ ...ids, expectedAmountCents: 0 });

  expect(response.status).toBe(422);
});
