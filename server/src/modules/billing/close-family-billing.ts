import type { Context } from '../../context.ts';
import { anonymiseInvoices, lockDraftAndProcessingInvoices } from './invoice-queries.ts';
import { voidInvoices } from './invoice-transitions.ts';
import { anonymiseMandates, listMandates } from './mandate-queries.ts';
import { billingProblems } from './problems.ts';
import { revokeMandates } from './revoke-mandate.ts';

/** Voids drafts, revokes mandates and anonymises both. The caller holds the lock of the parent. */
export async function closeFamilyBilling(context: Context, parentId: string): Promise<void> {
  const { database } = context;
  const invoices = await lockDraftAndProcessingInvoices(database, parentId);
  const processingInvoice = invoices.find((invoice) => invoice.status === 'processing');
  if (processingInvoice) {
    throw billingProblems.create(
      'invoice_processing',
      `invoice ${processingInvoice.id} is processing`,
      {
        className: processingInvoice.title,
        amountCents: processingInvoice.amountCents,
      },
    );
  }
  await voidInvoices(context, invoices);

  const mandates = await listMandates(database, parentId);
  await revokeMandates(
    context,
    mandates.filter((mandate) => mandate.status !== 'revoked'),
  );
  await anonymiseInvoices(database, parentId);
  await anonymiseMandates(database, parentId);
}
