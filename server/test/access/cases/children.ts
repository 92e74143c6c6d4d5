import { createFamily } from '../../factories/users.ts';
import { CONFIRMED_USERS, type AccessCases, type Ownership } from '../access-case.ts';

const childOwnership: Ownership = {
  async arrange(server) {
    const { parent, child } = await createFamily(server);
    return { owner: parent, ids: { childId: child.id } };
  },
};

export const childrenCases: AccessCases = {
  'POST /children': { callers: CONFIRMED_USERS },
  'GET /children/{childId}': { callers: CONFIRMED_USERS, ownership: childOwnership },
  'GET /children/{childId}/medical-notes': { callers: CONFIRMED_USERS, ownership: childOwnership },
  'PUT /children/{childId}': {
    callers: CONFIRMED_USERS,
    ownership: {
      ...childOwnership,
      createBody: () => ({
        firstName: 'Anika',
        lastName: 'Nair',
        dob: '2013-06-15',
        swimmingAbility: 'advanced',
      }),
    },
  },
  'DELETE /children/{childId}': { callers: CONFIRMED_USERS, ownership: childOwnership },
};
