import { ADMIN_ROLES, defineRoute } from '../../http/route.ts';
import { noContentSchema } from '../../http/schemas.ts';
import { changeRole } from './change-role.ts';
import { deactivateStaffMember, reactivateStaffMember } from './change-status.ts';
import { getStaffDetail } from './get-staff-member.ts';
import { cancelInvitation, inviteStaffMember, resendInvitation } from './invitations.ts';
import { listStaff } from './list-staff.ts';
import {
  invitationSchema,
  roleChangeSchema,
  staffDetailSchema,
  staffListQuerySchema,
  staffListSchema,
  staffMemberSchema,
  statusChangeSchema,
} from './schemas.ts';

export const staffRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/staff',
    summary: 'List invited, active and deactivated staff, in that order and then by name',
    roles: ADMIN_ROLES,
    query: staffListQuerySchema,
    response: staffListSchema,
    handle: (context, { query }) => listStaff(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/staff',
    summary: 'Invite a coach or administrator by email',
    roles: ADMIN_ROLES,
    body: invitationSchema,
    response: staffMemberSchema,
    handle: (context, { body }) => inviteStaffMember(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/staff/{userId}',
    summary: 'Get a staff member with their current classes, camps and teams',
    roles: ADMIN_ROLES,
    response: staffDetailSchema,
    handle: (context, { params }) => getStaffDetail(context, params.userId),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/staff/{userId}/invitation',
    summary: 'Email a pending invitation again, with a new code',
    roles: ADMIN_ROLES,
    response: noContentSchema,
    handle: (context, { params }) => resendInvitation(context, params.userId),
  }),
  defineRoute({
    method: 'delete',
    path: '/admin/staff/{userId}/invitation',
    summary: 'Cancel a pending invitation',
    roles: ADMIN_ROLES,
    response: noContentSchema,
    handle: (context, { params }) => cancelInvitation(context, params.userId),
  }),
  defineRoute({
    method: 'put',
    path: '/admin/staff/{userId}/role',
    summary: "Change a staff member's role and revoke their tokens",
    roles: ADMIN_ROLES,
    body: roleChangeSchema,
    response: noContentSchema,
    handle: (context, { params, body }) => changeRole(context, params.userId, body),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/staff/{userId}/deactivate',
    summary: 'Stop a staff member with no current assignment from signing in',
    roles: ADMIN_ROLES,
    body: statusChangeSchema,
    response: noContentSchema,
    handle: (context, { params, body }) =>
      deactivateStaffMember(context, params.userId, body.reason),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/staff/{userId}/reactivate',
    summary: 'Let a deactivated staff member sign in again',
    roles: ADMIN_ROLES,
    body: statusChangeSchema,
    response: noContentSchema,
    handle: (context, { params, body }) =>
      reactivateStaffMember(context, params.userId, body.reason),
  }),
];
