import { sql, type Updateable } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { DB } from '../../database/tables.generated.ts';

export interface SessionKey {
  classId: string;
  sessionDate: string;
}

const isMarked = sql<boolean>`exists (
  select from attendance
  where attendance.class_id = class_sessions.class_id
    and attendance.session_date = class_sessions.session_date
)`;

/** Two array parameters hold any number of sessions. */
function selectSessionKeys(sessions: SessionKey[]) {
  const classIds = sessions.map((session) => session.classId);
  const dates = sessions.map((session) => session.sessionDate);
  return sql`select * from unnest(${classIds}::uuid[], ${dates}::date[])`;
}

export function listClassSessions(database: Database, classId: string) {
  return database
    .selectFrom('classSessions')
    .leftJoin('userProfiles', 'userProfiles.id', 'classSessions.substituteCoachId')
    .selectAll('classSessions')
    .select(['fullName as substituteCoachName', isMarked.as('isMarked')])
    .where('classId', '=', classId)
    .orderBy('sessionDate')
    .execute();
}

export function findSession(database: Database, sessionId: string) {
  return database
    .selectFrom('classSessions')
    .selectAll()
    .select(isMarked.as('isMarked'))
    .where('id', '=', sessionId)
    .executeTakeFirst();
}

export async function updateSessionRow(
  database: Database,
  sessionId: string,
  values: Updateable<DB['classSessions']>,
) {
  await database.updateTable('classSessions').set(values).where('id', '=', sessionId).execute();
}

/** Inserts the sessions that do not exist yet, and returns them. */
export function insertSessions(database: Database, sessions: SessionKey[]): Promise<SessionKey[]> {
  return database
    .insertInto('classSessions')
    .columns(['classId', 'sessionDate'])
    .expression(selectSessionKeys(sessions))
    .onConflict((conflict) => conflict.doNothing())
    .returning(['classId', 'sessionDate'])
    .execute();
}

/** Deletes those of `sessions` that have no attendance, and counts the others. */
export async function deleteUnmarkedSessions(database: Database, sessions: SessionKey[]) {
  const isListed = sql<boolean>`(class_id, session_date) in (${selectSessionKeys(sessions)})`;
  // The lock waits for attendance that is being written, so that the delete sees it.
  const existingSessions = await database
    .selectFrom('classSessions')
    .select('id')
    .where(isListed)
    .forUpdate()
    .execute();
  const removedSessions = await database
    .deleteFrom('classSessions')
    .where(isListed)
    .where((eb) => eb.not(isMarked))
    .returning(['classId', 'sessionDate', 'cancelledAt'])
    .execute();
  return { removedSessions, keptCount: existingSessions.length - removedSessions.length };
}

export async function cancelSessionsFrom(
  database: Database,
  classId: string,
  fromDate: string,
  now: Date,
) {
  await database
    .updateTable('classSessions')
    .set({ cancelledAt: now })
    .where('classId', '=', classId)
    .where('sessionDate', '>=', fromDate)
    .where('cancelledAt', 'is', null)
    .where((eb) => eb.not(isMarked))
    .execute();
}
