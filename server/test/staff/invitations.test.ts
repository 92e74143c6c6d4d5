import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { describe, expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/time/clock.ts';
import { EMAIL, obtainCode, PASSWORD, receiveCode, signIn, signUp } from '../auth/support.ts';
import { createAdmin, createCoach, createParent } from '../factories/users.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

const inviteCoach = (admin) =>
  server
    .request(admin)
    .post('/admin/staff')
    .send({ email: EMAIL, fullName: 'Sam Okafor', role: 'coach' });

async function acceptInvitation(code) {
  const { body: session } = await server
    .request()
    .post('/auth/password/reset')
    .send({ email: EMAIL, code, password: PASSWORD });
  return (await server.request(session).get('/me')).body;
}

test('an invited coach accepts with the code and starts Profile Setup', async () => {
  await inviteCoach(await createAdmin(server));

  const profile = await acceptInvitation(await receiveCode(server));

  expect(profile).toMatchObject({ role: 'coach', fullName: 'Sam Okafor', setupStep: 'details' });
});

test('an invitation outlives its code', async () => {
  await inviteCoach(await createAdmin(server));
  server.clock.advance(7 * DAY_MS);
  await server.runBackgroundWork();

  expect((await acceptInvitation(await obtainCode(server))).role).toBe('coach');
});

test('the list has invited, active and then deactivated members, and no parent', async () => {
  const admin = await createAdmin(server);
  await createCoach(server, { fullName: 'Eva Kovacs', deactivatedAt: server.clock.getNow() });
  await createParent(server);
  await inviteCoach(admin);

  const response = await server.request(admin).get('/admin/staff');

  expect(response.body.items).toMatchObject([
    { fullName: 'Sam Okafor', status: 'invited' },
    { fullName: 'Jo Mitchell', status: 'active' },
    { fullName: 'Eva Kovacs', status: 'deactivated' },
  ]);
});

test('the next page of the list continues after its cursor', async () => {
  const admin = await createAdmin(server);
  await inviteCoach(admin);
  const firstPage = await server.request(admin).get('/admin/staff').query({ limit: 1 });

  const response = await server
    .request(admin)
    .get('/admin/staff')
    .query({ cursor: firstPage.body.nextCursor });

  expect(response.body).toMatchObject({ items: [{ fullName: 'Jo Mitchell' }], nextCursor: null });
});

test('a search narrows the list and not its counts', async () => {
  const admin = await createAdmin(server);
  await inviteCoach(admin);

  const response = await server.request(admin).get('/admin/staff').query({ search: 'okaf' });

  expect(response.body).toMatchObject({
    items: [{ fullName: 'Sam Okafor' }],
    counts: { coaches: 0, administrators: 1, invited: 1 },
  });
});

test('inviting an unconfirmed account discards its password and tokens', async () => {
  const { body: earlierSession } = await signUp(server);

  await inviteCoach(await createAdmin(server)).expect(200);

  expect((await server.request(earlierSession).get('/me')).status).toBe(401);
  expect((await signIn(server)).status).toBe(422);
});

test('inviting a parent changes the role at once, revokes the tokens and emails them', async () => {
  const parent = await createParent(server, { email: EMAIL });

  const response = await inviteCoach(await createAdmin(server));
  await server.runJobs();

  expect(response.body).toMatchObject({ fullName: 'Priya Nair', role: 'coach', status: 'active' });
  expect((await server.request(parent).get('/me')).status).toBe(401);
  expect(server.mailer.listMails(EMAIL)).toMatchObject([{ subject: "You've joined the staff" }]);
});

test('inviting a staff member is refused at the field', async () => {
  await createCoach(server, { email: EMAIL });

  const response = await inviteCoach(await createAdmin(server));

  expect(response.body.errors).toMatchObject([{ field: 'email', code: 'already_staff' }]);
});

test('an invitation can be sent again', async () => {
  const admin = await createAdmin(server);
  const { body: member } = await inviteCoach(admin);
  await server.runJobs();
  server.clock.advance(MINUTE_MS);

  await server.request(admin).post(`/admin/staff/${member.id}/invitation`);
  await server.runJobs();

  expect(server.mailer.listMails(EMAIL)).toHaveLength(2);
});

test('a cancelled invitation cannot be accepted', async () => {
  const admin = await createAdmin(server);
  const { body: member } = await inviteCoach(admin);
  const code = await receiveCode(server);

  await server.request(admin).delete(`/admin/staff/${member.id}/invitation`).expect(204);

  expect((await acceptInvitation(code)).code).toBe('unauthenticated');
});

test('an accepted invitation cannot be cancelled', async () => {
  const coach = await createCoach(server);
  const admin = await createAdmin(server);

  const response = await server.request(admin).delete(`/admin/staff/${coach.id}/invitation`);

  expect(response.body.code).toBe('invitation_not_pending');
});

describe('create-administrator', { timeout: 60_000 }, () => {
  function runCreateAdministrator(...commandArguments) {
    const script = 'src/commands/create-administrator.ts';
    return promisify(execFile)(process.execPath, ['--import', 'tsx', script, ...commandArguments], {
      env: { ...process.env, ...server.dependencies.config },
    });
  }

  test('it invites an administrator who has no password until they accept', async () => {
    await runCreateAdministrator(EMAIL, 'Jo Mitchell');

    const users = await server.database.selectFrom('userProfiles').selectAll().execute();
    expect(users).toMatchObject([{ email: EMAIL, passwordHash: null }]);
    expect((await acceptInvitation(await receiveCode(server))).role).toBe('admin');
  });

  test('it prints the usage when an argument is missing', async () => {
    await expect(runCreateAdministrator(EMAIL)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('Usage:'),
    });
  });
});
