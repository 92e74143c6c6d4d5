import { createClass } from '../../server/test/factories/catalogue.ts';
import { createPost } from '../../server/test/factories/news.ts';
import { createFamily } from '../../server/test/factories/users.ts';
import { expect, test } from '../support/fixtures.ts';

const OFFLINE_BANNER = 'Offline – last updated';

test('after an offline restart, cached posts show under a banner and Enrol is disabled', async ({
  server,
  openApp,
}) => {
  await createPost(server, { title: 'Squad trials', body: 'Bring a towel.' });
  await createClass(server, { name: 'Junior squad' });
  const phone = await openApp((await createFamily(server)).parent);
  await phone.tapTab('News');
  await expect(phone.getButton('Squad trials')).toBeVisible();
  await phone.tapTab('Programs');
  await phone.tapButton('Junior squad');
  await expect(phone.getButton('Enrol')).toBeEnabled();

  await phone.goOffline();
  await phone.restart();

  await phone.tapTab('News');
  await expect(phone.getText(OFFLINE_BANNER)).toBeVisible();
  await phone.tapButton('Squad trials');
  await expect(phone.getText('Bring a towel.')).toBeVisible();
  await phone.tapButton('Back');
  await phone.tapTab('Programs');
  await phone.tapButton('Junior squad');
  await expect(phone.getButton('Enrol')).toBeDisabled();

  await phone.goOnline();

  await expect(phone.getText(OFFLINE_BANNER)).toBeHidden();
  await expect(phone.getButton('Enrol')).toBeEnabled();
});
