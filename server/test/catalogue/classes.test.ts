import { describe, expect, test } from 'vitest';
import { createClass, createLevel, createProgram, createTerm } from '../factories/catalogue.ts';
import { createEnrolment } from '../factories/enrolments.ts';
import { createFamily, createParent } from '../factories/users.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

const WAITLISTED = { status: 'waitlisted', waitlistPos: 1, startDate: null };
const NEXT_TERM = { name: 'Term 2, 2027', startDate: '2027-04-27', endDate: '2027-07-02' };

async function getBody(path, query = {}, parent = undefined) {
  const user = parent ?? (await createParent(server));
  return (await server.request(user).get(path).query(query).expect(200)).body;
}

async function listClassNames(query = {}, parent = undefined) {
  return (await getBody('/classes', query, parent)).items.map(({ name }) => name);
}

async function createClassesInTerm(...overridesList) {
  const term = await createTerm(server);
  const classes = [];
  for (const overrides of overridesList) {
    classes.push(await createClass(server, { termId: term.id, ...overrides }));
  }
  return classes;
}

async function enrolNewChild(classRow, overrides = {}) {
  const { parent, child } = await createFamily(server);
  await createEnrolment(server, { childId: child.id, classId: classRow.id, ...overrides });
  return parent;
}

describe('GET /programs', () => {
  test('lists the current and coming terms that have a class', async () => {
    const pastTerm = await createTerm(server, { startDate: '2026-10-12', endDate: '2026-12-11' });
    await createClass(server, { termId: pastTerm.id });
    await createClass(server, { termId: (await createTerm(server, NEXT_TERM)).id });
    await createClass(server);
    await createTerm(server, { name: 'No classes' });

    const { terms } = await getBody('/programs');

    expect(terms.map(({ name }) => name)).toEqual(['Term 1, 2027', 'Term 2, 2027']);
  });

  test("lists a program's unarchived levels in order", async () => {
    const program = await createProgram(server);
    await createLevel(server, program, { name: 'Senior', order: 2 });
    await createLevel(server, program, { name: 'Junior', order: 1 });
    await createLevel(server, program, { order: 3, archivedAt: server.clock.getNow() });

    const { programs } = await getBody('/programs');

    expect(programs[0].levels.map(({ name }) => name)).toEqual(['Junior', 'Senior']);
  });
});

describe('GET /classes', () => {
  test('is empty without a term', async () => {
    expect(await getBody('/classes')).toEqual({ items: [], nextCursor: null });
  });

  test('describes a class', async () => {
    await createClass(server);

    expect((await getBody('/classes')).items).toMatchObject([
      {
        name: '15A Girls squad',
        coachName: 'Sam Okafor',
        startTime: '16:00',
        pricePerSessionCents: 2500,
        availability: { status: 'open', remainingCapacity: 12, waitlistCount: 0 },
      },
    ]);
  });

  test('pages in timetable order', async () => {
    await createClassesInTerm(
      { name: 'Third', weekday: 4, startTime: '06:30' },
      { name: 'Second', weekday: 2, startTime: '18:00' },
      { name: 'First', weekday: 2, startTime: '16:00' },
    );

    const { items, nextCursor } = await getBody('/classes', { limit: 2 });

    expect(items.map(({ name }) => name)).toEqual(['First', 'Second']);
    expect(await listClassNames({ cursor: nextCursor })).toEqual(['Third']);
  });

  test('omits cancelled and archived classes', async () => {
    const now = server.clock.getNow();
    await createClassesInTerm({ name: 'Running' }, { cancelledAt: now }, { archivedAt: now });

    expect(await listClassNames()).toEqual(['Running']);
  });

  test('defaults to the next term once the last session has passed', async () => {
    await createClass(server, { name: 'Finished', weekday: 1 });
    await createClass(server, { name: 'Next', termId: (await createTerm(server, NEXT_TERM)).id });
    server.clock.setVenueTime('2027-04-06');

    expect(await listClassNames()).toEqual(['Next']);
  });

  test('filters by term', async () => {
    await createClass(server);
    const nextTerm = await createTerm(server, NEXT_TERM);
    await createClass(server, { name: 'Next', termId: nextTerm.id });

    expect(await listClassNames({ termId: nextTerm.id })).toEqual(['Next']);
  });

  test('filters by discipline', async () => {
    const diving = await createProgram(server, { discipline: 'diving' });
    await createClassesInTerm({}, { name: 'Try diving', programId: diving.id });

    expect(await listClassNames({ discipline: 'diving' })).toEqual(['Try diving']);
  });

  test('filters by level', async () => {
    const level = await createLevel(server, await createProgram(server));
    await createClassesInTerm({}, { name: 'Junior squad', levelId: level.id });

    expect(await listClassNames({ levelId: level.id })).toEqual(['Junior squad']);
  });

  test('filters by weekday', async () => {
    await createClassesInTerm({}, { name: 'Sunday squad', weekday: 7 });

    expect(await listClassNames({ weekday: 7 })).toEqual(['Sunday squad']);
  });

  test("filters by the child's age on the term's start date, both bounds inclusive", async () => {
    const { parent, child } = await createFamily(server, { dob: '2019-02-02' });
    await createClassesInTerm(
      { name: 'Exactly 8', minAge: 8, maxAge: 8 },
      { minAge: 5, maxAge: 7 },
      { minAge: 9, maxAge: 12 },
    );

    expect(await listClassNames({ childId: child.id }, parent)).toEqual(['Exactly 8']);
  });

  test("names only the caller's enrolled children", async () => {
    const classRow = await createClass(server);
    await enrolNewChild(classRow);
    const parent = await enrolNewChild(classRow, WAITLISTED);

    const { items } = await getBody('/classes', {}, parent);

    expect(items[0].familyEnrolments).toEqual([{ childFirstName: 'Anika', isWaitlisted: true }]);
  });

  test('runs the same number of statements for one class as for four', async () => {
    await createClassesInTerm({}, {}, {}, {});
    const parent = await createParent(server);
    const countStatements = async (limit) => {
      server.statementCount = 0;
      await getBody('/classes', { limit }, parent);
      return server.statementCount;
    };

    expect(await countStatements(4)).toBe(await countStatements(1));
  });
});

