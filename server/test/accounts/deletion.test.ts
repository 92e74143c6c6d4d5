import { describe, expect, test } from 'vitest';
import { signUp } from '../auth/support.ts';
import { EnrolmentClient } from '../enrolments/support.ts';
import { createClass, createTerm } from '../factories/catalogue.ts';
import { createEnrolment } from '../factories/enrolments.ts';
import {
  createAdmin,
  createChild,
  createCoach,
  createFamily,
  createParent,
} from '../factories/users.ts';
import { createSchoolMatch, createTeamMember } from '../factories/water-polo.ts';
import { useTestServer } from '../support/test-server.ts';
import { createDeletionSupport } from './support.ts';

const server = useTestServer();
const client = new EnrolmentClient(server);
const { deleteAccount, findDumpLines, listRows } = createDeletionSupport(server);

describe('enrolments and billing', () => {
  test('a processing invoice refuses it and nothing changes', async () => {
    const booking = await client.enrolAndDebit();

    const response = await deleteAccount(booking.parent);

    expect(response.body.code).toBe('invoice_processing');
    expect((await client.getEnrolment(booking)).status).toBe('active');
  });

  test('a draft invoice becomes void', async () => {
    await deleteAccount((await client.enrolInNewClass()).parent);

    expect(await listRows('invoices')).toMatchObject([{ status: 'void', parentId: null }]);
  });

  test('the first child on the waitlist gets the freed capacity', async () => {
    const { holder, first } = await client.fillClass();

    await deleteAccount(holder.parent);

    expect((await client.getEnrolment(first)).pendingReason).toBe('waitlist_offer');
  });

  test('the mandate is revoked once the gateway is back', async () => {
    const { parent, mandate } = await client.enrolInNewClass();
    server.paymentGateway.isUnavailable = true;
    await deleteAccount(parent).expect(204);
    await server.runBackgroundWork();
    server.paymentGateway.isUnavailable = false;

    await server.runBackgroundWork();

    expect([...server.paymentGateway.revokedMethodIds]).toEqual([mandate.providerMethodId]);
  });
});

describe('the account', () => {
  test('its token ends', async () => {
    const { parent } = await createFamily(server);

    await deleteAccount(parent);

    expect((await server.request(parent).get('/me')).status).toBe(401);
  });

  test('an unconfirmed account can be deleted, and its email can sign up again', async () => {
    const { body: user } = await signUp(server);

    await deleteAccount(user).expect(204);

    expect((await signUp(server)).status).toBe(200);
  });

  test('the statement count does not depend on the number of children', async () => {
    const { id: classId } = await createClass(server);
    const { team } = await createSchoolMatch(server);
    const countStatements = async (childCount) => {
      const parent = await createParent(server);
      for (let index = 0; index < childCount; index += 1) {
        const child = await createChild(server, parent, { firstName: `Child${index}` });
        await createEnrolment(server, { childId: child.id, classId, status: 'completed' });
        await createTeamMember(server, team, child);
      }
      return server.countStatements(() => deleteAccount(parent).expect(204));
    };

    expect(await countStatements(5)).toBe(await countStatements(1));
  });
});

describe('staff', () => {
  test('a coach with a current class is refused', async () => {
    const coach = await createCoach(server);
    await createClass(server, { coachId: coach.id });

    expect((await deleteAccount(coach)).body.code).toBe('staff_has_assignments');
  });

  test("a coach's past class stays, without the coach's name", async () => {
    const coach = await createCoach(server);
    const term = await createTerm(server, { startDate: '2026-10-13', endDate: '2026-12-15' });
    await createClass(server, { coachId: coach.id, termId: term.id });

    await deleteAccount(coach).expect(204);

    expect(await listRows('classes')).toHaveLength(1);
    expect(await findDumpLines(/Okafor/)).toEqual([]);
  });

  test('one administrator remains when two delete their accounts at once', async () => {
    const admins = [await createAdmin(server), await createAdmin(server)];

    const responses = await Promise.all(admins.map(deleteAccount));

    expect(responses.map((response) => response.status).sort()).toEqual([204, 409]);
  });
});
