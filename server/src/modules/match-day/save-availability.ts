import { runInTransaction, type UserContext } from '../../context.ts';
import { requireFound } from '../../http/problem.ts';
import { createNotifications } from '../notifications/create-notifications.ts';
import { requireMatchAccess } from '../water-polo/access.ts';
import { listOwnPlayers } from './match-child.ts';
import { buildWithdrawalNotification } from './match-notifications.ts';
import { upsertAvailability } from './match-queries.ts';
import { isReplyOpen } from './match-rules.ts';
import type { AvailabilityInput } from './match-schemas.ts';
import { listMatchPlayers, type Player } from './player-queries.ts';
import { matchDayProblems } from './problems.ts';

/** Only an unavailable child has a reason, and only an available child takes the bus. */
function mergeAvailability(previous: Player['availability'], input: AvailabilityInput) {
  const reason = input.reason ?? previous?.reason;
  const takesBus = input.takesBus ?? previous?.takesBus ?? false;
  return input.isAvailable
    ? { isAvailable: true, reason: null, takesBus }
    : { isAvailable: false, reason: reason || null, takesBus: false };
}

export function saveAvailability(
  context: UserContext,
  key: { matchId: string; childId: string },
  input: AvailabilityInput,
) {
  return runInTransaction(context, async (context) => {
    const { database, timeZone, user, now } = context;
    const { match } = await requireMatchAccess(context, key.matchId);
    const players = listOwnPlayers(await listMatchPlayers(database, timeZone, match.id), user.id);
    const player = requireFound(
      players.find((player) => player.childId === key.childId),
      'child',
    );
    if (!isReplyOpen(match, now)) {
      throw matchDayProblems.create(
        'match_replies_closed',
        `match has started or is not scheduled; its status is ${match.status}`,
      );
    }
    if (input.takesBus && match.busDepartsAt === null) {
      throw matchDayProblems.create('match_has_no_bus', 'takesBus is true; busDepartsAt is null');
    }

    const availability = mergeAvailability(player.availability, input);
    await upsertAvailability(database, key, { ...availability, repliedAt: now });

    const isWithdrawal = !availability.isAvailable && player.availability?.isAvailable !== false;
    if (isWithdrawal && player.isSheetPublished && player.selection) {
      await createNotifications(context, [buildWithdrawalNotification(player, timeZone)]);
    }
    return availability;
  });
}
