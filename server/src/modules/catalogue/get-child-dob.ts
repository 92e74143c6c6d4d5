import type { UserContext } from '../../context.ts';
import { requireOwnChild } from '../children/get-child.ts';

/** The date of birth for a `childId` filter, or undefined without that filter. */
export async function getChildDob(context: UserContext, childId: string | undefined) {
  return childId ? (await requireOwnChild(context, childId)).dob : undefined;
}
