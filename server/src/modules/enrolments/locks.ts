import type { Context, UserContext } from '../../context.ts';
import { requireFound } from '../../http/problem.ts';
import { findInvoice, lockInvoice, type Invoice } from '../billing/invoice-queries.ts';
import { lockParent } from '../billing/mandate-queries.ts';
import { findEnrolment, lockEnrolmentRow, type Enrolment } from './enrolment-queries.ts';
import { lockOfferings } from './offering-queries.ts';
import type { OfferingReference } from './offering.ts';

// Every transaction locks in this order: parent, class or camp, enrolment, invoice.
// Several invoices are locked in ID order, because a mandate's webhook holds no lock of a class.

/** Throws `not_found` unless the enrolment belongs to one of the user's children. */
export async function requireOwnEnrolment({ database, user }: UserContext, enrolmentId: string) {
  const enrolment = await findEnrolment(database, enrolmentId);
  return requireFound(enrolment?.parentId === user.id ? enrolment : null, 'enrolment');
}

/** Returns the state of `enrolment` under its locks. Its parent and offering never change. */
export async function lockEnrolment(
  { database }: Context,
  enrolment: Enrolment,
  otherOfferings: OfferingReference[] = [],
): Promise<Enrolment> {
  await lockParent(database, enrolment.parentId);
  await lockOfferings(database, [enrolment, ...otherOfferings]);
  return requireFound(await lockEnrolmentRow(database, enrolment.id), 'enrolment');
}

export async function lockOwnEnrolment(context: UserContext, enrolmentId: string) {
  return lockEnrolment(context, await requireOwnEnrolment(context, enrolmentId));
}

export interface LockedInvoice {
  invoice: Invoice;
  /** Undefined if the invoice's child or account is deleted. */
  enrolment: Enrolment | undefined;
}

export async function lockInvoiceWithEnrolment(
  { database }: Context,
  invoiceId: string,
): Promise<LockedInvoice> {
  const { parentId } = requireFound(await findInvoice(database, invoiceId), 'invoice');
  if (parentId) await lockParent(database, parentId);

  // A move gives the invoice another enrolment, so enrolmentId is stable only under the parent's lock.
  const enrolmentId = (await findInvoice(database, invoiceId))?.enrolmentId;
  const unlockedEnrolment = enrolmentId ? await findEnrolment(database, enrolmentId) : undefined;
  if (unlockedEnrolment) await lockOfferings(database, [unlockedEnrolment]);
  const enrolment = unlockedEnrolment && (await lockEnrolmentRow(database, unlockedEnrolment.id));
  return { enrolment, invoice: requireFound(await lockInvoice(database, invoiceId), 'invoice') };
}
