import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { PaymentAttempts } from '../../database/tables.generated.ts';

export type PaymentAttempt = Selectable<PaymentAttempts>;

const RECONCILIATION_BATCH_SIZE = 500;

/** The caller holds the lock of the invoice, which makes `attemptNumber` unique. */
export function insertAttempt(
  database: Database,
  values: Omit<Insertable<PaymentAttempts>, 'attemptNumber'>,
) {
  const attemptNumber = sql<number>`
    (select count(*) + 1 from payment_attempts where invoice_id = ${values.invoiceId})`;
  return database
    .insertInto('paymentAttempts')
    .values({ ...values, attemptNumber })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** The attempt, with what the gateway needs to charge it. */
export function findAttempt(database: Database, attemptId: string) {
  return database
    .selectFrom('paymentAttempts as attempts')
    .innerJoin('invoices', 'invoices.id', 'attempts.invoiceId')
    .leftJoin('mandates', 'mandates.id', 'attempts.mandateId')
    .selectAll('attempts')
    .select(['amountCents', 'number', 'title', 'providerMethodId'])
    .where('attempts.id', '=', attemptId)
    .executeTakeFirst();
}

export function findOpenAttempt(database: Database, invoiceId: string) {
  return database
    .selectFrom('paymentAttempts')
    .selectAll()
    .where('invoiceId', '=', invoiceId)
    .where('status', '=', 'open')
    .executeTakeFirst();
}

/** Changes nothing if the status of the attempt is no longer `attempt.status`. */
export async function updateAttempt(
  database: Database,
  attempt: PaymentAttempt,
  values: Updateable<PaymentAttempts>,
): Promise<void> {
  await database
    .updateTable('paymentAttempts')
    .set(values)
    .where('id', '=', attempt.id)
    .where('status', '=', attempt.status)
    .execute();
}

/** Postpones the attempts that are due for a check to `leaseEnd`, and returns them. */
export function claimAttemptsToCheck(database: Database, now: Date, leaseEnd: Date) {
  const dueAttempts = database
    .selectFrom('paymentAttempts')
    .select('id')
    .where('nextCheckAt', '<=', now)
    .orderBy('status')
    .orderBy('nextCheckAt')
    .limit(RECONCILIATION_BATCH_SIZE)
    .forNoKeyUpdate()
    .skipLocked();
  return database
    .updateTable('paymentAttempts')
    .set({ nextCheckAt: leaseEnd })
    .where('id', 'in', dueAttempts)
    .returning('id as attemptId')
    .execute();
}
