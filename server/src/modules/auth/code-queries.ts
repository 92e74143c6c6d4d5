import type { Updateable } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { CodePurpose, EmailCodes } from '../../database/tables.generated.ts';

interface CodeRequest {
  email: string;
  requestId: string;
  purpose: CodePurpose;
  requestedAt: Date;
}

/** Replaces the code of `request.email`. Returns false if it was requested after `latestReplaceable`. */
export async function replaceCode(
  database: Database,
  request: CodeRequest,
  latestReplaceable: Date,
): Promise<boolean> {
  const row = await database
    .insertInto('emailCodes')
    .values(request)
    .onConflict((conflict) =>
      conflict
        .column('email')
        .doUpdateSet({ ...request, codeHash: null, expiresAt: null, attemptCount: 0, usedAt: null })
        .where('emailCodes.requestedAt', '<=', latestReplaceable),
    )
    .returning('requestId')
    .executeTakeFirst();
  return row !== undefined;
}

export function lockCode(database: Database, email: string) {
  return database
    .selectFrom('emailCodes')
    .selectAll()
    .where('email', '=', email)
    .forUpdate()
    .executeTakeFirst();
}

/** Returns undefined if the code of `requestId` has been used or replaced. */
export function updateUnusedCode(
  database: Database,
  requestId: string,
  values: Updateable<EmailCodes>,
) {
  return database
    .updateTable('emailCodes')
    .set(values)
    .where('requestId', '=', requestId)
    .where('usedAt', 'is', null)
    .returning(['email', 'purpose'])
    .executeTakeFirst();
}

export async function deleteCode(database: Database, email: string): Promise<void> {
  await database.deleteFrom('emailCodes').where('email', '=', email).execute();
}

export async function deleteCodesBefore(database: Database, cutoff: Date): Promise<void> {
  await database.deleteFrom('emailCodes').where('requestedAt', '<', cutoff).execute();
}

export async function countCodeFailures(database: Database, emailHash: string, since: Date) {
  const { failureCount } = await database
    .selectFrom('codeFailures')
    .select((eb) => eb.fn.countAll<number>().as('failureCount'))
    .where('emailHash', '=', emailHash)
    .where('failedAt', '>', since)
    .executeTakeFirstOrThrow();
  return failureCount;
}

export async function insertCodeFailure(database: Database, emailHash: string, failedAt: Date) {
  await database.insertInto('codeFailures').values({ emailHash, failedAt }).execute();
}

export async function deleteCodeFailuresBefore(database: Database, cutoff: Date): Promise<void> {
  await database.deleteFrom('codeFailures').where('failedAt', '<', cutoff).execute();
}
