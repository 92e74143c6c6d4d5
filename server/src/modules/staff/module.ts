import type { Module } from '../../module.ts';
import { staffProblems } from './problems.ts';
import { staffRoutes } from './routes.ts';

export const staffModule: Module = { routes: staffRoutes, problemCodes: staffProblems.codes };
