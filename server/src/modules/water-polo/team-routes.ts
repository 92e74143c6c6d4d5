import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { ADMIN_ROLES, ALL_ROLES, defineRoute, STAFF_ROLES } from '../../http/route.ts';
import { createTextSchema, noContentSchema } from '../../http/schemas.ts';
import { adjustPoints } from './adjust-points.ts';
import { createdRecordSchema } from './competition-schemas.ts';
import { deleteTeam } from './delete-team.ts';
import { getSeasonStatistics } from './get-season-statistics.ts';
import { getTeam } from './get-team.ts';
import { listManagedTeams } from './list-teams.ts';
import { listTrainingClasses } from './list-training-classes.ts';
import { createTeam, updateTeam } from './save-team.ts';
import { seasonStatisticsSchema } from './statistics-schemas.ts';
import {
  adjustmentInputSchema,
  teamDetailSchema,
  teamInputSchema,
  teamOptionsSchema,
  teamSummarySchema,
} from './team-schemas.ts';

export const teamRoutes = [
  defineRoute({
    method: 'get',
    path: '/teams',
    summary: 'List the teams that the user manages',
    roles: STAFF_ROLES,
    query: pageQuerySchema,
    response: createPageSchema(teamSummarySchema),
    handle: (context, { query }) => listManagedTeams(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/teams/{teamId}',
    summary: 'Get a team with its matches, form and standings',
    roles: ALL_ROLES,
    response: teamDetailSchema,
    handle: (context, { params }) => getTeam(context, params.teamId),
  }),
  defineRoute({
    method: 'get',
    path: '/teams/{teamId}/statistics',
    summary: "Get the season statistics of a team, or of the user's children in it",
    roles: ALL_ROLES,
    response: seasonStatisticsSchema,
    handle: (context, { params }) => getSeasonStatistics(context, params.teamId),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/competitions/{competitionId}/team-options',
    summary: 'Search the training classes that a school team can have',
    roles: ADMIN_ROLES,
    query: z.object({ search: createTextSchema(100, 0).default('') }),
    response: teamOptionsSchema,
    handle: (context, { params, query }) =>
      listTrainingClasses(context, params.competitionId, query.search),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/competitions/{competitionId}/teams',
    summary: 'Add a team to a competition',
    roles: ADMIN_ROLES,
    body: teamInputSchema,
    response: createdRecordSchema,
    handle: (context, { params, body }) => createTeam(context, params.competitionId, body),
  }),
  defineRoute({
    method: 'put',
    path: '/admin/teams/{teamId}',
    summary: 'Edit a team',
    roles: ADMIN_ROLES,
    body: teamInputSchema,
    response: noContentSchema,
    handle: (context, { params, body }) => updateTeam(context, params.teamId, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/admin/teams/{teamId}',
    summary: 'Delete a team that has no matches',
    roles: ADMIN_ROLES,
    response: noContentSchema,
    handle: (context, { params }) => deleteTeam(context, params.teamId),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/competitions/{competitionId}/adjustments',
    summary: "Add to or deduct from a team's points",
    roles: ADMIN_ROLES,
    body: adjustmentInputSchema,
    response: noContentSchema,
    handle: (context, { params, body }) => adjustPoints(context, params.competitionId, body),
  }),
];
