import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { HELD_STATUSES } from '../../database/enrolment-statuses.ts';
import type { Invoices } from '../../database/tables.generated.ts';

export type Invoice = Selectable<Invoices>;

/** Bounds one run of the charging scan, so that the start of a term does not delay other scans. */
const DUE_INVOICE_BATCH_SIZE = 1000;

export function findInvoice(database: Database, invoiceId: string) {
  return database.selectFrom('invoices').selectAll().where('id', '=', invoiceId).executeTakeFirst();
}

export function lockInvoice(database: Database, invoiceId: string) {
  return database
    .selectFrom('invoices')
    .selectAll()
    .where('id', '=', invoiceId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

function selectEnrolmentInvoice(database: Database, enrolmentId: string) {
  return database.selectFrom('invoices').selectAll().where('enrolmentId', '=', enrolmentId);
}

export function findEnrolmentInvoice(database: Database, enrolmentId: string) {
  return selectEnrolmentInvoice(database, enrolmentId).executeTakeFirst();
}

export function lockEnrolmentInvoice(database: Database, enrolmentId: string) {
  return selectEnrolmentInvoice(database, enrolmentId).forNoKeyUpdate().executeTakeFirst();
}

export function lockDraftAndProcessingInvoices(database: Database, parentId: string) {
  return database
    .selectFrom('invoices')
    .selectAll()
    .where('parentId', '=', parentId)
    .where('status', 'in', ['draft', 'processing'])
    .forNoKeyUpdate()
    .execute();
}

export function lockDraftClassInvoices(database: Database, classIds: string[]) {
  return database
    .selectFrom('invoices')
    .innerJoin('enrolments', 'enrolments.id', 'invoices.enrolmentId')
    .select(['invoices.id', 'invoices.createdAt', 'classId', 'unitPriceCents'])
    .select(['chargedDates', 'confirmedSessionCount'])
    .$narrowType<{ classId: string }>()
    .where('classId', '=', sql<string>`any(${classIds}::uuid[])`)
    .where('enrolments.status', 'in', HELD_STATUSES)
    .where('invoices.status', '=', 'draft')
    .forNoKeyUpdate('invoices')
    .execute();
}

export function listDueInvoices(database: Database, today: string) {
  return database
    .selectFrom('invoices')
    .select('id')
    .where('status', '=', 'draft')
    .where('dueDate', '<=', today)
    .where('paymentMethod', '=', 'direct_debit')
    .orderBy('dueDate')
    .limit(DUE_INVOICE_BATCH_SIZE)
    .execute();
}

export function insertInvoice(database: Database, values: Insertable<Invoices>) {
  return database.insertInto('invoices').values(values).returningAll().executeTakeFirstOrThrow();
}

export function updateInvoice(database: Database, invoiceId: string, values: Updateable<Invoices>) {
  return database
    .updateTable('invoices')
    .set(values)
    .where('id', '=', invoiceId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

type InvoicePrice = Pick<
  Invoice,
  'id' | 'amountCents' | 'gstCents' | 'dueDate' | 'chargedDates' | 'confirmedSessionCount'
>;

/** One statement, because an edit of a term can reprice every family's draft. */
export async function updateInvoicePrices(database: Database, prices: InvoicePrice[]) {
  await sql`
    update invoices
    set (amount_cents, gst_cents, due_date, charged_dates, confirmed_session_count) =
      ("amountCents", "gstCents", "dueDate", "chargedDates", "confirmedSessionCount")
    from json_to_recordset(${JSON.stringify(prices)}::json) as prices (
      id uuid, "amountCents" integer, "gstCents" integer, "dueDate" date,
      "chargedDates" date[], "confirmedSessionCount" integer
    )
    where invoices.id = prices.id`.execute(database);
}

/** Copies the school's name and ABN to an invoice that does not have them yet. */
export async function freezeSellerDetails(database: Database, invoiceId: string): Promise<void> {
  await database
    .updateTable('invoices')
    .from('settings')
    .set((eb) => ({ sellerName: eb.ref('schoolName'), sellerAbn: eb.ref('abn') }))
    .where('id', '=', invoiceId)
    .where('sellerName', 'is', null)
    .execute();
}

export async function anonymiseInvoices(database: Database, parentId: string): Promise<void> {
  await database
    .updateTable('invoices')
    .set({
      parentId: null,
      enrolmentId: null,
      childName: null,
      title: 'Deleted account',
      periodName: '',
      chargedDates: [],
    })
    .where('parentId', '=', parentId)
    .execute();
}
