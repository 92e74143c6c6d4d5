import type { Context } from '../../context.ts';
import type { PaymentGateway } from '../../gateways/payment-gateway.ts';
import { billingProblems } from './problems.ts';

export function requirePaymentGateway({ paymentGateway }: Context): PaymentGateway {
  if (paymentGateway) return paymentGateway;
  throw billingProblems.create('payments_not_configured', 'no payment adapter is configured');
}

/** Calls the gateway on behalf of a request, and turns a rejection into a 503 problem. */
export async function callPaymentGateway<Result>(
  context: Context,
  call: (gateway: PaymentGateway) => Promise<Result>,
): Promise<Result> {
  const gateway = requirePaymentGateway(context);
  try {
    return await call(gateway);
  } catch (err) {
    context.logger.warn({ err }, 'payment gateway call failed');
    throw billingProblems.create('payment_gateway_unavailable', 'payment gateway is unreachable');
  }
}
