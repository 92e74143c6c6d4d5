import { createNotification } from '../../factories/news.ts';
import { createParent } from '../../factories/users.ts';
import { CONFIRMED_USERS, type AccessCases } from '../access-case.ts';

export const notificationsCases: AccessCases = {
  'GET /notifications': { callers: CONFIRMED_USERS },
  'GET /notifications/unread-count': { callers: CONFIRMED_USERS },
  'POST /notifications/read': { callers: CONFIRMED_USERS },
  'POST /notifications/{notificationId}/read': {
    callers: CONFIRMED_USERS,
    ownership: {
      async arrange(server) {
        const owner = await createParent(server);
        return { owner, ids: { notificationId: (await createNotification(server, owner)).id } };
      },
    },
  },
  'PUT /me/device': { callers: CONFIRMED_USERS },
};
