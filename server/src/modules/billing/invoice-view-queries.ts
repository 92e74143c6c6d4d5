import type { ExpressionBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/connection.ts';
import { prepareQuery } from '../../database/prepared-query.ts';
import type { DB } from '../../database/tables.generated.ts';
import type { PageQuery } from '../../http/pagination.ts';

const INVOICE_SUMMARY_COLUMNS = [
  'id',
  'number',
  'status',
  'paymentMethod',
  'amountCents',
  'refundedCents',
  'dueDate',
  'title',
  'childName',
  'periodName',
  'discipline',
  'isCamp',
] as const;

function selectInvoices(database: Database, parentId: string, rowCount: number) {
  return database
    .selectFrom('invoices')
    .select(INVOICE_SUMMARY_COLUMNS)
    .where('parentId', '=', parentId)
    .orderBy('number', 'desc')
    .limit(rowCount);
}

const listNewestInvoices = prepareQuery('list_newest_invoices', selectInvoices);

/** Newest first, with one row more than `limit`. */
export function listInvoices(database: Database, parentId: string, { cursor, limit }: PageQuery) {
  if (!cursor) return listNewestInvoices(database, parentId, limit + 1);
  const cursorNumber = database
    .selectFrom('invoices')
    .select('number')
    .where('id', '=', cursor)
    .where('parentId', '=', parentId);
  return selectInvoices(database, parentId, limit + 1)
    .where('number', '<', cursorNumber)
    .execute();
}

function selectFailureColumns(eb: ExpressionBuilder<DB, 'invoices'>) {
  const latestFailure = eb
    .selectFrom('paymentAttempts as attempts')
    .select((eb) => eb.fn.max('settledAt').as('settledAt'))
    .whereRef('invoiceId', '=', 'invoices.id')
    .where('attempts.status', '=', 'failed')
    .$asScalar();
  return [
    eb.fn.coalesce(latestFailure, 'firstFailedAt').as('failedAt'),
    eb
      .selectFrom('enrolments')
      .select('pendingUntil')
      .whereRef('enrolments.id', '=', 'invoices.enrolmentId')
      .where('pendingReason', '=', 'payment_failed')
      .as('heldUntil'),
  ] as const;
}

/** The invoices that are not settled, and those that were paid at or after `paidSince`. */
export function listCurrentInvoices(database: Database, parentId: string, paidSince: Date) {
  return database
    .selectFrom('invoices')
    .select([...INVOICE_SUMMARY_COLUMNS, 'failureReason'])
    .select(selectFailureColumns)
    .where('parentId', '=', parentId)
    .where((eb) =>
      eb('status', 'in', ['draft', 'processing', 'failed']).or('paidAt', '>=', paidSince),
    )
    .orderBy('dueDate')
    .orderBy('number')
    .execute();
}

export function findInvoiceDetail(database: Database, invoiceId: string) {
  return database
    .selectFrom('invoices')
    .select(selectFailureColumns)
    .leftJoin('userProfiles', 'userProfiles.id', 'invoices.parentId')
    .crossJoin('settings')
    .selectAll('invoices')
    .select(['fullName as buyerName', 'mobile as parentMobile', 'schoolName', 'abn'])
    .select((eb) => [
      jsonArrayFrom(
        eb
          .selectFrom('paymentAttempts as attempts')
          .leftJoin('mandates', 'mandates.id', 'attempts.mandateId')
          .select(['attempts.id', 'attempts.paymentMethod as type', 'attempts.status'])
          .select(['attempts.failureReason', 'last4'])
          .select((eb) => eb.fn.coalesce('settledAt', 'attempts.createdAt').as('occurredAt'))
          .whereRef('invoiceId', '=', 'invoices.id')
          .orderBy('attemptNumber'),
      ).as('attempts'),
      jsonArrayFrom(
        eb
          .selectFrom('refunds')
          .select(['refunds.id', 'refunds.status', 'refunds.amountCents'])
          .select('refunds.createdAt as occurredAt')
          .whereRef('invoiceId', '=', 'invoices.id'),
      ).as('refunds'),
    ])
    .where('invoices.id', '=', invoiceId)
    .executeTakeFirst();
}

export function listAuditEntries(database: Database, subjectIds: string[]) {
  return database
    .selectFrom('auditEntries')
    .leftJoin('userProfiles', 'userProfiles.id', 'auditEntries.actorId')
    .select(['auditEntries.id', 'fullName as actorName', 'summary', 'reason'])
    .select('auditEntries.createdAt')
    .where('subjectId', 'in', subjectIds)
    .orderBy('auditEntries.createdAt')
    .execute();
}
