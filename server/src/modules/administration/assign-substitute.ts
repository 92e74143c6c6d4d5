import { runInTransaction, type UserContext } from '../../context.ts';
import { formatDate, formatTime } from '../../display-format.ts';
import { notifyCoach } from './change-notifications.ts';
import { lockSession } from './offering-guards.ts';
import { administrationProblems } from './problems.ts';
import { findActiveStaffMember } from './reference-queries.ts';
import { updateSessionRow } from './session-queries.ts';
import { canAssignSubstitute } from './session-rules.ts';
import { requireReference } from './validate-references.ts';

/** A `coachId` of null, or that of the class's own coach, removes the substitute. */
export function assignSubstitute(context: UserContext, sessionId: string, coachId: string | null) {
  return runInTransaction(context, async (context) => {
    const { database, today } = context;
    if (coachId) requireReference(await findActiveStaffMember(database, coachId), 'coachId');
    const { session, classRow } = await lockSession(context, sessionId);
    if (!canAssignSubstitute(session, today)) {
      throw administrationProblems.create('session_not_changeable', 'session is cancelled or past');
    }

    const substituteCoachId = coachId === classRow.coachId ? null : coachId;
    if (substituteCoachId === session.substituteCoachId) return;
    await updateSessionRow(database, sessionId, { substituteCoachId });

    const subject = { type: 'class', id: classRow.id } as const;
    const body = `${formatDate(session.sessionDate)} at ${formatTime(classRow.startTime)}`;
    await notifyCoach(context, substituteCoachId ?? classRow.coachId, {
      title: `You're coaching ${classRow.name}`,
      body,
      subject,
    });
    await notifyCoach(context, session.substituteCoachId ?? classRow.coachId, {
      title: `Another coach is taking ${classRow.name}`,
      body,
      subject,
    });
  });
}
