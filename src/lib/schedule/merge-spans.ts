import type { Extent } from './types';

/** Returns the extent of all `spans`; null when there are none. */
export function mergeSpans(spans: readonly Extent[]): Extent | null {
  if (spans.length === 0) return null;
  let { startInstant, finishInstant, startDay, finishDay } = spans[0];
  for (let index = 1; index < spans.length; index++) {
    const span = spans[index];
    if (span.startInstant < startInstant) startInstant = span.startInstant;
    if (span.finishInstant > finishInstant) finishInstant = span.finishInstant;
    if (span.startDay < startDay) startDay = span.startDay;
    if (span.finishDay > finishDay) finishDay = span.finishDay;
  }
  return { startInstant, finishInstant, startDay, finishDay };
}
