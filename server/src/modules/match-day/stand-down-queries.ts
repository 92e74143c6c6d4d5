import type { Database } from '../../database/connection.ts';
import type { StandDownInput } from './member-schemas.ts';

export function findStandDown(database: Database, childId: string, today: string) {
  return database
    .selectFrom('standDowns')
    .select(['reason', 'note', 'endDate'])
    .where('childId', '=', childId)
    .where('endDate', '>=', today)
    .executeTakeFirst();
}

export async function upsertStandDown(database: Database, childId: string, input: StandDownInput) {
  await database
    .insertInto('standDowns')
    .values({ childId, ...input })
    .onConflict((conflict) => conflict.column('childId').doUpdateSet(input))
    .execute();
}

export function deleteStandDown(database: Database, childId: string) {
  return database
    .deleteFrom('standDowns')
    .where('childId', '=', childId)
    .returning('endDate')
    .executeTakeFirst();
}
