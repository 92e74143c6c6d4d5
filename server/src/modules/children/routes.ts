import { ALL_ROLES, defineRoute } from '../../http/route.ts';
import { noContentSchema } from '../../http/schemas.ts';
import { deleteChild } from './delete-child.ts';
import { getChild, requireOwnChild } from './get-child.ts';
import { createChild, updateChild } from './save-child.ts';
import { childInputSchema, childSchema, medicalNotesSchema } from './schemas.ts';

export const childRoutes = [
  defineRoute({
    method: 'post',
    path: '/children',
    summary: "Add a child to the signed-in user's family",
    roles: ALL_ROLES,
    body: childInputSchema,
    response: childSchema,
    handle: (context, { body }) => createChild(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/children/{childId}',
    summary: "Get one of the signed-in user's children",
    roles: ALL_ROLES,
    response: childSchema,
    handle: (context, { params }) => getChild(context, params.childId),
  }),
  defineRoute({
    method: 'get',
    path: '/children/{childId}/medical-notes',
    summary: "Get the medical notes of one of the signed-in user's children",
    roles: ALL_ROLES,
    response: medicalNotesSchema,
    handle: (context, { params }) => requireOwnChild(context, params.childId),
  }),
  defineRoute({
    method: 'put',
    path: '/children/{childId}',
    summary: 'Edit a child',
    roles: ALL_ROLES,
    body: childInputSchema,
    response: childSchema,
    handle: (context, { params, body }) => updateChild(context, params.childId, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/children/{childId}',
    summary: 'Delete a child who has no active, pending or waitlisted enrolment',
    roles: ALL_ROLES,
    response: noContentSchema,
    handle: (context, { params }) => deleteChild(context, params.childId),
  }),
];
