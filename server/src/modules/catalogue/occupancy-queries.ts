import { expressionBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { selectEnrolmentCounts } from '../../database/enrolment-counts.ts';
import { LIVE_STATUSES } from '../../database/enrolment-statuses.ts';
import type { DB } from '../../database/tables.generated.ts';

/** Subqueries for the class or camp whose ID is in `idColumn`. `parentId` is the caller. */
export function selectOccupancy(column: 'classId' | 'campId', idColumn: string, parentId: string) {
  const familyEnrolments = expressionBuilder<DB>()
    .selectFrom('enrolments')
    .innerJoin('children', 'children.id', 'enrolments.childId')
    .select('children.firstName as childFirstName')
    .select((eb) =>
      eb('enrolments.status', '=', 'waitlisted').$castTo<boolean>().as('isWaitlisted'),
    )
    .where(`enrolments.${column}`, '=', sql.ref<string>(idColumn))
    .where('children.parentId', '=', parentId)
    .where('enrolments.status', 'in', LIVE_STATUSES)
    .orderBy('children.dob');

  return [
    ...selectEnrolmentCounts(column, idColumn),
    jsonArrayFrom(familyEnrolments).as('familyEnrolments'),
  ] as const;
}
