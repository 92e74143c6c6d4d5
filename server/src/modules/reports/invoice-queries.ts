import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { isAfterCursor } from '../../database/cursor.ts';
import type { PageQuery } from '../../http/pagination.ts';
import { selectMatchingParentIds } from './family-queries.ts';
import type { InvoiceFilter } from './schemas.ts';

const INVOICE_NUMBER_PATTERN = /^#?(\d{1,9})$/;

type FamilyInvoiceFilter = InvoiceFilter & { parentId?: string };

/** Newest first. `search` is a name or an invoice number. */
export function selectMatchingInvoiceRows(database: Database, filter: FamilyInvoiceFilter) {
  const { search, status, termId, failureReason, parentId } = filter;
  const invoiceNumber = search?.match(INVOICE_NUMBER_PATTERN)?.[1];
  let query = database
    .selectFrom('invoices')
    .leftJoin('userProfiles', 'userProfiles.id', 'invoices.parentId')
    .leftJoin('enrolments', 'enrolments.id', 'invoices.enrolmentId')
    .select(['invoices.id', 'number', 'invoices.status', 'failureReason', 'paymentMethod'])
    .select(['amountCents', 'gstCents', 'refundedCents', 'dueDate', 'paidAt'])
    .select(['title', 'childName', 'periodName', 'discipline', 'isCamp'])
    .select(['fullName as parentName', 'mobile as parentMobile', 'email'])
    .select('pendingUntil as heldUntil');
  if (invoiceNumber) query = query.where('number', '=', Number(invoiceNumber));
  else if (search) query = query.where('parentId', 'in', selectMatchingParentIds(database, search));
  if (status) query = query.where('invoices.status', '=', status);
  if (failureReason) query = query.where('failureReason', '=', failureReason);
  if (parentId) query = query.where('parentId', '=', parentId);
  if (termId) query = query.where('billedTermId', '=', termId);
  return query.orderBy('number', 'desc');
}

export function listInvoiceRows(database: Database, page: FamilyInvoiceFilter & PageQuery) {
  return selectMatchingInvoiceRows(database, page)
    .where(isAfterCursor(page.cursor, { table: 'invoices', key: sql`number`, direction: 'desc' }))
    .limit(page.limit + 1)
    .execute();
}

export type InvoiceRow = Awaited<ReturnType<typeof listInvoiceRows>>[number];
