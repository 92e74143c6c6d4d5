import { createFamily } from '../../factories/users.ts';
import { CONFIRMED_USERS, type AccessCases, type Ownership } from '../access-case.ts';

const childFilter: Ownership = {
  async arrange(server) {
    const { parent, child } = await createFamily(server);
    return { owner: parent, ids: { childId: child.id } };
  },
  createQuery: ({ childId }) => ({ childId }),
};

export const catalogueCases: AccessCases = {
  'GET /programs': { callers: CONFIRMED_USERS },
  'GET /classes': { callers: CONFIRMED_USERS, ownership: childFilter },
  'GET /classes/{classId}': { callers: CONFIRMED_USERS, ownership: 'shared' },
  'GET /camps': { callers: CONFIRMED_USERS, ownership: childFilter },
  'GET /camps/{campId}': { callers: CONFIRMED_USERS, ownership: 'shared' },
};
