import { runInTransaction, type UserContext } from '../../context.ts';
import type { MatchStatus } from '../../database/tables.generated.ts';
import { requireFound } from '../../http/problem.ts';
import { requireMatchAccess } from '../water-polo/access.ts';
import { lockMatch } from '../water-polo/match-queries.ts';
import { scoringProblems } from './problems.ts';
import { getScoredMatch, type ScoredMatch } from './queries.ts';

/** Calls `change` in a transaction, with the match locked, if the user manages it. */
export async function changeMatch(
  context: UserContext,
  matchId: string,
  allowedStatuses: readonly MatchStatus[],
  change: (context: UserContext, match: ScoredMatch) => Promise<void>,
): Promise<void> {
  const { canManage } = await requireMatchAccess(context, matchId);
  requireFound(canManage || null, 'match');

  await runInTransaction(context, async (context) => {
    await lockMatch(context.database, matchId);
    const match = await getScoredMatch(context.database, matchId);
    if (!allowedStatuses.includes(match.status)) {
      const detail = `match status "${match.status}" is not one of: ${allowedStatuses.join(', ')}`;
      throw scoringProblems.create('match_not_playable', detail);
    }
    await change(context, match);
  });
}
