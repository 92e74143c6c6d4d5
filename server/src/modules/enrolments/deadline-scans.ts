import type { Context } from '../../context.ts';
import type { Scan } from '../../jobs/task.ts';
import { lockEnrolmentInvoice } from '../billing/invoice-queries.ts';
import { cancelEnrolment } from './cancel-enrolment.ts';
import { closeEndedEnrolments, listOverdueEnrolments } from './deadline-queries.ts';
import {
  notifyCancelledUnpaid,
  notifyCardHoldExpired,
  notifyOfferExpired,
} from './enrolment-notifications.ts';
import { findEnrolment, type Enrolment } from './enrolment-queries.ts';
import { lockEnrolment } from './locks.ts';
import { processEach } from './process-each.ts';

async function cancelUnpaidEnrolment(context: Context, enrolment: Enrolment): Promise<void> {
  // Without an adapter the parent cannot retry, and no invoice may change state.
  if (!context.paymentGateway) return;
  const invoice = await lockEnrolmentInvoice(context.database, enrolment.id);
  if (invoice?.status === 'processing') return;
  const plan = await cancelEnrolment(context, enrolment, 'non_payment');
  await notifyCancelledUnpaid(context, plan);
}

async function expireEnrolment(context: Context, enrolmentId: string): Promise<void> {
  const unlockedEnrolment = await findEnrolment(context.database, enrolmentId);
  const enrolment = unlockedEnrolment && (await lockEnrolment(context, unlockedEnrolment));
  if (!enrolment?.pendingUntil || enrolment.pendingUntil > context.now) return;

  if (enrolment.pendingReason === 'waitlist_offer') {
    await cancelEnrolment(context, enrolment, 'offer_expired');
    await notifyOfferExpired(context, enrolment);
  } else if (enrolment.pendingReason === 'awaiting_card') {
    await cancelEnrolment(context, enrolment, 'card_hold_expired');
    await notifyCardHoldExpired(context, enrolment);
  } else if (enrolment.pendingReason === 'payment_failed') {
    await cancelUnpaidEnrolment(context, enrolment);
  }
}

export const expireEnrolmentsScan: Scan = {
  name: 'expire_enrolments',
  async run(context) {
    const enrolments = await listOverdueEnrolments(context.database, context.now);
    await processEach(context, enrolments, expireEnrolment);
  },
};

export const completeEnrolmentsScan: Scan = {
  name: 'complete_enrolments',
  run: ({ database, today }) => closeEndedEnrolments(database, today),
};
