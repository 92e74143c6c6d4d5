import type { Database } from '../../database/connection.ts';
import type { PageQuery } from '../../http/pagination.ts';
import { selectMatchingParentIds } from './family-queries.ts';
import type { InvoiceFilter } from './schemas.ts';

const INVOICE_NUMBER_PATTERN = /^#?(\d{1,9})$/;

/** Newest first. `search` is a name or an invoice number. */
export function listInvoiceRows(
  database: Database,
  filter: InvoiceFilter & PageQuery & { parentId?: string },
) {
  const { search, status, termId, failureReason, parentId, cursor, limit } = filter;
  const invoiceNumber = search?.match(INVOICE_NUMBER_PATTERN)?.[1];
  let query = database
    .selectFrom('invoices')
    .leftJoin('userProfiles', 'userProfiles.id', 'invoices.parentId')
    .leftJoin('enrolments', 'enrolments.id', 'invoices.enrolmentId')
    .selectAll('invoices')
    .select(['fullName as parentName', 'mobile as parentMobile', 'email'])
    .select('pendingUntil as heldUntil');
  if (invoiceNumber) query = query.where('number', '=', Number(invoiceNumber));
  else if (search) query = query.where('parentId', 'in', selectMatchingParentIds(database, search));
  if (status) query = query.where('invoices.status', '=', status);
  if (failureReason) query = query.where('failureReason', '=', failureReason);
  if (parentId) query = query.where('parentId', '=', parentId);
  if (termId) query = query.where('billedTermId', '=', termId);
  if (cursor) {
    const cursorNumber = database.selectFrom('invoices').select('number').where('id', '=', cursor);
    query = query.where('number', '<', cursorNumber);
  }
  return query
    .orderBy('number', 'desc')
    .limit(limit + 1)
    .execute();
}

export type InvoiceRow = Awaited<ReturnType<typeof listInvoiceRows>>[number];
