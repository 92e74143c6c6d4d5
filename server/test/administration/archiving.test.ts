import { describe, expect, test } from 'vitest';
import { createCamp, createClass, createLevel, createProgram } from '../factories/catalogue.ts';
import { useTestServer } from '../support/test-server.ts';
import { createAdminAgent, createWaitingFamily, listFieldErrors } from './support.ts';

const server = useTestServer();

async function createClassWithLevel() {
  const program = await createProgram(server);
  const level = await createLevel(server, program);
  return createClass(server, { programId: program.id, levelId: level.id });
}

describe.each([
  ['programs', 'programId'],
  ['levels', 'levelId'],
  ['terms', 'termId'],
] as const)('%s', (table, column) => {
  function getArchivedAt() {
    return server.database.selectFrom(table).select('archivedAt').executeTakeFirstOrThrow();
  }

  test('cannot be archived while a class that has not ended refers to them', async () => {
    const admin = await createAdminAgent(server);
    const classRow = await createClassWithLevel();

    const { body } = await admin
      .put(`/admin/${table}/${classRow[column]}/archived`)
      .send({ isArchived: true });

    expect(body).toMatchObject({
      code: 'used_by_current_offering',
      values: { offeringName: classRow.name },
    });
  });

  test('can be archived and restored after the term', async () => {
    server.clock.setVenueTime('2027-04-07');
    const admin = await createAdminAgent(server);
    const path = `/admin/${table}/${(await createClassWithLevel())[column]}/archived`;

    await admin.put(path).send({ isArchived: true }).expect(204);
    expect(await getArchivedAt()).toEqual({ archivedAt: server.clock.getNow() });

    await admin.put(path).send({ isArchived: false }).expect(204);
    expect(await getArchivedAt()).toEqual({ archivedAt: null });
  });
});

test('a program with a coming camp cannot be archived', async () => {
  const admin = await createAdminAgent(server);
  const camp = await createCamp(server);

  const { body } = await admin
    .put(`/admin/programs/${camp.programId}/archived`)
    .send({ isArchived: true });

  expect(body.values).toEqual({ offeringName: camp.title });
});

describe.each([
  ['classes', 'classId', () => createClass(server)],
  ['camps', 'campId', () => createCamp(server)],
] as const)('%s', (table, column, createOffering) => {
  test('cannot be archived while a child waits', async () => {
    const admin = await createAdminAgent(server);
    const { id } = await createOffering();
    await createWaitingFamily(server, { [column]: id });

    const { body } = await admin.put(`/admin/${table}/${id}/archived`).send({ isArchived: true });

    expect(body.code).toBe('has_live_enrolments');
  });

  test('move to the archived list', async () => {
    const admin = await createAdminAgent(server);
    const { id } = await createOffering();

    await admin.put(`/admin/${table}/${id}/archived`).send({ isArchived: true }).expect(204);

    expect((await admin.get(`/admin/${table}`)).body.items).toEqual([]);
    expect((await admin.get(`/admin/${table}?isArchived=true`)).body.items).toMatchObject([
      { id, status: 'archived' },
    ]);
  });

  test('are open again when restored', async () => {
    const admin = await createAdminAgent(server);
    const { id } = await createOffering();
    await admin.put(`/admin/${table}/${id}/archived`).send({ isArchived: true }).expect(204);

    await admin.put(`/admin/${table}/${id}/archived`).send({ isArchived: false }).expect(204);

    expect((await admin.get(`/admin/${table}/${id}`)).body.status).toBe('open');
  });

  test('cannot be restored into an archived program', async () => {
    const admin = await createAdminAgent(server);
    const { id, programId } = await createOffering();
    await admin.put(`/admin/${table}/${id}/archived`).send({ isArchived: true }).expect(204);
    await admin.put(`/admin/programs/${programId}/archived`).send({ isArchived: true }).expect(204);

    const response = await admin.put(`/admin/${table}/${id}/archived`).send({ isArchived: false });

    expect(listFieldErrors(response)).toEqual(['programId: reference_unavailable']);
  });
});
