import type { Module } from '../../module.ts';
import { noticeProblems } from './problems.ts';
import { noticeRoutes } from './routes.ts';

export const noticesModule: Module = { routes: noticeRoutes, problemCodes: noticeProblems.codes };
