import { describe, expect, test } from 'vitest';
import { createAdmin, createFamily } from '../factories/users.ts';
import { createMatch, createTeam, createTeamMember } from '../factories/water-polo.ts';
import { useTestServer } from '../support/test-server.ts';
import { arrangeScoring, createEvent } from './scoring-client.ts';

const server = useTestServer();

describe('finalising', () => {
  test('locks the score of the log', async () => {
    const { uploadEvents, finaliseMatch, getScoring } = await arrangeScoring(server);
    await uploadEvents([createEvent(), createEvent({ type: 'penalty_goal' })]);

    await finaliseMatch(2, 0);

    expect((await getScoring()).match).toMatchObject({ status: 'final', homeGoals: 2 });
  });

  test("is refused when the scorer's count differs from the log", async () => {
    const { uploadEvents, finaliseMatch } = await arrangeScoring(server);
    await uploadEvents([createEvent()]);

    const response = await finaliseMatch(0, 0);

    expect(response.body).toMatchObject({
      code: 'score_differs_from_log',
      values: { storedScore: '1–0' },
    });
  });

  test("sent twice notifies a member's parent once", async () => {
    const { uploadEvents, finaliseMatch, team } = await arrangeScoring(server);
    const { parent, child } = await createFamily(server);
    await createTeamMember(server, team, child);
    await uploadEvents([createEvent()]);

    await Promise.all([finaliseMatch(1, 0), finaliseMatch(1, 0)]);
    await server.runJobs();

    expect(server.pushGateway.listPushes(parent.id)).toMatchObject([
      { title: 'Result: 15A Girls v Kingsford', body: 'Wattle Bay 1, Kingsford 0.' },
    ]);
  });

  test('a level regular match is a draw under the school rules', async () => {
    const { uploadEvents, finaliseMatch, getScoring } = await arrangeScoring(server);
    await uploadEvents([]);

    await finaliseMatch(0, 0);

    expect((await getScoring()).match).toMatchObject({ status: 'final', shootoutWinnerId: null });
  });

  test('a level final needs a shoot-out', async () => {
    const { uploadEvents, finaliseMatch } = await arrangeScoring(server, { stage: 'final' });
    await uploadEvents([]);

    expect((await finaliseMatch(0, 0)).body.code).toBe('shootout_winner_required');
  });

  test('shoot-out goals decide the winner and do not change the score', async () => {
    const scoring = await arrangeScoring(server, { stage: 'final' });
    await scoring.uploadEvents([createEvent({ type: 'shootout_goal', side: 'away', period: 5 })]);

    await scoring.finaliseMatch(0, 0);

    expect((await scoring.getScoring()).match).toMatchObject({
      awayGoals: 0,
      shootoutWinnerId: scoring.opponent.id,
    });
  });

  test('a later event is stored and audited, and leaves the result locked', async () => {
    const { uploadEvents, finaliseMatch, getScoring } = await arrangeScoring(server);
    await uploadEvents([]);
    await finaliseMatch(0, 0);

    await uploadEvents([createEvent()]);

    expect(await getScoring()).toMatchObject({
      match: { status: 'final', homeGoals: 0 },
      events: [{ type: 'goal' }],
      corrections: [{ actorName: 'Sam Okafor' }],
    });
  });
});

describe('entering a result', () => {
  test('a played match needs both scores', async () => {
    const { enterResult } = await arrangeScoring(server);

    const response = await enterResult({ homeGoals: 4 });

    expect(response.body.errors).toMatchObject([{ field: 'awayGoals', code: 'required' }]);
  });

  test('a forfeit is 5–0 against the forfeiting team', async () => {
    const { enterResult, getScoring, opponent } = await arrangeScoring(server);

    await enterResult({ outcome: 'away_forfeit' });

    expect((await getScoring()).match).toMatchObject({
      status: 'forfeit',
      homeGoals: 5,
      awayGoals: 0,
      forfeitTeamId: opponent.id,
    });
  });

  test('a correction needs a reason', async () => {
    const { enterResult } = await arrangeScoring(server);
    await enterResult({ homeGoals: 4, awayGoals: 3 });

    const response = await enterResult({ homeGoals: 3, awayGoals: 4 });

    expect(response.body.errors).toMatchObject([{ field: 'reason' }]);
  });

  test('a correction records who and why', async () => {
    const { enterResult, getScoring } = await arrangeScoring(server);
    await enterResult({ homeGoals: 4, awayGoals: 3 });

    await enterResult({ homeGoals: 3, awayGoals: 4, reason: 'Sides swapped' });

    expect((await getScoring()).corrections).toMatchObject([
      {
        summary: 'Wattle Bay 4, Kingsford 3 became Wattle Bay 3, Kingsford 4',
        reason: 'Sides swapped',
        actorName: 'Sam Okafor',
      },
    ]);
  });

  test('a correction updates the standings', async () => {
    const { enterResult, coach, team, opponent } = await arrangeScoring(server);
    await enterResult({ homeGoals: 4, awayGoals: 3 });

    await enterResult({ homeGoals: 3, awayGoals: 4, reason: 'Sides swapped' });

    const { body } = await server.request(coach).get(`/teams/${team.id}`);
    expect(body.standings.rows[0]).toMatchObject({ team: { id: opponent.id }, points: 3 });
  });

  test('a result entered for the wrong match can be removed', async () => {
    const { enterResult, getScoring } = await arrangeScoring(server);
    await enterResult({ homeGoals: 4, awayGoals: 3 });

    await enterResult({ outcome: 'unplayed', reason: 'Wrong match' });

    expect((await getScoring()).match).toMatchObject({ status: 'scheduled', homeGoals: null });
  });

  test('an administrator enters the result of two other schools', async () => {
    const { competition, opponent } = await arrangeScoring(server);
    const otherTeam = await createTeam(server, competition, { name: 'Ironbark' });
    const match = await createMatch(server, opponent, otherTeam);
    const result = { outcome: 'played', homeGoals: 2, awayGoals: 6, shootoutWinner: null };

    const response = await server
      .request(await createAdmin(server))
      .put(`/matches/${match.id}/result`)
      .send({ ...result, reason: '' });

    expect(response.status).toBe(204);
  });
});
