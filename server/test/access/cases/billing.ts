import { createInvoice } from '../../factories/billing.ts';
import { createParent } from '../../factories/users.ts';
import { ADMINS, CONFIRMED_USERS, type AccessCases, type Ownership } from '../access-case.ts';

export const invoiceOwnership: Ownership = {
  async arrange(server) {
    const owner = await createParent(server);
    return { owner, ids: { invoiceId: (await createInvoice(server, owner)).id } };
  },
};

export const billingCases: AccessCases = {
  'GET /mandate': { callers: CONFIRMED_USERS },
  'POST /mandate/sessions': { callers: CONFIRMED_USERS },
  'DELETE /mandate': { callers: CONFIRMED_USERS },
  'GET /billing-summary': { callers: CONFIRMED_USERS },
  'GET /invoices': { callers: CONFIRMED_USERS },
  'GET /invoices/{invoiceId}': { callers: CONFIRMED_USERS, ownership: invoiceOwnership },
  'GET /admin/invoices/{invoiceId}': { callers: ADMINS },
  'POST /admin/invoices/{invoiceId}/refunds': { callers: ADMINS },
};
