/** Rounds `value` for display, but never across a limit of `getRating`, so that the figure agrees with its rating. */
export function roundWithinRating(
  value: number,
  fractionDigits: number,
  getRating: (value: number) => unknown,
): number {
  const scale = 10 ** fractionDigits;
  const roundedValue = Math.round(value * scale) / scale;
  if (getRating(roundedValue) === getRating(value)) return roundedValue;
  return roundedValue + Math.sign(value - roundedValue) / scale;
}
