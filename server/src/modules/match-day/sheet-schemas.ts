import { z } from 'zod';
import { idSchema, instantSchema } from '../../http/schemas.ts';
import {
  capNumberSchema,
  matchSideSchema,
  MAX_CAP_NUMBER,
} from '../water-polo/match-summary-schemas.ts';
import { playerFields, selectionSchema } from './match-schemas.ts';
import { matchDayProblems } from './problems.ts';

const sheetEntrySchema = z
  .object({
    childId: idSchema,
    capNumber: capNumberSchema,
    isGoalkeeper: z.boolean(),
    isCaptain: z.boolean(),
  })
  .meta({ id: 'TeamSheetEntry' });

export type SheetEntry = z.output<typeof sheetEntrySchema>;

const isDistinct = (values: unknown[]) => new Set(values).size === values.length;

export const sheetCheckInputSchema = z.object({
  entries: z
    .array(sheetEntrySchema)
    .max(MAX_CAP_NUMBER)
    .refine(
      (entries) => isDistinct(entries.map((entry) => entry.capNumber)),
      matchDayProblems.createIssue('team_sheet_duplicate_cap', 'capNumber must be unique'),
    )
    .refine(
      (entries) => isDistinct(entries.map((entry) => entry.childId)),
      matchDayProblems.createIssue('team_sheet_duplicate_player', 'childId must be unique'),
    )
    .refine(
      (entries) => entries.filter((entry) => entry.isCaptain).length <= 1,
      matchDayProblems.createIssue('team_sheet_multiple_captains', 'isCaptain is true twice'),
    ),
});

export const sheetInputSchema = sheetCheckInputSchema.extend({ isPublished: z.boolean() });

export type SheetInput = z.output<typeof sheetInputSchema>;

const sheetWarningSchema = z
  .object({
    code: z.enum(['unavailable', 'overlapping_match', 'no_goalkeeper', 'too_few_players']),
    childId: idSchema.nullable(),
  })
  .meta({ id: 'TeamSheetWarning' });

export type SheetWarning = z.output<typeof sheetWarningSchema>;

export const sheetCheckSchema = z.object({ warnings: z.array(sheetWarningSchema) });

const ineligibilitySchema = z.enum(['not_in_team', 'over_age', 'stood_down', 'on_opposing_sheet']);

export type Ineligibility = z.output<typeof ineligibilitySchema>;

export const teamSheetSchema = z
  .object({
    squadName: z.string(),
    opponentName: z.string(),
    side: matchSideSchema,
    startsAt: instantSchema,
    status: z
      .enum(['none', 'draft', 'published'])
      .meta({ description: "With none, entries come from the team's previous sheet" }),
    isEditable: z.boolean(),
    playerLimit: z.int(),
    maxCapNumber: z.int(),
    entries: z.array(selectionSchema.extend({ childId: idSchema })),
    players: z.array(
      z
        .object(playerFields)
        .omit({ selection: true })
        .extend({
          playedMatchCount: z.int(),
          previousCapNumber: z.int().nullable(),
          ineligibility: ineligibilitySchema.nullable(),
          overlappingSquadName: z.string().nullable(),
        })
        .meta({ id: 'TeamSheetPlayer' }),
    ),
  })
  .meta({ id: 'TeamSheet' });
