import { runInTransaction, type Context } from '../../context.ts';
import { offerFreeCapacity } from '../enrolments/offer-free-capacity.ts';
import { updateCampRow } from './camp-queries.ts';
import { updateClassRow } from './class-queries.ts';
import { lockCamp, lockClass, assertNotCancelled } from './offering-guards.ts';

export function setClassClosed(context: Context, classId: string, isClosed: boolean) {
  return runInTransaction(context, async (context) => {
    assertNotCancelled(await lockClass(context, classId));
    await updateClassRow(context.database, classId, { isClosed });
    await offerFreeCapacity(context, [{ classId }]);
  });
}

export function setCampClosed(context: Context, campId: string, isClosed: boolean) {
  return runInTransaction(context, async (context) => {
    assertNotCancelled(await lockCamp(context, campId));
    await updateCampRow(context.database, campId, { isClosed });
    await offerFreeCapacity(context, [{ campId }]);
  });
}
