import { createClass } from '../../factories/catalogue.ts';
import { createCoach } from '../../factories/users.ts';
import type { TestServer } from '../../support/test-server.ts';
import { STAFF, type AccessCases, type RecordIds } from '../access-case.ts';

async function arrange(server: TestServer) {
  const owner = await createCoach(server);
  return { owner, ids: { classId: (await createClass(server, { coachId: owner.id })).id } };
}

const createAudience = (ids: RecordIds) => ({ audienceType: 'class', audienceId: ids.classId });

export const noticesCases: AccessCases = {
  'GET /notices/groups': { callers: STAFF },
  'GET /notices/audience': { callers: STAFF, ownership: { arrange, createQuery: createAudience } },
  'POST /notices': {
    callers: STAFF,
    ownership: {
      arrange,
      createBody: (ids) => ({ ...createAudience(ids), title: 'Caps', body: 'Bring both.' }),
    },
  },
};
