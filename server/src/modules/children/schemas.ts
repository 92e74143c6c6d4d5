import { z } from 'zod';
import { createTextSchema, dateSchema, idSchema, inputDateSchema } from '../../http/schemas.ts';

const swimmingAbilitySchema = z
  .enum(['none', 'beginner', 'intermediate', 'advanced'])
  .meta({ id: 'SwimmingAbility' });

export const childInputSchema = z
  .object({
    firstName: createTextSchema(60),
    lastName: createTextSchema(60),
    dob: inputDateSchema,
    swimmingAbility: swimmingAbilitySchema,
    medicalNotes: createTextSchema(2000, 0)
      .nullish()
      .meta({ description: 'Empty or null erases the notes; omitting it keeps them' }),
  })
  .meta({ id: 'ChildInput' });

export type ChildInput = z.infer<typeof childInputSchema>;

/** The app caches this on disk, so it holds only a flag for the medical notes. */
export const childSchema = z
  .object({
    id: idSchema,
    firstName: z.string(),
    lastName: z.string(),
    dob: dateSchema,
    age: z.int(),
    swimmingAbility: swimmingAbilitySchema,
    hasMedicalNotes: z.boolean(),
  })
  .meta({ id: 'Child' });

export const medicalNotesSchema = z.object({ medicalNotes: z.string().nullable() });
