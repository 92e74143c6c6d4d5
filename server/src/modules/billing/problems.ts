import { defineProblems } from '../../http/problem.ts';

export const billingProblems = defineProblems({
  mandate_required: 409,
  invoice_not_failed: 409,
  invoice_not_voidable: 409,
  invoice_not_refundable: 409,
  invoice_processing: 409,
  refund_exceeds_paid: 422,
  invalid_signature: 400,
  payments_not_configured: 503,
  payment_gateway_unavailable: 503,
});
