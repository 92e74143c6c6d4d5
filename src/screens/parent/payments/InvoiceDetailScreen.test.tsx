import { screen, waitFor } from '@testing-library/react-native';
import { ACTIVE_MANDATE, FAILED_INVOICE, PAID_INVOICE } from '../../../../test/billingFixtures';
import { pressButton } from '../../../../test/pressButton';
import { renderScreen } from '../../../../test/renderScreen';
import type { Schema } from '../../../services/api/types';
import { InvoiceDetailScreen } from './InvoiceDetailScreen';

function renderInvoice(invoice: Schema<'InvoiceDetail'>) {
  return renderScreen(InvoiceDetailScreen, {
    params: { invoiceId: invoice.id },
    responses: { 'GET /mandate': ACTIVE_MANDATE, 'GET /invoices/invoice-1': invoice },
  });
}

async function shareReceipt(overrides: Partial<Schema<'InvoiceDetail'>> = {}) {
  const { device } = await renderInvoice({ ...PAID_INVOICE, ...overrides });
  await pressButton('Share receipt');
  await waitFor(() => expect(device.files.sharePdf).toHaveBeenCalled());
  const [html] = jest.mocked(device.files.sharePdf).mock.calls[0] ?? [];
  return html;
}

test("the receipt has the seller's name and ABN, the date, the item and the GST", async () => {
  const html = await shareReceipt();

  expect(html).toContain('Wattle Bay Aquatics');
  expect(html).toContain('ABN 51 824 753 556');
  expect(html).toContain('19 Feb 2027');
  expect(html).toContain('2 sessions × $25.00');
  expect(html).toContain('$4.55');
});

test('the receipt escapes every text that a user typed', async () => {
  const text = '<img src=x>';

  const html = await shareReceipt({
    title: text,
    childName: text,
    periodName: text,
    buyerName: text,
    sellerName: text,
    sellerAbn: text,
  });

  expect(html).toContain('&#60;img src=x&#62;');
  expect(html).not.toContain('<img');
});

test('the receipt of a part-refunded invoice shows the net amount', async () => {
  expect(await shareReceipt({ refundedCents: 1500 })).toMatch(/Paid after refunds.*\$35\.00/);
});

test('Share receipt is disabled while its PDF is being made', async () => {
  const { device } = await renderInvoice(PAID_INVOICE);
  jest.mocked(device.files.sharePdf).mockReturnValue(new Promise(() => undefined));

  await pressButton('Share receipt');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Share receipt' })).toBeDisabled());
});

test('a failed invoice offers a retry and no receipt', async () => {
  await renderInvoice(FAILED_INVOICE);

  expect(await screen.findByRole('button', { name: 'Retry failed payment' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share receipt' })).toBeNull();
});
