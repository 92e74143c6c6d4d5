import { createPageSchema } from '../../http/pagination.ts';
import { ADMIN_ROLES, defineRoute } from '../../http/route.ts';
import {
  adminClassDetailSchema,
  adminClassSchema,
  classInputSchema,
  classListQuerySchema,
} from './class-schemas.ts';
import { createClass } from './create-class.ts';
import { getClass } from './get-offering.ts';
import { listClasses } from './list-offerings.ts';
import { savedRecordSchema } from './schemas.ts';

export const classRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/classes',
    summary: 'List and search classes',
    roles: ADMIN_ROLES,
    query: classListQuerySchema,
    response: createPageSchema(adminClassSchema),
    handle: (context, { query }) => listClasses(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/classes',
    summary: 'Create a class',
    roles: ADMIN_ROLES,
    body: classInputSchema,
    response: savedRecordSchema,
    handle: (context, { body }) => createClass(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/classes/{classId}',
    summary: 'Get a class with its sessions, roster and waitlist',
    roles: ADMIN_ROLES,
    response: adminClassDetailSchema,
    handle: (context, { params }) => getClass(context, params.classId),
  }),
];
