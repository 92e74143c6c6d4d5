import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';

const REDACTION = '(removed)';

export function findContactDetails(database: Database, userId: string) {
  return database
    .selectFrom('userProfiles')
    .select(['email', 'fullName', 'mobile', 'emergencyName', 'emergencyPhone'])
    .where('id', '=', userId)
    .executeTakeFirst();
}

export function listChildNames(database: Database, parentId: string) {
  return database
    .selectFrom('children')
    .select(['firstName', 'lastName'])
    .where('parentId', '=', parentId)
    .execute();
}

/** The family's children and enrolments, and their classes, sessions, camps, teams and matches. */
export async function listRelatedIds(database: Database, parentId: string): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    with own_children as (select id from children where parent_id = ${parentId}),
    own_enrolments as (select * from enrolments where child_id in (select id from own_children)),
    own_teams as (
      select team_id as id from team_members where child_id in (select id from own_children)
    )
    select id from own_children
    union select id from own_enrolments
    union select coalesce(class_id, camp_id) from own_enrolments
    union select id from class_sessions where class_id in (select class_id from own_enrolments)
    union select id from own_teams
    union select matches.id from matches
      join own_teams on own_teams.id in (home_team_id, away_team_id)`.execute(database);
  return rows.map((row) => row.id);
}

export async function hasChangedRole(database: Database, userId: string): Promise<boolean> {
  const entry = await database
    .selectFrom('auditEntries')
    .select('id')
    .where('subjectId', '=', userId)
    .where('action', '=', 'role_change')
    .limit(1)
    .executeTakeFirst();
  return entry !== undefined;
}

export async function eraseAuditReasons(database: Database, familyId: string): Promise<void> {
  await database
    .updateTable('auditEntries')
    .set({ reason: REDACTION })
    .where('familyId', '=', familyId)
    .execute();
}

const REDACTED_COLUMNS = {
  notifications: ['title', 'body'],
  broadcasts: ['title', 'body'],
  auditEntries: ['summary', 'reason'],
};

/** Replaces each match of `pattern` in the rows about `subjectIds`, or in every row if it is null. */
export async function redactText(database: Database, pattern: string, subjectIds: string[] | null) {
  const isInScope = subjectIds ? sql`subject_id = any(${subjectIds}::uuid[])` : sql`true`;
  for (const [table, columnNames] of Object.entries(REDACTED_COLUMNS)) {
    const columns = columnNames.map((name) => sql.ref(name));
    const assignments = columns.map(
      (column) => sql`${column} = regexp_replace(${column}, ${pattern}, ${REDACTION}, 'gi')`,
    );
    await sql`
      update ${sql.table(table)} set ${sql.join(assignments)}
      where ${isInScope} and concat_ws(' ', ${sql.join(columns)}) ~* ${pattern}`.execute(database);
  }
}
