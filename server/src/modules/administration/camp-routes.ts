import { createPageSchema } from '../../http/pagination.ts';
import { ADMIN_ROLES, defineRoute } from '../../http/route.ts';
import { noContentSchema } from '../../http/schemas.ts';
import { reasonRequestSchema } from '../enrolments/schemas.ts';
import { archiveCamp, restoreCamp } from './archive-offering.ts';
import {
  adminCampDetailSchema,
  adminCampSchema,
  campInputSchema,
  newCampSchema,
} from './camp-schemas.ts';
import { cancelCamp } from './cancel-offering.ts';
import { setCampClosed } from './close-offering.ts';
import { createCamp } from './create-camp.ts';
import { getCamp } from './get-offering.ts';
import { listCamps } from './list-offerings.ts';
import {
  archivedInputSchema,
  closedInputSchema,
  offeringListQuerySchema,
  offeringUpdateSchema,
  savedRecordSchema,
} from './schemas.ts';
import { updateCamp } from './update-camp.ts';

export const campRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/camps',
    summary: 'List and search camps',
    roles: ADMIN_ROLES,
    query: offeringListQuerySchema,
    response: createPageSchema(adminCampSchema),
    handle: (context, { query }) => listCamps(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/camps',
    summary: 'Create a camp',
    roles: ADMIN_ROLES,
    body: newCampSchema,
    response: savedRecordSchema,
    handle: (context, { body }) => createCamp(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/camps/{campId}',
    summary: 'Get a camp with its roster and waitlist',
    roles: ADMIN_ROLES,
    response: adminCampDetailSchema,
    handle: (context, { params }) => getCamp(context, params.campId),
  }),
  defineRoute({
    method: 'put',
    path: '/admin/camps/{campId}',
    summary: 'Edit a camp',
    roles: ADMIN_ROLES,
    body: campInputSchema,
    response: offeringUpdateSchema,
    handle: (context, { params, body }) => updateCamp(context, params.campId, body),
  }),
  defineRoute({
    method: 'put',
    path: '/admin/camps/{campId}/closed',
    summary: 'Close a camp to new enrolments, or reopen it',
    roles: ADMIN_ROLES,
    body: closedInputSchema,
    response: noContentSchema,
    handle: (context, { params, body }) => setCampClosed(context, params.campId, body.isClosed),
  }),
  defineRoute({
    method: 'put',
    path: '/admin/camps/{campId}/archived',
    summary: 'Archive or restore a camp',
    roles: ADMIN_ROLES,
    body: archivedInputSchema,
    response: noContentSchema,
    handle: (context, { params, body }) =>
      body.isArchived ? archiveCamp(context, params.campId) : restoreCamp(context, params.campId),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/camps/{campId}/cancel',
    summary: 'Cancel a camp with its enrolments, and refund what remains',
    roles: ADMIN_ROLES,
    body: reasonRequestSchema,
    response: noContentSchema,
    handle: (context, { params, body }) => cancelCamp(context, params.campId, body.reason),
  }),
];
