/** 1 to `count`. */
export function listNumbers(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index + 1);
}
