import { createAdmin, createCoach } from '../../server/test/factories/users.ts';
import { createCompetition } from '../../server/test/factories/water-polo.ts';
import { chooseDrawFile } from '../support/draw-file.ts';
import { expect, test } from '../support/fixtures.ts';

test.describe('mid-season', () => {
  test.use({ dataSet: 'seed' });

  test('a parent', async ({ openApp }) => {
    const phone = await openApp('priya@example.com');
    await phone.tapTab('Children');
    await phone.tapButton(/Anika/);
    await phone.tapButton("Anika's season");
    await phone.captureScreen('teams-child-season');
    await phone.tapTab('Ladder');
    await phone.captureScreen('teams-ladder');
  });

  test('a coach', async ({ openApp }) => {
    const phone = await openApp('sam@example.com');
    await phone.tapTab('Teams');
    await phone.captureScreen('teams-list');
    await phone.tapButton(/15A Girls/);
    await phone.captureScreen('teams-matches');
    await phone.tapTab('Stats');
    await phone.captureScreen('teams-statistics');
    await phone.scrollToEnd();
    await phone.captureScreen('teams-players');
    await phone.tapButton('Back');
    await phone.tapButton(/13A Boys/);
    await expect(phone.getText('Results')).toBeVisible();
    await phone.scrollToEnd();
    await phone.captureScreen('teams-results');
  });

  test('an administrator', async ({ openApp }) => {
    const phone = await openApp('jo@example.com');
    await phone.tapTab('Teams');
    await phone.tapButton('Competitions');
    await phone.captureScreen('competitions-list');
    await phone.tapButton('Venues');
    await phone.captureScreen('competitions-venues');
    await phone.tapButton('Ironbark Leisure Centre');
    await phone.captureScreen('competitions-venue-editor');
    await phone.tapButton('Close');
    await phone.tapButton('Back');

    await phone.tapButton('Schools Cup');
    await phone.captureScreen('competitions-draw');
    await phone.tapButton('Next round');
    await phone.tapButton(/Wattle Bay/);
    await phone.captureScreen('competitions-match-actions');
    await phone.tapButton('Enter result');
    await phone.captureScreen('competitions-result-entry');
    await phone.tapButton('Back');
    await phone.tapButton(/Wattle Bay/);
    await phone.tapButton('Open match');
    await phone.captureScreen('competitions-match');
    await phone.tapButton('Players');
    await expect(phone.getButton('Anika Nair')).toBeVisible();
    await phone.tapButton('Back');
    await phone.tapButton('Edit match');
    await phone.captureScreen('competitions-match-editor');
    await phone.scrollToEnd();
    await phone.captureScreen('competitions-match-editor-end');
    await phone.tapButton('Back');
    await phone.tapButton('Back');

    await phone.tapTab('Teams');
    await phone.captureScreen('competitions-teams');
    await phone.tapButton('Wattle Bay');
    await phone.captureScreen('competitions-team-editor');
    await phone.tapButton('Back');

    await phone.tapTab('Ladder');
    await phone.captureScreen('competitions-ladder');
    await phone.tapButton('Adjust points');
    await phone.tapButton('Update ladder');
    await expect(phone.getText('Please fill this in.')).toBeVisible();
    await phone.captureScreen('competitions-adjustment');
    await phone.tapButton('Close');

    await phone.tapButton('Edit competition');
    await phone.captureScreen('competitions-editor');
    await phone.captureScreen('competitions-match-rules', {
      subject: phone.getText('Personal foul limit'),
    });
    await phone.scrollToEnd();
    await phone.captureScreen('competitions-rules');
  });

  test('an import', async ({ openApp }) => {
    const phone = await openApp('jo@example.com');
    await phone.tapTab('Teams');
    await phone.tapButton('Competitions');
    await phone.tapButton('Schools Cup');
    await phone.tapButton('Import draw');
    await phone.captureScreen('competitions-import');

    await chooseDrawFile(phone, 'Choose CSV file', [
      'Round,Date,Time,Home,Away',
      '7,27/2/27,1:30,Harbourside,Wattle Bay',
      '7,30/2/27,9am,Ironbark,Northgate',
      '8,6/3/27,9am,Kingsford,',
    ]);
    await expect(phone.getText('3 things to fix')).toBeVisible();
    await phone.captureScreen('competitions-import-errors');

    await chooseDrawFile(phone, 'Choose the fixed file', [
      'Round,Date,Time,Home,Away,Venue,Referee',
      '7,27/2/27,1:30pm,Harbourside,Wattle Bay,,',
      '7,27/2/27,9am,Ironbark,Northgate,,',
      '7,27/2/27,9am,St Brigid’s,Kingsford,,',
      '11,27/3/27,9am,Wattle Bay,Southern Highlands College Seconds,Olympic Park,',
    ]);
    await expect(phone.getButton('Import 2 matches')).toBeVisible();
    await phone.captureScreen('competitions-import-preview');
    await phone.scrollToEnd();
    await phone.captureScreen('competitions-import-matches');
  });
});

test('before any team', async ({ server, openApp }) => {
  const coachPhone = await openApp(await createCoach(server));
  await coachPhone.tapTab('Teams');
  await coachPhone.captureScreen('teams-empty');

  const phone = await openApp(await createAdmin(server));
  await phone.tapTab('Teams');
  await phone.tapButton('Set up a competition');
  await phone.captureScreen('competitions-list-empty');
  await phone.tapButton('Venues');
  await phone.captureScreen('competitions-venues-empty');

  await createCompetition(server, { name: "Independent Girls' Schools Summer Championship" });
  await phone.restart();
  await phone.tapTab('Teams');
  await phone.tapButton('Competitions');
  await phone.tapButton('Independent');
  await phone.captureScreen('competitions-empty');
});
