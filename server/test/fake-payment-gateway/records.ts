import { randomBytes } from 'node:crypto';
import type {
  GatewayFailureReason,
  HostedSession,
  ProviderMandate,
} from '../../src/gateways/payment-gateway.ts';
import type { TestAccount } from './test-accounts.ts';

interface FakeSession extends HostedSession {
  returnUrl: string;
  isCompleted: boolean;
}

export interface MandateSession extends FakeSession {
  parentId: string;
  email: string;
  fullName: string;
  sellerName: string;
}

export interface CheckoutSession extends FakeSession {
  invoiceId: string;
  idempotencyKey: string;
  amountCents: number;
  description: string;
}

export interface FakeMandate extends ProviderMandate {
  fullName: string;
  account: TestAccount;
  status: 'pending' | 'active' | 'failed' | 'revoked';
}

export interface FakePayment {
  providerPaymentId: string;
  invoiceId: string;
  idempotencyKey: string;
  /** Null for a card payment. */
  providerMethodId: string | null;
  amountCents: number;
  description: string;
  status: 'processing' | 'paid' | 'failed';
  failureReason: GatewayFailureReason | null;
  createdAt: Date;
}

export interface FakeRefund {
  providerRefundId: string;
  providerPaymentId: string;
  idempotencyKey: string;
  amountCents: number;
}

export function createProviderId(prefix: string): string {
  return `${prefix}_${randomBytes(12).toString('hex')}`;
}

export function sumCents(records: { amountCents: number }[]): number {
  return records.reduce((total, record) => total + record.amountCents, 0);
}

/** Returns `record`, or throws an error that names the missing `description`. */
export function requireRecord<Record>(record: Record | undefined, description: string): Record {
  if (record === undefined) throw new Error(`FakePaymentGateway has no ${description}`);
  return record;
}
