import { createInvoice, createPayingFamily } from '../../server/test/factories/billing.ts';
import { createAdmin } from '../../server/test/factories/users.ts';
import { expect, test } from '../support/fixtures.ts';

test.describe('a running school', () => {
  test.use({ dataSet: 'seed' });

  test('enrolments and families', async ({ openApp }) => {
    const phone = await openApp('jo@example.com');
    await phone.tapButton('Enrolments');
    await phone.captureScreen('reports-enrolments');
    await phone.tapButton('Status:');
    await phone.captureScreen('reports-enrolments-filter');
    await phone.getControl('radio', 'Waiting').click();
    await phone.fillField('Search', 'Zzz');
    await expect(phone.getText('No enrolments match')).toBeVisible();
    await phone.captureScreen('reports-enrolments-no-match');
    await phone.tapButton('Back');

    await phone.tapButton('Families');
    await phone.captureScreen('reports-families');
    await phone.fillField('Search', 'Maximilian');
    await phone.tapButton('Mei');
    await phone.captureScreen('reports-family-long-names');
    await phone.tapButton('Back');
    await phone.fillField('Search', 'Rohan Nair');
    await phone.tapButton(/Priya Nair/);
    await phone.captureScreen('reports-family');

    await phone.tapButton(/^Dolphins/);
    await phone.captureScreen('reports-family-actions', {
      subject: phone.getButton('Move to another class'),
    });
    await phone.tapButton('Cancel enrolment');
    await expect(phone.getText('Checking the invoice')).toBeHidden();
    await phone.captureScreen('reports-cancel-enrolment');
    await phone.tapButton('Close');
    await phone.tapButton('Move to another class');
    await phone.captureScreen('reports-move');
    await phone.tapButton(/spots? left/);
    await phone.captureScreen('reports-move-confirm');
  });

  test('invoices and the activity log', async ({ openApp }) => {
    const phone = await openApp('jo@example.com');
    await phone.tapButton(/failed payment/);
    await phone.captureScreen('reports-failures');
    await phone.tapButton('Priya Nair');
    await phone.captureScreen('reports-invoice-failed');
    await phone.tapButton('Void invoice');
    await phone.fillField('Reason', 'Hardship, agreed with the principal');
    await phone.captureScreen('reports-void');
    await phone.tapButton('Void and waive the fee');
    await expect(phone.getText('Changes by staff')).toBeVisible();
    await expect(phone.getText('Invoice voided')).toBeHidden();
    await phone.captureScreen('reports-invoice-voided');
    await phone.tapButton('Back');
    await expect(phone.getText('Nothing needs following up')).toBeVisible();
    await phone.captureScreen('reports-failures-empty');

    await phone.restart();
    await phone.tapButton('Invoices');
    await phone.captureScreen('reports-invoices');
    await phone.selectOption('Status', 'Paid');
    await phone.tapButton(/\$.*Paid/);
    await phone.tapButton('Refund');
    await phone.fillField('Amount', '25');
    await phone.fillField('Reason', 'The pool was closed for a session');
    await phone.captureScreen('reports-refund');
    await phone.tapButton('Send refund');
    await expect(phone.getText('Changes by staff')).toBeVisible();
    await expect(phone.getText('$25.00 refunded')).toBeHidden();
    await phone.captureScreen('reports-invoice-refunded');
    await phone.scrollToEnd();
    await phone.captureScreen('reports-invoice-refunded-end');

    await phone.restart();
    await phone.tapButton('Activity log');
    await phone.captureScreen('reports-activity');
  });
});

test('long names, an empty log and no connection', async ({ server, openApp }) => {
  const { parent } = await createPayingFamily(server);
  await server.database
    .updateTable('userProfiles')
    .set({ fullName: 'Alexandra Papadopoulos-Whitaker' })
    .where('id', '=', parent.id)
    .execute();
  await createInvoice(server, parent, {
    status: 'failed',
    failureReason: 'debit_not_authorised',
    firstFailedAt: server.clock.getNow(),
    title: 'Intermediate goalkeeping and extra-player defence clinic',
    childName: 'Alexandria-Rose',
    amountCents: 125_500,
  });
  const phone = await openApp(await createAdmin(server));

  await phone.tapButton('Activity log');
  await phone.captureScreen('reports-activity-empty');
  await phone.tapButton('Back');
  await phone.tapButton('Invoices');
  await phone.captureScreen('reports-invoices-long-names');
  await phone.tapButton('Back');
  await phone.tapButton(/failed payment/);
  await phone.captureScreen('reports-failures-long-names');
  await phone.tapButton('Back');
  await phone.goOffline();
  await phone.tapButton('Families');
  await expect(phone.getText("You're offline")).toBeVisible();
  await phone.captureScreen('reports-families-offline');
});
