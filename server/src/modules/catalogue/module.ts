import type { Module } from '../../module.ts';
import { catalogueRoutes } from './routes.ts';

export const catalogueModule: Module = { routes: catalogueRoutes };
