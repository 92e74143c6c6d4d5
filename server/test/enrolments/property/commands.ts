import fc from 'fast-check';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/time/clock.ts';
import type { TestUser } from '../../factories/users.ts';
import type { TestServer } from '../../support/test-server.ts';
import { RETURN_URL, type EnrolmentClient, type Family, type Target } from '../support.ts';

export interface School {
  server: TestServer;
  client: EnrolmentClient;
  admin: TestUser;
  families: Family[];
  targets: Target[];
}

export interface CommandOptions {
  /** Selects the record that a command acts on, modulo the number of candidates. */
  index: number;
  /** Selects the form of a command, modulo the number of its forms. */
  variant: number;
}

type Command = (school: School, options: CommandOptions) => Promise<unknown>;

/** Shorter than the time for which the server checks a paid attempt. */
const LATE_RETURN_WINDOW_MS = 10 * DAY_MS;
const CLOCK_STEPS_MS = [6 * MINUTE_MS, HOUR_MS, DAY_MS, 2 * DAY_MS, 7 * DAY_MS, 14 * DAY_MS];
const CHARGE_BEHAVIOURS = [
  'decline',
  'defer',
  'timeout_before_accepting',
  'timeout_after_accepting',
  'settle_before_returning',
] as const;

function selectItem<Item>(items: readonly Item[], index: number): Item | undefined {
  return items[index % items.length];
}

/** In an order that is the same in every run of a seed, which random IDs would not give. */
async function listLiveEnrolments({ client, families, targets }: School) {
  const pairs = families.flatMap((family) => targets.map((target) => ({ family, target })));
  const quotes = await Promise.all(
    pairs.map(async ({ family, target }) => ({
      ...(await client.getQuote(family, target)),
      parent: family.parent,
    })),
  );
  return quotes
    .filter((quote) => quote.enrolment)
    .map(({ enrolment, parent, amountCents }) => ({ ...enrolment, parent, amountCents }));
}

async function selectInvoice(school: School, status: 'failed' | 'paid', index: number) {
  const invoices = await school.server.database
    .selectFrom('invoices')
    .select(['id', 'parentId'])
    .where('status', '=', status)
    .orderBy('number')
    .execute();
  return selectItem(invoices, index);
}

export const COMMANDS = {
  enrol({ client, families, targets }, { index, variant }) {
    const target = selectItem(targets, variant)!;
    const isByCard = 'campId' in target && variant % 4 !== 0;
    const body = isByCard ? { paymentMethod: 'card', returnUrl: RETURN_URL } : {};
    return client.requestEnrolment(selectItem(families, index)!, target, body);
  },

  async cancel(school, { index }) {
    const enrolment = selectItem(await listLiveEnrolments(school), index);
    return enrolment && school.client.cancel(enrolment);
  },

  async accept(school, { index }) {
    const enrolments = await listLiveEnrolments(school);
    const offers = enrolments.filter(({ pendingReason }) => pendingReason === 'waitlist_offer');
    const offer = selectItem(offers, index);
    return offer && school.client.accept(offer, offer.amountCents);
  },

  async retry(school, { index }) {
    const invoice = await selectInvoice(school, 'failed', index);
    const family = school.families.find(({ parent }) => parent.id === invoice?.parentId);
    return family && school.client.retry({ invoiceId: invoice!.id, parent: family.parent });
  },

  async refund(school, { index, variant }) {
    const invoice = await selectInvoice(school, 'paid', index);
    if (!invoice) return;
    const request = school.server
      .request(school.admin)
      .post(`/admin/invoices/${invoice.id}/refunds`);
    return request.send({ amountCents: 2500 * (1 + (variant % 10)), reason: 'Pool closed' });
  },

  changeAccount: ({ client, families }, { index }) =>
    client.submitMandate(selectItem(families, index)!.parent),

  advanceClock: ({ client }, { variant }) =>
    client.advanceTime(selectItem(CLOCK_STEPS_MS, variant)!),

  async runJobs({ server }, { variant }) {
    const behaviour = CHARGE_BEHAVIOURS[variant % 10];
    if (behaviour) server.paymentGateway.nextChargeBehaviours.push(behaviour);
    await server.runJobs();
  },

  async payByCard({ server: { paymentGateway, database } }, { index }) {
    const attempts = await database
      .selectFrom('paymentAttempts')
      .select('id')
      .where('nextCheckAt', 'is not', null)
      .execute();
    const payableSessions = paymentGateway.checkoutSessions.filter(
      (session) => !session.isCompleted && attempts.some(({ id }) => id === session.idempotencyKey),
    );
    const session = selectItem(payableSessions, index);
    if (session) await paymentGateway.submitCardCheckout(session.url);
  },

  settleDebits: ({ server }) => server.paymentGateway.settleProcessingPayments(),

  async failDebit({ server: { paymentGateway, clock } }, { index, variant }) {
    const returnablePayments = paymentGateway.payments.filter(
      ({ status, createdAt }) =>
        status === 'processing' ||
        (status === 'paid' && +clock.getNow() - +createdAt < LATE_RETURN_WINDOW_MS),
    );
    const payment = selectItem(returnablePayments, index);
    const reason = variant % 4 === 0 ? 'account_closed' : 'insufficient_funds';
    if (payment) await paymentGateway.failPayment(payment.providerPaymentId, reason);
  },

  async deliverWebhooks({ server: { paymentGateway } }, { index, variant }) {
    if (variant % 5 === 0) return paymentGateway.webhooks.dropQueued();
    await paymentGateway.webhooks.deliverQueued({
      isReversed: index % 2 === 0,
      isDuplicated: index % 3 === 0,
      isBatched: variant % 2 === 0,
    });
  },
} satisfies Record<string, Command>;

const COMMAND_WEIGHTS: Record<keyof typeof COMMANDS, number> = {
  enrol: 6,
  cancel: 3,
  accept: 3,
  retry: 3,
  refund: 1,
  changeAccount: 1,
  advanceClock: 3,
  runJobs: 3,
  payByCard: 2,
  settleDebits: 3,
  failDebit: 3,
  deliverWebhooks: 4,
};

export const commandArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(COMMAND_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name as keyof typeof COMMANDS),
      weight,
    })),
  ),
  index: fc.noBias(fc.nat(59)),
  variant: fc.noBias(fc.nat(59)),
});
