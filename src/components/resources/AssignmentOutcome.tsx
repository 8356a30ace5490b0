import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAssignmentCost } from '@/lib/analysis/cost';
import { countOverloadedDays, getTaskOverloads } from '@/lib/analysis/resource-load';
import { describeAssignment } from '@/lib/analysis/resource-text';
import type { Project } from '@/lib/model/types';
import { formatCount } from '@/lib/text/quantities';
import { useDisplayFormat, useToday } from '@/state/hooks';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';

interface AssignmentOutcomeProps {
  /** The project as saving would leave it. */
  project: Project;
  assignmentId: string;
}

/** The cost of an assignment, and a warning when its resource is overloaded during the task. */
export function AssignmentOutcome({ project, assignmentId }: AssignmentOutcomeProps): ReactNode {
  const format = useDisplayFormat();
  const today = useToday();
  const assignment = project.assignments.find(({ id }) => id === assignmentId)!;
  const overloads = getTaskOverloads(project, assignment, today);
  return (
    <View style={styles.outcome}>
      <Card accessible style={styles.card}>
        <AppText variant="caption" color="textSecondary">
          {`Planned cost · ${describeAssignment(project, assignment, format)}`}
        </AppText>
        <AppText variant="metric">
          {format.formatMoney(getAssignmentCost(project, assignment), project.currency)}
        </AppText>
      </Card>
      {overloads.length > 0 && (
        <Notice
          tone="amber"
          icon="warning"
          title={`Overloaded on ${formatCount(countOverloadedDays(overloads), 'day')} of this task`}
          message={`From ${format.formatDay(overloads[0].startDay)}. You can save, then level it from Resources.`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: { gap: spacing.xs, marginTop: spacing.lg },
  card: { gap: 2, marginHorizontal: spacing.lg },
});
