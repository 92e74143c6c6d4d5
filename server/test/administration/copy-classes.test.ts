import { expect, test } from 'vitest';
import { createClass, createLevel, createProgram, createTerm } from '../factories/catalogue.ts';
import { createAdmin, createCoach } from '../factories/users.ts';
import { createCompetition, createTeam } from '../factories/water-polo.ts';
import { useTestServer } from '../support/test-server.ts';
import { createEnrolledFamily, listFieldErrors, listSessionDates } from './support.ts';

const server = useTestServer();

async function arrangeCopy(classOverrides?: Parameters<typeof createClass>[1]) {
  const adminUser = await createAdmin(server);
  const admin = server.request(adminUser);
  const sourceClass = await createClass(server, classOverrides);
  const { id: termId } = await createTerm(server, {
    name: 'Term 2, 2027',
    startDate: '2027-04-27',
    endDate: '2027-05-11',
  });
  const copyClasses = (sourceTermId = sourceClass.termId) =>
    admin.post(`/admin/terms/${termId}/class-copies`).send({ sourceTermId });
  const listCopies = async () => (await admin.get('/admin/classes').query({ termId })).body.items;
  return { adminUser, sourceClass, termId, copyClasses, listCopies };
}

test('a copy is open and empty, with the dates of the new term', async () => {
  const { sourceClass, copyClasses, listCopies } = await arrangeCopy({ isClosed: true });
  await createEnrolledFamily(server, { classId: sourceClass.id });

  await copyClasses().expect(200);

  const [copy] = await listCopies();
  const { name, coachId, weekday, startTime, pricePerSessionCents } = sourceClass;
  expect(copy).toMatchObject({ name, coachId, weekday, startTime, pricePerSessionCents });
  expect(copy).toMatchObject({ status: 'open', heldCount: 0 });
  expect(await listSessionDates(server, copy.id)).toEqual([
    '2027-04-27',
    '2027-05-04',
    '2027-05-11',
  ]);
});

test.each([
  ['keeps a level that is in use', null, 'Junior'],
  ['drops an archived level', new Date(0), null],
])('a copy %s', async (_behaviour, archivedAt, expectedLevelName) => {
  const level = await createLevel(server, await createProgram(server), { archivedAt });
  const { copyClasses, listCopies } = await arrangeCopy({
    programId: level.programId,
    levelId: level.id,
  });

  await copyClasses().expect(200);

  expect(await listCopies()).toMatchObject([{ levelName: expectedLevelName }]);
});

test('concurrent requests copy a class once', async () => {
  const { copyClasses, listCopies } = await arrangeCopy();

  await Promise.all([copyClasses().expect(200), copyClasses().expect(200)]);

  expect(await listCopies()).toHaveLength(1);
});

test('a copy that was edited is not copied again', async () => {
  const { termId, copyClasses } = await arrangeCopy();
  await copyClasses();
  await server.database
    .updateTable('classes')
    .set({ weekday: 4 })
    .where('termId', '=', termId)
    .execute();

  const { body } = await copyClasses();

  expect(body).toMatchObject({ copiedCount: 0, skippedCount: 1 });
});

test('a class that was already entered by hand is skipped', async () => {
  const { sourceClass, termId, copyClasses } = await arrangeCopy();
  await createClass(server, { termId, coachId: sourceClass.coachId });

  const { body } = await copyClasses();

  expect(body).toMatchObject({ copiedCount: 0, skippedCount: 1 });
});

test.each(['cancelledAt', 'archivedAt'])('a class with %s is not copied', async (column) => {
  const { copyClasses, listCopies } = await arrangeCopy({ [column]: server.clock.getNow() });

  await copyClasses().expect(200);

  expect(await listCopies()).toEqual([]);
});

test('the class of a deactivated coach is assigned to the caller', async () => {
  const coach = await createCoach(server, { deactivatedAt: server.clock.getNow() });
  const { adminUser, copyClasses, listCopies } = await arrangeCopy({ coachId: coach.id });

  const { body } = await copyClasses();

  expect(body.reassignedCount).toBe(1);
  expect(await listCopies()).toMatchObject([{ coachId: adminUser.id }]);
});

test('a team trains in the copy of its class', async () => {
  const { sourceClass, copyClasses, listCopies } = await arrangeCopy();
  const team = await createTeam(server, await createCompetition(server));
  await server.database
    .insertInto('teamClasses')
    .values({ teamId: team.id, classId: sourceClass.id })
    .execute();

  await copyClasses().expect(200);

  const [copy] = await listCopies();
  const links = await server.database.selectFrom('teamClasses').selectAll().execute();
  expect(links).toContainEqual({ teamId: team.id, classId: copy.id });
});

test('a term cannot be copied into itself', async () => {
  const { termId, copyClasses } = await arrangeCopy();

  expect(listFieldErrors(await copyClasses(termId))).toEqual([
    'sourceTermId: copy_source_is_target',
  ]);
});
