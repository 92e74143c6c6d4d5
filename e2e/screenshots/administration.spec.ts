import { createClass } from '../../server/test/factories/catalogue.ts';
import { createEnrolment } from '../../server/test/factories/enrolments.ts';
import { createAdmin, createFamily } from '../../server/test/factories/users.ts';
import { expect, test } from '../support/fixtures.ts';

test.describe('a running school', () => {
  test.use({ dataSet: 'seed' });

  test('console and classes', async ({ openApp }) => {
    const phone = await openApp('jo@example.com');
    await expect(phone.getText('Collected')).toBeVisible();
    await phone.captureScreen('admin-console');
    await phone.scrollToEnd();
    await phone.captureScreen('admin-console-end');

    await phone.tapButton(/^Classes \d/);
    await phone.captureScreen('admin-classes');
    await phone.fillField('Search', 'Dolphins');
    await phone.tapButton(/^Dolphins/);
    await phone.captureScreen('admin-class-roster');
    await phone.tapTab('Waitlist');
    await phone.captureScreen('admin-class-waitlist-empty');
    await phone.tapTab('Dates');
    await phone.tapButton(/\d Mar/);
    await phone.captureScreen('admin-class-sessions');
    await phone.tapButton('Cancel session');
    await phone.captureScreen('admin-session-cancel');
    await phone.tapButton('Close');
    await phone.tapTab('Details');
    await phone.captureScreen('admin-class-details');
    await phone.tapButton('Edit class');
    await phone.captureScreen('admin-class-editor');
    await phone.fillField('Spots', '1');
    await phone.tapButton('Save class');
    await expect(phone.getText('spots are already taken')).toBeVisible();
    await phone.scrollToEnd();
    await phone.captureScreen('admin-class-editor-refused');
  });

  test('terms, programs and camps', async ({ openApp }) => {
    const phone = await openApp('jo@example.com');
    await phone.tapButton('Terms');
    await phone.captureScreen('admin-terms');
    await phone.tapButton(/Term \d, 2027/);
    await phone.captureScreen('admin-term');
    await phone.tapButton('Copy classes');
    await phone.captureScreen('admin-term-copy');
    await phone.tapButton('Close');
    await phone.tapButton('Edit term');
    await phone.captureScreen('admin-term-editor');

    await phone.restart();
    await phone.tapButton('Programs');
    await phone.captureScreen('admin-programs');
    await phone.tapButton(/water polo/i);
    await phone.captureScreen('admin-program');
    await phone.tapButton('Edit program');
    await phone.captureScreen('admin-program-editor');
    await phone.tapButton('Back');
    await phone.tapButton(/Junior/);
    await phone.captureScreen('admin-level-editor');
    await phone.tapButton('Reorder');
    await phone.captureScreen('admin-level-reorder');

    await phone.restart();
    await phone.tapButton('Camps');
    await phone.captureScreen('admin-camps');
    await phone.tapButton(/\$\d/);
    await phone.tapTab('Details');
    await phone.captureScreen('admin-camp');
    await phone.tapButton('Edit camp');
    await phone.captureScreen('admin-camp-editor');
  });
});

test('an empty school', async ({ server, openApp }) => {
  const phone = await openApp(await createAdmin(server));
  await expect(phone.getText('Get set up')).toBeVisible();
  await phone.captureScreen('admin-console-empty');
  await phone.tapButton(/^Classes \d/);
  await phone.captureScreen('admin-classes-empty');
  await phone.goOffline();
  await phone.restart();
  await expect(phone.getText(/Offline/)).toBeVisible();
  await phone.captureScreen('admin-console-offline');
});

test('long names and a clash', async ({ server, openApp }) => {
  const name = 'Intermediate goalkeeping and extra-player defence clinic';
  const { id: classId, termId } = await createClass(server, {
    name,
    capacity: 1,
    pricePerSessionCents: 12_550,
  });
  const otherClass = await createClass(server, { termId, startTime: '17:00' });
  const { child } = await createFamily(server, {
    firstName: 'Alexandria-Rose',
    lastName: 'Featherstonehaugh',
  });
  await createEnrolment(server, {
    childId: child.id,
    classId,
    status: 'pending_payment',
    pendingReason: 'awaiting_mandate',
  });
  await createEnrolment(server, { childId: child.id, classId: otherClass.id });
  const { child: waitingChild } = await createFamily(server);
  await createEnrolment(server, {
    childId: waitingChild.id,
    classId,
    status: 'waitlisted',
    waitlistPos: 1,
    startDate: null,
  });
  const phone = await openApp(await createAdmin(server));

  await phone.tapButton(/^Classes \d/);
  await phone.captureScreen('admin-classes-long-names');
  await phone.tapButton(name);
  await phone.captureScreen('admin-class-long-names');
  await phone.tapTab('Waitlist');
  await phone.captureScreen('admin-class-waitlist');
  await phone.tapButton('Edit class');
  await phone.fillField('Minutes', '90');
  await phone.tapButton('Save class');
  await expect(phone.getText('the new time clashes')).toBeVisible();
  await phone.captureScreen('admin-class-clash');
});
