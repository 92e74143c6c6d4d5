import { createPageSchema } from '../../http/pagination.ts';
import { ADMIN_ROLES, defineRoute } from '../../http/route.ts';
import { adminCampDetailSchema, adminCampSchema, campInputSchema } from './camp-schemas.ts';
import { createCamp } from './create-camp.ts';
import { getCamp } from './get-offering.ts';
import { listCamps } from './list-offerings.ts';
import { offeringListQuerySchema, savedRecordSchema } from './schemas.ts';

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
    body: campInputSchema,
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
];
