import type { Insertable } from 'kysely';
import { matchAnyId } from '../../database/bulk.ts';
import type { Database } from '../../database/connection.ts';
import type { Refunds } from '../../database/tables.generated.ts';

export function insertRefunds(database: Database, rows: Insertable<Refunds>[]) {
  return database.insertInto('refunds').values(rows).returning('id as refundId').execute();
}

export function findRefund(database: Database, refundId: string) {
  return database
    .selectFrom('refunds')
    .innerJoin('invoices', 'invoices.id', 'refunds.invoiceId')
    .select(['refunds.status', 'refunds.amountCents', 'invoiceId', 'providerPaymentId'])
    .where('refunds.id', '=', refundId)
    .executeTakeFirst();
}

export function listPendingRefunds(database: Database, createdBefore: Date) {
  return database
    .selectFrom('refunds')
    .select('id as refundId')
    .where('status', '=', 'pending')
    .where('createdAt', '<=', createdBefore)
    .execute();
}

/** The pending refunds of the invoice that the attempt has paid. */
export function listPendingAttemptRefunds(database: Database, attemptId: string) {
  return database
    .selectFrom('refunds')
    .innerJoin('paymentAttempts as attempts', 'attempts.invoiceId', 'refunds.invoiceId')
    .select(['refunds.id as refundId', 'refunds.invoiceId'])
    .where('attempts.id', '=', attemptId)
    .where('attempts.status', '=', 'paid')
    .where('refunds.status', '=', 'pending')
    .execute();
}

export async function markRefundSent(
  database: Database,
  refundId: string,
  providerRefundId: string,
): Promise<void> {
  await database
    .updateTable('refunds')
    .set({ status: 'sent', providerRefundId })
    .where('id', '=', refundId)
    .execute();
}

export function cancelPendingRefunds(database: Database, invoiceIds: string[]) {
  return database
    .updateTable('refunds')
    .set({ status: 'cancelled' })
    .where('invoiceId', '=', matchAnyId(invoiceIds))
    .where('status', '=', 'pending')
    .returning(['invoiceId', 'amountCents'])
    .execute();
}
