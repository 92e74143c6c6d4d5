import type { Module } from '../../module.ts';
import { deleteExpiredCredentialsScan } from './expiry-scan.ts';
import { authProblems } from './problems.ts';
import { authRoutes } from './routes.ts';
import { sendCodeTask } from './send-code.ts';

export const authModule: Module = {
  routes: authRoutes,
  problemCodes: authProblems.codes,
  tasks: [sendCodeTask],
  scans: [deleteExpiredCredentialsScan],
};
