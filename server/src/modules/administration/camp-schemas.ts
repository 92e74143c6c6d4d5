import { z } from 'zod';
import { httpProblems } from '../../http/problem.ts';
import {
  centsSchema,
  createTextSchema,
  dateSchema,
  disciplineSchema,
  idSchema,
  inputDateSchema,
  timeSchema,
} from '../../http/schemas.ts';
import { addDays } from '../../time/dates.ts';
import { administrationProblems } from './problems.ts';
import {
  ageSchema,
  capacitySchema,
  nameSchema,
  offeringActionsSchema,
  offeringEnrolmentsSchema,
  offeringListQuerySchema,
  offeringStateSchema,
  runWhenValid,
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
  .refine((camp) => camp.endDate >= camp.startDate, {
    ...httpProblems.createIssue('end_before_start', 'endDate is before startDate', 'endDate'),
    ...runWhenValid('startDate', 'endDate'),
  })
  .refine((camp) => camp.endDate < addDays(camp.startDate, MAX_CAMP_DAY_COUNT), {
    ...administrationProblems.createIssue(
      'date_range_too_long',
      `a camp has at most ${MAX_CAMP_DAY_COUNT} days`,
      'endDate',
    ),
    ...runWhenValid('startDate', 'endDate'),
  })
  .refine((camp) => camp.endTime > camp.startTime, {
    ...httpProblems.createIssue('end_before_start', 'endTime is not after startTime', 'endTime'),
    ...runWhenValid('startTime', 'endTime'),
  })
  .refine((camp) => camp.minAge === null || camp.maxAge === null || camp.minAge <= camp.maxAge, {
    ...administrationProblems.createIssue(
      'min_age_above_max_age',
      'minAge is above maxAge',
      'minAge',
    ),
    ...runWhenValid('minAge', 'maxAge'),
  })
  .meta({ id: 'CampInput' });

export const adminCampSchema = offeringStateSchema
  .extend({
    id: idSchema,
    title: z.string(),
    programId: idSchema,
    programName: z.string(),
    discipline: disciplineSchema,
    coachId: idSchema.nullable(),
    coachName: z.string().nullable(),
    startDate: dateSchema,
    endDate: dateSchema,
    startTime: z.string(),
    endTime: z.string(),
    priceCents: z.int(),
    minAge: z.int().nullable(),
    maxAge: z.int().nullable(),
  })
  .meta({ id: 'AdminCamp' });

export const adminCampDetailSchema = z
  .object({
    ...adminCampSchema.shape,
    ...offeringEnrolmentsSchema.shape,
    details: z.string(),
    whatToBring: z.array(z.string()),
    actions: offeringActionsSchema,
  })
  .meta({ id: 'AdminCampDetail' });

export type CampInput = z.output<typeof campInputSchema>;
export type CampListQuery = z.output<typeof offeringListQuerySchema>;
