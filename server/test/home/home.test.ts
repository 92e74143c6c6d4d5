import { expect, test } from 'vitest';
import { createInvoice } from '../factories/billing.ts';
import { createCamp, createClass, createTerm } from '../factories/catalogue.ts';
import { createEnrolment } from '../factories/enrolments.ts';
import { createEvent, createNotification, createPost } from '../factories/news.ts';
import { createChild, createFamily, createParent } from '../factories/users.ts';
import { createSchoolMatch, createTeamMember } from '../factories/water-polo.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

const DEADLINE = '2027-01-27T09:00:00+11:00';

async function getHome(user) {
  return (await server.request(user).get('/home').expect(200)).body;
}

async function createEnrolledFamily(enrolmentOverrides = {}) {
  const { parent, child } = await createFamily(server);
  const classRow = await createClass(server);
  const enrolment = await createEnrolment(server, {
    childId: child.id,
    classId: classRow.id,
    ...enrolmentOverrides,
  });
  return { parent, child, classRow, enrolment };
}

function createPendingFamily(pendingReason) {
  return createEnrolledFamily({
    status: 'pending_payment',
    pendingReason,
    pendingUntil: new Date(DEADLINE),
  });
}

test('a new family has no enrolments, whatever other families have', async () => {
  await createPendingFamily('waitlist_offer');
  const { parent } = await createFamily(server);

  expect(await getHome(parent)).toMatchObject({
    childNames: ['Anika'],
    hasEnrolments: false,
    nextClasses: [],
    actions: [],
  });
});

test("each child's next class is listed, soonest first", async () => {
  const { parent } = await createEnrolledFamily();
  const sibling = await createChild(server, parent, { firstName: 'Rohan' });
  for (const [name, weekday] of [
    ['Sharks', 5],
    ['Dolphins', 4],
  ]) {
    await createEnrolment(server, {
      childId: sibling.id,
      classId: (await createClass(server, { name, weekday })).id,
    });
  }

  expect((await getHome(parent)).nextClasses).toMatchObject([
    { childName: 'Anika', offeringName: '15A Girls squad', date: '2027-02-02', startTime: '16:00' },
    { childName: 'Rohan', offeringName: 'Dolphins', date: '2027-02-04' },
  ]);
});

test.each([
  ['16:59', '2027-02-02'],
  ['17:00', '2027-02-09'],
])('at %s on the day of a 16:00 to 17:00 session, the next class is on %s', async (time, date) => {
  const { parent } = await createEnrolledFamily();
  server.clock.setVenueTime('2027-02-02', time);

  expect((await getHome(parent)).nextClasses).toMatchObject([{ date }]);
});

test('a cancelled session is skipped', async () => {
  const { parent, classRow } = await createEnrolledFamily();
  await server.database
    .updateTable('classSessions')
    .set({ cancelledAt: server.clock.getNow() })
    .where('id', '=', classRow.sessions[0].id)
    .execute();

  expect((await getHome(parent)).nextClasses).toMatchObject([{ date: '2027-02-09' }]);
});

test('a session with a reported absence is skipped', async () => {
  const { parent, child, classRow } = await createEnrolledFamily();
  await server.database
    .insertInto('absenceReports')
    .values({
      sessionId: classRow.sessions[0].id,
      childId: child.id,
      createdAt: server.clock.getNow(),
    })
    .execute();

  expect((await getHome(parent)).nextClasses).toMatchObject([{ date: '2027-02-09' }]);
});

test("after a camp day ends, the next class is the camp's next day", async () => {
  server.clock.setVenueTime('2027-04-12', '15:00');
  const { parent, child } = await createFamily(server);
  await createEnrolment(server, { childId: child.id, campId: (await createCamp(server)).id });

  expect((await getHome(parent)).nextClasses).toMatchObject([
    { offeringName: 'Water polo camp', isCamp: true, date: '2027-04-13' },
  ]);
});

test('a waitlist entry has a position and no next class', async () => {
  const { parent } = await createEnrolledFamily({
    status: 'waitlisted',
    waitlistPos: 1,
    startDate: null,
  });

  expect(await getHome(parent)).toMatchObject({
    hasEnrolments: true,
    waitlistEntries: [{ position: 1 }],
    nextClasses: [],
  });
});

test.each(['waitlist_offer', 'awaiting_card', 'payment_failed'])(
  '%s needs action by its deadline',
  async (type) => {
    const { parent, enrolment } = await createPendingFamily(type);

    expect((await getHome(parent)).actions).toMatchObject([
      { type, enrolmentId: enrolment.id, deadline: DEADLINE },
    ]);
  },
);

test('a failed payment carries its invoice', async () => {
  const { parent, enrolment } = await createPendingFamily('payment_failed');
  const invoice = await createInvoice(server, parent, {
    enrolmentId: enrolment.id,
    status: 'failed',
  });

  expect((await getHome(parent)).actions).toMatchObject([
    { failedInvoice: { id: invoice.id, amountCents: 5000 } },
  ]);
});

test('a failed payment needs no action while its retry is processing', async () => {
  const { parent, enrolment } = await createPendingFamily('payment_failed');
  await createInvoice(server, parent, { enrolmentId: enrolment.id, status: 'processing' });

  expect((await getHome(parent)).actions).toEqual([]);
});

test('awaiting a mandate needs no action', async () => {
  const { parent } = await createPendingFamily('awaiting_mandate');

  expect((await getHome(parent)).actions).toEqual([]);
});

test("a team member's next match is listed apart from the events", async () => {
  const { parent, child } = await createFamily(server);
  const { team, match } = await createSchoolMatch(server);
  await createTeamMember(server, team, child);

  expect(await getHome(parent)).toMatchObject({ nextMatches: [{ matchId: match.id }], events: [] });
});

test('the next three events include term dates', async () => {
  await createTerm(server);
  for (const title of ['Carnival', 'Carnival', 'Carnival']) await createEvent(server, { title });

  const { events } = await getHome(await createParent(server));

  expect(events.map((entry) => entry.kind)).toEqual(['term_start', 'event', 'event']);
});

test('an old pinned post precedes the three latest posts', async () => {
  await createPost(server, { title: 'Pinned', pinned: true });
  for (const title of ['A', 'B', 'C', 'D']) await createPost(server, { title });

  const { news } = await getHome(await createParent(server));

  expect(news.map((post) => post.title)).toEqual(['Pinned', 'D', 'C', 'B']);
});

test('unread notifications are counted', async () => {
  const parent = await createParent(server);
  await createNotification(server, parent);
  await createNotification(server, parent, { readAt: server.clock.getNow() });

  expect((await getHome(parent)).unreadCount).toBe(1);
});

test('the venue comes from the settings', async () => {
  await server.database
    .updateTable('settings')
    .set({ venueAddress: '1 Bay Road', venueLatitude: -33.8 })
    .execute();

  expect((await getHome(await createParent(server))).venue).toMatchObject({
    address: '1 Bay Road',
    latitude: -33.8,
  });
});

test('the statement count does not depend on the size of the family', async () => {
  const { parent, classRow } = await createEnrolledFamily();
  const countStatements = async () => {
    return server.countStatements(() => getHome(parent));
  };
  const countWithOneChild = await countStatements();
  await createEnrolment(server, {
    childId: (await createChild(server, parent)).id,
    classId: classRow.id,
  });

  expect(await countStatements()).toBe(countWithOneChild);
});
