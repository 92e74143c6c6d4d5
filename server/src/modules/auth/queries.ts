import type { Updateable } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { UserProfiles } from '../../database/tables.generated.ts';

function selectAccount(database: Database) {
  return database
    .selectFrom('userProfiles')
    .select(['id', 'role', 'email', 'emailConfirmedAt', 'passwordHash', 'deactivatedAt']);
}

export type Account = NonNullable<Awaited<ReturnType<typeof findAccountByEmail>>>;

export function findAccount(database: Database, userId: string) {
  return selectAccount(database).where('id', '=', userId).executeTakeFirst();
}

export function findAccountByEmail(database: Database, email: string) {
  return selectAccount(database).where('email', '=', email).executeTakeFirst();
}

export function lockAccountByEmail(database: Database, email: string) {
  return selectAccount(database).where('email', '=', email).forNoKeyUpdate().executeTakeFirst();
}

export function lockAccount(database: Database, userId: string) {
  return selectAccount(database).where('id', '=', userId).forNoKeyUpdate().executeTakeFirst();
}

/** Inserts an unconfirmed parent. Returns undefined if `email` already has an account. */
export function insertAccount(
  database: Database,
  values: { email: string; passwordHash?: string; createdAt: Date },
) {
  return database
    .insertInto('userProfiles')
    .values(values)
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
}

export async function updateAccount(
  database: Database,
  userId: string,
  values: Updateable<UserProfiles>,
): Promise<void> {
  await database.updateTable('userProfiles').set(values).where('id', '=', userId).execute();
}

/** Foreign keys delete the user's tokens, devices, notifications and children with it. */
export async function deleteAccountRow(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('userProfiles').where('id', '=', userId).execute();
}
