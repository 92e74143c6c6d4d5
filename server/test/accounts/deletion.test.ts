import { describe, expect, test } from 'vitest';
import { obtainCode, signUp } from '../auth/support.ts';
import { EnrolmentClient } from '../enrolments/support.ts';
import { createMandate } from '../factories/billing.ts';
import { createClass, createTerm } from '../factories/catalogue.ts';
import { createEnrolment } from '../factories/enrolments.ts';
import { createPublishedSheet } from '../factories/match-day.ts';
import {
  createAdmin,
  createChild,
  createCoach,
  createFamily,
  createParent,
} from '../factories/users.ts';
import { createSchoolMatch, createTeamMember } from '../factories/water-polo.ts';
import { dumpDatabase } from '../support/dump-database.ts';
import { loadInbox } from '../support/inbox.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();
const client = new EnrolmentClient(server);

const deleteAccount = (user) => server.request(user).delete('/me');
const listRows = (table) => server.database.selectFrom(table).selectAll().execute();

async function findDumpLines(pattern) {
  return (await dumpDatabase(server.database)).filter((line) => pattern.test(line));
}

function sendClassNotice(sender, classId, body) {
  return server
    .request(sender)
    .post('/notices')
    .send({ audienceType: 'class', audienceId: classId, title: 'This week', body })
    .expect(200);
}

describe('a family with a history', () => {
  const PERSONAL_DATA =
    /Zofia|Ignacy|Wanda|Kowalczyk|491 ?570 ?313|9374 ?4000|2012-08-09|Epilepsy/i;

  /** A paid and part-refunded class, a notice that names the child, and a withdrawal from a match. */
  async function createFamilyWithHistory() {
    const parent = await createParent(server, {
      email: 'zofia@example.com',
      fullName: 'Zofia Kowalczyk',
      mobile: '+61491570313',
      emergencyName: 'Ignacy Kowalczyk',
      emergencyPhone: '+61293744000',
    });
    const child = await createChild(server, parent, {
      firstName: 'Wanda',
      lastName: 'Kowalczyk',
      dob: '2012-08-09',
      medicalNotes: 'Epilepsy',
    });
    await createMandate(server, parent);
    await obtainCode(server, parent.email);

    server.clock.setVenueTime('2027-02-02');
    const admin = await createAdmin(server);
    const { id: classId } = await createClass(server);
    await client.enrol({ parent, child }, { classId });
    await server.runJobs();
    const { providerPaymentId, invoiceId } = server.paymentGateway.getLastPayment();
    await server.paymentGateway.settlePayment(providerPaymentId);
    server.clock.setVenueTime('2027-02-03');
    await server
      .request(admin)
      .post(`/admin/invoices/${invoiceId}/refunds`)
      .send({ amountCents: 2500, reason: 'Zofia rang: Wanda was ill' })
      .expect(204);

    await createEnrolment(server, { childId: (await createFamily(server)).child.id, classId });
    await sendClassNotice(admin, classId, 'Well done Wanda Kowalczyk! Lifts: 0491 570 313.');

    const { team, match } = await createSchoolMatch(server);
    await createTeamMember(server, team, child);
    await createPublishedSheet(server, match, team, [child]);
    await server
      .request(parent)
      .put(`/matches/${match.id}/availability/${child.id}`)
      .send({ isAvailable: false, reason: 'Wanda is away', takesBus: false })
      .expect(200);
    await server.runJobs();
    return parent;
  }

  test('no table holds its names, email, phones, date of birth or medical notes', async () => {
    const parent = await createFamilyWithHistory();
    const tableNames = (await findDumpLines(PERSONAL_DATA)).map((line) => line.split(':')[0]);
    expect(tableNames).toEqual(
      expect.arrayContaining(['notifications', 'audit_entries', 'invoices', 'email_codes']),
    );

    await deleteAccount(parent).expect(204);

    expect(await findDumpLines(PERSONAL_DATA)).toEqual([]);
  });

  test('the same holds if its child was deleted first', async () => {
    const parent = await createFamilyWithHistory();
    await server.database.updateTable('enrolments').set({ status: 'completed' }).execute();
    const child = (await listRows('children')).find(({ parentId }) => parentId === parent.id);
    await server.request(parent).delete(`/children/${child.id}`).expect(204);

    await deleteAccount(parent).expect(204);

    expect(await findDumpLines(/Wanda/)).toEqual([]);
  });

  test('its invoices keep their numbers and totals', async () => {
    const parent = await createFamilyWithHistory();
    const listTotals = () =>
      server.database
        .selectFrom('invoices')
        .select(['number', 'status', 'amountCents', 'gstCents', 'refundedCents'])
        .execute();
    const expectedTotals = await listTotals();

    await deleteAccount(parent).expect(204);
    await server.runBackgroundWork();

    expect(expectedTotals).toMatchObject([{ amountCents: 25_000, refundedCents: 2500 }]);
    expect(await listTotals()).toEqual(expectedTotals);
  });

  test('its cap stays on the team sheet without the child', async () => {
    await deleteAccount(await createFamilyWithHistory());

    expect(await listRows('teamSheetPlayers')).toMatchObject([{ capNumber: 1, childId: null }]);
  });

  test('another family keeps the rest of a notice that named it', async () => {
    await deleteAccount(await createFamilyWithHistory());

    const bodies = (await listRows('notifications')).map((notification) => notification.body);
    expect(bodies).toContainEqual(
      expect.stringContaining('Well done (removed)! Lifts: (removed).'),
    );
  });
});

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

  test('a name with regular expression syntax can be deleted', async () => {
    const coach = await createCoach(server, { fullName: 'Jo (O\\Neil [*+?' });
    await server.database
      .insertInto('notifications')
      .values({
        userId: (await createParent(server)).id,
        category: 'classes',
        title: 'Notice',
        body: `From ${coach.fullName} to Dolphins`,
        createdAt: server.clock.getNow(),
      })
      .execute();

    await deleteAccount(coach).expect(204);

    expect(await listRows('notifications')).toMatchObject([{ body: 'From (removed) to Dolphins' }]);
  });
});

