import { beforeEach, expect, test } from 'vitest';
import { createClass, createProgram } from '../factories/catalogue.ts';
import { createAdmin, createCoach, createFamily, createParent } from '../factories/users.ts';
import {
  createCompetition,
  createSchoolMatch,
  createTeam,
  createTeamMember,
} from '../factories/water-polo.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

let request;

beforeEach(async () => {
  request = server.request(await createAdmin(server));
});

const getCompetition = async ({ id }) => (await request.get(`/admin/competitions/${id}`)).body;

async function postSchoolTeam(squadOverrides) {
  const competition = await createCompetition(server);
  const squad = {
    squadName: '15A Girls',
    coachId: (await createCoach(server)).id,
    classIds: [(await createClass(server)).id],
    ...squadOverrides,
  };
  const response = await request
    .post(`/admin/competitions/${competition.id}/teams`)
    .send({ name: 'Wattle Bay', isSchoolTeam: true, ...squad });
  return { competition, squad, response };
}

test('a school team has its coach and training classes', async () => {
  const { competition, squad } = await postSchoolTeam();

  expect((await getCompetition(competition)).teams).toMatchObject([
    { squadName: '15A Girls', coachName: 'Sam Okafor', classIds: squad.classIds },
  ]);
});

test('a parent cannot be the coach', async () => {
  const { response } = await postSchoolTeam({ coachId: (await createParent(server)).id });

  expect(response.body.errors).toMatchObject([{ field: 'coachId' }]);
});

test('a swimming class cannot be a training class', async () => {
  const program = await createProgram(server, { discipline: 'swimming' });
  const swimmingClass = await createClass(server, { programId: program.id });

  const { response } = await postSchoolTeam({ classIds: [swimmingClass.id] });

  expect(response.body.errors).toMatchObject([{ field: 'classIds' }]);
});

test('the options are water polo classes', async () => {
  const competition = await createCompetition(server);
  const program = await createProgram(server, { discipline: 'swimming' });
  const { coachId } = await createClass(server);
  await createClass(server, { name: 'Dolphins', programId: program.id, coachId });

  const { body } = await request.get(`/admin/competitions/${competition.id}/team-options`);

  expect(body).toMatchObject({ classes: [{ name: '15A Girls squad' }], hasMore: false });
});

test('a search of the options keeps the classes that a team already trains in', async () => {
  const competition = await createCompetition(server);
  const { id, coachId } = await createClass(server, { name: 'Seniors' });
  await createClass(server, { name: 'Juniors' });
  await createClass(server, { name: 'Minis' });
  await request
    .post(`/admin/competitions/${competition.id}/teams`)
    .send({ name: 'Wattle Bay', isSchoolTeam: true, squadName: '15A', coachId, classIds: [id] });

  const { body } = await request
    .get(`/admin/competitions/${competition.id}/team-options`)
    .query({ search: 'jun' });

  expect(body.classes).toMatchObject([{ name: 'Seniors' }, { name: 'Juniors' }]);
});

test('a name is unique in its competition, whatever its case', async () => {
  const { competition } = await createSchoolMatch(server);

  const { body } = await request
    .post(`/admin/competitions/${competition.id}/teams`)
    .send({ name: 'KINGSFORD', isSchoolTeam: false });

  expect(body.errors).toMatchObject([{ field: 'name', code: 'team_name_taken' }]);
});

test('a team with members cannot become an opponent', async () => {
  const { team } = await createSchoolMatch(server);
  await createTeamMember(server, team, (await createFamily(server)).child);

  const { body } = await request
    .put(`/admin/teams/${team.id}`)
    .send({ name: team.name, isSchoolTeam: false });

  expect(body.code).toBe('team_has_members');
});

test('a team in the draw cannot be deleted', async () => {
  const { opponent } = await createSchoolMatch(server);

  expect((await request.delete(`/admin/teams/${opponent.id}`)).body.code).toBe('team_has_matches');
});

test('a team without matches can be deleted', async () => {
  const competition = await createCompetition(server);
  const team = await createTeam(server, competition);

  await request.delete(`/admin/teams/${team.id}`).expect(204);

  expect((await getCompetition(competition)).teams).toEqual([]);
});
