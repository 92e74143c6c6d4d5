import { createMandate } from '../../server/test/factories/billing.ts';
import { createClass } from '../../server/test/factories/catalogue.ts';
import { createFamily } from '../../server/test/factories/users.ts';
import { openClass } from '../support/enrolment.ts';
import { expect, test } from '../support/fixtures.ts';

test('enrolling after 3 of 10 sessions at 2500 cents invoices 17500 cents', async ({
  server,
  openApp,
}) => {
  server.clock.setNow(new Date('2027-02-22T09:00:00+11:00'));
  const { parent } = await createFamily(server);
  await createMandate(server, parent);
  await createClass(server, { pricePerSessionCents: 2500 });
  const phone = await openApp(parent);
  await openClass(phone);
  await phone.tapButton('Enrol Anika');
  await expect(phone.getText('7 sessions × $25.00')).toBeVisible();

  await phone.tapButton('Enrol and pay $175.00');

  await expect(phone.getText('Anika is in!')).toBeVisible();
  expect(await server.database.selectFrom('invoices').select('amountCents').execute()).toEqual([
    { amountCents: 17_500 },
  ]);
});
