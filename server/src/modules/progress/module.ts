import type { Module } from '../../module.ts';
import { progressRoutes } from './routes.ts';

export const progressModule: Module = { routes: progressRoutes };
