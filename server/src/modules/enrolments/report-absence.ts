import type { UserContext } from '../../context.ts';
import { requireFound } from '../../http/problem.ts';
import { deleteAbsenceReport, insertAbsenceReport } from './absence-queries.ts';
import { listEnrolmentSessions } from './get-enrolment.ts';
import { requireOwnEnrolment } from './locks.ts';
import { enrolmentProblems } from './problems.ts';

interface AbsenceTarget {
  enrolmentId: string;
  sessionId: string;
}

/** Returns the ID of the enrolled child. */
async function requireComingSession(context: UserContext, target: AbsenceTarget): Promise<string> {
  const enrolment = await requireOwnEnrolment(context, target.enrolmentId);
  const sessions = await listEnrolmentSessions(context, enrolment);
  const session = requireFound(
    sessions.find(({ id }) => id === target.sessionId),
    'session',
  );
  if (!session.canReportAbsence) {
    throw enrolmentProblems.create(
      'absence_not_allowed',
      'the session has started or is cancelled',
    );
  }
  return enrolment.childId;
}

export async function reportAbsence(context: UserContext, target: AbsenceTarget): Promise<void> {
  const childId = await requireComingSession(context, target);
  const { sessionId } = target;
  await insertAbsenceReport(context.database, { sessionId, childId, createdAt: context.now });
}

export async function withdrawAbsence(context: UserContext, target: AbsenceTarget): Promise<void> {
  const childId = await requireComingSession(context, target);
  await deleteAbsenceReport(context.database, target.sessionId, childId);
}
