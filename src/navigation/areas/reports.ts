import { FamiliesScreen } from '../../screens/admin/families/FamiliesScreen';
import { FamilyScreen } from '../../screens/admin/families/FamilyScreen';
import { MoveEnrolmentScreen } from '../../screens/admin/families/MoveEnrolmentScreen';
import { AdminInvoiceScreen } from '../../screens/admin/invoices/AdminInvoiceScreen';
import { AdminInvoicesScreen } from '../../screens/admin/invoices/AdminInvoicesScreen';
import { PaymentFailuresScreen } from '../../screens/admin/invoices/PaymentFailuresScreen';
import { AdminEnrolmentsScreen } from '../../screens/admin/reports/AdminEnrolmentsScreen';
import { AuditLogScreen } from '../../screens/admin/reports/AuditLogScreen';
import type { Schema } from '../../services/api/types';
import type { Area } from '../types';

export type ReportsParams = {
  AdminEnrolments: undefined;
  AdminInvoices: undefined;
  AdminInvoice: { invoiceId: string };
  PaymentFailures: undefined;
  Families: undefined;
  Family: { parentId: string };
  MoveEnrolment: { enrolment: Schema<'EnrolmentReportRow'> };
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
    MoveEnrolment: MoveEnrolmentScreen,
    AuditLog: AuditLogScreen,
  },
};
