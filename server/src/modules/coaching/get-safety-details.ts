import type { UserContext } from '../../context.ts';
import { requireFound } from '../../http/problem.ts';
import { assertCanViewSafetyDetails } from './access.ts';
import { findSafetyDetails } from './child-queries.ts';

export async function getSafetyDetails(context: UserContext, childId: string) {
  await assertCanViewSafetyDetails(context, childId);
  return requireFound(await findSafetyDetails(context.database, childId), 'child');
}
