import type { z } from 'zod';
import type { Context } from '../../context.ts';
import type { InvoiceStatus } from '../../database/tables.generated.ts';
import { getNetCents } from '../billing/invoice-amounts.ts';
import { findEnrolmentInvoice, type Invoice } from '../billing/invoice-queries.ts';
import type { Cancellation } from './end-enrolments.ts';
import type { Enrolment } from './enrolment-queries.ts';
import { getOffering } from './offering-queries.ts';
import type { ScheduledOffering } from './offering.ts';
import { getFreeCancellationDeadline } from './pricing.ts';
import type { cancellationEffectSchema } from './schemas.ts';

export type CancellationEffect = z.output<typeof cancellationEffectSchema>;

export interface CancellationPlan extends Cancellation {
  effect: CancellationEffect;
  /** The amount that `effect` concerns. */
  amountCents: number;
}

const EFFECTS: Record<InvoiceStatus, Record<'free' | 'late', CancellationEffect>> = {
  draft: { free: 'void', late: 'still_charged' },
  processing: { free: 'refund_if_settled', late: 'still_charged' },
  paid: { free: 'refund', late: 'no_refund' },
  failed: { free: 'void', late: 'still_owing' },
  refunded: { free: 'none', late: 'none' },
  void: { free: 'none', late: 'none' },
};

/** Before the child's first charged session the family pays nothing; afterwards it pays in full. */
export function planCancellation(
  context: Context,
  offering: ScheduledOffering,
  enrolment: Enrolment,
  invoice: Invoice | undefined,
): CancellationPlan {
  if (!invoice) return { enrolment, credit: null, effect: 'none', amountCents: 0 };

  const charge = { chargedDates: invoice.chargedDates, startDate: enrolment.startDate };
  const isFree =
    enrolment.pendingReason === 'awaiting_card' ||
    getFreeCancellationDeadline(context, offering, charge) !== null;
  const netCents = getNetCents(invoice);
  const credit = isFree ? { invoice, amountCents: netCents } : null;

  // A refund of a debit that was later returned is owed whenever the enrolment is cancelled.
  if (invoice.status === 'failed' && invoice.refundedCents > 0) {
    const amountCents = invoice.refundedCents + (isFree ? 0 : netCents);
    return { enrolment, credit, effect: 'still_owing', amountCents };
  }
  const effect = netCents === 0 ? 'none' : EFFECTS[invoice.status][isFree ? 'free' : 'late'];
  return { enrolment, credit, effect, amountCents: netCents };
}

export async function previewCancellation(context: Context, enrolment: Enrolment) {
  const invoice = await findEnrolmentInvoice(context.database, enrolment.id);
  const offering = await getOffering(context.database, enrolment);
  return planCancellation(context, offering, enrolment, invoice);
}
