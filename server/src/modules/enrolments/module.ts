import type { Module } from '../../module.ts';
import { adminEnrolmentRoutes } from './admin-routes.ts';
import { chargeDueInvoicesScan, chargeInvoiceTask } from './charge-invoice.ts';
import { completeEnrolmentsScan, expireEnrolmentsScan } from './deadline-scans.ts';
import { paymentRoutes } from './payment-routes.ts';
import { enrolmentProblems } from './problems.ts';
import { reconcileAttemptTask, reconcilePaymentsScan } from './reconcile-payments.ts';
import { remindUnpaidInvoicesScan } from './remind-unpaid-invoices.ts';
import { enrolmentRoutes } from './routes.ts';
import { sendDebitTask } from './send-debit.ts';

export const enrolmentsModule: Module = {
  routes: [...enrolmentRoutes, ...paymentRoutes, ...adminEnrolmentRoutes],
  problemCodes: enrolmentProblems.codes,
  tasks: [chargeInvoiceTask, sendDebitTask, reconcileAttemptTask],
  scans: [
    completeEnrolmentsScan,
    expireEnrolmentsScan,
    remindUnpaidInvoicesScan,
    chargeDueInvoicesScan,
    reconcilePaymentsScan,
  ],
};
