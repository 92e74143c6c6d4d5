import { sql, type Insertable } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { isLatestMark } from '../../database/latest-mark.ts';
import type { Attendance, Discipline } from '../../database/tables.generated.ts';
import { hasMedicalNotes } from '../children/has-medical-notes.ts';
import { isOnRoster } from './roster-condition.ts';

interface Session {
  id: string;
  classId: string;
  sessionDate: string;
  discipline: Discipline;
}

export function findSession(database: Database, sessionId: string) {
  return database
    .selectFrom('classSessions as sessions')
    .innerJoin('classes', 'classes.id', 'sessions.classId')
    .innerJoin('programs', 'programs.id', 'classes.programId')
    .select(['sessions.id', 'classId', 'sessionDate', 'substituteCoachId', 'discipline'])
    .select(['classes.name as className', 'levelId', 'coachId', 'startTime'])
    .select(
      sql<boolean>`coalesce(sessions.cancelled_at, classes.cancelled_at) is not null`.as(
        'isCancelled',
      ),
    )
    .where('sessions.id', '=', sessionId)
    .executeTakeFirst();
}

export function listClassSessions(database: Database, classId: string) {
  return database
    .selectFrom('classSessions')
    .select(['id', 'sessionDate', 'substituteCoachId'])
    .select(sql<boolean>`cancelled_at is not null`.as('isCancelled'))
    .where('classId', '=', classId)
    .orderBy('sessionDate')
    .execute();
}

export function findCamp(database: Database, campId: string) {
  return database
    .selectFrom('camps')
    .innerJoin('programs', 'programs.id', 'camps.programId')
    .selectAll('camps')
    .select('discipline')
    .where('camps.id', '=', campId)
    .executeTakeFirst();
}

function selectRosterChildren(
  database: Database,
  column: 'classId' | 'campId',
  offeringId: string,
  date: string,
) {
  return database
    .selectFrom('children')
    .select(['children.id', 'firstName', 'lastName', 'dob'])
    .select(hasMedicalNotes.as('hasMedicalNotes'))
    .where('children.id', 'in', (eb) =>
      eb
        .selectFrom('enrolments')
        .select('childId')
        .where(column, '=', offeringId)
        .where(isOnRoster(date)),
    )
    .orderBy('firstName')
    .orderBy('lastName')
    .orderBy('children.id');
}

export function listCampChildren(database: Database, camp: { id: string; endDate: string }) {
  return selectRosterChildren(database, 'campId', camp.id, camp.endDate).execute();
}

/** The child's first session of this class, and they have never attended the discipline before. */
function isFirstSession({ classId, sessionDate, discipline }: Session) {
  return sql<boolean>`not exists (
    select from class_sessions earlier
    join enrolments on enrolments.class_id = earlier.class_id and enrolments.child_id = children.id
    where earlier.class_id = ${classId} and earlier.session_date < ${sessionDate}
      and earlier.cancelled_at is null and ${isOnRoster(sql.ref('earlier.session_date'))}
  ) and not exists (
    select from attendance
    join classes on classes.id = attendance.class_id
    join programs on programs.id = classes.program_id
    where child_id = children.id and present and session_date < ${sessionDate}
      and discipline = ${discipline}
  )`;
}

export function listSessionChildren(database: Database, session: Session) {
  return selectRosterChildren(database, 'classId', session.classId, session.sessionDate)
    .select([
      sql<boolean | null>`(
        select present from attendance
        where class_id = ${session.classId} and session_date = ${session.sessionDate}
          and child_id = children.id
      )`.as('present'),
      sql<boolean>`exists (
        select from absence_reports where session_id = ${session.id} and child_id = children.id
      )`.as('isReportedAbsent'),
      isFirstSession(session).as('isFirstSession'),
    ])
    .execute();
}

/** The lock keeps the child from being deleted before their mark is stored. */
export function lockSessionChild(database: Database, session: Session, childId: string) {
  return selectRosterChildren(database, 'classId', session.classId, session.sessionDate)
    .where('children.id', '=', childId)
    .forKeyShare('children')
    .executeTakeFirst();
}

export async function upsertAttendance(
  database: Database,
  row: Insertable<Attendance>,
  now: Date,
): Promise<void> {
  await database
    .insertInto('attendance')
    .values(row)
    .onConflict((conflict) =>
      conflict
        .columns(['classId', 'sessionDate', 'childId'])
        .doUpdateSet(({ ref }) => ({
          present: ref('excluded.present'),
          markedBy: ref('excluded.markedBy'),
          markedAt: ref('excluded.markedAt'),
        }))
        .where(isLatestMark('attendance', now)),
    )
    .execute();
}
