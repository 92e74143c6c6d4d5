import { expect, test } from '../support/fixtures.ts';
import { readEmailedCode } from '../support/mail.ts';

test('a new parent signs up, adds one child and sees "No enrolments yet"', async ({
  server,
  openApp,
}) => {
  const phone = await openApp();

  await phone.tapButton(/Create an account/);
  await phone.fillField('Email', 'mei@example.com');
  await phone.fillField('Password', 'correct horse battery');
  await phone.tapButton('Sign up');

  await phone.fillField('Six-digit code', await readEmailedCode(server, 'mei@example.com'));
  await phone.tapButton('Continue');

  await phone.fillField('Full name', 'Mei Chen');
  await phone.fillField('Mobile', '0412 345 678');
  await phone.fillField("Contact's name", 'Wei Chen');
  await phone.fillField("Contact's phone", '02 9374 4000');
  await phone.tapButton('Continue');

  await phone.fillField('First name', 'Lily');
  await phone.fillField('Last name', 'Chen');
  await phone.pickDateOrTime('Date of birth', '2019-03-15');
  await phone.selectOption('Swimming ability', /Beginner/);
  await phone.tapButton('Finish');

  await expect(phone.getText('No enrolments yet')).toBeVisible();
  await expect(phone.getButton('Browse')).toBeVisible();
});
