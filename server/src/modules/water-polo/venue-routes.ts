import { z } from 'zod';
import { ADMIN_ROLES, defineRoute } from '../../http/route.ts';
import { noContentSchema } from '../../http/schemas.ts';
import { createdRecordSchema } from './competition-schemas.ts';
import { createVenue, updateVenue } from './save-venue.ts';
import { listVenues } from './venue-queries.ts';
import { venueInputSchema, venueSchema } from './venue-schemas.ts';

export const venueRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/venues',
    summary: 'List the match venues',
    roles: ADMIN_ROLES,
    response: z.array(venueSchema),
    handle: ({ database }) => listVenues(database),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/venues',
    summary: 'Create a venue',
    roles: ADMIN_ROLES,
    body: venueInputSchema,
    response: createdRecordSchema,
    handle: (context, { body }) => createVenue(context, body),
  }),
  defineRoute({
    method: 'put',
    path: '/admin/venues/{venueId}',
    summary: 'Edit or archive a venue',
    roles: ADMIN_ROLES,
    body: venueInputSchema,
    response: noContentSchema,
    handle: (context, { params, body }) => updateVenue(context, params.venueId, body),
  }),
];
