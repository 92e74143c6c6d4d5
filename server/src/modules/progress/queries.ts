import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/connection.ts';
import { HELD_STATUSES } from '../../database/enrolment-statuses.ts';
import { GOAL_EVENT_TYPES } from '../water-polo/match-summary-queries.ts';

export function listOwnChildren(database: Database, parentId: string) {
  return database
    .selectFrom('children')
    .selectAll()
    .where('parentId', '=', parentId)
    .orderBy('dob')
    .orderBy('firstName')
    .execute();
}

/** Oldest first. */
export function listAssessments(database: Database, childId: string) {
  return database
    .selectFrom('assessments')
    .innerJoin('levels', 'levels.id', 'assessments.levelId')
    .innerJoin('programs', 'programs.id', 'levels.programId')
    .leftJoin('userProfiles as coaches', 'coaches.id', 'assessments.coachId')
    .select(['assessments.id', 'discipline', 'note', 'promotedToLevelId', 'assessments.createdAt'])
    .select('coaches.fullName as coachName')
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('assessmentSkills')
          .select(['skillId', 'isAchieved'])
          .whereRef('assessmentId', '=', 'assessments.id'),
      ).as('skillChanges'),
    )
    .where('childId', '=', childId)
    .orderBy('sequence')
    .execute();
}

export type Assessment = Awaited<ReturnType<typeof listAssessments>>[number];

/** A session that was cancelled after it was marked does not count. */
export function listAttendanceCounts(database: Database, childId: string) {
  return database
    .selectFrom('attendance')
    .innerJoin('classSessions as sessions', (join) =>
      join
        .onRef('sessions.classId', '=', 'attendance.classId')
        .onRef('sessions.sessionDate', '=', 'attendance.sessionDate'),
    )
    .innerJoin('classes', 'classes.id', 'attendance.classId')
    .innerJoin('programs', 'programs.id', 'classes.programId')
    .select('discipline')
    .select(sql<number>`count(*) filter (where present)`.as('presentCount'))
    .select(sql<number>`count(*)`.as('markedCount'))
    .where('childId', '=', childId)
    .where('present', 'is not', null)
    .where('sessions.cancelledAt', 'is', null)
    .groupBy('discipline')
    .execute();
}

/** The classes in which the children hold a spot. */
export function listEnrolledClasses(database: Database, childIds: string[]) {
  return database
    .selectFrom('enrolments')
    .innerJoin('classes', 'classes.id', 'enrolments.classId')
    .innerJoin('programs', 'programs.id', 'classes.programId')
    .select(['childId', 'discipline', 'classes.levelId'])
    .where(sql<boolean>`child_id = any(${childIds}::uuid[])`)
    .where('status', 'in', HELD_STATUSES)
    .where('enrolments.startDate', 'is not', null)
    .execute();
}

/** The child's current teams, latest season first, with the child's goals in finished matches. */
export function listTeams(database: Database, childId: string) {
  return database
    .selectFrom('teamMembers')
    .innerJoin('teams', 'teams.id', 'teamMembers.teamId')
    .innerJoin('competitions', 'competitions.id', 'teams.competitionId')
    .select(['teams.id', 'competitions.name as competitionName', 'competitions.endDate'])
    .select(sql<string>`coalesce(teams.squad_name, teams.name)`.as('name'))
    .select(
      sql<number>`(
        select count(*) from team_sheet_players players
        join matches on matches.id = players.match_id and matches.status = 'final'
        join match_events events on events.match_id = matches.id
          and events.cap_number = players.cap_number
          and (events.side = 'home') = (matches.home_team_id = players.team_id)
        where players.child_id = team_members.child_id and players.team_id = teams.id
          and not events.is_deleted and events.type in (${sql.join(GOAL_EVENT_TYPES)})
      )`.as('goalCount'),
    )
    .where('childId', '=', childId)
    .where('endedAt', 'is', null)
    .where('competitions.archivedAt', 'is', null)
    .orderBy('competitions.startDate', 'desc')
    .orderBy('teams.squadName')
    .execute();
}
