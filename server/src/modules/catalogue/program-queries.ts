import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/connection.ts';

export function listPrograms(database: Database) {
  return database
    .selectFrom('programs')
    .select(['id', 'name', 'discipline'])
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('levels')
          .select(['levels.id', 'levels.name'])
          .whereRef('levels.programId', '=', 'programs.id')
          .where('levels.archivedAt', 'is', null)
          .orderBy('levels.order'),
      ).as('levels'),
    )
    .where('archivedAt', 'is', null)
    .orderBy('stream')
    .orderBy('name')
    .execute();
}
