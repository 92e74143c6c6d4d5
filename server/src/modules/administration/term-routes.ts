import { z } from 'zod';
import { ADMIN_ROLES, defineRoute } from '../../http/route.ts';
import { noContentSchema } from '../../http/schemas.ts';
import { setTermArchived } from './archive-catalogue-record.ts';
import { copyClasses } from './copy-classes.ts';
import { createTerm } from './create-term.ts';
import { listTerms } from './list-terms.ts';
import { archivedInputSchema, savedRecordSchema } from './schemas.ts';
import {
  adminTermSchema,
  classCopyInputSchema,
  classCopyResultSchema,
  termInputSchema,
  termUpdateSchema,
} from './term-schemas.ts';
import { updateTerm } from './update-term.ts';

export const termRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/terms',
    summary: 'List every term, the latest first',
    roles: ADMIN_ROLES,
    response: z.array(adminTermSchema),
    handle: listTerms,
  }),
  defineRoute({
    method: 'post',
    path: '/admin/terms',
    summary: 'Create a term',
    roles: ADMIN_ROLES,
    body: termInputSchema,
    response: savedRecordSchema,
    handle: (context, { body }) => createTerm(context, body),
  }),
  defineRoute({
    method: 'put',
    path: '/admin/terms/{termId}',
    summary: "Edit a term and update its classes' sessions",
    roles: ADMIN_ROLES,
    body: termInputSchema,
    response: termUpdateSchema,
    handle: (context, { params, body }) => updateTerm(context, params.termId, body),
  }),
  defineRoute({
    method: 'put',
    path: '/admin/terms/{termId}/archived',
    summary: 'Archive or restore a term',
    roles: ADMIN_ROLES,
    body: archivedInputSchema,
    response: noContentSchema,
    handle: (context, { params, body }) => setTermArchived(context, params.termId, body.isArchived),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/terms/{termId}/class-copies',
    summary: "Copy another term's classes into a term",
    roles: ADMIN_ROLES,
    body: classCopyInputSchema,
    response: classCopyResultSchema,
    handle: (context, { params, body }) => copyClasses(context, params.termId, body.sourceTermId),
  }),
];
