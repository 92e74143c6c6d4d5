const DOLLARS_PATTERN = /^(-?)\$?(-?)(\d{1,3}(?:,\d{3})+|\d*)(?:\.(\d{0,2}))?$/;

/** 17500 is "$175.00". */
export function formatMoney(amountCents: number): string {
  const digits = (Math.abs(amountCents) / 100).toFixed(2).replace(/\B(?=(\d{3})+\.)/g, ',');
  return `${amountCents < 0 ? '-' : ''}$${digits}`;
}

/** 2500 is "$25" and 2550 is "$25.50". */
export function formatShortMoney(amountCents: number): string {
  return formatMoney(amountCents).replace(/\.00$/, '');
}

/** Cents for dollars as people type them, such as "$25" or "1,250.50"; NaN for anything else. */
export function parseDollars(text: string): number {
  const [, signBefore, signAfter, dollars = '', cents = ''] =
    DOLLARS_PATTERN.exec(text.trim().replace(/\$\s+/, '$')) ?? [];
  if (dollars === '' && cents === '') return NaN;
  const amountCents = Number(dollars.replaceAll(',', '')) * 100 + Number(cents.padEnd(2, '0'));
  return signBefore || signAfter ? -amountCents : amountCents;
}
