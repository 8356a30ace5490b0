import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { describeFinishVariance, getFinishVarianceDays } from '@/lib/analysis/baseline-variance';
import { getFirstDriverStep } from '@/lib/explain/driver-chain';
import { describeDriverStep } from '@/lib/explain/driver-sentences';
import { describeFloat } from '@/lib/explain/float-sentences';
import type { ScheduledTask } from '@/lib/schedule/types';
import { useDisplayFormat } from '@/state/hooks';
import { sizes, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { useTaskActions } from '../task-actions/use-task-actions';
import { WhySheet } from '../task-actions/WhySheet';
import { TaskDateCells } from './TaskDateCells';
import type { ScheduleForm } from './use-schedule-form';

/** Marks inactive, critical and finished work. Other tasks have no badge. */
function ScheduleBadge({ node }: { node: ScheduledTask }): ReactNode {
  if (!node.isActive) return <Badge label="Inactive" tone="neutral" icon="eye-off-outline" />;
  if (node.isCritical) return <Badge label="Critical" tone="red" />;
  return node.percentComplete === 100 && <Badge label="Done" tone="green" icon="checkmark" />;
}

/** The dates that the unsaved fields would give, with their cause, float and baseline variance. */
export function DatesCard({ form }: { form: ScheduleForm }): ReactNode {
  const { project, node, isValid } = form.preview;
  const format = useDisplayFormat();
  const actions = useTaskActions();
  const [isWhyOpen, setIsWhyOpen] = useState(false);

  const sentence = describeDriverStep(project, getFirstDriverStep(node), format);
  const floatText = node.totalFloatMinutes === 0 ? 'No float' : describeFloat(project, node);
  const varianceDays = getFinishVarianceDays(project, node.index);

  return (
    <>
      <Card style={[styles.card, !isValid && styles.dimmed]}>
        <TaskDateCells form={form} />
        <Pressable
          role="button"
          accessibilityHint="Explains these dates"
          onPress={() => setIsWhyOpen(true)}
          style={({ pressed }) => [styles.explanation, pressed && styles.dimmed]}
        >
          <View style={styles.row}>
            <AppText variant="caption" color="textSecondary" style={styles.text}>
              {sentence}
            </AppText>
            <AppText variant="captionStrong" color="accent">
              Why?
            </AppText>
          </View>
          <View style={styles.row}>
            <AppText variant="caption" color="textSecondary" style={styles.text}>
              {floatText}
              {floatText !== null && varianceDays !== null && ' · '}
              {varianceDays !== null && (
                <AppText variant="caption" color={varianceDays > 0 ? 'amber' : 'textSecondary'}>
                  {describeFinishVariance(varianceDays)}
                </AppText>
              )}
            </AppText>
            <ScheduleBadge node={node} />
          </View>
        </Pressable>
      </Card>
      {isWhyOpen && (
        <WhySheet
          project={project}
          taskId={node.task.id}
          onSelectTask={actions.openEditor}
          onClose={() => setIsWhyOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 0,
    marginHorizontal: spacing.lg,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
    padding: spacing.xs,
  },
  explanation: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  dimmed: { opacity: 0.6 },
});
