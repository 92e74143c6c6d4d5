import type { DevelopmentServer } from '../../server/dev/development-server.ts';
import { createPayingFamily } from '../../server/test/factories/billing.ts';
import { createClass, createTerm } from '../../server/test/factories/catalogue.ts';
import { expect, test } from '../support/fixtures.ts';

/** An active enrolment in a term that starts today, with its $250 debit at the gateway. */
async function arrangeProcessingDebit(server: DevelopmentServer) {
  const { parent, child } = await createPayingFamily(server);
  const term = await createTerm(server, { startDate: '2027-01-25', endDate: '2027-04-02' });
  const { id: classId } = await createClass(server, { termId: term.id });
  const response = await fetch(`${server.url}/enrolments`, {
    method: 'POST',
    headers: { authorization: `Bearer ${parent.token}`, 'content-type': 'application/json' },
    body: JSON.stringify({ childId: child.id, classId, expectedAmountCents: 25_000 }),
  });
  expect(await response.json()).toMatchObject({ status: 'active' });
  await expect.poll(() => server.paymentGateway.payments).toHaveLength(1);
  return { parent, providerPaymentId: server.paymentGateway.getLastPayment().providerPaymentId };
}

test('a failed debit notifies the parent and offers a retry, which is paid', async ({
  server,
  openApp,
}) => {
  const { parent, providerPaymentId } = await arrangeProcessingDebit(server);
  const phone = await openApp(parent);

  await server.paymentGateway.failPayment(providerPaymentId, 'insufficient_funds');

  await expect
    .poll(() => server.pushGateway.listPushes(parent.id))
    .toMatchObject([{ title: "A payment didn't go through" }]);
  await phone.tapTab('Account');
  await phone.tapButton('Payments');
  await expect(phone.getButton(/15A Girls squad.*Failed/)).toBeVisible();
  await expect(phone.getText("There wasn't enough money in the account.")).toBeVisible();

  await phone.tapButton('Retry failed payment');
  await expect(phone.getText('$250.00 is processing')).toBeVisible();
  await expect.poll(() => server.paymentGateway.payments).toHaveLength(2);
  await server.paymentGateway.settleProcessingPayments();

  await phone.tapButton('15A Girls squad');
  await expect(phone.getButton('Share receipt')).toBeVisible();
});

test('a closed account is replaced in the hosted form before the retry', async ({
  server,
  openApp,
}) => {
  const { parent, providerPaymentId } = await arrangeProcessingDebit(server);
  await server.paymentGateway.failPayment(providerPaymentId, 'account_closed');
  const phone = await openApp(parent);
  await phone.tapTab('Account');
  await phone.tapButton('Payments');
  await expect(phone.getText('Your bank says the account is closed.')).toBeVisible();

  await phone.tapButton('Add a bank account');
  await phone.tapButton('Set up direct debit');
  const form = phone.getHostedForm();
  await form.getByLabel('BSB').fill('000-000');
  await form.getByLabel('Account number').fill('000123456');
  await form.getByRole('checkbox').check();
  await form.getByRole('button', { name: 'Authorise direct debit' }).click();
  await phone.tapButton('Retry failed payment');

  await expect(phone.getButton(/15A Girls squad.*Processing/)).toBeVisible();
  await expect
    .poll(() => server.paymentGateway.payments[1]?.providerMethodId)
    .toBe(server.paymentGateway.mandates[0].providerMethodId);
});