describe('GET /classes/{classId}', () => {
  async function getAvailability(classRow) {
    return (await getBody(`/classes/${classRow.id}`)).availability;
  }

  test('counts the sessions from today, without the cancelled one', async () => {
    const classRow = await createClass(server);
    await server.database
      .updateTable('classSessions')
      .set({ cancelledAt: server.clock.getNow() })
      .where('sessionDate', '=', '2027-03-02')
      .execute();
    server.clock.setVenueTime('2027-02-23');

    const body = await getBody(`/classes/${classRow.id}`);

    expect(body).toMatchObject({ sessionCount: 9, remainingSessionCount: 6 });
    expect(body.sessions.slice(2, 5)).toEqual([
      { date: '2027-02-16', status: 'past' },
      { date: '2027-02-23', status: 'remaining' },
      { date: '2027-03-02', status: 'cancelled' },
    ]);
  });

  test("lists the level's skills", async () => {
    const level = await createLevel(server, await createProgram(server));
    const classRow = await createClass(server, { levelId: level.id });

    const { skillNames } = await getBody(`/classes/${classRow.id}`);

    expect(skillNames).toEqual(['Lob shot', 'Draw a foul']);
  });

  test('active and pending enrolments hold capacity; a cancelled one does not', async () => {
    const classRow = await createClass(server, { capacity: 3 });
    await enrolNewChild(classRow);
    await enrolNewChild(classRow, { status: 'pending_payment', pendingReason: 'awaiting_mandate' });
    await enrolNewChild(classRow, { status: 'cancelled' });

    expect(await getAvailability(classRow)).toMatchObject({ status: 'open', remainingCapacity: 1 });
  });

  test('is full at capacity', async () => {
    const classRow = await createClass(server, { capacity: 1 });
    await enrolNewChild(classRow);

    expect(await getAvailability(classRow)).toMatchObject({ status: 'full', remainingCapacity: 0 });
  });

  test('is full while a child is waitlisted', async () => {
    const classRow = await createClass(server);
    await enrolNewChild(classRow, WAITLISTED);

    expect(await getAvailability(classRow)).toMatchObject({ status: 'full', waitlistCount: 1 });
  });

  test('is closed when an administrator closed it', async () => {
    const classRow = await createClass(server, { isClosed: true });

    expect((await getAvailability(classRow)).status).toBe('closed');
  });

  test('is closed after its last session', async () => {
    const classRow = await createClass(server);
    server.clock.setVenueTime('2027-04-07');

    expect((await getAvailability(classRow)).status).toBe('closed');
  });
});
