import { createCamp, createClass, createTerm } from '../server/test/factories/catalogue.ts';
import { createEnrolment } from '../server/test/factories/enrolments.ts';
import { createAdmin, createCoach, createFamily } from '../server/test/factories/users.ts';
import { expect, test } from './support/fixtures.ts';
import type { Phone } from './support/phone.ts';

async function openClass(phone: Phone) {
  await phone.tapButton(/^Classes \d/);
  await phone.tapButton('15A Girls squad');
}

test('impossible class values are refused at their fields and kept', async ({
  server,
  openApp,
}) => {
  await createClass(server);
  const phone = await openApp(await createAdmin(server));
  await openClass(phone);
  await phone.tapButton('Edit class');
  const refusals = [
    ['Name', 'x'.repeat(121), 'Use 120 characters or fewer.'],
    ['Youngest age', '19', "The youngest age can't be above the oldest."],
    ['Spots', '61', 'Must be 60 or less.'],
    ['Price a session', '-5', 'Must be $0.00 or more.'],
  ] as const;

  for (const [label, text] of refusals) await phone.fillField(label, text);
  await phone.tapButton('Save class');

  for (const [label, text, expectedMessage] of refusals) {
    await expect(phone.getFieldError(label)).toHaveText(expectedMessage);
    await expect(phone.getControl('textbox', label)).toHaveValue(text);
  }
});

test('a term that ends before it starts is refused at its last day', async ({
  server,
  openApp,
}) => {
  const phone = await openApp(await createAdmin(server));
  await phone.tapButton('First term');

  await phone.fillField('Name', 'Term 1, 2027');
  await phone.pickDateOrTime('First day', '2027-02-02');
  await phone.pickDateOrTime('Last day', '2027-02-01');
  await phone.tapButton('Save term');

  await expect(phone.getFieldError('Last day')).toHaveText("The end can't be before the start.");
  await expect(phone.getButton('Last day: 1 Feb 2027')).toBeVisible();
  await expect(phone.getControl('textbox', 'Name')).toHaveValue('Term 1, 2027');
});

test('a price is read as people type it', async ({ server, openApp }) => {
  await createCamp(server);
  const phone = await openApp(await createAdmin(server));
  await phone.tapButton('Camps');
  await phone.tapButton('Water polo camp');

  for (const [text, expectedCents] of [
    ['$25', 2500],
    ['1,250.50', 125_050],
    ['25.00', 2500],
  ] as const) {
    await phone.tapButton('Edit camp');
    await phone.fillField('Price', text);
    await phone.tapButton('Save camp');

    await expect(phone.getButton('Edit camp')).toBeVisible();
    const camps = await server.database.selectFrom('camps').select('priceCents').execute();
    expect(camps).toEqual([{ priceCents: expectedCents }]);
  }
});

test("a term's classes are copied into the next in one step", async ({ server, openApp }) => {
  await createClass(server);
  await createTerm(server, {
    name: 'Term 2, 2027',
    startDate: '2027-04-27',
    endDate: '2027-07-02',
  });
  const phone = await openApp(await createAdmin(server));
  await phone.tapButton('Terms');
  await phone.tapButton(/Term 2, 2027/);

  await phone.tapButton('Copy classes');
  await phone.tapButton('Copy into Term 2, 2027');
  await expect(phone.getText('1 class copied')).toBeVisible();
  await phone.tapButton('Done');

  await phone.tapButton('Classes');
  await expect(phone.getButton('15A Girls squad')).toBeVisible();
});

test('a session gets a substitute and another is cancelled', async ({ server, openApp }) => {
  const classRow = await createClass(server);
  const { parent, child } = await createFamily(server);
  await createEnrolment(server, { childId: child.id, classId: classRow.id });
  await createCoach(server, { fullName: 'Eva Kovacs' });
  const phone = await openApp(await createAdmin(server));
  await openClass(phone);
  await phone.tapTab('Dates');

  await phone.tapButton(/Tue 2 Feb/);
  await phone.tapButton('Change coach');
  await phone.selectOption('Coach', 'Eva Kovacs');
  await phone.tapButton('Save coach');
  await expect(phone.getButton(/Tue 2 Feb/)).toContainText('Eva Kovacs (substitute)');

  await phone.tapButton(/Tue 9 Feb/);
  await phone.tapButton('Cancel session');
  await phone.fillField('Reason', 'The pool is closed for repairs.');
  await phone.tapButton('Cancel the session');

  const parentPhone = await openApp(parent);
  await parentPhone.tapButton('Inbox');
  await expect(parentPhone.getText('15A Girls squad on Tue 9 Feb is cancelled')).toBeVisible();
});

test('parents and coaches have no Console tab', async ({ server, openApp }) => {
  for (const user of [(await createFamily(server)).parent, await createCoach(server)]) {
    const phone = await openApp(user);

    await expect(phone.getControl('tab', 'Account')).toBeVisible();
    await expect(phone.getControl('tab', 'Console')).toBeHidden();
  }
});
