import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { describeFinishVariance, getFinishVarianceDays } from '@/lib/analysis/baseline-variance';
import { getFirstDriverStep } from '@/lib/explain/driver-chain';
import { describeDriverStep } from '@/lib/explain/driver-sentences';
import { describeFloat } from '@/lib/explain/float-sentences';
import { useDisplayFormat } from '@/state/hooks';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ScheduleBadge } from '../task-actions/ScheduleBadge';
import { useTaskActions } from '../task-actions/use-task-actions';
import { WhySheet } from '../task-actions/WhySheet';
import type { TaskForm } from './use-task-form';

/** The dates that the unsaved fields would give, with their cause, float and baseline variance. */
export function DatesCard({ preview }: Pick<TaskForm, 'preview'>): ReactNode {
  const { project, node, isValid } = preview;
  const format = useDisplayFormat();
  const actions = useTaskActions();
  const [isWhyOpen, setIsWhyOpen] = useState(false);

  const dates = format.formatDayRange(node.startDay, node.finishDay);
  const sentence = describeDriverStep(project, getFirstDriverStep(node), format);
  const floatText = node.totalFloatMinutes === 0 ? 'No float' : describeFloat(project, node);
  const varianceDays = getFinishVarianceDays(project, node.index);

  return (
    <>
      <Pressable
        role="button"
        accessibilityHint="Explains these dates"
        onPress={() => setIsWhyOpen(true)}
        style={({ pressed }) => [styles.target, (pressed || !isValid) && styles.dimmed]}
      >
        <Card style={styles.card}>
          <View style={styles.row}>
            <AppText variant="bodyStrong" style={styles.text}>
              {dates}
            </AppText>
            <ScheduleBadge node={node} />
          </View>
          <View style={styles.row}>
            <AppText variant="caption" color="textSecondary" style={styles.text}>
              {sentence}
            </AppText>
            <AppText variant="captionStrong" color="accent">
              Why?
            </AppText>
          </View>
          {(floatText !== null || varianceDays !== null) && (
            <AppText variant="caption" color="textSecondary">
              {floatText}
              {floatText !== null && varianceDays !== null && ' · '}
              {varianceDays !== null && (
                <AppText variant="caption" color={varianceDays > 0 ? 'amber' : 'textSecondary'}>
                  {describeFinishVariance(varianceDays)}
                </AppText>
              )}
            </AppText>
          )}
        </Card>
      </Pressable>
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
  target: { marginHorizontal: spacing.lg, marginTop: spacing.md, marginBottom: spacing.xs },
  card: { gap: 0, paddingVertical: spacing.md },
  row: { minHeight: 24, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  dimmed: { opacity: 0.6 },
});
