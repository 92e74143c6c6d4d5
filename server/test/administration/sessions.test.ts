import { describe, expect, test } from 'vitest';
import { createClass } from '../factories/catalogue.ts';
import { createAdmin, createCoach, createParent } from '../factories/users.ts';
import { useTestServer } from '../support/test-server.ts';
import {
  createAdminAgent,
  createEnrolledFamily,
  listFieldErrors,
  listNotifications,
  markAttendance,
} from './support.ts';

const server = useTestServer();

describe('cancelling a session', () => {
  const body = { reason: 'The pool is closed for repairs.' };

  test('notifies a family once, even if it is sent twice', async () => {
    const admin = await createAdminAgent(server);
    const classRow = await createClass(server);
    const { parent } = await createEnrolledFamily(server, { classId: classRow.id });
    const path = `/admin/sessions/${classRow.sessions[1]!.id}/cancel`;

    await Promise.all([
      admin.post(path).send(body).expect(204),
      admin.post(path).send(body).expect(204),
    ]);

    expect(await listNotifications(server, parent)).toEqual([
      { title: '15A Girls squad on Tue 9 Feb is cancelled', body: body.reason },
    ]);
  });

  test('notifies the coach', async () => {
    const admin = await createAdminAgent(server);
    const classRow = await createClass(server);

    await admin.post(`/admin/sessions/${classRow.sessions[1]!.id}/cancel`).send(body);

    expect(await listNotifications(server, { id: classRow.coachId })).toHaveLength(1);
  });

  test('records who and why', async () => {
    const adminUser = await createAdmin(server);
    const { sessions } = await createClass(server);

    await server.request(adminUser).post(`/admin/sessions/${sessions[1]!.id}/cancel`).send(body);

    expect(await server.database.selectFrom('auditEntries').selectAll().execute()).toMatchObject([
      { action: 'cancel_session', actorId: adminUser.id, reason: body.reason },
    ]);
  });

  test('is refused once attendance is marked', async () => {
    const admin = await createAdminAgent(server);
    const classRow = await createClass(server);
    await markAttendance(server, classRow.id, '2027-02-02');

    const response = await admin
      .post(`/admin/sessions/${classRow.sessions[0]!.id}/cancel`)
      .send(body);

    expect(response.body.code).toBe('session_not_changeable');
  });
});

describe('a substitute', () => {
  async function arrangeSubstitution() {
    const admin = await createAdminAgent(server);
    const classRow = await createClass(server);
    const substitute = await createCoach(server, { fullName: 'Eva Kovacs' });
    const assignSubstitute = (coachId: string | null) =>
      admin.put(`/admin/sessions/${classRow.sessions[0]!.id}/substitute`).send({ coachId });
    const listSessions = async () =>
      (await admin.get(`/admin/classes/${classRow.id}`)).body.sessions;
    return { substitute, assignSubstitute, listSessions };
  }

  test('takes one session only', async () => {
    const { substitute, assignSubstitute, listSessions } = await arrangeSubstitution();

    await assignSubstitute(substitute.id).expect(204);

    expect((await listSessions()).slice(0, 2)).toMatchObject([
      { substituteCoachName: 'Eva Kovacs' },
      { substituteCoachName: null },
    ]);
  });

  test('is notified of the assignment and of its removal', async () => {
    const { substitute, assignSubstitute } = await arrangeSubstitution();

    await assignSubstitute(substitute.id).expect(204);
    await assignSubstitute(null).expect(204);

    expect(await listNotifications(server, substitute)).toEqual([
      { title: "You're coaching 15A Girls squad", body: 'Tue 2 Feb at 4:00 pm' },
      { title: 'Another coach is taking 15A Girls squad', body: 'Tue 2 Feb at 4:00 pm' },
    ]);
  });

  test('must be on the staff', async () => {
    const { assignSubstitute } = await arrangeSubstitution();

    const response = await assignSubstitute((await createParent(server)).id);

    expect(listFieldErrors(response)).toEqual(['coachId: reference_unavailable']);
  });

  test('cannot take a past session', async () => {
    server.clock.setVenueTime('2027-02-03');
    const { substitute, assignSubstitute } = await arrangeSubstitution();

    expect((await assignSubstitute(substitute.id)).body.code).toBe('session_not_changeable');
  });
});
