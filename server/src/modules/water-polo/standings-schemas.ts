import { z } from 'zod';
import { idSchema } from '../../http/schemas.ts';
import { matchTeamSchema } from './match-summary-schemas.ts';
import { TIE_BREAK_CRITERIA } from './standings.ts';

export const outcomeSchema = z
  .enum(['win', 'draw', 'loss', 'shootoutWin', 'shootoutLoss', 'forfeit'])
  .meta({ id: 'MatchOutcome' });

export const tieBreakRuleSchema = z
  .enum(['head_to_head', 'goal_difference', 'percentage'])
  .meta({ id: 'TieBreakRule' });

const tieBreakSchema = z
  .object({
    criterion: z.enum(TIE_BREAK_CRITERIA),
    leadingTeamIds: z.array(idSchema),
    trailingTeamIds: z.array(idSchema),
    /** Null for the percentage of a team that has not conceded. A percentage is a ratio. */
    leadingValue: z.number().nullable(),
    trailingValue: z.number(),
    /** From the leading team's side, when one match between two teams broke the tie. */
    decidingMatch: z
      .object({ outcome: outcomeSchema, goalsFor: z.int(), goalsAgainst: z.int() })
      .nullable(),
  })
  .meta({ id: 'StandingsTieBreak' });

const standingsRowSchema = z
  .object({
    team: matchTeamSchema,
    rank: z.int(),
    points: z.int(),
    playedCount: z.int(),
    winCount: z.int(),
    drawCount: z.int(),
    lossCount: z.int(),
    goalsFor: z.int(),
    goalsAgainst: z.int(),
    tieBreak: tieBreakSchema.nullable(),
  })
  .meta({ id: 'StandingsRow' });

export const standingsSchema = z
  .object({
    rows: z.array(standingsRowSchema),
    /** The highest regular round with a result, or null before the first result. */
    latestRound: z.int().nullable(),
    finalistCount: z.int(),
    tieBreakRule: tieBreakRuleSchema,
    adjustments: z.array(
      z.object({ id: idSchema, teamId: idSchema, points: z.int(), reason: z.string() }),
    ),
  })
  .meta({ id: 'Standings' });
