import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { loadContext } from '../../src/context.ts';
import {
  RECIPIENT_BATCH_SIZE,
  sendBroadcastTask,
} from '../../src/modules/notifications/create-broadcast.ts';
import { createAdmin } from '../factories/users.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

const FAMILY_COUNT = 2000;

/** Sends a notice to FAMILY_COUNT parents, and returns the function that runs its job. */
async function sendNoticeToEveryone() {
  await sql`
    insert into user_profiles (email, email_confirmed_at, created_at)
    select 'parent' || number || '@example.com', now(), now()
    from generate_series(1, ${FAMILY_COUNT}) as number`.execute(server.database);
  await server
    .request(await createAdmin(server))
    .post('/notices')
    .send({ audienceType: 'everyone', title: 'Pool closed', body: 'Back Monday' })
    .expect(200);
  const { id } = await server.database.selectFrom('broadcasts').select('id').executeTakeFirst();
  return async () =>
    sendBroadcastTask.run(await loadContext(server.dependencies), { broadcastId: id });
}

async function countNotifications() {
  const { rows } = await sql`
    select count(*) as total, count(distinct user_id) as recipients from notifications`.execute(
    server.database,
  );
  return rows[0];
}

test('the request returns before any notification is stored', async () => {
  await sendNoticeToEveryone();

  expect(await countNotifications()).toEqual({ total: 0, recipients: 0 });
});

test('a job that runs on two instances and then again notifies each recipient once', async () => {
  const runJob = await sendNoticeToEveryone();

  await Promise.all([runJob(), runJob()]);
  await runJob();

  expect(await countNotifications()).toEqual({ total: FAMILY_COUNT, recipients: FAMILY_COUNT });
});

test('a job that fails after its first batch resumes with the second', async () => {
  const runJob = await sendNoticeToEveryone();
  const { id } = await server.database
    .selectFrom('userProfiles')
    .select('id')
    .where('role', '=', 'parent')
    .orderBy('id')
    .offset(RECIPIENT_BATCH_SIZE)
    .executeTakeFirst();
  await sql`alter table notifications add constraint fault check (user_id <> ${sql.lit(id)})`.execute(
    server.database,
  );
  await expect(runJob()).rejects.toThrow('fault');
  await sql`alter table notifications drop constraint fault`.execute(server.database);

  await runJob();

  expect(await countNotifications()).toEqual({ total: FAMILY_COUNT, recipients: FAMILY_COUNT });
});
