import type { UserContext } from '../../context.ts';
import { createPage } from '../../http/pagination.ts';
import { requireFound } from '../../http/problem.ts';
import { getAge } from '../../time/dates.ts';
import { getAvailability } from './availability.ts';
import { findClassRow, listClassRows, listOpenTerms } from './class-queries.ts';
import { getChildDob } from './get-child-dob.ts';
import type { ClassQuery } from './schemas.ts';

export async function listClasses(context: UserContext, query: ClassQuery) {
  const { database, user, today } = context;
  const dob = await getChildDob(context, query.childId);
  const terms = await listOpenTerms(database, today);
  const term = query.termId ? terms.find(({ id }) => id === query.termId) : terms[0];
  if (!term) return createPage([], query.limit);

  const age = dob === undefined ? undefined : getAge(dob, term.startDate);
  const rows = await listClassRows(database, user.id, { ...query, termId: term.id, today, age });
  const classes = rows.map((row) => ({ ...row, availability: getAvailability(row, row.isClosed) }));
  return createPage(classes, query.limit);
}

function getSessionStatus(session: { sessionDate: string; cancelledAt: unknown }, today: string) {
  if (session.cancelledAt) return 'cancelled' as const;
  return session.sessionDate < today ? ('past' as const) : ('remaining' as const);
}

/** Also returns a class that is no longer listed, because enrolments and notifications link to it. */
export async function getClass({ database, user, today }: UserContext, classId: string) {
  const row = requireFound(await findClassRow(database, user.id, classId), 'class');
  const sessions = row.sessions.map((session) => ({
    date: session.sessionDate,
    status: getSessionStatus(session, today),
  }));
  const remainingSessionCount = sessions.filter(({ status }) => status === 'remaining').length;
  const isCancelled = row.cancelledAt !== null;
  const isClosed =
    row.isClosed || isCancelled || row.archivedAt !== null || remainingSessionCount === 0;
  return {
    ...row,
    skillNames: row.skills.map(({ name }) => name),
    sessions,
    sessionCount: sessions.filter(({ status }) => status !== 'cancelled').length,
    remainingSessionCount,
    isCancelled,
    availability: getAvailability(row, isClosed),
  };
}
