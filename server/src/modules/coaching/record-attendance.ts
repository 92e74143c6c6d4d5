import { runInTransaction, type UserContext } from '../../context.ts';
import { addMilliseconds, MINUTE_MS } from '../../time/clock.ts';
import { requireSession } from './access.ts';
import { coachingProblems } from './problems.ts';
import { lockSessionChildIds, upsertAttendance } from './roster-queries.ts';
import type { AttendanceMark } from './schemas.ts';

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

/** In the order of the child IDs, so that concurrent uploads lock rows in the same order. */
function listLatestMarks(marks: AttendanceMark[]): AttendanceMark[] {
  const chronologicalMarks = marks.toSorted(
    (first, second) => Date.parse(first.markedAt) - Date.parse(second.markedAt),
  );
  const markByChildId = new Map(chronologicalMarks.map((mark) => [mark.childId, mark]));
  return [...markByChildId.values()].sort((first, second) =>
    first.childId.localeCompare(second.childId),
  );
}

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

export function recordAttendance(context: UserContext, sessionId: string, marks: AttendanceMark[]) {
  return runInTransaction(context, async (context) => {
    const { database, user, now, today } = context;
    const session = await requireSession(context, sessionId);
    assertMarkable(session, today);

    const rosterChildIds = await lockSessionChildIds(database, session);
    const latestMarks = listLatestMarks(marks);
    const rows = latestMarks
      .filter(({ childId }) => rosterChildIds.includes(childId))
      .map(({ childId, present, markedAt }) => ({
        classId: session.classId,
        sessionDate: session.sessionDate,
        childId,
        present,
        markedBy: user.id,
        markedAt: new Date(markedAt),
      }));
    await upsertAttendance(database, rows, addMilliseconds(now, MAX_CLOCK_SKEW_MS));

    const childIds = latestMarks.map(({ childId }) => childId);
    return { rejectedChildIds: childIds.filter((childId) => !rosterChildIds.includes(childId)) };
  });
}
