import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { isAfterCursor } from '../../database/cursor.ts';
import type { PageQuery } from '../../http/pagination.ts';

/** Newest first. */
export function listAuditEntries(database: Database, { cursor, limit }: PageQuery) {
  const key = sql`audit_entries.created_at, audit_entries.id`;
  return database
    .selectFrom('auditEntries')
    .leftJoin('userProfiles as actors', 'actors.id', 'auditEntries.actorId')
    .leftJoin('userProfiles as families', 'families.id', 'auditEntries.familyId')
    .selectAll('auditEntries')
    .select(['actors.fullName as actorName', 'families.fullName as familyName'])
    .where(isAfterCursor(cursor, { table: 'auditEntries', key, direction: 'desc' }))
    .orderBy('auditEntries.createdAt', 'desc')
    .orderBy('auditEntries.id', 'desc')
    .limit(limit + 1)
    .execute();
}
