import type { Context } from '../../../src/context.ts';
import { toVenueInstant } from '../../../src/time/venue-time.ts';
import { insertRows } from '../insert-rows.ts';
import type { SeededRandom } from '../random.ts';
import type { SeedEnrolment } from './enrolment-plan.ts';

const PRESENT_PROBABILITY = 0.93;

export function listPastSessionDates({ seedClass, startDate }: SeedEnrolment, today: string) {
  return seedClass.sessions
    .map(({ sessionDate }) => sessionDate)
    .filter((sessionDate) => sessionDate >= startDate && sessionDate < today);
}

/** Marks every session before today. Today's rosters are left for the coach. */
export async function seedAttendance(
  { database, today, timeZone, now }: Context,
  random: SeededRandom,
  enrolments: SeedEnrolment[],
): Promise<void> {
  const marks = enrolments.flatMap((enrolment) => {
    const { child, seedClass } = enrolment;
    return listPastSessionDates(enrolment, today).map((sessionDate) => ({
      classId: seedClass.id,
      childId: child.id,
      sessionDate,
      present: random.getBoolean(PRESENT_PROBABILITY),
      markedBy: seedClass.coachId,
      markedAt: toVenueInstant(sessionDate, seedClass.startTime, timeZone),
    }));
  });
  const absenceReports = enrolments
    .filter(({ child }) => child.isReportedAbsentToday)
    .flatMap(({ child, seedClass }) =>
      seedClass.sessions
        .filter(({ sessionDate }) => sessionDate === today)
        .map((session) => ({ sessionId: session.id, childId: child.id, createdAt: now })),
    );
  await insertRows(database, 'attendance', marks);
  await insertRows(database, 'absenceReports', absenceReports);
}
