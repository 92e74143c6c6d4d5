import type { Module } from '../../module.ts';
import { childProblems } from './problems.ts';
import { childRoutes } from './routes.ts';

export const childrenModule: Module = { routes: childRoutes, problemCodes: childProblems.codes };
