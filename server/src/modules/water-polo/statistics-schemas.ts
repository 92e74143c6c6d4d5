import { z } from 'zod';
import { idSchema } from '../../http/schemas.ts';

const playerStatisticsSchema = z
  .object({
    childId: idSchema,
    firstName: z.string(),
    lastName: z.string(),
    matchCount: z.int(),
    goalCount: z.int(),
    assistCount: z.int(),
    stealCount: z.int(),
    exclusionCount: z.int(),
    saveCount: z.int(),
    /** Whole per cent of the shots on target; null for a player who faced none. */
    savePercentage: z.int().nullable(),
  })
  .meta({ id: 'PlayerSeasonStatistics' });

const conversionSchema = z
  .object({ goalCount: z.int(), opportunityCount: z.int(), percentage: z.int().nullable() })
  .meta({ id: 'ExtraPlayerConversion' });

const teamTotalsSchema = z
  .object({
    /** Finished matches with an event log. The other totals come from these alone. */
    scoredMatchCount: z.int(),
    goalCount: z.int(),
    assistCount: z.int(),
    stealCount: z.int(),
    saveCount: z.int(),
    extraPlayerAttack: conversionSchema,
    /** The opponents' conversion of this team's exclusions. */
    extraPlayerDefence: conversionSchema,
  })
  .meta({ id: 'TeamSeasonTotals' });

export const seasonStatisticsSchema = z
  .object({
    /** Every player for the team's staff; otherwise only the user's own children. */
    players: z.array(playerStatisticsSchema),
    /** Null unless the user manages the team. */
    totals: teamTotalsSchema.nullable(),
  })
  .meta({ id: 'SeasonStatistics' });
