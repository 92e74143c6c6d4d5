import type { FactoryTarget, Overrides } from './factory.ts';

/** An active enrolment with no invoice, on the roster from 1 January 2027. */
export function createEnrolment(
  { database, clock }: FactoryTarget,
  values: Overrides<'enrolments'> & { childId: string },
) {
  return database
    .insertInto('enrolments')
    .values({ status: 'active', startDate: '2027-01-01', createdAt: clock.getNow(), ...values })
    .returningAll()
    .executeTakeFirstOrThrow();
}
