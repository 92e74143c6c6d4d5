import type { z } from 'zod';
import type { UserContext } from '../../context.ts';
import { addMilliseconds, DAY_MS } from '../../time/clock.ts';
import { toMatchChild } from './match-child.ts';
import { getSide, MATCH_DURATION_MS } from './match-rules.ts';
import type { nextMatchSchema } from './match-schemas.ts';
import { listNextMatchPlayers } from './player-queries.ts';

/** A match that its scorer never finalises stops hiding the next one after this long. */
const LIVE_TIMEOUT_MS = DAY_MS;

/**
 * For each of the user's children in a team, the live or next match; earliest first. During a live
 * match, the next one is listed too while it awaits a reply.
 */
export async function listNextMatches(
  context: UserContext,
): Promise<z.input<typeof nextMatchSchema>[]> {
  const { database, timeZone, user, now } = context;
  const players = await listNextMatchPlayers(database, timeZone, {
    parentId: user.id,
    liveSince: addMilliseconds(now, -LIVE_TIMEOUT_MS),
    scheduledSince: addMilliseconds(now, -MATCH_DURATION_MS),
  });
  const matches = players
    .toSorted((left, right) => left.startsAt.getTime() - right.startsAt.getTime())
    .map(({ homeGoalCount, awayGoalCount, ...player }) => {
      const score =
        getSide(player, player.teamId) === 'home'
          ? { goalsFor: homeGoalCount, goalsAgainst: awayGoalCount }
          : { goalsFor: awayGoalCount, goalsAgainst: homeGoalCount };
      return {
        ...player,
        ...toMatchChild(player, now),
        liveScore: player.status === 'live' ? score : null,
      };
    });
  const playingChildIds = matches.filter((match) => match.liveScore).map((match) => match.childId);
  return matches.filter(
    ({ childId, liveScore, canReply, availability }) =>
      liveScore || !playingChildIds.includes(childId) || (canReply && !availability),
  );
}
