import type { GatewayFailureReason } from '../../src/gateways/payment-gateway.ts';

export interface TestAccount {
  bsb: string;
  accountNumber: string;
  /** Why every debit fails; null for an account that pays. */
  failureReason: GatewayFailureReason | null;
}

export const TEST_ACCOUNTS = {
  paying: { bsb: '000-000', accountNumber: '000123456', failureReason: null },
  insufficientFunds: {
    bsb: '000-000',
    accountNumber: '222222227',
    failureReason: 'insufficient_funds',
  },
  closed: { bsb: '000-000', accountNumber: '111111113', failureReason: 'account_closed' },
} satisfies Record<string, TestAccount>;

export const TEST_CARDS = { paying: '4242 4242 4242 4242', declined: '4000 0000 0000 0002' };

export function hasSameDigits(first: string, second: string): boolean {
  return first.replaceAll(/[\s-]/g, '') === second.replaceAll(/[\s-]/g, '');
}

/** For a mandate that a seed or a factory wrote, the ID's suffix selects the account. */
export function getAccountBySuffix(providerMethodId: string): TestAccount {
  if (providerMethodId.endsWith('_insufficient')) return TEST_ACCOUNTS.insufficientFunds;
  if (providerMethodId.endsWith('_closed')) return TEST_ACCOUNTS.closed;
  return TEST_ACCOUNTS.paying;
}
