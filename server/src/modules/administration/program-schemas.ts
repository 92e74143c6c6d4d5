import { z } from 'zod';
import { createTextSchema, disciplineSchema, idSchema } from '../../http/schemas.ts';
import { clientIdSchema, nameSchema } from './schemas.ts';

const streamSchema = z.enum(['learn', 'competitive', 'non_competitive', 'interschool', 'national']);

export const programInputSchema = z
  .object({
    name: nameSchema,
    discipline: disciplineSchema,
    stream: streamSchema,
    description: createTextSchema(2000, 0).default(''),
    isTaxable: z.boolean(),
  })
  .meta({ id: 'ProgramInput' });

export const newProgramSchema = programInputSchema.extend({ id: clientIdSchema });

export const levelInputSchema = z
  .object({
    name: nameSchema,
    skills: z
      .array(z.object({ id: idSchema.optional(), name: nameSchema }))
      .max(40)
      .meta({ description: 'In order. A skill keeps its ticks as long as its ID is sent' }),
  })
  .meta({ id: 'LevelInput' });

export const newLevelSchema = levelInputSchema.extend({ id: clientIdSchema });

export const levelOrderInputSchema = z.object({ levelIds: z.array(idSchema).min(1).max(100) });

const adminLevelSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    isArchived: z.boolean(),
    skills: z.array(z.object({ id: idSchema, name: z.string() })),
  })
  .meta({ id: 'AdminLevel' });

export const adminProgramSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    discipline: disciplineSchema,
    stream: streamSchema,
    description: z.string(),
    isTaxable: z.boolean(),
    isArchived: z.boolean(),
    levels: z.array(adminLevelSchema),
  })
  .meta({ id: 'AdminProgram' });

export type ProgramInput = z.output<typeof programInputSchema>;
export type NewProgram = z.output<typeof newProgramSchema>;
export type LevelInput = z.output<typeof levelInputSchema>;
export type NewLevel = z.output<typeof newLevelSchema>;
