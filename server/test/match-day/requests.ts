import { loadContext } from '../../src/context.ts';
import { listNextMatches } from '../../src/modules/match-day/list-next-matches.ts';
import { nextMatchSchema } from '../../src/modules/match-day/match-schemas.ts';
import type { TestUser } from '../factories/users.ts';
import type { TestServer } from '../support/test-server.ts';

interface Identified {
  id: string;
}

interface SchoolMatch {
  coach: TestUser;
  team: Identified;
  match: Identified;
}

export function buildEntry(child: Identified, capNumber: number, overrides = {}) {
  return { childId: child.id, capNumber, isGoalkeeper: false, isCaptain: false, ...overrides };
}

export function getSheetPath({ match, team }: SchoolMatch): string {
  return `/matches/${match.id}/teams/${team.id}/sheet`;
}

export function putSheet(
  server: TestServer,
  schoolMatch: SchoolMatch,
  entries: object[],
  isPublished = true,
) {
  return server
    .request(schoolMatch.coach)
    .put(getSheetPath(schoolMatch))
    .send({ entries, isPublished });
}

export function putAvailability(
  server: TestServer,
  match: Identified,
  { parent, child }: { parent: TestUser; child: Identified },
  body: object,
) {
  return server.request(parent).put(`/matches/${match.id}/availability/${child.id}`).send(body);
}

export async function getMatch(server: TestServer, user: TestUser, match: Identified) {
  return (await server.request(user).get(`/matches/${match.id}`).expect(200)).body;
}

export async function getNextMatches(server: TestServer, parent: TestUser) {
  const user = { id: parent.id, role: parent.role, isEmailConfirmed: true, tokenHash: '' };
  const matches = await listNextMatches({ ...(await loadContext(server.dependencies)), user });
  return nextMatchSchema.array().parse(matches);
}

export function listNotifications(server: TestServer, user: Identified) {
  return server.database
    .selectFrom('notifications')
    .select(['title', 'body', 'subjectType', 'subjectId'])
    .where('userId', '=', user.id)
    .orderBy('sequence')
    .execute();
}
