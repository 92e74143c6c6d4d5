import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Database } from '../../database/connection.ts';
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

export function lockUncollectedInvoices(database: Database, parentId: string) {
  return database
    .selectFrom('invoices')
    .selectAll()
    .where('parentId', '=', parentId)
    .where('status', 'in', ['draft', 'processing'])
    .forNoKeyUpdate()
    .execute();
}

export function lockDraftClassInvoices(database: Database, classId: string) {
  return database
    .selectFrom('invoices')
    .innerJoin('enrolments', 'enrolments.id', 'invoices.enrolmentId')
    .selectAll('invoices')
    .where('classId', '=', classId)
    .where('enrolments.status', 'in', ['active', 'pending_payment'])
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
