import type { Context } from '../../context.ts';
import { lockEnrolmentInvoices } from '../billing/invoice-queries.ts';
import { findUsableMandate, type Mandate } from '../billing/mandate-queries.ts';
import {
  lockEnrolmentsAwaitingMandate,
  updateEnrolmentStates,
  type Enrolment,
} from './enrolment-queries.ts';
import { activateEnrolments, recordInvoiceFailures, toUnpaidEnrolment } from './invoice-effects.ts';

/** Only a draft fails with the mandate: the webhook of a processing invoice decides its status. */
async function failAwaitingEnrolments(context: Context, enrolments: Enrolment[]): Promise<void> {
  const { database, now } = context;
  const invoices = await lockEnrolmentInvoices(database, enrolments);
  const drafts = enrolments.flatMap((enrolment) => {
    const invoice = invoices.get(enrolment.id);
    return invoice?.status === 'draft' ? { invoice, enrolment } : [];
  });
  const others = enrolments.filter(({ id }) => invoices.get(id)?.status !== 'draft');
  await recordInvoiceFailures(context, drafts, 'no_mandate');
  await updateEnrolmentStates(
    database,
    others.map((enrolment) => toUnpaidEnrolment(enrolment, now)),
  );
}

/** Ends `awaiting_mandate` once `mandate` is active or failed. The caller has locked the parent. */
export async function applyMandateToEnrolments(context: Context, { parentId, status }: Mandate) {
  const { database } = context;
  if (!parentId) return;
  const hasFailed = status === 'failed' && !(await findUsableMandate(database, parentId));
  if (status !== 'active' && !hasFailed) return;

  const enrolments = await lockEnrolmentsAwaitingMandate(database, parentId);
  if (hasFailed) await failAwaitingEnrolments(context, enrolments);
  else await activateEnrolments(context, enrolments);
}
