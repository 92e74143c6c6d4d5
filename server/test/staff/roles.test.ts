import { describe, expect, test } from 'vitest';
import { findActiveStaffMember } from '../../src/modules/administration/reference-queries.ts';
import { createUserWithPassword, signIn } from '../auth/support.ts';
import { createCamp, createClass, createTerm } from '../factories/catalogue.ts';
import { createAdmin, createChild, createCoach, createParent } from '../factories/users.ts';
import { createCompetition, createTeam } from '../factories/water-polo.ts';
import { countBlockedSessions } from '../support/blocked-sessions.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

const reason = 'Agreed at the staff meeting';

const changeRole = (admin, user, role) =>
  server.request(admin).put(`/admin/staff/${user.id}/role`).send({ role, reason });
const deactivate = (admin, user) =>
  server.request(admin).post(`/admin/staff/${user.id}/deactivate`).send({ reason });
const reactivate = (admin, user) =>
  server.request(admin).post(`/admin/staff/${user.id}/reactivate`).send({ reason });
const listAuditEntries = () => server.database.selectFrom('auditEntries').selectAll().execute();

describe('changing a role', () => {
  test('it revokes the tokens, and the next sign-in has the new role', async () => {
    const coach = await createUserWithPassword(server, { role: 'coach' });

    await changeRole(await createAdmin(server), coach, 'admin');

    expect((await server.request(coach).get('/me')).status).toBe(401);
    const { body: session } = await signIn(server);
    expect((await server.request(session).get('/me')).body.role).toBe('admin');
  });

  test('it records who, when and why, once for a repeated request', async () => {
    const admin = await createAdmin(server);
    const coach = await createCoach(server);

    await changeRole(admin, coach, 'admin');
    await changeRole(admin, coach, 'admin');

    expect(await listAuditEntries()).toMatchObject([
      {
        action: 'role_change',
        actorId: admin.id,
        subjectId: coach.id,
        createdAt: server.clock.getNow(),
        reason,
      },
    ]);
  });

  test('a coach with a current class cannot become a parent', async () => {
    const coach = await createCoach(server);
    await createClass(server, { coachId: coach.id });

    const response = await changeRole(await createAdmin(server), coach, 'parent');

    expect(response.body.code).toBe('staff_has_assignments');
  });

  test('a parent is not a staff member', async () => {
    const parent = await createParent(server);

    expect((await changeRole(await createAdmin(server), parent, 'coach')).status).toBe(404);
  });
});

describe('deactivating', () => {
  test('it revokes the tokens and blocks sign-in', async () => {
    const coach = await createUserWithPassword(server, { role: 'coach' });

    await deactivate(await createAdmin(server), coach);

    expect((await server.request(coach).get('/me')).status).toBe(401);
    expect((await signIn(server)).body.code).toBe('account_deactivated');
  });

  test('reactivating restores sign-in, and both changes are audited', async () => {
    const admin = await createAdmin(server);
    const coach = await createUserWithPassword(server, { role: 'coach' });
    await deactivate(admin, coach);

    await reactivate(admin, coach);

    expect((await signIn(server)).status).toBe(200);
    const actions = (await listAuditEntries()).map((entry) => entry.action);
    expect(actions.sort()).toEqual(['deactivate', 'reactivate']);
  });

  const assignmentFactories = {
    class: (coachId) => createClass(server, { coachId }),
    camp: (coachId) => createCamp(server, { coachId }),
    team: async (coachId) =>
      createTeam(server, await createCompetition(server), { squadName: '15A Girls', coachId }),
    substitution: async (substituteCoachId) => {
      const { sessions } = await createClass(server);
      await server.database
        .updateTable('classSessions')
        .set({ substituteCoachId })
        .where('id', '=', sessions[0].id)
        .execute();
    },
  };

  test.each(Object.keys(assignmentFactories))('a current %s refuses it', async (type) => {
    const admin = await createAdmin(server);
    const coach = await createCoach(server);
    await assignmentFactories[type](coach.id);

    const response = await deactivate(admin, coach);

    expect(response.body.code).toBe('staff_has_assignments');
    const { body: detail } = await server.request(admin).get(`/admin/staff/${coach.id}`);
    expect(detail.assignments).toMatchObject([{ type }]);
  });

  test('a class of a finished term allows it', async () => {
    const coach = await createCoach(server);
    const term = await createTerm(server, { startDate: '2026-10-13', endDate: '2026-12-15' });
    await createClass(server, { coachId: coach.id, termId: term.id });

    expect((await deactivate(await createAdmin(server), coach)).status).toBe(204);
  });

  test('a child of the member refuses it', async () => {
    const coach = await createCoach(server);
    await createChild(server, coach);

    const response = await deactivate(await createAdmin(server), coach);

    expect(response.body.code).toBe('staff_has_children');
  });
});

describe('the last administrator', () => {
  test.each(['coach', 'parent'])('cannot become a %s', async (role) => {
    const admin = await createAdmin(server);

    expect((await changeRole(admin, admin, role)).body.code).toBe('last_administrator');
  });

  test('cannot be deactivated while the others are invited or deactivated', async () => {
    const admin = await createAdmin(server);
    await createAdmin(server, { emailConfirmedAt: null });
    await createAdmin(server, { deactivatedAt: server.clock.getNow() });

    expect((await deactivate(admin, admin)).body.code).toBe('last_administrator');
  });

  test('remains when five administrators step down at once', async () => {
    const admins = await Promise.all(Array.from({ length: 5 }, () => createAdmin(server)));

    const responses = await Promise.all(admins.map((admin) => changeRole(admin, admin, 'coach')));

    expect(responses.map((response) => response.status).sort()).toEqual([204, 204, 204, 204, 409]);
  });
});

test('a deactivation waits for a class that is being assigned, and is refused', async () => {
  const admin = await createAdmin(server);
  const coach = await createCoach(server);
  const transaction = await server.database.startTransaction().execute();
  await findActiveStaffMember(transaction, coach.id);
  await createClass({ database: transaction, clock: server.clock }, { coachId: coach.id });

  const problemCode = deactivate(admin, coach).then((response) => response.body.code);
  await expect.poll(() => countBlockedSessions(server.database), { timeout: 5000 }).toBe(1);
  await transaction.commit().execute();

  expect(await problemCode).toBe('staff_has_assignments');
});
