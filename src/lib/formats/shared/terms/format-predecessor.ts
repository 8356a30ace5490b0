import type { Link } from '../../../schedule/types';
import { formatDecimal } from '../format-decimal';

/** Returns "4", "4SS" or "4FS+2d". A task's ID is its position in the outline, from 1. */
export function formatPredecessor({ predecessor, dependency: { type, lagDays } }: Link): string {
  const id = predecessor.index + 1;
  if (lagDays === 0) return type === 'FS' ? String(id) : `${id}${type}`;
  return `${id}${type}${lagDays > 0 ? '+' : ''}${formatDecimal(lagDays)}d`;
}
