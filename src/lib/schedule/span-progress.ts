import type { Instant } from '../calendar/instant';
import { countTaskMinutes } from './days-left';
import { SPAN_DRIVER } from './drivers';
import type { ScheduledTask } from './types';

/** Returns whether `node` takes its start from the work that it spans, and so advances with time alone. */
export function hasTimeBasedProgress(node: ScheduledTask): boolean {
  return node.driver === SPAN_DRIVER;
}

/** Returns the part of the working time of `node`, from 0 to 1, that lies before `instant`. */
export function getElapsedFraction(node: ScheduledTask, instant: Instant): number {
  if (instant <= node.startInstant) return 0;
  if (instant >= node.finishInstant) return 1;
  const pastMinutes = countTaskMinutes(node, node.startInstant, instant);
  return pastMinutes === 0 ? 0 : pastMinutes / (pastMinutes + countTaskMinutes(node, instant, node.finishInstant));
}
