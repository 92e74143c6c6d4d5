import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createLevel, createProgram } from '../factories/catalogue.ts';
import { useTestServer } from '../support/test-server.ts';
import { createAdminAgent, createCampInput, createClassInput, listFieldErrors } from './support.ts';

const server = useTestServer();

const RECORD_TYPES = [
  {
    table: 'classes',
    nameField: 'name',
    createRequest: async () => ({ path: '/admin/classes', body: await createClassInput(server) }),
  },
  {
    table: 'camps',
    nameField: 'title',
    createRequest: async () => ({ path: '/admin/camps', body: await createCampInput(server) }),
  },
  {
    table: 'programs',
    nameField: 'name',
    createRequest: async () => ({
      path: '/admin/programs',
      body: { name: 'Diving', discipline: 'diving', stream: 'learn', isTaxable: false },
    }),
  },
  {
    table: 'levels',
    nameField: 'name',
    createRequest: async () => ({
      path: `/admin/programs/${(await createProgram(server)).id}/levels`,
      body: { name: 'Junior', skills: [{ name: 'Lob shot' }] },
    }),
  },
] as const;

describe.each(RECORD_TYPES)('$table', ({ table, nameField, createRequest }) => {
  const listRows = () => server.database.selectFrom(table).selectAll().execute();

  test('concurrent requests with one id create one record', async () => {
    const admin = await createAdminAgent(server);
    const { path, body } = await createRequest();
    const id = randomUUID();
    const sendRequest = () =>
      admin
        .post(path)
        .send({ ...body, id })
        .expect(200, { id });

    await Promise.all([sendRequest(), sendRequest(), sendRequest()]);

    expect(await listRows()).toMatchObject([{ id }]);
  });

  test('a repeat of the id saves what was edited since', async () => {
    const admin = await createAdminAgent(server);
    const { path, body } = await createRequest();
    const id = randomUUID();
    await admin
      .post(path)
      .send({ ...body, id })
      .expect(200);

    await admin
      .post(path)
      .send({ ...body, id, [nameField]: 'Edited' })
      .expect(200);

    expect(await listRows()).toMatchObject([{ id, [nameField]: 'Edited' }]);
  });
});

test("the id of another program's level is refused, and that level is unchanged", async () => {
  const admin = await createAdminAgent(server);
  const level = await createLevel(server, await createProgram(server), { name: 'Junior' });
  const otherProgram = await createProgram(server);

  const response = await admin
    .post(`/admin/programs/${otherProgram.id}/levels`)
    .send({ id: level.id, name: 'Senior', skills: [{ name: 'Back dive' }] });

  const levels = await server.database.selectFrom('levels').select('name').execute();
  expect(levels).toEqual([{ name: 'Junior' }]);
  expect(listFieldErrors(response)).toEqual(['id: invalid']);
});
