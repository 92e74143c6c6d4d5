import { describe, expect, test } from 'vitest';
import { createAdmin } from '../factories/users.ts';
import { useTestServer } from '../support/test-server.ts';
import { createInvoicedFamily, FAILED_PAYMENT } from './arrange.ts';

const server = useTestServer();

async function getPage(path, query = {}) {
  return (
    await server
      .request(await createAdmin(server))
      .get(path)
      .query(query)
  ).body;
}

describe.each([
  ['/admin/families', 'parent'],
  ['/admin/enrolments', 'enrolment'],
  ['/admin/invoices', 'invoice'],
])('%s', (path, recordName) => {
  test.each([
    ["a parent's name in another order and case", 'o’neil MAEVE'],
    ["part of a child's name", 'saoir'],
  ])('finds %s', async (_description, search) => {
    await createInvoicedFamily(server);
    const family = await createInvoicedFamily(server, {
      parent: { fullName: "Maeve O'Neil" },
      child: { firstName: 'Saoirse' },
    });

    const page = await getPage(path, { search });

    expect(page.items).toMatchObject([{ id: family[recordName].id }]);
  });

  test('reads a percent sign as text', async () => {
    await createInvoicedFamily(server);

    expect((await getPage(path, { search: '%' })).items).toEqual([]);
  });

  test('pages through every row once', async () => {
    for (let index = 0; index < 3; index += 1) await createInvoicedFamily(server);

    const firstPage = await getPage(path, { limit: 2 });
    const lastPage = await getPage(path, { limit: 2, cursor: firstPage.nextCursor });

    const ids = [...firstPage.items, ...lastPage.items].map((item) => item.id);
    expect([ids.length, new Set(ids).size, lastPage.nextCursor]).toEqual([3, 3, null]);
  });
});

test.each([
  ['/admin/enrolments', 'enrolment'],
  ['/admin/invoices', 'invoice'],
])('%s filters by term', async (path, recordName) => {
  await createInvoicedFamily(server);
  const family = await createInvoicedFamily(server);

  const page = await getPage(path, { termId: family.classRow.termId });

  expect(page.items).toMatchObject([{ id: family[recordName].id }]);
});

test('an invoice is found by its number', async () => {
  await createInvoicedFamily(server);
  const { invoice } = await createInvoicedFamily(server);

  const page = await getPage('/admin/invoices', { search: `#${invoice.number}` });

  expect(page.items).toMatchObject([{ id: invoice.id }]);
});

test('the failure list has the cause, the deadline and the number to call', async () => {
  await createInvoicedFamily(server);
  await createInvoicedFamily(server, FAILED_PAYMENT);

  const page = await getPage('/admin/invoices', { status: 'failed' });

  expect(page.items).toMatchObject([
    {
      failureReason: 'insufficient_funds',
      heldUntil: '2027-02-16T09:00:00+11:00',
      parentMobile: '+61491570006',
    },
  ]);
});

test('a waitlisted enrolment of a family can be cancelled but not moved', async () => {
  const { parent } = await createInvoicedFamily(server, {
    enrolment: { status: 'waitlisted', waitlistPos: 1, startDate: null },
  });

  const family = await getPage(`/admin/families/${parent.id}`);

  expect(family.enrolments).toMatchObject([{ canMove: false, canCancel: true }]);
});

test('the audit log says who refunded, for which family and why', async () => {
  const { invoice } = await createInvoicedFamily(server, {
    invoice: { providerPaymentId: 'seed_payment' },
  });
  await server
    .request(await createAdmin(server))
    .post(`/admin/invoices/${invoice.id}/refunds`)
    .send({ amountCents: 2500, reason: 'Pool closed' });

  const page = await getPage('/admin/audit-entries');

  expect(page.items).toMatchObject([
    { action: 'refund', actorName: 'Jo Mitchell', familyName: 'Priya Nair', reason: 'Pool closed' },
  ]);
});

test('the audit log pages through every entry once', async () => {
  const entry = { action: 'refund', summary: 'Refunded $1.00', reason: 'Pool closed' };
  const entries = [1, 2, 3].map(() => ({
    ...entry,
    subjectId: crypto.randomUUID(),
    createdAt: server.clock.getNow(),
  }));
  await server.database.insertInto('auditEntries').values(entries).execute();

  const firstPage = await getPage('/admin/audit-entries', { limit: 2 });
  const lastPage = await getPage('/admin/audit-entries', { cursor: firstPage.nextCursor });

  expect(new Set([...firstPage.items, ...lastPage.items].map((item) => item.id)).size).toBe(3);
});
