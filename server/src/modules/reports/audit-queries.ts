import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { PageQuery } from '../../http/pagination.ts';

/** Newest first. */
export function listAuditEntries(database: Database, { cursor, limit }: PageQuery) {
  let query = database
    .selectFrom('auditEntries as entries')
    .leftJoin('userProfiles as actors', 'actors.id', 'entries.actorId')
    .leftJoin('userProfiles as families', 'families.id', 'entries.familyId')
    .selectAll('entries')
    .select(['actors.fullName as actorName', 'families.fullName as familyName']);
  if (cursor) {
    query = query.where(sql<boolean>`
      (entries.created_at, entries.id) < (select created_at, id from audit_entries where id = ${cursor})`);
  }
  return query
    .orderBy('entries.createdAt', 'desc')
    .orderBy('entries.id', 'desc')
    .limit(limit + 1)
    .execute();
}
