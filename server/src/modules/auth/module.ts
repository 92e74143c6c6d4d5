import type { Module } from '../../module.ts';
import { authRoutes } from './routes.ts';

export const authModule: Module = { routes: authRoutes };
