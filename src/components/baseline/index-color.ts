import { getIndexLevel } from '@/lib/analysis/health';
import type { ColorName } from '@/theme';

/** Returns the text colour of an SPI or CPI. Only one below 1 stands out. */
export function getIndexColor(index: number | null): ColorName {
  if (index === null) return 'textSecondary';
  const level = getIndexLevel(index);
  return level === 'green' ? 'text' : level;
}
