import type { Context } from '../../context.ts';
import { requireFound } from '../../http/problem.ts';
import { lockAccount } from '../auth/queries.ts';
import { listAssignments } from './assignment-queries.ts';
import { findStaffMember, lockStaffChanges } from './queries.ts';

export async function requireStaffMember({ database }: Context, userId: string) {
  return requireFound(await findStaffMember(database, userId), 'staff member');
}

/** The row lock also waits for an invitation being accepted and a class being assigned. */
export async function lockStaffMember(context: Context, userId: string) {
  await lockStaffChanges(context.database);
  await lockAccount(context.database, userId);
  return requireStaffMember(context, userId);
}

export async function getStaffDetail(context: Context, userId: string) {
  const member = await requireStaffMember(context, userId);
  return { ...member, assignments: await listAssignments(context.database, userId, context.today) };
}
