import { z } from 'zod';
import { ALL_ROLES, defineRoute } from '../../http/route.ts';
import { getProgress } from './get-progress.ts';
import { listChildren } from './list-children.ts';
import { childOverviewSchema, childProgressSchema } from './schemas.ts';

export const progressRoutes = [
  defineRoute({
    method: 'get',
    path: '/children',
    summary: "List the signed-in user's children, oldest first, with their current levels",
    roles: ALL_ROLES,
    response: z.array(childOverviewSchema),
    handle: listChildren,
  }),
  defineRoute({
    method: 'get',
    path: '/children/{childId}/progress',
    summary: "Get a child's level, skills, attendance, history and notes in each discipline",
    roles: ALL_ROLES,
    response: childProgressSchema,
    handle: (context, { params }) => getProgress(context, params.childId),
  }),
];
