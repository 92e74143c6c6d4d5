import moment from 'moment-timezone';
import { z } from 'zod';
import {
  centsSchema,
  dateSchema,
  disciplineSchema,
  idSchema,
  timeSchema,
} from '../../http/schemas.ts';
import { ageRangeCheck, runWhenValid } from './input-checks.ts';
import { administrationProblems } from './problems.ts';
import {
  adminOfferingSchema,
  ageSchema,
  capacitySchema,
  clientIdSchema,
  nameSchema,
  offeringDetailShape,
  offeringListQuerySchema,
} from './schemas.ts';

const MINUTES_PER_DAY = 24 * 60;

export const classInputSchema = z
  .object({
    name: nameSchema,
    programId: idSchema,
    levelId: idSchema.nullable().default(null),
    termId: idSchema,
    coachId: idSchema,
    weekday: z.int().min(1).max(7),
    startTime: timeSchema,
    durationMin: z.int().min(5).max(480),
    capacity: capacitySchema,
    // A year of sessions at this limit stays within the limit of one amount.
    pricePerSessionCents: centsSchema.max(180_000),
    minAge: ageSchema,
    maxAge: ageSchema,
  })
  .check(ageRangeCheck)
  .refine(
    (input) => moment.duration(input.startTime).asMinutes() + input.durationMin < MINUTES_PER_DAY,
    {
      ...administrationProblems.createIssue(
        'class_ends_after_midnight',
        'startTime plus durationMin must be before midnight',
        'durationMin',
      ),
      ...runWhenValid('startTime', 'durationMin'),
    },
  )
  .meta({ id: 'ClassInput' });

export const newClassSchema = classInputSchema.safeExtend({ id: clientIdSchema });

export const classListQuerySchema = offeringListQuerySchema.extend({
  termId: idSchema.optional().meta({ description: 'Without it, every term that has not ended' }),
  discipline: disciplineSchema.optional(),
  childId: idSchema.optional().meta({
    description: "Only classes whose age range has this child's age on the term's first day",
  }),
});

export const adminClassSchema = adminOfferingSchema
  .extend({
    name: z.string(),
    levelId: idSchema.nullable(),
    levelName: z.string().nullable(),
    termId: idSchema,
    termName: z.string(),
    coachId: idSchema,
    coachName: z.string(),
    weekday: z.int(),
    durationMin: z.int(),
    pricePerSessionCents: z.int(),
    minAge: z.int(),
    maxAge: z.int(),
  })
  .meta({ id: 'AdminClass' });

const adminSessionSchema = z
  .object({
    id: idSchema,
    sessionDate: dateSchema,
    substituteCoachId: idSchema.nullable(),
    substituteCoachName: z.string().nullable(),
    isCancelled: z.boolean(),
    isPast: z.boolean(),
    canCancel: z.boolean(),
    canSubstitute: z.boolean(),
  })
  .meta({ id: 'AdminSession' });

export const adminClassDetailSchema = adminClassSchema
  .extend({ ...offeringDetailShape, sessions: z.array(adminSessionSchema) })
  .meta({ id: 'AdminClassDetail' });

export const sessionPreviewQuerySchema = z.object({
  termId: idSchema,
  weekday: z.coerce.number().int().min(1).max(7),
  classId: idSchema.optional().meta({ description: 'The class that is being edited' }),
});

export const sessionPreviewSchema = z
  .object({
    sessionCount: z.int(),
    dates: z.array(z.object({ date: dateSchema, isSkipped: z.boolean() })),
  })
  .meta({ id: 'SessionPreview' });

export const substituteInputSchema = z.object({ coachId: idSchema.nullable() });

export type ClassInput = z.output<typeof classInputSchema>;
export type NewClass = z.output<typeof newClassSchema>;
export type ClassListQuery = z.output<typeof classListQuerySchema>;
export type SessionPreviewQuery = z.output<typeof sessionPreviewQuerySchema>;
