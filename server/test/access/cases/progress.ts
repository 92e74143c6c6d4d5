import { createFamily } from '../../factories/users.ts';
import { CONFIRMED_USERS, type AccessCases } from '../access-case.ts';

export const progressCases: AccessCases = {
  'GET /children': { callers: CONFIRMED_USERS },
  'GET /children/{childId}/progress': {
    callers: CONFIRMED_USERS,
    ownership: {
      async arrange(server) {
        const { parent, child } = await createFamily(server);
        return { owner: parent, ids: { childId: child.id } };
      },
    },
  },
};
