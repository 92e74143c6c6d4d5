import { expressionBuilder, type Expression } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { DB, EnrolmentStatus } from '../../database/tables.generated.ts';

const HOLDING_STATUSES: EnrolmentStatus[] = ['active', 'pending_payment'];

/** Subqueries for the class or camp whose ID is `offeringId`. `parentId` is the caller. */
export function selectOccupancy(
  column: 'classId' | 'campId',
  offeringId: Expression<string>,
  parentId: string,
) {
  const eb = expressionBuilder<DB>();
  const enrolments = eb.selectFrom('enrolments').where(`enrolments.${column}`, '=', offeringId);
  const countEnrolments = (statuses: EnrolmentStatus[]) =>
    enrolments
      .select(eb.fn.countAll<number>().as('count'))
      .where('enrolments.status', 'in', statuses)
      .$asScalar()
      .$notNull();
  const familyEnrolments = enrolments
    .innerJoin('children', 'children.id', 'enrolments.childId')
    .select('children.firstName as childFirstName')
    .select((eb) =>
      eb('enrolments.status', '=', 'waitlisted').$castTo<boolean>().as('isWaitlisted'),
    )
    .where('children.parentId', '=', parentId)
    .where('enrolments.status', 'in', [...HOLDING_STATUSES, 'waitlisted'])
    .orderBy('children.dob');

  return [
    countEnrolments(HOLDING_STATUSES).as('heldCount'),
    countEnrolments(['waitlisted']).as('waitlistCount'),
    jsonArrayFrom(familyEnrolments).as('familyEnrolments'),
  ] as const;
}
