import type { Context } from '../../context.ts';
import { closeFamilyBilling } from '../billing/close-family-billing.ts';
import { lockParent } from '../billing/mandate-queries.ts';
import { endEnrolment } from './cancel-enrolment.ts';
import { listLiveFamilyEnrolments } from './enrolment-queries.ts';
import { offerFreeCapacity } from './offer-free-capacity.ts';
import { lockOfferings } from './offering-queries.ts';

/** Call it in the transaction that deletes the account. Throws `invoice_processing`. */
export async function closeFamilyEnrolments(context: Context, parentId: string): Promise<void> {
  const { database } = context;
  await lockParent(database, parentId);
  await lockOfferings(database, await listLiveFamilyEnrolments(database, parentId));

  // All are cancelled before any offer, so that no offer goes to a sibling.
  const enrolments = await listLiveFamilyEnrolments(database, parentId);
  for (const enrolment of enrolments) await endEnrolment(context, enrolment, 'by_parent');
  await closeFamilyBilling(context, parentId);
  for (const enrolment of enrolments) await offerFreeCapacity(context, enrolment);
}
