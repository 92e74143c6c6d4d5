import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { RedactionPattern } from './redaction-patterns.ts';

export const REDACTION = '(removed)';

const REDACTED_COLUMNS = {
  broadcasts: ['title', 'body'],
  notifications: ['title', 'body'],
  auditEntries: ['reason'],
};

/** The programs, classes, sessions, camps, teams and matches that `childIds` have taken part in. */
async function listRelatedIds(database: Database, childIds: string[]): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    with own_enrolments as (
      select * from enrolments where child_id = any(${childIds}::uuid[]) and start_date is not null
    ),
    own_teams as (select team_id as id from team_members where child_id = any(${childIds}::uuid[]))
    select coalesce(class_id, camp_id) as id from own_enrolments
    union select program_id from classes where id in (select class_id from own_enrolments)
    union select program_id from camps where id in (select camp_id from own_enrolments)
    union select id from class_sessions where class_id in (select class_id from own_enrolments)
    union select id from own_teams
    union select matches.id from matches
      join own_teams on own_teams.id in (home_team_id, away_team_id)`.execute(database);
  return rows.map((row) => row.id);
}

/** For each row, a regular expression of the `patterns` that are not newer than it, or null. */
function selectRowPattern(patterns: RedactionPattern[]) {
  const sources = patterns.map(
    ({ source, since }) => sql`case when created_at >= ${since} then ${source} end`,
  );
  const alternatives = sql`nullif(array_to_string(array[${sql.join(sources)}], '|'), '')`;
  return sql`('(?<!\\w)(' || ${alternatives} || ')(?!\\w)')`;
}

async function redactRows(
  database: Database,
  table: keyof typeof REDACTED_COLUMNS,
  patterns: RedactionPattern[],
  condition: RawBuilder<unknown>,
): Promise<void> {
  const pattern = selectRowPattern(patterns);
  const columns = REDACTED_COLUMNS[table].map((name) => sql.ref(name));
  const assignments = columns.map(
    (column) => sql`${column} = regexp_replace(${column}, ${pattern}, ${REDACTION}, 'g')`,
  );
  await sql`
    update ${sql.table(table)} set ${sql.join(assignments)}
    where (${condition}) and concat_ws(' ', ${sql.join(columns)}) ~ ${pattern}`.execute(database);
}

// Broadcasts are redacted first: the update waits for a batch in progress, whose notifications are
// then visible.

/** Replaces each match of `patterns` in every notification and audit reason. */
export async function redactAllText(database: Database, patterns: RedactionPattern[]) {
  await redactRows(database, 'broadcasts', patterns, sql`true`);
  await redactRows(database, 'notifications', patterns, sql`true`);
  await redactRows(database, 'auditEntries', patterns, sql`true`);
}

/** Replaces each match of `patterns` in text that staff wrote to or about the groups of `childIds`. */
export async function redactGroupText(
  database: Database,
  patterns: RedactionPattern[],
  { parentId, childIds }: { parentId: string; childIds: string[] },
): Promise<void> {
  const relatedIds = await listRelatedIds(database, childIds);
  if (relatedIds.length === 0) return;
  const isRelated = sql`subject_id = any(${relatedIds}::uuid[])`;
  const isQueuedNotice = sql`
    subject_id is null and (audience_id is null or audience_id = any(${relatedIds}::uuid[]))`;
  // A stored notice has no subject or audience; it is recognised by the parent's own copy.
  const isReceivedNotice = sql`subject_id is null and (title, body) in (
    select title, body from notifications where user_id = ${parentId} and subject_id is null)`;
  await redactRows(database, 'broadcasts', patterns, isQueuedNotice);
  await redactRows(database, 'notifications', patterns, sql`${isRelated} or ${isReceivedNotice}`);
  await redactRows(database, 'auditEntries', patterns, isRelated);
}

/** Replaces each match of `patterns` in the reasons of the audit entries about `familyId`. */
export function redactAuditReasons(
  database: Database,
  patterns: RedactionPattern[],
  familyId: string,
): Promise<void> {
  return redactRows(database, 'auditEntries', patterns, sql`family_id = ${familyId}`);
}
