import { z } from 'zod';
import { createTextSchema, disciplineSchema, idSchema, instantSchema } from '../../http/schemas.ts';
import {
  failureReasonSchema,
  invoiceStatusSchema,
  invoiceSummarySchema,
  mandateSchema,
} from '../billing/schemas.ts';
import { enrolmentStatusSchema, pendingReasonSchema } from '../enrolments/schemas.ts';

export const searchFilterSchema = z.object({
  search: createTextSchema(100, 0).optional().meta({ description: "A parent's or child's name" }),
});

export const enrolmentFilterSchema = searchFilterSchema.extend({
  status: enrolmentStatusSchema.optional(),
  termId: idSchema.optional(),
  discipline: disciplineSchema.optional(),
});

export const invoiceFilterSchema = searchFilterSchema.extend({
  status: invoiceStatusSchema.optional(),
  termId: idSchema.optional(),
  failureReason: failureReasonSchema.optional(),
});

export type EnrolmentFilter = z.output<typeof enrolmentFilterSchema>;
export type InvoiceFilter = z.output<typeof invoiceFilterSchema>;

export const enrolmentRowSchema = z
  .object({
    id: idSchema,
    status: enrolmentStatusSchema,
    pendingReason: pendingReasonSchema.nullable(),
    waitlistPos: z.int().nullable(),
    childId: idSchema,
    childName: z.string(),
    parentId: idSchema,
    parentName: z.string(),
    classId: idSchema.nullable(),
    termId: idSchema.nullable(),
    title: z.string(),
    termName: z.string().nullable(),
    discipline: disciplineSchema,
    createdAt: instantSchema,
    canMove: z.boolean(),
    canCancel: z.boolean(),
  })
  .meta({ id: 'EnrolmentReportRow' });

export const invoiceRowSchema = invoiceSummarySchema
  .extend({
    parentName: z.string().nullable(),
    parentMobile: z.string().nullable(),
    failureReason: failureReasonSchema.nullable(),
    heldUntil: instantSchema.nullable(),
  })
  .meta({ id: 'InvoiceReportRow' });

export const familyRowSchema = z
  .object({ id: idSchema, fullName: z.string(), childNames: z.array(z.string()) })
  .meta({ id: 'FamilyRow' });

export const familySchema = z
  .object({
    id: idSchema,
    fullName: z.string(),
    email: z.string(),
    mobile: z.string(),
    mandate: mandateSchema.pick({ status: true, last4: true }).nullable(),
    children: z.array(z.object({ id: idSchema, fullName: z.string(), age: z.int() })),
    enrolments: z.array(enrolmentRowSchema).meta({ description: 'Active, pending or waitlisted' }),
  })
  .meta({ id: 'Family' });

export const auditEntrySchema = z
  .object({
    id: idSchema,
    action: z.string(),
    summary: z.string(),
    reason: z.string(),
    actorName: z.string().nullable(),
    familyId: idSchema.nullable(),
    familyName: z.string().nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'AuditEntry' });
