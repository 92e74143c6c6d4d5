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

async function addMandate(context: Context, provided: ProviderMandate, status: MandateStatus) {
  const { database, now } = context;
  const { submittedAt, ...columns } = provided;
  const values = { ...columns, createdAt: submittedAt, updatedAt: now };
  const mandates = await listMandates(database, provided.parentId);

  if (mandates.some((mandate) => mandate.createdAt > submittedAt)) {
    const superseded = await insertMandate(database, { ...values, status: 'revoked' });
    await revokeMandates(context, [superseded]);
    return null;
  }
  const replaced = mandates.find((mandate) => isUsableStatus(mandate.status));
  if (replaced && isUsableStatus(status)) await revokeMandates(context, [replaced]);
  return insertMandate(database, { ...values, status });
}

/** For a form that was submitted while its parent's account was being deleted. */
async function revokeOrphanedMandate(context: Context, provided: ProviderMandate) {
  const orphan = await insertMandate(context.database, {
    providerCustomerId: provided.providerCustomerId,
    providerMethodId: provided.providerMethodId,
    status: 'revoked',
    createdAt: provided.submittedAt,
    updatedAt: context.now,
  });
  await revokeMandates(context, [orphan]);
  return null;
}

/** Returns the mandate if the gateway's report changed what its parent can be debited under. */
export async function recordMandateStatus(
  context: Context,
  provided: ProviderMandate,
  status: MandateStatus,
): Promise<Mandate | null> {
  const parent = await lockParent(context.database, provided.parentId);
  const known = await findMandate(context.database, 'providerMethodId', provided.providerMethodId);
  if (known) return advanceMandate(context, known, status);
  return parent ? addMandate(context, provided, status) : revokeOrphanedMandate(context, provided);
}
