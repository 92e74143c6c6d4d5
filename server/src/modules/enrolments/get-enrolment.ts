import type { Context, UserContext } from '../../context.ts';
import { LIVE_STATUSES } from '../../database/enrolment-statuses.ts';
import { requireFound } from '../../http/problem.ts';
import { findEnrolmentInvoice } from '../billing/invoice-queries.ts';
import { listChildSessions } from './absence-queries.ts';
import { findCandidate } from './candidate-queries.ts';
import { listChildEnrolments, type Enrolment } from './enrolment-queries.ts';
import { requireOwnEnrolment } from './locks.ts';
import { getOffering } from './offering-queries.ts';
import { hasSessionStarted } from './offering.ts';
import { getFreeCancellationDeadline } from './pricing.ts';

/** The sessions at which the child is on the roster. */
export async function listEnrolmentSessions(context: Context, enrolment: Enrolment) {
  const { classId, childId, startDate, endDate, offering } = enrolment;
  if (!classId || !startDate) return [];
  const isLive = LIVE_STATUSES.includes(enrolment.status);
  const sessions = await listChildSessions(context.database, classId, childId);
  return sessions
    .filter(({ date }) => date >= startDate && (!endDate || date < endDate))
    .map((session) => {
      const hasStarted = hasSessionStarted(context, offering, session.date);
      const canReportAbsence = isLive && !hasStarted && !session.isCancelled;
      return { ...session, hasStarted, canReportAbsence };
    });
}

export async function getEnrolment(context: UserContext, enrolmentId: string) {
  const enrolment = await requireOwnEnrolment(context, enrolmentId);
  const { childId, firstName, lastName } = enrolment;
  const invoice = await findEnrolmentInvoice(context.database, enrolmentId);
  const offering = await getOffering(context.database, enrolment);
  const canCancel = LIVE_STATUSES.includes(enrolment.status);
  return {
    ...enrolment,
    child: { id: childId, firstName, lastName },
    invoice: invoice ?? null,
    sessions: await listEnrolmentSessions(context, enrolment),
    canCancel,
    freeCancellationUntil:
      canCancel && invoice
        ? getFreeCancellationDeadline(context, offering, {
            chargedDates: invoice.chargedDates,
            startDate: enrolment.startDate,
          })
        : null,
  };
}

export async function listOwnChildEnrolments({ database, user }: UserContext, childId: string) {
  requireFound(await findCandidate(database, user.id, childId), 'child');
  return { items: await listChildEnrolments(database, childId) };
}
