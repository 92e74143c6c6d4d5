import { DAY_MS } from '../../src/time/clock.ts';
import { createPayingFamily } from '../factories/billing.ts';
import { createClass } from '../factories/catalogue.ts';
import type { Overrides } from '../factories/factory.ts';
import { createFamily, type TestUser } from '../factories/users.ts';
import type { TestAccount } from '../fake-payment-gateway/test-accounts.ts';
import type { TestServer } from '../support/test-server.ts';

export const RETURN_URL = 'tumbleturn://payment-return';

export interface Family {
  parent: TestUser;
  child: { id: string };
}

export type Target = { classId: string } | { campId: string };

/** An enrolment, with the parent who can read it. */
export interface Booking {
  id: string;
  parent: TestUser;
}

/** The requests that the app makes for enrolment and billing, and common arrangements. */
export class EnrolmentClient {
  constructor(private readonly server: TestServer) {}

  async getQuote({ parent, child }: Family, target: Target) {
    const query = { childId: child.id, ...target };
    return (await this.server.request(parent).get('/enrolment-quote').query(query).expect(200))
      .body;
  }

  /** Quotes and enrols. `body` overrides fields of the request. */
  async requestEnrolment(family: Family, target: Target, body: object = {}) {
    const { amountCents } = await this.getQuote(family, target);
    return this.server
      .request(family.parent)
      .post('/enrolments')
      .send({ childId: family.child.id, ...target, expectedAmountCents: amountCents, ...body });
  }

  async enrol(family: Family, target: Target, body: object = {}) {
    const response = await this.requestEnrolment(family, target, body);
    if (response.status !== 200) throw new Error(`POST /enrolments: ${response.text}`);
    return { ...family, ...response.body };
  }

  async enrolNewFamily(target: Target, body: object = {}) {
    return this.enrol(await createPayingFamily(this.server), target, body);
  }

  /** A paying family in a new class of the default term, with a draft invoice of 25000 cents. */
  async enrolInNewClass(overrides: Overrides<'classes'> = {}) {
    const classRow = await createClass(this.server, overrides);
    const target = { classId: classRow.id };
    return { ...(await this.enrolNewFamily(target)), classRow, target };
  }

  /** `enrolInNewClass` at 09:00 on the day of the first session, with the debit at the gateway. */
  async enrolAndDebit(overrides: Overrides<'classes'> = {}) {
    this.server.clock.setVenueTime('2027-02-02');
    const booking = await this.enrolInNewClass(overrides);
    await this.server.runJobs();
    const { providerPaymentId, invoiceId } = this.server.paymentGateway.getLastPayment();
    return { ...booking, providerPaymentId, invoiceId };
  }

  async enrolAndPay(overrides: Overrides<'classes'> = {}) {
    const booking = await this.enrolAndDebit(overrides);
    await this.server.paymentGateway.settlePayment(booking.providerPaymentId);
    return booking;
  }

  async enrolAndFailDebit(overrides: Overrides<'classes'> = {}) {
    const booking = await this.enrolAndDebit(overrides);
    await this.server.paymentGateway.failPayment(booking.providerPaymentId);
    return booking;
  }

  /** A class with a capacity of 1, its holder, and two children on the waitlist. */
  async fillClass() {
    const holder = await this.enrolInNewClass({ capacity: 1 });
    const first = await this.enrolNewFamily(holder.target);
    const second = await this.enrolNewFamily(holder.target);
    return { holder, first, second, target: holder.target };
  }

  /** Completes the hosted form. The mandate is pending. */
  async submitMandate(parent: TestUser, account?: TestAccount) {
    const session = await this.server
      .request(parent)
      .post('/mandate/sessions')
      .send({ returnUrl: RETURN_URL })
      .expect(200);
    return this.server.paymentGateway.submitMandateForm(session.body.url, account);
  }

  async enrolWithPendingMandate() {
    const family = await createFamily(this.server);
    const { providerMethodId } = await this.submitMandate(family.parent);
    const { id: classId } = await createClass(this.server);
    return { ...(await this.enrol(family, { classId })), providerMethodId };
  }

  async getEnrolment({ id, parent }: Booking) {
    return (await this.server.request(parent).get(`/enrolments/${id}`).expect(200)).body;
  }

  async getInvoice(booking: Booking) {
    const { invoice } = await this.getEnrolment(booking);
    return (await this.server.request(booking.parent).get(`/invoices/${invoice.id}`)).body;
  }

  async getMandate(parent: TestUser) {
    return (await this.server.request(parent).get('/mandate').expect(200)).body;
  }

  async previewCancellation({ id, parent }: Booking) {
    return (await this.server.request(parent).get(`/enrolments/${id}/cancellation`)).body;
  }

  cancel({ id, parent }: Booking, body: object = {}) {
    return this.server.request(parent).post(`/enrolments/${id}/cancel`).send(body);
  }

  accept({ id, parent }: Booking, expectedAmountCents = 25_000, body: object = {}) {
    const request = this.server.request(parent).post(`/enrolments/${id}/accept`);
    return request.send({ expectedAmountCents, ...body });
  }

  retry({ invoiceId, parent }: { invoiceId: string; parent: TestUser }) {
    return this.server.request(parent).post(`/invoices/${invoiceId}/retry`);
  }

  /** The titles of the pushes to `parent`, after the queued jobs have run. */
  async listPushTitles(parent: TestUser): Promise<string[]> {
    await this.server.runJobs();
    return this.server.pushGateway.listPushes(parent.id).map((push) => push.title);
  }

  /** Advances the clock and runs the background work. Every session stays signed in. */
  async advanceTime(durationMs: number): Promise<void> {
    this.server.clock.advance(durationMs);
    const lastUsedAt = this.server.clock.getNow();
    await this.server.database.updateTable('authTokens').set({ lastUsedAt }).execute();
    await this.server.runBackgroundWork();
  }

  advanceDays(dayCount: number): Promise<void> {
    return this.advanceTime(dayCount * DAY_MS);
  }
}
