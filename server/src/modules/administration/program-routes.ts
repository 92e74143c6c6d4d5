import { z } from 'zod';
import { ADMIN_ROLES, defineRoute } from '../../http/route.ts';
import { noContentSchema } from '../../http/schemas.ts';
import { setLevelArchived, setProgramArchived } from './archive-catalogue-record.ts';
import { listPrograms } from './program-queries.ts';
import {
  adminProgramSchema,
  levelInputSchema,
  levelOrderInputSchema,
  newLevelSchema,
  newProgramSchema,
  programInputSchema,
} from './program-schemas.ts';
import { reorderLevels } from './reorder-levels.ts';
import { createLevel, updateLevel } from './save-level.ts';
import { createProgram, updateProgram } from './save-program.ts';
import { archivedInputSchema, savedRecordSchema } from './schemas.ts';

export const programRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/programs',
    summary: 'List every program with its levels and skills',
    roles: ADMIN_ROLES,
    response: z.array(adminProgramSchema),
    handle: ({ database }) => listPrograms(database),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/programs',
    summary: 'Create a program',
    roles: ADMIN_ROLES,
    body: newProgramSchema,
    response: savedRecordSchema,
    handle: (context, { body }) => createProgram(context, body),
  }),
  defineRoute({
    method: 'put',
    path: '/admin/programs/{programId}',
    summary: 'Edit a program',
    roles: ADMIN_ROLES,
    body: programInputSchema,
    response: savedRecordSchema,
    handle: (context, { params, body }) => updateProgram(context, params.programId, body),
  }),
  defineRoute({
    method: 'put',
    path: '/admin/programs/{programId}/archived',
    summary: 'Archive or restore a program',
    roles: ADMIN_ROLES,
    body: archivedInputSchema,
    response: noContentSchema,
    handle: (context, { params, body }) =>
      setProgramArchived(context, params.programId, body.isArchived),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/programs/{programId}/levels',
    summary: 'Add a level to a program',
    roles: ADMIN_ROLES,
    body: newLevelSchema,
    response: savedRecordSchema,
    handle: (context, { params, body }) => createLevel(context, params.programId, body),
  }),
  defineRoute({
    method: 'put',
    path: '/admin/programs/{programId}/level-order',
    summary: "Reorder a program's levels",
    roles: ADMIN_ROLES,
    body: levelOrderInputSchema,
    response: noContentSchema,
    handle: (context, { params, body }) => reorderLevels(context, params.programId, body.levelIds),
  }),
  defineRoute({
    method: 'put',
    path: '/admin/levels/{levelId}',
    summary: 'Edit a level and its skills',
    roles: ADMIN_ROLES,
    body: levelInputSchema,
    response: savedRecordSchema,
    handle: (context, { params, body }) => updateLevel(context, params.levelId, body),
  }),
  defineRoute({
    method: 'put',
    path: '/admin/levels/{levelId}/archived',
    summary: 'Archive or restore a level',
    roles: ADMIN_ROLES,
    body: archivedInputSchema,
    response: noContentSchema,
    handle: (context, { params, body }) =>
      setLevelArchived(context, params.levelId, body.isArchived),
  }),
];
