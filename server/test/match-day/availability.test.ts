import { describe, expect, test } from 'vitest';
import { loadContext } from '../../src/context.ts';
import { replyReminderScan } from '../../src/modules/match-day/reply-reminder-scan.ts';
import { createPlayer, createPublishedSheet, createStandDown } from '../factories/match-day.ts';
import { createSchoolMatch } from '../factories/water-polo.ts';
import { useTestServer } from '../support/test-server.ts';
import { getMatch, listNotifications, putAvailability } from './requests.ts';

const server = useTestServer();

const WITH_BUS = { busDepartsAt: new Date('2027-02-06T07:45:00+11:00') };

async function arrangePlayer(matchOverrides = {}) {
  const schoolMatch = await createSchoolMatch(server, matchOverrides);
  const player = await createPlayer(server, schoolMatch.team);
  const sendReply = (body) => putAvailability(server, schoolMatch.match, player, body);
  return { ...schoolMatch, ...player, sendReply };
}

describe('replies', () => {
  test('the coach sees a reply with its reason', async () => {
    const { coach, match, sendReply } = await arrangePlayer();

    await sendReply({ isAvailable: false, reason: 'Family wedding' }).expect(200);

    expect((await getMatch(server, coach, match)).squads[0].players[0].availability).toEqual({
      isAvailable: false,
      reason: 'Family wedding',
      takesBus: false,
    });
  });

  test('a reply without takesBus keeps the bus booking', async () => {
    const { sendReply } = await arrangePlayer(WITH_BUS);
    await sendReply({ isAvailable: true, takesBus: true }).expect(200);

    expect((await sendReply({ isAvailable: true })).body.takesBus).toBe(true);
  });

  test('becoming unavailable cancels the bus booking', async () => {
    const { sendReply } = await arrangePlayer(WITH_BUS);
    await sendReply({ isAvailable: true, takesBus: true }).expect(200);

    expect((await sendReply({ isAvailable: false })).body.takesBus).toBe(false);
  });

  test('becoming available clears the reason', async () => {
    const { sendReply } = await arrangePlayer();
    await sendReply({ isAvailable: false, reason: 'Family wedding' }).expect(200);

    expect((await sendReply({ isAvailable: true })).body.reason).toBeNull();
  });

  test('a match without a bus refuses a booking', async () => {
    const { sendReply } = await arrangePlayer();

    const response = await sendReply({ isAvailable: true, takesBus: true });

    expect(response.body.code).toBe('match_has_no_bus');
  });

  test('a booking lapses when the bus is removed from the match', async () => {
    const { parent, match, sendReply } = await arrangePlayer(WITH_BUS);
    await sendReply({ isAvailable: true, takesBus: true }).expect(200);

    await server.database.updateTable('matches').set({ busDepartsAt: null }).execute();

    expect((await getMatch(server, parent, match)).children[0].availability.takesBus).toBe(false);
  });

  test('replies close at the start time', async () => {
    const { sendReply } = await arrangePlayer();
    server.clock.setVenueTime('2027-02-06', '09:00');

    expect((await sendReply({ isAvailable: true })).body.code).toBe('match_replies_closed');
  });

  test.each(['postponed', 'cancelled', 'live'])('a %s match takes no reply', async (status) => {
    const { sendReply } = await arrangePlayer({ status });

    expect((await sendReply({ isAvailable: true })).body.code).toBe('match_replies_closed');
  });

  test("a parent cannot reply for a teammate's child", async () => {
    const { parent, team, match } = await arrangePlayer();
    const { child } = await createPlayer(server, team);

    const response = await putAvailability(
      server,
      match,
      { parent, child },
      { isAvailable: false },
    );

    expect(response.status).toBe(404);
  });

  test('the coach is told once when a selected child becomes unavailable', async () => {
    const { coach, child, team, match, sendReply } = await arrangePlayer();
    await createPublishedSheet(server, match, team, [child]);

    await sendReply({ isAvailable: false }).expect(200);
    await sendReply({ isAvailable: false, reason: 'Sick' }).expect(200);

    expect(await listNotifications(server, coach)).toMatchObject([
      { title: "Anika Nair can't play", subjectId: match.id },
    ]);
  });
});

describe('the reminder', () => {
  async function runScanAt(date, time) {
    server.clock.setVenueTime(date, time);
    await replyReminderScan.run(await loadContext(server.dependencies));
  }

  test('is not sent earlier than 48 hours before the match', async () => {
    const { parent } = await arrangePlayer();

    await runScanAt('2027-02-04', '08:59');

    expect(await listNotifications(server, parent)).toEqual([]);
  });

  test('is sent once, 48 hours before the match', async () => {
    const { parent, match } = await arrangePlayer();

    await runScanAt('2027-02-04', '09:00');
    await runScanAt('2027-02-05', '09:00');

    expect(await listNotifications(server, parent)).toEqual([
      {
        title: 'Can Anika play?',
        body: '15A Girls v Kingsford, Sat 6 Feb, 9:00 am. Please let the coach know.',
        subjectType: 'match',
        subjectId: match.id,
      },
    ]);
  });

  test('is sent once by two concurrent scans', async () => {
    const { parent } = await arrangePlayer();

    await Promise.all([runScanAt('2027-02-05', '09:00'), runScanAt('2027-02-05', '09:00')]);

    expect(await listNotifications(server, parent)).toHaveLength(1);
  });

  test('is sent again after the match moves', async () => {
    const { parent } = await arrangePlayer();
    await runScanAt('2027-02-05', '09:00');
    const startsAt = new Date('2027-02-13T09:00:00+11:00');
    await server.database.updateTable('matches').set({ startsAt }).execute();

    await runScanAt('2027-02-12', '09:00');

    expect(await listNotifications(server, parent)).toHaveLength(2);
  });

  test('skips a parent who has replied', async () => {
    const { parent, sendReply } = await arrangePlayer();
    await sendReply({ isAvailable: false }).expect(200);

    await runScanAt('2027-02-05', '09:00');

    expect(await listNotifications(server, parent)).toEqual([]);
  });

  test('skips a stood-down child', async () => {
    const { parent, child } = await arrangePlayer();
    await createStandDown(server, child, '2027-02-06');

    await runScanAt('2027-02-05', '09:00');

    expect(await listNotifications(server, parent)).toEqual([]);
  });

  test('skips a postponed match', async () => {
    const { parent } = await arrangePlayer({ status: 'postponed' });

    await runScanAt('2027-02-05', '09:00');

    expect(await listNotifications(server, parent)).toEqual([]);
  });
});
