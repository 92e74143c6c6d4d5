import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/connection.ts';
import { hasMedicalNotes } from '../children/has-medical-notes.ts';
import { countLoggedGoals } from '../water-polo/match-summary-queries.ts';

export interface MatchTeamKey {
  matchId: string;
  teamId: string;
}

/**
 * One row for each match of a school team and each child who is a current member or on its sheet.
 * Rows hold draft selections and other families' children, so callers filter for the user.
 */
export function selectPlayers(database: Database, timeZone: string) {
  const matchDate = sql<string>`(matches.starts_at at time zone ${timeZone})::date`;
  return database
    .selectFrom('teamMembers')
    .innerJoin('children', 'children.id', 'teamMembers.childId')
    .innerJoin('teams', 'teams.id', 'teamMembers.teamId')
    .innerJoin('matches', (join) =>
      join.on(sql<boolean>`teams.id in (matches.home_team_id, matches.away_team_id)`),
    )
    .leftJoin('teamSheets', (join) =>
      join
        .onRef('teamSheets.matchId', '=', 'matches.id')
        .onRef('teamSheets.teamId', '=', 'teams.id'),
    )
    .leftJoin('teamSheetPlayers as entries', (join) =>
      join.onRef('entries.matchId', '=', 'matches.id').onRef('entries.childId', '=', 'children.id'),
    )
    .leftJoin('standDowns', (join) =>
      join
        .onRef('standDowns.childId', '=', 'children.id')
        .on('standDowns.endDate', '>=', matchDate),
    )
    .select(['children.id as childId', 'firstName', 'lastName', 'dob', 'parentId'])
    .select(['teams.id as teamId', 'teams.squadName', 'teams.coachId'])
    .select(['matches.id as matchId', 'matches.status', 'matches.startsAt', 'matches.homeTeamId'])
    .select((eb) => [
      'standDowns.endDate as standDownEndDate',
      hasMedicalNotes.as('hasMedicalNotes'),
      sql<boolean>`team_members.ended_at is null`.as('isMember'),
      sql<boolean>`team_sheets.published_at is not null`.as('isSheetPublished'),
      sql<boolean>`coalesce(entries.team_id <> teams.id, false)`.as('isOnOpposingSheet'),
      jsonObjectFrom(
        eb
          .selectFrom('teamSheetPlayers as own')
          .select(['own.capNumber', 'own.isGoalkeeper', 'own.isCaptain'])
          .whereRef('own.matchId', '=', 'matches.id')
          .whereRef('own.teamId', '=', 'teams.id')
          .whereRef('own.childId', '=', 'children.id'),
      ).as('selection'),
      jsonObjectFrom(
        eb
          .selectFrom('matchAvailabilities as replies')
          .select(['replies.isAvailable', 'replies.reason'])
          .select(sql<boolean>`takes_bus and matches.bus_departs_at is not null`.as('takesBus'))
          .whereRef('replies.matchId', '=', 'matches.id')
          .whereRef('replies.childId', '=', 'children.id'),
      ).as('availability'),
      eb
        .selectFrom('teams as opponents')
        .select((eb) => eb.fn.coalesce('opponents.squadName', 'opponents.name').as('name'))
        .where(sql<boolean>`opponents.id in (matches.home_team_id, matches.away_team_id)`)
        .whereRef('opponents.id', '<>', 'teams.id')
        .$asScalar()
        .$notNull()
        .as('opponentName'),
    ])
    .where('teams.squadName', 'is not', null)
    .where('matches.status', '<>', 'bye')
    .where((eb) =>
      eb.or([eb('teamMembers.endedAt', 'is', null), eb('entries.teamId', '=', eb.ref('teams.id'))]),
    )
    .$narrowType<{ squadName: string; coachId: string }>();
}

export type Player = Awaited<ReturnType<ReturnType<typeof selectPlayers>['execute']>>[number];

