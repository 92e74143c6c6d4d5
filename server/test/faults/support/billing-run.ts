import { expect } from 'vitest';
import { DAY_MS } from '../../../src/time/clock.ts';
import { addDays } from '../../../src/time/dates.ts';
import { getVenueDate } from '../../../src/time/venue-time.ts';
import { createInvoice, createPayingFamily } from '../../factories/billing.ts';
import { createClass } from '../../factories/catalogue.ts';
import { createEnrolment } from '../../factories/enrolments.ts';
import { TEST_TIME_ZONE } from '../../support/test-clock.ts';
import type { Deployment } from './deployment.ts';
import { waitUntil } from './wait-until.ts';

/** Draft invoices of different families, all due on the same day. */
export class BillingRun {
  private constructor(
    private readonly deployment: Deployment,
    readonly invoiceIds: string[],
  ) {}

  static async create(deployment: Deployment, invoiceCount: number): Promise<BillingRun> {
    const { id: classId } = await createClass(deployment, { capacity: invoiceCount });
    const dueDate = addDays(getVenueDate(deployment.clock.getNow(), TEST_TIME_ZONE), 1);
    const invoiceIds = await Promise.all(
      Array.from({ length: invoiceCount }, async () => {
        const { parent, child } = await createPayingFamily(deployment);
        const enrolment = await createEnrolment(deployment, { childId: child.id, classId });
        const invoice = await createInvoice(deployment, parent, {
          enrolmentId: enrolment.id,
          status: 'draft',
          providerPaymentId: null,
          dueDate,
        });
        return invoice.id;
      }),
    );
    return new BillingRun(deployment, invoiceIds);
  }

  /** Moves the clock to the due date. */
  start(): Promise<void> {
    return this.deployment.advanceTime(DAY_MS);
  }

  listPayments() {
    const { paymentGateway } = this.deployment;
    return this.invoiceIds.flatMap((invoiceId) => paymentGateway.listPayments(invoiceId));
  }

  listAttempts() {
    return this.deployment.database
      .selectFrom('paymentAttempts')
      .selectAll()
      .where('invoiceId', 'in', this.invoiceIds)
      .execute();
  }

  /** Waits until the database holds the provider's payment ID for every invoice. */
  waitUntilDebited(): Promise<void> {
    return waitUntil(async () => {
      const acceptedAttempts = (await this.listAttempts()).filter((row) => row.providerPaymentId);
      expect(acceptedAttempts).toHaveLength(this.invoiceIds.length);
    });
  }

  /** Asserts that each invoice is paid, with one attempt, one payment and one notification. */
  async expectPaidOnce(): Promise<void> {
    const { database } = this.deployment;
    const paidInvoices = await database
      .selectFrom('invoices')
      .select('id')
      .where('id', 'in', this.invoiceIds)
      .where('status', '=', 'paid')
      .execute();
    const notifications = await database
      .selectFrom('notifications')
      .select('subjectId')
      .where('subjectId', 'in', this.invoiceIds)
      .execute();

    const expectedIds = this.invoiceIds.toSorted();
    expect(paidInvoices.map((row) => row.id).sort()).toEqual(expectedIds);
    expect((await this.listAttempts()).map((row) => row.invoiceId).sort()).toEqual(expectedIds);
    expect(
      this.listPayments()
        .map((row) => row.invoiceId)
        .sort(),
    ).toEqual(expectedIds);
    expect(notifications.map((row) => row.subjectId).sort()).toEqual(expectedIds);
  }
}
