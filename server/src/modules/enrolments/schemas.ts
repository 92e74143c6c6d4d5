import { z } from 'zod';
import {
  dateSchema,
  disciplineSchema,
  idSchema,
  instantSchema,
  reasonSchema,
  timeSchema,
} from '../../http/schemas.ts';
import {
  failureReasonSchema,
  invoiceSummarySchema,
  mandateSchema,
  paymentMethodSchema,
  returnUrlSchema,
} from '../billing/schemas.ts';

const MAX_AMOUNT_CENTS = 2_000_000_000;

export const enrolmentTargetSchema = z
  .object({ childId: idSchema, classId: idSchema.optional(), campId: idSchema.optional() })
  .refine(({ classId, campId }) => (classId === undefined) !== (campId === undefined), {
    error: 'exactly one of classId and campId is required',
    path: ['classId'],
  });

export const confirmationSchema = z.object({
  expectedAmountCents: z.int().min(0).max(MAX_AMOUNT_CENTS),
  paymentMethod: paymentMethodSchema
    .optional()
    .meta({ description: 'Direct debit if omitted. Only a camp accepts a card.' }),
  returnUrl: returnUrlSchema
    .optional()
    .meta({ description: 'With a card payment, makes the response carry `checkoutUrl`' }),
});

export const enrolmentRequestSchema = enrolmentTargetSchema.safeExtend(confirmationSchema.shape);

export const enrolmentStatusSchema = z
  .enum(['pending_payment', 'active', 'waitlisted', 'cancelled', 'completed'])
  .meta({ id: 'EnrolmentStatus' });

export const pendingReasonSchema = z
  .enum(['awaiting_mandate', 'waitlist_offer', 'payment_failed', 'awaiting_card'])
  .meta({ id: 'PendingReason' });

const enrolmentStateSchema = z
  .object({
    id: idSchema,
    status: enrolmentStatusSchema,
    pendingReason: pendingReasonSchema.nullable(),
    pendingUntil: instantSchema.nullable(),
    waitlistPos: z.int().nullable(),
  })
  .meta({ id: 'EnrolmentState' });

export const enrolmentResultSchema = enrolmentStateSchema
  .extend({ checkoutUrl: z.string().nullable().default(null) })
  .meta({ id: 'EnrolmentResult' });

const offeringSchema = z
  .object({
    id: idSchema,
    kind: z.enum(['class', 'camp']),
    name: z.string(),
    discipline: disciplineSchema,
    periodName: z.string().meta({ description: "The term's name, or the year's camps" }),
    startDate: dateSchema,
    endDate: dateSchema,
    weekday: z.int().nullable(),
    startTime: timeSchema,
    endTime: timeSchema,
    durationMin: z.int(),
    coachName: z.string().nullable(),
  })
  .meta({ id: 'EnrolmentOffering', description: 'A class or a camp' });

const childSchema = z.object({ id: idSchema, firstName: z.string(), lastName: z.string() });

export const refusalSchema = z
  .object({
    code: z.enum([
      'outside_age_range',
      'enrolment_overlap',
      'enrolment_closed',
      'no_remaining_sessions',
    ]),
    className: z.string().meta({ description: 'For an overlap, the other class or camp' }),
  })
  .meta({ id: 'EnrolmentRefusal' });

const eligibilityShape = {
  age: z.int().meta({ description: 'On the start date of the term or camp' }),
  action: z
    .enum(['enrol', 'join_waitlist', 'accept_offer', 'view_enrolment', 'none'])
    .meta({ id: 'EnrolmentAction' }),
  refusal: refusalSchema.nullable(),
  enrolment: enrolmentStateSchema.nullable(),
};

export const eligibilityListSchema = z.object({
  items: z.array(
    z.object({ child: childSchema, ...eligibilityShape }).meta({ id: 'ChildEligibility' }),
  ),
});

export const quoteSchema = z
  .object({
    child: childSchema,
    offering: offeringSchema,
    ...eligibilityShape,
    waitlistCount: z.int(),
    pastDates: z.array(dateSchema).meta({ description: 'Sessions before today; not charged' }),
    chargedDates: z.array(dateSchema),
    unitPriceCents: z.int().meta({ description: 'Of one session, or of the whole camp' }),
    amountCents: z.int(),
    gstCents: z.int(),
    dueDate: dateSchema,
    isDueToday: z.boolean(),
    freeCancellationUntil: instantSchema
      .nullable()
      .meta({ description: 'Null if the first charged session has started' }),
    paymentMethods: z.array(paymentMethodSchema).meta({ description: 'Empty for a zero price' }),
    mandate: mandateSchema,
  })
  .meta({ id: 'EnrolmentQuote' });

const enrolmentSummarySchema = enrolmentStateSchema
  .extend({
    cancellationReason: z
      .enum([
        'by_parent',
        'by_admin',
        'moved',
        'offer_declined',
        'offer_expired',
        'card_hold_expired',
        'non_payment',
        'offering_cancelled',
        'offering_ended',
      ])
      .meta({ id: 'CancellationReason' })
      .nullable(),
    offering: offeringSchema,
    createdAt: instantSchema,
  })
  .meta({ id: 'EnrolmentSummary' });

export const enrolmentListSchema = z.object({ items: z.array(enrolmentSummarySchema) });

export const enrolmentDetailSchema = enrolmentSummarySchema
  .extend({
    child: childSchema,
    invoice: invoiceSummarySchema
      .extend({ failureReason: failureReasonSchema.nullable() })
      .nullable(),
    sessions: z.array(
      z
        .object({
          id: idSchema,
          date: dateSchema,
          hasStarted: z.boolean(),
          isCancelled: z.boolean(),
          isAbsenceReported: z.boolean(),
          canReportAbsence: z.boolean(),
        })
        .meta({ id: 'EnrolmentSession' }),
    ),
    canCancel: z.boolean(),
    freeCancellationUntil: instantSchema.nullable(),
  })
  .meta({ id: 'EnrolmentDetail' });

export const cancellationEffectSchema = z
  .enum([
    'none',
    'void',
    'refund',
    'refund_if_settled',
    'no_refund',
    'still_charged',
    'still_owing',
  ])
  .meta({ id: 'CancellationEffect' });

export const cancellationPreviewSchema = z
  .object({
    effect: cancellationEffectSchema,
    amountCents: z.int().meta({ description: 'The amount that `effect` concerns' }),
  })
  .meta({ id: 'CancellationPreview' });

export const cancellationRequestSchema = z.object({
  expectedEffect: cancellationEffectSchema
    .optional()
    .meta({ description: 'The effect that the preview showed; a mismatch is refused' }),
});

export const reasonRequestSchema = z.object({ reason: reasonSchema });

export const moveRequestSchema = reasonRequestSchema.extend({ classId: idSchema });
