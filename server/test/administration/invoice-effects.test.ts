import { describe, expect, test } from 'vitest';
import { EnrolmentClient } from '../enrolments/support.ts';
import { createCamp, createClass } from '../factories/catalogue.ts';
import { useTestServer } from '../support/test-server.ts';
import { createAdminAgent } from './support.ts';

const server = useTestServer();
const client = new EnrolmentClient(server);

const reason = 'The pool is closed for repairs.';

async function postAsAdmin(path: string, body: object = {}) {
  const admin = await createAdminAgent(server);
  return admin.post(path).send({ reason, ...body });
}

async function putAsAdmin(path: string, body: object) {
  const admin = await createAdminAgent(server);
  await admin.put(path).send(body).expect(200);
}

const cancelClass = (classRow) => postAsAdmin(`/admin/classes/${classRow.id}/cancel`);
const cancelLastSession = (classRow) =>
  postAsAdmin(`/admin/sessions/${classRow.sessions.at(-1).id}/cancel`);
const refundInvoice = (invoiceId, amountCents) =>
  postAsAdmin(`/admin/invoices/${invoiceId}/refunds`, { amountCents });
const updateClass = (classRow, changes) =>
  putAsAdmin(`/admin/classes/${classRow.id}`, { ...classRow, ...changes });

function updateTerm({ termId }, changes) {
  const term = { name: 'Term 1, 2027', startDate: '2027-02-02', endDate: '2027-04-06' };
  return putAsAdmin(`/admin/terms/${termId}`, { ...term, ...changes });
}

/** Returns the booking in a new class of the same term on `weekday`. */
async function moveToWeekday(booking, weekday: number) {
  const classRow = await createClass(server, { termId: booking.classRow.termId, weekday });
  const { body } = await postAsAdmin(`/admin/enrolments/${booking.id}/move`, {
    classId: classRow.id,
  });
  return { ...booking, id: body.id, classRow };
}

async function getGatewayRefundCents() {
  await server.runJobs();
  return server.paymentGateway.getTotals().refundedCents;
}

describe('a draft invoice', () => {
  test('drops a cancelled session at its quoted price', async () => {
    const booking = await client.enrolInNewClass();
    await updateClass(booking.classRow, { pricePerSessionCents: 9900 });

    await cancelLastSession(booking.classRow);

    expect(await client.getInvoice(booking)).toMatchObject({ amountCents: 22_500, gstCents: 2045 });
  });

  test('keeps its price when the class has a new one', async () => {
    const booking = await client.enrolInNewClass();

    await updateClass(booking.classRow, { pricePerSessionCents: 3000 });

    expect((await client.getInvoice(booking)).amountCents).toBe(25_000);
  });

  test('follows a new weekday', async () => {
    const booking = await client.enrolInNewClass();

    await updateClass(booking.classRow, { weekday: 3 });

    const { amountCents, chargedDates } = await client.getInvoice(booking);
    expect([amountCents, chargedDates[0]]).toEqual([22_500, '2027-02-03']);
  });

  test("follows the term's new start", async () => {
    const booking = await client.enrolInNewClass();

    await updateTerm(booking.classRow, { startDate: '2027-02-08' });

    expect(await client.getInvoice(booking)).toMatchObject({
      amountCents: 22_500,
      dueDate: '2027-02-08',
    });
  });

  test('stays at the confirmed amount when the term is extended', async () => {
    const booking = await client.enrolInNewClass();

    await updateTerm(booking.classRow, { endDate: '2027-04-20' });

    expect((await client.getInvoice(booking)).amountCents).toBe(25_000);
  });

  test('returns to the confirmed amount when a closure is withdrawn', async () => {
    const booking = await client.enrolInNewClass();
    await updateTerm(booking.classRow, { closureDates: ['2027-03-02'] });

    await updateTerm(booking.classRow, { closureDates: [] });

    expect((await client.getInvoice(booking)).amountCents).toBe(25_000);
  });

  test('stays at the confirmed amount after a move to a class with more sessions', async () => {
    const moved = await moveToWeekday(await client.enrolInNewClass({ weekday: 3 }), 2);

    await updateTerm(moved.classRow, { name: 'Summer term' });

    expect((await client.getInvoice(moved)).amountCents).toBe(22_500);
  });

  test('becomes void when the class is cancelled', async () => {
    const booking = await client.enrolInNewClass();

    await cancelClass(booking.classRow);

    expect((await client.getInvoice(booking)).status).toBe('void');
  });
});

