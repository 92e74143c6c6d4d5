import { z } from 'zod';
import { httpProblems } from '../../http/problem.ts';
import { createTextSchema, dateSchema, idSchema, inputDateSchema } from '../../http/schemas.ts';
import { matchSummarySchema, matchTeamSchema, MAX_CAP_NUMBER } from './match-summary-schemas.ts';
import { standingsSchema, tieBreakRuleSchema } from './standings-schemas.ts';

const pointsSchema = z.int().min(0).max(20);

const ruleFields = {
  periodCount: z.literal([2, 4]),
  periodDurationMin: z.int().min(1).max(30),
  sheetPlayerLimit: z.int().min(7).max(MAX_CAP_NUMBER),
  personalFoulLimit: z.int().min(1).max(10),
  timeoutLimit: z.int().min(0).max(10),
  /** Whether a level regular match goes to a shoot-out. A level final always does. */
  hasRegularShootout: z.boolean(),
  winPoints: pointsSchema,
  drawPoints: pointsSchema,
  lossPoints: pointsSchema,
  shootoutWinPoints: pointsSchema,
  shootoutLossPoints: pointsSchema,
  /** For the forfeiting team. Some associations deduct points. */
  forfeitPoints: z.int().min(-20).max(20),
  forfeitGoals: z.int().min(0).max(50),
  byePoints: pointsSchema,
  tieBreak: tieBreakRuleSchema,
};

export const rulePresetSchema = z
  .object({ name: z.string(), rules: z.object(ruleFields) })
  .meta({ id: 'RulePreset' });

export type RulePreset = z.infer<typeof rulePresetSchema>;

export const competitionInputSchema = z
  .object({
    name: createTextSchema(80),
    startDate: inputDateSchema,
    endDate: inputDateSchema,
    ageCutoffDate: inputDateSchema,
    maxAge: z.int().min(5).max(19),
    finalistCount: z.int().min(0).max(16),
    isArchived: z.boolean(),
    ...ruleFields,
  })
  .refine(
    ({ startDate, endDate }) => endDate >= startDate,
    httpProblems.createIssue('end_before_start', 'endDate is before startDate', 'endDate'),
  )
  .meta({ id: 'CompetitionInput' });

export type CompetitionInput = z.infer<typeof competitionInputSchema>;

const competitionFields = {
  id: idSchema,
  name: z.string(),
  startDate: dateSchema,
  endDate: dateSchema,
  isArchived: z.boolean(),
};

export const competitionSummarySchema = z
  .object({
    ...competitionFields,
    squadNames: z.array(z.string()),
    teamCount: z.int(),
    /** Scheduled matches whose start time has passed. */
    missingResultCount: z.int(),
  })
  .meta({ id: 'CompetitionSummary' });

const competitionTeamSchema = matchTeamSchema
  .extend({
    coachId: idSchema.nullable(),
    coachName: z.string().nullable(),
    classIds: z.array(idSchema),
  })
  .meta({ id: 'CompetitionTeam' });

export const competitionDetailSchema = z
  .object({
    ...competitionFields,
    ageCutoffDate: dateSchema,
    maxAge: z.int(),
    finalistCount: z.int(),
    ...ruleFields,
    periodCount: z.int(),
    teams: z.array(competitionTeamSchema),
    matches: z.array(matchSummarySchema),
    /** The scheduled matches whose start time has passed. */
    missingResultMatchIds: z.array(idSchema),
    standings: standingsSchema,
  })
  .meta({ id: 'CompetitionDetail' });

export const createdRecordSchema = z.object({ id: idSchema });
