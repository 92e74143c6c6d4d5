import type { Module } from '../../module.ts';
import { pageRoutes } from './page-routes.ts';
import { accountRoutes } from './routes.ts';

export const accountsModule: Module = { routes: [...accountRoutes, ...pageRoutes] };
