import type { Context } from '../../context.ts';
import { anonymiseInvoices, lockDraftAndProcessingInvoices } from './invoice-queries.ts';
import { voidInvoice } from './invoice-transitions.ts';
import { anonymiseMandates, listMandates } from './mandate-queries.ts';
import { billingProblems } from './problems.ts';
import { revokeMandate } from './revoke-mandate.ts';

/** Voids drafts, revokes mandates and anonymises both. The caller holds the lock of the parent. */
export async function closeFamilyBilling(context: Context, parentId: string): Promise<void> {
  const { database } = context;
  for (const invoice of await lockDraftAndProcessingInvoices(database, parentId)) {
    if (invoice.status === 'processing') {
      throw billingProblems.create('invoice_processing', `invoice ${invoice.id} is processing`, {
        className: invoice.title,
        amountCents: invoice.amountCents,
      });
    }
    await voidInvoice(context, invoice);
  }
  for (const mandate of await listMandates(database, parentId)) {
    if (mandate.status !== 'revoked') await revokeMandate(context, mandate.id);
  }
  await anonymiseInvoices(database, parentId);
  await anonymiseMandates(database, parentId);
}
