import { randomUUID } from 'node:crypto';
import { createFamily } from '../../server/test/factories/users.ts';
import { expect, test } from '../support/fixtures.ts';

test("a parent who asks for another parent's child by ID gets nothing", async ({
  server,
  request,
}) => {
  const { parent: parentA } = await createFamily(server);
  const { parent: parentB, child: childB } = await createFamily(server, { firstName: 'Lily' });
  const getChild = (parent: { token: string }, childId: string) =>
    request.get(`${server.url}/children/${childId}`, {
      headers: { Authorization: `Bearer ${parent.token}` },
    });

  const foreignResponse = await getChild(parentA, childB.id);

  expect(foreignResponse.status()).toBe(404);
  expect(await foreignResponse.text()).toBe(await (await getChild(parentA, randomUUID())).text());
  expect(await (await getChild(parentB, childB.id)).text()).toContain('Lily');
});

test("the Children tab lists only the parent's own children", async ({ server, openApp }) => {
  const { parent } = await createFamily(server);
  await createFamily(server, { firstName: 'Lily' });
  const phone = await openApp(parent);

  await phone.tapTab('Children');

  await expect(phone.getText('Anika Nair')).toBeVisible();
  await expect(phone.getText('Lily')).toBeHidden();
});
