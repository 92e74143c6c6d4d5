import { addMilliseconds, HOUR_MS } from '../../../src/time/clock.ts';
import { createInvoice } from '../../factories/billing.ts';
import { createClass, createLevel, createProgram } from '../../factories/catalogue.ts';
import { createEnrolment } from '../../factories/enrolments.ts';
import type { FactoryTarget } from '../../factories/factory.ts';
import { createChild, createCoach } from '../../factories/users.ts';

/** Keyed by the name of the parameter or field that takes the ID, such as `childId`. */
export type SeedIds = Record<string, string>;

async function createPendingEnrolments(target: FactoryTarget, ids: SeedIds, classId: string) {
  const parent = { id: ids.parentId! };
  const child = await createChild(target, parent, { firstName: 'Meera' });
  const pendingState = {
    childId: child.id,
    status: 'pending_payment',
    pendingUntil: addMilliseconds(target.clock.getNow(), HOUR_MS),
    startDate: null,
  } as const;
  const offer = await createEnrolment(target, {
    ...pendingState,
    pendingReason: 'waitlist_offer',
    classId,
  });
  const cardHold = await createEnrolment(target, {
    ...pendingState,
    pendingReason: 'awaiting_card',
    campId: ids.campId,
  });
  await createInvoice(target, parent, {
    enrolmentId: cardHold.id,
    status: 'draft',
    paymentMethod: 'card',
  });
  return { offerId: offer.id, cardHoldId: cardHold.id };
}

async function standDownTeammate({ database }: FactoryTarget, ids: SeedIds): Promise<string> {
  const { childId } = await database
    .selectFrom('teamMembers')
    .select('childId')
    .where('teamId', '=', ids.teamId!)
    .where('childId', '!=', ids.childId!)
    .executeTakeFirstOrThrow();
  await database
    .insertInto('standDowns')
    .values({ childId, reason: 'injury', endDate: '2027-12-31' })
    .execute();
  return childId;
}

/** Adds the states that some operations need and that the seed's first family and coach lack. */
export async function createExtraRecords(target: FactoryTarget, ids: SeedIds): Promise<SeedIds> {
  const parent = { id: ids.parentId! };
  const { termId, programId, coachId } = ids;
  const freeClass = { termId, programId, coachId, weekday: 7, pricePerSessionCents: 0 };
  const spareClass = await createClass(target, freeClass);
  const spareProgram = await createProgram(target, { name: 'Flippa ball' });
  return {
    ...(await createPendingEnrolments(target, ids, spareClass.id)),
    spareClassId: spareClass.id,
    spareProgramId: spareProgram.id,
    spareLevelId: (await createLevel(target, spareProgram)).id,
    spareChildId: (await createChild(target, parent, { firstName: 'Kavya' })).id,
    spareCoachId: (await createCoach(target)).id,
    invitedCoachId: (await createCoach(target, { emailConfirmedAt: null })).id,
    failedInvoiceId: (await createInvoice(target, parent, { status: 'failed' })).id,
    stoodDownChildId: await standDownTeammate(target, ids),
  };
}
