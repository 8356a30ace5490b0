import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getAssignmentCost } from '@/lib/analysis/cost';
import { getResource, getTaskAssignments } from '@/lib/model/assignment-index';
import { useDisplayFormat } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { InputRow } from '../common/InputRow';
import { SectionHeader } from '../common/SectionHeader';
import type { ProgressFormState } from './use-progress-form';

/** A row for each assignment of the task; nothing when it has none. */
export function ActualCostFields({ taskId, form }: { taskId: string; form: ProgressFormState }): ReactNode {
  const project = useProject();
  const { formatMoney } = useDisplayFormat();
  const assignments = getTaskAssignments(project, taskId);
  if (assignments.length === 0) return null;
  const blankCount = assignments.filter(({ id }) => form.costTexts[id].trim() === '').length;
  return (
    <>
      <SectionHeader title="Actual cost" detail="so far" />
      {assignments.map((assignment) => {
        const { name } = getResource(project, assignment.resourceId);
        return (
          <InputRow
            key={assignment.id}
            label={name}
            aria-label={`Actual cost of ${name}`}
            subtitle={`Planned ${formatMoney(getAssignmentCost(project, assignment), project.currency)}`}
            icon="cash-outline"
            unit={project.currency}
            placeholder="—"
            keyboardType="decimal-pad"
            value={form.costTexts[assignment.id]}
            error={form.fieldErrors[assignment.id]}
            onChangeText={(text) => form.changeCostText(assignment.id, text)}
          />
        );
      })}
      {blankCount > 0 && (
        <AppText variant="caption" color="textSecondary" style={styles.hint}>
          {blankCount === assignments.length
            ? 'Left blank, it is estimated from the percent complete.'
            : 'Once one cost is entered, a blank one counts as 0.'}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
