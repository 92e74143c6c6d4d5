import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { getOffering } from '../../../src/modules/enrolments/offering-queries.ts';
import { getVenueDate } from '../../../src/time/venue-time.ts';
import { createPayingFamily } from '../../factories/billing.ts';
import { createCamp, createClass } from '../../factories/catalogue.ts';
import { createAdmin } from '../../factories/users.ts';
import { TEST_TIME_ZONE } from '../../support/test-clock.ts';
import { useTestServer } from '../../support/test-server.ts';
import { EnrolmentClient } from '../support.ts';
import { commandArbitrary, COMMANDS, type School } from './commands.ts';

const server = useTestServer();
const client = new EnrolmentClient(server);

const SEED = Number(process.env.PROPERTY_SEED ?? 20_270_202);
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 12);
const TIMEOUT_PER_RUN_MS = 30_000;
const FAMILY_COUNT = 4;

async function createSchool(): Promise<School> {
  await server.reset();
  server.clock.setVenueTime('2027-02-02');
  server.paymentGateway.webhooks.isHolding = true;
  const families = [];
  while (families.length < FAMILY_COUNT) families.push(await createPayingFamily(server));
  const targets = [
    { classId: (await createClass(server, { capacity: 2 })).id },
    { classId: (await createClass(server, { capacity: 1, startTime: '16:30' })).id },
    { campId: (await createCamp(server, { capacity: 1 })).id },
  ];
  return { server, client, families, targets, admin: await createAdmin(server) };
}

async function expectCapacityRules(target) {
  const { capacity, heldCount, waitlistCount, kind, startDate, endDate } = await getOffering(
    server.database,
    target,
  );
  const lastOpenDate = kind === 'camp' ? startDate : endDate;
  const isOpen = getVenueDate(server.clock.getNow(), TEST_TIME_ZONE) <= lastOpenDate;

  expect(heldCount, 'capacity is never exceeded').toBeLessThanOrEqual(capacity);
  if (isOpen && waitlistCount > 0) {
    expect(heldCount, 'no capacity is free while a child waits').toBe(capacity);
  }
}

function expectNoInvoiceCollectedTwice() {
  const collectedIds = server.paymentGateway.payments
    .filter((payment) => payment.status !== 'failed')
    .map((payment) => payment.invoiceId);

  expect(collectedIds, 'no invoice is collected twice').toEqual([...new Set(collectedIds)]);
}

/** Drops the undelivered webhooks, so that reconciliation alone has to find every outcome. */
async function reconcile() {
  server.paymentGateway.nextChargeBehaviours.length = 0;
  server.paymentGateway.webhooks.dropQueued();
  await client.advanceDays(1);
  await client.advanceDays(1);
}

async function getInvoiceTotals() {
  const { rows } = await sql`
    select
      coalesce(sum(amount_cents) filter (where status = 'processing'), 0) as processing_cents,
      coalesce(sum(amount_cents) filter (where status in ('paid', 'refunded')), 0) as paid_cents,
      coalesce(sum(refunded_cents), 0) as refunded_cents
    from invoices`.execute(server.database);
  return rows[0];
}

/** The fake refuses a refund of a returned debit until reconciliation cancels it. */
function listUnexpectedErrors() {
  return server.logLines.filter(
    (line) => line.includes('"stack"') && !line.includes('exceeds the refundable 0 '),
  );
}

test(
  'random sequences keep the capacity and payment invariants',
  async () => {
    const sequenceArbitrary = fc.array(commandArbitrary, { minLength: 45, maxLength: 60 });
    const property = fc.asyncProperty(sequenceArbitrary, async (commands) => {
      const school = await createSchool();

      for (const { name, ...options } of commands) {
        await COMMANDS[name](school, options);
        await Promise.all(school.targets.map(expectCapacityRules));
        expectNoInvoiceCollectedTwice();
      }
      await reconcile();

      expectNoInvoiceCollectedTwice();
      expect(await getInvoiceTotals()).toEqual(server.paymentGateway.getTotals());
      expect(listUnexpectedErrors()).toEqual([]);
    });

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
