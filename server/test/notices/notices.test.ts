import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createCamp, createClass, createTerm } from '../factories/catalogue.ts';
import { createEnrolment } from '../factories/enrolments.ts';
import {
  createAdmin,
  createChild,
  createCoach,
  createFamily,
  createParent,
} from '../factories/users.ts';
import { createSchoolMatch, createTeamMember } from '../factories/water-polo.ts';
import { loadInbox } from '../support/inbox.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

function sendNotice(sender, audienceType, audienceId) {
  return server
    .request(sender)
    .post('/notices')
    .send({ audienceType, audienceId, title: 'Caps', body: 'Bring both.' });
}

async function countRecipients(sender, audienceType, audienceId) {
  const response = await server
    .request(sender)
    .get('/notices/audience')
    .query({ audienceType, audienceId });
  return response.body.recipientCount;
}

async function listGroups(user, query) {
  return (await server.request(user).get('/notices/groups').query(query).expect(200)).body.items;
}

async function createEnrolledClass() {
  const coach = await createCoach(server);
  const classRow = await createClass(server, { coachId: coach.id });
  const { parent, child } = await createFamily(server);
  await createEnrolment(server, { childId: child.id, classId: classRow.id });
  return { coach, classRow, parent };
}

test("a coach's notice reaches the class and names its sender", async () => {
  const { coach, classRow, parent } = await createEnrolledClass();

  await sendNotice(coach, 'class', classRow.id).expect(200);

  expect(await loadInbox(server, parent)).toMatchObject([
    { category: 'classes', title: 'Caps', body: 'Bring both.\nFrom Sam Okafor to 15A Girls squad' },
  ]);
});

test('a parent of two children in the class is notified once', async () => {
  const { coach, classRow, parent } = await createEnrolledClass();
  await createEnrolment(server, {
    childId: (await createChild(server, parent)).id,
    classId: classRow.id,
  });

  await sendNotice(coach, 'class', classRow.id);

  expect(await loadInbox(server, parent)).toHaveLength(1);
});

test.each([
  { status: 'waitlisted', waitlistPos: 1, startDate: null },
  { status: 'pending_payment', pendingReason: 'waitlist_offer', startDate: null },
  { status: 'cancelled' },
])('an enrolment with %j is not a recipient', async (enrolment) => {
  const { coach, classRow } = await createEnrolledClass();
  const { child } = await createFamily(server);
  await createEnrolment(server, { childId: child.id, classId: classRow.id, ...enrolment });

  expect(await countRecipients(coach, 'class', classRow.id)).toBe(1);
});

test("a coach's notice reaches their team", async () => {
  const { coach, team } = await createSchoolMatch(server);
  const { parent, child } = await createFamily(server);
  await createTeamMember(server, team, child);

  await sendNotice(coach, 'team', team.id);

  expect(await loadInbox(server, parent)).toHaveLength(1);
});

test("a coach cannot address another coach's team", async () => {
  const { team } = await createSchoolMatch(server);

  expect((await sendNotice(await createCoach(server), 'team', team.id)).status).toBe(404);
});

test('a coach cannot address a program', async () => {
  const { coach, classRow } = await createEnrolledClass();

  expect((await sendNotice(coach, 'program', classRow.programId)).status).toBe(404);
});

test('a coach cannot address everyone', async () => {
  expect((await sendNotice(await createCoach(server), 'everyone')).status).toBe(403);
});

test('a substitute can address the class of their coming session', async () => {
  const { classRow } = await createEnrolledClass();
  const substitute = await createCoach(server);
  await server.database
    .updateTable('classSessions')
    .set({ substituteCoachId: substitute.id })
    .where('id', '=', classRow.sessions[0].id)
    .execute();

  expect((await sendNotice(substitute, 'class', classRow.id)).status).toBe(200);
});

test("a program's audience includes its classes and camps", async () => {
  const { classRow } = await createEnrolledClass();
  const camp = await createCamp(server, { programId: classRow.programId });
  await createEnrolment(server, {
    childId: (await createFamily(server)).child.id,
    campId: camp.id,
  });
  await createEnrolledClass();

  expect(await countRecipients(await createAdmin(server), 'program', classRow.programId)).toBe(2);
});

test('everyone excludes the sender and unconfirmed accounts', async () => {
  await createParent(server);
  await createCoach(server);
  await createParent(server, { emailConfirmedAt: null });

  expect(await countRecipients(await createAdmin(server), 'everyone')).toBe(2);
});

test('a notice with no recipient is refused', async () => {
  const classRow = await createClass(server);

  expect((await sendNotice(await createAdmin(server), 'class', classRow.id)).body.code).toBe(
    'no_recipients',
  );
});

test('a coach chooses among their own current classes', async () => {
  const { coach } = await createEnrolledClass();
  const pastTerm = await createTerm(server, { startDate: '2026-10-06', endDate: '2026-12-15' });
  await createClass(server, { name: 'Finished', coachId: coach.id, termId: pastTerm.id });
  await createClass(server, { name: 'Foreign' });

  expect(await listGroups(coach, { type: 'class' })).toMatchObject([
    { name: '15A Girls squad', caption: 'Tue 4:00 pm · Term 1, 2027' },
  ]);
});

test('an administrator searches classes by name', async () => {
  await createClass(server, { name: 'Dolphins' });
  await createClass(server, { name: 'Sharks' });

  expect(
    await listGroups(await createAdmin(server), { type: 'class', search: 'DOL' }),
  ).toMatchObject([{ name: 'Dolphins' }]);
});

test('an administrator searches classes by day', async () => {
  await createClass(server, { name: 'Dolphins', weekday: 3 });
  await createClass(server, { name: 'Sharks', weekday: 4 });

  expect(
    await listGroups(await createAdmin(server), { type: 'class', search: 'thursday' }),
  ).toMatchObject([{ name: 'Sharks' }]);
});

test("an administrator chooses among the school's teams, not its opponents", async () => {
  await createSchoolMatch(server);

  expect(await listGroups(await createAdmin(server), { type: 'team' })).toMatchObject([
    { name: '15A Girls' },
  ]);
});

test('a program is captioned with its discipline', async () => {
  await createClass(server);

  expect(await listGroups(await createAdmin(server), { type: 'program' })).toMatchObject([
    { caption: 'Water polo' },
  ]);
});

test.each([
  { repeatedBody: 'Bring both.', expectedCount: 1 },
  { repeatedBody: 'Bring the blue one.', expectedCount: 2 },
])(
  'repeating a requestId with $repeatedBody gives $expectedCount in the inbox',
  async ({ repeatedBody, expectedCount }) => {
    const { coach, classRow, parent } = await createEnrolledClass();
    const requestId = randomUUID();
    await sendNotice(coach, 'class', classRow.id).send({ requestId });
    await server.runJobs();

    await sendNotice(coach, 'class', classRow.id)
      .send({ requestId, body: repeatedBody })
      .expect(200);

    expect(await loadInbox(server, parent)).toHaveLength(expectedCount);
  },
);
