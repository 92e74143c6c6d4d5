import type { Insertable, Selectable, Updateable } from 'kysely';
import { matchAnyId, updateRows } from '../../database/bulk.ts';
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

export function findEnrolmentInvoice(database: Database, enrolmentId: string) {
  return database
    .selectFrom('invoices')
    .selectAll()
    .where('enrolmentId', '=', enrolmentId)
    .executeTakeFirst();
}

/** Returns the invoices by enrolment ID. */
export async function lockEnrolmentInvoices(database: Database, enrolments: { id: string }[]) {
  const invoices = await database
    .selectFrom('invoices')
    .selectAll()
    .where('enrolmentId', '=', matchAnyId(enrolments.map(({ id }) => id)))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return new Map(invoices.map((invoice) => [invoice.enrolmentId, invoice]));
}

export async function lockEnrolmentInvoice(database: Database, enrolmentId: string) {
  return (await lockEnrolmentInvoices(database, [{ id: enrolmentId }])).get(enrolmentId);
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
    .where('classId', '=', matchAnyId(classIds))
    .where('enrolments.status', 'in', HELD_STATUSES)
    .where('invoices.status', '=', 'draft')
    .orderBy('invoices.id')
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

const STATE_COLUMNS = [
  'status',
  'refundedCents',
  'deferredRefundCents',
  'failureReason',
  'firstFailedAt',
  'paidAt',
] as const;

export function updateInvoiceStates(database: Database, invoices: Invoice[]) {
  return updateRows(database, 'invoices', STATE_COLUMNS, invoices);
}

const PRICE_COLUMNS = [
  'amountCents',
  'gstCents',
  'dueDate',
  'chargedDates',
  'confirmedSessionCount',
] as const;

type InvoicePrice = Pick<Invoice, 'id' | (typeof PRICE_COLUMNS)[number]>;

export function updateInvoicePrices(database: Database, prices: InvoicePrice[]) {
  return updateRows(database, 'invoices', PRICE_COLUMNS, prices);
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
