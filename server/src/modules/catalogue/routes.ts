import { createPageSchema } from '../../http/pagination.ts';
import { ALL_ROLES, defineRoute } from '../../http/route.ts';
import { listOpenTerms } from './class-queries.ts';
import { listPrograms } from './program-queries.ts';
import { getCamp, listCamps } from './read-camps.ts';
import { getClass, listClasses } from './read-classes.ts';
import {
  campDetailSchema,
  campQuerySchema,
  campSummarySchema,
  catalogueSchema,
  classDetailSchema,
  classQuerySchema,
  classSummarySchema,
} from './schemas.ts';

export const catalogueRoutes = [
  defineRoute({
    method: 'get',
    path: '/programs',
    summary: 'List the programs with their levels, and the current and coming terms',
    roles: ALL_ROLES,
    response: catalogueSchema,
    handle: async ({ database, today }) => ({
      terms: await listOpenTerms(database, today),
      programs: await listPrograms(database),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/classes',
    summary: "List a term's classes in timetable order",
    roles: ALL_ROLES,
    query: classQuerySchema,
    response: createPageSchema(classSummarySchema),
    handle: (context, { query }) => listClasses(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/classes/{classId}',
    summary: 'Get a class with its sessions and skills',
    roles: ALL_ROLES,
    response: classDetailSchema,
    handle: (context, { params }) => getClass(context, params.classId),
  }),
  defineRoute({
    method: 'get',
    path: '/camps',
    summary: 'List the camps that have not ended',
    roles: ALL_ROLES,
    query: campQuerySchema,
    response: createPageSchema(campSummarySchema),
    handle: (context, { query }) => listCamps(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/camps/{campId}',
    summary: 'Get a camp',
    roles: ALL_ROLES,
    response: campDetailSchema,
    handle: (context, { params }) => getCamp(context, params.campId),
  }),
];
