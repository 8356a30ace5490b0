import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getAssignmentCost } from '@/lib/analysis/cost';
import { hasOwnCost, OWN_COST_KEY } from '@/lib/edits/progress-form';
import { getResource, getTaskAssignments } from '@/lib/model/assignment-index';
import type { Task } from '@/lib/model/types';
import { useDisplayFormat } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { InputRow } from '../common/InputRow';
import { SectionHeader } from '../common/SectionHeader';
import type { ProgressFormState } from './use-progress-form';

/** A row for each assignment of the task, and one for its price; nothing when it has neither. */
export function ActualCostFields({ task, form }: { task: Task; form: ProgressFormState }): ReactNode {
  const project = useProject();
  const { formatMoney } = useDisplayFormat();
  const rows = getTaskAssignments(project, task.id).map((assignment) => ({
    key: assignment.id,
    name: getResource(project, assignment.resourceId).name,
    plannedCost: getAssignmentCost(project, assignment),
  }));
  if (hasOwnCost(task)) rows.push({ key: OWN_COST_KEY, name: 'Price', plannedCost: task.fixedCost });
  if (rows.length === 0) return null;
  const blankCount = rows.filter(({ key }) => form.costTexts[key].trim() === '').length;
  return (
    <>
      <SectionHeader title="Actual cost" detail="so far" />
      {rows.map(({ key, name, plannedCost }) => (
        <InputRow
          key={key}
          label={name}
          aria-label={`Actual cost of ${name}`}
          subtitle={`Planned ${formatMoney(plannedCost, project.currency)}`}
          icon="cash-outline"
          unit={project.currency}
          placeholder="Not set"
          keyboardType="decimal-pad"
          value={form.costTexts[key]}
          error={form.fieldErrors[key]}
          onChangeText={(text) => form.changeCostText(key, text)}
        />
      ))}
      {blankCount > 0 && (
        <AppText variant="caption" color="textSecondary" style={styles.hint}>
          {blankCount === rows.length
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
