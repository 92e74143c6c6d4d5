import type { DevelopmentServer } from '../server/dev/development-server.ts';
import { SEED_PASSWORD } from '../server/dev/seed/school/accounts.ts';
import { expect, test } from './support/fixtures.ts';
import type { Phone } from './support/phone.ts';

test.use({ dataSet: 'seed' });

async function signIn(phone: Phone, email: string) {
  await phone.fillField('Email', email);
  await phone.page.getByLabel('Password', { exact: true }).fill(SEED_PASSWORD);
  await phone.tapButton('Sign in');
}

async function findEventId(server: DevelopmentServer, title: string) {
  const event = await server.database
    .selectFrom('events')
    .select('id')
    .where('title', '=', title)
    .executeTakeFirstOrThrow();
  return event.id;
}

test('signing in loads a complete Home with three requests, then registers the device', async ({
  openApp,
}) => {
  const phone = await openApp();
  const operations: string[] = [];
  phone.page.on('request', (request) => {
    if (request.resourceType() === 'xhr')
      operations.push(`${request.method()} ${new URL(request.url()).pathname}`);
  });
  // Registration gets no response, which shows that Home does not wait for it.
  await phone.page.route('**/me/device', () => undefined);

  await signIn(phone, 'priya@example.com');

  await expect(phone.getButton(/^Inbox, \d+ unread/)).toBeVisible();
  for (const text of [
    'Anika v ',
    'Next classes',
    'House swimming carnival',
    'Pinned',
    'Getting here',
  ]) {
    await expect(phone.getText(text)).toBeVisible();
  }
  await expect
    .poll(() => operations)
    .toEqual(['POST /auth/login', 'GET /me', 'GET /home', 'PUT /me/device']);
});

test('after a restart, Home renders from the cache before any response', async ({
  server,
  openApp,
}) => {
  const phone = await openApp('priya@example.com');
  await expect(phone.getText('Next classes')).toBeVisible();
  await phone.page.route(`${server.url}/**`, () => undefined);

  await phone.restart();

  await expect(phone.getText('Next classes')).toBeVisible();
  await expect(phone.getText('Offline')).toBeHidden();
});

test('a push that launches the app opens its subject above Home', async ({ server, openApp }) => {
  const subject = { type: 'event', id: await findEventId(server, 'Presentation night') };

  const phone = await openApp('priya@example.com', {
    sessionStorage: { 'push-launch-data': JSON.stringify({ subject }) },
  });

  await expect(phone.getText('Awards for swimming')).toBeVisible();
  await phone.tapButton('Back');
  await expect(phone.getText('Hi, Priya')).toBeVisible();
});

test("neither a request nor AsyncStorage holds the phone's coordinates", async ({ openApp }) => {
  const phone = await openApp('priya@example.com');
  const requests: string[] = [];
  phone.page.on('request', (request) =>
    requests.push(JSON.stringify([request.url(), request.headers(), request.postData()])),
  );

  await phone.tapButton('Show my distance');
  await expect(phone.getText(/km away/)).toBeVisible();
  await phone.restart();
  await phone.tapTab('News');
  await expect(phone.getButton('Diving squad trials')).toBeVisible();

  expect(requests.join()).toContain('/news');
  expect(requests.join()).not.toMatch(/33\.80|151\.26/);
  expect(await phone.readAsyncStorage()).not.toMatch(/33\.8012|151\.2631/);
});

test('AsyncStorage holds neither the token nor medical notes', async ({ server, openApp }) => {
  await server.database
    .updateTable('children')
    .set({ medicalNotes: 'Carries an EpiPen' })
    .execute();
  const phone = await openApp('priya@example.com');
  const { token } = JSON.parse(await phone.page.evaluate(() => sessionStorage.credentials));

  await phone.tapTab('Children');
  await phone.tapButton(/Anika Nair/);
  await phone.tapButton(/^Edit/);
  await expect(phone.getControl('textbox', 'Medical notes')).toHaveValue('Carries an EpiPen');
  await phone.restart();

  const storage = await phone.readAsyncStorage();
  expect(storage).toContain('Anika');
  expect(storage).not.toContain('EpiPen');
  expect(storage).not.toContain(token);
});

test('after another user signs in, nothing of the first is shown, stored or pushed', async ({
  server,
  openApp,
}) => {
  const phone = await openApp('priya@example.com');
  const listDeviceEmails = async () => {
    const devices = await server.database
      .selectFrom('pushDevices')
      .innerJoin('userProfiles', 'userProfiles.id', 'pushDevices.userId')
      .select('email')
      .execute();
    return devices.map((device) => device.email);
  };
  await expect.poll(listDeviceEmails).toEqual(['priya@example.com']);
  await expect.poll(() => phone.readAsyncStorage()).toContain('Anika');

  await phone.tapTab('Account');
  await phone.tapButton('Sign out');
  await signIn(phone, 'mei@example.com');

  await expect(phone.getText('Next classes')).toBeVisible();
  await expect(phone.page.getByText(/Priya|Anika|Rohan/)).toHaveCount(0);
  await expect.poll(listDeviceEmails).toEqual(['mei@example.com']);
  await phone.restart();
  expect(await phone.readAsyncStorage()).not.toMatch(/Priya|Anika|Rohan/);
});
