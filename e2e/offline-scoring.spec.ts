import { createSchoolMatch } from '../server/test/factories/water-polo.ts';
import { expect, test } from './support/fixtures.ts';
import { finaliseMatch, openKingsfordMatch, recordEvent } from './support/scoring.ts';

test('a match scored offline across a restart, and uploaded twice, has each event once', async ({
  server,
  openApp,
}) => {
  const { coach, match } = await createSchoolMatch(server);
  const phone = await openApp(coach);
  const scoringResponse = phone.page.waitForResponse(`**/matches/${match.id}/scoring`);
  await openKingsfordMatch(phone);
  await scoringResponse;
  await phone.goOffline();

  await test.step('score, undo and restart', async () => {
    await phone.tapButton('Score match');
    await phone.tapButton('Start the match');
    await recordEvent(phone, 'White 7', 'Goal');
    await recordEvent(phone, 'Blue 4', 'Exclusion');
    await recordEvent(phone, 'Blue 9', 'Goal');
    await phone.tapButton('Undo');
    await phone.restart();
  });

  await test.step('score again and edit an earlier event', async () => {
    await openKingsfordMatch(phone);
    await phone.tapButton('Open scoring');
    await recordEvent(phone, 'Blue 2', 'Penalty goal');
    await phone.tapButton('Match log');
    await phone.tapButton(/Exclusion/);
    await phone.selectOption('Cap', 'Cap 5');
    await phone.tapButton('Save event');
    await phone.tapButton('Back');
  });

  await test.step('reconnect, with every upload delivered twice', async () => {
    await phone.goOnline();
    await phone.page.route(`**/matches/${match.id}/events`, async (route) => {
      await route.fetch();
      await route.continue();
    });
    await expect(phone.getText('Live for families')).toBeVisible();
  });

  const events = await server.database
    .selectFrom('matchEvents')
    .select(['side', 'capNumber', 'type'])
    .where('isDeleted', '=', false)
    .orderBy('sequence')
    .execute();
  expect(events).toEqual([
    { side: 'home', capNumber: 7, type: 'goal' },
    { side: 'away', capNumber: 5, type: 'exclusion' },
    { side: 'away', capNumber: 2, type: 'penalty_goal' },
  ]);
});

test('a match that was never opened is scored and finalised offline', async ({
  server,
  openApp,
}) => {
  const { coach, match } = await createSchoolMatch(server);
  const phone = await openApp(coach);
  await expect.poll(() => phone.readAsyncStorage()).toContain('personalFoulLimit');
  await phone.goOffline();

  await openKingsfordMatch(phone);
  await phone.tapButton('Score match');
  await phone.tapButton('Start the match');
  await recordEvent(phone, 'White 7', 'Goal');
  await finaliseMatch(phone);

  await expect(phone.getText('Wattle Bay won by 1')).toBeVisible();
  await expect(phone.getText('6 changes will send')).toBeVisible();
  await expect(phone.getButton('Correct the result')).toBeVisible();
  await expect(phone.getButton('Open scoring')).toBeHidden();
  await phone.tapButton('Back');
  await expect(phone.getButton(/v Kingsford.*1–0 Won/)).toBeVisible();

  await phone.goOnline();
  await expect
    .poll(() => server.database.selectFrom('matches').selectAll().execute())
    .toMatchObject([{ id: match.id, status: 'final', homeGoals: 1, awayGoals: 0 }]);
});

test('14 caps a side and the event buttons fit a 320-wide phone', async ({ server, openApp }) => {
  const { coach } = await createSchoolMatch(server);
  await server.database.updateTable('competitions').set({ sheetPlayerLimit: 14 }).execute();
  const phone = await openApp(coach);
  await phone.page.setViewportSize({ width: 320, height: 568 });
  await openKingsfordMatch(phone);
  await phone.tapButton('Score match');
  await phone.tapButton('Start the match');

  await phone.tapButton('White 2');

  const lastCapBox = (await phone.getButton('Blue 14').boundingBox())!;
  const panelTitleBox = (await phone.getText('White 2', { exact: true }).boundingBox())!;
  expect(Math.min(lastCapBox.width, lastCapBox.height)).toBeGreaterThanOrEqual(44);
  expect(lastCapBox.x + lastCapBox.width).toBeLessThanOrEqual(320);
  expect(lastCapBox.y + lastCapBox.height).toBeLessThanOrEqual(panelTitleBox.y);
});

test('going back closes the event panel and stays on Scoring', async ({ server, openApp }) => {
  const { coach } = await createSchoolMatch(server);
  const phone = await openApp(coach);
  await openKingsfordMatch(phone);
  await phone.tapButton('Score match');
  await phone.tapButton('Start the match');
  await phone.tapButton('White 7');

  await phone.tapButton('Back');

  await expect(phone.getButton('Goal')).toBeHidden();
  await expect(phone.getButton('White 7')).toBeVisible();
});
