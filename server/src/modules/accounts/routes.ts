import { ALL_ACCOUNTS, defineRoute } from '../../http/route.ts';
import { getProfile } from './get-profile.ts';
import { profileSchema } from './schemas.ts';

export const accountRoutes = [
  defineRoute({
    method: 'get',
    path: '/me',
    summary: "Get the signed-in user's profile",
    roles: ALL_ACCOUNTS,
    response: profileSchema,
    handle: getProfile,
  }),
];
