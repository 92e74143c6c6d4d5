import { createPageSchema } from '../../http/pagination.ts';
import { ADMIN_ROLES, defineRoute } from '../../http/route.ts';
import { noContentSchema } from '../../http/schemas.ts';
import { reasonRequestSchema } from '../enrolments/schemas.ts';
import { archiveClass, restoreClass } from './archive-offering.ts';
import { cancelClass } from './cancel-offering.ts';
import {
  adminClassDetailSchema,
  adminClassSchema,
  classInputSchema,
  classListQuerySchema,
  newClassSchema,
} from './class-schemas.ts';
import { setClassClosed } from './close-offering.ts';
import { createClass } from './create-class.ts';
import { getClass } from './get-offering.ts';
import { listClasses } from './list-offerings.ts';
import {
  archivedInputSchema,
  closedInputSchema,
  offeringUpdateSchema,
  savedRecordSchema,
} from './schemas.ts';
import { updateClass } from './update-class.ts';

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
    body: newClassSchema,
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
  defineRoute({
    method: 'put',
    path: '/admin/classes/{classId}',
    summary: 'Edit a class',
    roles: ADMIN_ROLES,
    body: classInputSchema,
    response: offeringUpdateSchema,
    handle: (context, { params, body }) => updateClass(context, params.classId, body),
  }),
  defineRoute({
    method: 'put',
    path: '/admin/classes/{classId}/closed',
    summary: 'Close a class to new enrolments, or reopen it',
    roles: ADMIN_ROLES,
    body: closedInputSchema,
    response: noContentSchema,
    handle: (context, { params, body }) => setClassClosed(context, params.classId, body.isClosed),
  }),
  defineRoute({
    method: 'put',
    path: '/admin/classes/{classId}/archived',
    summary: 'Archive or restore a class',
    roles: ADMIN_ROLES,
    body: archivedInputSchema,
    response: noContentSchema,
    handle: (context, { params, body }) =>
      body.isArchived
        ? archiveClass(context, params.classId)
        : restoreClass(context, params.classId),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/classes/{classId}/cancel',
    summary: 'Cancel a class with its enrolments, and refund what remains',
    roles: ADMIN_ROLES,
    body: reasonRequestSchema,
    response: noContentSchema,
    handle: (context, { params, body }) => cancelClass(context, params.classId, body.reason),
  }),
];
