import { createSchoolMatch } from '../../server/test/factories/water-polo.ts';
import { expect, test } from '../support/fixtures.ts';

test.describe('with the seed', () => {
  test.use({ dataSet: 'seed' });

  test("a parent's matches", async ({ openApp }) => {
    const phone = await openApp('priya@example.com');
    await expect(phone.getButton('Can play')).toBeVisible();
    await phone.captureScreen('match-day-home');

    await phone.tapButton(/Follow the match/);
    await expect(phone.getText('Anika today')).toBeVisible();
    await phone.captureScreen('match-day-live');
    await phone.tapButton('Back');

    await phone.tapButton(/Anika v .*Arrive/);
    await phone.captureScreen('match-day-no-reply');
    await phone.getControl('radio', "Can't play").click();
    await phone.tapButton('Add a reason');
    await phone.fillField('Reason', 'Away for a family wedding');
    await phone.captureScreen('match-day-reason');
    await phone.tapButton('Save');
    await expect(phone.getButton(/Reason.*family wedding/)).toBeVisible();
    await phone.captureScreen('match-day-unavailable');
    await phone.getControl('radio', 'Can play').click();
    await expect(phone.getText('Anika can play')).toBeVisible();
    await phone.scrollToEnd();
    await phone.captureScreen('match-day-available');
  });

  test('matches that are not played', async ({ server, openApp }) => {
    const phone = await openApp('mei@example.com');
    await expect(phone.getButton('Can play')).toBeVisible();
    await phone.captureScreen('match-day-home-long-name');
    await phone.tapButton('Can play');
    await expect(phone.getText(/can play$/)).toBeVisible();
    await phone.captureScreen('match-day-home-replied');

    await phone.tapButton(/ v .*Arrive/);
    await phone.tapButton(/Fixtures and ladder/);
    await phone.tapButton(/Northgate.*Forfeit/);
    await phone.captureScreen('match-day-forfeit');
    await phone.tapButton('Back');
    await phone.tapButton(/Bye Round 3/);
    await phone.captureScreen('match-day-bye');
    await phone.tapButton('Back');
    await phone.tapButton(/Ironbark Round 1 /);
    await expect(phone.getText('Full time')).toBeVisible();
    await phone.captureScreen('match-day-final');
    await phone.tapButton('Back');

    await server.database
      .updateTable('matches')
      .set({ status: 'postponed', notes: 'The pool is closed after storm damage.' })
      .where('status', '=', 'scheduled')
      .execute();
    await phone.tapButton(/Round 10/);
    await expect(phone.getText('Postponed')).toBeVisible();
    await phone.captureScreen('match-day-postponed');
    await phone.tapButton('Back');

    await server.database
      .updateTable('matches')
      .set({ status: 'cancelled' })
      .where('round', '=', 9)
      .where('status', '=', 'postponed')
      .execute();
    await phone.tapButton(/Round 9/);
    await expect(phone.getText("This match won't be played.")).toBeVisible();
    await phone.captureScreen('match-day-cancelled');
    await phone.tapButton('Back');
    await phone.restart();
    await phone.tapTab('Children');
    await phone.tapButton('Maximilian');
    await phone.tapButton("Maximilian's season");
    await phone.tapTab('Matches');
    await expect(phone.getButton(/Round 9.*Cancelled/)).toBeVisible();
    await phone.captureScreen('match-day-fixtures-not-played');
  });

  test("a coach's preparation", async ({ openApp }) => {
    const phone = await openApp('sam@example.com');
    await phone.tapTab('Teams');
    await phone.tapButton(/15A Girls/);
    await phone.tapButton(/Round 7/);
    await phone.captureScreen('match-day-staff');
    await phone.tapTab('Bus list');
    await phone.captureScreen('match-day-bus-list', { subject: phone.getText('Chloe Marsh') });
    await phone.tapButton('Roll');
    await phone.captureScreen('match-day-roll-early');
    await phone.tapButton('Back');

    await phone.tapButton('Team sheet');
    await phone.captureScreen('match-day-sheet');
    await phone.tapButton(/Anika Nair.*Played/);
    await phone.captureScreen('match-day-cap');
    await phone.tapButton('Done');
    await phone.tapButton('Leave out Anika Nair');
    await phone.scrollToEnd();
    await phone.captureScreen('match-day-sheet-end');
    await phone.tapButton('Publish');
    await expect(phone.getText('Before you publish')).toBeVisible();
    await phone.captureScreen('match-day-sheet-warnings');
    await phone.tapButton('Keep editing');
    await phone.tapButton('Select Anika Nair');
    await phone.tapButton('Publish');
    await phone.tapButton('Publish anyway');
    await expect(phone.getText('Team sheet published')).toBeVisible();

    const parentPhone = await openApp('priya@example.com');
    await parentPhone.tapButton(/Anika v .*Arrive/);
    await parentPhone.captureScreen('match-day-selected');
  });

  test("a coach's roll and players", async ({ openApp }) => {
    const phone = await openApp('sam@example.com');
    await phone.tapTab('Teams');
    await phone.tapButton(/15A Girls/);
    await phone.tapButton(/Round 6/);
    await expect(phone.getButton('Roll')).toBeVisible();
    await phone.captureScreen('match-day-staff-live');
    await phone.tapButton('Roll');
    await phone.goOffline();
    await phone.getControl('checkbox', 'Absent: Chloe').click();
    await phone.getControl('checkbox', 'Present: Anika').click();
    await expect(phone.getText('2 marks will send')).toBeVisible();
    await phone.captureScreen('match-day-roll-offline');
    await phone.tapButton('Mark the other');
    await phone.captureScreen('match-day-roll-complete');
    await phone.goOnline();
    await phone.tapButton('Back');
    await phone.tapButton('Back');

    await phone.tapButton('Players');
    await expect(phone.getButton('Anika Nair')).toBeVisible();
    await phone.captureScreen('match-day-players');
    await phone.tapButton('Anika Nair');
    await phone.captureScreen('match-day-player');
    await phone.tapButton('Stand down');
    await phone.selectOption('Reason', 'Concussion');
    await phone.tapButton('Save stand-down');
    await expect(phone.getText('Please fill this in.')).toBeVisible();
    await phone.captureScreen('match-day-stand-down');
    await phone.pickDateOrTime('Last day out', '2027-03-16');
    await phone.tapButton('Save stand-down');
    await expect(phone.getButton('Change stand-down')).toBeVisible();
    await phone.captureScreen('match-day-player-stood-down');
    await phone.tapButton('Change stand-down');
    await phone.captureScreen('match-day-stand-down-edit', {
      subject: phone.getButton('Clear to play'),
    });
  });

  test('an administrator adds a player', async ({ openApp }) => {
    const phone = await openApp('jo@example.com');
    await phone.tapTab('Teams');
    await phone.tapButton(/13A Boys/);
    await phone.tapButton('Players');
    await phone.tapButton('Add players');
    await phone.captureScreen('match-day-add-empty');
    await phone.tapButton('Show all water polo');
    await phone.getControl('checkbox', /Playing age/).click();
    await phone.captureScreen('match-day-add');
    await phone.tapButton('Back');
    await expect(phone.getText('Discard your changes?')).toBeVisible();
    await phone.captureScreen('match-day-add-discard');
    await phone.tapButton('Keep editing');
    await phone.tapButton('Add 1 player');
    await expect(phone.getText('1 player added')).toBeVisible();
    await expect(phone.getButton('Add players')).toBeVisible();
  });
});

test('a team without players', async ({ server, openApp }) => {
  const { coach } = await createSchoolMatch(server);
  const phone = await openApp(coach);
  await phone.tapTab('Teams');
  await phone.tapButton(/Kingsford/);
  await phone.tapButton('Team sheet');
  await phone.captureScreen('match-day-sheet-empty');
});
