import type { z } from 'zod';
import type { UserContext } from '../../context.ts';
import { requireMatchAccess, type MatchAccess } from '../water-polo/access.ts';
import { getScoredMatch, listCorrections, listEvents, listSheetCaps } from './queries.ts';
import { isShootoutRequired } from './result.ts';
import type { scoringSchema } from './schemas.ts';

type Scoring = z.input<typeof scoringSchema>;

/** A name is visible to the team's staff and to the child's parent. A draft sheet, to staff only. */
async function listVisibleCaps({ database, user }: UserContext, { match, teams }: MatchAccess) {
  const managedTeamIds = teams.filter((team) => team.canManage).map((team) => team.teamId);
  const caps = await listSheetCaps(database, match.id);
  return caps
    .filter((cap) => cap.publishedAt !== null || managedTeamIds.includes(cap.teamId))
    .map((cap): Scoring['caps'][number] => {
      const isOwnChild = cap.parentId === user.id;
      const isNamed = cap.firstName !== null && (isOwnChild || managedTeamIds.includes(cap.teamId));
      return {
        ...cap,
        side: cap.teamId === match.homeTeamId ? 'home' : 'away',
        isOwnChild,
        fullName: isNamed ? `${cap.firstName} ${cap.lastName}` : null,
      };
    });
}

export async function getScoring(context: UserContext, matchId: string): Promise<Scoring> {
  const { database } = context;
  const access = await requireMatchAccess(context, matchId);
  const { canManage } = access;
  const match = await getScoredMatch(database, matchId);
  const { deviceId, scorerName } = match;
  return {
    match,
    rules: { ...match, isShootoutRequired: isShootoutRequired(match) },
    canManage,
    currentPeriod: match.currentPeriod ?? 1,
    updatedAt: match.updatedAt,
    scorer: canManage && deviceId ? { deviceId, fullName: scorerName } : null,
    caps: await listVisibleCaps(context, access),
    events: await listEvents(database, matchId),
    corrections: canManage ? await listCorrections(database, matchId) : [],
  };
}
