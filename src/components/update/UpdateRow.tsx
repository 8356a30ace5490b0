import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { describeWorkers } from '@/lib/analysis/agenda-text';
import type { Task } from '@/lib/model/types';
import type { Schedule, ScheduledTask } from '@/lib/schedule/types';
import { getDistinctName } from '@/lib/text/distinct-name';
import { getInitialDaysLeft } from '@/lib/update/apply-answers';
import type { ResolvedAnswer } from '@/lib/update/default-answers';
import { getTaskSlipDays, isDelayAnswer } from '@/lib/update/save-update';
import { getDraftCutoff, NO_EXPLANATION, type Answer, type UpdateDraft } from '@/lib/update/update-draft';
import { useDisplayFormat } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { sizes, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Segments } from '../common/Segments';
import { createThemedStyles } from '../common/theme-context';
import { useStableCallback } from '../common/use-stable-callback';
import { openProjectScreen } from '../navigation/routes';
import { AnswerOutcome } from './AnswerOutcome';
import { DelayFields } from './DelayFields';

interface UpdateRowProps {
  /** The task before the update. */
  node: ScheduledTask;
  resolvedAnswer: ResolvedAnswer;
  updatedSchedule: Schedule;
  draft: UpdateDraft;
  onChange(changes: Partial<UpdateDraft>): void;
}

function listAnswerOptions({ durationDays, actualStart }: Task): { value: Answer['kind'] | null; label: string }[] {
  const asPlanned = { value: 'as-planned', label: 'As planned' } as const;
  if (durationDays === 0) return [asPlanned, { value: 'no-progress', label: 'Not reached' }];
  return [
    asPlanned,
    { value: 'days-left', label: 'Days left' },
    { value: 'no-progress', label: actualStart === null ? 'Not started' : 'No progress' },
  ];
}

export function UpdateRow({ node, resolvedAnswer, updatedSchedule, draft, onChange }: UpdateRowProps): ReactNode {
  const styles = useStyles();
  const project = useProject();
  const format = useDisplayFormat();
  const { task, index, startDay, finishDay, isCritical } = node;
  const name = getDistinctName(project, index);
  const { answer } = resolvedAnswer;
  const isAnswered = draft.isRestAsPlanned || task.id in draft.answers;
  const slipDays = getTaskSlipDays(node, updatedSchedule);
  const subtitle = [`Planned ${format.formatShortDayRange(startDay, finishDay)}`, describeWorkers(project, task.id)]
    .filter(Boolean)
    .join(' · ');

  const setAnswer = (newAnswer: Answer): void => onChange({ answers: { ...draft.answers, [task.id]: newAnswer } });

  // Each answer renders every row, and a stable handler keeps their controls out of that render.
  const selectAnswer = useStableCallback((kind: Answer['kind'] | null) => {
    if (kind === 'as-planned' || kind === 'no-progress') setAnswer({ kind });
    else setAnswer({ kind: 'days-left', daysLeft: getInitialDaysLeft(project, node, getDraftCutoff(draft)) });
  });

  return (
    <View testID={`Update of ${task.name}`} style={styles.row}>
      <Pressable
        role="button"
        aria-label={`${name}, ${subtitle}${isCritical ? ', critical' : ''}`}
        accessibilityHint="Opens the full progress form"
        onPress={() => openProjectScreen(project.id, `update-task/${task.id}`)}
        style={({ pressed }) => [styles.heading, pressed && styles.pressed]}
      >
        <View style={styles.texts}>
          <AppText variant="label" numberOfLines={3}>
            {name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {subtitle}
            {isCritical && ' · '}
            {isCritical && (
              <AppText variant="caption" color="red">
                Critical
              </AppText>
            )}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={17} color="textSecondary" />
      </Pressable>
      <Segments
        label={`Progress of ${task.name}`}
        options={listAnswerOptions(task)}
        value={isAnswered ? answer.kind : null}
        onChange={selectAnswer}
        style={styles.segments}
      />
      {isAnswered && answer.kind !== 'as-planned' && (
        <AnswerOutcome
          {...resolvedAnswer}
          updatedNode={updatedSchedule.tasks[index]}
          slipDays={slipDays}
          onChangeDaysLeft={(daysLeft) => setAnswer({ kind: 'days-left', daysLeft })}
        />
      )}
      {isDelayAnswer(draft.answers[task.id], slipDays) && (
        <DelayFields
          taskName={task.name}
          explanation={draft.explanations[task.id] ?? NO_EXPLANATION}
          onChange={(explanation) => onChange({ explanations: { ...draft.explanations, [task.id]: explanation } })}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    row: {
      paddingBottom: spacing.md,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderBottomColor: colors.separator,
    },
    heading: {
      minHeight: sizes.row,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      paddingBottom: spacing.sm,
    },
    texts: { flex: 1 },
    segments: { marginHorizontal: spacing.lg },
    pressed: { opacity: 0.6 },
  }),
);
