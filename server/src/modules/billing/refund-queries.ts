import type { Insertable } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { Refunds } from '../../database/tables.generated.ts';

export async function insertRefund(database: Database, values: Insertable<Refunds>) {
  return database.insertInto('refunds').values(values).returning('id').executeTakeFirstOrThrow();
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

/** Returns the total of the cancelled refunds, in cents. */
export async function cancelPendingRefunds(database: Database, invoiceId: string) {
  const refunds = await database
    .updateTable('refunds')
    .set({ status: 'cancelled' })
    .where('invoiceId', '=', invoiceId)
    .where('status', '=', 'pending')
    .returning('amountCents')
    .execute();
  return refunds.reduce((sum, refund) => sum + refund.amountCents, 0);
}
