import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EarnedValue } from '@/lib/analysis/earned-value';
import { formatIndex, getIndexLevel } from '@/lib/analysis/health';
import { formatCompactMoney } from '@/lib/text/compact-money';
import { useDisplayFormat } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { spacing } from '@/theme';

import { MetricRow, type MetricValue } from '../common/MetricRow';
import { ValueChart } from './ValueChart';

const INDEX_WORDS = {
  SPI: { below: 'behind', at: 'on plan', above: 'ahead' },
  CPI: { below: 'over budget', at: 'on budget', above: 'under budget' },
};

/** The project's indices, forecast cost and value chart. The baseline must have a cost. */
export function ValueSummary({ earnedValue }: { earnedValue: EarnedValue }): ReactNode {
  const { currency } = useProject();
  const format = useDisplayFormat();
  const { spi, cpi, forecastCost } = earnedValue;

  function createIndexMetric(name: keyof typeof INDEX_WORDS, index: number | null): MetricValue {
    const value = formatIndex(index, format);
    if (index === null) return { label: name, value, color: 'textSecondary' };
    const { below, at, above } = INDEX_WORDS[name];
    const word = value === formatIndex(1, format) ? at : index < 1 ? below : above;
    return { label: `${name} · ${word}`, value, color: getIndexLevel(index) };
  }

  const forecast = { label: 'Forecast cost', value: formatCompactMoney(forecastCost, currency, format) };
  return (
    <>
      <View style={styles.metrics}>
        <MetricRow metrics={[createIndexMetric('SPI', spi), createIndexMetric('CPI', cpi), forecast]} />
      </View>
      <ValueChart earnedValue={earnedValue} />
    </>
  );
}

const styles = StyleSheet.create({
  metrics: { padding: spacing.lg },
});
