import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LIMITS } from '@/lib/model/limits';
import type { ScheduledTask } from '@/lib/schedule/types';
import { formatDuration } from '@/lib/text/format-duration';
import { formatDays } from '@/lib/text/quantities';
import type { ResolvedAnswer } from '@/lib/update/default-answers';
import { useDisplayFormat } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

interface AnswerOutcomeProps extends ResolvedAnswer {
  /** The task as the update leaves it. */
  updatedNode: ScheduledTask;
  slipDays: number;
  onChangeDaysLeft(daysLeft: number): void;
}

function describeSlip(slipDays: number): string {
  return slipDays === 0 ? 'as planned' : `${formatDays(Math.abs(slipDays))} ${slipDays > 0 ? 'later' : 'earlier'}`;
}

/** Shows the task's finish with its answer applied, between the buttons that step its days left. */
export function AnswerOutcome({
  answer,
  blocker,
  updatedNode,
  slipDays,
  onChangeDaysLeft,
}: AnswerOutcomeProps): ReactNode {
  const project = useProject();
  const { formatDay } = useDisplayFormat();
  const { task, finishDay } = updatedNode;
  const verb = task.actualFinish === null ? 'Ends' : 'Ended';
  const outcome = (
    <AppText variant="caption" color={slipDays > 0 ? 'amber' : 'textSecondary'} style={styles.text}>
      {blocker !== null && `Waits for ${blocker.task.name} · `}
      {answer.kind === 'form' && `${task.percentComplete}% done · `}
      {`${verb} ${formatDay(finishDay)}, ${describeSlip(slipDays)}`}
    </AppText>
  );
  if (answer.kind !== 'days-left') return <View style={styles.outcome}>{outcome}</View>;

  const { daysLeft } = answer;
  return (
    <View style={[styles.outcome, styles.stepper]}>
      <IconButton
        icon="remove"
        label={`Fewer days left for ${task.name}`}
        variant="outlined"
        isDisabled={daysLeft === 0}
        onPress={() => onChangeDaysLeft(Math.ceil(daysLeft) - 1)}
      />
      <View accessible aria-live="polite" style={styles.fill}>
        <AppText variant="bodyStrong" hasTabularDigits style={styles.text}>
          {daysLeft === 0 ? 'Done' : `${formatDuration(project, daysLeft, task.isElapsed)} left`}
        </AppText>
        {outcome}
      </View>
      <IconButton
        icon="add"
        label={`More days left for ${task.name}`}
        variant="outlined"
        isDisabled={daysLeft >= LIMITS.durationDays}
        onPress={() => onChangeDaysLeft(Math.floor(daysLeft) + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  text: { textAlign: 'center' },
});
