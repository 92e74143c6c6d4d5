import type { Insertable, Selectable } from 'kysely';
import type { Context } from '../../context.ts';
import { matchAnyId } from '../../database/bulk.ts';
import type { Database } from '../../database/connection.ts';
import type { Mandates, MandateStatus } from '../../database/tables.generated.ts';

export type Mandate = Selectable<Mandates>;

const USABLE_STATUSES: MandateStatus[] = ['pending', 'active'];

export function isUsableStatus(status: MandateStatus): boolean {
  return USABLE_STATUSES.includes(status);
}

/** The first lock of every change to a family's mandates, enrolments or invoices. */
export function lockParent(database: Database, parentId: string) {
  return database
    .selectFrom('userProfiles')
    .select('id')
    .where('id', '=', parentId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export function getPayer(database: Database, parentId: string) {
  return database
    .selectFrom('userProfiles')
    .crossJoin('settings')
    .select(['email', 'fullName', 'schoolName as sellerName'])
    .where('id', '=', parentId)
    .executeTakeFirstOrThrow();
}

/** Newest first. */
export function listMandates(database: Database, parentId: string) {
  return database
    .selectFrom('mandates')
    .selectAll()
    .where('parentId', '=', parentId)
    .orderBy('createdAt', 'desc')
    .orderBy('updatedAt', 'desc')
    .execute();
}

export function findUsableMandate(database: Database, parentId: string) {
  return database
    .selectFrom('mandates')
    .selectAll()
    .where('parentId', '=', parentId)
    .where('status', 'in', USABLE_STATUSES)
    .executeTakeFirst();
}

export function findMandate(database: Database, column: 'id' | 'providerMethodId', value: string) {
  return database.selectFrom('mandates').selectAll().where(column, '=', value).executeTakeFirst();
}

export function insertMandate(database: Database, values: Insertable<Mandates>) {
  return database.insertInto('mandates').values(values).returningAll().executeTakeFirstOrThrow();
}

export async function updateMandateStatuses(
  { database, now }: Context,
  mandates: Mandate[],
  status: MandateStatus,
): Promise<void> {
  await database
    .updateTable('mandates')
    .set({ status, updatedAt: now })
    .where('id', '=', matchAnyId(mandates.map(({ id }) => id)))
    .execute();
}

export async function anonymiseMandates(database: Database, parentId: string): Promise<void> {
  await database
    .updateTable('mandates')
    .set({ parentId: null, last4: null })
    .where('parentId', '=', parentId)
    .execute();
}
