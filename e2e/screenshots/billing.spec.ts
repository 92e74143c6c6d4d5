import { createInvoice, createMandate } from '../../server/test/factories/billing.ts';
import { createFamily } from '../../server/test/factories/users.ts';
import { submitDirectDebitForm } from '../support/enrolment.ts';
import { expect, test } from '../support/fixtures.ts';
import type { Phone } from '../support/phone.ts';

/** After this, opening a screen refetches, which is how the app notices that it is offline. */
const STALE_TIME_MS = 5000;

async function openPayments(phone: Phone): Promise<Phone> {
  await phone.tapTab('Account');
  await phone.tapButton('Payments');
  return phone;
}

test.describe('with the seed', () => {
  test.use({ dataSet: 'seed' });

  test('a failed debit and its retry', async ({ openApp }) => {
    const phone = await openPayments(await openApp('priya@example.com'));
    await phone.captureScreen('billing-payments-failed');

    await phone.tapButton(/Dolphins.*Failed/);
    await phone.captureScreen('billing-invoice-failed');
    await phone.tapButton('Retry failed payment');
    await expect(phone.getText('Debit processing')).toBeVisible();
    await phone.captureScreen('billing-invoice-processing');
    await phone.tapButton('Back');
    await phone.captureScreen('billing-payments-processing');

    await phone.tapButton('15A Girls squad');
    await phone.captureScreen('billing-invoice-paid');
    await phone.tapButton('Back');

    await phone.tapButton('Direct debit');
    await phone.captureScreen('billing-direct-debit-active');
    await phone.tapButton('Direct debit agreement');
    await phone.captureScreen('billing-agreement');
    await phone.tapButton('Close');
    await phone.tapButton('Stop direct debit');
    await phone.captureScreen('billing-direct-debit-stop');
    await phone.tapButton('Keep it');
    await phone.tapButton('Back');
    await phone.tapButton('Back');

    await phone.tapButton('Delete account');
    await phone.tapButton('Delete my account');
    await phone.tapButton('Delete for good');
    await expect(phone.getText('is still processing')).toBeVisible();
    await phone.captureScreen('billing-delete-account-refused');
  });

  test('long names, online and offline', async ({ openApp }) => {
    const phone = await openPayments(await openApp('mei@example.com'));
    await phone.captureScreen('billing-payments-long-names');

    await phone.goOffline();
    await phone.page.waitForTimeout(STALE_TIME_MS);
    await phone.tapButton('Direct debit');
    await expect(phone.getText('Offline – last updated')).toBeVisible();
    await phone.captureScreen('billing-direct-debit-offline');
  });
});

test('a new family', async ({ server, openApp }) => {
  const { parent } = await createFamily(server);
  const phone = await openPayments(await openApp(parent));
  await phone.captureScreen('billing-payments-empty');

  await phone.tapButton('Direct debit');
  await phone.captureScreen('billing-direct-debit-none');

  await createInvoice(server, parent, { status: 'draft', dueDate: '2027-02-02' });
  await phone.tapButton('Set up direct debit');
  await submitDirectDebitForm(phone);
  await expect(phone.getText('Next debit')).toBeVisible();
  await phone.captureScreen('billing-payments-next-debit');
  await phone.tapButton('Direct debit');
  await phone.captureScreen('billing-direct-debit-pending');
});

test('a closed account, and invoices in the other states', async ({ server, openApp }) => {
  const { parent } = await createFamily(server);
  const camp = { isCamp: true, periodName: 'Holiday camps, 2027', paymentMethod: 'card' } as const;
  await createMandate(server, parent, { status: 'failed', last4: '1113' });
  await createInvoice(server, parent, { ...camp, title: 'Water polo camp', refundedCents: 2500 });
  await createInvoice(server, parent, { ...camp, title: 'Try diving', status: 'void' });
  await createInvoice(server, parent, { status: 'draft', dueDate: '2027-02-02' });
  await createInvoice(server, parent, {
    title: 'Dolphins',
    discipline: 'swimming',
    status: 'failed',
    failureReason: 'account_closed',
    firstFailedAt: server.clock.getNow(),
  });
  const phone = await openPayments(await openApp(parent));
  await expect(phone.getButton('Add a bank account')).toBeVisible();
  await phone.captureScreen('billing-payments-account-closed');

  await phone.tapButton('15A Girls squad');
  await phone.captureScreen('billing-invoice-scheduled');
  await phone.tapButton('Back');
  await phone.tapButton('Water polo camp');
  await phone.captureScreen('billing-invoice-part-refunded');
  await phone.tapButton('Back');
  await phone.tapButton('Try diving');
  await phone.captureScreen('billing-invoice-void');
  await phone.tapButton('Back');
  await phone.tapButton('Add a bank account');
  await phone.captureScreen('billing-direct-debit-failed');
});
