import { ADMIN_ROLES, defineRoute } from '../../http/route.ts';
import { noContentSchema } from '../../http/schemas.ts';
import { createdRecordSchema } from './competition-schemas.ts';
import { deleteMatch } from './delete-match.ts';
import { matchInputSchema } from './match-schemas.ts';
import { createMatch, updateMatch } from './save-match.ts';

export const matchRoutes = [
  defineRoute({
    method: 'post',
    path: '/admin/competitions/{competitionId}/matches',
    summary: 'Add a match or a bye to a competition',
    roles: ADMIN_ROLES,
    body: matchInputSchema,
    response: createdRecordSchema,
    handle: (context, { params, body }) => createMatch(context, params.competitionId, body),
  }),
  defineRoute({
    method: 'put',
    path: '/admin/matches/{matchId}',
    summary: 'Edit, postpone or cancel a match, and notify the families',
    roles: ADMIN_ROLES,
    body: matchInputSchema,
    response: noContentSchema,
    handle: (context, { params, body }) => updateMatch(context, params.matchId, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/admin/matches/{matchId}',
    summary: 'Delete a match, and notify the families',
    roles: ADMIN_ROLES,
    response: noContentSchema,
    handle: (context, { params }) => deleteMatch(context, params.matchId),
  }),
];
