import { randomUUID } from 'node:crypto';
import type { Context } from '../../../src/context.ts';
import { addDays } from '../../../src/time/dates.ts';
import { toVenueInstant } from '../../../src/time/venue-time.ts';
import { insertRows, type NewRow } from '../insert-rows.ts';
import type { SeedChild } from './accounts.ts';
import type { CampBooking } from './camps.ts';
import type { SeedEnrolment } from './enrolment-plan.ts';
import { getEnrolmentInstant } from './enrolments.ts';
import type { SeedProgram } from './programs.ts';
import { SCHOOL_ABN, SCHOOL_NAME } from './settings.ts';
import { getTermDates, PAST_TERM_COUNT } from './terms.ts';

const SETTLEMENT_DAY_COUNT = 3;

type DraftInvoice = ReturnType<typeof buildClassInvoice | typeof buildCampInvoice>;

function buildCommonColumns(child: SeedChild, program: SeedProgram, amountCents: number) {
  return {
    id: randomUUID(),
    parentId: child.parentId,
    status: 'draft' as const,
    paymentMethod: 'direct_debit' as const,
    amountCents,
    gstCents: program.isTaxable ? Math.round(amountCents / 11) : 0,
    childName: child.firstName,
    discipline: program.discipline,
  };
}

function buildClassInvoice(context: Context, enrolment: SeedEnrolment) {
  const { child, seedClass, startDate } = enrolment;
  const chargedDates = seedClass.sessions
    .map(({ sessionDate }) => sessionDate)
    .filter((date) => date >= startDate);
  return {
    ...buildCommonColumns(
      child,
      seedClass.program,
      chargedDates.length * seedClass.pricePerSessionCents,
    ),
    enrolmentId: enrolment.id,
    dueDate: startDate,
    title: seedClass.name,
    periodName: seedClass.term.name,
    isCamp: false,
    unitPriceCents: seedClass.pricePerSessionCents,
    chargedDates,
    createdAt: getEnrolmentInstant(context, enrolment),
  };
}

function buildCampInvoice(
  { timeZone }: Context,
  { id, child, program, camp, bookingDate }: CampBooking,
) {
  const chargedDates = [];
  for (let date = camp.startDate; date <= camp.endDate; date = addDays(date, 1))
    chargedDates.push(date);
  return {
    ...buildCommonColumns(child, program, camp.priceCents),
    enrolmentId: id,
    dueDate: bookingDate,
    title: camp.title,
    periodName: `Holiday camps, ${camp.startDate.slice(0, 4)}`,
    isCamp: true,
    unitPriceCents: camp.priceCents,
    chargedDates,
    createdAt: toVenueInstant(bookingDate, '08:00', timeZone),
  };
}

function buildMandates({ today, timeZone }: Context, children: SeedChild[]) {
  const createdAt = toVenueInstant(
    getTermDates(today, -PAST_TERM_COUNT - 1).endDate,
    '09:30',
    timeZone,
  );
  return [...new Set(children.map(({ parentId }) => parentId))].map((parentId, index) => ({
    id: randomUUID(),
    parentId,
    providerCustomerId: `seed_customer_${index}`,
    providerMethodId: `seed_method_${index}`,
    last4: String(3456 + index * 83),
    status: 'active' as const,
    createdAt,
    updatedAt: createdAt,
  }));
}

/** Every family has an active mandate. Invoices that are due are paid; next term's are drafts. */
export async function seedBilling(
  context: Context,
  {
    children,
    enrolments,
    campBookings,
  }: { children: SeedChild[]; enrolments: SeedEnrolment[]; campBookings: CampBooking[] },
): Promise<void> {
  const { database, today, timeZone, now } = context;
  const mandates = buildMandates(context, children);
  const attempts: NewRow<'paymentAttempts'>[] = [];

  function settleInvoice(draft: DraftInvoice): NewRow<'invoices'> {
    const providerPaymentId = `seed_payment_${attempts.length}`;
    const settlementInstant = toVenueInstant(
      addDays(draft.dueDate, SETTLEMENT_DAY_COUNT),
      '06:00',
      timeZone,
    );
    const paidAt = settlementInstant < now ? settlementInstant : now;
    attempts.push({
      invoiceId: draft.id,
      attemptNumber: 1,
      mandateId: mandates.find(({ parentId }) => parentId === draft.parentId)?.id,
      status: 'paid',
      providerPaymentId,
      createdAt: toVenueInstant(draft.dueDate, '08:00', timeZone),
      settledAt: paidAt,
    });
    return {
      ...draft,
      status: 'paid',
      providerPaymentId,
      paidAt,
      sellerName: SCHOOL_NAME,
      sellerAbn: SCHOOL_ABN,
    };
  }

  // Invoice numbers follow the order of insertion.
  const invoices = [
    ...enrolments.map((enrolment) => buildClassInvoice(context, enrolment)),
    ...campBookings.map((booking) => buildCampInvoice(context, booking)),
  ]
    .sort((first, second) => first.createdAt.getTime() - second.createdAt.getTime())
    .map((draft) => (draft.dueDate > today ? draft : settleInvoice(draft)));

  await insertRows(database, 'mandates', mandates);
  await insertRows(database, 'invoices', invoices);
  await insertRows(database, 'paymentAttempts', attempts);
}
