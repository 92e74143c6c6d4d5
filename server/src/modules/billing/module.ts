import type { Module } from '../../module.ts';
import { billingProblems } from './problems.ts';
import { revokeMandateTask } from './revoke-mandate.ts';
import { billingRoutes } from './routes.ts';
import { resendRefundsScan, sendRefundTask } from './send-refund.ts';

export const billingModule: Module = {
  routes: billingRoutes,
  problemCodes: billingProblems.codes,
  tasks: [revokeMandateTask, sendRefundTask],
  scans: [resendRefundsScan],
};
