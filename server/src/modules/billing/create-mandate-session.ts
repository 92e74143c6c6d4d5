import type { UserContext } from '../../context.ts';
import { callPaymentGateway } from './gateway-access.ts';
import { getPayer } from './mandate-queries.ts';

/** Stores nothing: the `mandate.pending` webhook creates the mandate once the form is submitted. */
export async function createMandateSession(context: UserContext, returnUrl: string) {
  const payer = await getPayer(context.database, context.user.id);
  return callPaymentGateway(context, (gateway) =>
    gateway.createMandateSession(context.user.id, { ...payer, returnUrl }),
  );
}
