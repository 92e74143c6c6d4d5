import type { UserContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { requireTeamAccess } from './access.ts';
import { getTeamCounts, listPlayerCounts } from './statistics-queries.ts';

function toPercentage(part: number, whole: number): number | null {
  return whole === 0 ? null : Math.round((100 * part) / whole);
}

/** A scorer can miss the exclusion before an extra-player goal, so each goal implies one. */
function toConversion(goalCount: number, exclusionCount: number) {
  const opportunityCount = Math.max(goalCount, exclusionCount);
  return { goalCount, opportunityCount, percentage: toPercentage(goalCount, opportunityCount) };
}

/** Every player of the team. The caller removes the children that the user may not see. */
async function listPlayerStatistics(database: Database, teamId: string) {
  const players = await listPlayerCounts(database, [teamId]);
  return players.map((player) => ({
    ...player,
    savePercentage: toPercentage(player.saveCount, player.saveCount + player.concededGoalCount),
  }));
}

async function getTeamTotals(database: Database, teamId: string) {
  const counts = await getTeamCounts(database, teamId);
  return {
    ...counts,
    extraPlayerAttack: toConversion(counts.extraPlayerGoalCount, counts.opponentExclusionCount),
    extraPlayerDefence: toConversion(counts.opponentExtraPlayerGoalCount, counts.exclusionCount),
  };
}

export async function getSeasonStatistics(context: UserContext, teamId: string) {
  const { canManage, ownChildren } = await requireTeamAccess(context, teamId);
  const players = await listPlayerStatistics(context.database, teamId);
  if (canManage) return { players, totals: await getTeamTotals(context.database, teamId) };

  const ownChildIds = ownChildren.map((child) => child.id);
  return {
    players: players.filter((player) => ownChildIds.includes(player.childId)),
    totals: null,
  };
}
