import { ALL_ACCOUNTS, ALL_ROLES, defineRoute } from '../../http/route.ts';
import { noContentSchema } from '../../http/schemas.ts';
import { deleteAccount } from './delete-account.ts';
import { getEmergencyContact, getProfile } from './get-profile.ts';
import {
  emergencyContactSchema,
  notifyPrefsInputSchema,
  profileInputSchema,
  profileSchema,
} from './schemas.ts';
import { updateNotifyPrefs, updateProfile } from './update-profile.ts';

export const accountRoutes = [
  defineRoute({
    method: 'get',
    path: '/me',
    summary: "Get the signed-in user's profile",
    roles: ALL_ACCOUNTS,
    response: profileSchema,
    handle: getProfile,
  }),
  defineRoute({
    method: 'put',
    path: '/me',
    summary: "Save the signed-in user's name, mobile and emergency contact",
    roles: ALL_ROLES,
    body: profileInputSchema,
    response: profileSchema,
    handle: (context, { body }) => updateProfile(context, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/me',
    summary: "Delete the signed-in user's account and erase their family",
    roles: ALL_ACCOUNTS,
    response: noContentSchema,
    handle: deleteAccount,
  }),
  defineRoute({
    method: 'get',
    path: '/me/emergency-contact',
    summary: "Get the signed-in user's emergency contact",
    roles: ALL_ROLES,
    response: emergencyContactSchema,
    handle: getEmergencyContact,
  }),
  defineRoute({
    method: 'put',
    path: '/me/notify-prefs',
    summary: 'Set push toggles; an omitted toggle keeps its value',
    roles: ALL_ROLES,
    body: notifyPrefsInputSchema,
    response: profileSchema,
    handle: (context, { body }) => updateNotifyPrefs(context, body),
  }),
];
