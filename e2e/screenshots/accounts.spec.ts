import { expect, test } from '../support/fixtures.ts';
import { readEmailedCode } from '../support/mail.ts';

test.use({ dataSet: 'seed' });

test('signing in', async ({ openApp }) => {
  const phone = await openApp();
  await expect(phone.getButton('Sign in')).toBeVisible();
  await phone.captureScreen('accounts-sign-in');
  await phone.fillField('Email', 'priya@example.com');
  await phone.fillField('Password', 'incorrect');
  await phone.tapButton('Sign in');
  await expect(phone.getText("don't match")).toBeVisible();
  await phone.captureScreen('accounts-sign-in-error');
  await phone.captureScreen('accounts-sign-in-end', { subject: phone.getText('New here?') });

  await phone.tapButton('Email me a code');
  await phone.captureScreen('accounts-request-code');
  await phone.tapButton('Send code');
  await phone.fillField('Six-digit code', '4812');
  await expect(phone.getSystemBanner()).toBeVisible();
  await phone.captureScreen('accounts-code-sign-in');

  await phone.restart();
  await phone.fillField('Email', 'priya@example.com');
  await phone.tapButton('Forgot your password?');
  await phone.tapButton('Send code');
  await phone.tapButton('Save and sign in');
  await expect(phone.getText('Enter the six digits')).toBeVisible();
  await phone.captureScreen('accounts-reset-password-error');

  await phone.restart();
  await phone.tapButton(/Create an account/);
  await phone.captureScreen('accounts-sign-up');
  await phone.tapButton(/Accept your invitation/);
  await phone.captureScreen('accounts-accept-invitation');
});

test('Profile Setup', async ({ server, openApp }) => {
  const phone = await openApp();
  await phone.tapButton(/Create an account/);
  await phone.fillField('Email', 'alxe@example.com');
  await phone.fillField('Password', 'correct horse battery');
  await phone.tapButton('Sign up');
  await expect(phone.getText('Confirm your email')).toBeVisible();
  await expect(phone.getSystemBanner()).toBeVisible();
  await phone.captureScreen('accounts-setup-code');
  await phone.tapButton('Wrong address?');
  await phone.fillField('Email', 'alex@example.com');
  await phone.captureScreen('accounts-setup-change-email');
  await phone.tapButton('Send code');
  await expect(phone.getText('We sent a code to alex@example.com')).toBeVisible();
  await phone.fillField('Six-digit code', await readEmailedCode(server, 'alex@example.com'));
  await phone.tapButton('Continue');

  await phone.fillField('Full name', 'Alex Wright');
  await phone.captureScreen('accounts-setup-details');
  await phone.fillField('Mobile', '0412 345 678');
  await phone.fillField("Contact's name", 'Jess Wright');
  await phone.fillField("Contact's phone", '0412 345 679');
  await phone.tapButton('Continue');

  await phone.fillField('First name', 'Ollie');
  await phone.captureScreen('accounts-setup-child');
  await phone.tapButton('Swimming ability:');
  await phone.captureScreen('accounts-setup-ability');
});

test("a parent's account", async ({ openApp }) => {
  const phone = await openApp('mei@example.com');
  await phone.tapTab('Account');
  await expect(phone.getText('Call the school')).toBeVisible();
  await phone.captureScreen('accounts-account');
  await phone.tapButton(/Edit profile/);
  await phone.fillField('Mobile', '0412 345');
  await phone.tapButton('Save');
  await expect(phone.getText('Enter an Australian mobile')).toBeVisible();
  await phone.captureScreen('accounts-edit-profile-error');
  await phone.tapButton('Back');
  await phone.captureScreen('accounts-discard');
  await phone.tapButton('Discard');

  await phone.captureScreen('accounts-account-end', { subject: phone.getButton('Sign out') });
  await phone.tapButton('Delete account');
  await phone.captureScreen('accounts-delete');
  await phone.tapButton('Delete my account');
  await phone.captureScreen('accounts-delete-confirm');

  await phone.goOffline();
  await phone.restart();
  await phone.tapTab('Account');
  await expect(phone.getText('Offline – last updated')).toBeVisible();
  await phone.captureScreen('accounts-account-offline');
});

test('adding and editing a child, and an expired session', async ({ server, openApp }) => {
  const phone = await openApp('priya@example.com');
  await phone.tapTab('Children');
  await phone.tapButton('Add a child');
  await phone.tapButton('Add child');
  await expect(phone.getText('Please fill this in.')).toBeVisible();
  await phone.captureScreen('accounts-add-child-errors');
  await phone.tapButton('Back');

  await phone.tapButton(/Anika Nair/);
  await phone.tapButton(/^Edit/);
  await expect(phone.getButton('Delete child')).toBeVisible();
  await phone.captureScreen('accounts-edit-child');
  await phone.tapButton('Delete child');
  await phone.tapButton(/^Delete$/);
  await expect(phone.getText("can't be deleted yet")).toBeVisible();
  await phone.captureScreen('accounts-delete-child-refused');

  await server.database.deleteFrom('authTokens').execute();
  await phone.tapButton('View enrolment');
  await expect(phone.getText("You've been signed out")).toBeVisible();
  await phone.captureScreen('accounts-sign-in-expired');
});

test('staff and settings', async ({ openApp }) => {
  const phone = await openApp('jo@example.com');
  await phone.tapTab('Account');
  await phone.captureScreen('accounts-account-staff');
  await phone.tapTab('Console');

  await phone.tapButton(/^Staff/);
  await phone.captureScreen('accounts-staff');
  await phone.tapButton(/Sam Okafor/);
  await phone.captureScreen('accounts-staff-member');
  await phone.tapButton(/Change role/);
  await phone.captureScreen('accounts-change-role');
  await phone.tapButton('Close');
  await phone.tapButton('Back');

  await phone.tapButton('Invite staff');
  await phone.fillField('Full name', 'Alexandra Papadopoulos-Whitaker');
  await phone.fillField('Email', 'alexandra.papadopoulos-whitaker@example.com');
  await phone.captureScreen('accounts-invite-staff');
  await phone.tapButton('Send invitation');
  await phone.tapButton(/Alexandra/);
  await phone.captureScreen('accounts-staff-invited');
  await phone.tapButton('Back');
  await phone.tapButton('Back');

  await phone.tapButton(/^(School s|S)ettings/);
  await expect(phone.getControl('textbox', 'ABN')).toBeVisible();
  await phone.captureScreen('accounts-school-settings');
  await phone.scrollToEnd();
  await phone.captureScreen('accounts-school-settings-end');
});

test('the privacy and deletion pages', async ({ server, page }) => {
  for (const name of ['privacy', 'account-deletion']) {
    await page.goto(`${server.url}/${name}`);
    await expect(page.getByRole('heading', { name: 'Contact us' })).toBeVisible();
    await page.screenshot({ path: `screenshots/390/accounts-page-${name}.png` });
  }
});
