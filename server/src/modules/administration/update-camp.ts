import { runInTransaction, type Context } from '../../context.ts';
import { requireFound } from '../../http/problem.ts';
import { offerFreeCapacity } from '../enrolments/offer-free-capacity.ts';
import { getOffering } from '../enrolments/offering-queries.ts';
import { announceNewTime } from './announce-new-time.ts';
import { findCamp, updateCampRow, type CampRow } from './camp-queries.ts';
import type { CampInput } from './camp-schemas.ts';
import {
  createFixedFieldProblem,
  lockCamp,
  assertCapacityCoversHeld,
  assertEndNotMovedIntoPast,
  assertNotCancelled,
} from './offering-guards.ts';
import { hasAnyEnrolment } from './offering-queries.ts';
import { validateReferences } from './validate-references.ts';

async function validateChange({ database, today }: Context, savedCamp: CampRow, input: CampInput) {
  assertNotCancelled(savedCamp);
  assertEndNotMovedIntoPast(today, savedCamp.endDate, input.endDate);
  assertCapacityCoversHeld(input.capacity, savedCamp);
  const hasNewProgram = input.programId !== savedCamp.programId;
  if (hasNewProgram && (await hasAnyEnrolment(database, { campId: savedCamp.id }))) {
    throw createFixedFieldProblem('programId');
  }
}

export function updateCamp(context: Context, campId: string, input: CampInput) {
  return runInTransaction(context, async (context) => {
    const { database } = context;
    const savedReferences = requireFound(await findCamp(database, campId), 'camp');
    await validateReferences(database, input, savedReferences);
    const savedCamp = await lockCamp(context, campId);
    await validateChange(context, savedCamp, input);

    const oldOffering = await getOffering(database, { campId });
    await updateCampRow(database, campId, input);
    const announcement = await announceNewTime(context, { campId }, oldOffering);
    await offerFreeCapacity(context, [{ campId }]);
    return { id: campId, ...announcement };
  });
}
