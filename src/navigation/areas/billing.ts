import { DirectDebitSetupScreen } from '../../screens/parent/payments/DirectDebitSetupScreen';
import { InvoiceDetailScreen } from '../../screens/parent/payments/InvoiceDetailScreen';
import { PaymentsScreen } from '../../screens/parent/payments/PaymentsScreen';
import type { Area } from '../types';

export type BillingParams = {
  Payments: undefined;
  DirectDebitSetup: undefined;
  InvoiceDetail: { invoiceId: string };
};

export const billingArea: Area = {
  everyone: {
    Payments: PaymentsScreen,
    DirectDebitSetup: DirectDebitSetupScreen,
    InvoiceDetail: InvoiceDetailScreen,
  },
};
