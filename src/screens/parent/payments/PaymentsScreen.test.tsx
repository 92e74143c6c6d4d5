import { screen } from '@testing-library/react-native';
import {
  ACTIVE_MANDATE,
  BILLING_SUMMARY,
  FAILED_INVOICE,
  PAID_INVOICE,
} from '../../../../test/billingFixtures';
import { createProblem, NETWORK_ERROR, type MockResponses } from '../../../../test/mockApi';
import { pressButton } from '../../../../test/pressButton';
import { renderScreen } from '../../../../test/renderScreen';
import { PaymentsScreen } from './PaymentsScreen';

function renderPayments(responses: MockResponses) {
  return renderScreen(PaymentsScreen, {
    responses: {
      'GET /mandate': ACTIVE_MANDATE,
      'GET /billing-summary': BILLING_SUMMARY,
      'GET /invoices': { items: [PAID_INVOICE], nextCursor: null },
      ...responses,
    },
  });
}

function renderFailedPayment(retryResponse?: unknown) {
  return renderPayments({
    'GET /billing-summary': { ...BILLING_SUMMARY, failedInvoices: [FAILED_INVOICE] },
    'POST /invoices/invoice-1/retry': retryResponse,
  });
}

test('a summary that fails to load shows an error, not "all paid up"', async () => {
  await renderPayments({ 'GET /billing-summary': createProblem(500, 'internal_error') });

  expect(await screen.findByText("That didn't load")).toBeOnTheScreen();
  expect(screen.queryByText("You're all paid up")).toBeNull();
});

test('a term has one section although a camp was booked between its invoices', async () => {
  const camp = { ...PAID_INVOICE, id: 'invoice-2', periodName: 'Holiday camps, 2027' };
  const items = [PAID_INVOICE, camp, { ...PAID_INVOICE, id: 'invoice-3' }];

  await renderPayments({ 'GET /invoices': { items, nextCursor: null } });

  expect(await screen.findAllByText('Term 1, 2027')).toHaveLength(1);
});

test('a scheduled debit with no usable mandate is a warning', async () => {
  await renderPayments({
    'GET /billing-summary': {
      ...BILLING_SUMMARY,
      mandate: { ...ACTIVE_MANDATE, status: 'revoked', isUsable: false },
      nextDebit: { dueDate: '2027-04-27', amountCents: 22_000 },
    },
  });

  expect(await screen.findByText('Set up a direct debit before then')).toBeOnTheScreen();
});

test('a failed payment states until when the spot is held', async () => {
  await renderFailedPayment();

  expect(
    await screen.findByText(/Rohan's spot in Dolphins is held until 9:00 am on Friday 5 March/),
  ).toBeOnTheScreen();
});

test('a refused retry says why', async () => {
  await renderFailedPayment(createProblem(503, 'payments_not_configured'));

  await pressButton('Retry failed payment');

  expect(await screen.findByText(/isn't taking payments in the app yet/)).toBeOnTheScreen();
});

test('offline, the retry is disabled with the reason', async () => {
  await renderFailedPayment(NETWORK_ERROR);

  await pressButton('Retry failed payment');

  expect(await screen.findByText("You're offline. Reconnect to pay.")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry failed payment' })).toBeDisabled();
});
