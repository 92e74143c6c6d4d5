import { runInTransaction, type UserContext } from '../../context.ts';
import { formatDate } from '../../display-format.ts';
import { recordAuditEntry } from '../audit/record-audit-entry.ts';
import { repriceClassInvoices } from '../enrolments/reprice-class-invoices.ts';
import { notifyClassFamilies, notifyCoach } from './change-notifications.ts';
import { lockSession } from './offering-guards.ts';
import { administrationProblems } from './problems.ts';
import { updateSessionRow } from './session-queries.ts';
import { canCancelSession } from './session-rules.ts';

/** Families read `reason`. A repeated request changes nothing. */
export function cancelSession(context: UserContext, sessionId: string, reason: string) {
  return runInTransaction(context, async (context) => {
    const { session, classRow } = await lockSession(context, sessionId);
    if (session.cancelledAt) return;
    if (!canCancelSession(session)) {
      throw administrationProblems.create('session_not_changeable', 'attendance is marked');
    }

    await updateSessionRow(context.database, sessionId, { cancelledAt: context.now });
    await repriceClassInvoices(context, [classRow.id]);
    const sessionName = `${classRow.name} on ${formatDate(session.sessionDate)}`;
    const message = { title: `${sessionName} is cancelled`, body: reason };
    await notifyClassFamilies(context, classRow.id, message);
    await notifyCoach(context, session.substituteCoachId ?? classRow.coachId, {
      ...message,
      subject: { type: 'class', id: classRow.id },
    });
    await recordAuditEntry(context, {
      action: 'cancel_session',
      subjectId: sessionId,
      summary: `Cancelled ${sessionName}`,
      reason,
    });
  });
}
