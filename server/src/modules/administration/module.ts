import type { Module } from '../../module.ts';
import { campRoutes } from './camp-routes.ts';
import { classRoutes } from './class-routes.ts';
import { consoleRoutes } from './console-routes.ts';
import { administrationProblems } from './problems.ts';
import { programRoutes } from './program-routes.ts';
import { sessionRoutes } from './session-routes.ts';
import { termRoutes } from './term-routes.ts';
import { mergeTermTotalsScan } from './term-totals.ts';

export const administrationModule: Module = {
  routes: [
    ...consoleRoutes,
    ...programRoutes,
    ...termRoutes,
    ...classRoutes,
    ...sessionRoutes,
    ...campRoutes,
  ],
  problemCodes: administrationProblems.codes,
  scans: [mergeTermTotalsScan],
};
