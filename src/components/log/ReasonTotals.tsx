import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getReasonLabel, type ReasonTotal } from '@/lib/analysis/delay-log';
import { formatCount, formatDays } from '@/lib/text/quantities';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';

/** The days lost for each reason. A bar is the reason's fraction of the days that the finish lost. */
export function ReasonTotals({ totals }: { totals: ReasonTotal[] }): ReactNode {
  const lostDays = totals.reduce((sum, { projectLostDays }) => sum + projectLostDays, 0);
  return (
    <Card style={styles.card}>
      <AppText variant="subheading">
        {lostDays > 0 ? `The finish lost ${formatDays(lostDays)}` : 'No delay has moved the finish'}
      </AppText>
      {totals.map(({ reason, entryCount, taskLostDays, projectLostDays }) => (
        <View key={reason} accessible style={styles.total}>
          <View style={styles.heading}>
            <AppText variant="label">{getReasonLabel(reason)}</AppText>
            <AppText variant="bodyStrong" color={projectLostDays > 0 ? 'amber' : 'textSecondary'} hasTabularDigits>
              {formatDays(projectLostDays)}
            </AppText>
          </View>
          {lostDays > 0 && <ProgressBar label="Share of the days lost" percent={(100 * projectLostDays) / lostDays} />}
          <AppText variant="caption" color="textSecondary">
            {`${formatCount(entryCount, 'delay')} · tasks lost ${formatDays(taskLostDays)}`}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, marginTop: spacing.sm, gap: spacing.md },
  total: { gap: spacing.xs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
});
