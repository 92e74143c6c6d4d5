import type { Module } from '../../module.ts';
import { accountRoutes } from './routes.ts';

export const accountsModule: Module = { routes: accountRoutes };
