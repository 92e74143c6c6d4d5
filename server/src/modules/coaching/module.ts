import type { Module } from '../../module.ts';
import { coachingProblems } from './problems.ts';
import { coachingRoutes } from './routes.ts';

export const coachingModule: Module = {
  routes: coachingRoutes,
  problemCodes: coachingProblems.codes,
};
