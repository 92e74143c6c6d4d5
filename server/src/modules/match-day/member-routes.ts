import { createPageSchema } from '../../http/pagination.ts';
import { defineRoute, STAFF_ROLES } from '../../http/route.ts';
import { noContentSchema } from '../../http/schemas.ts';
import {
  candidateQuerySchema,
  newMembersSchema,
  standDownInputSchema,
  standDownSchema,
  teamCandidateSchema,
  teamMembersSchema,
} from './member-schemas.ts';
import { endStandDown, getStandDown, saveStandDown } from './stand-downs.ts';
import {
  addTeamMembers,
  getTeamMembers,
  listTeamCandidates,
  removeTeamMember,
} from './team-members.ts';

export const memberRoutes = [
  defineRoute({
    method: 'get',
    path: '/teams/{teamId}/members',
    summary: "List a team's current members",
    roles: STAFF_ROLES,
    response: teamMembersSchema,
    handle: (context, { params }) => getTeamMembers(context, params.teamId),
  }),
  defineRoute({
    method: 'get',
    path: '/teams/{teamId}/candidates',
    summary: 'List the children who can be added to a team',
    roles: STAFF_ROLES,
    query: candidateQuerySchema,
    response: createPageSchema(teamCandidateSchema),
    handle: (context, { params, query }) => listTeamCandidates(context, params.teamId, query),
  }),
  defineRoute({
    method: 'post',
    path: '/teams/{teamId}/members',
    summary: 'Add children to a team',
    roles: STAFF_ROLES,
    body: newMembersSchema,
    response: noContentSchema,
    handle: (context, { params, body }) => addTeamMembers(context, params.teamId, body.childIds),
  }),
  defineRoute({
    method: 'delete',
    path: '/teams/{teamId}/members/{childId}',
    summary: 'Remove a child from a team and from its coming team sheets',
    roles: STAFF_ROLES,
    response: noContentSchema,
    handle: (context, { params }) => removeTeamMember(context, params),
  }),
  defineRoute({
    method: 'get',
    path: '/teams/{teamId}/members/{childId}/stand-down',
    summary: "Get a member's stand-down with its reason, which no other response contains",
    roles: STAFF_ROLES,
    response: standDownSchema,
    handle: (context, { params }) => getStandDown(context, params),
  }),
  defineRoute({
    method: 'put',
    path: '/teams/{teamId}/members/{childId}/stand-down',
    summary: 'Stand a member down from every team until a date',
    roles: STAFF_ROLES,
    body: standDownInputSchema,
    response: noContentSchema,
    handle: (context, { params, body }) => saveStandDown(context, params, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/teams/{teamId}/members/{childId}/stand-down',
    summary: "End a member's stand-down early",
    roles: STAFF_ROLES,
    response: noContentSchema,
    handle: (context, { params }) => endStandDown(context, params),
  }),
];
