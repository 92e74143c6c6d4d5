import { createPlayer, createPublishedSheet } from '../../server/test/factories/match-day.ts';
import { createSchoolMatch } from '../../server/test/factories/water-polo.ts';
import { expect, test } from '../support/fixtures.ts';
import { openKingsfordMatch, recordEvent } from '../support/scoring.ts';

const FIRST_NAMES = 'Elif Billie Chloe Dani Freya Grace Anika Hana Isla Jade Kira Lucy Mia'.split(
  ' ',
);

test('scoring', async ({ server, openApp }) => {
  server.clock.setNow(new Date('2027-02-06T09:00:00+11:00'));
  const { coach, team, match } = await createSchoolMatch(server, { stage: 'final' });
  const players = [];
  for (const firstName of FIRST_NAMES)
    players.push(await createPlayer(server, team, { firstName }));
  await createPublishedSheet(
    server,
    match,
    team,
    players.map((player) => player.child),
  );
  const phone = await openApp(coach);
  await openKingsfordMatch(phone);

  await phone.tapButton('Score match');
  await phone.captureScreen('scoring-start');
  await phone.tapButton('Start the match');
  await phone.tapButton('Start the clock');
  await recordEvent(phone, 'White 7', 'Goal');
  await recordEvent(phone, 'Blue 3', 'Penalty goal');
  for (const cap of ['Blue 9', 'Blue 9', 'Blue 9', 'White 2', 'Blue 4', 'Blue 4']) {
    await recordEvent(phone, cap, 'Exclusion');
  }
  await phone.captureScreen('scoring-pad');
  await phone.tapButton('White 7');
  await phone.captureScreen('scoring-cap-selected');
  await phone.tapButton('More');
  await phone.captureScreen('scoring-all-events');
  await phone.tapButton('Assist');
  await phone.tapButton('Blue bench');
  await phone.captureScreen('scoring-bench-selected');
  await phone.tapButton('Close');

  await phone.tapButton('Match log');
  await phone.captureScreen('scoring-log');
  await phone.tapButton(/Goal, Anika/);
  await phone.captureScreen('scoring-edit-event');
  await phone.tapButton('Close');
  await phone.tapButton('Add an event');
  await phone.captureScreen('scoring-add-event');
  await phone.tapButton('Close');
  await phone.tapButton('Back');

  const otherPhone = await openApp(coach);
  await openKingsfordMatch(otherPhone);
  await otherPhone.tapButton('Open scoring');
  await otherPhone.captureScreen('scoring-takeover');

  await phone.goOffline();
  for (const period of [1, 2, 3, 4]) {
    await phone.tapButton(`End Q${period}`);
    await phone.tapButton(/^Start the (?!clock)/);
  }
  await recordEvent(phone, 'White 7', 'Shoot-out goal');
  await phone.tapButton('Blue 2');
  await phone.captureScreen('scoring-shootout-offline');
  await phone.tapButton('Shoot-out miss');
  await phone.tapButton('Full time');
  await phone.captureScreen('scoring-finalise');
  await phone.tapButton('Finalise');
  await expect(phone.getText('Wattle Bay won the shoot-out 1–0')).toBeVisible();
  await phone.captureScreen('scoring-result-offline');
  await phone.goOnline();
  await expect(phone.getText('will send when you reconnect')).toBeHidden();
  await expect
    .poll(() => server.database.selectFrom('matches').select('status').execute())
    .toEqual([{ status: 'final' }]);
  await phone.captureScreen('scoring-result');

  await phone.tapButton('Correct the result');
  await phone.fillField('Kingsford goals', '2');
  await phone.tapButton('Save result');
  await expect(phone.getText('Say why the result is changing.')).toBeVisible();
  await phone.captureScreen('scoring-correction');
  await phone.fillField('Reason', 'The table missed a goal');
  await phone.tapButton('Save result');
  await expect(phone.getText('The events add up to 1–1')).toBeVisible();
  await phone.captureScreen('scoring-result-corrected');
  await phone.tapButton('Correct the match log');
  await phone.captureScreen('scoring-log-locked');
});

test('an early start without a team sheet, with a long team name', async ({ server, openApp }) => {
  const { coach, opponent } = await createSchoolMatch(server);
  await server.database
    .updateTable('teams')
    .set({ name: 'Kingsford Southern Highlands College' })
    .where('id', '=', opponent.id)
    .execute();
  const phone = await openApp(coach);
  await openKingsfordMatch(phone);

  await phone.tapButton('Enter result');
  await phone.fillField('Wattle Bay goals', '12');
  await phone.captureScreen('scoring-result-entry-long-name');
  await phone.fillField('Wattle Bay goals', '');
  await phone.tapButton('Back');

  await phone.tapButton('Score match');
  await phone.captureScreen('scoring-start-warnings');
  await phone.tapButton('Start the match');
  await phone.captureScreen('scoring-pad-long-name');
  await phone.tapButton('Match log');
  await phone.captureScreen('scoring-log-empty');
  await phone.tapButton('Back');
  await phone.tapButton('Back');
  await expect(phone.getButton('Open scoring')).toBeVisible();
  await phone.captureScreen('scoring-live-long-name');
});
