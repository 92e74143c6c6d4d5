import type { UserContext } from '../../context.ts';
import { requireFound } from '../../http/problem.ts';
import { findOwnChild } from './queries.ts';

/** The date of birth for a `childId` filter, or undefined without that filter. */
export async function getChildDob({ database, user }: UserContext, childId: string | undefined) {
  if (!childId) return undefined;
  return requireFound(await findOwnChild(database, user.id, childId), 'child').dob;
}
