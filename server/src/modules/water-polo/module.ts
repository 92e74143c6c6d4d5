import type { Module } from '../../module.ts';
import { competitionRoutes } from './competition-routes.ts';
import { drawRoutes } from './draw/routes.ts';
import { matchRoutes } from './match-routes.ts';
import { waterPoloProblems } from './problems.ts';
import { teamRoutes } from './team-routes.ts';
import { venueRoutes } from './venue-routes.ts';

export const waterPoloModule: Module = {
  routes: [...competitionRoutes, ...teamRoutes, ...venueRoutes, ...matchRoutes, ...drawRoutes],
  problemCodes: waterPoloProblems.codes,
};
