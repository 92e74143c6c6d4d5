import { describe, expect, test } from 'vitest';
import { createCamp, createClass } from '../factories/catalogue.ts';
import { useTestServer } from '../support/test-server.ts';
import { collectInvoices, createAdminAgent, createPayingFamily, getInvoice } from './support.ts';

const server = useTestServer();

const cancellation = { reason: 'The pool is closed for repairs.' };

/** One family with a draft invoice for ten sessions at 2500 cents. */
async function arrangeEnrolment() {
  const admin = await createAdminAgent(server);
  const classRow = await createClass(server);
  const parent = await createPayingFamily(server, { classId: classRow.id }, 25_000);
  const cancelLastSession = () =>
    admin
      .post(`/admin/sessions/${classRow.sessions.at(-1)!.id}/cancel`)
      .send(cancellation)
      .expect(204);
  const cancelClass = () => admin.post(`/admin/classes/${classRow.id}/cancel`).send(cancellation);
  return { admin, classRow, parent, cancelLastSession, cancelClass };
}

describe('a draft invoice', () => {
  test('drops a cancelled session', async () => {
    const { parent, cancelLastSession } = await arrangeEnrolment();

    await cancelLastSession();

    expect((await getInvoice(server, parent)).amountCents).toBe(22_500);
  });

  test('keeps its price when the class has a new one', async () => {
    const { admin, classRow, parent } = await arrangeEnrolment();

    await admin
      .put(`/admin/classes/${classRow.id}`)
      .send({ ...classRow, pricePerSessionCents: 3000 })
      .expect(200);

    expect((await getInvoice(server, parent)).amountCents).toBe(25_000);
  });

  test('follows a new weekday', async () => {
    const { admin, classRow, parent } = await arrangeEnrolment();

    await admin
      .put(`/admin/classes/${classRow.id}`)
      .send({ ...classRow, weekday: 3 })
      .expect(200);

    const { amountCents, chargedDates } = await getInvoice(server, parent);
    expect([amountCents, chargedDates[0]]).toEqual([22_500, '2027-02-03']);
  });

  test("follows the term's new start", async () => {
    const { admin, classRow, parent } = await arrangeEnrolment();

    await admin
      .put(`/admin/terms/${classRow.termId}`)
      .send({ name: 'Term 1, 2027', startDate: '2027-02-08', endDate: '2027-04-06' })
      .expect(200);

    expect(await getInvoice(server, parent)).toMatchObject({
      amountCents: 22_500,
      dueDate: '2027-02-08',
    });
  });

  test('becomes void when the class is cancelled', async () => {
    const { parent, cancelClass } = await arrangeEnrolment();

    await cancelClass().expect(204);

    expect((await getInvoice(server, parent)).status).toBe('void');
  });
});

describe('a paid invoice', () => {
  test('is unchanged by a cancelled session', async () => {
    const { parent, cancelLastSession } = await arrangeEnrolment();
    await collectInvoices(server, '2027-02-02');

    await cancelLastSession();

    expect(await getInvoice(server, parent)).toMatchObject({
      amountCents: 25_000,
      refundedCents: 0,
    });
  });

  test('is refunded for the remaining sessions of a cancelled class, once', async () => {
    const { parent, cancelClass } = await arrangeEnrolment();
    await collectInvoices(server, '2027-02-02');
    server.clock.setVenueTime('2027-02-17');

    await Promise.all([cancelClass(), cancelClass()]);
    await server.runBackgroundWork();

    expect((await getInvoice(server, parent)).refundedCents).toBe(17_500);
  });

  test('is refunded in full when a camp is cancelled before it starts', async () => {
    const admin = await createAdminAgent(server);
    const camp = await createCamp(server);
    const parent = await createPayingFamily(server, { campId: camp.id }, camp.priceCents);
    await collectInvoices(server, '2027-01-26');

    await admin.post(`/admin/camps/${camp.id}/cancel`).send(cancellation).expect(204);
    await server.runBackgroundWork();

    expect((await getInvoice(server, parent)).refundedCents).toBe(camp.priceCents);
  });

  test('is refunded in full when a postponed camp is cancelled after its original dates', async () => {
    const camp = await createCamp(server, { startDate: '2027-02-01', endDate: '2027-02-03' });
    const parent = await createPayingFamily(server, { campId: camp.id }, camp.priceCents);
    await collectInvoices(server, '2027-01-26');
    const admin = await createAdminAgent(server);
    const newDates = { startDate: '2027-04-12', endDate: '2027-04-14' };
    await admin
      .put(`/admin/camps/${camp.id}`)
      .send({ ...camp, ...newDates })
      .expect(200);
    server.clock.setVenueTime('2027-02-10');

    await admin.post(`/admin/camps/${camp.id}/cancel`).send(cancellation).expect(204);
    await server.runBackgroundWork();

    expect((await getInvoice(server, parent)).refundedCents).toBe(camp.priceCents);
  });
});
