import { expect, test } from 'vitest';
import {
  createAdminAgent,
  createEnrolledFamily,
  createWaitingFamily,
} from '../administration/support.ts';
import { createInvoice, createMandate } from '../factories/billing.ts';
import { createCamp, createClass, createTerm } from '../factories/catalogue.ts';
import { createEnrolment } from '../factories/enrolments.ts';
import { createChild, createParent } from '../factories/users.ts';
import { useTestServer } from '../support/test-server.ts';
import { EnrolmentClient, type Target } from './support.ts';

const server = useTestServer();
const client = new EnrolmentClient(server);

const LARGE_SIZE = 4;
const INVOICE_STATUSES = ['draft', 'paid', 'failed'] as const;
const REASON = { reason: 'The pool is closed for repairs.' };

/** Creates a number of rows that is proportional to `size`, and returns the action to measure. */
type Scenario = (size: number) => Promise<() => PromiseLike<unknown>>;

/** Adds `size` families for each invoice status, and `size` waiting families. */
async function addFamilies(target: Target, size: number) {
  for (let waitlistPos = 1; waitlistPos <= size; waitlistPos += 1) {
    await createWaitingFamily(server, { ...target, waitlistPos });
    for (const status of INVOICE_STATUSES) {
      const { parent, enrolment } = await createEnrolledFamily(server, target);
      await createInvoice(server, parent, { enrolmentId: enrolment.id, status });
    }
  }
}

async function createFullClass(size: number, overrides = {}) {
  const classRow = await createClass(server, {
    capacity: size * INVOICE_STATUSES.length,
    ...overrides,
  });
  await addFamilies({ classId: classRow.id }, size);
  return classRow;
}

async function createFullCamp(size: number) {
  const camp = await createCamp(server, { capacity: size * INVOICE_STATUSES.length });
  await addFamilies({ campId: camp.id }, size);
  return camp;
}

/** A term of `size` classes, each with a waitlist and free capacity. */
async function createTermWithClasses(size: number) {
  const term = await createTerm(server);
  for (let index = 0; index < size; index += 1) {
    await createFullClass(1, { termId: term.id, capacity: 10 });
  }
  return term;
}

/** Returns the provider's ID of a pending mandate that `size` enrolments await. */
async function createAwaitedMandate(size: number) {
  const parent = await createParent(server);
  const { providerMethodId } = await client.submitMandate(parent);
  const { id: classId } = await createClass(server);
  for (let index = 0; index < size; index += 1) {
    await client.enrol({ parent, child: await createChild(server, parent) }, { classId });
  }
  return providerMethodId;
}

/** A parent with `size` failed mandates and children, each with enrolments that another child waits for. */
async function createLargeFamily(size: number) {
  const parent = await createParent(server);
  for (let index = 0; index < size; index += 1) {
    await createMandate(server, parent, { status: 'failed' });
    const child = await createChild(server, parent);
    for (const status of INVOICE_STATUSES) {
      const target =
        status === 'paid'
          ? { campId: (await createCamp(server, { capacity: 1 })).id }
          : { classId: (await createClass(server, { capacity: 1 })).id };
      const enrolment = await createEnrolment(server, { ...target, childId: child.id });
      await createInvoice(server, parent, { enrolmentId: enrolment.id, status });
      await createWaitingFamily(server, target);
    }
    await createInvoice(server, parent, { status: 'draft' });
  }
  return parent;
}

async function prepareAdminRequest(method: 'post' | 'put', path: string, body: object) {
  const admin = await createAdminAgent(server);
  return () =>
    admin[method](path)
      .send(body)
      .expect(({ ok, text }) => expect(ok, text).toBe(true));
}

const SCENARIOS: Record<string, Scenario> = {
  async 'cancelling a class'(size) {
    const { id } = await createFullClass(size);
    return prepareAdminRequest('post', `/admin/classes/${id}/cancel`, REASON);
  },
  async 'cancelling a camp'(size) {
    const { id } = await createFullCamp(size);
    return prepareAdminRequest('post', `/admin/camps/${id}/cancel`, REASON);
  },
  async 'cancelling a session'(size) {
    const { sessions } = await createFullClass(size);
    return prepareAdminRequest('post', `/admin/sessions/${sessions[0].id}/cancel`, REASON);
  },
  async 'raising the capacity of a class'(size) {
    const classRow = await createFullClass(size);
    return prepareAdminRequest('put', `/admin/classes/${classRow.id}`, {
      ...classRow,
      capacity: 60,
    });
  },
  async 'changing the weekday of a class'(size) {
    const classRow = await createFullClass(size);
    return prepareAdminRequest('put', `/admin/classes/${classRow.id}`, { ...classRow, weekday: 3 });
  },
  async 'changing the time and capacity of a camp'(size) {
    const camp = await createFullCamp(size);
    const body = { ...camp, startTime: '10:00', capacity: 60 };
    return prepareAdminRequest('put', `/admin/camps/${camp.id}`, body);
  },
  async 'adding a closure to a term'(size) {
    const term = await createTermWithClasses(size);
    const body = { ...term, closureDates: ['2027-02-09'] };
    return prepareAdminRequest('put', `/admin/terms/${term.id}`, body);
  },
  async 'extending a term'(size) {
    const term = await createTermWithClasses(size);
    return prepareAdminRequest('put', `/admin/terms/${term.id}`, {
      ...term,
      endDate: '2027-04-13',
    });
  },
  async "copying a term's classes"(size) {
    const { id: sourceTermId } = await createTermWithClasses(size);
    const { id } = await createTerm(server);
    return prepareAdminRequest('post', `/admin/terms/${id}/class-copies`, { sourceTermId });
  },
  async 'a mandate.active webhook'(size) {
    const providerMethodId = await createAwaitedMandate(size);
    return () => server.paymentGateway.confirmMandate(providerMethodId);
  },
  async 'a mandate.failed webhook'(size) {
    const providerMethodId = await createAwaitedMandate(size);
    return () => server.paymentGateway.failMandate(providerMethodId);
  },
  async 'deleting an account'(size) {
    const parent = await createLargeFamily(size);
    return () => server.request(parent).delete('/me').expect(204);
  },
};

async function countStatements(scenario: Scenario, size: number): Promise<number> {
  await server.reset();
  const runAction = await scenario(size);
  server.statementCount = 0;
  await runAction();
  return server.statementCount;
}

test.each(Object.entries(SCENARIOS))(
  '%s runs as many statements for many rows as for few',
  async (_name, scenario) => {
    const expectedCount = await countStatements(scenario, 1);

    expect(await countStatements(scenario, LARGE_SIZE)).toBe(expectedCount);
  },
);
