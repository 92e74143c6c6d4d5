import type { Insertable, Updateable } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/connection.ts';
import type { DB } from '../../database/tables.generated.ts';

export function listPrograms(database: Database) {
  return database
    .selectFrom('programs')
    .select(['id', 'name', 'discipline', 'stream', 'description', 'isTaxable'])
    .select((eb) => [
      eb('archivedAt', 'is not', null).$castTo<boolean>().as('isArchived'),
      jsonArrayFrom(
        eb
          .selectFrom('levels')
          .select((eb) => [
            'levels.id',
            'levels.name',
            eb('levels.archivedAt', 'is not', null).$castTo<boolean>().as('isArchived'),
            jsonArrayFrom(
              eb
                .selectFrom('skills')
                .select(['skills.id', 'skills.name'])
                .whereRef('skills.levelId', '=', 'levels.id')
                .where('skills.archivedAt', 'is', null)
                .orderBy('skills.order'),
            ).as('skills'),
          ])
          .whereRef('levels.programId', '=', 'programs.id')
          .orderBy('levels.order'),
      ).as('levels'),
    ])
    .orderBy((eb) => eb('discipline', '!=', 'water_polo'))
    .orderBy('discipline')
    .orderBy('name')
    .execute();
}

export function lockProgram(database: Database, programId: string) {
  return database
    .selectFrom('programs')
    .selectAll()
    .where('id', '=', programId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Returns undefined if `values.id` is in use. */
export function insertProgram(database: Database, values: Insertable<DB['programs']>) {
  return database
    .insertInto('programs')
    .values(values)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
}

export async function updateProgramRow(
  database: Database,
  programId: string,
  values: Updateable<DB['programs']>,
) {
  await database.updateTable('programs').set(values).where('id', '=', programId).execute();
}

/** True if a child has ever enrolled in, or been assessed in, the program. */
export async function hasProgramHistory(database: Database, programId: string): Promise<boolean> {
  const { hasHistory } = await database
    .selectNoFrom((eb) =>
      eb
        .or([
          eb.exists(
            eb
              .selectFrom('enrolments')
              .innerJoin('classes', 'classes.id', 'enrolments.classId')
              .where('programId', '=', programId),
          ),
          eb.exists(
            eb
              .selectFrom('enrolments')
              .innerJoin('camps', 'camps.id', 'enrolments.campId')
              .where('programId', '=', programId),
          ),
          eb.exists(
            eb
              .selectFrom('assessments')
              .innerJoin('levels', 'levels.id', 'assessments.levelId')
              .where('programId', '=', programId),
          ),
        ])
        .as('hasHistory'),
    )
    .executeTakeFirstOrThrow();
  return Boolean(hasHistory);
}
