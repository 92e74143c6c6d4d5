import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.ts';
import { createTextSchema, disciplineSchema, idSchema, instantSchema } from '../../http/schemas.ts';
import { enrolmentStatusSchema, pendingReasonSchema } from '../enrolments/schemas.ts';

export const nameSchema = createTextSchema(120);
export const capacitySchema = z.int().min(1).max(60);
export const ageSchema = z.int().min(0).max(19);

/** The `id` of a request that creates a record. */
export const clientIdSchema = idSchema
  .optional()
  .meta({ description: 'Chosen by the client, so that a repeated request edits the first record' });

export const savedRecordSchema = z.object({ id: idSchema });
export const archivedInputSchema = z.object({ isArchived: z.boolean() });
export const closedInputSchema = z.object({ isClosed: z.boolean() });

export const offeringListQuerySchema = pageQuerySchema.extend({
  search: createTextSchema(100, 0).optional(),
  isArchived: z.stringbool().default(false),
});

/** The fields that an administrator sees of both a class and a camp. */
export const adminOfferingSchema = z.object({
  id: idSchema,
  programId: idSchema,
  programName: z.string(),
  discipline: disciplineSchema,
  startTime: z.string(),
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

/** What the detail of a class or a camp adds to its list row. */
export const offeringDetailShape = {
  actions: offeringActionsSchema,
  roster: z.array(offeringEnrolmentSchema),
  waitlist: z.array(offeringEnrolmentSchema).meta({ description: 'In the order of the offers' }),
};

export const offeringUpdateSchema = z
  .object({
    id: idSchema,
    notifiedFamilyCount: z.int(),
    overlaps: z
      .array(z.object({ parentId: idSchema, childName: z.string(), otherName: z.string() }))
      .meta({ description: 'Children whose other class or camp overlaps the new time' }),
  })
  .meta({ id: 'AdminOfferingUpdate' });
