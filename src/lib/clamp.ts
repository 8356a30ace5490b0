/** Returns `value` limited to the range from `min` to `max`. Gestures also call it on the UI thread. */
export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}
