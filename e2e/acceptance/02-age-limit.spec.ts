import { createClass } from '../../server/test/factories/catalogue.ts';
import { createFamily } from '../../server/test/factories/users.ts';
import { openClass } from '../support/enrolment.ts';
import { expect, test } from '../support/fixtures.ts';

test('Enrol is disabled for a child aged 6 in a class for ages 8 to 10', async ({
  server,
  openApp,
}) => {
  const { parent } = await createFamily(server, { dob: '2020-06-15' });
  await createClass(server, { name: 'Flippa Ball', minAge: 8, maxAge: 10 });
  const phone = await openApp(parent);

  await openClass(phone, 'Flippa Ball');

  await expect(phone.getText('Outside age range')).toBeVisible();
  await expect(phone.getButton('Enrol')).toBeDisabled();
});
