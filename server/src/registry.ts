import { healthRoute } from './http/health-route.ts';
import { httpProblems } from './http/problem.ts';
import { unlockStaleJobsScan } from './jobs/unlock-stale-jobs.ts';
import type { Module } from './module.ts';
import { accountsModule } from './modules/accounts/module.ts';
import { administrationModule } from './modules/administration/module.ts';
import { authModule } from './modules/auth/module.ts';
import { billingModule } from './modules/billing/module.ts';
import { catalogueModule } from './modules/catalogue/module.ts';
import { childrenModule } from './modules/children/module.ts';
import { coachingModule } from './modules/coaching/module.ts';
import { enrolmentsModule } from './modules/enrolments/module.ts';
import { eventsModule } from './modules/events/module.ts';
import { homeModule } from './modules/home/module.ts';
import { matchDayModule } from './modules/match-day/module.ts';
import { newsModule } from './modules/news/module.ts';
import { noticesModule } from './modules/notices/module.ts';
import { notificationsModule } from './modules/notifications/module.ts';
import { progressModule } from './modules/progress/module.ts';
import { reportsModule } from './modules/reports/module.ts';
import { scoringModule } from './modules/scoring/module.ts';
import { settingsModule } from './modules/settings/module.ts';
import { staffModule } from './modules/staff/module.ts';
import { waterPoloModule } from './modules/water-polo/module.ts';

const modules: Module[] = [
  { routes: [healthRoute], problemCodes: httpProblems.codes, scans: [unlockStaleJobsScan] },
  settingsModule,
  notificationsModule,
  authModule,
  childrenModule,
  catalogueModule,
  billingModule,
  enrolmentsModule,
  waterPoloModule,
  matchDayModule,
  scoringModule,
  coachingModule,
  progressModule,
  eventsModule,
  newsModule,
  noticesModule,
  staffModule,
  accountsModule,
  administrationModule,
  reportsModule,
  homeModule,
];

export const routes = modules.flatMap((module) => module.routes ?? []);
export const problemCodes = modules.flatMap((module) => module.problemCodes ?? []);
export const tasks = modules.flatMap((module) => module.tasks ?? []);
export const scans = modules.flatMap((module) => module.scans ?? []);
