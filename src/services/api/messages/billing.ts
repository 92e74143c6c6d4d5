import { formatMoney } from '../../../domain/money';
import type { Messages } from './types';

export const billingMessages = {
  mandate_required: 'Set up a direct debit first.',
  invoice_not_failed: "This payment doesn't need a retry any more.",
  invoice_not_voidable: 'Only a scheduled or failed invoice can be voided.',
  invoice_not_refundable: 'Only a paid invoice can be refunded.',
  invoice_processing: ({ className, amountCents }) =>
    `A ${formatMoney(Number(amountCents))} payment for ${className} is still processing. Try again once it has settled, usually in 2–4 business days.`,
  refund_exceeds_paid: ({ refundableCents }) =>
    `You can refund up to ${formatMoney(Number(refundableCents))}.`,
  invalid_signature: "We couldn't verify that payment update.",
  payments_not_configured:
    "The school isn't taking payments in the app yet. Please contact the office.",
  payment_gateway_unavailable:
    "We can't reach the payment service right now. You haven't been charged; please try again soon.",
} satisfies Messages;
