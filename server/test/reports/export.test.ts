import { parse } from 'csv-parse/sync';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createAdmin } from '../factories/users.ts';
import { useTestServer } from '../support/test-server.ts';
import { createInvoicedFamily, FAILED_PAYMENT } from './arrange.ts';

const server = useTestServer();

async function exportText(path) {
  return (await server.request(await createAdmin(server)).get(path)).text;
}

const exportRecords = async (path) => parse(await exportText(path), { bom: true, columns: true });

test.each([
  ['=1+1', "'=1+1 Nair"],
  ['O"Neil, Jo', 'O"Neil, Jo Nair'],
  ['Zoë\n李', 'Zoë\n李 Nair'],
])('a child named %j is exported as text', async (firstName, expectedCell) => {
  await createInvoicedFamily(server, { child: { firstName } });

  expect(await exportRecords('/admin/enrolments/export')).toMatchObject([{ Child: expectedCell }]);
});

test('the file starts with a byte order mark, so that a spreadsheet reads it as UTF-8', async () => {
  expect(await exportText('/admin/invoices/export')).toMatch(/^\uFEFFInvoice,Status,/);
});

test('an amount is a plain number and a mobile number keeps its leading zero', async () => {
  await createInvoicedFamily(server);

  expect(await exportRecords('/admin/invoices/export')).toMatchObject([
    { Amount: '1250.50', Mobile: '0491 570 006' },
  ]);
});

test('the export of failed invoices has only those, with their cause and deadline', async () => {
  await createInvoicedFamily(server);
  await createInvoicedFamily(server, FAILED_PAYMENT);

  expect(await exportRecords('/admin/invoices/export?status=failed')).toMatchObject([
    { Cause: 'Insufficient funds', 'Cancels on': '2027-02-16' },
  ]);
});

/** Inserts `count` cancelled enrolments of one child, all with the same creation time. */
async function insertCancelledEnrolments(count: number) {
  await createInvoicedFamily(server);
  await sql`
    insert into enrolments (child_id, class_id, status, created_at)
    select child_id, class_id, 'cancelled', created_at from enrolments, generate_series(1, ${count})
  `.execute(server.database);
}

test('an export of several batches has each row once', async () => {
  await insertCancelledEnrolments(1200);

  expect(await exportRecords('/admin/enrolments/export?status=cancelled')).toHaveLength(1200);
});

test('an export of 1,200 rows runs as many statements as an export of one row', async () => {
  await insertCancelledEnrolments(1200);
  const admin = server.request(await createAdmin(server));
  const countStatements = async (status) => {
    server.statementCount = 0;
    await admin.get(`/admin/enrolments/export?status=${status}`).expect(200);
    return server.statementCount;
  };

  expect(await countStatements('cancelled')).toBe(await countStatements('active'));
});

test('an export of more than 20,000 rows is refused with the limit', async () => {
  await insertCancelledEnrolments(20_000);

  const response = await server.request(await createAdmin(server)).get('/admin/enrolments/export');

  expect(response.body).toMatchObject({ code: 'export_too_large', values: { limit: 20_000 } });
});
