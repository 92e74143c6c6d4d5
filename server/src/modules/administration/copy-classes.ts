import { runInTransaction, type UserContext } from '../../context.ts';
import { requireFound } from '../../http/problem.ts';
import { copyTeamLinks, insertClassCopies, listCopyCandidates } from './copy-queries.ts';
import { administrationProblems } from './problems.ts';
import { insertSessions } from './session-queries.ts';
import { listSessionDates } from './term-calendar.ts';
import { findTerm, lockTerm } from './term-queries.ts';
import { requireReference } from './validate-references.ts';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** Copies the timetable, not the enrolments. A repeated request copies only what is missing. */
export function copyClasses(context: UserContext, termId: string, sourceTermId: string) {
  return runInTransaction(context, async ({ database, user }) => {
    const term = requireFound(await lockTerm(database, termId), 'term');
    requireReference(term.archivedAt ? undefined : term, 'termId');
    const sourceTerm = requireReference(await findTerm(database, sourceTermId), 'sourceTermId');
    if (sourceTerm.id === term.id) {
      const detail = 'sourceTermId is the target term';
      throw administrationProblems.createForField('sourceTermId', 'copy_source_is_target', detail);
    }

    const datesByWeekday = new Map(WEEKDAYS.map((day) => [day, listSessionDates(term, day)]));
    const getDates = (weekday: number) => datesByWeekday.get(weekday) ?? [];
    const candidates = await listCopyCandidates(database, sourceTermId, termId);
    const sources = candidates.filter(
      (candidate) => !candidate.isInTarget && getDates(candidate.weekday).length > 0,
    );

    const sourceIds = sources.map((source) => source.id);
    const copies = await insertClassCopies(database, sourceIds, {
      termId,
      fallbackCoachId: user.id,
    });
    const sessions = copies.flatMap(({ id, weekday }) =>
      getDates(weekday).map((sessionDate) => ({ classId: id, sessionDate })),
    );
    await insertSessions(database, sessions);
    const copyIds = copies.map((copy) => copy.id);
    await copyTeamLinks(database, copyIds);
    return {
      copiedCount: copies.length,
      skippedCount: candidates.length - copies.length,
      reassignedCount: sources.filter((source) => !source.hasCoach).length,
    };
  });
}
