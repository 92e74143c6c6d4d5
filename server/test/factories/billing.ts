import { randomUUID } from 'node:crypto';
import type { FactoryTarget, Overrides } from './factory.ts';
import { createFamily } from './users.ts';

/** An active mandate that the fake gateway treats as a paying account. */
export function createMandate(
  { database, clock }: FactoryTarget,
  parent: { id: string },
  overrides: Overrides<'mandates'> = {},
) {
  const createdAt = new Date(clock.getNow().getTime() - 1000);
  return database
    .insertInto('mandates')
    .values({
      parentId: parent.id,
      providerCustomerId: `customer_${randomUUID()}`,
      providerMethodId: `method_${randomUUID()}`,
      last4: '3456',
      status: 'active',
      createdAt,
      updatedAt: createdAt,
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function createPayingFamily(
  target: FactoryTarget,
  childOverrides?: Overrides<'children'>,
) {
  const family = await createFamily(target, childOverrides);
  return { ...family, mandate: await createMandate(target, family.parent) };
}

/** A paid invoice for two sessions, with no enrolment and no attempt. The fake can refund it. */
export function createInvoice(
  { database, clock }: FactoryTarget,
  parent: { id: string },
  overrides: Overrides<'invoices'> = {},
) {
  return database
    .insertInto('invoices')
    .values({
      parentId: parent.id,
      status: 'paid',
      paymentMethod: 'direct_debit',
      amountCents: 5000,
      gstCents: 455,
      dueDate: '2027-01-18',
      title: '15A Girls squad',
      childName: 'Anika',
      periodName: 'Term 1, 2027',
      discipline: 'water_polo',
      isCamp: false,
      unitPriceCents: 2500,
      chargedDates: ['2027-02-02', '2027-02-09'],
      providerPaymentId: `seed_${randomUUID()}`,
      paidAt: (overrides.status ?? 'paid') === 'paid' ? clock.getNow() : null,
      createdAt: clock.getNow(),
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}
