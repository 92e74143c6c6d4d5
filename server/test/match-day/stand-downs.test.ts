import { expect, test } from 'vitest';
import { createPlayer, createPublishedSheet, createStandDown } from '../factories/match-day.ts';
import { createAdmin } from '../factories/users.ts';
import { createSchoolMatch } from '../factories/water-polo.ts';
import { useTestServer } from '../support/test-server.ts';
import { buildEntry, getMatch, getSheetPath, listNotifications, putSheet } from './requests.ts';

const server = useTestServer();

const STAND_DOWN = { reason: 'concussion', note: 'Head knock at training', endDate: '2027-02-06' };

async function arrangeMember() {
  const schoolMatch = await createSchoolMatch(server);
  const player = await createPlayer(server, schoolMatch.team);
  const path = `/teams/${schoolMatch.team.id}/members/${player.child.id}/stand-down`;
  return { ...schoolMatch, ...player, path };
}

test('the stand-down request returns the reason', async () => {
  const { coach, path } = await arrangeMember();
  await server.request(coach).put(path).send(STAND_DOWN).expect(204);

  expect((await server.request(coach).get(path)).body).toEqual(STAND_DOWN);
});

test('no other response, notification or log line holds the reason', async () => {
  const member = await arrangeMember();
  const { coach, parent, team, match, path } = member;
  await server.request(coach).put(path).send(STAND_DOWN).expect(204);

  const output = JSON.stringify([
    (await server.request(coach).get(`/teams/${team.id}/members`).expect(200)).body,
    (await server.request(coach).get(getSheetPath(member)).expect(200)).body,
    await getMatch(server, coach, match),
    await getMatch(server, parent, match),
    await listNotifications(server, parent),
    server.logLines,
  ]);

  expect(output).not.toMatch(/concussion|head knock/i);
});

test('the parent is told the end date once', async () => {
  const { coach, parent, path } = await arrangeMember();

  await server.request(coach).put(path).send(STAND_DOWN).expect(204);
  await server.request(coach).put(path).send(STAND_DOWN).expect(204);

  expect(await listNotifications(server, parent)).toMatchObject([
    { body: "Anika can't be selected up to and including Sat 6 Feb." },
  ]);
});

test('an end date in the past is refused at its field', async () => {
  const { coach, path } = await arrangeMember();

  const response = await server
    .request(coach)
    .put(path)
    .send({ ...STAND_DOWN, endDate: '2027-01-24' });

  expect(response.body.errors).toMatchObject([
    { field: 'endDate', code: 'stand_down_end_in_past' },
  ]);
});

test('a stand-down takes the child off a sheet within its dates and tells the coach', async () => {
  const { coach, child, team, match, path } = await arrangeMember();
  await createPublishedSheet(server, match, team, [child]);

  await server
    .request(await createAdmin(server))
    .put(path)
    .send(STAND_DOWN)
    .expect(204);

  expect((await getMatch(server, coach, match)).squads[0].players[0].selection).toBeNull();
  expect(await listNotifications(server, coach)).toMatchObject([
    { title: "Anika Nair can't play" },
  ]);
});

test('a stand-down leaves a sheet after its end date unchanged', async () => {
  const { coach, child, team, match, path } = await arrangeMember();
  await createPublishedSheet(server, match, team, [child]);

  await server
    .request(coach)
    .put(path)
    .send({ ...STAND_DOWN, endDate: '2027-02-05' })
    .expect(204);

  expect((await getMatch(server, coach, match)).squads[0].players[0].selection.capNumber).toBe(1);
});

test('ending a stand-down makes the child selectable', async () => {
  const member = await arrangeMember();
  await createStandDown(server, member.child, '2027-03-01');

  await server.request(member.coach).delete(member.path).expect(204);

  expect((await putSheet(server, member, [buildEntry(member.child, 7)])).status).toBe(204);
});
