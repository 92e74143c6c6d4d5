import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/connection.ts';
import { isLatestMark } from '../../database/latest-mark.ts';
import { selectMatchSummaries } from '../water-polo/match-summary-queries.ts';
import type { RollMark } from './match-schemas.ts';

/** The summary of an existing match, with its selection rules and the state of its sheets. */
export function getMatchWithSheets(database: Database, matchId: string) {
  return selectMatchSummaries(database)
    .select(['maxAge', 'ageCutoffDate', 'sheetPlayerLimit', 'homeTeamId'])
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('teamSheets')
          .select(['teamId', 'publishedAt'])
          .whereRef('matchId', '=', 'matches.id'),
      ).as('sheets'),
    )
    .where('matches.id', '=', matchId)
    .executeTakeFirstOrThrow();
}

export async function upsertAvailability(
  database: Database,
  key: { matchId: string; childId: string },
  values: { isAvailable: boolean; reason: string | null; takesBus: boolean; repliedAt: Date },
): Promise<void> {
  await database
    .insertInto('matchAvailabilities')
    .values({ ...key, ...values })
    .onConflict((conflict) => conflict.columns(['matchId', 'childId']).doUpdateSet(values))
    .execute();
}

/** Returns only the rows that this call inserted, so two instances never share a reminder. */
export function insertReminders(
  database: Database,
  reminders: { matchId: string; childId: string; startsAt: Date }[],
) {
  return database
    .insertInto('matchReminders')
    .values(reminders.map(({ matchId, childId, startsAt }) => ({ matchId, childId, startsAt })))
    .onConflict((conflict) => conflict.doNothing())
    .returning(['matchId', 'childId'])
    .execute();
}

/** `marks` has at most one mark for each child. */
export async function upsertRollMarks(
  database: Database,
  matchId: string,
  marks: RollMark[],
  now: Date,
) {
  if (marks.length === 0) return;
  await database
    .insertInto('matchAttendance')
    .values(marks.map((mark) => ({ ...mark, matchId, markedAt: new Date(mark.markedAt) })))
    .onConflict((conflict) =>
      conflict
        .columns(['matchId', 'childId'])
        .doUpdateSet((eb) => ({
          isPresent: eb.ref('excluded.isPresent'),
          markedAt: eb.ref('excluded.markedAt'),
        }))
        .where(isLatestMark('matchAttendance', now)),
    )
    .execute();
}
