import type { Database } from '../../database/connection.ts';

/** The sessions of the class, each with whether `childId` is reported absent from it. */
export function listChildSessions(database: Database, classId: string, childId: string) {
  return database
    .selectFrom('classSessions')
    .leftJoin('absenceReports', (join) =>
      join.onRef('sessionId', '=', 'classSessions.id').on('childId', '=', childId),
    )
    .select(['id', 'sessionDate as date'])
    .select((eb) => [
      eb('cancelledAt', 'is not', null).$castTo<boolean>().as('isCancelled'),
      eb('childId', 'is not', null).$castTo<boolean>().as('isAbsenceReported'),
    ])
    .where('classId', '=', classId)
    .orderBy('sessionDate')
    .execute();
}

export async function insertAbsenceReport(
  database: Database,
  values: { sessionId: string; childId: string; createdAt: Date },
): Promise<void> {
  await database
    .insertInto('absenceReports')
    .values(values)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteAbsenceReport(database: Database, sessionId: string, childId: string) {
  await database
    .deleteFrom('absenceReports')
    .where('sessionId', '=', sessionId)
    .where('childId', '=', childId)
    .execute();
}
