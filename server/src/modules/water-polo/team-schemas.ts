import { z } from 'zod';
import { createTextSchema, idSchema, reasonSchema } from '../../http/schemas.ts';
import { matchSummarySchema } from './match-summary-schemas.ts';
import { waterPoloProblems } from './problems.ts';
import { outcomeSchema, standingsSchema } from './standings-schemas.ts';

export const MAX_TEAM_NAME_LENGTH = 60;

const schoolTeamFields = {
  id: idSchema,
  squadName: z.string(),
  coachName: z.string(),
  competitionId: idSchema,
  competitionName: z.string(),
  memberCount: z.int(),
  /** The latest five results, oldest first. */
  recentOutcomes: z.array(outcomeSchema),
};

export const teamSummarySchema = z
  .object({
    ...schoolTeamFields,
    /** Null before the competition's first result. */
    rank: z.int().nullable(),
    teamCount: z.int(),
    /** The live match, or else the first scheduled one from today on. */
    nextMatch: matchSummarySchema.nullable(),
  })
  .meta({ id: 'TeamSummary' });

export const teamDetailSchema = z
  .object({
    ...schoolTeamFields,
    canManage: z.boolean(),
    ownChildren: z.array(z.object({ id: idSchema, firstName: z.string() })),
    /** Live, postponed and from today on, earliest first. */
    upcomingMatches: z.array(matchSummarySchema),
    /** All the others, latest first. */
    pastMatches: z.array(matchSummarySchema),
    standings: standingsSchema,
  })
  .meta({ id: 'TeamDetail' });

export const teamInputSchema = z
  .discriminatedUnion('isSchoolTeam', [
    z.object({ isSchoolTeam: z.literal(false), name: createTextSchema(MAX_TEAM_NAME_LENGTH) }),
    z.object({
      isSchoolTeam: z.literal(true),
      name: createTextSchema(MAX_TEAM_NAME_LENGTH),
      squadName: createTextSchema(40),
      coachId: idSchema,
      classIds: z.array(idSchema).min(1).max(40),
    }),
  ])
  .meta({ id: 'TeamInput' });

export type TeamInput = z.infer<typeof teamInputSchema>;

export const teamOptionsSchema = z
  .object({
    hasMore: z
      .boolean()
      .meta({ description: 'True if a narrower search would find other classes' }),
    classes: z.array(
      z.object({
        id: idSchema,
        name: z.string(),
        termName: z.string(),
        weekday: z.int(),
        startTime: z.string(),
      }),
    ),
  })
  .meta({ id: 'TeamOptions' });

export const adjustmentInputSchema = z
  .object({
    teamId: idSchema,
    points: z
      .int()
      .min(-99)
      .max(99)
      .refine(
        (points) => points !== 0,
        waterPoloProblems.createIssue('adjustment_is_zero', 'points must not be 0'),
      ),
    reason: reasonSchema,
  })
  .meta({ id: 'PointsAdjustmentInput' });

export type AdjustmentInput = z.infer<typeof adjustmentInputSchema>;
