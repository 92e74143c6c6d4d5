import { runInTransaction, type UserContext } from '../../context.ts';
import { createPage } from '../../http/pagination.ts';
import { requireFound } from '../../http/problem.ts';
import { requireManagedTeam } from '../water-polo/access.ts';
import {
  endMembership,
  getTeamRules,
  insertMembers,
  listCandidates,
  listEnrolledChildren,
  listMembers,
  type MemberKey,
} from './member-queries.ts';
import type { CandidateQuery } from './member-schemas.ts';
import { matchDayProblems } from './problems.ts';
import { getAgeEligibility } from './sheet-rules.ts';
import { withdrawIneligiblePlayers } from './withdraw-ineligible-players.ts';

function getWidestScope({ user }: UserContext): CandidateQuery['scope'] {
  return user.role === 'admin' ? 'all_classes' : 'linked_classes';
}

export async function getTeamMembers(context: UserContext, teamId: string) {
  await requireManagedTeam(context, teamId);
  const rules = await getTeamRules(context.database, teamId);
  const members = await listMembers(context.database, teamId, context.today);
  return {
    ...rules,
    canAddFromAnyClass: getWidestScope(context) === 'all_classes',
    members: members.map((member) => ({ ...member, ...getAgeEligibility(member.dob, rules) })),
  };
}

export async function listTeamCandidates(
  context: UserContext,
  teamId: string,
  query: CandidateQuery,
) {
  const { database, today } = context;
  await requireManagedTeam(context, teamId);
  const rules = await getTeamRules(database, teamId);
  const scope = query.scope === 'all_classes' ? getWidestScope(context) : query.scope;
  const children = await listCandidates(database, { teamId, today, scope }, query);
  return createPage(
    children.map((child) => ({ ...child, ...getAgeEligibility(child.dob, rules) })),
    query.limit,
  );
}

export async function addTeamMembers(context: UserContext, teamId: string, childIds: string[]) {
  const { database, today, now } = context;
  await requireManagedTeam(context, teamId);
  const pool = { teamId, today, scope: getWidestScope(context) };
  const children = await listEnrolledChildren(database, pool, childIds);
  if (children.length < new Set(childIds).size) {
    throw matchDayProblems.create(
      'child_not_team_candidate',
      `childIds includes a child with no water polo enrolment in scope ${pool.scope}`,
    );
  }
  const members = children.map((child) => ({ teamId, childId: child.id }));
  await insertMembers(database, members, now);
}

export function removeTeamMember(context: UserContext, member: MemberKey): Promise<void> {
  return runInTransaction(context, async (context) => {
    await requireManagedTeam(context, member.teamId);
    requireFound(await endMembership(context.database, member, context.now), 'team member');
    await withdrawIneligiblePlayers(context, [member.childId], context.user.id);
  });
}
