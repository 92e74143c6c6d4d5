import type { Context } from '../../context.ts';
import type { MandateStatus } from '../../database/tables.generated.ts';
import type { ProviderMandate } from '../../gateways/payment-gateway.ts';
import {
  findMandate,
  insertMandate,
  isUsableStatus,
  listMandates,
  lockParent,
  updateMandateStatuses,
  type Mandate,
} from './mandate-queries.ts';
import { revokeMandates } from './revoke-mandate.ts';

/** A mandate only moves forward in this list, so the order of its events does not matter. */
const STATUS_ORDER: MandateStatus[] = ['pending', 'active', 'failed', 'revoked'];

/** Returns the changed mandate, or null if it is already at or past `status`. */
export async function advanceMandate(context: Context, mandate: Mandate, status: MandateStatus) {
  if (STATUS_ORDER.indexOf(status) <= STATUS_ORDER.indexOf(mandate.status)) return null;
  await updateMandateStatuses(context, [mandate], status);
  return { ...mandate, status };
}

async function addMandate(
  context: Context,
  providerMandate: ProviderMandate,
  status: MandateStatus,
) {
  const { database, now } = context;
  const { submittedAt, ...columns } = providerMandate;
  const values = { ...columns, createdAt: submittedAt, updatedAt: now };
  const mandates = await listMandates(database, providerMandate.parentId);

  if (mandates.some((mandate) => mandate.createdAt > submittedAt)) {
    const supersededMandate = await insertMandate(database, { ...values, status: 'revoked' });
    await revokeMandates(context, [supersededMandate]);
    return null;
  }
  const replacedMandate = mandates.find((mandate) => isUsableStatus(mandate.status));
  if (replacedMandate && isUsableStatus(status)) await revokeMandates(context, [replacedMandate]);
  return insertMandate(database, { ...values, status });
}

/** For a form that was submitted while its parent's account was being deleted. */
async function revokeOrphanedMandate(context: Context, providerMandate: ProviderMandate) {
  const mandate = await insertMandate(context.database, {
    providerCustomerId: providerMandate.providerCustomerId,
    providerMethodId: providerMandate.providerMethodId,
    status: 'revoked',
    createdAt: providerMandate.submittedAt,
    updatedAt: context.now,
  });
  await revokeMandates(context, [mandate]);
  return null;
}

/** Returns the mandate if the gateway's report changed what its parent can be debited under. */
export async function recordMandateStatus(
  context: Context,
  providerMandate: ProviderMandate,
  status: MandateStatus,
): Promise<Mandate | null> {
  const parent = await lockParent(context.database, providerMandate.parentId);
  const savedMandate = await findMandate(
    context.database,
    'providerMethodId',
    providerMandate.providerMethodId,
  );
  if (savedMandate) return advanceMandate(context, savedMandate, status);
  return parent
    ? addMandate(context, providerMandate, status)
    : revokeOrphanedMandate(context, providerMandate);
}
