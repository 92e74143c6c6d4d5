import type { AuthenticatedUser, UserContext } from '../../context.ts';
import type { Discipline } from '../../database/tables.generated.ts';
import { requireFound } from '../../http/problem.ts';
import { addDays } from '../../time/dates.ts';
import { listRosterMemberships } from './child-queries.ts';
import { coachingProblems } from './problems.ts';
import { findCamp, findSession } from './roster-queries.ts';

/** Lets a coach write up a term's assessments during the holidays after it. */
const ASSESSMENT_GRACE_DAY_COUNT = 28;

export function isAdminOrCoach(user: AuthenticatedUser, coachId: string | null): boolean {
  return user.role === 'admin' || user.id === coachId;
}

/** Throws `not_found` unless the user is the class's coach, the substitute or an administrator. */
export async function requireSession({ database, user }: UserContext, sessionId: string) {
  const session = requireFound(await findSession(database, sessionId), 'session');
  const hasAccess = isAdminOrCoach(user, session.coachId) || user.id === session.substituteCoachId;
  return requireFound(hasAccess ? session : null, 'session');
}

/** Throws `not_found` unless the user is the camp's coach or an administrator. */
export async function requireCamp({ database, user }: UserContext, campId: string) {
  const camp = requireFound(await findCamp(database, campId), 'camp');
  return requireFound(isAdminOrCoach(user, camp.coachId) ? camp : null, 'camp');
}

/** Throws `not_found` if the child is on none of the coach's rosters in `discipline`, or in any. */
async function requireMemberships(
  { database, user, today }: UserContext,
  childId: string,
  discipline?: Discipline,
) {
  const memberships = (
    await listRosterMemberships(database, { coachId: user.id, childId, today })
  ).filter((membership) => discipline === undefined || membership.discipline === discipline);
  return requireFound(memberships.length > 0 ? memberships : null, 'child');
}

export async function assertCanViewSafetyDetails(context: UserContext, childId: string) {
  if (context.user.role === 'admin') return;
  const memberships = await requireMemberships(context, childId);
  if (memberships.some(({ isCurrent }) => isCurrent)) return;
  throw coachingProblems.create(
    'safety_details_outside_term',
    `child ${childId} is in no running term or camp of the coach on ${context.today}`,
  );
}

export async function assertCanAssess(
  context: UserContext,
  childId: string,
  discipline: Discipline,
) {
  if (context.user.role === 'admin') return;
  const memberships = await requireMemberships(context, childId, discipline);
  const earliestLastDate = addDays(context.today, -ASSESSMENT_GRACE_DAY_COUNT);
  if (memberships.some(({ lastDate }) => lastDate === null || lastDate >= earliestLastDate)) return;
  throw coachingProblems.create(
    'assessment_period_ended',
    `child ${childId} left the coach's rosters before ${earliestLastDate}`,
  );
}
