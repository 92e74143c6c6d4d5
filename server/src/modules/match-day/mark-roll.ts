import type { UserContext } from '../../context.ts';
import { requireManagedMatchTeam } from './access.ts';
import { upsertRollMarks } from './match-queries.ts';
import { isRollOpen } from './match-rules.ts';
import type { RollMark } from './match-schemas.ts';
import { listMatchPlayers, type MatchTeamKey } from './player-queries.ts';
import { matchDayProblems } from './problems.ts';

/** A mark for a child outside the squad is skipped: the child may have left while it was queued. */
export async function markRoll(context: UserContext, key: MatchTeamKey, marks: RollMark[]) {
  const { database, timeZone, now } = context;
  const match = await requireManagedMatchTeam(context, key);
  if (!isRollOpen(match, context)) {
    throw matchDayProblems.create('match_roll_not_open', `match starts after ${context.today}`);
  }
  const players = await listMatchPlayers(database, timeZone, match.id);
  const sortedMarks = marks.toSorted(
    (left, right) => Date.parse(left.markedAt) - Date.parse(right.markedAt),
  );
  const latestMarks = players
    .filter((player) => player.teamId === key.teamId)
    .flatMap((player) => sortedMarks.findLast((mark) => mark.childId === player.childId) ?? []);
  await upsertRollMarks(database, match.id, latestMarks, now);
}
