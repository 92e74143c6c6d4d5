import { Banner } from '../../../components/Banner';
import { formatMoney } from '../../../domain/money';
import { useInvoiceQuery } from '../../../services/api/invoices';

/** Promises the refund that waits for an invoice's payment; nothing if the invoice has none. */
export function DeferredRefundBanner({ invoiceId }: { invoiceId: string }) {
  const { data: invoice } = useInvoiceQuery(invoiceId);
  if (!invoice || invoice.deferredRefundCents === 0 || invoice.status === 'void') return null;
  return (
    <Banner
      icon="cash-refund"
      message={`We'll refund ${formatMoney(invoice.deferredRefundCents)} as soon as this payment clears.`}
    />
  );
}
