import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.ts';
import {
  createTextSchema,
  disciplineSchema,
  idSchema,
  inputDateSchema,
  instantSchema,
  timeSchema,
} from '../../http/schemas.ts';

export const eventSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    description: z.string(),
    startsAt: instantSchema,
    endsAt: instantSchema,
    place: z.string(),
    programId: idSchema.nullable(),
    programName: z.string().nullable(),
    discipline: disciplineSchema.nullable(),
  })
  .meta({ id: 'SchoolEvent' });

export const eventInputSchema = z
  .object({
    title: createTextSchema(120),
    description: createTextSchema(2000, 0).default(''),
    startDate: inputDateSchema,
    startTime: timeSchema,
    endDate: inputDateSchema,
    endTime: timeSchema,
    place: createTextSchema(120),
    programId: idSchema.nullable().default(null),
  })
  .meta({ id: 'SchoolEventInput' });

export const newEventSchema = eventInputSchema.extend({
  id: idSchema
    .optional()
    .meta({ description: 'Chosen by the client, so that a repeated request publishes once' }),
});

export type NewEvent = z.infer<typeof newEventSchema>;

export type EventInput = z.infer<typeof eventInputSchema>;

export const calendarEntrySchema = z
  .object({
    kind: z.enum(['event', 'match', 'term_start', 'term_end']),
    id: idSchema.meta({ description: 'The ID of the event, match or term' }),
    title: z.string(),
    startsAt: instantSchema.meta({ description: 'Midnight at the venue for a term date' }),
    place: z.string().nullable(),
    discipline: disciplineSchema.nullable(),
  })
  .meta({ id: 'CalendarEntry' });

export type CalendarEntry = z.infer<typeof calendarEntrySchema>;

export const calendarQuerySchema = z.object({
  period: z.enum(['upcoming', 'past']).default('upcoming'),
  cursor: createTextSchema(100).optional(),
  limit: pageQuerySchema.shape.limit,
});

export type CalendarQuery = z.infer<typeof calendarQuerySchema>;
