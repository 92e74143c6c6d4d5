import type { Context } from '../../context.ts';
import type { CancellationReason } from '../../database/tables.generated.ts';
import { creditInvoices, type InvoiceCredit } from '../billing/invoice-transitions.ts';
import { updateEnrolmentStates, type Enrolment } from './enrolment-queries.ts';
import { getFirstUnstartedDate } from './offering.ts';

export interface Cancellation {
  /** Locked and live. */
  enrolment: Enrolment;
  /** Null if the invoice stays as it is. */
  credit: InvoiceCredit | null;
}

/** Cancels the enrolments and credits their invoices. It makes no offer and notifies nobody. */
export async function endEnrolments(
  context: Context,
  cancellations: Cancellation[],
  cancellationReason: CancellationReason,
): Promise<void> {
  const enrolments = cancellations.map(({ enrolment }): Enrolment => ({
    ...enrolment,
    status: 'cancelled',
    cancellationReason,
    pendingReason: null,
    pendingUntil: null,
    waitlistPos: null,
    // A child stays on the roster of a session that has started.
    endDate: enrolment.startDate ? getFirstUnstartedDate(context, enrolment.offering) : null,
  }));
  await updateEnrolmentStates(context.database, enrolments);
  await creditInvoices(
    context,
    cancellations.flatMap(({ credit }) => credit ?? []),
  );
}
