const PRECISION = 1e6;

/** Returns `value` with a decimal point and at most six decimals, which hides binary noise and avoids an exponent. */
export function formatDecimal(value: number): string {
  return String(Math.round(value * PRECISION) / PRECISION);
}
