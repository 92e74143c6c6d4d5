/** Such as "+8", "−3" or "0". */
export function formatSigned(value: number): string {
  if (value === 0) return '0';
  return value > 0 ? `+${value}` : `−${-value}`;
}

/** Goals for ÷ goals against as a ladder shows it: 1.2424 is "124.2". */
export function formatGoalRatio(ratio: number): string {
  return Number.isFinite(ratio) ? (100 * ratio).toFixed(1) : '–';
}
