import type { UserContext } from '../../context.ts';
import { requireFound } from '../../http/problem.ts';
import { requireMatchAccess } from '../water-polo/access.ts';
import type { MatchTeamKey } from './player-queries.ts';

/** Returns the match. Throws `not_found` unless the user manages `teamId` and the team plays in it. */
export async function requireManagedMatchTeam(
  context: UserContext,
  { matchId, teamId }: MatchTeamKey,
) {
  const { match, teams } = await requireMatchAccess(context, matchId);
  const isManaged = teams.some((team) => team.teamId === teamId && team.canManage);
  return requireFound(isManaged && match.status !== 'bye' ? match : null, 'match');
}
