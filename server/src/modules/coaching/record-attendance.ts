import { runInTransaction, type UserContext } from '../../context.ts';
import { requireSession } from './access.ts';
import { coachingProblems } from './problems.ts';
import { lockSessionChild, upsertAttendance } from './roster-queries.ts';
import type { AttendanceMark } from './schemas.ts';

function assertMarkable(session: Awaited<ReturnType<typeof requireSession>>, today: string): void {
  const { id, className, sessionDate } = session;
  if (session.isCancelled) {
    throw coachingProblems.create('attendance_session_cancelled', `session ${id} is cancelled`, {
      className,
    });
  }
  if (sessionDate > today) {
    throw coachingProblems.create(
      'attendance_in_future',
      `sessionDate ${sessionDate} is after ${today}`,
      { className },
    );
  }
}

export function recordAttendance(
  context: UserContext,
  sessionId: string,
  mark: AttendanceMark,
): Promise<void> {
  return runInTransaction(context, async (context) => {
    const { database, user, now, today } = context;
    const session = await requireSession(context, sessionId);
    assertMarkable(session, today);

    const { classId, sessionDate } = session;
    if (!(await lockSessionChild(database, session, mark.childId))) {
      throw coachingProblems.create(
        'attendance_not_on_roster',
        `child ${mark.childId} is not on the roster on ${sessionDate}`,
      );
    }
    const row = {
      ...mark,
      classId,
      sessionDate,
      markedBy: user.id,
      markedAt: new Date(mark.markedAt),
    };
    await upsertAttendance(database, row, now);
  });
}
