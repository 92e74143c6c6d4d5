import { createClass, createProgram, createTerm } from '../../server/test/factories/catalogue.ts';
import { createEnrolment } from '../../server/test/factories/enrolments.ts';
import { createAdmin, createCoach, createFamily } from '../../server/test/factories/users.ts';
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
    await phone.tapButton('Change coach');
    await phone.captureScreen('admin-session-substitute');
    await phone.tapButton('Close');
    await phone.tapButton('Cancel session');
    await phone.captureScreen('admin-session-cancel');
    await phone.tapButton('Close');
    await phone.tapTab('Details');
    await phone.captureScreen('admin-class-details');
    await phone.tapButton('Cancel class');
    await phone.captureScreen('admin-class-cancel');
    await phone.tapButton('Close');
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
    await phone.tapButton('Reorder');
    await phone.captureScreen('admin-program-reorder', { subject: phone.getText('Junior') });
    await phone.tapButton('Done');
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
    await phone.captureScreen('admin-camp-editor-times', { subject: phone.getButton('Ends:') });
    await phone.captureScreen('admin-camp-editor-end', { subject: phone.getText('What to bring') });
  });
});

test('an empty school', async ({ server, openApp }) => {
  const phone = await openApp(await createAdmin(server));
  await expect(phone.getText('Get set up')).toBeVisible();
  await phone.captureScreen('admin-console-empty');
  await phone.tapButton(/^Classes \d/);
  await phone.captureScreen('admin-classes-empty');
  await phone.tapButton('Add a class');
  await phone.tapButton('Save class');
  await expect(phone.getFieldError('Name')).toBeVisible();
  await phone.captureScreen('admin-class-editor-errors');
  await phone.tapButton('Program:');
  await phone.captureScreen('admin-class-editor-no-programs');
  await phone.restart();
  for (const listName of ['Terms', 'Programs', 'Camps']) {
    await phone.tapButton(listName);
    await phone.captureScreen(`admin-${listName.toLowerCase()}-empty`);
    await phone.tapButton('Back');
  }
  await phone.goOffline();
  await phone.restart();
  await expect(phone.getText(/Offline/)).toBeVisible();
  await phone.captureScreen('admin-console-offline');
});

test('closed days, copying and archiving', async ({ server, openApp }) => {
  await createClass(server);
  await createTerm(server, {
    name: 'Term 2, 2027',
    startDate: '2027-04-27',
    endDate: '2027-07-02',
  });
  await createProgram(server, { name: 'Springboard', discipline: 'diving', isTaxable: false });
  const phone = await openApp(await createAdmin(server));

  await phone.tapButton('Terms');
  await phone.tapButton(/Term 2, 2027/);
  await phone.tapButton('Edit term');
  await phone.pickDateOrTime('Add a closed day', '2027-06-14');
  await phone.pickDateOrTime('Add a closed day', '2027-06-23');
  await phone.captureScreen('admin-term-editor-closed-days', { subject: phone.getText('23 June') });
  await phone.tapButton('Save term');
  await phone.tapButton('Copy classes');
  await phone.tapButton('Copy into');
  await expect(phone.getText('1 class copied')).toBeVisible();
  await expect(phone.getText('Term saved')).toBeHidden();
  await phone.captureScreen('admin-term-copied');
  await phone.tapButton('Done');
  await phone.captureScreen('admin-term-closed-days', { subject: phone.getText('14 June') });
  await phone.tapButton('Back');
  await phone.tapButton('Back');

  await phone.tapButton('Programs');
  await phone.tapButton('Springboard');
  await phone.captureScreen('admin-program-no-levels');
  await phone.tapButton('Archive program');
  await phone.captureScreen('admin-program-archive');
});

test('more staff than one page', async ({ server, openApp }) => {
  await createClass(server);
  for (const firstName of ['Amelia', 'Ben', 'Chloe', 'Dev', 'Elena']) {
    for (const lastName of ['Adams', 'Kaur', 'Nguyen', 'Rossi', 'Walker']) {
      const email = `${firstName}.${lastName}@example.com`.toLowerCase();
      await createCoach(server, { fullName: `${firstName} ${lastName}`, email });
    }
  }
  const phone = await openApp(await createAdmin(server));

  await phone.tapButton('Staff');
  await phone.tapButton(/Amelia Adams/);
  await phone.tapButton('Deactivate');
  await phone.fillField('Reason', 'Moved interstate');
  await phone.captureScreen('admin-staff-deactivate');
  await phone.tapButton('Deactivate');
  await expect(phone.getButton('Reactivate')).toBeVisible();
  await phone.captureScreen('admin-staff-deactivated');

  await phone.restart();
  await phone.tapButton(/^Classes \d/);
  await phone.tapButton('15A Girls squad');
  await phone.tapButton('Edit class');
  await phone.tapButton('Coach:');
  await phone.captureScreen('admin-coach-picker');
  await phone.fillField('Search all staff', 'Zzz');
  await expect(phone.getText('Nobody matches')).toBeVisible();
  await phone.captureScreen('admin-coach-picker-no-match');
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
