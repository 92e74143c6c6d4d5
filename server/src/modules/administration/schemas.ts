import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.ts';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  reasonSchema,
} from '../../http/schemas.ts';
import { enrolmentStatusSchema, pendingReasonSchema } from '../enrolments/schemas.ts';

export const nameSchema = createTextSchema(120);
export const capacitySchema = z.int().min(1).max(60);
export const ageSchema = z.int().min(0).max(19);

/** An option of zod's `refine`: a comparison runs once `fields` are valid, whatever the others are. */
export function runWhenValid(...fields: string[]) {
  const isAboutOtherField = ({ path = [] }: z.core.$ZodRawIssue) =>
    path.length > 0 && !fields.includes(String(path[0]));
  return { when: ({ issues }: z.core.ParsePayload) => issues.every(isAboutOtherField) };
}

export const savedRecordSchema = z.object({ id: idSchema });
export const archivedInputSchema = z.object({ isArchived: z.boolean() });
export const closedInputSchema = z.object({ isClosed: z.boolean() });
export const cancellationInputSchema = z.object({ reason: reasonSchema });

export const offeringListQuerySchema = pageQuerySchema.extend({
  search: createTextSchema(100, 0).optional(),
  isArchived: z.stringbool().default(false),
});

/** The fields that an administrator sees of both a class and a camp. */
export const offeringStateSchema = z.object({
  status: z
    .enum(['open', 'full', 'closed', 'finished', 'cancelled', 'archived'])
    .meta({ id: 'AdminOfferingStatus' }),
  capacity: z.int(),
  heldCount: z.int(),
  waitlistCount: z.int(),
});

export const offeringActionsSchema = z
  .array(z.enum(['edit', 'close', 'reopen', 'cancel', 'archive', 'restore']))
  .meta({ id: 'AdminOfferingActions' });

const offeringEnrolmentSchema = z
  .object({
    id: idSchema,
    parentId: idSchema,
    parentName: z.string(),
    childName: z.string(),
    age: z.int(),
    status: enrolmentStatusSchema,
    pendingReason: pendingReasonSchema.nullable(),
    pendingUntil: instantSchema.nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'AdminOfferingEnrolment' });

export const offeringEnrolmentsSchema = z.object({
  roster: z.array(offeringEnrolmentSchema),
  waitlist: z.array(offeringEnrolmentSchema).meta({ description: 'In the order of the offers' }),
});

export const offeringUpdateSchema = z
  .object({
    id: idSchema,
    notifiedFamilyCount: z.int(),
    overlaps: z
      .array(z.object({ parentId: idSchema, childName: z.string(), otherName: z.string() }))
      .meta({ description: 'Children whose other class or camp overlaps the new time' }),
  })
  .meta({ id: 'AdminOfferingUpdate' });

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
