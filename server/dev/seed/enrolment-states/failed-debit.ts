import type { Context } from '../../../src/context.ts';
import { formatDateTime, formatMoney } from '../../../src/display-format.ts';
import { PAYMENT_GRACE_DURATION_MS } from '../../../src/modules/enrolments/enrolment-states.ts';
import { addMilliseconds } from '../../../src/time/clock.ts';
import { addDays } from '../../../src/time/dates.ts';
import { toVenueInstant } from '../../../src/time/venue-time.ts';

/** The bank returned the debit for Rohan's Dolphins class four days ago. A retry is paid. */
export async function seedFailedDebit({ database, today, timeZone }: Context): Promise<void> {
  const failedAt = toVenueInstant(addDays(today, -4), '09:00', timeZone);
  const pendingUntil = addMilliseconds(failedAt, PAYMENT_GRACE_DURATION_MS);
  const failure = { status: 'failed', failureReason: 'insufficient_funds' } as const;
  const { id, enrolmentId, userId, amountCents } = await database
    .selectFrom('invoices')
    .innerJoin('userProfiles', 'userProfiles.id', 'invoices.parentId')
    .select(['invoices.id', 'enrolmentId', 'userProfiles.id as userId', 'amountCents'])
    .where('email', '=', 'priya@example.com')
    .where('title', '=', 'Dolphins')
    .orderBy('number', 'desc')
    .executeTakeFirstOrThrow();

  await database
    .updateTable('invoices')
    .set({ ...failure, firstFailedAt: failedAt, paidAt: null })
    .where('id', '=', id)
    .execute();
  await database
    .updateTable('paymentAttempts')
    .set({ ...failure, settledAt: failedAt })
    .where('invoiceId', '=', id)
    .execute();
  await database
    .updateTable('enrolments')
    .set({ status: 'pending_payment', pendingReason: 'payment_failed', pendingUntil })
    .where('id', '=', enrolmentId)
    .execute();
  await database
    .insertInto('notifications')
    .values({
      userId,
      category: 'payments',
      title: "A payment didn't go through",
      body: `${formatMoney(amountCents)} for Dolphins. Retry by ${formatDateTime(pendingUntil, timeZone)} to keep Rohan's spot.`,
      subjectType: 'invoice',
      subjectId: id,
      createdAt: failedAt,
    })
    .execute();
}
