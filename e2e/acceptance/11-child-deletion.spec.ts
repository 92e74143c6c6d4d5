import { createClass } from '../../server/test/factories/catalogue.ts';
import { createEnrolment } from '../../server/test/factories/enrolments.ts';
import { createFamily } from '../../server/test/factories/users.ts';
import { expect, test } from '../support/fixtures.ts';
import type { Phone } from '../support/phone.ts';

async function deleteAnika(phone: Phone) {
  await phone.tapTab('Children');
  await phone.tapButton(/Anika Nair/);
  await phone.tapButton(/^Edit/);
  await phone.tapButton('Delete child');
  await phone.tapButton(/^Delete$/);
}

test('deleting a child with an active enrolment is refused with an explanation', async ({
  server,
  openApp,
}) => {
  const { parent, child } = await createFamily(server);
  await createEnrolment(server, { childId: child.id, classId: (await createClass(server)).id });
  const phone = await openApp(parent);

  await deleteAnika(phone);

  await expect(phone.getText('Anika is enrolled in 15A Girls squad.')).toBeVisible();
  expect(await server.database.selectFrom('children').select('id').execute()).toHaveLength(1);
});

test('a child with no enrolment is deleted', async ({ server, openApp }) => {
  const { parent } = await createFamily(server);
  const phone = await openApp(parent);

  await deleteAnika(phone);

  await expect(phone.getControl('tab', 'Children')).toBeVisible();
  await expect(phone.getText('Anika Nair')).toBeHidden();
  expect(await server.database.selectFrom('children').select('id').execute()).toEqual([]);
});
