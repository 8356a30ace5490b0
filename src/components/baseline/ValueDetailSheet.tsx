import type { ReactNode } from 'react';

import type { EarnedValue } from '@/lib/analysis/earned-value';
import { formatIndex } from '@/lib/analysis/health';
import { useDisplayFormat } from '@/state/hooks';

import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';

const ROW_HEIGHT = 61;

interface ValueDetailSheetProps {
  name: string;
  earnedValue: EarnedValue;
  currency: string;
  onClose(): void;
}

/** The exact figures of one table row, each with its meaning. */
export function ValueDetailSheet({ name, earnedValue, currency, onClose }: ValueDetailSheetProps): ReactNode {
  const format = useDisplayFormat();
  const { pv, ev, ac, spi, cpi, bac, forecastCost } = earnedValue;
  const formatAmount = (minorUnits: number): string => format.formatMoney(minorUnits, currency);
  const figures = [
    { title: 'Planned value (PV)', subtitle: 'Budget of the work due so far', value: formatAmount(pv) },
    { title: 'Earned value (EV)', subtitle: 'Budget of the work done', value: formatAmount(ev) },
    { title: 'Actual cost (AC)', subtitle: 'As entered, or else estimated', value: formatAmount(ac) },
    { title: 'Schedule index (SPI)', subtitle: 'EV ÷ PV; below 1 is behind', value: formatIndex(spi, format) },
    { title: 'Cost index (CPI)', subtitle: 'EV ÷ AC; below 1 is over budget', value: formatIndex(cpi, format) },
    { title: 'Budget (BAC)', subtitle: 'Total cost in the baseline', value: formatAmount(bac) },
    { title: 'Forecast cost', subtitle: 'The total if the CPI holds', value: formatAmount(forecastCost) },
  ];
  return (
    <Sheet title={name} contentHeight={figures.length * ROW_HEIGHT} onClose={onClose}>
      {figures.map((figure) => (
        <ListRow key={figure.title} {...figure} />
      ))}
    </Sheet>
  );
}
