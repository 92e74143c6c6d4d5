import { createPost } from '../../server/test/factories/news.ts';
import { createAdmin, createFamily } from '../../server/test/factories/users.ts';
import { expect, test } from '../support/fixtures.ts';

test('a published post is pushed to parents with news alerts on and tops News as unread', async ({
  server,
  openApp,
}) => {
  await createPost(server, { title: 'Last week at the pool' });
  const { parent } = await createFamily(server);
  const { parent: mutedParent } = await createFamily(server);
  const parentPhone = await openApp(parent);
  const mutedPhone = await openApp(mutedParent);
  await mutedPhone.tapButton('Inbox');
  await mutedPhone.tapButton('Notification settings');
  const toggleResponse = mutedPhone.page.waitForResponse('**/me/notify-prefs');
  await mutedPhone.getControl('switch', 'News').click();
  await toggleResponse;
  const adminPhone = await openApp(await createAdmin(server));

  await adminPhone.tapTab('News');
  await adminPhone.tapButton('New post');
  await adminPhone.fillField('Title', 'Diving trials on Monday');
  await adminPhone.fillField('Story', 'Bring a **towel**.');
  await adminPhone.tapButton('Publish');

  await expect(parentPhone.getSystemBanner()).toContainText('Diving trials on Monday');
  await parentPhone.tapTab('News');
  await expect(parentPhone.getButton(/25 January/)).toHaveAccessibleName(
    /^Diving trials on Monday.*Unread$/,
  );
  await mutedPhone.restart();
  await mutedPhone.tapButton('Inbox, 1 unread');
  await expect(mutedPhone.getButton('Diving trials on Monday')).toBeVisible();
  expect(server.pushGateway.pushes.map((push) => push.userId)).toEqual([parent.id]);
});
