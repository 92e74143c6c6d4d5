import { FamiliesScreen } from '../../screens/admin/families/FamiliesScreen';
import { FamilyScreen } from '../../screens/admin/families/FamilyScreen';
import { AdminInvoiceScreen } from '../../screens/admin/invoices/AdminInvoiceScreen';
import { AdminInvoicesScreen } from '../../screens/admin/invoices/AdminInvoicesScreen';
import { PaymentFailuresScreen } from '../../screens/admin/invoices/PaymentFailuresScreen';
import { AdminEnrolmentsScreen } from '../../screens/admin/reports/AdminEnrolmentsScreen';
import { AuditLogScreen } from '../../screens/admin/reports/AuditLogScreen';
import type { Area } from '../types';

export type ReportsParams = {
  AdminEnrolments: undefined;
  AdminInvoices: undefined;
  AdminInvoice: { invoiceId: string };
  PaymentFailures: undefined;
  Families: undefined;
  Family: { parentId: string };
  AuditLog: undefined;
};

export const reportsArea: Area = {
  admin: {
    AdminEnrolments: AdminEnrolmentsScreen,
    AdminInvoices: AdminInvoicesScreen,
    AdminInvoice: AdminInvoiceScreen,
    PaymentFailures: PaymentFailuresScreen,
    Families: FamiliesScreen,
    Family: FamilyScreen,
    AuditLog: AuditLogScreen,
  },
};
