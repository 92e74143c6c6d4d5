import { runInTransaction, type Context, type UserContext } from '../../context.ts';
import { enqueueJobs, type Task } from '../../jobs/task.ts';
import { requirePaymentGateway } from './gateway-access.ts';
import {
  findMandate,
  findUsableMandate,
  lockParent,
  updateMandateStatuses,
  type Mandate,
} from './mandate-queries.ts';

export const revokeMandateTask: Task<{ mandateId: string }> = {
  name: 'revoke_mandate',
  maxAttempts: 50,
  async run(context, { mandateId }) {
    const mandate = await findMandate(context.database, 'id', mandateId);
    if (mandate) await requirePaymentGateway(context).revokeMandate(mandate.providerMethodId);
  },
};

/** No new debit uses the mandates from now on; a job tells the gateway. */
export async function revokeMandates(context: Context, mandates: Mandate[]): Promise<void> {
  await updateMandateStatuses(context, mandates, 'revoked');
  const payloads = mandates.map(({ id }) => ({ mandateId: id }));
  await enqueueJobs(context.database, revokeMandateTask, payloads);
}

export function stopDirectDebit(context: UserContext): Promise<void> {
  return runInTransaction(context, async (context) => {
    await lockParent(context.database, context.user.id);
    const mandate = await findUsableMandate(context.database, context.user.id);
    if (mandate) await revokeMandates(context, [mandate]);
  });
}
