import type { EarnedValue } from '@/lib/analysis/earned-value';
import { formatIndex, getIndexLevel } from '@/lib/analysis/health';
import type { PlannedProgress } from '@/lib/analysis/planned-progress';
import { formatCompactAmount } from '@/lib/text/compact-money';
import type { DisplayFormat } from '@/lib/text/display-format';
import { formatShortDays } from '@/lib/text/quantities';
import type { ColorName } from '@/theme';

import type { Figure, FigureColumn } from './FigureTable';

export const VALUE_COLUMNS: readonly FigureColumn[] = [
  { title: 'PV', weight: 5 },
  { title: 'EV', weight: 5 },
  { title: 'AC', weight: 5 },
  { title: 'SPI', weight: 4 },
  { title: 'CPI', weight: 4 },
];

export const PROGRESS_COLUMNS: readonly FigureColumn[] = [
  { title: 'Done', weight: 4 },
  { title: 'Planned', weight: 5 },
  { title: 'Finish', weight: 5 },
];

/** Returns the text colour of an SPI or CPI. Only a value below 1 is coloured. */
export function getIndexColor(index: number | null): ColorName {
  if (index === null) return 'textSecondary';
  const level = getIndexLevel(index);
  return level === 'green' ? 'text' : level;
}

export function getProgressColor({ donePercent, plannedPercent }: PlannedProgress): ColorName {
  return donePercent < plannedPercent ? getIndexLevel(donePercent / plannedPercent) : 'text';
}

export function listValueFigures(
  { pv, ev, ac, spi, cpi }: EarnedValue,
  currency: string,
  format: DisplayFormat,
): Figure[] {
  return [
    ...[pv, ev, ac].map((amount) => ({ text: formatCompactAmount(amount, currency, format) })),
    ...[spi, cpi].map((index) => ({ text: formatIndex(index, format), color: getIndexColor(index) })),
  ];
}

function getVarianceFigure(varianceDays: number): Figure {
  if (varianceDays === 0) return { text: 'On time', color: 'textSecondary' };
  const days = formatShortDays(varianceDays);
  return varianceDays > 0 ? { text: `+${days}`, color: 'amber' } : { text: days, color: 'green' };
}

/** `varianceDays` is null for a task that the baseline lacks. */
export function listProgressFigures(progress: PlannedProgress, varianceDays: number | null): Figure[] {
  const doneFigure = { text: `${progress.donePercent}%`, color: getProgressColor(progress) };
  if (varianceDays === null)
    return [doneFigure, { text: '—', color: 'textSecondary' }, { text: 'New', color: 'textSecondary' }];
  return [doneFigure, { text: `${progress.plannedPercent}%` }, getVarianceFigure(varianceDays)];
}
