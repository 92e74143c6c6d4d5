import { expect, test } from 'vitest';
import { obtainCode } from '../auth/support.ts';
import { EnrolmentClient } from '../enrolments/support.ts';
import { createMandate } from '../factories/billing.ts';
import { createClass } from '../factories/catalogue.ts';
import { createEnrolment } from '../factories/enrolments.ts';
import { createPublishedSheet } from '../factories/match-day.ts';
import { createAdmin, createChild, createFamily, createParent } from '../factories/users.ts';
import { createSchoolMatch, createTeamMember } from '../factories/water-polo.ts';
import { useTestServer } from '../support/test-server.ts';
import { createDeletionSupport } from './support.ts';

const server = useTestServer();
const client = new EnrolmentClient(server);
const { deleteAccount, findDumpLines, listRows, sendClassNotice } = createDeletionSupport(server);

const PERSONAL_DATA = /Zofia|Ignacy|Wanda|Kowalczyk|491 ?570 ?313|9374 ?4000|2012-08-09|Epilepsy/i;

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

test("no table holds a deleted family's names, email, phones, date of birth or medical notes", async () => {
  const parent = await createFamilyWithHistory();
  const tableNames = (await findDumpLines(PERSONAL_DATA)).map((line) => line.split(':')[0]);
  expect(tableNames).toEqual(
    expect.arrayContaining(['notifications', 'audit_entries', 'invoices', 'email_codes']),
  );

  await deleteAccount(parent).expect(204);

  expect(await findDumpLines(PERSONAL_DATA)).toEqual([]);
});

async function deleteOnlyChild(parent) {
  await server.database.updateTable('enrolments').set({ status: 'completed' }).execute();
  const child = (await listRows('children')).find(({ parentId }) => parentId === parent.id);
  await server.request(parent).delete(`/children/${child.id}`).expect(204);
}

test('the same holds if its child was deleted first', async () => {
  const parent = await createFamilyWithHistory();
  await deleteOnlyChild(parent);

  await deleteAccount(parent).expect(204);

  expect(await findDumpLines(/Wanda/)).toEqual([]);
});

test("an audit reason about the family loses a deleted child's first name", async () => {
  await deleteOnlyChild(await createFamilyWithHistory());

  expect(await listRows('auditEntries')).toMatchObject([
    { reason: 'Zofia rang: (removed) was ill' },
  ]);
});

test("the coach's notification about a child goes with the child, whatever name it has", async () => {
  const parent = await createFamilyWithHistory();
  await server.database.updateTable('children').set({ firstName: 'Renamed' }).execute();
  expect(await findDumpLines(/can't play/)).toHaveLength(1);

  await deleteAccount(parent).expect(204);

  expect(await findDumpLines(/can't play/)).toEqual([]);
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
  expect(bodies).toContainEqual(expect.stringContaining('Well done (removed)! Lifts: (removed).'));
});
