const ABN_WEIGHTS = [10, 1, 3, 5, 7, 9, 11, 13, 15, 17, 19];
const ABN_MODULUS = 89;

const removeSpaces = (text: string) => text.replaceAll(/\s/g, '');

/** Eleven digits whose weighted sum, with 1 subtracted from the first digit, is a multiple of 89. */
export function isValidAbn(text: string): boolean {
  const digits = removeSpaces(text);
  if (!/^[1-9]\d{10}$/.test(digits)) return false;
  const weightedSum = ABN_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * (Number(digits[index]) - (index === 0 ? 1 : 0)),
    0,
  );
  return weightedSum % ABN_MODULUS === 0;
}

/** The form printed on receipts, such as 51 824 753 556. */
export function formatAbn(text: string): string {
  return removeSpaces(text).replace(/^(\d{2})(\d{3})(\d{3})(\d{3})$/, '$1 $2 $3 $4');
}
