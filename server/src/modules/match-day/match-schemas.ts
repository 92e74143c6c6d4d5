import { z } from 'zod';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  inputInstantSchema,
  instantSchema,
} from '../../http/schemas.ts';
import {
  matchSideSchema,
  matchStageSchema,
  matchSummarySchema,
} from '../water-polo/match-summary-schemas.ts';

const capColourSchema = z.enum(['white', 'blue', 'red']).meta({ id: 'CapColour' });

/** A child without an availability has not replied. */
export const availabilitySchema = z
  .object({ isAvailable: z.boolean(), reason: z.string().nullable(), takesBus: z.boolean() })
  .meta({ id: 'MatchAvailability' });

export const availabilityInputSchema = z.object({
  isAvailable: z.boolean(),
  reason: createTextSchema(200, 0).optional().meta({ description: 'Omit to keep the reason' }),
  takesBus: z.boolean().optional().meta({ description: 'Omit to keep the bus booking' }),
});

export type AvailabilityInput = z.output<typeof availabilityInputSchema>;

export const selectionSchema = z
  .object({ capNumber: z.int(), isGoalkeeper: z.boolean(), isCaptain: z.boolean() })
  .meta({ id: 'MatchSelection' });

export type Selection = z.output<typeof selectionSchema>;

export const playerFields = {
  childId: idSchema,
  firstName: z.string(),
  lastName: z.string(),
  availability: availabilitySchema.nullable(),
  selection: selectionSchema.nullable(),
  standDownEndDate: dateSchema.nullable(),
};

/** One of the user's own children in one match. `selection` is null until the sheet is published. */
const matchChildSchema = z
  .object({
    ...playerFields,
    teamId: idSchema,
    squadName: z.string(),
    capColour: capColourSchema,
    isSheetPublished: z.boolean(),
    canReply: z.boolean(),
  })
  .meta({ id: 'MatchChild' });

export type MatchChild = z.input<typeof matchChildSchema>;

export const nextMatchSchema = z
  .object({
    ...matchChildSchema.shape,
    matchId: idSchema,
    opponentName: z.string(),
    round: z.int(),
    stage: matchStageSchema,
    startsAt: instantSchema,
    arrivesAt: instantSchema.nullable(),
    liveScore: z
      .object({ goalsFor: z.int(), goalsAgainst: z.int() })
      .nullable()
      .meta({ description: 'Null unless the match is live' }),
  })
  .meta({ id: 'NextMatch' });

const matchSquadSchema = z
  .object({
    teamId: idSchema,
    squadName: z.string(),
    side: matchSideSchema,
    sheetStatus: z.enum(['none', 'draft', 'published']),
    players: z.array(
      z
        .object({
          ...playerFields,
          hasMedicalNotes: z.boolean(),
          isExpected: z.boolean().meta({ description: 'True if the roll should call the child' }),
          isPresent: z.boolean().nullable(),
        })
        .meta({ id: 'MatchSquadPlayer' }),
    ),
  })
  .meta({ id: 'MatchSquad' });

export type MatchSquad = z.input<typeof matchSquadSchema>;

export const matchDetailSchema = z
  .object({
    ...matchSummarySchema.shape,
    endsAt: instantSchema,
    ownSide: matchSideSchema
      .nullable()
      .meta({ description: 'Null in a match between other schools' }),
    children: z.array(matchChildSchema),
    squads: z.array(matchSquadSchema).meta({ description: 'The teams that the user manages' }),
    actions: z.object({
      canEditSheet: z.boolean(),
      canMarkRoll: z.boolean(),
      canScore: z.boolean(),
      canEnterResult: z.boolean(),
      canEditMatch: z.boolean(),
    }),
  })
  .meta({ id: 'MatchDetail' });

const rollMarkSchema = z
  .object({
    childId: idSchema,
    isPresent: z.boolean().nullable(),
    markedAt: inputInstantSchema.meta({
      description: 'When the coach made the mark; the latest mark wins',
    }),
  })
  .meta({ id: 'MatchRollMark' });

export type RollMark = z.output<typeof rollMarkSchema>;

export const rollInputSchema = z.object({ marks: z.array(rollMarkSchema).min(1).max(200) });