/** The players of both school teams in `matchId`, in name order, with their roll marks. */
export function listMatchPlayers(database: Database, timeZone: string, matchId: string) {
  return selectPlayers(database, timeZone)
    .leftJoin('matchAttendance as marks', (join) =>
      join.onRef('marks.matchId', '=', 'matches.id').onRef('marks.childId', '=', 'children.id'),
    )
    .select('marks.isPresent')
    .where('matches.id', '=', matchId)
    .orderBy('firstName')
    .orderBy('lastName')
    .execute();
}

/** For each child of `parentId`, the live match, if any, and the earliest scheduled one. */
export function listNextMatchPlayers(
  database: Database,
  timeZone: string,
  filter: { parentId: string; liveSince: Date; scheduledSince: Date },
) {
  return selectPlayers(database, timeZone)
    .innerJoin('competitions', 'competitions.id', 'matches.competitionId')
    .distinctOn(['children.id', 'matches.status'])
    .select(['matches.round', 'matches.stage', 'matches.arrivesAt'])
    .select([
      countLoggedGoals('home').as('homeGoalCount'),
      countLoggedGoals('away').as('awayGoalCount'),
    ])
    .where('parentId', '=', filter.parentId)
    .where('teamMembers.endedAt', 'is', null)
    .where('competitions.archivedAt', 'is', null)
    .where('matches.startsAt', '>', filter.liveSince)
    .where((eb) =>
      eb.or([
        eb('matches.status', '=', 'live'),
        eb('matches.status', '=', 'scheduled').and('matches.startsAt', '>', filter.scheduledSince),
      ]),
    )
    .orderBy('children.id')
    .orderBy('matches.status')
    .orderBy('matches.startsAt')
    .orderBy(
      sql`(entries.team_id = teams.id and team_sheets.published_at is not null) is true`,
      'desc',
    )
    .orderBy('teams.squadName')
    .execute();
}

/** The members without a reply, a stand-down or a reminder, in matches that start in the range. */
export function listUnremindedPlayers(
  database: Database,
  timeZone: string,
  range: { start: Date; end: Date },
) {
  return selectPlayers(database, timeZone)
    .innerJoin('competitions', 'competitions.id', 'matches.competitionId')
    .distinctOn(['matches.id', 'children.id'])
    .where('matches.status', '=', 'scheduled')
    .where('matches.startsAt', '>', range.start)
    .where('matches.startsAt', '<=', range.end)
    .where('competitions.archivedAt', 'is', null)
    .where('teamMembers.endedAt', 'is', null)
    .where('standDowns.childId', 'is', null)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('matchAvailabilities as replies')
            .whereRef('replies.matchId', '=', 'matches.id')
            .whereRef('replies.childId', '=', 'children.id'),
        ),
      ),
    )
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('matchReminders as reminders')
            .whereRef('reminders.matchId', '=', 'matches.id')
            .whereRef('reminders.childId', '=', 'children.id')
            .whereRef('reminders.startsAt', '=', 'matches.startsAt'),
        ),
      ),
    )
    .orderBy('matches.id')
    .orderBy('children.id')
    .execute();
}

/** The sheet entries of `childIds`, in matches not yet played, of former or stood-down members. */
export function listIneligibleSelections(
  database: Database,
  timeZone: string,
  filter: { childIds: string[]; now: Date },
) {
  return selectPlayers(database, timeZone)
    .where('children.id', '=', sql<string>`any(${filter.childIds}::uuid[])`)
    .whereRef('entries.teamId', '=', 'teams.id')
    .where((eb) =>
      eb.or([
        eb('matches.status', '=', 'postponed'),
        eb('matches.status', '=', 'scheduled').and('matches.startsAt', '>', filter.now),
      ]),
    )
    .where((eb) =>
      eb.or([eb('teamMembers.endedAt', 'is not', null), eb('standDowns.childId', 'is not', null)]),
    )
    .execute();
}
