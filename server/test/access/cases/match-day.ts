import { createPlayer, createStandDown } from '../../factories/match-day.ts';
import { createSchoolMatch } from '../../factories/water-polo.ts';
import type { TestServer } from '../../support/test-server.ts';
import { CONFIRMED_USERS, STAFF, type AccessCases, type Ownership } from '../access-case.ts';

async function arrangeMatch(server: TestServer) {
  const { coach, team, match } = await createSchoolMatch(server);
  const { parent, child } = await createPlayer(server, team);
  await createStandDown(server, child, '2027-01-31');
  return { coach, parent, ids: { teamId: team.id, matchId: match.id, childId: child.id } };
}

function createOwnership(role: 'coach' | 'parent', createBody?: Ownership['createBody']) {
  const arrange = async (server: TestServer) => {
    const records = await arrangeMatch(server);
    return { owner: records[role], ids: records.ids };
  };
  return { arrange, createBody };
}

function createCoachCase(createBody?: Ownership['createBody']) {
  return { callers: STAFF, ownership: createOwnership('coach', createBody) };
}

export const matchDayCases: AccessCases = {
  'GET /teams/{teamId}/members': createCoachCase(),
  'GET /teams/{teamId}/candidates': createCoachCase(),
  'POST /teams/{teamId}/members': createCoachCase(({ childId }) => ({ childIds: [childId] })),
  'DELETE /teams/{teamId}/members/{childId}': createCoachCase(),
  'GET /teams/{teamId}/members/{childId}/stand-down': createCoachCase(),
  'PUT /teams/{teamId}/members/{childId}/stand-down': createCoachCase(() => ({
    reason: 'injury',
    endDate: '2027-02-14',
  })),
  'DELETE /teams/{teamId}/members/{childId}/stand-down': createCoachCase(),
  'GET /matches/{matchId}': { callers: CONFIRMED_USERS, ownership: createOwnership('parent') },
  'PUT /matches/{matchId}/availability/{childId}': {
    callers: CONFIRMED_USERS,
    ownership: createOwnership('parent', () => ({ isAvailable: true })),
  },
  'GET /matches/{matchId}/teams/{teamId}/sheet': createCoachCase(),
  'POST /matches/{matchId}/teams/{teamId}/sheet/check': createCoachCase(() => ({ entries: [] })),
  'PUT /matches/{matchId}/teams/{teamId}/sheet': createCoachCase(() => ({
    entries: [],
    isPublished: false,
  })),
  'PUT /matches/{matchId}/teams/{teamId}/roll': createCoachCase(({ childId }) => ({
    marks: [{ childId, isPresent: true, markedAt: '2027-02-06T08:30:00+11:00' }],
  })),
};
