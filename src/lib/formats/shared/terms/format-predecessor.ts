import type { Link } from '../../../schedule/types';
import { formatDecimal } from '../format-decimal';

/** Returns "4", "4SS", "4FS+2d" or "4FS+2ed". A task's ID is its position in the outline, from 1. */
export function formatPredecessor({ predecessorIndex, dependency: { type, lagDays, isElapsed } }: Link): string {
  const id = predecessorIndex + 1;
  if (lagDays === 0) return type === 'FS' ? String(id) : `${id}${type}`;
  return `${id}${type}${lagDays > 0 ? '+' : ''}${formatDecimal(lagDays)}${isElapsed ? 'ed' : 'd'}`;
}
