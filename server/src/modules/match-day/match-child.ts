import { getSide, isReplyOpen } from './match-rules.ts';
import type { MatchChild } from './match-schemas.ts';
import type { Player } from './player-queries.ts';

export function getCapColour(player: Player, isGoalkeeper: boolean): MatchChild['capColour'] {
  if (isGoalkeeper) return 'red';
  return getSide(player, player.teamId) === 'home' ? 'white' : 'blue';
}

/** `player` as the parent sees it, which hides a draft selection. */
export function toMatchChild(player: Player, now: Date): MatchChild {
  const selection = player.isSheetPublished ? player.selection : null;
  return {
    ...player,
    selection,
    capColour: getCapColour(player, selection?.isGoalkeeper ?? false),
    canReply: player.isMember && player.standDownEndDate === null && isReplyOpen(player, now),
  };
}

/**
 * One row for each child of `parentId`. For a child in both teams of a match, it is the row of the
 * team that has published the child's selection.
 */
export function listOwnPlayers(players: Player[], parentId: string): Player[] {
  const playerByChildId = new Map<string, Player>();
  for (const player of players.filter((player) => player.parentId === parentId)) {
    const isSelected = player.isSheetPublished && player.selection !== null;
    if (isSelected || (player.isMember && !playerByChildId.has(player.childId))) {
      playerByChildId.set(player.childId, player);
    }
  }
  return [...playerByChildId.values()];
}
