import { createClass } from '../../server/test/factories/catalogue.ts';
import { createFamily } from '../../server/test/factories/users.ts';
import { listEnrolments, openClass, submitDirectDebitForm } from '../support/enrolment.ts';
import { expect, test } from '../support/fixtures.ts';

test('enrolling without a mandate sets up the direct debit first', async ({ server, openApp }) => {
  const { parent, child } = await createFamily(server);
  await createClass(server);
  const phone = await openApp(parent);
  await openClass(phone);
  await phone.tapButton('Enrol Anika');
  await expect(phone.getText('$250.00')).toBeVisible();

  await phone.tapButton('Set up direct debit');
  await submitDirectDebitForm(phone);

  await expect(phone.getText('Anika is in!')).toBeVisible();
  expect(await listEnrolments(server, child)).toMatchObject([
    { status: 'pending_payment', pendingReason: 'awaiting_mandate' },
  ]);
  expect(await server.database.selectFrom('mandates').selectAll().execute()).toMatchObject([
    { parentId: parent.id, status: 'pending', last4: '3456' },
  ]);
});
