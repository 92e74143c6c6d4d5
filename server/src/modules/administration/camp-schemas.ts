import { z } from 'zod';
import { httpProblems } from '../../http/problem.ts';
import {
  centsSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  inputDateSchema,
  timeSchema,
} from '../../http/schemas.ts';
import { ageRangeCheck, createDateRangeChecks, runWhenValid } from './input-checks.ts';
import {
  adminOfferingSchema,
  ageSchema,
  capacitySchema,
  clientIdSchema,
  nameSchema,
  offeringDetailShape,
  type offeringListQuerySchema,
} from './schemas.ts';

const MAX_CAMP_DAY_COUNT = 60;

export const campInputSchema = z
  .object({
    title: nameSchema,
    programId: idSchema,
    coachId: idSchema.nullable().default(null),
    startDate: inputDateSchema,
    endDate: inputDateSchema,
    startTime: timeSchema,
    endTime: timeSchema,
    priceCents: centsSchema,
    capacity: capacitySchema,
    minAge: ageSchema.nullable().default(null),
    maxAge: ageSchema.nullable().default(null),
    details: createTextSchema(4000, 0).default(''),
    whatToBring: z.array(nameSchema).max(30).default([]),
  })
  .check(...createDateRangeChecks(MAX_CAMP_DAY_COUNT))
  .refine((camp) => camp.endTime > camp.startTime, {
    ...httpProblems.createIssue('end_before_start', 'endTime is not after startTime', 'endTime'),
    ...runWhenValid('startTime', 'endTime'),
  })
  .check(ageRangeCheck)
  .meta({ id: 'CampInput' });

export const newCampSchema = campInputSchema.safeExtend({ id: clientIdSchema });

export const adminCampSchema = adminOfferingSchema
  .extend({
    title: z.string(),
    coachId: idSchema.nullable(),
    coachName: z.string().nullable(),
    startDate: dateSchema,
    endDate: dateSchema,
    endTime: z.string(),
    priceCents: z.int(),
    minAge: z.int().nullable(),
    maxAge: z.int().nullable(),
  })
  .meta({ id: 'AdminCamp' });

export const adminCampDetailSchema = adminCampSchema
  .extend({ ...offeringDetailShape, details: z.string(), whatToBring: z.array(z.string()) })
  .meta({ id: 'AdminCampDetail' });

export type CampInput = z.output<typeof campInputSchema>;
export type NewCamp = z.output<typeof newCampSchema>;
export type CampListQuery = z.output<typeof offeringListQuerySchema>;
