import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { PageQuery } from '../../http/pagination.ts';
import { isOnRoster } from './roster-condition.ts';

// In this file, a `coachId` of null selects the records of every coach.

const CAMP_LIMIT = 5;

/** A coach's sessions are those of their classes and those that they take as a substitute. */
function selectSessions(database: Database, coachId: string | null) {
  const query = database
    .selectFrom('classSessions as sessions')
    .innerJoin('classes', 'classes.id', 'sessions.classId')
    .where('classes.cancelledAt', 'is', null);
  if (coachId === null) return query;
  // A union uses both indexes; an OR across the two tables would scan every coach's sessions.
  return query.where(sql<boolean>`sessions.id in (
    select class_sessions.id from classes
    join class_sessions on class_id = classes.id where coach_id = ${coachId}
    union all
    select id from class_sessions where substitute_coach_id = ${coachId}
  )`);
}

export function listSessions(
  database: Database,
  coachId: string | null,
  date: string,
  { cursor, limit }: PageQuery,
) {
  const roster = sql`
    from enrolments where enrolments.class_id = classes.id and ${isOnRoster(date)}`;
  return selectSessions(database, coachId)
    .innerJoin('programs', 'programs.id', 'classes.programId')
    .leftJoin('levels', 'levels.id', 'classes.levelId')
    .select(['sessions.id', 'classes.name as className', 'discipline', 'levels.name as levelName'])
    .select([
      'startTime',
      'durationMin',
      'classes.coachId',
      'substituteCoachId',
      'sessions.cancelledAt',
    ])
    .select([
      sql<string>`(
        select full_name from user_profiles
        where id = coalesce(sessions.substitute_coach_id, classes.coach_id)
      )`.as('coachName'),
      sql<number>`(select count(distinct child_id) ${roster})`.as('rosterCount'),
      sql<number>`(
        select count(*) from attendance
        where class_id = classes.id and session_date = ${date} and present is not null
          and child_id in (select child_id ${roster})
      )`.as('markedCount'),
      sql<number>`(
        select count(*) from absence_reports
        where session_id = sessions.id and child_id in (select child_id ${roster})
      )`.as('reportedAbsenceCount'),
    ])
    .where('sessionDate', '=', date)
    .$if(cursor !== undefined, (query) =>
      query.where(sql<boolean>`(classes.start_time, sessions.id) > (
        select start_time, class_sessions.id from class_sessions
        join classes on classes.id = class_id where class_sessions.id = ${cursor}
      )`),
    )
    .orderBy('startTime')
    .orderBy('sessions.id')
    .limit(limit + 1)
    .execute();
}

/** For each of `dates`, whether a session runs on it. */
export async function listDays(database: Database, coachId: string | null, dates: string[]) {
  const sessionsOnDay = selectSessions(database, coachId)
    .select('sessions.id')
    .where('sessions.cancelledAt', 'is', null)
    .where('sessionDate', '=', sql<string>`days.date`)
    .limit(1);
  const { rows } = await sql<{ date: string; hasSessions: boolean }>`
    select days.date, ${sessionsOnDay} is not null as has_sessions
    from unnest(${dates}::date[]) as days (date) order by days.date`.execute(database);
  return rows;
}

export async function findNextSessionDate(
  database: Database,
  coachId: string | null,
  date: string,
) {
  const session = await selectSessions(database, coachId)
    .select('sessionDate')
    .where('sessions.cancelledAt', 'is', null)
    .where('sessionDate', '>', date)
    .orderBy('sessionDate')
    .limit(1)
    .executeTakeFirst();
  return session?.sessionDate ?? null;
}

export function listCamps(database: Database, coachId: string | null, date: string) {
  return database
    .selectFrom('camps')
    .innerJoin('programs', 'programs.id', 'camps.programId')
    .selectAll('camps')
    .select('discipline')
    .select(
      sql<number>`(
        select count(*) from enrolments where camp_id = camps.id and ${isOnRoster(sql.ref('camps.end_date'))}
      )`.as('rosterCount'),
    )
    .where('endDate', '>=', date)
    .where('cancelledAt', 'is', null)
    .where('camps.archivedAt', 'is', null)
    .$if(coachId !== null, (query) => query.where('coachId', '=', coachId))
    .orderBy('endDate')
    .orderBy('camps.id')
    .limit(CAMP_LIMIT)
    .execute();
}
