import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { isAfterCursor } from '../../database/cursor.ts';
import { containsWords } from '../../database/search.ts';
import type { StaffListQuery, StaffMember } from './schemas.ts';

/**
 * The deactivated profile that past classes, camps and teams name once their coach is deleted. It
 * is not a valid address, so nobody can sign up with it.
 */
const FORMER_COACH_EMAIL = 'former-coach';

const STATUS = sql<StaffMember['status']>`case
  when deactivated_at is not null then 'deactivated'
  when email_confirmed_at is null then 'invited'
  else 'active' end`;

const SORT_KEY = sql`array_position(array['invited', 'active', 'deactivated'], ${STATUS}), full_name, id`;

function selectStaff(database: Database) {
  return database
    .selectFrom('userProfiles')
    .select(['id', 'role', 'fullName', 'email', 'mobile', STATUS.as('status')])
    .where('role', '<>', 'parent')
    .where('email', '<>', FORMER_COACH_EMAIL)
    .$narrowType<{ role: StaffMember['role'] }>();
}

/** Up to `limit + 1` members: invited, active, then deactivated ones, each by name. */
export function listStaffRows(database: Database, { search, cursor, limit }: StaffListQuery) {
  return selectStaff(database)
    .$if(search !== '', (staff) => staff.where(containsWords(sql`full_name`, search)))
    .where(isAfterCursor(cursor, { table: 'userProfiles', key: SORT_KEY, direction: 'asc' }))
    .orderBy(SORT_KEY)
    .limit(limit + 1)
    .execute();
}

export function countStaff(database: Database) {
  return database
    .selectFrom(selectStaff(database).as('staff'))
    .select([
      sql<number>`count(*) filter (where status = 'active' and role = 'coach')`.as('coaches'),
      sql<number>`count(*) filter (where status = 'active' and role = 'admin')`.as(
        'administrators',
      ),
      sql<number>`count(*) filter (where status = 'invited')`.as('invited'),
    ])
    .executeTakeFirstOrThrow();
}

export function findStaffMember(database: Database, userId: string) {
  return selectStaff(database).where('id', '=', userId).executeTakeFirst();
}

/** Serialises changes of staff until the transaction ends. Take it before any row lock. */
export async function lockStaffChanges(database: Database): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('staff_changes'))`.execute(database);
}

export async function hasOtherActiveAdministrator(database: Database, userId: string) {
  const administrator = await database
    .selectFrom('userProfiles')
    .select('id')
    .where('role', '=', 'admin')
    .where('id', '<>', userId)
    .where('emailConfirmedAt', 'is not', null)
    .where('deactivatedAt', 'is', null)
    .limit(1)
    .executeTakeFirst();
  return administrator !== undefined;
}

export async function hasChildren(database: Database, userId: string): Promise<boolean> {
  const child = await database
    .selectFrom('children')
    .select('id')
    .where('parentId', '=', userId)
    .limit(1)
    .executeTakeFirst();
  return child !== undefined;
}

async function upsertFormerCoach(database: Database, now: Date): Promise<string> {
  const { id } = await database
    .insertInto('userProfiles')
    .values({
      email: FORMER_COACH_EMAIL,
      role: 'coach',
      fullName: 'Former coach',
      deactivatedAt: now,
      createdAt: now,
    })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ role: 'coach' }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Classes and teams need a coach, so the rows that still name `userId` get "Former coach". */
export async function transferToFormerCoach(database: Database, userId: string, now: Date) {
  for (const table of ['classes', 'camps', 'teams'] as const) {
    const coachedRow = await database
      .selectFrom(table)
      .select('id')
      .where('coachId', '=', userId)
      .limit(1)
      .executeTakeFirst();
    if (!coachedRow) continue;
    const coachId = await upsertFormerCoach(database, now);
    await database.updateTable(table).set({ coachId }).where('coachId', '=', userId).execute();
  }
}
