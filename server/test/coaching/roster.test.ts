import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { createCamp, createClass } from '../factories/catalogue.ts';
import { assignSubstitute, createCoachedClass, createPromotion } from '../factories/coaching.ts';
import { createEnrolment } from '../factories/enrolments.ts';
import { createCoach, createFamily } from '../factories/users.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

beforeEach(() => server.clock.setVenueTime('2027-02-16', '16:00'));

async function getRoster(user, session) {
  return (await server.request(user).get(`/sessions/${session.id}/roster`).expect(200)).body;
}

async function enrolChild(firstName, enrolment) {
  const { child } = await createFamily(server, { firstName });
  await createEnrolment(server, { childId: child.id, ...enrolment });
  return child;
}

function achieveSkills(coach, child, level, skills) {
  return server
    .request(coach)
    .post(`/children/${child.id}/assessments`)
    .send({
      id: randomUUID(),
      levelId: level.id,
      skills: skills.map(({ id }) => ({ skillId: id, isAchieved: true })),
    })
    .expect(204);
}

const listFirstNames = (roster) => roster.children.map((child) => child.firstName);

test('a roster shows who was enrolled on its date', async () => {
  const { coach, classRow } = await createCoachedClass(server);
  await enrolChild('Billie', { classId: classRow.id, startDate: '2027-02-09' });
  await enrolChild('Chloe', { classId: classRow.id, status: 'cancelled', endDate: '2027-02-09' });

  expect(listFirstNames(await getRoster(coach, classRow.sessions[0]))).toEqual(['Anika', 'Chloe']);
  expect(listFirstNames(await getRoster(coach, classRow.sessions[1]))).toEqual(['Anika', 'Billie']);
});

test('a roster leaves out the waitlist and unaccepted offers', async () => {
  const { coach, classRow } = await createCoachedClass(server);
  const values = { classId: classRow.id, startDate: null };
  await enrolChild('Billie', { ...values, status: 'waitlisted', waitlistPos: 1 });
  await enrolChild('Chloe', {
    ...values,
    status: 'pending_payment',
    pendingReason: 'waitlist_offer',
  });

  expect(listFirstNames(await getRoster(coach, classRow.sessions[2]))).toEqual(['Anika']);
});

test('a child with a failed payment looks like any other', async () => {
  const { coach, classRow } = await createCoachedClass(server);
  await enrolChild('Billie', {
    classId: classRow.id,
    status: 'pending_payment',
    pendingReason: 'payment_failed',
  });

  const [paidChild, unpaidChild] = (await getRoster(coach, classRow.sessions[2])).children;

  expect(unpaidChild).toEqual({ ...paidChild, id: unpaidChild.id, firstName: 'Billie' });
});

test('a roster flags medical notes without their text', async () => {
  const { coach, classRow } = await createCoachedClass(server, { medicalNotes: 'Asthma' });

  const roster = await getRoster(coach, classRow.sessions[2]);

  expect(roster.children[0].hasMedicalNotes).toBe(true);
  expect(JSON.stringify(roster)).not.toContain('Asthma');
});

test("a roster shows a parent's absence report on that session only", async () => {
  const { coach, classRow, child } = await createCoachedClass(server);
  await server.database
    .insertInto('absenceReports')
    .values({
      sessionId: classRow.sessions[2].id,
      childId: child.id,
      createdAt: server.clock.getNow(),
    })
    .execute();

  expect((await getRoster(coach, classRow.sessions[2])).children[0].isReportedAbsent).toBe(true);
  expect((await getRoster(coach, classRow.sessions[3])).children[0].isReportedAbsent).toBe(false);
});

test("a roster counts the skills of the child's level", async () => {
  const { coach, classRow, child, junior } = await createCoachedClass(server);
  await achieveSkills(coach, child, junior, junior.skills.slice(0, 1));

  const { children } = await getRoster(coach, classRow.sessions[2]);

  expect(children).toMatchObject([
    {
      level: { levelName: 'Junior', achievedSkillCount: 1, skillCount: 2 },
      isReadyForPromotion: false,
    },
  ]);
});

test('a child with every skill is ready for promotion', async () => {
  const { coach, classRow, child, junior } = await createCoachedClass(server);
  await achieveSkills(coach, child, junior, junior.skills);

  expect((await getRoster(coach, classRow.sessions[2])).children[0].isReadyForPromotion).toBe(true);
});

test('a child at the highest level is never ready for promotion', async () => {
  const { coach, classRow, child, intermediate } = await createCoachedClass(server);
  await achieveSkills(coach, child, intermediate, intermediate.skills);

  expect((await getRoster(coach, classRow.sessions[2])).children[0].isReadyForPromotion).toBe(
    false,
  );
});

test("only a newcomer's first session is flagged", async () => {
  const { coach, classRow } = await createCoachedClass(server);
  await enrolChild('Freya', { classId: classRow.id, startDate: '2027-02-10' });

  const { children } = await getRoster(coach, classRow.sessions[2]);

  expect(children.map((child) => child.isFirstSession)).toEqual([false, true]);
});

test('a child who has attended another class of the discipline is not a newcomer', async () => {
  const { coach, classRow, child, program } = await createCoachedClass(server);
  await server
    .request(coach)
    .post(`/sessions/${classRow.sessions[0].id}/attendance`)
    .send({ childId: child.id, present: true, markedAt: server.clock.getNow() });
  const secondClass = await createClass(server, {
    programId: program.id,
    coachId: coach.id,
    weekday: 4,
  });
  await createEnrolment(server, { childId: child.id, classId: secondClass.id });

  expect((await getRoster(coach, secondClass.sessions[0])).children[0].isFirstSession).toBe(false);
});

test('a substitute can open only the session that they take', async () => {
  const { classRow } = await createCoachedClass(server);
  const substitute = await createCoach(server);
  await assignSubstitute(server, classRow.sessions[2], substitute);

  const roster = await getRoster(substitute, classRow.sessions[2]);

  expect(roster.sessions).toMatchObject([{ sessionDate: '2027-02-16' }]);
  await server.request(substitute).get(`/sessions/${classRow.sessions[3].id}/roster`).expect(404);
});

test('the statement count of a roster does not grow with its children', async () => {
  const { coach, classRow, junior } = await createCoachedClass(server);
  const countStatements = async () => {
    return server.countStatements(() => getRoster(coach, classRow.sessions[2]));
  };
  const expectedCount = await countStatements();
  for (const firstName of ['Billie', 'Chloe', 'Dani']) {
    await createPromotion(server, await enrolChild(firstName, { classId: classRow.id }), junior);
  }

  expect(await countStatements()).toBe(expectedCount);
});

test('a camp roster leaves out card holds and cancellations', async () => {
  const coach = await createCoach(server);
  const camp = await createCamp(server, { coachId: coach.id });
  await enrolChild('Anika', { campId: camp.id, startDate: camp.startDate });
  await enrolChild('Billie', {
    campId: camp.id,
    status: 'pending_payment',
    pendingReason: 'awaiting_card',
    startDate: null,
  });
  await enrolChild('Chloe', { campId: camp.id, status: 'cancelled', endDate: '2027-02-10' });

  const response = await server.request(coach).get(`/camps/${camp.id}/roster`).expect(200);

  expect(listFirstNames(response.body)).toEqual(['Anika']);
});
