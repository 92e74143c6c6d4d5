import { expressionBuilder, type Expression } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { HELD_STATUSES, LIVE_STATUSES } from '../../database/enrolment-statuses.ts';
import type { DB, EnrolmentStatus } from '../../database/tables.generated.ts';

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
    .where('enrolments.status', 'in', LIVE_STATUSES)
    .orderBy('children.dob');

  return [
    countEnrolments(HELD_STATUSES).as('heldCount'),
    countEnrolments(['waitlisted']).as('waitlistCount'),
    jsonArrayFrom(familyEnrolments).as('familyEnrolments'),
  ] as const;
}
