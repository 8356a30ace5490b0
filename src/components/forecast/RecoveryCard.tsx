import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSlipDays } from '@/lib/analysis/baseline-variance';
import type { EpochDay } from '@/lib/calendar/epoch-day';
import { getCalendarTime } from '@/lib/calendar/project-calendars';
import { clamp } from '@/lib/clamp';
import { formatDays } from '@/lib/text/quantities';
import { useDisplayFormat } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { DayChange } from '../common/DayChange';
import { ProgressBar } from '../common/ProgressBar';

interface RecoveryCardProps {
  title: string;
  uncutDay: EpochDay;
  finishDay: EpochDay;
  targetDay: EpochDay | null;
  isSuggesting: boolean;
  onSuggest(): void;
}

/** The date before and after the cuts, and the fraction of the required gain that they achieve. */
export function RecoveryCard(props: RecoveryCardProps): ReactNode {
  const { title, uncutDay, finishDay, targetDay, isSuggesting, onSuggest } = props;
  const format = useDisplayFormat();
  const workingTime = getCalendarTime(useProject());
  const gainDays = getSlipDays(workingTime, finishDay, uncutDay);
  const isBehind = targetDay !== null && targetDay < uncutDay;
  const requiredDays = isBehind ? getSlipDays(workingTime, targetDay, uncutDay) : 0;
  const isReached = targetDay !== null && finishDay <= targetDay;
  const dayTexts = [...new Set([uncutDay, finishDay])].map(format.formatShortDay);

  function describeProgress(): string {
    if (targetDay === null) return 'Choose a date to aim for, or see what each task can give';
    if (!isBehind) return 'The plan already meets this target';
    return isReached
      ? 'This reaches the target'
      : `${formatDays(getSlipDays(workingTime, targetDay, finishDay))} to go`;
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View accessible aria-live="polite" aria-label={`${title}: ${dayTexts.join(' to ')}`} style={styles.dates}>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {title}
          </AppText>
          <DayChange fromDay={uncutDay} toDay={finishDay} />
        </View>
        {isBehind && (
          <Badge
            label={`${format.formatNumber(gainDays)} of ${formatDays(requiredDays)}`}
            tone={isReached ? 'green' : 'amber'}
            icon={isReached ? 'checkmark-circle' : 'time'}
          />
        )}
        {!isBehind && gainDays > 0 && <Badge label={`${formatDays(gainDays)} sooner`} tone="green" />}
      </View>
      {isBehind && <ProgressBar label="Time recovered" percent={clamp((100 * gainDays) / requiredDays, 0, 100)} />}
      <View style={styles.row}>
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          {describeProgress()}
        </AppText>
        {isBehind && (
          <Button
            label={isSuggesting ? 'Looking…' : 'Suggest'}
            variant="plain"
            isDisabled={isSuggesting}
            onPress={onSuggest}
            style={styles.button}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginHorizontal: spacing.lg, marginVertical: spacing.sm, padding: spacing.lg },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  dates: { flexGrow: 1, flexShrink: 1 },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  button: { marginVertical: -spacing.md, marginRight: -spacing.sm },
});
