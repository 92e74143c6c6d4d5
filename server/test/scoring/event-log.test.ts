import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createFamily } from '../factories/users.ts';
import { createTeamMember } from '../factories/water-polo.ts';
import { useTestServer } from '../support/test-server.ts';
import { arrangeScoring, createEvent } from './scoring-client.ts';

const server = useTestServer();

describe('uploading events', () => {
  test('the first upload makes the match live', async () => {
    const { uploadEvents, getScoring } = await arrangeScoring(server);

    await uploadEvents([createEvent()]);

    expect((await getScoring()).match).toMatchObject({
      status: 'live',
      homeGoals: 1,
      awayGoals: 0,
    });
  });

  test('an upload sent twice at once stores each event once', async () => {
    const { uploadEvents, getScoring } = await arrangeScoring(server);
    const events = [createEvent(), createEvent({ side: 'away' })];

    await Promise.all([uploadEvents(events), uploadEvents(events)]);

    expect((await getScoring()).events).toEqual(events);
  });

  test('resending an event does not undo its deletion', async () => {
    const { uploadEvents, getScoring } = await arrangeScoring(server);
    const event = createEvent();
    await uploadEvents([{ ...event, revision: 2, isDeleted: true }]);

    await uploadEvents([event]);

    expect((await getScoring()).match.homeGoals).toBe(0);
  });

  test('the highest revision in one upload wins', async () => {
    const { uploadEvents, getScoring } = await arrangeScoring(server);
    const event = createEvent();

    await uploadEvents([{ ...event, revision: 2, capNumber: 9 }, event]);

    expect((await getScoring()).events).toMatchObject([{ capNumber: 9 }]);
  });

  test('events are ordered by sequence, not by the clock or by arrival', async () => {
    const { uploadEvents, getScoring } = await arrangeScoring(server);
    const events = [createEvent({ clockSeconds: 10 }), createEvent({ clockSeconds: 300 })];

    await uploadEvents(events.toReversed());

    expect((await getScoring()).events).toEqual(events);
  });

  test('a cancelled match takes no event', async () => {
    const { uploadEvents } = await arrangeScoring(server, { status: 'cancelled' });

    expect((await uploadEvents([createEvent()])).body.code).toBe('match_not_playable');
  });
});

describe('the scoring device', () => {
  test("another device's upload neither takes over nor moves the period", async () => {
    const { uploadEvents, getScoring, deviceId } = await arrangeScoring(server);
    await uploadEvents([], { currentPeriod: 2 });

    await uploadEvents([], { deviceId: randomUUID(), currentPeriod: 1 });

    expect(await getScoring()).toMatchObject({ scorer: { deviceId }, currentPeriod: 2 });
  });

  test('taking over keeps the period', async () => {
    const { uploadEvents, getScoring, coach, path } = await arrangeScoring(server);
    await uploadEvents([], { currentPeriod: 3 });
    const deviceId = randomUUID();

    await server.request(coach).put(`${path}/scorer`).send({ deviceId });

    expect(await getScoring()).toMatchObject({ scorer: { deviceId }, currentPeriod: 3 });
  });

  test("the previous device's unsent events arrive after a takeover", async () => {
    const { uploadEvents, getScoring, coach, path } = await arrangeScoring(server);
    await uploadEvents([createEvent()]);
    const deviceId = randomUUID();
    await server.request(coach).put(`${path}/scorer`).send({ deviceId });
    await uploadEvents([createEvent({ sequence: 2 })], { deviceId });

    await uploadEvents([createEvent({ sequence: 2 })]);

    expect((await getScoring()).match.homeGoals).toBe(3);
  });

  test('a match started by mistake returns to scheduled', async () => {
    const { uploadEvents, getScoring, coach, path } = await arrangeScoring(server);
    await uploadEvents([]);

    await server.request(coach).delete(`${path}/scorer`);

    expect(await getScoring()).toMatchObject({ match: { status: 'scheduled' }, scorer: null });
  });

  test('a match with events cannot return to scheduled', async () => {
    const { uploadEvents, coach, path } = await arrangeScoring(server);
    await uploadEvents([createEvent()]);

    const response = await server.request(coach).delete(`${path}/scorer`);

    expect(response.body.code).toBe('match_has_events');
  });
});

describe("a parent's view", () => {
  async function arrangeSheet(publishedAt) {
    const scoring = await arrangeScoring(server);
    const own = await createFamily(server);
    const other = await createFamily(server, { firstName: 'Billie', lastName: 'Tran' });
    await createTeamMember(server, scoring.team, own.child);
    const key = { matchId: scoring.match.id, teamId: scoring.team.id };
    await server.database
      .insertInto('teamSheets')
      .values({ ...key, publishedAt })
      .execute();
    await server.database
      .insertInto('teamSheetPlayers')
      .values([
        { ...key, capNumber: 3, childId: other.child.id },
        { ...key, capNumber: 7, childId: own.child.id },
      ])
      .execute();
    await scoring.uploadEvents([createEvent({ capNumber: 3 })]);
    return { body: await scoring.getScoring(own.parent), otherChild: other.child };
  }

  test("names the parent's own child", async () => {
    const { body } = await arrangeSheet(server.clock.getNow());

    expect(body.caps[1]).toMatchObject({ capNumber: 7, fullName: 'Anika Nair', isOwnChild: true });
  });

  test("holds no other child's name or ID", async () => {
    const { body, otherChild } = await arrangeSheet(server.clock.getNow());

    expect(JSON.stringify(body)).not.toMatch(new RegExp(`Billie|Tran|${otherChild.id}`));
  });

  test('holds no cap of a draft sheet', async () => {
    const { body } = await arrangeSheet(null);

    expect(body.caps).toEqual([]);
  });
});
