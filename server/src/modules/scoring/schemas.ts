import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from '../../http/schemas.ts';
import {
  capNumberSchema,
  matchSideSchema,
  matchSummarySchema,
} from '../water-polo/match-summary-schemas.ts';

/** Four quarters, and the shoot-out as a fifth period. */
const periodSchema = z.int().min(1).max(5);

const goalCountSchema = z.int().min(0).max(99);

const eventTypeSchema = z
  .enum([
    'goal',
    'extra_player_goal',
    'penalty_goal',
    'exclusion',
    'penalty_foul',
    'misconduct',
    'violent_action',
    'timeout',
    'yellow_card',
    'red_card',
    'sprint_won',
    'assist',
    'steal',
    'missed_shot',
    'save',
    'shootout_goal',
    'shootout_miss',
  ])
  .meta({ id: 'MatchEventType' });

const eventFields = {
  id: idSchema,
  revision: z.int().min(1).max(10_000).meta({ description: 'The highest revision of an ID wins' }),
  sequence: z.int().min(0).max(100_000),
  period: periodSchema,
  side: matchSideSchema,
  capNumber: capNumberSchema.nullable(),
  type: eventTypeSchema,
  clockSeconds: z.int().min(0).max(3600).nullable(),
  isDeleted: z.boolean(),
};

export const scorerInputSchema = z.object({ deviceId: idSchema });

export const eventUploadSchema = z.object({
  ...scorerInputSchema.shape,
  currentPeriod: periodSchema,
  events: z.array(z.object(eventFields)).max(500),
});

export type EventUpload = z.output<typeof eventUploadSchema>;

export const finalScoreSchema = z.object({
  homeGoals: goalCountSchema,
  awayGoals: goalCountSchema,
});

export type FinalScore = z.output<typeof finalScoreSchema>;

export const resultInputSchema = z
  .object({
    outcome: z.enum(['played', 'home_forfeit', 'away_forfeit', 'unplayed']),
    homeGoals: goalCountSchema.nullable(),
    awayGoals: goalCountSchema.nullable(),
    shootoutWinner: matchSideSchema.nullable(),
    reason: createTextSchema(500, 0).meta({ description: 'Required to change a locked result' }),
  })
  .meta({ id: 'MatchResultInput' });

export type ResultInput = z.output<typeof resultInputSchema>;

export const scoringSchema = z
  .object({
    match: matchSummarySchema,
    rules: z.object({
      periodCount: z.int(),
      periodDurationMin: z.int(),
      sheetPlayerLimit: z.int(),
      personalFoulLimit: z.int(),
      timeoutLimit: z.int(),
      isShootoutRequired: z.boolean().meta({ description: 'True if the match cannot end level' }),
    }),
    canManage: z.boolean(),
    currentPeriod: z.int(),
    updatedAt: instantSchema.nullable().meta({ description: "The scorer's last upload" }),
    scorer: z
      .object({ deviceId: idSchema, fullName: z.string().nullable() })
      .nullable()
      .meta({ description: 'Null for a parent' }),
    caps: z.array(
      z
        .object({
          side: matchSideSchema,
          capNumber: z.int(),
          isGoalkeeper: z.boolean(),
          isOwnChild: z.boolean(),
          fullName: z.string().nullable().meta({ description: "Null for another family's child" }),
        })
        .meta({ id: 'MatchCap' }),
    ),
    events: z.array(z.object(eventFields).meta({ id: 'MatchEvent' })),
    corrections: z
      .array(
        z.object({
          summary: z.string(),
          reason: z.string(),
          actorName: z.string().nullable(),
          createdAt: instantSchema,
        }),
      )
      .meta({ description: 'Empty for a parent' }),
  })
  .meta({ id: 'MatchScoring' });
