import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { Discipline } from '../../database/tables.generated.ts';
import type { PageQuery } from '../../http/pagination.ts';
import { isOnRoster } from './roster-condition.ts';

// In this file, a `coachId` of null selects the records of every coach.

const CAMP_LIMIT = 5;

/** A coach's sessions are those of their classes and those that they take as a substitute. */
function selectSessionSource(database: Database, coachId: string | null) {
  const sessions = database.selectFrom('classSessions').selectAll('classSessions');
  if (coachId === null) return sessions;
  // A union uses both indexes; an OR across the two tables would scan every coach's sessions.
  return sessions
    .where(
      'classId',
      '=',
      sql<string>`any (array(select id from classes where coach_id = ${coachId}))`,
    )
    .where('substituteCoachId', 'is distinct from', coachId)
    .unionAll(sessions.where('substituteCoachId', '=', coachId));
}

function selectSessions(database: Database, coachId: string | null) {
  // The limit makes this a lookup for each session; a plain join hashes the classes of every term.
  const sessionClass = database
    .selectFrom('classes')
    .selectAll()
    .where('id', '=', sql.ref<string>('sessions.classId'))
    .where('cancelledAt', 'is', null)
    .limit(1);
  return database
    .selectFrom(selectSessionSource(database, coachId).as('sessions'))
    .crossJoinLateral(sessionClass.as('classes'));
}

export function listSessions(
  database: Database,
  coachId: string | null,
  date: string,
  { cursor, limit }: PageQuery,
) {
  const roster = sql`
    from enrolments where enrolments.class_id = classes.id and ${isOnRoster(date)}`;
  return (
    selectSessions(database, coachId)
      .select(['sessions.id', 'classes.name as className'])
      .select([
        'startTime',
        'durationMin',
        'classes.coachId',
        'substituteCoachId',
        'sessions.cancelledAt',
      ])
      // Unlike joins, these subqueries run only for the rows of the page.
      .select([
        sql<Discipline>`(select discipline from programs where id = classes.program_id)`.as(
          'discipline',
        ),
        sql<string | null>`(select name from levels where id = classes.level_id)`.as('levelName'),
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
      .execute()
  );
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
