import { z } from 'zod';
import { dateSchema, idSchema, instantSchema } from '../../http/schemas.ts';

export const consoleSummarySchema = z
  .object({
    missingSetupSteps: z.array(
      z.enum(['settings', 'term', 'program', 'coach', 'class']).meta({ id: 'ConsoleSetupStep' }),
    ),
    term: z
      .object({
        id: idSchema,
        name: z.string(),
        startDate: dateSchema,
        endDate: dateSchema,
        weekNumber: z.int().nullable().meta({ description: 'Null outside the term' }),
        weekCount: z.int(),
        hasEnded: z.boolean(),
        classCount: z.int(),
        enrolledCount: z.int(),
        waitingCount: z.int(),
        percentFull: z.int().nullable().meta({ description: 'Null without a class' }),
        collectedCents: z.int(),
      })
      .nullable(),
    failedPayments: z.object({
      count: z.int(),
      amountCents: z.int(),
      firstDeadline: instantSchema.nullable(),
    }),
    counts: z.object({
      teams: z.int(),
      recentEnrolments: z.int().meta({ description: 'Created in the last seven days' }),
      openCamps: z.int(),
      programs: z.int(),
      terms: z.int(),
      staff: z.int(),
      processingInvoices: z.int(),
      upcomingEvents: z.int(),
      venues: z.int(),
    }),
    lastPostAt: instantSchema.nullable(),
  })
  .meta({ id: 'ConsoleSummary' });