test('a cancelled session leaves a charged invoice unchanged', async () => {
  const booking = await client.enrolAndPay();

  await cancelLastSession(booking.classRow);

  expect(await client.getInvoice(booking)).toMatchObject({ amountCents: 25_000, refundedCents: 0 });
});

describe('free cancellation', () => {
  test('ends at the first session on a new, earlier weekday', async () => {
    const booking = await client.enrolAndPay({ weekday: 4 });

    await updateClass(booking.classRow, { weekday: 3 });

    expect((await client.getEnrolment(booking)).freeCancellationUntil).toBe(
      '2027-02-03T16:00:00+11:00',
    );
  });

  test('does not return with a move after the first session', async () => {
    const booking = await client.enrolAndPay();
    server.clock.setVenueTime('2027-02-03');

    const moved = await moveToWeekday(booking, 4);

    expect((await client.previewCancellation(moved)).effect).toBe('no_refund');
  });
});

describe('a cancelled class', () => {
  test('refunds the remaining sessions once', async () => {
    const { classRow } = await client.enrolAndPay();
    server.clock.setVenueTime('2027-02-17');

    await Promise.all([cancelClass(classRow), cancelClass(classRow)]);

    expect(await getGatewayRefundCents()).toBe(17_500);
  });

  test('refunds the remaining sessions once a processing debit settles', async () => {
    const { classRow } = await client.enrolAndDebit();
    server.clock.setVenueTime('2027-02-03');
    await cancelClass(classRow);

    await server.paymentGateway.settleProcessingPayments();

    expect(await getGatewayRefundCents()).toBe(22_500);
  });

  test('counts the sessions that ran on its new weekday', async () => {
    const { classRow } = await client.enrolAndPay();
    await updateClass(classRow, { weekday: 4 });
    server.clock.setVenueTime('2027-02-10');

    await cancelClass(classRow);

    expect(await getGatewayRefundCents()).toBe(22_500);
  });

  test('counts the sessions that a moved child had in both classes', async () => {
    const booking = await client.enrolAndPay();
    server.clock.setVenueTime('2027-02-05');
    const { classRow } = await moveToWeekday(booking, 4);
    server.clock.setVenueTime('2027-02-17');

    await cancelClass(classRow);

    expect(await getGatewayRefundCents()).toBe(20_000);
  });

  test('refunds a singly cancelled session that was not refunded', async () => {
    const { classRow } = await client.enrolAndPay();
    await cancelLastSession(classRow);
    server.clock.setVenueTime('2027-02-17');

    await cancelClass(classRow);

    expect(await getGatewayRefundCents()).toBe(17_500);
  });

  test('does not refund a singly cancelled session again', async () => {
    const { classRow, invoiceId } = await client.enrolAndPay();
    await cancelLastSession(classRow);
    await refundInvoice(invoiceId, 2500);
    server.clock.setVenueTime('2027-02-17');

    await cancelClass(classRow);

    expect(await getGatewayRefundCents()).toBe(17_500);
  });

  test('refunds the remaining sessions in addition to an unrelated refund', async () => {
    const { classRow, invoiceId } = await client.enrolAndPay();
    await refundInvoice(invoiceId, 1000);
    server.clock.setVenueTime('2027-02-17');

    await cancelClass(classRow);

    expect(await getGatewayRefundCents()).toBe(18_500);
  });
});

describe('a cancelled camp', () => {
  async function createPaidCamp() {
    const camp = await createCamp(server, { startDate: '2027-02-01', endDate: '2027-02-03' });
    await client.enrolNewFamily({ campId: camp.id });
    await server.runJobs();
    await server.paymentGateway.settleProcessingPayments();
    return camp;
  }

  test('is refunded in full before it starts', async () => {
    const camp = await createPaidCamp();

    await postAsAdmin(`/admin/camps/${camp.id}/cancel`);

    expect(await getGatewayRefundCents()).toBe(camp.priceCents);
  });

  test('is refunded in full after its original dates if it was postponed', async () => {
    const camp = await createPaidCamp();
    await putAsAdmin(`/admin/camps/${camp.id}`, {
      ...camp,
      startDate: '2027-04-12',
      endDate: '2027-04-14',
    });
    server.clock.setVenueTime('2027-02-10');

    await postAsAdmin(`/admin/camps/${camp.id}/cancel`);

    expect(await getGatewayRefundCents()).toBe(camp.priceCents);
  });
});
