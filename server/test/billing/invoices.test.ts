import { expect, test } from 'vitest';
import { EnrolmentClient } from '../enrolments/support.ts';
import { createInvoice } from '../factories/billing.ts';
import { createParent } from '../factories/users.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();
const client = new EnrolmentClient(server);

async function listInvoices(parent, query = {}) {
  return (await server.request(parent).get('/invoices').query(query).expect(200)).body;
}

function updateSettings(values) {
  return server.database.updateTable('settings').set(values).execute();
}

test("the list pages through the parent's own invoices, newest number first", async () => {
  const parent = await createParent(server);
  const { number } = await createInvoice(server, parent);
  await createInvoice(server, parent);
  await createInvoice(server, parent);
  await createInvoice(server, await createParent(server));

  const firstPage = await listInvoices(parent, { limit: 2 });
  const lastPage = await listInvoices(parent, { limit: 2, cursor: firstPage.nextCursor });

  expect(firstPage.items).toMatchObject([{ number: number + 2 }, { number: number + 1 }]);
  expect(lastPage).toMatchObject({ items: [{ number }], nextCursor: null });
});

test('the list takes one statement after authentication', async () => {
  const parent = await createParent(server);
  await createInvoice(server, parent);
  await createInvoice(server, parent);
  server.statementCount = 0;

  await listInvoices(parent);

  expect(server.statementCount).toBe(2);
});

test('the lines and the seller details are frozen once charged', async () => {
  await updateSettings({ schoolName: 'Wattle Bay Aquatics', abn: '51824753556' });
  const booking = await client.enrolAndPay();

  await updateSettings({ schoolName: 'Renamed', abn: '' });
  await server.database.updateTable('classes').set({ name: 'Renamed' }).execute();

  expect(await client.getInvoice(booking)).toMatchObject({
    title: '15A Girls squad',
    sellerName: 'Wattle Bay Aquatics',
    sellerAbn: '51824753556',
  });
});

test('the history lists each attempt with its cause', async () => {
  const booking = await client.enrolAndFailDebit();

  await client.retry(booking);

  expect((await client.getInvoice(booking)).history).toMatchObject([
    { status: 'failed', failureReason: 'insufficient_funds', last4: '3456' },
    { status: 'open', amountCents: 25_000 },
  ]);
});

test('the summary totals what is scheduled, processing and paid this year', async () => {
  const parent = await createParent(server);
  await createInvoice(server, parent, { status: 'draft', dueDate: '2027-04-27' });
  await createInvoice(server, parent, { status: 'draft', dueDate: '2027-02-02', amountCents: 700 });
  await createInvoice(server, parent, { status: 'processing', amountCents: 900 });
  await createInvoice(server, parent, { refundedCents: 1000 });
  await createInvoice(server, parent, { paidAt: new Date('2026-12-31T12:00:00Z') });

  const response = await server.request(parent).get('/billing-summary');

  expect(response.body).toMatchObject({
    nextDebit: { dueDate: '2027-02-02', amountCents: 700 },
    scheduledCents: 5700,
    processingCents: 900,
    paidThisYearCents: 4000,
  });
});

test('the summary lists a failed invoice with its deadline', async () => {
  const { parent } = await client.enrolAndFailDebit();

  const response = await server.request(parent).get('/billing-summary');

  expect(response.body.failedInvoices).toMatchObject([
    { failedAt: '2027-02-02T09:00:00+11:00', heldUntil: '2027-02-16T09:00:00+11:00' },
  ]);
});
