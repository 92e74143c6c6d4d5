import { sql } from 'kysely';
import { HELD_STATUSES } from './enrolment-statuses.ts';
import type { EnrolmentStatus } from './tables.generated.ts';

/** The `heldCount` and `waitlistCount` selections of the class or camp whose ID is in `idColumn`. */
export function selectEnrolmentCounts(column: 'classId' | 'campId', idColumn: string) {
  const countEnrolments = (statuses: EnrolmentStatus[]) => sql<number>`(
    select count(*) from enrolments
    where ${sql.ref(`enrolments.${column}`)} = ${sql.ref(idColumn)} and status in (${sql.join(statuses)})
  )`;
  return [
    countEnrolments(HELD_STATUSES).as('heldCount'),
    countEnrolments(['waitlisted']).as('waitlistCount'),
  ] as const;
}
