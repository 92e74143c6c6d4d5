import type { Context } from '../../context.ts';
import { createNotifications } from '../notifications/create-notifications.ts';
import { buildSelectionNotifications, buildWithdrawalNotification } from './match-notifications.ts';
import { listIneligibleSelections } from './player-queries.ts';
import { deleteEntries } from './sheet-queries.ts';

/**
 * Takes former and stood-down members among `childIds` off the sheets of matches not yet played.
 * For a published sheet it notifies the parent, and the coach unless the coach is `actorId`.
 */
export async function withdrawIneligiblePlayers(
  context: Context,
  childIds: string[],
  actorId: string | null,
): Promise<void> {
  const { database, timeZone, now } = context;
  if (childIds.length === 0) return;
  const players = await listIneligibleSelections(database, timeZone, { childIds, now });
  if (players.length === 0) return;
  await deleteEntries(database, players);

  const publishedPlayers = players.filter((player) => player.isSheetPublished);
  await createNotifications(context, [
    ...publishedPlayers.flatMap((player) => buildSelectionNotifications(player, null, timeZone)),
    ...publishedPlayers
      .filter((player) => player.coachId !== actorId)
      .map((player) => buildWithdrawalNotification(player, timeZone)),
  ]);
}
