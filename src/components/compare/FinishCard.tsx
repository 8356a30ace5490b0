import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Comparison } from '@/lib/compare/comparison';
import { describeCauses, describeFinishDays, describeFinishShift } from '@/lib/compare/comparison-sections';
import { useDisplayFormat } from '@/state/hooks';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { DayChange } from '../common/DayChange';

/** The finish before and after, and what moves it. */
export function FinishCard({ comparison }: { comparison: Comparison }): ReactNode {
  const daysText = describeFinishDays(comparison, useDisplayFormat());
  const shiftText = describeFinishShift(comparison);
  const causesText = describeCauses(comparison);
  const label = `Project finish: ${daysText.replace('→', 'to')}. ${shiftText}. ${causesText}`;
  return (
    <Card accessible aria-live="polite" aria-label={label} style={styles.card}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="caption" color="textSecondary">
            Project finish
          </AppText>
          <DayChange fromDay={comparison.previousFinishDay} toDay={comparison.finishDay} />
        </View>
        {comparison.finishDelayDays > 0 ? (
          <Badge label={shiftText} tone="amber" icon="time" />
        ) : (
          <Badge label={shiftText} tone="green" icon="checkmark-circle" />
        )}
      </View>
      {causesText !== '' && <AppText variant="caption">{causesText}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, marginBottom: spacing.xs, padding: spacing.lg },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  texts: { flexGrow: 1, flexShrink: 1 },
});
