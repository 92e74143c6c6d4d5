import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { createAdmin } from '../factories/users.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

let request;

beforeEach(async () => {
  request = server.request(await createAdmin(server));
});

const VENUE = { name: 'Ironbark pool', address: '150 Ridge Road', isArchived: false };

test('an archived venue is listed last', async () => {
  const { body: venue } = await request.post('/admin/venues').send(VENUE);
  await request.post('/admin/venues').send({ ...VENUE, name: 'Northgate pool' });

  await request
    .put(`/admin/venues/${venue.id}`)
    .send({ ...VENUE, isArchived: true })
    .expect(204);

  expect((await request.get('/admin/venues')).body).toMatchObject([
    { name: 'Northgate pool' },
    { ...VENUE, isArchived: true },
  ]);
});

test('a name is unique', async () => {
  await request.post('/admin/venues').send(VENUE);

  const { body } = await request.post('/admin/venues').send(VENUE);

  expect(body.errors).toMatchObject([{ field: 'name', code: 'venue_name_taken' }]);
});

test('editing an unknown venue is not found', async () => {
  const response = await request.put(`/admin/venues/${randomUUID()}`).send(VENUE);

  expect(response.status).toBe(404);
});
