import { z } from 'zod';
import { createPage, createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { ADMIN_ROLES, defineRoute } from '../../http/route.ts';
import { noContentSchema } from '../../http/schemas.ts';
import { listCompetitions } from './competition-queries.ts';
import {
  competitionDetailSchema,
  competitionInputSchema,
  competitionSummarySchema,
  createdRecordSchema,
  rulePresetSchema,
} from './competition-schemas.ts';
import { getCompetition } from './get-competition.ts';
import { RULE_PRESETS } from './rule-presets.ts';
import { createCompetition, updateCompetition } from './save-competition.ts';

export const competitionRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/competitions',
    summary: 'List the water polo competitions',
    roles: ADMIN_ROLES,
    query: pageQuerySchema,
    response: createPageSchema(competitionSummarySchema),
    handle: async ({ database, now }, { query }) =>
      createPage(await listCompetitions(database, query, now), query.limit),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/rule-presets',
    summary: 'List the presets for the rules of a competition',
    roles: ADMIN_ROLES,
    response: z.array(rulePresetSchema),
    handle: async () => RULE_PRESETS,
  }),
  defineRoute({
    method: 'post',
    path: '/admin/competitions',
    summary: 'Create a competition',
    roles: ADMIN_ROLES,
    body: competitionInputSchema,
    response: createdRecordSchema,
    handle: (context, { body }) => createCompetition(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/competitions/{competitionId}',
    summary: 'Get a competition with its rules, teams, matches and standings',
    roles: ADMIN_ROLES,
    response: competitionDetailSchema,
    handle: (context, { params }) => getCompetition(context, params.competitionId),
  }),
  defineRoute({
    method: 'put',
    path: '/admin/competitions/{competitionId}',
    summary: 'Edit or archive a competition',
    roles: ADMIN_ROLES,
    body: competitionInputSchema,
    response: noContentSchema,
    handle: (context, { params, body }) => updateCompetition(context, params.competitionId, body),
  }),
];
