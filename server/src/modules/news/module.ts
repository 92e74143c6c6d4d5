import type { Module } from '../../module.ts';
import { unusedImageScan } from './images.ts';
import { newsProblems } from './problems.ts';
import { newsRoutes } from './routes.ts';

export const newsModule: Module = {
  routes: newsRoutes,
  problemCodes: newsProblems.codes,
  scans: [unusedImageScan],
};
