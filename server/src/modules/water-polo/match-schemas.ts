import { z } from 'zod';
import { httpProblems } from '../../http/problem.ts';
import { createTextSchema, idSchema, inputDateSchema, timeSchema } from '../../http/schemas.ts';
import { matchStageSchema, matchStatusSchema } from './match-summary-schemas.ts';
import { waterPoloProblems } from './problems.ts';

export const MAX_ROUND = 99;
export const MAX_MATCH_NOTES_LENGTH = 500;
/** A bye has a date and no time, and is stored at the start of that date. */
export const BYE_TIME = '00:00';

const isInOrder = (earlierTime: string | null, laterTime: string | null) =>
  earlierTime === null || laterTime === null || earlierTime <= laterTime;

export const matchInputSchema = z
  .object({
    round: z.int().min(1).max(MAX_ROUND),
    stage: matchStageSchema,
    /** `live`, `final` and `forfeit` are set by scoring; a match that has one must keep it. */
    status: matchStatusSchema,
    homeTeamId: idSchema,
    /** This and the following nullable fields are ignored for a bye. */
    awayTeamId: idSchema.nullable(),
    venueId: idSchema.nullable(),
    date: inputDateSchema,
    startTime: timeSchema.nullable(),
    arrivalTime: timeSchema.nullable(),
    busTime: timeSchema.nullable(),
    notes: createTextSchema(MAX_MATCH_NOTES_LENGTH, 0),
  })
  .overwrite((match) =>
    match.status === 'bye'
      ? {
          ...match,
          awayTeamId: null,
          venueId: null,
          startTime: null,
          arrivalTime: null,
          busTime: null,
        }
      : match,
  )
  .refine(
    ({ status, awayTeamId }) => status === 'bye' || awayTeamId !== null,
    httpProblems.createIssue('required', 'only a bye has no awayTeamId', 'awayTeamId'),
  )
  .refine(
    ({ status, startTime }) => status === 'bye' || startTime !== null,
    httpProblems.createIssue('required', 'only a bye has no startTime', 'startTime'),
  )
  .refine(
    ({ homeTeamId, awayTeamId }) => homeTeamId !== awayTeamId,
    waterPoloProblems.createIssue(
      'match_teams_identical',
      'awayTeamId is homeTeamId',
      'awayTeamId',
    ),
  )
  .refine(
    ({ arrivalTime, startTime }) => isInOrder(arrivalTime, startTime),
    waterPoloProblems.createIssue(
      'time_after_match_start',
      'arrivalTime is after startTime',
      'arrivalTime',
    ),
  )
  .refine(
    ({ busTime, arrivalTime, startTime }) => isInOrder(busTime, arrivalTime ?? startTime),
    waterPoloProblems.createIssue('bus_after_arrival', 'busTime is after the arrival', 'busTime'),
  )
  .meta({ id: 'MatchInput' });

export type MatchInput = z.infer<typeof matchInputSchema>;
