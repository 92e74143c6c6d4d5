import { describe, expect, test } from 'vitest';
import { createClass, createProgram } from '../factories/catalogue.ts';
import { createCoach, createFamily } from '../factories/users.ts';
import { useTestServer } from '../support/test-server.ts';
import {
  createAdminAgent,
  createEnrolledFamily,
  createWaitingFamily,
  listNames,
} from './support.ts';

const server = useTestServer();

describe('the class list', () => {
  test('pages in timetable order', async () => {
    const admin = await createAdminAgent(server);
    await createClass(server, { name: 'Third', weekday: 3, startTime: '06:00' });
    await createClass(server, { name: 'Second', weekday: 1, startTime: '17:00' });
    await createClass(server, { name: 'First', weekday: 1, startTime: '16:00' });

    const { body: firstPage } = await admin.get('/admin/classes?limit=2');
    const { body: lastPage } = await admin.get(`/admin/classes?cursor=${firstPage.nextCursor}`);

    expect(listNames([...firstPage.items, ...lastPage.items])).toEqual([
      'First',
      'Second',
      'Third',
    ]);
    expect(lastPage.nextCursor).toBeNull();
  });

  test.each([
    ['dolph', ['Dolphins']],
    ['KOVACS dolphins', ['Dolphins']],
    ['%', ['100% effort']],
    ['\\', []],
  ])('the search %j finds %j', async (search, expectedNames) => {
    const admin = await createAdminAgent(server);
    const coach = await createCoach(server, { fullName: 'Eva Kovacs' });
    await createClass(server, { name: 'Dolphins', coachId: coach.id });
    await createClass(server, { name: '100% effort' });

    const { body } = await admin.get('/admin/classes').query({ search });

    expect(listNames(body.items)).toEqual(expectedNames);
  });

  test('filters by discipline', async () => {
    const admin = await createAdminAgent(server);
    const program = await createProgram(server, { discipline: 'diving' });
    await createClass(server, { name: 'Springboard', programId: program.id });
    await createClass(server);

    const { body } = await admin.get('/admin/classes?discipline=diving');

    expect(listNames(body.items)).toEqual(['Springboard']);
  });

  test("filters by a child's age on the first day of the term", async () => {
    const admin = await createAdminAgent(server);
    const { child } = await createFamily(server, { dob: '2019-02-03' });
    await createClass(server, { name: 'Seven', minAge: 7, maxAge: 7 });
    await createClass(server, { name: 'Eight and over', minAge: 8, maxAge: 12 });
    await createClass(server, { name: 'Under seven', minAge: 3, maxAge: 6 });

    const { body } = await admin.get('/admin/classes').query({ childId: child.id });

    expect(listNames(body.items)).toEqual(['Seven']);
  });

  test('has a finished term only when it is named', async () => {
    server.clock.setVenueTime('2027-04-07');
    const admin = await createAdminAgent(server);
    const { termId } = await createClass(server);

    expect((await admin.get('/admin/classes')).body.items).toEqual([]);
    expect((await admin.get('/admin/classes').query({ termId })).body.items).toMatchObject([
      { status: 'finished' },
    ]);
  });
});

describe("a class's detail", () => {
  test('has the roster by name, without cancelled enrolments', async () => {
    const admin = await createAdminAgent(server);
    const { id: classId } = await createClass(server);
    await createEnrolledFamily(server, { classId }, { firstName: 'Zoe' });
    const { parent } = await createEnrolledFamily(server, { classId }, { firstName: 'Ava' });
    await createEnrolledFamily(server, { classId, status: 'cancelled' });

    const { body } = await admin.get(`/admin/classes/${classId}`);

    expect(body.roster).toMatchObject([
      { childName: 'Ava Nair', age: 13, parentId: parent.id },
      { childName: 'Zoe Nair' },
    ]);
  });

  test('has the waitlist in order', async () => {
    const admin = await createAdminAgent(server);
    const { id: classId } = await createClass(server);
    await createWaitingFamily(server, { classId, waitlistPos: 2 }, { firstName: 'Ava' });
    await createWaitingFamily(server, { classId, waitlistPos: 1 }, { firstName: 'Zoe' });

    const { body } = await admin.get(`/admin/classes/${classId}`);

    expect(body.waitlist).toMatchObject([{ childName: 'Zoe Nair' }, { childName: 'Ava Nair' }]);
  });

  test('offers archiving only while nobody is enrolled', async () => {
    const admin = await createAdminAgent(server);
    const { id: classId } = await createClass(server);
    const getActions = async () => (await admin.get(`/admin/classes/${classId}`)).body.actions;
    expect(await getActions()).toEqual(['edit', 'close', 'cancel', 'archive']);

    await createEnrolledFamily(server, { classId });

    expect(await getActions()).toEqual(['edit', 'close', 'cancel']);
  });
});

test('the list takes the same number of statements for one class and for three', async () => {
  const admin = await createAdminAgent(server);
  async function countStatements() {
    server.statementCount = 0;
    await admin.get('/admin/classes').expect(200);
    return server.statementCount;
  }
  await createClass(server);
  const expectedCount = await countStatements();

  await createClass(server);
  await createClass(server);

  expect(await countStatements()).toBe(expectedCount);
});
