import type { Module } from '../../module.ts';
import { scoringProblems } from './problems.ts';
import { scoringRoutes } from './routes.ts';

export const scoringModule: Module = { routes: scoringRoutes, problemCodes: scoringProblems.codes };
