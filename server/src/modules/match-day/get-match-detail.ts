import type { z } from 'zod';
import type { UserContext } from '../../context.ts';
import { addMilliseconds } from '../../time/clock.ts';
import { requireMatchAccess, type MatchAccess } from '../water-polo/access.ts';
import { getDisplayName } from '../water-polo/match-summary.ts';
import { listOwnPlayers, toMatchChild } from './match-child.ts';
import { getMatchWithSheets } from './match-queries.ts';
import {
  getSheetStatus,
  getSide,
  isRollOpen,
  isSheetEditable,
  MATCH_DURATION_MS,
} from './match-rules.ts';
import type { matchDetailSchema, MatchSquad } from './match-schemas.ts';
import { listMatchPlayers, type Player } from './player-queries.ts';

type MatchDetail = z.input<typeof matchDetailSchema>;

/** A child booked on the bus is expected even when not selected, so that nobody is left behind. */
function isExpected({ availability, selection, isSheetPublished, standDownEndDate }: Player) {
  if (availability?.isAvailable === false) return false;
  if (availability?.takesBus) return true;
  return isSheetPublished ? selection !== null : standDownEndDate === null;
}

function listManagedSquads(
  { teams }: MatchAccess,
  match: Awaited<ReturnType<typeof getMatchWithSheets>>,
  players: Awaited<ReturnType<typeof listMatchPlayers>>,
): MatchSquad[] {
  if (match.awayTeam === null) return [];
  return [match.homeTeam, match.awayTeam]
    .filter((team) => teams.some((access) => access.teamId === team.id && access.canManage))
    .map((team) => ({
      teamId: team.id,
      squadName: getDisplayName(team),
      side: getSide(match, team.id),
      sheetStatus: getSheetStatus(match.sheets, team.id),
      players: players
        .filter((player) => player.teamId === team.id)
        .map((player) => ({ ...player, isExpected: isExpected(player) })),
    }));
}

function getActions(context: UserContext, { match, teams, canManage }: MatchAccess) {
  const managesTeam = teams.some((team) => team.canManage);
  const isPlayable = ['scheduled', 'live', 'final'].includes(match.status);
  return {
    canEditSheet: managesTeam && isSheetEditable(match),
    canMarkRoll: managesTeam && isPlayable && isRollOpen(match, context),
    canScore: managesTeam && (match.status === 'scheduled' || match.status === 'live'),
    canEnterResult: canManage && (isPlayable || match.status === 'forfeit'),
    canEditMatch: context.user.role === 'admin',
  };
}

export async function getMatchDetail(context: UserContext, matchId: string): Promise<MatchDetail> {
  const { database, timeZone, user, now } = context;
  const access = await requireMatchAccess(context, matchId);
  const match = await getMatchWithSheets(database, matchId);
  const players = await listMatchPlayers(database, timeZone, matchId);

  const children = listOwnPlayers(players, user.id).map((player) => toMatchChild(player, now));
  const squads = listManagedSquads(access, match, players);
  const ownTeam = squads[0] ?? children[0] ?? access.teams[0];
  return {
    ...match,
    endsAt: addMilliseconds(match.startsAt, MATCH_DURATION_MS),
    ownSide: ownTeam ? getSide(match, ownTeam.teamId) : null,
    children,
    squads,
    actions: getActions(context, access),
  };
}
