import type { Context } from '../../context.ts';
import { lockEnrolmentInvoice } from '../billing/invoice-queries.ts';
import { findUsableMandate, type Mandate } from '../billing/mandate-queries.ts';
import { lockEnrolmentsAwaitingMandate, type Enrolment } from './enrolment-queries.ts';
import { activateEnrolment, markPaymentFailed, recordInvoiceFailure } from './invoice-effects.ts';

/** A processing invoice keeps its status: its own webhook decides it. */
async function failAwaitingEnrolment(context: Context, enrolment: Enrolment): Promise<void> {
  const invoice = await lockEnrolmentInvoice(context.database, enrolment.id);
  if (invoice?.status === 'draft') {
    await recordInvoiceFailure(context, { invoice, enrolment }, 'no_mandate');
  } else {
    await markPaymentFailed(context, enrolment, context.now);
  }
}

/** Ends `awaiting_mandate` once `mandate` is active or failed. The caller has locked the parent. */
export async function applyMandateToEnrolments(context: Context, { parentId, status }: Mandate) {
  const { database } = context;
  if (!parentId) return;
  const hasFailed = status === 'failed' && !(await findUsableMandate(database, parentId));
  if (status !== 'active' && !hasFailed) return;

  for (const enrolment of await lockEnrolmentsAwaitingMandate(database, parentId)) {
    if (hasFailed) await failAwaitingEnrolment(context, enrolment);
    else await activateEnrolment(context, enrolment);
  }
}
