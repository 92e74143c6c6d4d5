import { describe, expect, test } from 'vitest';
import { createClass, createLevel, createProgram } from '../factories/catalogue.ts';
import { useTestServer } from '../support/test-server.ts';
import { createAdminAgent, createEnrolledFamily, listFieldErrors, listNames } from './support.ts';

const server = useTestServer();

const programInput = {
  name: 'Learn to swim',
  discipline: 'swimming',
  stream: 'learn',
  isTaxable: false,
};

describe('programs', () => {
  test('a created program is listed', async () => {
    const admin = await createAdminAgent(server);

    await admin.post('/admin/programs').send(programInput).expect(200);

    const { body } = await admin.get('/admin/programs');
    expect(body).toMatchObject([{ ...programInput, isArchived: false, levels: [] }]);
  });

  test.each([
    [' ', 'name: required'],
    ['x'.repeat(121), 'name: too_long'],
  ])('the name %j is refused at its field', async (name, expectedError) => {
    const admin = await createAdminAgent(server);

    const response = await admin.post('/admin/programs').send({ ...programInput, name });

    expect(listFieldErrors(response)).toEqual([expectedError]);
  });

  test('the discipline of an unused program can change', async () => {
    const admin = await createAdminAgent(server);
    const program = await createProgram(server);

    await admin.put(`/admin/programs/${program.id}`).send(programInput).expect(200);

    expect((await admin.get('/admin/programs')).body).toMatchObject([programInput]);
  });

  test('the discipline is fixed once a child has enrolled', async () => {
    const admin = await createAdminAgent(server);
    const classRow = await createClass(server);
    await createEnrolledFamily(server, { classId: classRow.id });

    const response = await admin.put(`/admin/programs/${classRow.programId}`).send(programInput);

    expect(listFieldErrors(response)).toEqual(['discipline: fixed_by_enrolments']);
  });
});

describe('levels', () => {
  test('a new level is the highest', async () => {
    const admin = await createAdminAgent(server);
    const program = await createProgram(server);
    await createLevel(server, program, { name: 'Junior' });

    const level = { name: 'Senior', skills: [{ name: 'Picks' }, { name: 'Set plays' }] };
    await admin.post(`/admin/programs/${program.id}/levels`).send(level).expect(200);

    const { body } = await admin.get('/admin/programs');
    expect(body[0].levels).toMatchObject([{ name: 'Junior' }, level]);
  });

  test('renamed and reordered skills keep their IDs', async () => {
    const admin = await createAdminAgent(server);
    const level = await createLevel(server, await createProgram(server));
    const skills = [
      { id: level.skills[1]!.id, name: 'Earn a foul' },
      { name: 'Drives' },
      { id: level.skills[0]!.id, name: 'Lob shot' },
    ];

    await admin.put(`/admin/levels/${level.id}`).send({ name: 'Junior', skills }).expect(200);

    const { body } = await admin.get('/admin/programs');
    expect(body[0].levels[0].skills).toMatchObject(skills);
  });

  test('a removed skill is archived, not deleted', async () => {
    const admin = await createAdminAgent(server);
    const level = await createLevel(server, await createProgram(server), {}, ['Lob shot']);

    await admin.put(`/admin/levels/${level.id}`).send({ name: 'Junior', skills: [] }).expect(200);

    const skills = await server.database.selectFrom('skills').selectAll().execute();
    expect(skills).toMatchObject([{ name: 'Lob shot', archivedAt: server.clock.getNow() }]);
  });

  test("another level's skill is refused", async () => {
    const admin = await createAdminAgent(server);
    const program = await createProgram(server);
    const level = await createLevel(server, program);
    const { skills } = await createLevel(server, program, { order: 2 });

    const response = await admin
      .put(`/admin/levels/${level.id}`)
      .send({ name: 'Junior', skills: skills.slice(0, 1) });

    expect(listFieldErrors(response)).toEqual(['skills.0.name: invalid']);
  });

  test('levels take the order that is sent', async () => {
    const admin = await createAdminAgent(server);
    const program = await createProgram(server);
    const senior = await createLevel(server, program, { name: 'Senior', order: 1 });
    const junior = await createLevel(server, program, { name: 'Junior', order: 2 });

    await admin
      .put(`/admin/programs/${program.id}/level-order`)
      .send({ levelIds: [junior.id, senior.id] })
      .expect(204);

    const { body } = await admin.get('/admin/programs');
    expect(listNames(body[0].levels)).toEqual(['Junior', 'Senior']);
  });

  test('an order that omits a level is refused', async () => {
    const admin = await createAdminAgent(server);
    const program = await createProgram(server);
    const level = await createLevel(server, program);
    await createLevel(server, program, { order: 2 });

    const { body } = await admin
      .put(`/admin/programs/${program.id}/level-order`)
      .send({ levelIds: [level.id, level.id] });

    expect(body.code).toBe('level_order_outdated');
  });
});
