import { ALL_ROLES, defineRoute, STAFF_ROLES } from '../../http/route.ts';
import { noContentSchema } from '../../http/schemas.ts';
import { getMatchDetail } from './get-match-detail.ts';
import { markRoll } from './mark-roll.ts';
import {
  availabilityInputSchema,
  availabilitySchema,
  matchDetailSchema,
  rollInputSchema,
} from './match-schemas.ts';
import { saveAvailability } from './save-availability.ts';
import {
  sheetCheckInputSchema,
  sheetCheckSchema,
  sheetInputSchema,
  teamSheetSchema,
} from './sheet-schemas.ts';
import { checkTeamSheet, getTeamSheet, saveTeamSheet } from './team-sheet.ts';

export const matchRoutes = [
  defineRoute({
    method: 'get',
    path: '/matches/{matchId}',
    summary: "Get a match with the user's own children and the squads that the user manages",
    roles: ALL_ROLES,
    response: matchDetailSchema,
    handle: (context, { params }) => getMatchDetail(context, params.matchId),
  }),
  defineRoute({
    method: 'put',
    path: '/matches/{matchId}/availability/{childId}',
    summary: "Reply for one of the user's own children",
    roles: ALL_ROLES,
    body: availabilityInputSchema,
    response: availabilitySchema,
    handle: (context, { params, body }) => saveAvailability(context, params, body),
  }),
  defineRoute({
    method: 'get',
    path: '/matches/{matchId}/teams/{teamId}/sheet',
    summary: "Get a team sheet with each player's eligibility",
    roles: STAFF_ROLES,
    response: teamSheetSchema,
    handle: (context, { params }) => getTeamSheet(context, params),
  }),
  defineRoute({
    method: 'post',
    path: '/matches/{matchId}/teams/{teamId}/sheet/check',
    summary: 'Get the refusal or the warnings for a team sheet without saving it',
    roles: STAFF_ROLES,
    body: sheetCheckInputSchema,
    response: sheetCheckSchema,
    handle: (context, { params, body }) => checkTeamSheet(context, params, body.entries),
  }),
  defineRoute({
    method: 'put',
    path: '/matches/{matchId}/teams/{teamId}/sheet',
    summary: 'Save a team sheet as a draft, or publish it',
    roles: STAFF_ROLES,
    body: sheetInputSchema,
    response: noContentSchema,
    handle: (context, { params, body }) => saveTeamSheet(context, params, body),
  }),
  defineRoute({
    method: 'put',
    path: '/matches/{matchId}/teams/{teamId}/roll',
    summary: 'Mark the match-day roll; a replay changes nothing',
    roles: STAFF_ROLES,
    body: rollInputSchema,
    response: noContentSchema,
    handle: (context, { params, body }) => markRoll(context, params, body.marks),
  }),
];
