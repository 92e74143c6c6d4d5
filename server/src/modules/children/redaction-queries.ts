import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/connection.ts';

export const REDACTION = '(removed)';

const REDACTED_COLUMNS = {
  broadcasts: ['title', 'body'],
  notifications: ['title', 'body'],
  auditEntries: ['reason'],
};

interface RedactionScope {
  parentId: string;
  childIds: string[];
  /** When the account or child was added; older text cannot be about them. */
  since: Date;
}

/** The confirmed enrolments of `childIds`, with their classes, sessions, camps, teams and matches. */
async function listRelatedIds(database: Database, childIds: string[]): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    with own_enrolments as (
      select * from enrolments where child_id = any(${childIds}::uuid[]) and start_date is not null
    ),
    own_teams as (select team_id as id from team_members where child_id = any(${childIds}::uuid[]))
    select id from own_enrolments
    union select coalesce(class_id, camp_id) from own_enrolments
    union select id from class_sessions where class_id in (select class_id from own_enrolments)
    union select id from own_teams
    union select matches.id from matches
      join own_teams on own_teams.id in (home_team_id, away_team_id)`.execute(database);
  return rows.map((row) => row.id);
}

async function redactRows(
  database: Database,
  table: keyof typeof REDACTED_COLUMNS,
  patterns: string[],
  condition: RawBuilder<unknown>,
): Promise<void> {
  const pattern = `(?<!\\w)(${patterns.join('|')})(?!\\w)`;
  const columns = REDACTED_COLUMNS[table].map((name) => sql.ref(name));
  const assignments = columns.map(
    (column) => sql`${column} = regexp_replace(${column}, ${pattern}, ${REDACTION}, 'gi')`,
  );
  await sql`
    update ${sql.table(table)} set ${sql.join(assignments)}
    where (${condition}) and concat_ws(' ', ${sql.join(columns)}) ~* ${pattern}`.execute(database);
}

/** Call it first: it waits for a batch in progress, whose notifications are then visible. */
function redactBroadcasts(database: Database, patterns: string[]): Promise<void> {
  return redactRows(database, 'broadcasts', patterns, sql`true`);
}

/** Replaces each match of `patterns` in every notification and audit reason. */
export async function redactAllText(database: Database, patterns: string[]): Promise<void> {
  await redactBroadcasts(database, patterns);
  await redactRows(database, 'notifications', patterns, sql`true`);
  await redactRows(database, 'auditEntries', patterns, sql`true`);
}

/**
 * Replaces each match of `patterns` in text about the classes, camps and teams of `childIds`. The
 * scope is narrow because a parent can enter any words as a name.
 */
export async function redactRelatedText(
  database: Database,
  patterns: string[],
  { parentId, childIds, since }: RedactionScope,
): Promise<void> {
  const relatedIds = await listRelatedIds(database, childIds);
  if (relatedIds.length === 0) return;
  const isRelated = sql`created_at >= ${since} and subject_id = any(${relatedIds}::uuid[])`;
  // A notice has no subject; it is recognised by the parent's own copy.
  const isReceivedNotice = sql`subject_id is null and (title, body) in (
    select title, body from notifications
    where user_id = ${parentId} and subject_id is null and created_at >= ${since})`;
  await redactBroadcasts(database, patterns);
  await redactRows(database, 'notifications', patterns, sql`${isRelated} or ${isReceivedNotice}`);
  await redactRows(database, 'auditEntries', patterns, isRelated);
}
