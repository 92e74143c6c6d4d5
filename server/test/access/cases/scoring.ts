import { randomUUID } from 'node:crypto';
import { createFamily } from '../../factories/users.ts';
import { createSchoolMatch, createTeamMember } from '../../factories/water-polo.ts';
import { CONFIRMED_USERS, STAFF, type AccessCases, type Ownership } from '../access-case.ts';

function createCoachOwnership(body?: object): Ownership {
  return {
    async arrange(server) {
      const { coach, match } = await createSchoolMatch(server);
      return { owner: coach, ids: { matchId: match.id } };
    },
    createBody: body && (() => body),
  };
}

const deviceId = randomUUID();
const score = { homeGoals: 1, awayGoals: 0 };

export const scoringCases: AccessCases = {
  'GET /matches/{matchId}/scoring': {
    callers: CONFIRMED_USERS,
    ownership: {
      async arrange(server) {
        const { team, match } = await createSchoolMatch(server);
        const { parent, child } = await createFamily(server);
        await createTeamMember(server, team, child);
        return { owner: parent, ids: { matchId: match.id } };
      },
    },
  },
  'PUT /matches/{matchId}/events': {
    callers: STAFF,
    ownership: createCoachOwnership({ deviceId, currentPeriod: 1, events: [] }),
  },
  'PUT /matches/{matchId}/scorer': {
    callers: STAFF,
    ownership: createCoachOwnership({ deviceId }),
  },
  'DELETE /matches/{matchId}/scorer': { callers: STAFF, ownership: createCoachOwnership() },
  'POST /matches/{matchId}/finalise': { callers: STAFF, ownership: createCoachOwnership(score) },
  'PUT /matches/{matchId}/result': {
    callers: STAFF,
    ownership: createCoachOwnership({
      outcome: 'played',
      ...score,
      shootoutWinner: null,
      reason: '',
    }),
  },
};
