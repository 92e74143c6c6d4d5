import { formatDateTime } from '../../display-format.ts';
import type { NewNotification } from '../notifications/create-notifications.ts';
import { getCapColour } from './match-child.ts';
import type { Selection } from './match-schemas.ts';
import type { Player } from './player-queries.ts';

/** The body names the match and then gives `detail`. */
export function buildMatchNotification(
  player: Player,
  timeZone: string,
  { userId, title, detail = '' }: { userId: string; title: string; detail?: string },
): NewNotification {
  const { squadName, opponentName, startsAt } = player;
  return {
    userId,
    category: 'events',
    title,
    body: `${squadName} v ${opponentName}, ${formatDateTime(startsAt, timeZone)}. ${detail}`.trim(),
    subject: { type: 'match', id: player.matchId },
  };
}

/** Such as "Wearing red cap 1 as goalkeeper." */
function describeSelection(player: Player, selection: Selection): string {
  const colour = getCapColour(player, selection.isGoalkeeper);
  const parts = [
    `Wearing ${colour} cap ${selection.capNumber}`,
    selection.isGoalkeeper && 'as goalkeeper',
    selection.isCaptain && 'and captaining the team',
  ];
  return `${parts.filter(Boolean).join(' ')}.`;
}

function describeSelectionChange(player: Player, selection: Selection | null) {
  const { firstName, isSheetPublished } = player;
  const previousSelection = isSheetPublished ? player.selection : null;
  if (selection) {
    const detail = describeSelection(player, selection);
    if (!previousSelection) return { title: `${firstName} is selected`, detail };
    if (detail === describeSelection(player, previousSelection)) return null;
    const hasNewCap = previousSelection.capNumber !== selection.capNumber;
    return {
      title: `${firstName}'s selection has changed`,
      detail: hasNewCap ? `${detail} It was cap ${previousSelection.capNumber}.` : detail,
    };
  }
  if (previousSelection) return { title: `${firstName} is no longer on the team sheet` };
  const isAwaitingSelection =
    !isSheetPublished && !player.isOnOpposingSheet && player.availability?.isAvailable === true;
  return isAwaitingSelection ? { title: `${firstName} isn't selected this time` } : null;
}

/** What to tell the parent when `selection` is published for `player`; empty if nothing changed. */
export function buildSelectionNotifications(
  player: Player,
  selection: Selection | null,
  timeZone: string,
): NewNotification[] {
  const change = describeSelectionChange(player, selection);
  if (!change) return [];
  return [buildMatchNotification(player, timeZone, { userId: player.parentId, ...change })];
}

/** Tells the coach that a player on a published sheet cannot play. */
export function buildWithdrawalNotification(player: Player, timeZone: string): NewNotification {
  const notification = buildMatchNotification(player, timeZone, {
    userId: player.coachId,
    title: `${player.firstName} ${player.lastName} can't play`,
    detail: 'Check the team sheet.',
  });
  return { ...notification, namedChildId: player.childId };
}