describe("another family's notice", () => {
  async function listInboxBodies(user) {
    return (await loadInbox(server, user)).map((notification) => notification.body);
  }

  /** Sam Okafor queues `body` for a class that has a child of `parent` and one of `reader`. */
  async function queueNotice(parent, body) {
    const coach = await createCoach(server);
    const { id: classId } = await createClass(server, { coachId: coach.id });
    const child = await createChild(server, parent, { firstName: 'Wanda', lastName: 'Kowalczyk' });
    const other = await createFamily(server);
    await createEnrolment(server, { childId: child.id, classId });
    await createEnrolment(server, { childId: other.child.id, classId });
    await sendClassNotice(coach, classId, body);
    return { reader: other.parent, classId };
  }

  async function deliverNotice(parent, body) {
    const notice = await queueNotice(parent, body);
    await server.runJobs();
    return notice;
  }

  test('loses the name while it is still queued', async () => {
    const parent = await createParent(server);
    const { reader } = await queueNotice(parent, 'Well done Wanda Kowalczyk');

    await deleteAccount(parent).expect(204);

    expect(await listInboxBodies(reader)).toEqual([expect.stringContaining('Well done (removed)')]);
  });

  test('keeps a name of one word', async () => {
    const parent = await createParent(server, { emergencyName: 'Mum' });
    const { reader } = await deliverNotice(parent, 'Bring mum or dad');

    await deleteAccount(parent).expect(204);

    expect(await listInboxBodies(reader)).toEqual([expect.stringContaining('Bring mum or dad')]);
  });

  test('keeps the name of an emergency contact who has an account', async () => {
    const parent = await createParent(server, { emergencyName: 'Sam Okafor' });
    const { reader } = await deliverNotice(parent, 'Bring a towel');

    await deleteAccount(parent).expect(204);

    expect(await listInboxBodies(reader)).toEqual([expect.stringContaining('From Sam Okafor')]);
  });

  test('is unchanged by a family that is not in the class', async () => {
    const { reader } = await deliverNotice(await createParent(server), 'The pool is closed');

    await deleteAccount(await createParent(server, { fullName: 'The pool' })).expect(204);

    expect(await listInboxBodies(reader)).toEqual([expect.stringContaining('The pool is closed')]);
  });

  test('is unchanged by the deletion of a child who was added after it', async () => {
    const parent = await createParent(server);
    const { reader, classId } = await deliverNotice(parent, 'The pool is closed');
    server.clock.setVenueTime('2027-01-26');
    const child = await createChild(server, parent, { firstName: 'The', lastName: 'pool' });
    await createEnrolment(server, { childId: child.id, classId, status: 'cancelled' });

    await server.request(parent).delete(`/children/${child.id}`).expect(204);

    expect(await listInboxBodies(reader)).toEqual([expect.stringContaining('The pool is closed')]);
  });

  test("keeps the namesake of a deleted coach's child", async () => {
    const { reader } = await deliverNotice(await createParent(server), 'Well done Wanda Kowalczyk');
    const coach = await createCoach(server, { fullName: 'Lee Tran' });
    await createChild(server, coach, { firstName: 'Wanda', lastName: 'Kowalczyk' });

    await deleteAccount(coach).expect(204);

    expect(await listInboxBodies(reader)).toEqual([expect.stringContaining('Wanda Kowalczyk')]);
  });

  test('loses the signature of a deleted sender with a name of one word', async () => {
    const { parent: reader } = await createFamily(server);
    const sender = await createAdmin(server, { fullName: 'Jo' });
    await createAdmin(server);
    await server
      .request(sender)
      .post('/notices')
      .send({ audienceType: 'everyone', title: 'Hi', body: 'Go Jo!' });

    await deleteAccount(sender).expect(204);

    expect(await listInboxBodies(reader)).toEqual([
      expect.stringMatching(/Go Jo!\s+From \(removed\) to/),
    ]);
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
