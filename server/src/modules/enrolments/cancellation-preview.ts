import type { z } from 'zod';
import type { Context } from '../../context.ts';
import type { InvoiceStatus } from '../../database/tables.generated.ts';
import { getNetCents } from '../billing/invoice-amounts.ts';
import { findEnrolmentInvoice, type Invoice } from '../billing/invoice-queries.ts';
import type { Enrolment } from './enrolment-queries.ts';
import { getOffering } from './offering-queries.ts';
import { getFreeCancellationDeadline } from './pricing.ts';
import type { cancellationEffectSchema } from './schemas.ts';

export type CancellationEffect = z.output<typeof cancellationEffectSchema>;

export interface CancellationPreview {
  effect: CancellationEffect;
  amountCents: number;
  /** True if the family pays nothing for the enrolment. */
  isFree: boolean;
}

const EFFECTS: Record<InvoiceStatus, Record<'free' | 'late', CancellationEffect>> = {
  draft: { free: 'void', late: 'still_charged' },
  processing: { free: 'refund_if_settled', late: 'still_charged' },
  paid: { free: 'refund', late: 'no_refund' },
  failed: { free: 'void', late: 'still_owing' },
  refunded: { free: 'none', late: 'none' },
  void: { free: 'none', late: 'none' },
};

export async function computeCancellationPreview(
  context: Context,
  enrolment: Enrolment,
  invoice: Invoice | undefined,
): Promise<CancellationPreview> {
  if (!invoice) return { effect: 'none', amountCents: 0, isFree: true };

  const offering = await getOffering(context.database, enrolment);
  const charge = { chargedDates: invoice.chargedDates, startDate: enrolment.startDate };
  const isFree =
    enrolment.pendingReason === 'awaiting_card' ||
    getFreeCancellationDeadline(context, offering, charge) !== null;
  const netCents = getNetCents(invoice);

  // A refund of a debit that was later returned is owed whenever the enrolment is cancelled.
  if (invoice.status === 'failed' && invoice.refundedCents > 0) {
    const amountCents = invoice.refundedCents + (isFree ? 0 : netCents);
    return { effect: 'still_owing', amountCents, isFree };
  }
  const effect = netCents === 0 ? 'none' : EFFECTS[invoice.status][isFree ? 'free' : 'late'];
  return { effect, amountCents: netCents, isFree };
}

export async function previewCancellation(context: Context, enrolment: Enrolment) {
  const invoice = await findEnrolmentInvoice(context.database, enrolment.id);
  return computeCancellationPreview(context, enrolment, invoice);
}
