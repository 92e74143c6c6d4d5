import { createClass } from '../server/test/factories/catalogue.ts';
import { createAdmin, createCoach } from '../server/test/factories/users.ts';
import { createMatch, createSchoolMatch, createTeam } from '../server/test/factories/water-polo.ts';
import { chooseDrawFile } from './support/draw-file.ts';
import { expect, test } from './support/fixtures.ts';
import type { Phone } from './support/phone.ts';

const DRAW = [
  '\uFEFFSchools Cup draw',
  '',
  'DATE;ROUND;HOME;AWAY;TIME;VENUE',
  'Sat 6 Mar 2027;1;Kingsford;Wattle Bay;9.00 am;Kingsford pool',
  '6/3/27;1;Ironbark;BYE;;',
];

async function openCompetition(phone: Phone): Promise<void> {
  await phone.tapTab('Teams');
  await phone.tapButton('Competitions');
  await phone.tapButton('Schools Cup');
}

test("an imported draw of a new competition reaches the team's coach", async ({
  server,
  openApp,
}) => {
  const coach = await createCoach(server);
  await createClass(server, { coachId: coach.id });
  const phone = await openApp(await createAdmin(server));
  await phone.tapTab('Teams');
  await phone.tapButton('Competitions');
  await phone.tapButton('New competition');
  await phone.fillField('Name', 'Schools Cup');
  await phone.pickDateOrTime('Season starts', '2027-02-01');
  await phone.pickDateOrTime('Season ends', '2027-03-27');
  await phone.fillField('Maximum age', '15');
  await phone.pickDateOrTime('Age cut-off date', '2026-12-31');
  await phone.getControl('radio', 'World Aquatics').click();
  await phone.tapButton('Save competition');
  await expect(phone.getText('15 and under · 4 × 8 min')).toBeVisible();

  await phone.tapButton('Add our team');
  await phone.fillField('Name on the ladder', 'Wattle Bay');
  await phone.fillField('Name in the app', '15A Girls');
  await phone.selectOption('Coach', 'Sam Okafor');
  await phone.getControl('checkbox', '15A Girls squad').click();
  await phone.tapButton('Save team');

  await phone.tapButton('Import draw');
  await chooseDrawFile(phone, 'Choose CSV file', DRAW);
  await phone.tapButton('Import 2 matches');
  await expect(phone.getText('Draw imported: 2 new, 0 changed')).toBeVisible();

  const coachPhone = await openApp(coach);
  await coachPhone.tapTab('Teams');
  await expect(coachPhone.getButton(/v Kingsford Round 1 · 9:00 am · Away/)).toBeVisible();
});

test('a file that was already imported has nothing to import', async ({ server, openApp }) => {
  await createSchoolMatch(server);
  const phone = await openApp(await createAdmin(server));
  await openCompetition(phone);
  await phone.tapButton('Import draw');
  await chooseDrawFile(phone, 'Choose CSV file', DRAW);
  await phone.tapButton('Import 2 matches');

  await expect(phone.getText('Draw imported: 1 new, 1 changed')).toBeVisible();
  await phone.tapButton('Import draw');
  await chooseDrawFile(phone, 'Choose CSV file', DRAW);

  await expect(phone.getButton('Already up to date')).toBeDisabled();
});

test('a points adjustment that levels two teams is explained under the ladder', async ({
  server,
  openApp,
}) => {
  const result = { status: 'final', homeGoals: 9, awayGoals: 7 } as const;
  const { competition, team } = await createSchoolMatch(server, result);
  await createMatch(
    server,
    team,
    await createTeam(server, competition, { name: 'Ironbark' }),
    result,
  );
  const phone = await openApp(await createAdmin(server));
  await openCompetition(phone);
  await phone.tapTab('Ladder');

  await phone.tapButton('Adjust points');
  await phone.selectOption('Team', 'Kingsford');
  await phone.fillField('Points', '6');
  await phone.fillField('Reason', 'Appeal upheld');
  await phone.tapButton('Update ladder');

  await expect(phone.getText('Wattle Bay is ahead because it won their match 9–7.')).toBeVisible();
  await expect(phone.getText('6 points added to Kingsford')).toBeVisible();
});

test('a postponed match shows in the draw', async ({ server, openApp }) => {
  await createSchoolMatch(server);
  const phone = await openApp(await createAdmin(server));
  await openCompetition(phone);
  await phone.tapButton('Wattle Bay');
  await phone.tapButton('Edit');

  await phone.selectOption('Status', 'Postponed');
  await phone.tapButton('Save match');

  await expect(phone.getButton(/^Wattle Bay Kingsford .*Postponed/)).toBeVisible();
});

test("another school's result, entered from the draw, reaches the ladder", async ({
  server,
  openApp,
}) => {
  const { competition, opponent } = await createSchoolMatch(server);
  await createMatch(server, await createTeam(server, competition, { name: 'Ironbark' }), opponent);
  const phone = await openApp(await createAdmin(server));
  await openCompetition(phone);

  await phone.tapButton('Ironbark');
  await phone.tapButton('Enter result');
  await phone.fillField('Ironbark goals', '8');
  await phone.fillField('Kingsford goals', '6');
  await phone.tapButton('Save result');
  await phone.tapTab('Ladder');

  await expect(phone.getControl('group', /^1.*Ironbark.*3 points/)).toBeVisible();
});
