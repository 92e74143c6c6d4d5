import { screen } from '@testing-library/react-native';
import { createProblem } from '../../../../test/mockApi';
import { pressButton } from '../../../../test/pressButton';
import { renderScreen } from '../../../../test/renderScreen';
import type { Schema } from '../../../services/api/types';
import { PaymentFailuresScreen } from './PaymentFailuresScreen';

const FAILED_INVOICE: Schema<'InvoiceReportRow'> = {
  id: 'invoice-1',
  number: 1042,
  status: 'failed',
  paymentMethod: 'direct_debit',
  amountCents: 22_000,
  refundedCents: 0,
  dueDate: '2027-02-01',
  title: 'Dolphins',
  childName: 'Rohan',
  periodName: 'Term 1, 2027',
  discipline: 'swimming',
  isCamp: false,
  parentName: 'Priya Nair',
  parentMobile: '+61491570006',
  failureReason: 'insufficient_funds',
  heldUntil: '2027-03-05T09:00:00+11:00',
};

function renderFailures(responses = {}) {
  const failedPayments = { count: 3, amountCents: 61_500, firstDeadline: FAILED_INVOICE.heldUntil };
  return renderScreen(PaymentFailuresScreen, {
    profile: { role: 'admin' },
    responses: {
      'GET /admin/console': { failedPayments },
      'GET /admin/terms': [],
      'GET /admin/invoices': { items: [FAILED_INVOICE], nextCursor: null },
      ...responses,
    },
  });
}

test('the summary totals every failure, including those not loaded', async () => {
  await renderFailures();

  expect(await screen.findByText('$615.00')).toBeOnTheScreen();
});

test('a failure shows its cause and its deadline', async () => {
  await renderFailures();

  expect(await screen.findByText('Not enough funds')).toBeOnTheScreen();
  expect(screen.getByText('Cancels Fri 5 Mar')).toBeOnTheScreen();
});

test("the call button dials the parent's mobile", async () => {
  const { device } = await renderFailures();

  await pressButton('Call Priya Nair');

  expect(device.links.openUrl).toHaveBeenCalledWith('tel:+61491570006');
});

test('an export above the row limit shows the limit and shares no file', async () => {
  const { device } = await renderFailures({
    'GET /admin/invoices/export': createProblem(422, 'export_too_large', {
      values: { limit: 20_000 },
    }),
  });

  await pressButton('Export as CSV');

  expect(await screen.findByText(/more than 20,000 rows/)).toBeOnTheScreen();
  expect(device.files.shareCsv).not.toHaveBeenCalled();
});
