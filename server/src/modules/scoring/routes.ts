import { ALL_ROLES, defineRoute, STAFF_ROLES } from '../../http/route.ts';
import { noContentSchema } from '../../http/schemas.ts';
import { cancelScoring, takeOverScoring } from './change-scorer.ts';
import { getScoring } from './get-scoring.ts';
import { enterResult, finaliseMatch } from './save-result.ts';
import {
  eventUploadSchema,
  finalScoreSchema,
  resultInputSchema,
  scorerInputSchema,
  scoringSchema,
} from './schemas.ts';
import { uploadEvents } from './upload-events.ts';

export const scoringRoutes = [
  defineRoute({
    method: 'get',
    path: '/matches/{matchId}/scoring',
    summary: "Get a match's score, rules, caps and event log",
    roles: ALL_ROLES,
    response: scoringSchema,
    handle: (context, { params }) => getScoring(context, params.matchId),
  }),
  defineRoute({
    method: 'put',
    path: '/matches/{matchId}/events',
    summary: 'Add, edit or delete events; the first upload starts the match',
    roles: STAFF_ROLES,
    body: eventUploadSchema,
    response: noContentSchema,
    handle: (context, { params, body }) => uploadEvents(context, params.matchId, body),
  }),
  defineRoute({
    method: 'put',
    path: '/matches/{matchId}/scorer',
    summary: 'Take over the scoring of a live match',
    roles: STAFF_ROLES,
    body: scorerInputSchema,
    response: noContentSchema,
    handle: (context, { params, body }) => takeOverScoring(context, params.matchId, body.deviceId),
  }),
  defineRoute({
    method: 'delete',
    path: '/matches/{matchId}/scorer',
    summary: 'Return a live match with no events to scheduled',
    roles: STAFF_ROLES,
    response: noContentSchema,
    handle: (context, { params }) => cancelScoring(context, params.matchId),
  }),
  defineRoute({
    method: 'post',
    path: '/matches/{matchId}/finalise',
    summary: 'Lock the score of the event log as the result',
    roles: STAFF_ROLES,
    body: finalScoreSchema,
    response: noContentSchema,
    handle: (context, { params, body }) => finaliseMatch(context, params.matchId, body),
  }),
  defineRoute({
    method: 'put',
    path: '/matches/{matchId}/result',
    summary: 'Enter a result or a forfeit without the log, or correct one',
    roles: STAFF_ROLES,
    body: resultInputSchema,
    response: noContentSchema,
    handle: (context, { params, body }) => enterResult(context, params.matchId, body),
  }),
];
