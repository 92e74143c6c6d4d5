import { createFamily } from '../../factories/users.ts';
import { createSchoolMatch, createTeamMember } from '../../factories/water-polo.ts';
import {
  ADMINS,
  CONFIRMED_USERS,
  STAFF,
  type AccessCases,
  type Ownership,
} from '../access-case.ts';

const parentOfMember: Ownership = {
  async arrange(server) {
    const { team } = await createSchoolMatch(server);
    const { parent, child } = await createFamily(server);
    await createTeamMember(server, team, child);
    return { owner: parent, ids: { teamId: team.id } };
  },
};

export const waterPoloCases: AccessCases = {
  'GET /teams': { callers: STAFF },
  'GET /teams/{teamId}': { callers: CONFIRMED_USERS, ownership: parentOfMember },
  'GET /teams/{teamId}/statistics': { callers: CONFIRMED_USERS, ownership: parentOfMember },
  'GET /admin/rule-presets': { callers: ADMINS },
  'GET /admin/competitions': { callers: ADMINS },
  'POST /admin/competitions': { callers: ADMINS },
  'GET /admin/competitions/{competitionId}': { callers: ADMINS },
  'PUT /admin/competitions/{competitionId}': { callers: ADMINS },
  'GET /admin/competitions/{competitionId}/team-options': { callers: ADMINS },
  'POST /admin/competitions/{competitionId}/teams': { callers: ADMINS },
  'POST /admin/competitions/{competitionId}/matches': { callers: ADMINS },
  'POST /admin/competitions/{competitionId}/draw': { callers: ADMINS },
  'POST /admin/competitions/{competitionId}/draw/preview': { callers: ADMINS },
  'PUT /admin/teams/{teamId}': { callers: ADMINS },
  'DELETE /admin/teams/{teamId}': { callers: ADMINS },
  'POST /admin/competitions/{competitionId}/adjustments': { callers: ADMINS },
  'PUT /admin/matches/{matchId}': { callers: ADMINS },
  'DELETE /admin/matches/{matchId}': { callers: ADMINS },
  'GET /admin/venues': { callers: ADMINS },
  'POST /admin/venues': { callers: ADMINS },
  'PUT /admin/venues/{venueId}': { callers: ADMINS },
};
