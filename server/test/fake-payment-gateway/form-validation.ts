import { hasSameDigits, TEST_ACCOUNTS, TEST_CARDS, type TestAccount } from './test-accounts.ts';

/** Keyed by input name. */
export type FormValues = Partial<Record<string, string>>;
export type FormErrors = Partial<Record<string, string>>;

export function findTestAccount({ accountNumber = '' }: FormValues): TestAccount | undefined {
  return Object.values(TEST_ACCOUNTS).find((account) =>
    hasSameDigits(account.accountNumber, accountNumber),
  );
}

export function validateMandateForm(values: FormValues): FormErrors {
  const { accountName = '', bsb = '', agreement } = values;
  const errors: FormErrors = {};
  if (accountName.trim() === '') errors.accountName = 'Enter the name on the account.';
  if (!hasSameDigits(bsb, TEST_ACCOUNTS.paying.bsb)) errors.bsb = 'Use the test BSB, 000-000.';
  if (!findTestAccount(values)) errors.accountNumber = 'Use one of the test accounts.';
  if (!agreement) errors.agreement = 'Tick the box to accept the agreement.';
  return errors;
}

export function validateCardForm(values: FormValues): FormErrors {
  const { cardNumber = '', expiry = '', securityCode = '' } = values;
  const errors: FormErrors = {};
  if (hasSameDigits(cardNumber, TEST_CARDS.declined)) {
    errors.cardNumber = 'Your card was declined. Try another card.';
  } else if (!hasSameDigits(cardNumber, TEST_CARDS.paying)) {
    errors.cardNumber = 'Use one of the test cards.';
  }
  if (!/^(0[1-9]|1[0-2]) ?\/? ?\d\d$/.test(expiry)) errors.expiry = 'Enter it as MM/YY.';
  if (!/^\d{3,4}$/.test(securityCode)) errors.securityCode = 'Enter 3 or 4 digits.';
  return errors;
}
