import type { Context } from '../../context.ts';
import { HELD_STATUSES } from '../../database/enrolment-statuses.ts';
import type { PaymentFailureReason } from '../../database/tables.generated.ts';
import { addMilliseconds } from '../../time/clock.ts';
import { failInvoices } from '../billing/invoice-transitions.ts';
import { notifyPaymentsFailed } from '../billing/payment-notifications.ts';
import { updateEnrolmentStates, type Enrolment } from './enrolment-queries.ts';
import {
  createActiveState,
  createPendingState,
  PAYMENT_GRACE_DURATION_MS,
} from './enrolment-states.ts';
import type { LockedInvoice } from './locks.ts';

// What the outcome of an invoice does to its locked enrolment. None reopens an ended enrolment.

export function activateEnrolments(
  { database, today }: Context,
  enrolments: (Enrolment | undefined)[],
): Promise<void> {
  const activeEnrolments = enrolments.flatMap((enrolment) =>
    enrolment?.status === 'pending_payment'
      ? { ...enrolment, ...createActiveState(enrolment.startDate ?? today) }
      : [],
  );
  return updateEnrolmentStates(database, activeEnrolments);
}

export function toUnpaidEnrolment(enrolment: Enrolment, firstFailedAt: Date): Enrolment {
  const deadline = addMilliseconds(firstFailedAt, PAYMENT_GRACE_DURATION_MS);
  return { ...enrolment, ...createPendingState('payment_failed', deadline) };
}

export async function recordInvoiceFailures(
  context: Context,
  records: LockedInvoice[],
  failureReason: PaymentFailureReason,
): Promise<void> {
  const invoices = await failInvoices(
    context,
    records.map(({ invoice }) => invoice),
    failureReason,
  );
  const enrolments = new Map(records.map(({ invoice, enrolment }) => [invoice.id, enrolment]));
  const failures = invoices
    .filter((invoice) => invoice.status === 'failed')
    .map((invoice) => {
      const enrolment = enrolments.get(invoice.id);
      const isHeld = enrolment && HELD_STATUSES.includes(enrolment.status);
      const unpaidEnrolment = isHeld
        ? toUnpaidEnrolment(enrolment, invoice.firstFailedAt ?? context.now)
        : null;
      return { invoice, unpaidEnrolment, heldUntil: unpaidEnrolment?.pendingUntil ?? null };
    });
  await updateEnrolmentStates(
    context.database,
    failures.flatMap(({ unpaidEnrolment }) => unpaidEnrolment ?? []),
  );
  await notifyPaymentsFailed(context, failures);
}
