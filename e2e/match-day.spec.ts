import { createPlayer } from '../server/test/factories/match-day.ts';
import { createSchoolMatch } from '../server/test/factories/water-polo.ts';
import { expect, test } from './support/fixtures.ts';
import type { Phone } from './support/phone.ts';
import { finaliseMatch, openKingsfordMatch, recordEvent } from './support/scoring.ts';

async function expectScore(phone: Phone, home: number, away: number): Promise<void> {
  await expect(phone.getControl('group', `Wattle Bay ${home}`)).toBeVisible({ timeout: 10_000 });
  await expect(phone.getControl('group', `Kingsford ${away}`)).toBeVisible({ timeout: 10_000 });
}

async function expectStatistic(phone: Phone, label: string, value: number): Promise<void> {
  const statistic = phone.getText(label, { exact: true }).locator('..');
  await expect(statistic).toHaveText(`${value}${label}`);
}

test('a match goes from the reply to the ladder', async ({ server, openApp }) => {
  test.slow();
  const { coach, team, match } = await createSchoolMatch(server);
  const { parent } = await createPlayer(server, team);
  await createPlayer(server, team, { firstName: 'Billie', lastName: 'Tran' });
  const parentPhone = await openApp(parent);
  const coachPhone = await openApp(coach);

  await test.step('the parent replies with one tap', async () => {
    await parentPhone.tapButton('Can play');
    await expect(parentPhone.getText('Anika can play')).toBeVisible();
  });

  await test.step('the coach sees the reply and publishes the sheet', async () => {
    await openKingsfordMatch(coachPhone);
    await expectStatistic(coachPhone, 'No reply', 1);
    await coachPhone.tapButton('Team sheet');
    await coachPhone.tapButton('Select Anika Nair');
    await coachPhone.tapButton('Select Billie Tran');
    await coachPhone.tapButton('Publish');
    await coachPhone.tapButton('Publish anyway');
    await expect(coachPhone.getButton(/Team sheet.*Published/)).toBeVisible();
  });

  await test.step('the parent is told the cap number', async () => {
    await expect(parentPhone.getSystemBanner()).toContainText('Anika is selected');
    await parentPhone.tapButton('Anika v Kingsford');
    await expect(parentPhone.getText('White cap 2')).toBeVisible();
  });

  await test.step('the coach scores, and the parent follows', async () => {
    await coachPhone.tapButton('Score match');
    await coachPhone.tapButton('Start the match');
    await recordEvent(coachPhone, 'White 2', 'Goal');
    await recordEvent(coachPhone, 'Blue 4', 'Penalty goal');
    await recordEvent(coachPhone, 'Blue 5', 'Exclusion');
    await recordEvent(coachPhone, 'White 2', 'Extra player');
    await recordEvent(coachPhone, 'Blue 4', 'Goal');
    await coachPhone.tapButton('Undo');
    await recordEvent(coachPhone, 'White 3', 'Goal');

    await expectScore(coachPhone, 3, 1);
    await expectScore(parentPhone, 3, 1);
    expect(await parentPhone.readAsyncStorage()).not.toContain('Billie');
  });

  await test.step("the server's count agrees with the app's score", async () => {
    const response = await fetch(`${server.url}/matches/${match.id}`, {
      headers: { Authorization: `Bearer ${parent.token}` },
    });
    expect(await response.json()).toMatchObject({ status: 'live', homeGoals: 3, awayGoals: 1 });
  });

  await test.step('the coach finalises', async () => {
    await finaliseMatch(coachPhone);
    await expect(parentPhone.getText('Wattle Bay won by 2')).toBeVisible({ timeout: 10_000 });
  });

  await test.step("the ladder and the child's season include the match", async () => {
    await parentPhone.tapButton(/Fixtures and ladder/);
    await expect(parentPhone.getText('1st of 2')).toBeVisible();
    await expectStatistic(parentPhone, 'Points', 3);
    await expectStatistic(parentPhone, 'Goals for', 3);
    await parentPhone.tapTab('Anika');
    await expect(parentPhone.getText('1 match played')).toBeVisible();
    await expectStatistic(parentPhone, 'Goals', 2);
  });
});

test('a roll marked offline survives a restart and reaches the server', async ({
  server,
  openApp,
}) => {
  const startsAt = new Date('2027-01-25T15:00:00+11:00');
  const { coach, team } = await createSchoolMatch(server, { startsAt, arrivesAt: null });
  const { child } = await createPlayer(server, team);
  const phone = await openApp(coach);
  await openKingsfordMatch(phone);
  await phone.tapButton('Roll');

  await phone.goOffline();
  await phone.tapButton('Mark all present');
  await expect(phone.getText('1 mark will send when you reconnect')).toBeVisible();
  await phone.restart();
  await phone.goOnline();

  await expect
    .poll(() => server.database.selectFrom('matchAttendance').selectAll().execute())
    .toMatchObject([{ childId: child.id, isPresent: true }]);
});

test("a stand-down blocks selection, and its reason stays off the phone's storage", async ({
  server,
  openApp,
}) => {
  const { coach, team } = await createSchoolMatch(server);
  await createPlayer(server, team);
  const phone = await openApp(coach);
  await openKingsfordMatch(phone);
  await phone.tapButton('Players');
  await phone.tapButton('Anika Nair');

  await phone.tapButton('Stand down');
  await phone.selectOption('Reason', 'Concussion');
  await phone.pickDateOrTime('Last day out', '2027-02-14');
  await phone.fillField('Note', 'Head knock at training');
  await phone.tapButton('Save stand-down');
  await phone.tapButton('Change stand-down');
  await expect(phone.getControl('textbox', 'Note')).toHaveValue('Head knock at training');
  await phone.restart();

  expect(await phone.readAsyncStorage()).not.toMatch(/concussion|head knock/i);
  await openKingsfordMatch(phone);
  await phone.tapButton('Team sheet');
  await expect(phone.getButton('Select Anika Nair')).toBeDisabled();
});
