import { createAdmin, createChild, createFamily } from '../server/test/factories/users.ts';
import { expect, test } from './support/fixtures.ts';
import { readEmailedCode } from './support/mail.ts';

const PASSWORD = 'correct horse battery';

test('a parent signs in with an emailed code', async ({ server, openApp }) => {
  const { parent } = await createFamily(server);
  const phone = await openApp();

  await phone.fillField('Email', parent.email);
  await phone.tapButton('Email me a code');
  await phone.tapButton('Send code');
  await phone.fillField('Six-digit code', await readEmailedCode(server, parent.email));
  await phone.tapButton('Sign in');

  await expect(phone.getText('Hi, Priya')).toBeVisible();
});

test('a parent resets the password and later signs in with it', async ({ server, openApp }) => {
  const { parent } = await createFamily(server);
  const phone = await openApp();

  await phone.tapButton('Forgot your password?');
  await phone.fillField('Email', parent.email);
  await phone.tapButton('Send code');
  await phone.fillField('Six-digit code', await readEmailedCode(server, parent.email));
  await phone.fillField('New password', PASSWORD);
  await phone.tapButton('Save and sign in');
  await phone.tapTab('Account');
  await phone.tapButton('Sign out');
  await phone.fillField('Email', parent.email);
  await phone.fillField('Password', PASSWORD);
  await phone.tapButton('Sign in');

  await expect(phone.getText('Hi, Priya')).toBeVisible();
});

test('a revoked token returns the user to Sign in', async ({ server, openApp }) => {
  const { parent } = await createFamily(server);
  const phone = await openApp(parent);
  await phone.tapTab('Account');
  await phone.tapButton(/Edit profile/);
  await phone.fillField('Full name', 'Priya Menon');

  await server.database.deleteFrom('authTokens').execute();
  await phone.tapButton('Save');

  await expect(phone.getText("You've been signed out.")).toBeVisible();
});

test('deleting the account signs out and leaves nothing on the phone', async ({
  server,
  openApp,
}) => {
  const { parent } = await createFamily(server);
  const phone = await openApp(parent);
  await expect.poll(() => phone.readAsyncStorage()).toContain('Priya');

  await phone.tapTab('Account');
  await phone.tapButton('Delete account');
  await phone.tapButton('Delete my account');
  await phone.tapButton('Delete for good');

  await expect(phone.getButton('Sign in')).toBeVisible();
  await expect.poll(() => phone.readAsyncStorage()).not.toMatch(/Priya|Anika/);
  expect(await server.database.selectFrom('userProfiles').select('id').execute()).toEqual([]);
});

test('editing keeps medical notes and the emergency contact out of AsyncStorage', async ({
  server,
  openApp,
}) => {
  const admin = await createAdmin(server, { emergencyName: 'Wei Chen' });
  await createChild(server, admin, { medicalNotes: 'Asthma' });
  const phone = await openApp(admin);

  await phone.tapTab('Account');
  await phone.tapButton(/Edit profile/);
  await expect(phone.getControl('textbox', "Contact's name")).toHaveValue('Wei Chen');
  await phone.tapButton('Save');
  await phone.tapButton(/Children/);
  await phone.tapButton(/Anika Nair/);
  await phone.tapButton(/^Edit/);
  await expect(phone.getControl('textbox', 'Medical notes')).toHaveValue('Asthma');
  await phone.restart();

  expect(await phone.readAsyncStorage()).toContain('Anika');
  expect(await phone.readAsyncStorage()).not.toMatch(/Asthma|Wei Chen/);
});

test('an invited coach accepts and reaches their classes', async ({ server, openApp }) => {
  const adminPhone = await openApp(await createAdmin(server));
  await adminPhone.tapButton(/^Staff/);
  await adminPhone.tapButton('Invite staff');
  await adminPhone.fillField('Full name', 'Sam Okafor');
  await adminPhone.fillField('Email', 'sam@example.com');
  await adminPhone.tapButton('Send invitation');
  const phone = await openApp();

  await phone.tapButton(/Create an account/);
  await phone.tapButton(/Accept your invitation/);
  await phone.fillField('Email', 'sam@example.com');
  await phone.fillField('Six-digit code', await readEmailedCode(server, 'sam@example.com'));
  await phone.fillField('Choose a password', PASSWORD);
  await phone.tapButton('Accept invitation');
  await phone.fillField('Mobile', '0412 345 678');
  await phone.fillField("Contact's name", 'Ada Okafor');
  await phone.fillField("Contact's phone", '0412 345 679');
  await phone.tapButton('Continue');

  await expect(phone.getControl('tab', 'Classes')).toBeVisible();
});
