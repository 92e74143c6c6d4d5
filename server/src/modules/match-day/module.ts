import type { Module } from '../../module.ts';
import { endMembershipsScan } from './end-memberships-scan.ts';
import { matchRoutes } from './match-routes.ts';
import { memberRoutes } from './member-routes.ts';
import { matchDayProblems } from './problems.ts';
import { replyReminderScan } from './reply-reminder-scan.ts';

export const matchDayModule: Module = {
  routes: [...memberRoutes, ...matchRoutes],
  problemCodes: matchDayProblems.codes,
  scans: [endMembershipsScan, replyReminderScan],
};
