const STEP_MANTISSAS = [1, 2, 2.5, 5, 10];
const MAX_INTERVAL_COUNT = 4;
const MIN_STEP = 10;

/** Returns round, whole gridline values from 0, the last of which is at most `maxValue`. */
export function listGridValues(maxValue: number): number[] {
  const minStep = Math.max(MIN_STEP, maxValue / MAX_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * STEP_MANTISSAS.find((mantissa) => mantissa * magnitude >= minStep)!;
  return Array.from({ length: Math.floor(maxValue / step) + 1 }, (_item, index) => index * step);
}
