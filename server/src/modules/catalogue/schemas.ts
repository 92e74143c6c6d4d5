import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.ts';
import { dateSchema, disciplineSchema, idSchema, timeSchema } from '../../http/schemas.ts';

const termSchema = z
  .object({ id: idSchema, name: z.string(), startDate: dateSchema, endDate: dateSchema })
  .meta({ id: 'CatalogueTerm' });

export const catalogueSchema = z
  .object({
    terms: z.array(termSchema).meta({ description: 'Terms with a class to come, earliest first' }),
    programs: z.array(
      z.object({
        id: idSchema,
        name: z.string(),
        discipline: disciplineSchema,
        levels: z.array(z.object({ id: idSchema, name: z.string() })),
      }),
    ),
  })
  .meta({ id: 'Catalogue' });

const availabilitySchema = z
  .object({
    status: z.enum(['open', 'full', 'closed']),
    capacity: z.int(),
    remainingCapacity: z.int(),
    waitlistCount: z.int(),
  })
  .meta({ id: 'CatalogueAvailability' });

export type Availability = z.infer<typeof availabilitySchema>;

const offeringShape = {
  id: idSchema,
  discipline: disciplineSchema,
  coachName: z.string().nullable(),
  startTime: timeSchema,
  availability: availabilitySchema,
  familyEnrolments: z
    .array(z.object({ childFirstName: z.string(), isWaitlisted: z.boolean() }))
    .meta({ description: "The live enrolments of the caller's own children" }),
};

const classShape = {
  ...offeringShape,
  name: z.string(),
  levelName: z.string().nullable(),
  weekday: z.int(),
  durationMin: z.int(),
  pricePerSessionCents: z.int(),
  minAge: z.int(),
  maxAge: z.int(),
};

export const classSummarySchema = z.object(classShape).meta({ id: 'CatalogueClass' });

export const classDetailSchema = z
  .object({
    ...classShape,
    programName: z.string(),
    description: z.string(),
    term: termSchema,
    skillNames: z.array(z.string()),
    sessions: z.array(
      z.object({ date: dateSchema, status: z.enum(['past', 'remaining', 'cancelled']) }),
    ),
    sessionCount: z.int().meta({ description: 'Excludes cancelled sessions' }),
    remainingSessionCount: z.int(),
    isCancelled: z.boolean(),
  })
  .meta({ id: 'CatalogueClassDetail' });

const campShape = {
  ...offeringShape,
  title: z.string(),
  startDate: dateSchema,
  endDate: dateSchema,
  endTime: timeSchema,
  priceCents: z.int(),
  minAge: z.int().nullable(),
  maxAge: z.int().nullable(),
};

export const campSummarySchema = z.object(campShape).meta({ id: 'CatalogueCamp' });

export const campDetailSchema = z
  .object({
    ...campShape,
    programName: z.string(),
    details: z.string(),
    whatToBring: z.array(z.string()),
    isCancelled: z.boolean(),
  })
  .meta({ id: 'CatalogueCampDetail' });

export const campQuerySchema = pageQuerySchema.extend({
  childId: idSchema.optional().meta({ description: "Keeps what the child's age allows" }),
});

export const classQuerySchema = campQuerySchema.extend({
  termId: idSchema.optional().meta({ description: 'The default is the first term of /programs' }),
  discipline: disciplineSchema.optional(),
  levelId: idSchema.optional(),
  weekday: z.coerce.number().int().min(1).max(7).optional(),
});

export type CampQuery = z.infer<typeof campQuerySchema>;
export type ClassQuery = z.infer<typeof classQuerySchema>;
