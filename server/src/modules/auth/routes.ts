import { ALL_ACCOUNTS, defineRoute } from '../../http/route.ts';
import { noContentSchema } from '../../http/schemas.ts';
import { revokeToken } from './tokens.ts';

export const authRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/signout',
    summary: "Revoke the request's token and unregister its device",
    roles: ALL_ACCOUNTS,
    response: noContentSchema,
    handle: ({ database, user }) => revokeToken(database, user.tokenHash),
  }),
];
