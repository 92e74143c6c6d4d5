import { z } from 'zod';
import {
  dateSchema,
  disciplineSchema,
  idSchema,
  instantSchema,
  timeSchema,
} from '../../http/schemas.ts';
import { calendarEntrySchema } from '../events/schemas.ts';
import { nextMatchSchema } from '../match-day/match-schemas.ts';
import { postSchema } from '../news/schemas.ts';

const enrolmentSummarySchema = z.object({
  enrolmentId: idSchema,
  childName: z.string(),
  offeringName: z.string().meta({ description: 'The name of the class or camp' }),
  discipline: disciplineSchema,
  isCamp: z.boolean(),
});

const actionSchema = enrolmentSummarySchema
  .extend({
    type: z.enum(['payment_failed', 'waitlist_offer', 'awaiting_card']),
    deadline: instantSchema.nullable(),
    failedInvoice: z.object({ id: idSchema, amountCents: z.int() }).nullable(),
  })
  .meta({ id: 'HomeAction' });

const nextClassSchema = enrolmentSummarySchema
  .extend({ date: dateSchema, startTime: timeSchema })
  .meta({ id: 'HomeNextClass' });

export type NextClass = z.infer<typeof nextClassSchema>;

const waitlistEntrySchema = enrolmentSummarySchema
  .extend({ position: z.int() })
  .meta({ id: 'HomeWaitlistEntry' });

const venueSchema = z
  .object({
    name: z.string(),
    address: z.string(),
    latitude: z.number().nullable(),
    longitude: z.number().nullable(),
  })
  .meta({ id: 'HomeVenue' });

export const homeSchema = z
  .object({
    childNames: z.array(z.string()),
    hasEnrolments: z.boolean().meta({ description: 'Counts pending and waitlisted enrolments' }),
    actions: z.array(actionSchema),
    nextMatches: z.array(nextMatchSchema),
    nextClasses: z.array(nextClassSchema),
    waitlistEntries: z.array(waitlistEntrySchema),
    events: z.array(calendarEntrySchema),
    news: z.array(postSchema),
    unreadCount: z.int(),
    venue: venueSchema
      .nullable()
      .meta({ description: "Null until the school's settings are saved" }),
  })
  .meta({ id: 'Home' });
