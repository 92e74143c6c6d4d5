import { createFamily } from '../../server/test/factories/users.ts';
import { expect, test } from '../support/fixtures.ts';

test.use({ dataSet: 'seed' });

test("a coach's classes and rosters", async ({ server, openApp }) => {
  const phone = await openApp('sam@example.com');
  await expect(phone.getText('15A Girls squad')).toBeVisible();
  await phone.captureScreen('coaching-classes');
  await phone.getControl('radio', 'Sunday').click();
  await phone.captureScreen('coaching-classes-empty');

  await phone.tapButton(/Water polo camp/);
  await phone.captureScreen('coaching-camp-roster');
  await phone.tapButton('Medical notes and contacts: Eli');
  await expect(phone.getText('only during the term or camp')).toBeVisible();
  await phone.captureScreen('coaching-safety-details-outside-term');
  await phone.tapButton('Close');
  await phone.tapButton('Back');

  await phone.tapButton('Today');
  await phone.tapButton('15A Girls squad');
  await phone.captureScreen('coaching-roster');
  await phone.tapButton('Send a notice');
  await phone.captureScreen('coaching-roster-notice');
  await phone.tapButton('Back');
  await phone.selectOption('Session', 'Tue 2 Mar');
  await phone.captureScreen('coaching-roster-future');
  await server.database
    .updateTable('classSessions')
    .set({ cancelledAt: server.clock.getNow() })
    .where('sessionDate', '=', '2027-03-09')
    .execute();
  await phone.selectOption('Session', 'Tue 9 Mar');
  await expect(phone.getText('This session is cancelled')).toBeVisible();
  await phone.captureScreen('coaching-roster-cancelled');
  await phone.selectOption('Session', 'Tue 23 Feb');

  await phone.goOffline();
  for (const name of ['Present: Anika', 'Present: Billie', 'Absent: Chloe', 'Present: Dani']) {
    await phone.getControl('checkbox', name).click();
  }
  await phone.captureScreen('coaching-roster-offline');
  await phone.tapButton('Mark the other');
  await phone.captureScreen('coaching-roster-complete');

  await phone.tapButton('Back');
  await phone.tapTab('Account');
  await phone.tapButton('Sign out');
  await expect(phone.getButton('Stay signed in')).toBeVisible();
  await phone.captureScreen('coaching-sign-out-unsent');
});

test('an assessment and its promotion', async ({ openApp }) => {
  const phone = await openApp('sam@example.com');
  await phone.tapButton('15A Girls squad');
  await phone.tapButton('Billie Tran');
  await phone.tapButton('Medical note and contacts');
  await phone.captureScreen('coaching-safety-details');
  await phone.tapButton('Close');
  await phone.tapButton('Back');

  await phone.tapButton('Freya Walsh');
  await phone.captureScreen('coaching-assessment-placement');
  await phone.tapButton('Back');

  await phone.tapButton('Anika Nair');
  await phone.captureScreen('coaching-assessment');
  await phone.getControl('checkbox', 'Lob shot').click();
  await phone.getControl('checkbox', 'Draw a foul').click();
  await phone.getControl('checkbox', 'Move up').click();
  await phone.fillField('Note', 'A brilliant term. Ready for the next challenge.');
  await phone.captureScreen('coaching-assessment-promotion');
  await phone.tapButton('Save and move up');
  await expect(phone.getButton('Done')).toBeVisible();
  await phone.captureScreen('coaching-assessment-celebration');

  const parentPhone = await openApp('priya@example.com');
  await parentPhone.tapTab('Children');
  await parentPhone.tapButton('Anika Nair');
  await parentPhone.captureScreen('children-detail-promoted');
  await parentPhone.tapButton('See Intermediate classes');
  await expect(parentPhone.getText('Shooting and passing')).toBeVisible();
});

test("an administrator's classes", async ({ openApp }) => {
  const phone = await openApp('jo@example.com');
  await phone.tapTab('Classes');
  await phone.captureScreen('coaching-classes-admin');
});

test("a parent's children", async ({ openApp }) => {
  const phone = await openApp('priya@example.com');
  await phone.tapTab('Children');
  await phone.captureScreen('children-list');
  await phone.tapButton('Anika Nair');
  await phone.captureScreen('children-detail');
  await phone.scrollToEnd();
  await phone.captureScreen('children-detail-end');
  await phone.tapButton('Back');
  await phone.tapButton('Diving');
  await phone.captureScreen('children-detail-one-point');
});

test('long names and children without a level', async ({ server, openApp }) => {
  const phone = await openApp('mei@example.com');
  await phone.tapTab('Children');
  await phone.captureScreen('children-list-long-names');
  await phone.tapButton('Maximilian');
  await phone.tapTab('Diving');
  await phone.captureScreen('children-detail-long-names');
  await phone.tapButton('Back');
  await phone.tapButton('Evangeline');
  await phone.captureScreen('children-detail-no-level');

  const newFamilyPhone = await openApp((await createFamily(server)).parent);
  await newFamilyPhone.tapTab('Children');
  await newFamilyPhone.tapButton('Anika Nair');
  await newFamilyPhone.captureScreen('children-detail-empty');
});
