import { sql, type Insertable } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { isAfterCursor } from '../../database/cursor.ts';
import type { DB } from '../../database/tables.generated.ts';
import type { PageQuery } from '../../http/pagination.ts';

type CompetitionColumns = Insertable<DB['competitions']>;

/** Latest season and oldest age group first, with the archived competitions after all others. */
export function listCompetitions(database: Database, { cursor, limit }: PageQuery, now: Date) {
  const key = sql`archived_at is null, end_date, max_age, id`;
  return database
    .selectFrom('competitions')
    .select(['id', 'name', 'startDate', 'endDate'])
    .select([
      sql<boolean>`archived_at is not null`.as('isArchived'),
      sql<string[]>`array(
        select squad_name from teams
        where competition_id = competitions.id and squad_name is not null order by squad_name
      )`.as('squadNames'),
      sql<number>`(select count(*) from teams where competition_id = competitions.id)`.as(
        'teamCount',
      ),
      sql<number>`(
        select count(*) from matches
        where competition_id = competitions.id and status = 'scheduled' and starts_at <= ${now}
      )`.as('missingResultCount'),
    ])
    .where(isAfterCursor(cursor, { table: 'competitions', key, direction: 'desc' }))
    .orderBy(sql`archived_at is null`, 'desc')
    .orderBy('endDate', 'desc')
    .orderBy('maxAge', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
}

export function findSeasonDates(database: Database, competitionId: string) {
  return database
    .selectFrom('competitions')
    .select(['startDate', 'endDate'])
    .where('id', '=', competitionId)
    .executeTakeFirst();
}

/** Serialises the changes to one competition's teams and draw. */
export function lockCompetition(database: Database, competitionId: string) {
  return database
    .selectFrom('competitions')
    .selectAll()
    .where('id', '=', competitionId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export function insertCompetition(database: Database, columns: CompetitionColumns) {
  return database
    .insertInto('competitions')
    .values(columns)
    .returning('id')
    .executeTakeFirstOrThrow();
}

export function updateCompetitionRow(
  database: Database,
  competitionId: string,
  columns: CompetitionColumns,
) {
  return database
    .updateTable('competitions')
    .set(columns)
    .where('id', '=', competitionId)
    .returning('id')
    .executeTakeFirst();
}
