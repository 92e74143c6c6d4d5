import { createCamp } from '../server/test/factories/catalogue.ts';
import { createFamily } from '../server/test/factories/users.ts';
import { listEnrolments, openCamp, submitCardForm } from './support/enrolment.ts';
import { expect, test } from './support/fixtures.ts';

test('a parent leaves the card checkout of a camp, resumes it and pays once', async ({
  server,
  openApp,
}) => {
  const { parent, child } = await createFamily(server);
  await createCamp(server);
  const phone = await openApp(parent);
  await openCamp(phone);
  await phone.tapButton('Enrol Anika');
  await phone.tapButton('Enrol and pay $240.00');
  await phone.getHostedForm().getByRole('button', { name: 'Cancel' }).click();
  await expect(phone.getText('Waiting for your card payment')).toBeVisible();

  await phone.tapButton('Pay $240.00 by card');
  await submitCardForm(phone);

  await expect(phone.getText('Anika is in!')).toBeVisible();
  expect(await listEnrolments(server, child)).toMatchObject([{ status: 'active' }]);
  expect(server.paymentGateway.getTotals().paidCents).toBe(24_000);
});
