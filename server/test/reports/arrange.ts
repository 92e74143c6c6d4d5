import { createInvoice } from '../factories/billing.ts';
import { createClass } from '../factories/catalogue.ts';
import { createEnrolment } from '../factories/enrolments.ts';
import type { Overrides } from '../factories/factory.ts';
import { createChild, createParent } from '../factories/users.ts';
import type { TestServer } from '../support/test-server.ts';

interface Options {
  parent?: Overrides<'userProfiles'>;
  child?: Overrides<'children'>;
  enrolment?: Overrides<'enrolments'>;
  invoice?: Overrides<'invoices'>;
}

/** A family with one enrolment, in a term of its own, and its paid invoice. */
export async function createInvoicedFamily(server: TestServer, options: Options = {}) {
  const parent = await createParent(server, options.parent);
  const child = await createChild(server, parent, options.child);
  const classRow = await createClass(server);
  const enrolment = await createEnrolment(server, {
    classId: classRow.id,
    ...options.enrolment,
    childId: child.id,
  });
  const invoice = await createInvoice(server, parent, {
    enrolmentId: enrolment.id,
    amountCents: 125_050,
    gstCents: 11_368,
    dueDate: '2027-02-02',
    childName: child.firstName,
    ...options.invoice,
  });
  return { parent, child, classRow, enrolment, invoice };
}

export const FAILED_PAYMENT: Options = {
  enrolment: {
    status: 'pending_payment',
    pendingReason: 'payment_failed',
    pendingUntil: new Date('2027-02-16T09:00:00+11:00'),
  },
  invoice: { status: 'failed', failureReason: 'insufficient_funds' },
};
