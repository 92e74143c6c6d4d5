import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { UserContext } from '../../context.ts';
import { requireFound } from '../../http/problem.ts';

/** One of the school's teams, and how the user relates to it. */
export interface TeamAccess {
  teamId: string;
  /** True for the team's coach and for an administrator. */
  canManage: boolean;
  /** The user's children who are current members or were on a published sheet of the team. */
  ownChildren: { id: string; firstName: string; lastName: string }[];
}

/** The school's teams among `teamIds` that the user manages or has a child in. */
async function listTeamAccess(
  { database, user }: UserContext,
  teamIds: string[],
): Promise<TeamAccess[]> {
  const teams = await database
    .selectFrom('teams')
    .select(['id as teamId', 'coachId'])
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('children')
          .select(['children.id', 'firstName', 'lastName'])
          .where('parentId', '=', user.id)
          .where(({ or, exists, selectFrom }) =>
            or([
              exists(
                selectFrom('teamMembers')
                  .whereRef('childId', '=', 'children.id')
                  .whereRef('teamId', '=', 'teams.id')
                  .where('endedAt', 'is', null),
              ),
              exists(
                selectFrom('teamSheetPlayers as players')
                  .innerJoin('teamSheets as sheets', (join) =>
                    join
                      .onRef('sheets.matchId', '=', 'players.matchId')
                      .onRef('sheets.teamId', '=', 'players.teamId'),
                  )
                  .whereRef('players.childId', '=', 'children.id')
                  .whereRef('players.teamId', '=', 'teams.id')
                  .where('publishedAt', 'is not', null),
              ),
            ]),
          )
          .orderBy('dob'),
      ).as('ownChildren'),
    )
    .where('id', 'in', teamIds)
    .where('coachId', 'is not', null)
    .execute();
  return teams
    .map(({ coachId, ...team }) => ({
      ...team,
      canManage: user.role === 'admin' || (user.role === 'coach' && coachId === user.id),
    }))
    .filter((team) => team.canManage || team.ownChildren.length > 0);
}

/** Throws `not_found` unless the user manages the team or has a child in it. */
export async function requireTeamAccess(context: UserContext, teamId: string) {
  const [access] = await listTeamAccess(context, [teamId]);
  return requireFound(access, 'team');
}

/** Throws `not_found` unless the user manages the team. */
export async function requireManagedTeam(context: UserContext, teamId: string) {
  const access = await requireTeamAccess(context, teamId);
  return requireFound(access.canManage ? access : null, 'team');
}

/**
 * Throws `not_found` unless the user is an administrator or has access to a team in the match.
 * `teams` has two entries when two of the school's teams play each other.
 */
export async function requireMatchAccess(context: UserContext, matchId: string) {
  const match = requireFound(
    await context.database
      .selectFrom('matches')
      .selectAll()
      .where('id', '=', matchId)
      .executeTakeFirst(),
    'match',
  );
  const teamIds = [match.homeTeamId, match.awayTeamId].filter((teamId) => teamId !== null);
  const teams = await listTeamAccess(context, teamIds);
  const canManage = context.user.role === 'admin' || teams.some((team) => team.canManage);
  return requireFound(canManage || teams.length > 0 ? { match, teams, canManage } : null, 'match');
}

export type MatchAccess = Awaited<ReturnType<typeof requireMatchAccess>>;
