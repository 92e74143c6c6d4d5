import { beforeEach, expect, test } from 'vitest';
import { createCamp, createClass } from '../factories/catalogue.ts';
import { assignSubstitute, createCoachedClass } from '../factories/coaching.ts';
import { createEnrolment } from '../factories/enrolments.ts';
import { createAdmin, createCoach } from '../factories/users.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

// Still 1 February in UTC.
beforeEach(() => server.clock.setVenueTime('2027-02-02', '08:00'));

async function getSchedule(user, query = {}) {
  return (await server.request(user).get('/coaching/schedule').query(query).expect(200)).body;
}

test("the schedule defaults to the coach's own sessions on the venue's date", async () => {
  const { coach, classRow } = await createCoachedClass(server);
  await createClass(server, { name: "Another coach's class" });

  const schedule = await getSchedule(coach);

  expect(schedule).toMatchObject({
    date: '2027-02-02',
    items: [
      {
        id: classRow.sessions[0].id,
        startTime: '16:00',
        levelName: 'Junior',
        rosterCount: 1,
        isTakenByUser: true,
      },
    ],
  });
});

test('a session counts its marks and reported absences', async () => {
  const { coach, classRow, child } = await createCoachedClass(server);
  const [session] = classRow.sessions;
  const now = server.clock.getNow();
  await server.database
    .insertInto('absenceReports')
    .values({ sessionId: session.id, childId: child.id, createdAt: now })
    .execute();
  await server
    .request(coach)
    .post(`/sessions/${session.id}/attendance`)
    .send({ childId: child.id, present: false, markedAt: now });

  const { items } = await getSchedule(coach);

  expect(items).toMatchObject([{ markedCount: 1, reportedAbsenceCount: 1 }]);
});

test('a day without sessions gives the dates of its week and the next session', async () => {
  const { coach } = await createCoachedClass(server);

  const { items, week, nextSessionDate } = await getSchedule(coach, { date: '2027-02-04' });

  expect(items).toEqual([]);
  expect(week.filter((day) => day.hasSessions)).toEqual([
    { date: '2027-02-02', hasSessions: true },
  ]);
  expect(nextSessionDate).toBe('2027-02-09');
});

test('a substitute gets only the session that they take', async () => {
  const { classRow } = await createCoachedClass(server);
  const substitute = await createCoach(server);
  await assignSubstitute(server, classRow.sessions[0], substitute);

  const schedule = await getSchedule(substitute);

  expect(schedule).toMatchObject({
    items: [{ hasSubstitute: true, isTakenByUser: true }],
    nextSessionDate: null,
  });
});

test("the class's coach sees who takes their session", async () => {
  const { coach, classRow } = await createCoachedClass(server);
  await assignSubstitute(
    server,
    classRow.sessions[0],
    await createCoach(server, { fullName: 'Eva Kovacs' }),
  );

  const { items } = await getSchedule(coach);

  expect(items).toMatchObject([{ coachName: 'Eva Kovacs', isTakenByUser: false }]);
});

test('an administrator pages through every session in order of time', async () => {
  const admin = await createAdmin(server);
  for (const startTime of ['17:00', '06:00', '16:00']) await createClass(server, { startTime });

  const firstPage = await getSchedule(admin, { scope: 'all', limit: 2 });
  const lastPage = await getSchedule(admin, {
    scope: 'all',
    limit: 2,
    cursor: firstPage.nextCursor,
  });

  expect([...firstPage.items, ...lastPage.items].map((item) => item.startTime)).toEqual([
    '06:00',
    '16:00',
    '17:00',
  ]);
  expect(lastPage.nextCursor).toBeNull();
});

test("scope=all does not give a coach another coach's sessions", async () => {
  await createCoachedClass(server);

  const { items } = await getSchedule(await createCoach(server), { scope: 'all' });

  expect(items).toEqual([]);
});

test("the schedule lists the coach's camps that have not ended", async () => {
  const { coach, child } = await createCoachedClass(server);
  const camp = await createCamp(server, { coachId: coach.id });
  await createEnrolment(server, { childId: child.id, campId: camp.id });
  await createCamp(server, { coachId: coach.id, startDate: '2027-01-11', endDate: '2027-01-13' });
  await createCamp(server);

  const { camps } = await getSchedule(coach);

  expect(camps).toMatchObject([{ id: camp.id, rosterCount: 1 }]);
});
