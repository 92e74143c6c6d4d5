import { z } from 'zod';
import { idSchema, instantSchema } from '../../http/schemas.ts';

export const MAX_CAP_NUMBER = 20;

export const capNumberSchema = z.int().min(1).max(MAX_CAP_NUMBER);

export const matchSideSchema = z.enum(['home', 'away']).meta({ id: 'MatchSide' });

export const matchStageSchema = z
  .enum(['regular', 'semi_final', 'final'])
  .meta({ id: 'MatchStage' });

export const matchStatusSchema = z
  .enum(['scheduled', 'live', 'final', 'postponed', 'cancelled', 'forfeit', 'bye'])
  .meta({ id: 'MatchStatus' });

/** `squadName` is null for another school's team. */
export const matchTeamSchema = z
  .object({ id: idSchema, name: z.string(), squadName: z.string().nullable() })
  .meta({ id: 'MatchTeam' });

export const matchVenueSchema = z
  .object({ id: idSchema, name: z.string(), address: z.string() })
  .meta({ id: 'MatchVenue' });

/** A match as every list shows it. It holds nothing about any child. */
export const matchSummarySchema = z
  .object({
    id: idSchema,
    competitionId: idSchema,
    competitionName: z.string(),
    round: z.int(),
    stage: matchStageSchema,
    status: matchStatusSchema,
    homeTeam: matchTeamSchema,
    /** Null for a bye. */
    awayTeam: matchTeamSchema.nullable(),
    venue: matchVenueSchema.nullable(),
    startsAt: instantSchema,
    arrivesAt: instantSchema.nullable(),
    busDepartsAt: instantSchema.nullable(),
    notes: z.string(),
    /** The result, or the current score of a live match; otherwise null. */
    homeGoals: z.int().nullable(),
    awayGoals: z.int().nullable(),
    shootoutWinnerId: idSchema.nullable(),
    forfeitTeamId: idSchema.nullable(),
  })
  .meta({ id: 'MatchSummary' });

export type MatchTeam = z.infer<typeof matchTeamSchema>;
export type MatchVenue = z.infer<typeof matchVenueSchema>;
