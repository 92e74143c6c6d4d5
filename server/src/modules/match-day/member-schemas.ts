import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.ts';
import { createTextSchema, dateSchema, idSchema, inputDateSchema } from '../../http/schemas.ts';

const childFields = {
  id: idSchema,
  firstName: z.string(),
  lastName: z.string(),
  age: z.int().meta({ description: "Whole years on the competition's cut-off date" }),
  isOverAge: z.boolean(),
};

export const teamMembersSchema = z
  .object({
    squadName: z.string(),
    competitionName: z.string(),
    maxAge: z.int(),
    ageCutoffDate: dateSchema,
    canAddFromAnyClass: z.boolean(),
    members: z.array(
      z
        .object({
          ...childFields,
          playedMatchCount: z.int(),
          hasMedicalNotes: z.boolean(),
          standDownEndDate: dateSchema.nullable(),
        })
        .meta({ id: 'TeamMember' }),
    ),
  })
  .meta({ id: 'TeamMembers' });

export const candidateQuerySchema = pageQuerySchema.extend({
  search: createTextSchema(100, 0).default(''),
  scope: z
    .enum(['linked_classes', 'all_classes'])
    .default('linked_classes')
    .meta({ description: 'all_classes applies to an administrator only' }),
});

export type CandidateQuery = z.output<typeof candidateQuerySchema>;

export const teamCandidateSchema = z.object(childFields).meta({ id: 'TeamCandidate' });

export const newMembersSchema = z.object({ childIds: z.array(idSchema).min(1).max(60) });

const standDownReasonSchema = z.enum(['injury', 'concussion']).meta({ id: 'StandDownReason' });

export const standDownSchema = z
  .object({ reason: standDownReasonSchema, note: z.string(), endDate: dateSchema })
  .meta({ id: 'StandDown' });

export const standDownInputSchema = z.object({
  reason: standDownReasonSchema,
  note: createTextSchema(500, 0).default(''),
  endDate: inputDateSchema.meta({ description: 'The last day on which the child cannot play' }),
});

export type StandDownInput = z.output<typeof standDownInputSchema>;
