import type { Module } from '../../module.ts';
import { reportProblems } from './problems.ts';
import { reportRoutes } from './routes.ts';

export const reportsModule: Module = { routes: reportRoutes, problemCodes: reportProblems.codes };
