import type { Module } from '../../module.ts';
import { settingsProblems } from './problems.ts';
import { settingsRoutes } from './routes.ts';

export const settingsModule: Module = {
  routes: settingsRoutes,
  problemCodes: settingsProblems.codes,
};
