import type { Context } from '../../context.ts';
import { closeFamilyBilling } from '../billing/close-family-billing.ts';
import { lockEnrolmentInvoices } from '../billing/invoice-queries.ts';
import { lockParent } from '../billing/mandate-queries.ts';
import { endEnrolments } from './end-enrolments.ts';
import { listLiveFamilyEnrolments, lockLiveFamilyEnrolments } from './enrolment-queries.ts';
import { offerFreeCapacity } from './offer-free-capacity.ts';
import { listOfferings, lockOfferings } from './offering-queries.ts';
import { planCancellation } from './plan-cancellation.ts';

/** Call it in the transaction that deletes the account. Throws `invoice_processing`. */
export async function closeFamilyEnrolments(context: Context, parentId: string): Promise<void> {
  const { database } = context;
  await lockParent(database, parentId);
  await lockOfferings(database, await listLiveFamilyEnrolments(database, parentId));
  const enrolments = await lockLiveFamilyEnrolments(database, parentId);
  const invoices = await lockEnrolmentInvoices(database, enrolments);

  const plans = (await listOfferings(database, enrolments)).flatMap((offering) =>
    enrolments
      .filter((enrolment) => enrolment.offering.id === offering.id)
      .map((enrolment) =>
        planCancellation(context, offering, enrolment, invoices.get(enrolment.id)),
      ),
  );
  await endEnrolments(context, plans, 'by_parent');
  await closeFamilyBilling(context, parentId);
  await offerFreeCapacity(context, enrolments);
}
