import type { Context } from '../../context.ts';
import { requireFound } from '../../http/problem.ts';
import { listAssignments } from './assignment-queries.ts';
import { findStaffMember, lockStaffChanges } from './queries.ts';

export async function requireStaffMember({ database }: Context, userId: string) {
  return requireFound(await findStaffMember(database, userId), 'staff member');
}

/** Returns the member as it is after every concurrent change of staff. */
export async function lockStaffMember(context: Context, userId: string) {
  await lockStaffChanges(context.database);
  return requireStaffMember(context, userId);
}

export async function getStaffDetail(context: Context, userId: string) {
  const member = await requireStaffMember(context, userId);
  return { ...member, assignments: await listAssignments(context.database, userId, context.today) };
}
